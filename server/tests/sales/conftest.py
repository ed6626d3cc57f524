import pytest

from dev.ebay import connect_seller


@pytest.fixture
def marketplace(ebay_marketplace):
    return ebay_marketplace


@pytest.fixture
def seller(user, fake_ebay):
    """`user`, connected to the fake eBay."""
    connect_seller(user, fake_ebay)
    return user
