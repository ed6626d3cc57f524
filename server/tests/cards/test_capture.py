from io import BytesIO
from uuid import UUID, uuid4

import pytest

from flipstack.cards import service
from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.database import db
from tests.factories import create_batch, create_card, create_ready_card, encode_image


@pytest.fixture
def capture(client):
    batch_id = str(uuid4())

    def put_card(card_id=None, scan_index=0):
        body = {"batchId": batch_id, "scanIndex": scan_index}
        return client.put(f"/cards/{card_id or uuid4()}", json=body)

    return put_card


def upload_side(client, card_id, side, color):
    form = {"image": (BytesIO(encode_image(color)), "photo.jpg")}
    return client.put(f"/cards/{card_id}/images/{side}", data=form)


def test_new_card_is_scanning_with_the_account_defaults(client, capture):
    client.patch("/me", json={"defaultFormat": "auction", "defaultPromoteRate": 7.5})

    card = capture().json

    assert (card["status"], card["format"], card["promoteRate"]) == ("scanning", "auction", 7.5)


def test_replayed_create_adds_no_card(client, capture):
    card = capture().json

    capture(card["id"])

    assert client.get(f"/batches/{card['batchId']}").json["cardCount"] == 1


def test_replayed_create_does_not_restore_a_deleted_card(capture):
    card_id = UUID(capture().json["id"])
    service.remove_card(db.session.get(Card, card_id))

    assert capture(card_id).json["code"] == "card_deleted"


def test_full_batch_refuses_another_card(capture, monkeypatch):
    monkeypatch.setattr(service, "MAX_BATCH_CARD_COUNT", 1)
    capture()

    assert capture(scan_index=1).json["code"] == "batch_full"


def test_front_alone_does_not_queue_identification(client, capture):
    card_id = capture().json["id"]

    upload_side(client, card_id, "front", "navy")

    assert db.session.get(Card, card_id).identify_due_at is None


def test_second_side_queues_identification(client, capture):
    card_id = capture().json["id"]
    upload_side(client, card_id, "front", "navy")

    upload_side(client, card_id, "back", "gray")

    assert db.session.get(Card, card_id).identify_due_at is not None


def test_identify_returns_an_unreviewed_card_to_scanning(client, user):
    card = create_card(user, status=CardStatus.NEEDS_REVIEW, has_images=True)

    assert client.post(f"/cards/{card.id}/identify").json["status"] == "scanning"


def test_identify_refuses_a_reviewed_card(client, user):
    card = create_ready_card(user)

    assert client.post(f"/cards/{card.id}/identify").status_code == 409


@pytest.mark.parametrize(
    ("is_closed", "card_status", "expected_status"),
    [
        (False, CardStatus.READY, "capturing"),
        (True, CardStatus.IDENTIFIED, "processing"),
        (True, CardStatus.READY, "reviewed"),
    ],
)
def test_batch_status_follows_its_cards(client, user, is_closed, card_status, expected_status):
    batch = create_batch(user, is_closed=is_closed)
    create_card(user, batch=batch, status=card_status)

    assert client.get(f"/batches/{batch.id}").json["status"] == expected_status


def test_closing_a_batch_keeps_its_storage_label(client, user):
    batch = create_batch(user, storage_label="Box 3")

    response = client.put(f"/batches/{batch.id}", json={"isClosed": True})

    assert response.json["storageLabel"] == "Box 3"


def test_batch_list_omits_empty_batches(client, user):
    create_batch(user)
    card = create_card(user)

    assert [batch["id"] for batch in client.get("/batches").json["batches"]] == [str(card.batch_id)]
