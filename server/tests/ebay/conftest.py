import pytest

from tests.ebay.support import MemoryCredentials, create_content


@pytest.fixture
def marketplace(ebay_marketplace):
    return ebay_marketplace


@pytest.fixture
def new_seller(marketplace, fake_ebay):
    return MemoryCredentials(marketplace, fake_ebay)


@pytest.fixture
def seller(marketplace, new_seller):
    """A seller who has opted in to business policies."""
    marketplace.ensure_policy_opt_in(new_seller)
    return new_seller


@pytest.fixture
def content(marketplace, seller):
    return create_content(marketplace, seller)


@pytest.fixture
def listing(marketplace, seller, content):
    return marketplace.publish_listing(seller, content)
