"""Photo uploads through the Media API."""

import threading
from collections import deque
from time import monotonic

from flipstack.ebay.client import EbayClient
from flipstack.ebay.wire import WireModel, parse_response
from flipstack.marketplace import SellerCredentials

UPLOADS_PER_WINDOW = 50
# eBay's window is 5 seconds; the rest absorbs differences in network delay.
WINDOW_SECONDS = 5.5


class _Image(WireModel):
    image_url: str


class MediaApi:
    def __init__(self, client: EbayClient) -> None:
        self._client = client
        self._lock = threading.Lock()
        self._start_times: dict[str, deque[float]] = {}

    def upload_image(self, seller: SellerCredentials, jpeg: bytes) -> str:
        base_url = f"{self._client.hosts.apim}/commerce/media/v1_beta/image"
        response = self._client.send(
            "POST",
            f"{base_url}/create_image_from_file",
            seller,
            before_attempt=lambda: self._wait_for_quota(seller.account_id),
            files={"image": ("card.jpg", jpeg, "image/jpeg")},
        )
        if not response.content:
            image_id = response.headers.get("Location", "").rpartition("/")[2]
            response = self._client.send("GET", f"{base_url}/{image_id}", seller)
        return parse_response(_Image, response).image_url

    def _wait_for_quota(self, account_id: str) -> None:
        """Reserve the account's next start time in a sliding window, and sleep until then."""
        with self._lock:
            now = monotonic()
            self._start_times = {
                key: times
                for key, times in self._start_times.items()
                if times[-1] + WINDOW_SECONDS > now
            }
            times = self._start_times.setdefault(account_id, deque(maxlen=UPLOADS_PER_WINDOW))
            is_full = len(times) == UPLOADS_PER_WINDOW
            start_time = max(now, times[0] + WINDOW_SECONDS) if is_full else now
            times.append(start_time)
        if start_time > now:
            self._client.sleep(start_time - now)
