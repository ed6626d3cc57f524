from io import BytesIO

import pytest
import time_machine
from sqlalchemy import select

from flipstack.cards.idempotency import KEY_LIFETIME, delete_expired_idempotency_keys
from flipstack.cards.models import IdempotencyKey
from flipstack.cards.states import CardStatus
from flipstack.database import db, get_utc_now
from tests.factories import create_card, create_user, encode_image
from tests.support import create_signed_in_client


@pytest.fixture
def card(user):
    return create_card(user)


def edit_card(client, card, key, **fields):
    return client.patch(f"/cards/{card.id}", json=fields, headers={"Idempotency-Key": key})


def upload_front(client, card, key, content):
    form = {"image": (BytesIO(content), "photo")}
    headers = {"Idempotency-Key": key}
    return client.put(f"/cards/{card.id}/images/front", data=form, headers=headers)


def test_repeated_edit_returns_the_later_edit(client, card):
    edit_card(client, card, "first", player="First")
    edit_card(client, card, "second", player="Second")

    response = edit_card(client, card, "first", player="First")

    assert (response.status_code, response.json["player"]) == (200, "Second")


def test_repeated_edit_succeeds_after_publishing(client, card):
    edit_card(client, card, "first", player="First")
    card.status = CardStatus.LISTED
    db.session.commit()

    assert edit_card(client, card, "first", player="First").status_code == 200


def test_refused_edit_leaves_its_key_unused(client, card):
    edit_card(client, card, "first", player="", markReady=True)

    assert edit_card(client, card, "first", player="First").json["player"] == "First"


def test_key_of_another_user_has_no_effect(client, card):
    other_user = create_user()
    edit_card(create_signed_in_client(other_user), create_card(other_user), "first", player="Other")

    assert edit_card(client, card, "first", player="First").json["player"] == "First"


def test_repeated_upload_keeps_the_later_retake(client, card):
    photo, retake = encode_image(size=(500, 700)), encode_image(size=(600, 840))
    upload_front(client, card, "first", photo)
    retake_key = upload_front(client, card, "second", retake).json["frontImageKey"]

    assert upload_front(client, card, "first", photo).json["frontImageKey"] == retake_key


def test_repeated_identification_keeps_the_later_correction(client, user):
    card = create_card(user, front_image_key="front.jpg", back_image_key="back.jpg")
    path, headers = f"/cards/{card.id}/identify", {"Idempotency-Key": "first"}
    client.post(path, headers=headers)
    edit_card(client, card, "second", player="Corrected")

    assert client.post(path, headers=headers).json["status"] == "needs_review"


def test_repeated_batch_update_keeps_the_later_label(client, card):
    for label in ("Box 1", "Box 2", "Box 1"):
        response = client.put(
            f"/batches/{card.batch_id}",
            json={"storageLabel": label},
            headers={"Idempotency-Key": label},
        )

    assert response.json["storageLabel"] == "Box 2"


def test_oversized_key_is_refused(client, card):
    assert edit_card(client, card, "k" * 201, player="First").status_code == 422


def test_only_expired_keys_are_deleted(client, card):
    edit_card(client, card, "expired", player="First")
    with time_machine.travel(get_utc_now() + KEY_LIFETIME):
        edit_card(client, card, "current", player="Second")
        delete_expired_idempotency_keys()

    assert db.session.scalars(select(IdempotencyKey.key)).all() == ["current"]
