import pytest

from dev.fake_ebay.context import BASE_SCOPE
from tests.fake_ebay.seller_client import (
    ACCOUNT_URL,
    SellerClient,
    build_authorization_url,
    build_fulfillment_fields,
    get_error_id,
)


def test_declined_consent_returns_state_without_code(fake_ebay):
    query = fake_ebay.submit_consent(build_authorization_url(fake_ebay.keyset), agrees=False)

    assert query == {"state": "state-1", "error": "access_denied"}


def test_consent_page_refuses_unknown_scope(fake_ebay):
    url = build_authorization_url(fake_ebay.keyset, ["unknown"])

    assert fake_ebay.app.test_client().get(url).status_code == 400


def test_authorization_code_is_single_use(new_seller):
    assert new_seller.exchange_code().json()["error"] == "invalid_grant"


def test_revoked_refresh_token_gives_invalid_grant(fake_ebay, new_seller):
    fake_ebay.revoke_tokens()

    response = new_seller.request_token(
        grant_type="refresh_token", refresh_token=new_seller.grant["refresh_token"]
    )

    assert (response.status_code, response.json()["error"]) == (400, "invalid_grant")


def test_expired_access_token_gives_401(fake_ebay, new_seller):
    fake_ebay.expire_access_tokens()

    response = new_seller.get(f"{ACCOUNT_URL}/privilege")

    assert (response.status_code, get_error_id(response)) == (401, 1001)


def test_missing_scope_gives_403(fake_ebay, ebay_transport):
    client = SellerClient(fake_ebay, ebay_transport, [f"{BASE_SCOPE}/sell.inventory"])

    assert get_error_id(client.get(f"{ACCOUNT_URL}/privilege")) == 1100


def test_path_on_another_ebay_host_is_not_found(new_seller):
    assert new_seller.get("https://api.ebay.com/commerce/identity/v1/user/").status_code == 404


def test_policies_are_refused_while_opt_in_is_pending(fake_ebay, new_seller):
    fake_ebay.get_seller().delays_opt_in = True
    new_seller.opt_in()

    assert get_error_id(new_seller.create_policy("payment")) == 20403


def test_repeated_opt_in_is_a_conflict(seller):
    assert seller.opt_in().status_code == 409


def test_duplicate_policy_names_the_existing_one(seller):
    response = seller.create_policy("payment", name="Another name", immediatePay=False)

    assert response.json()["errors"][0]["parameters"] == [
        {"name": "duplicatePolicyId", "value": seller.policy_ids["paymentPolicyId"]}
    ]


@pytest.mark.parametrize("service_code", ["USPSGroundAdvantage", "US_eBayStandardEnvelope"])
def test_policy_with_unavailable_service_is_refused(fake_ebay, seller, service_code):
    fake_ebay.get_seller().refuses_envelope_policy = True

    response = seller.create_policy(
        "fulfillment", name="New", **build_fulfillment_fields(service_code)
    )

    assert get_error_id(response) == 20403
