from datetime import timedelta

from dev.ebay import connect_seller
from dev.fake_ebay import EbayError
from flipstack.cards.attributes import GradingCompany
from flipstack.cards.image_storage import get_image_path
from flipstack.cards.states import CardStatus
from flipstack.listing_options import ListingFormat
from tests.factories import create_ready_card, create_user
from tests.listings.support import (
    TITLE_REFUSAL,
    build_confirmation,
    get_live_ids,
    list_cards,
    request_publish,
    run_all_retries,
    run_worker,
)
from tests.support import create_signed_in_client


def test_nothing_is_published_without_a_connection(app, fake_ebay):
    user = create_user()
    cards = [create_ready_card(user), create_ready_card(user)]

    response = request_publish(create_signed_in_client(user), *cards)
    run_worker()

    assert (response.status_code, response.json["code"]) == (409, "marketplace_not_connected")
    assert [card.status for card in cards] == [CardStatus.READY, CardStatus.READY]
    assert fake_ebay.get_calls() == []


def test_two_cards_are_listed_and_the_policies_exist_once(client, user, fake_ebay):
    cards = [create_ready_card(user), create_ready_card(user, price_cents=4500)]

    list_cards(client, *cards)

    assert [card.status for card in cards] == [CardStatus.LISTED, CardStatus.LISTED]
    assert [card.listing_id for card in cards] == get_live_ids(fake_ebay)
    policy_counts = {kind: len(items) for kind, items in fake_ebay.get_seller().policies.items()}
    assert policy_counts == {"fulfillment": 2, "payment": 1, "return": 1}


def test_listing_has_the_cards_title_price_and_shipping(listed_card, fake_ebay):
    listing = fake_ebay.get_listing(listed_card.listing_id)
    shipping = fake_ebay.get_shipping_terms(listed_card.listing_id)

    assert (listing.title, listing.price_cents) == (listed_card.title, 1200)
    assert (shipping.service_code, shipping.cost_cents) == ("US_eBayStandardEnvelope", 125)


def test_listing_has_the_front_photo_and_then_the_back(listed_card, fake_ebay):
    urls = fake_ebay.get_listing(listed_card.listing_id).item["product"]["imageUrls"]

    photos = [fake_ebay.store.read_image(url.rpartition("/")[2]) for url in urls]

    keys = [listed_card.front_image_key, listed_card.back_image_key]
    assert photos == [get_image_path(key).read_bytes() for key in keys]


def test_auction_runs_for_the_chosen_duration(client, user, fake_ebay):
    card = create_ready_card(user, format=ListingFormat.AUCTION, auction_days=3)

    list_cards(client, card)

    assert fake_ebay.get_listing(card.listing_id).offer["listingDuration"] == "DAYS_3"
    assert card.listing_ends_at - card.listed_at == timedelta(days=3)


def test_best_offer_keeps_its_floor(client, user, fake_ebay):
    card = create_ready_card(user, best_offer=True, auto_decline_cents=900)

    list_cards(client, card)

    terms = fake_ebay.get_listing(card.listing_id).offer["listingPolicies"]["bestOfferTerms"]
    assert terms["autoDeclinePrice"]["value"] == "8.99"


def test_graded_card_is_listed_as_graded_by_ground(client, user, fake_ebay):
    card = create_ready_card(user, grading_company=GradingCompany.PSA, grade_value=10)

    list_cards(client, card)

    assert fake_ebay.get_listing(card.listing_id).item["condition"] == "LIKE_NEW"
    assert fake_ebay.get_shipping_terms(card.listing_id).service_code == "USPSParcel"


def test_card_edited_after_the_preview_stops_the_whole_request(client, user, card):
    other_card = create_ready_card(user)
    confirmation = build_confirmation(client, card, other_card)
    client.patch(f"/cards/{card.id}", json={"priceCents": 99})

    response = client.post("/listings/publish", json=confirmation)

    assert (response.status_code, response.json["code"]) == (409, "version_conflict")
    assert other_card.status is CardStatus.READY


def test_shipping_charge_changed_after_the_preview_is_refused(client, card):
    confirmation = build_confirmation(client, card)
    client.patch("/me", json={"envelopeChargeCents": 200})

    assert client.post("/listings/publish", json=confirmation).json["code"] == "terms_changed"


def test_account_changed_after_the_preview_is_refused(client, user, card, fake_ebay):
    confirmation = build_confirmation(client, card)
    connect_seller(user, fake_ebay, "other_seller")

    assert client.post("/listings/publish", json=confirmation).json["code"] == "terms_changed"


def test_shipping_charge_changed_after_confirming_does_not_go_live(client, card, fake_ebay):
    request_publish(client, card)
    client.patch("/me", json={"envelopeChargeCents": 200})

    run_worker()

    assert fake_ebay.get_shipping_terms(card.listing_id).cost_cents == 125


def test_queued_card_is_not_published_on_another_account(client, user, card, fake_ebay):
    request_publish(client, card)
    connect_seller(user, fake_ebay, "other_seller")

    run_worker()

    assert card.status is CardStatus.FAILED
    assert get_live_ids(fake_ebay) == []


def test_blocked_card_is_named_in_the_refusal(client, user, card):
    blocked_card = create_ready_card(user, sport=None)

    response = request_publish(client, card, blocked_card)

    assert (response.status_code, response.json["code"]) == (409, "publish_blocked")
    assert list(response.json["fields"]) == [str(blocked_card.id)]


def test_another_users_card_cannot_be_published(client, card):
    other_card = create_ready_card(create_user())
    confirmation = build_confirmation(client, card)
    confirmation["cards"] = [{"cardId": str(other_card.id), "version": other_card.version}]

    assert client.post("/listings/publish", json=confirmation).status_code == 409
    assert other_card.status is CardStatus.READY


def test_revoked_grant_gives_reauth_and_queues_nothing(client, user, card, fake_ebay):
    confirmation = build_confirmation(client, card)
    fake_ebay.revoke_tokens()

    response = client.post("/listings/publish", json=confirmation)

    assert (response.status_code, response.json["code"]) == (401, "reauth")
    assert card.status is CardStatus.READY
    assert not user.marketplace_connected


def test_refusal_fails_the_card_with_ebays_reason(client, card, fake_ebay):
    fake_ebay.faults.inject("publish_offer", TITLE_REFUSAL)

    list_cards(client, card)

    assert card.status is CardStatus.FAILED
    assert card.error_message == "eBay says: The title is not allowed."


def test_failed_card_can_be_edited_and_retried(client, card, fake_ebay):
    fake_ebay.faults.inject("publish_offer", TITLE_REFUSAL)
    list_cards(client, card)
    client.patch(f"/cards/{card.id}", json={"title": "A better title"})

    list_cards(client, card)

    assert [listing.title for listing in fake_ebay.get_active_listings()] == ["A better title"]
    assert (card.status, card.error_message) == (CardStatus.LISTED, None)


def test_selling_limit_refusal_is_not_retried(client, card, fake_ebay, clock):
    fake_ebay.faults.inject("publish_offer", EbayError(400, 25026, "Selling limit exceeded."))

    list_cards(client, card)
    run_all_retries(clock)

    assert "selling limit" in card.error_message
    assert len(fake_ebay.get_calls("publish_offer")) == 1


def test_missing_photo_file_fails_the_card(client, card):
    get_image_path(card.back_image_key).unlink()

    list_cards(client, card)

    assert card.status is CardStatus.FAILED
    assert "Retake it" in card.error_message
