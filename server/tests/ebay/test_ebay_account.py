import pytest

from dev.fake_ebay import Fault
from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import (
    PolicyKind,
    RefusalReason,
    RefusedError,
    SellingLimit,
)

GROUND = ShippingMethod.GROUND


def get_fulfillment_policies(fake_ebay):
    return fake_ebay.get_seller().policies["fulfillment"]


def get_first_service(policy):
    return policy["shippingOptions"][0]["shippingServices"][0]


def test_status_reports_the_selling_limit(marketplace, fake_ebay, seller):
    fake_ebay.get_seller().selling_limit_quantity = 10
    fake_ebay.get_seller().selling_limit_cents = 50_000

    assert marketplace.get_seller_status(seller).selling_limit == SellingLimit(10, 50_000)


def test_repeated_opt_in_stays_pending_without_an_error(marketplace, fake_ebay, new_seller):
    fake_ebay.get_seller().delays_opt_in = True
    marketplace.ensure_policy_opt_in(new_seller)

    assert marketplace.ensure_policy_opt_in(new_seller) is False


def test_policy_call_before_opt_in_names_the_pending_opt_in(marketplace, new_seller):
    with pytest.raises(RefusedError) as error:
        marketplace.list_policies(new_seller, PolicyKind.PAYMENT)

    assert error.value.reason is RefusalReason.OPT_IN_PENDING


def test_location_is_created_once_after_a_timeout(marketplace, fake_ebay, seller):
    fake_ebay.faults.inject("create_inventory_location", Fault.TIMEOUT_AFTER_COMMIT)

    location_key = marketplace.ensure_location(seller, "45402")

    assert list(fake_ebay.get_seller().locations) == [location_key]


@pytest.mark.parametrize(
    ("service", "expected_code"),
    [(GROUND, "USPSParcel"), (ShippingMethod.ENVELOPE, "US_eBayStandardEnvelope")],
)
def test_policy_uses_ebays_service_code(marketplace, fake_ebay, seller, service, expected_code):
    policy = marketplace.ensure_fulfillment_policy(seller, service, 2)

    stored_policy = get_fulfillment_policies(fake_ebay)[policy.policy_id]
    assert get_first_service(stored_policy)["shippingServiceCode"] == expected_code


def test_shipping_is_flat_rate_so_that_no_package_weight_is_needed(marketplace, fake_ebay, seller):
    policy = marketplace.ensure_fulfillment_policy(seller, GROUND, 2)

    stored_policy = get_fulfillment_policies(fake_ebay)[policy.policy_id]
    assert stored_policy["shippingOptions"][0]["costType"] == "FLAT_RATE"


def test_app_named_policy_is_reused(marketplace, fake_ebay, seller):
    first_policy = marketplace.ensure_fulfillment_policy(seller, GROUND, 2)

    assert marketplace.ensure_fulfillment_policy(seller, GROUND, 2) == first_policy
    assert len(fake_ebay.get_calls("create_policy")) == 1


@pytest.mark.parametrize("fault", [Fault.TIMEOUT_AFTER_COMMIT, Fault.ERROR_AFTER_COMMIT])
def test_policy_is_created_once_when_the_response_is_lost(marketplace, fake_ebay, seller, fault):
    fake_ebay.faults.inject("create_policy", fault)

    policy = marketplace.ensure_fulfillment_policy(seller, GROUND, 2)

    assert list(get_fulfillment_policies(fake_ebay)) == [policy.policy_id]


def test_identical_policy_under_another_name_is_reused(marketplace, fake_ebay, seller):
    policy_id = marketplace.ensure_fulfillment_policy(seller, GROUND, 2).policy_id
    get_fulfillment_policies(fake_ebay)[policy_id]["name"] = "My parcels"

    policy = marketplace.ensure_fulfillment_policy(seller, GROUND, 2)

    assert (policy.policy_id, policy.name) == (policy_id, "My parcels")


def test_app_named_policy_with_another_service_is_not_reused(marketplace, fake_ebay, seller):
    edited_id = marketplace.ensure_fulfillment_policy(seller, GROUND, 2).policy_id
    edited_service = get_first_service(get_fulfillment_policies(fake_ebay)[edited_id])
    edited_service["shippingServiceCode"] = "USPSPriority"

    policy = marketplace.ensure_fulfillment_policy(seller, GROUND, 2)

    assert policy.policy_id != edited_id
    assert policy.shipping_service is GROUND


def test_payment_policy_that_requires_immediate_payment_is_not_reused(
    marketplace, fake_ebay, seller
):
    edited_id = marketplace.ensure_payment_policy(seller).policy_id
    fake_ebay.get_seller().policies["payment"][edited_id]["immediatePay"] = True

    policy = marketplace.ensure_payment_policy(seller)

    assert policy.policy_id != edited_id
    assert not policy.requires_immediate_payment
