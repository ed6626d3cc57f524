import pytest

from dev.fake_ebay import Fault
from flipstack.connections.context import get_seller_context
from flipstack.connections.errors import ConnectionNotReadyError
from flipstack.connections.jobs import run_due_setup
from flipstack.connections.states import ConnectionState
from flipstack.listing_options import ListingFormat, ShippingMethod
from flipstack.marketplace import RefusedError, UnavailableError
from tests.connections.support import (
    advance_clock,
    connect_account,
    get_connection,
    publish_ground_listing,
)
from tests.factories import create_user
from tests.support import create_signed_in_client, run_until_idle


def test_incomplete_registration_says_what_is_missing(client, fake_ebay):
    fake_ebay.create_seller(is_registered=False)

    connection = connect_account(client, fake_ebay).json

    assert (connection["state"], connection["canPublish"]) == ("registration_incomplete", False)
    assert "Finish seller registration" in connection["message"]


def test_checking_again_completes_the_setup_after_registration(client, fake_ebay):
    seller = fake_ebay.create_seller(is_registered=False)
    connect_account(client, fake_ebay)
    seller.is_registered = True

    assert client.post("/marketplace/setup").json["state"] == "ready"


def test_setup_waits_for_a_zip_code(app, fake_ebay):
    client = create_signed_in_client(create_user())

    assert connect_account(client, fake_ebay).json["state"] == "needs_postal_code"


def test_job_completes_the_setup_once_a_zip_code_is_saved(app, fake_ebay):
    client = create_signed_in_client(create_user())
    connect_account(client, fake_ebay)
    client.patch("/me", json={"postalCode": "10001"})

    run_until_idle(run_due_setup)

    assert get_connection(client)["state"] == "ready"


def test_pending_opt_in_blocks_publishing(client, fake_ebay, user):
    fake_ebay.create_seller(delays_opt_in=True)
    connect_account(client, fake_ebay)

    with pytest.raises(ConnectionNotReadyError) as error:
        get_seller_context(user.id)

    assert error.value.state is ConnectionState.OPT_IN_PENDING


def test_job_completes_a_pending_opt_in(client, fake_ebay):
    seller = fake_ebay.create_seller(delays_opt_in=True)
    connect_account(client, fake_ebay)
    seller.is_opted_in = True

    with advance_clock(hours=5):
        run_until_idle(run_due_setup)

    assert get_connection(client)["state"] == "ready"


def test_job_completes_a_setup_that_an_outage_interrupted(client, fake_ebay):
    fake_ebay.faults.inject("create_policy", Fault.ERROR_BEFORE_COMMIT, count=None, skip_count=2)
    interrupted_state = connect_account(client, fake_ebay).json["state"]
    fake_ebay.faults.clear()

    with advance_clock(minutes=3):
        run_until_idle(run_due_setup)

    assert (interrupted_state, get_connection(client)["state"]) == ("setting_up", "ready")


def test_refused_envelope_policy_still_allows_ground(client, fake_ebay, user):
    fake_ebay.create_seller(refuses_envelope_policy=True)

    connection = connect_account(client, fake_ebay).json

    assert (connection["state"], connection["canPublish"]) == ("envelope_refused", True)
    assert fake_ebay.get_listing(publish_ground_listing(user)).is_active


def test_refused_envelope_is_not_silently_replaced_by_ground(client, fake_ebay, user):
    fake_ebay.create_seller(refuses_envelope_policy=True)
    connect_account(client, fake_ebay)

    with pytest.raises(RefusedError, match="Choose ground"):
        get_seller_context(user.id).build_terms(ShippingMethod.ENVELOPE, ListingFormat.FIXED)


def test_choosing_ground_for_every_card_clears_the_envelope_warning(client, fake_ebay):
    fake_ebay.create_seller(refuses_envelope_policy=True)
    connect_account(client, fake_ebay)

    client.patch("/me", json={"envelopeThresholdCents": 0})

    assert get_connection(client)["state"] == "ready"


@pytest.mark.parametrize(
    ("change", "term_name", "expected_values"),
    [
        ({"groundChargeCents": 750}, "cost_cents", [499, 750]),
        ({"additionalCardChargeCents": 30}, "additional_cost_cents", [0, 30]),
        ({"handlingDays": 1}, "handling_days", [2, 1]),
    ],
)
def test_shipping_setting_reaches_new_listings_only(
    client, fake_ebay, connected_user, change, term_name, expected_values
):
    listing_ids = [publish_ground_listing(connected_user)]
    client.patch("/me", json=change)

    listing_ids.append(publish_ground_listing(connected_user))

    terms = map(fake_ebay.get_shipping_terms, listing_ids)
    assert [getattr(term, term_name) for term in terms] == expected_values


def test_new_zip_code_reaches_new_listings_only(client, fake_ebay, connected_user):
    publish_ground_listing(connected_user)
    client.patch("/me", json={"postalCode": "10001"})

    publish_ground_listing(connected_user)

    keys = [listing.offer["merchantLocationKey"] for listing in fake_ebay.get_active_listings()]
    addresses = [fake_ebay.get_seller().locations[key]["location"]["address"] for key in keys]
    assert [address["postalCode"] for address in addresses] == ["45402", "10001"]


def test_setting_changed_during_a_setup_is_applied_afterwards(client, fake_ebay):
    fake_ebay.faults.inject("create_policy", lambda: client.patch("/me", json={"handlingDays": 5}))
    connect_account(client, fake_ebay)

    run_until_idle(run_due_setup)

    assert get_connection(client)["policies"][0]["handlingDays"] == 5


def test_outage_never_yields_a_context_with_outdated_settings(client, fake_ebay, connected_user):
    client.patch("/me", json={"handlingDays": 1})
    fake_ebay.faults.inject("get_privileges", Fault.ERROR_BEFORE_COMMIT, count=None)

    with pytest.raises(UnavailableError):
        get_seller_context(connected_user.id)


def test_recent_setup_gives_a_context_without_calling_ebay(fake_ebay, connected_user):
    call_count = len(fake_ebay.get_calls())

    get_seller_context(connected_user.id)

    assert len(fake_ebay.get_calls()) == call_count


def test_outage_during_the_hourly_check_keeps_the_context(fake_ebay, connected_user):
    fake_ebay.faults.inject("get_privileges", Fault.ERROR_BEFORE_COMMIT, count=None)

    with advance_clock(minutes=61):
        assert get_seller_context(connected_user.id).can_ship(ShippingMethod.ENVELOPE)


def test_policy_deleted_on_ebay_is_created_again(fake_ebay, connected_user):
    fake_ebay.get_seller().policies["fulfillment"].clear()

    with advance_clock(minutes=61):
        listing_id = publish_ground_listing(connected_user)

    assert fake_ebay.get_listing(listing_id).is_active
