import pytest

from tests.api.accounts import create_populated_account


@pytest.fixture
def marketplace(ebay_marketplace):
    return ebay_marketplace


@pytest.fixture
def account(app, fake_ebay):
    return create_populated_account(fake_ebay, "alpha")
