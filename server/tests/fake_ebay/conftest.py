import pytest

from tests.fake_ebay.seller_client import SellerClient


@pytest.fixture
def new_seller(fake_ebay, ebay_transport):
    return SellerClient(fake_ebay, ebay_transport)


@pytest.fixture
def seller(new_seller):
    new_seller.set_up_account()
    return new_seller
