"""The public keys with which eBay signs its notifications."""

import base64
import re
import threading
from datetime import UTC, datetime, timedelta

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from flipstack.ebay.client import EbayClient, TokenSource
from flipstack.ebay.errors import EbayApiError
from flipstack.ebay.wire import WireModel, parse_response
from flipstack.marketplace import RateLimitedError, UnavailableError

CACHE_DURATION = timedelta(hours=1)
# Anyone can post a notification with a new key id, and eBay allows 10,000 look-ups a day.
MAX_UNKNOWN_LOOKUP_COUNT = 30


class _PublicKey(WireModel):
    key: str


class PublicKeyCache:
    """Thread-safe. Looks up at most MAX_UNKNOWN_LOOKUP_COUNT new key ids in each CACHE_DURATION."""

    def __init__(self, client: EbayClient, tokens: TokenSource) -> None:
        self._client = client
        self._tokens = tokens
        self._lock = threading.Lock()
        self._entries: dict[str, tuple[ec.EllipticCurvePublicKey, datetime]] = {}
        self._unknown_lookup_times: list[datetime] = []

    def find_key(self, key_id: str) -> ec.EllipticCurvePublicKey | None:
        now = datetime.now(UTC)
        if key_id in self._entries:
            cached_key, expires_at = self._entries[key_id]
            if now < expires_at:
                return cached_key
        else:
            self._consume_unknown_lookup(now)
        key = self._fetch_key(key_id)
        if key is not None:
            self._entries[key_id] = (key, now + CACHE_DURATION)
        return key

    def _consume_unknown_lookup(self, now: datetime) -> None:
        with self._lock:
            times = [time for time in self._unknown_lookup_times if now - time < CACHE_DURATION]
            if len(times) >= MAX_UNKNOWN_LOOKUP_COUNT:
                raise RateLimitedError
            self._unknown_lookup_times = [*times, now]

    def _fetch_key(self, key_id: str) -> ec.EllipticCurvePublicKey | None:
        url = f"{self._client.hosts.api}/commerce/notification/v1/public_key/{key_id}"
        try:
            response = self._client.send("GET", url, self._tokens)
        except EbayApiError as error:
            if error.is_not_found():
                return None
            raise UnavailableError from error
        # The PEM text has no line breaks, so its base64 content is read as DER.
        encoded_key = re.sub(r"-----[A-Z ]+-----", "", parse_response(_PublicKey, response).key)
        key = serialization.load_der_public_key(base64.b64decode(encoded_key))
        return key if isinstance(key, ec.EllipticCurvePublicKey) else None
