import pytest
import time_machine

from dev.ebay import connect_seller
from flipstack.database import get_utc_now
from tests.factories import create_ready_card, create_user
from tests.listings.support import list_cards


@pytest.fixture
def marketplace(ebay_marketplace):
    return ebay_marketplace


@pytest.fixture
def user(app, fake_ebay):
    """A seller whose eBay account is connected."""
    user = create_user()
    connect_seller(user, fake_ebay)
    return user


@pytest.fixture
def card(user):
    """A ready $12.00 card that ships by envelope."""
    return create_ready_card(user)


@pytest.fixture
def listed_card(client, card):
    list_cards(client, card)
    return card


@pytest.fixture
def clock():
    with time_machine.travel(get_utc_now()) as traveller:
        yield traveller
