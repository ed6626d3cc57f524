import pytest

from dev.ebay import connect_seller
from tests.factories import create_user


@pytest.fixture
def marketplace(ebay_marketplace):
    return ebay_marketplace


@pytest.fixture
def user(app):
    return create_user(postal_code="45402")


@pytest.fixture
def connected_user(user, fake_ebay):
    connect_seller(user, fake_ebay)
    return user
