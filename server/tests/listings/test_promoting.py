import pytest

from dev.fake_ebay import Fault
from flipstack.cards.states import CardStatus
from flipstack.listing_options import ListingFormat
from tests.factories import create_ready_card, create_user
from tests.listings.support import list_cards, run_all_retries
from tests.support import create_signed_in_client


def promote_listing(client, card, promote_rate=5):
    return client.post(f"/cards/{card.id}/listing/promote", json={"promoteRate": promote_rate})


def can_promote(client, card):
    return client.get(f"/cards/{card.id}/listing").json["canPromote"]


def test_promoted_card_gets_an_ad_at_its_rate(client, user, fake_ebay):
    card = create_ready_card(user, promote=True, promote_rate=6.5)

    list_cards(client, card)

    assert fake_ebay.get_ad_rate(card.listing_id) == "6.5"
    assert client.get(f"/cards/{card.id}/listing").json["isPromoted"]


def test_refused_promotion_leaves_the_card_listed_with_the_reason(client, user, fake_ebay):
    fake_ebay.get_seller().is_eligible_for_ads = False
    card = create_ready_card(user, promote=True)

    list_cards(client, card)

    assert card.status is CardStatus.LISTED
    assert card.listing_notice.startswith("Listed, but not promoted. eBay only promotes")


def test_promotion_is_retried_after_an_outage(client, user, fake_ebay, clock):
    card = create_ready_card(user, promote=True)
    fake_ebay.faults.inject("create_campaign", Fault.ERROR_BEFORE_COMMIT, count=None)
    list_cards(client, card)
    fake_ebay.faults.clear()

    run_all_retries(clock)

    assert fake_ebay.get_ad_rate(card.listing_id) == "4.0"


def test_live_listing_can_be_promoted(client, listed_card, fake_ebay):
    assert can_promote(client, listed_card)

    response = promote_listing(client, listed_card, 7.5)

    assert (response.json["promote"], response.json["promoteRate"]) == (True, 7.5)
    assert fake_ebay.get_ad_rate(listed_card.listing_id) == "7.5"
    assert not can_promote(client, listed_card)


def test_retrying_a_refused_promotion_clears_its_notice(client, user, fake_ebay):
    card = create_ready_card(user, promote=True)
    fake_ebay.get_seller().is_eligible_for_ads = False
    list_cards(client, card)
    fake_ebay.get_seller().is_eligible_for_ads = True

    promote_listing(client, card)

    assert (fake_ebay.get_ad_rate(card.listing_id), card.listing_notice) == ("5.0", None)


def test_refused_promotion_of_a_live_listing_says_why(client, listed_card, fake_ebay):
    fake_ebay.get_seller().is_eligible_for_ads = False

    response = promote_listing(client, listed_card)

    assert response.json["message"].startswith("eBay only promotes")
    assert can_promote(client, listed_card)


@pytest.mark.parametrize(("second_rate", "expected_status"), [(5, 200), (9, 409)])
def test_second_promotion_keeps_the_first_rate(
    client, listed_card, fake_ebay, second_rate, expected_status
):
    promote_listing(client, listed_card, 5)

    response = promote_listing(client, listed_card, second_rate)

    assert response.status_code == expected_status
    assert (fake_ebay.get_ad_rate(listed_card.listing_id), listed_card.promote_rate) == ("5.0", 5)


def test_second_promotion_waits_for_a_pending_one(client, listed_card, fake_ebay):
    fake_ebay.faults.inject("create_campaign", Fault.ERROR_BEFORE_COMMIT, count=None)

    codes = [promote_listing(client, listed_card, rate).json["code"] for rate in (5, 9)]

    assert codes == ["change_pending", "listing_busy"]


def test_auction_cannot_be_promoted(client, user):
    card = create_ready_card(user, format=ListingFormat.AUCTION)
    list_cards(client, card)

    assert promote_listing(client, card).json["code"] == "not_promotable"


def test_unlisted_card_cannot_be_promoted(client, card):
    assert promote_listing(client, card).json["code"] == "not_listed"


def test_another_user_cannot_promote(listed_card):
    other_client = create_signed_in_client(create_user())

    assert promote_listing(other_client, listed_card).status_code == 404
