import httpx
import pytest

from dev.ebay import create_marketplace
from dev.fake_ebay import Fault
from flipstack.ebay.media import UPLOADS_PER_WINDOW, WINDOW_SECONDS
from flipstack.marketplace import RefusalReason, RefusedError
from tests.ebay.support import MemoryCredentials
from tests.factories import encode_image

IMAGE_URL = "https://images.example.com/1.jpg"


@pytest.fixture
def delays():
    return []


@pytest.fixture
def marketplace_at_upload_limit(fake_ebay, seller, delays, monkeypatch):
    monkeypatch.setattr("flipstack.ebay.media.monotonic", lambda: 100.0)
    transport = httpx.MockTransport(lambda _: httpx.Response(201, json={"imageUrl": IMAGE_URL}))
    marketplace = create_marketplace(fake_ebay, transport=transport, sleep=delays.append)
    for _ in range(UPLOADS_PER_WINDOW):
        marketplace.upload_image(seller, b"jpeg")
    return marketplace


def test_retried_upload_sends_the_whole_photo(marketplace, fake_ebay, seller):
    jpeg = encode_image()
    fake_ebay.faults.inject("create_image_from_file", Fault.ERROR_BEFORE_COMMIT)

    url = marketplace.upload_image(seller, jpeg)

    assert fake_ebay.store.read_image(url.rpartition("/")[2]) == jpeg


def test_unreadable_photo_is_refused(marketplace, seller):
    with pytest.raises(RefusedError) as error:
        marketplace.upload_image(seller, b"not an image")

    assert error.value.reason is RefusalReason.IMAGE


def test_url_is_fetched_when_the_upload_response_has_no_body(fake_ebay, seller):
    def handle_request(request):
        if request.method == "POST":
            return httpx.Response(201, headers={"Location": "/commerce/media/v1_beta/image/7"})
        assert request.url.path == "/commerce/media/v1_beta/image/7"
        return httpx.Response(200, json={"imageUrl": IMAGE_URL})

    marketplace = create_marketplace(fake_ebay, transport=httpx.MockTransport(handle_request))

    assert marketplace.upload_image(seller, b"jpeg") == IMAGE_URL


def test_upload_beyond_the_rate_limit_waits(marketplace_at_upload_limit, seller, delays):
    marketplace_at_upload_limit.upload_image(seller, b"jpeg")

    assert delays == [WINDOW_SECONDS]


def test_rate_limit_is_separate_for_each_seller(
    marketplace_at_upload_limit, marketplace, fake_ebay, delays
):
    other_seller = MemoryCredentials(marketplace, fake_ebay, "other_seller")

    marketplace_at_upload_limit.upload_image(other_seller, b"jpeg")

    assert delays == []
