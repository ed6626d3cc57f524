import pytest

from dev.fake_ebay import EbayError, Fault
from flipstack.cards.image_storage import get_image_path
from flipstack.cards.states import CardStatus
from tests.factories import create_ready_card, create_user
from tests.listings.support import (
    get_live_ids,
    is_card_deleted,
    list_cards,
    request_publish,
    run_after_call,
    run_all_retries,
    run_worker,
    start_outage,
)
from tests.support import create_signed_in_client


def end_listing(client, card):
    return client.post(f"/cards/{card.id}/listing/end")


def test_ending_withdraws_the_listing(client, listed_card, fake_ebay):
    assert end_listing(client, listed_card).json["status"] == "ended"
    assert get_live_ids(fake_ebay) == []


def test_ending_twice_succeeds(client, listed_card):
    end_listing(client, listed_card)

    assert end_listing(client, listed_card).status_code == 200


def test_ending_a_bought_card_reports_the_sale(client, listed_card, fake_ebay):
    fake_ebay.orders.buy(listed_card.listing_id)

    response = end_listing(client, listed_card)

    assert "bought this card" in response.json["message"]
    assert listed_card.status is CardStatus.SOLD


def test_worker_ends_a_listing_after_an_outage(client, listed_card, fake_ebay, clock):
    start_outage(fake_ebay)
    response = end_listing(client, listed_card)
    fake_ebay.faults.clear()

    run_all_retries(clock)

    assert response.json["code"] == "change_pending"
    assert listed_card.status is CardStatus.ENDED


def test_ending_replaces_a_waiting_revision(client, listed_card, fake_ebay):
    start_outage(fake_ebay)
    client.patch(f"/cards/{listed_card.id}/listing", json={"priceCents": 1000})
    fake_ebay.faults.clear()

    assert end_listing(client, listed_card).json["status"] == "ended"


def test_relisting_creates_one_new_listing(client, listed_card, fake_ebay):
    first_listing_id = listed_card.listing_id
    end_listing(client, listed_card)

    list_cards(client, listed_card)

    assert get_live_ids(fake_ebay) == [listed_card.listing_id] != [first_listing_id]


def test_reopened_card_can_be_edited(client, listed_card):
    end_listing(client, listed_card)

    client.post("/listings/reopen", json={"cardIds": [str(listed_card.id)]})

    card = client.patch(f"/cards/{listed_card.id}", json={"format": "auction"}).json
    assert (card["status"], card["format"], card["listingUrl"]) == ("ready", "auction", None)


def test_live_card_is_not_reopened(client, listed_card):
    response = client.post("/listings/reopen", json={"cardIds": [str(listed_card.id)]})

    assert response.json == {"acceptedCount": 0, "skippedCount": 1}


def test_bulk_ending_skips_cards_that_are_not_live(client, user, listed_card, fake_ebay):
    card_ids = [str(listed_card.id), str(create_ready_card(user).id)]

    response = client.post("/listings/end", json={"cardIds": card_ids})
    run_worker()

    assert response.json == {"acceptedCount": 1, "skippedCount": 1}
    assert get_live_ids(fake_ebay) == []


@pytest.mark.usefixtures("listed_card")
def test_ending_everything_also_stops_queued_cards(client, user, fake_ebay):
    request_publish(client, create_ready_card(user))

    client.post("/listings/end-all")
    run_worker()

    assert get_live_ids(fake_ebay) == []


def test_deleting_a_draft_removes_its_photos(client, card):
    card_id, photo_path = card.id, get_image_path(card.front_image_key)

    response = client.delete(f"/cards/{card_id}?draftOnly=true")

    assert response.status_code == 204
    assert is_card_deleted(card_id)
    assert not photo_path.exists()


def test_deleting_twice_succeeds(client, card):
    path = f"/cards/{card.id}"

    assert [client.delete(path).status_code for _ in range(2)] == [204, 204]


def test_another_user_cannot_delete_a_card(card):
    create_signed_in_client(create_user()).delete(f"/cards/{card.id}")

    assert not is_card_deleted(card.id)


def test_deleting_a_listed_card_ends_its_listing(client, listed_card, fake_ebay):
    card_id = listed_card.id

    client.delete(f"/cards/{card_id}")

    assert is_card_deleted(card_id)
    assert get_live_ids(fake_ebay) == []


@pytest.mark.parametrize(
    "effect", [Fault.ERROR_BEFORE_COMMIT, EbayError(400, 25002, "This listing cannot be ended.")]
)
def test_card_is_kept_when_ending_fails(client, listed_card, fake_ebay, effect):
    fake_ebay.faults.inject("withdraw_offer", effect, count=None)

    response = client.delete(f"/cards/{listed_card.id}")

    assert response.status_code in {409, 503}
    assert listed_card.status is CardStatus.LISTED


def test_card_that_just_sold_is_kept_for_shipping(client, listed_card, fake_ebay):
    fake_ebay.orders.buy(listed_card.listing_id)

    response = client.delete(f"/cards/{listed_card.id}")

    assert response.status_code == 409
    assert listed_card.status is CardStatus.SOLD


def test_queued_draft_delete_leaves_a_listed_card(client, listed_card, fake_ebay):
    response = client.delete(f"/cards/{listed_card.id}?draftOnly=true")

    assert (response.status_code, response.json["code"]) == (409, "card_locked")
    assert get_live_ids(fake_ebay) == [listed_card.listing_id]


def test_publishing_card_cannot_be_deleted(client, card):
    request_publish(client, card)

    assert client.delete(f"/cards/{card.id}").json["code"] == "card_locked"


def test_account_deleted_during_an_upload_publishes_nothing(client, card, marketplace, fake_ebay):
    with run_after_call(marketplace, "upload_image", lambda: client.delete("/me")):
        list_cards(client, card)

    assert get_live_ids(fake_ebay) == []
