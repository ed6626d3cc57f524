from uuid import uuid4

import pytest

from dev.ebay import connect_seller
from dev.fake_ebay import Fault
from flipstack.cards.states import CardStatus
from flipstack.database import db
from flipstack.listing_options import ShippingMethod
from flipstack.listings.schemas import MAX_PUBLISH_COUNT
from flipstack.pricing.net import estimate_card_net
from tests.factories import create_card, create_ready_card, create_user
from tests.listings.support import get_blocker_codes, list_cards, request_preview
from tests.support import create_signed_in_client


def test_preview_totals_the_publishable_cards(client, user):
    cards = [create_ready_card(user, price_cents=1200), create_ready_card(user, price_cents=4500)]
    blocked_card = create_ready_card(user, sport=None)

    preview = request_preview(client, *cards, blocked_card).json

    assert (preview["publishableCount"], preview["blockedCount"]) == (2, 1)
    assert preview["askingValueCents"] == 5700
    expected_net_cents = sum(estimate_card_net(card, user).net_cents for card in cards)
    assert preview["estimatedNetCents"] == expected_net_cents


def test_preview_breakdown_adds_up_to_the_estimated_net(client, user):
    card = create_ready_card(user, price_cents=1200, promote=True)

    preview = request_preview(client, card).json

    income_cents = preview["askingValueCents"] + preview["shippingChargeCents"]
    cost_cents = preview["estimatedFeeCents"] + preview["estimatedPostageCents"]
    assert income_cents - cost_cents == preview["estimatedNetCents"] > 0


def test_preview_gives_the_policy_of_each_shipping_method(client, user):
    cards = [create_ready_card(user, price_cents=cents) for cents in (500, 1200, 4500)]

    shipping = request_preview(client, *cards).json["shipping"]

    assert [
        (row["method"], row["cardCount"], row["policy"]["shippingChargeCents"]) for row in shipping
    ] == [("envelope", 2, 125), ("ground", 1, 499)]


def test_estimate_uses_the_charge_of_the_sellers_own_policy(client, user, card):
    policy_id = user.ground_policy_id
    client.patch("/me", json={"groundChargeCents": 999})
    client.put("/marketplace/policies/envelope", json={"policyId": policy_id})

    preview = request_preview(client, card).json

    policy_charge_cents = preview["shipping"][0]["policy"]["shippingChargeCents"]
    assert preview["items"][0]["shippingChargeCents"] == policy_charge_cents != 125


@pytest.mark.parametrize(
    ("attributes", "expected_codes"),
    [
        ({}, []),
        ({"status": CardStatus.NEEDS_REVIEW}, ["not_ready"]),
        ({"status": CardStatus.FAILED, "player": ""}, ["not_ready"]),
        ({"status": CardStatus.SOLD}, ["already_published"]),
        ({"sport": None}, ["missing_sport"]),
        ({"has_images": False}, ["missing_photo"]),
        ({"sport": None, "has_images": False}, ["missing_sport", "missing_photo"]),
    ],
)
def test_card_blockers_have_codes(client, user, attributes, expected_codes):
    card = create_ready_card(user, **attributes)

    assert get_blocker_codes(client, card) == expected_codes


def test_card_without_a_price_has_no_estimate(client, user):
    item = request_preview(client, create_card(user)).json["items"][0]

    assert item["estimatedNetCents"] is None


def test_envelope_at_the_price_cap_is_blocked(client, user):
    card = create_ready_card(user, price_cents=2000)
    card.shipping_method = ShippingMethod.ENVELOPE
    db.session.commit()

    assert get_blocker_codes(client, card) == ["envelope_cap"]


def test_refused_envelope_policy_blocks_only_envelope_cards(client, user, fake_ebay):
    fake_ebay.create_seller("ground_only", refuses_envelope_policy=True)
    connect_seller(user, fake_ebay, "ground_only")

    assert get_blocker_codes(client, create_ready_card(user)) == ["envelope_policy_refused"]
    assert get_blocker_codes(client, create_ready_card(user, price_cents=4500)) == []


def test_selling_limit_counts_live_listings_and_earlier_cards(client, user, fake_ebay):
    fake_ebay.get_seller().selling_limit_quantity = 2
    list_cards(client, create_ready_card(user))

    items = request_preview(client, create_ready_card(user), create_ready_card(user)).json["items"]

    assert items[0]["blockers"] == []
    assert items[1]["blockers"][0]["code"] == "selling_limit"


def test_selling_limit_blocks_a_card_above_the_remaining_value(client, user, fake_ebay):
    fake_ebay.get_seller().selling_limit_cents = 5000
    card = create_ready_card(user, price_cents=5001)

    assert get_blocker_codes(client, card) == ["selling_limit"]


def test_repeated_preview_does_not_call_ebay(client, card, fake_ebay):
    request_preview(client, card)
    call_count = len(fake_ebay.get_calls())

    request_preview(client, card)

    assert len(fake_ebay.get_calls()) == call_count


def test_unreadable_selling_limit_blocks_nothing(client, card, fake_ebay):
    fake_ebay.faults.inject("get_privileges", Fault.ERROR_BEFORE_COMMIT, count=None)

    assert get_blocker_codes(client, card) == []


def test_unconnected_seller_gets_totals_and_an_account_blocker(app):
    user = create_user()

    preview = request_preview(create_signed_in_client(user), create_ready_card(user)).json

    assert preview["accountBlocker"]["code"] == "not_connected"
    assert preview["askingValueCents"] == 1200


def test_pending_opt_in_is_an_account_blocker(client, user, card, fake_ebay):
    fake_ebay.create_seller("new_seller", delays_opt_in=True)
    connect_seller(user, fake_ebay, "new_seller")

    preview = request_preview(client, card).json

    assert preview["accountBlocker"]["code"] == "connection_not_ready"
    assert preview["connection"]["state"] == "opt_in_pending"


def test_revoked_grant_is_an_account_blocker(client, card, fake_ebay):
    fake_ebay.revoke_tokens()

    assert request_preview(client, card).json["accountBlocker"]["code"] == "reauth"


@pytest.mark.parametrize("marketplace", [None])
def test_server_without_keys_says_that_publishing_is_not_set_up(app):
    user = create_user()

    preview = request_preview(create_signed_in_client(user), create_ready_card(user)).json

    assert preview["accountBlocker"]["code"] == "publishing_not_set_up"


def test_another_users_card_is_left_out(client):
    assert request_preview(client, create_ready_card(create_user())).json["items"] == []


def test_oversized_selection_is_refused(client):
    card_ids = [str(uuid4()) for _ in range(MAX_PUBLISH_COUNT + 1)]

    assert client.post("/listings/preview", json={"cardIds": card_ids}).status_code == 422
