from datetime import timedelta

import pytest

from dev.ebay import connect_seller
from dev.fake_ebay import Fault
from flipstack.cards.states import CardStatus
from flipstack.database import db
from flipstack.listing_options import ListingFormat, ShippingMethod
from tests.factories import create_ready_card, create_user
from tests.listings.support import (
    TITLE_REFUSAL,
    get_progress,
    list_cards,
    run_all_retries,
    run_monitor,
    run_worker,
    start_outage,
)
from tests.support import create_signed_in_client


def request_revision(client, card, **changes):
    return client.patch(f"/cards/{card.id}/listing", json=changes)


def preview_markdown(client, **rule):
    return client.post("/listings/markdown/preview", json=rule).json


def apply_changes(client, preview):
    return client.post("/listings/revise", json={"changes": preview["changes"]}).json


def test_revision_changes_the_listing_and_the_card(client, listed_card, fake_ebay):
    response = request_revision(client, listed_card, title="A better title", priceCents=1000)

    listing = fake_ebay.get_listing(listed_card.listing_id)
    assert (listing.title, listing.price_cents) == ("A better title", 1000)
    assert (response.json["title"], response.json["priceCents"]) == ("A better title", 1000)


@pytest.mark.parametrize(
    ("attributes", "new_price_cents", "expected_service", "expected_charge_cents"),
    [
        ({"price_cents": 1200}, 2000, "USPSParcel", 499),
        ({"price_cents": 2500}, 1999, "US_eBayStandardEnvelope", 125),
        ({"shipping_method": ShippingMethod.ENVELOPE}, 2000, "USPSParcel", 499),
        ({"shipping_method": ShippingMethod.GROUND}, 500, "USPSParcel", 499),
    ],
)
def test_shipping_follows_the_price_within_the_sellers_choice(
    client, user, fake_ebay, attributes, new_price_cents, expected_service, expected_charge_cents
):
    card = create_ready_card(user, **attributes)
    list_cards(client, card)

    request_revision(client, card, priceCents=new_price_cents)

    terms = fake_ebay.get_shipping_terms(card.listing_id)
    assert (terms.service_code, terms.cost_cents) == (expected_service, expected_charge_cents)


def test_revision_keeps_the_confirmed_shipping_charge(client, listed_card, fake_ebay):
    client.patch("/me", json={"envelopeChargeCents": 200})

    request_revision(client, listed_card, priceCents=1000)

    assert fake_ebay.get_shipping_terms(listed_card.listing_id).cost_cents == 125


def test_price_below_the_offer_floor_removes_the_floor(client, user):
    card = create_ready_card(user, best_offer=True, auto_decline_cents=900)
    list_cards(client, card)

    request_revision(client, card, priceCents=800)

    assert (card.price_cents, card.best_offer, card.auto_decline_cents) == (800, True, None)


def test_refused_revision_changes_nothing(client, listed_card, fake_ebay):
    fake_ebay.faults.inject("create_or_replace_inventory_item", TITLE_REFUSAL)

    response = request_revision(client, listed_card, title="Refused", priceCents=1000)

    assert response.json["message"] == "eBay says: The title is not allowed."
    assert listed_card.price_cents == 1200
    assert fake_ebay.get_listing(listed_card.listing_id).price_cents == 1200


def test_worker_completes_a_revision_with_an_unknown_outcome(client, listed_card, fake_ebay, clock):
    fake_ebay.faults.inject("update_offer", Fault.TIMEOUT_AFTER_COMMIT, count=None)
    response = request_revision(client, listed_card, priceCents=1000)
    fake_ebay.faults.clear()

    run_all_retries(clock)

    assert (response.status_code, response.json["code"]) == (503, "change_pending")
    assert listed_card.price_cents == 1000


def test_revision_that_never_completes_leaves_a_notice(client, listed_card, fake_ebay, clock):
    start_outage(fake_ebay)
    request_revision(client, listed_card, priceCents=1000)

    run_all_retries(clock)

    assert listed_card.listing_notice.startswith("Your change wasn’t confirmed.")


def test_second_revision_waits_for_the_first(client, listed_card, fake_ebay):
    start_outage(fake_ebay)
    request_revision(client, listed_card, priceCents=1000)

    assert request_revision(client, listed_card, priceCents=900).json["code"] == "listing_busy"


@pytest.mark.parametrize("changes", [{"priceCents": 1000}, {"title": "A better title"}])
def test_purchase_during_a_revision_is_not_restocked(client, listed_card, fake_ebay, changes):
    listing_id = listed_card.listing_id
    fake_ebay.faults.inject("update_offer", lambda: fake_ebay.orders.buy(listing_id))

    request_revision(client, listed_card, **changes)

    assert fake_ebay.get_active_listings() == []
    assert listed_card.status is CardStatus.SOLD


def test_restocked_listing_is_withdrawn_after_an_outage(client, listed_card, fake_ebay, clock):
    listing_id = listed_card.listing_id
    fake_ebay.faults.inject("update_offer", lambda: fake_ebay.orders.buy(listing_id))
    fake_ebay.faults.inject("create_or_replace_inventory_item", lambda: start_outage(fake_ebay))
    request_revision(client, listed_card, title="A better title")
    fake_ebay.faults.clear()

    run_all_retries(clock)

    assert fake_ebay.get_active_listings() == []


def test_revising_a_bought_card_discovers_the_sale(client, listed_card, fake_ebay):
    fake_ebay.orders.buy(listed_card.listing_id)

    response = request_revision(client, listed_card, priceCents=1000)
    run_monitor()

    assert response.status_code == 409
    assert listed_card.status is CardStatus.SOLD


def test_listing_of_another_account_cannot_be_revised(client, user, listed_card, fake_ebay):
    connect_seller(user, fake_ebay, "other_seller")

    assert request_revision(client, listed_card, priceCents=1000).json["code"] == "other_account"


def test_another_user_cannot_revise(listed_card):
    other_client = create_signed_in_client(create_user())

    assert request_revision(other_client, listed_card, priceCents=99).status_code == 404


def test_markdown_changes_only_older_listings(client, user, listed_card, fake_ebay, clock):
    clock.shift(timedelta(days=31))
    list_cards(client, create_ready_card(user))

    apply_changes(client, preview_markdown(client, percent=10, olderThanDays=30))
    run_worker()

    assert [listing.price_cents for listing in fake_ebay.get_active_listings()] == [1080, 1200]
    assert listed_card.price_cents == 1080


def test_markdown_preview_skips_auctions_and_the_lowest_price(client, user):
    list_cards(
        client,
        create_ready_card(user, price_cents=2100),
        create_ready_card(user, price_cents=99),
        create_ready_card(user, format=ListingFormat.AUCTION),
    )

    preview = preview_markdown(client, percent=10)

    assert (preview["count"], preview["skippedCount"], preview["shippingChangeCount"]) == (1, 2, 1)
    assert (preview["currentValueCents"], preview["newValueCents"]) == (2100, 1890)


def test_markdown_can_be_limited_to_chosen_cards(client, user, listed_card):
    list_cards(client, create_ready_card(user))

    preview = preview_markdown(client, percent=10, cardIds=[str(listed_card.id)])

    assert [change["cardId"] for change in preview["changes"]] == [str(listed_card.id)]


def test_repeated_markdown_request_applies_once(client, listed_card):
    preview = preview_markdown(client, percent=10)

    accepted_counts = [apply_changes(client, preview)["acceptedCount"] for _ in range(2)]
    run_worker()
    accepted_counts.append(apply_changes(client, preview)["acceptedCount"])

    assert accepted_counts == [1, 0, 0]
    assert listed_card.price_cents == 1080


@pytest.mark.usefixtures("listed_card")
def test_refused_bulk_revision_is_in_the_progress(client, fake_ebay):
    fake_ebay.faults.inject("update_offer", TITLE_REFUSAL)

    apply_changes(client, preview_markdown(client, percent=10))
    run_worker()

    [item] = get_progress(client)["items"]
    assert (item["action"], item["status"]) == ("revise", "failed")


@pytest.mark.parametrize(
    ("median_cents", "comp_count", "expected_cents"),
    [(800, 3, 800), (2400, 3, 2400), (1000, 3, None), (800, 2, None), (None, 0, None)],
)
def test_live_price_far_from_the_comps_has_a_suggestion(
    client, listed_card, median_cents, comp_count, expected_cents
):
    listed_card.median_cents, listed_card.comp_count = median_cents, comp_count
    db.session.commit()

    assert client.get(f"/cards/{listed_card.id}").json["suggestedLivePriceCents"] == expected_cents


def test_draft_price_is_not_flagged(client, user):
    card = create_ready_card(user, median_cents=5000, comp_count=9)

    assert client.get(f"/cards/{card.id}").json["suggestedLivePriceCents"] is None
