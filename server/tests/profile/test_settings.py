import pytest

from flipstack.cards.states import CardStatus
from flipstack.listing_options import ShippingMethod
from tests.factories import create_ready_card


def test_new_account_has_the_default_shipping_settings(client):
    profile = client.get("/me").json

    assert profile["envelopeThresholdCents"] == 2000
    assert (profile["envelopeChargeCents"], profile["groundChargeCents"]) == (125, 499)


def test_update_keeps_omitted_settings(client):
    profile = client.patch("/me", json={"groundChargeCents": 699}).json

    assert (profile["groundChargeCents"], profile["envelopeChargeCents"]) == (699, 125)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("envelopeThresholdCents", 2001),
        ("defaultPromoteRate", 1.9),
        ("postalCode", "1234"),
        ("timeZone", "Mars/Olympus"),
    ],
)
def test_invalid_setting_names_its_field(client, field, value):
    assert list(client.patch("/me", json={field: value}).json["fields"]) == [field]


def test_lower_threshold_moves_a_draft_to_ground(client, user):
    card = create_ready_card(user, price_cents=1200)

    client.patch("/me", json={"envelopeThresholdCents": 1000})

    assert card.shipping_method is ShippingMethod.GROUND


def test_lower_threshold_leaves_a_live_listing_unchanged(client, user):
    card = create_ready_card(user, price_cents=1200, status=CardStatus.LISTED)

    client.patch("/me", json={"envelopeThresholdCents": 1000})

    assert card.shipping_method is ShippingMethod.ENVELOPE
