import pytest

from flipstack.connections.context import get_seller_context
from flipstack.listing_options import ListingFormat, ShippingMethod
from tests.connections.support import get_connection, publish_ground_listing

pytestmark = pytest.mark.usefixtures("connected_user")

OWN_POLICY_ID = "7000000001"


def add_own_policy(fake_ebay, kind, **terms):
    fake_ebay.get_seller().policies[kind][OWN_POLICY_ID] = {
        f"{kind}PolicyId": OWN_POLICY_ID,
        "name": "My own policy",
        "marketplaceId": "EBAY_US",
        **terms,
    }


def add_own_shipping_policy(fake_ebay, cost_type="FLAT_RATE"):
    service = {
        "shippingServiceCode": "USPSPriority",
        "shippingCost": {"value": "9.5", "currency": "USD"},
    }
    option = {"optionType": "DOMESTIC", "costType": cost_type, "shippingServices": [service]}
    handling_time = {"unit": "DAY", "value": 3}
    add_own_policy(fake_ebay, "fulfillment", handlingTime=handling_time, shippingOptions=[option])


def choose_policy(client, slot, policy_id=OWN_POLICY_ID):
    return client.put(f"/marketplace/policies/{slot}", json={"policyId": policy_id})


def test_options_name_the_accounts_policies_and_mark_unusable_ones(client, fake_ebay):
    add_own_shipping_policy(fake_ebay)

    options = client.get("/marketplace/policies/ground").json["options"]

    assert {option["name"]: option["unusableReason"] is None for option in options} == {
        "Flipstack Envelope (2-day handling)": False,
        "Flipstack Ground (2-day handling)": True,
        "My own policy": True,
    }


def test_chosen_policy_keeps_its_own_charge(client, fake_ebay, user):
    add_own_shipping_policy(fake_ebay)

    choose_policy(client, "ground")

    terms = fake_ebay.get_shipping_terms(publish_ground_listing(user))
    assert (terms.service_code, terms.cost_cents) == ("USPSPriority", 950)
    assert get_seller_context(user.id).get_shipping_charge_cents(ShippingMethod.GROUND) == 950


def test_null_returns_to_the_apps_policy(client, fake_ebay, user):
    app_policy_id = user.ground_policy_id
    add_own_shipping_policy(fake_ebay)
    choose_policy(client, "ground")

    choose_policy(client, "ground", None)

    assert user.ground_policy_id == app_policy_id


def test_unknown_policy_is_refused_and_changes_nothing(client):
    connection = get_connection(client)

    response = choose_policy(client, "return", "404")

    assert response.status_code == 409
    assert get_connection(client) == connection


def test_envelope_policy_cannot_ship_ground_cards(client, user):
    response = choose_policy(client, "ground", user.envelope_policy_id)

    assert "offers envelope shipping" in response.json["message"]


def test_calculated_shipping_is_refused_because_cards_have_no_weight(client, fake_ebay):
    add_own_shipping_policy(fake_ebay, "CALCULATED")

    assert "flat shipping charge" in choose_policy(client, "ground").json["message"]


def test_auctions_avoid_a_chosen_policy_that_requires_immediate_payment(client, fake_ebay, user):
    app_policy_id = user.payment_policy_id
    add_own_policy(fake_ebay, "payment", immediatePay=True)

    choose_policy(client, "payment")

    context = get_seller_context(user.id)
    policy_ids = [
        context.build_terms(ShippingMethod.GROUND, listing_format).payment_policy_id
        for listing_format in (ListingFormat.FIXED, ListingFormat.AUCTION)
    ]
    assert policy_ids == [OWN_POLICY_ID, app_policy_id]


def test_chosen_policy_deleted_on_ebay_is_reported_and_not_replaced(client, fake_ebay):
    add_own_shipping_policy(fake_ebay)
    choose_policy(client, "ground")
    del fake_ebay.get_seller().policies["fulfillment"][OWN_POLICY_ID]

    connection = client.post("/marketplace/setup").json

    assert (connection["state"], connection["canPublish"]) == ("setup_failed", False)
    assert "ground policy you chose is no longer" in connection["detail"]


def test_unknown_slot_is_rejected(client):
    assert client.get("/marketplace/policies/express").status_code == 422
