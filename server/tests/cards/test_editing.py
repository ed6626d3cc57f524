import pytest

from flipstack.cards.states import CardStatus, InvalidTransitionError
from flipstack.database import get_utc_now
from tests.factories import create_card, create_ready_card


@pytest.fixture
def edit(client):
    return lambda card, **fields: client.patch(f"/cards/{card.id}", json=fields).json


def test_title_follows_the_identity(edit, user):
    card = edit(create_card(user), parallel="Silver")

    assert card["title"] == "2023 Apex Chrome Mateo Vargas Silver #27 Near Mint"


def test_edited_title_is_kept(edit, user):
    assert edit(create_card(user, title="My title"), parallel="Silver")["title"] == "My title"


def test_null_title_returns_to_the_formula(edit, user):
    card = edit(create_card(user, title="My title"), title=None)

    assert card["title"] == "2023 Apex Chrome Mateo Vargas #27 Near Mint"


def test_title_loses_characters_that_ebay_refuses(edit, user):
    assert edit(create_card(user), title="<Acuña> 🔥 RC")["title"] == "Acuña RC"


def test_shipping_follows_the_price(edit, user):
    card = create_card(user)

    methods = [edit(card, priceCents=cents)["shippingMethod"] for cents in (1200, 4500)]

    assert methods == ["envelope", "ground"]


def test_shipping_override_is_kept(edit, user):
    card = create_card(user)
    edit(card, shippingMethod="ground")

    assert edit(card, priceCents=500)["shippingMethod"] == "ground"


def test_envelope_override_is_refused_at_the_cap(edit, user):
    response = edit(create_card(user), priceCents=2000, shippingMethod="envelope")

    assert "under $20.00" in response["fields"]["shippingMethod"]


def test_price_above_the_cap_ends_an_envelope_override(edit, user):
    card = create_card(user)
    edit(card, priceCents=500, shippingMethod="envelope")

    assert edit(card, priceCents=4500)["shippingMethod"] == "ground"


def test_saving_makes_the_card_ready(edit, user):
    assert edit(create_card(user), priceCents=1200, markReady=True)["status"] == "ready"


def test_saving_fixes_the_suggested_price(edit, user):
    card = edit(create_card(user, median_cents=1850), markReady=True)

    assert (card["priceCents"], card["isPriceCustom"]) == (1850, True)


def test_saving_requires_player_set_and_price(edit, user):
    response = edit(create_card(user, player="", set_name=""), markReady=True)

    assert {"player", "set", "priceCents"} <= response["fields"].keys()


def test_saving_a_failed_card_clears_its_error(edit, user):
    card = edit(
        create_ready_card(user, status=CardStatus.FAILED, error_message="x"), markReady=True
    )

    assert (card["status"], card["errorMessage"]) == ("ready", None)


def test_refused_edit_changes_nothing(edit, user):
    card = create_ready_card(user)

    edit(card, player="", priceCents=5000)

    assert (card.player, card.price_cents) == ("Mateo Vargas", 1200)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", ""),
        ("title", "x" * 81),
        ("priceCents", 98),
        ("auctionDays", 2),
        ("year", 1899),
        ("year", get_utc_now().year + 1),
        ("promoteRate", 15.1),
        ("player", None),
    ],
)
def test_invalid_value_names_its_field(edit, user, field, value):
    assert list(edit(create_card(user), **{field: value})["fields"]) == [field]


def test_offer_floor_must_be_below_the_price(edit, user):
    response = edit(create_ready_card(user), bestOffer=True, autoDeclineCents=1200)

    assert list(response["fields"]) == ["autoDeclineCents"]


def test_auction_is_not_promoted(edit, user):
    assert edit(create_card(user, promote=True), format="auction")["promote"] is False


def test_identity_change_discards_the_previous_suggestion(edit, user):
    card = create_card(user, median_cents=1850)

    response = edit(card, parallel="Gold")

    assert response["priceCents"] is None
    assert card.pricing_due_at is not None


def test_identity_change_is_recorded_as_the_sellers(edit, user):
    assert edit(create_card(user), parallel="Gold")["isIdentityCustom"] is True


def test_unchanged_identity_keeps_the_suggestion(edit, user):
    assert edit(create_card(user, median_cents=1850), player="Mateo Vargas")["priceCents"] == 1850


def test_edit_of_a_scanning_card_cancels_its_identification(edit, user):
    card = create_card(user, status=CardStatus.SCANNING, identify_due_at=get_utc_now())

    edit(card, player="Derek Sato")

    assert (card.status, card.identify_due_at) == (CardStatus.NEEDS_REVIEW, None)


def test_replayed_swap_swaps_the_sides_once(edit, user):
    card = create_card(user, has_images=True)
    front_key, back_key = card.front_image_key, card.back_image_key

    edit(card, frontImageKey=back_key)
    edit(card, frontImageKey=back_key)

    assert (card.front_image_key, card.back_image_key) == (back_key, front_key)


@pytest.mark.parametrize("status", ["publishing", "listed", "sold", "ended"])
def test_stale_edit_cannot_alter_a_published_card(edit, user, status):
    card = create_ready_card(user, status=CardStatus(status))

    response = edit(card, priceCents=99)

    assert (response["code"], card.price_cents) == ("card_locked", 1200)


def test_unreviewed_card_cannot_become_publishing(user):
    with pytest.raises(InvalidTransitionError):
        create_card(user).change_status(CardStatus.PUBLISHING)
