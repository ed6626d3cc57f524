"""The challenge and the signature check of eBay's account-deletion notifications."""

import base64
import hashlib
import json
import re
import time
from functools import lru_cache

import httpx
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import Field

from flipstack.ebay.client import EbayClient, TokenSource
from flipstack.ebay.errors import EbayApiError
from flipstack.ebay.settings import EbaySettings
from flipstack.ebay.wire import WireModel, parse_response
from flipstack.marketplace import AccountDeletion, InvalidSignatureError, UnavailableError

DELETION_TOPIC = "MARKETPLACE_ACCOUNT_DELETION"
KEY_CACHE_SECONDS = 3600
KEY_CACHE_SIZE = 64


class _SignatureHeader(WireModel):
    # The id becomes a path segment of an authenticated request.
    kid: str = Field(pattern=r"^[A-Za-z0-9_-]{1,100}$")
    signature: str


class _PublicKey(WireModel):
    key: str


class NotificationApi:
    def __init__(self, client: EbayClient, settings: EbaySettings, tokens: TokenSource) -> None:
        self._client = client
        self._settings = settings
        self._tokens = tokens
        self._get_cached_key = lru_cache(KEY_CACHE_SIZE)(self._fetch_key)

    def answer_challenge(self, challenge_code: str) -> str:
        # The configured URL is hashed because a proxy can change the request's own.
        settings = self._settings
        text = challenge_code + settings.deletion_verification_token
        return hashlib.sha256((text + settings.deletion_endpoint_url).encode()).hexdigest()

    def verify_deletion(self, body: bytes, signature: str) -> AccountDeletion | None:
        try:
            header = _SignatureHeader.model_validate_json(base64.b64decode(signature))
            der_signature = base64.b64decode(header.signature)
            payload = json.loads(body)
            # eBay signs the compact serialisation, whatever whitespace the body arrives with.
            signed_body = json.dumps(payload, separators=(",", ":"), ensure_ascii=False).encode()
        except (ValueError, RecursionError) as error:
            raise InvalidSignatureError("The signature header or the body is malformed") from error

        key = self._get_cached_key(header.kid, int(time.time() // KEY_CACHE_SECONDS))
        if key is None:
            raise InvalidSignatureError(f"eBay has no public key with id {header.kid}")
        try:
            key.verify(der_signature, signed_body, ec.ECDSA(hashes.SHA1()))
        except InvalidSignature as error:
            raise InvalidSignatureError("The signature does not match the body") from error

        if payload["metadata"]["topic"] != DELETION_TOPIC:
            return None
        notification = payload["notification"]
        return AccountDeletion(notification["notificationId"], notification["data"]["userId"])

    def _fetch_key(self, key_id: str, _period_index: int) -> ec.EllipticCurvePublicKey | None:
        """`_period_index` is part of the cache key, so that an entry expires with its period."""
        url = f"{self._client.hosts.api}/commerce/notification/v1/public_key/{key_id}"
        try:
            response = self._client.send("GET", url, self._tokens)
        except EbayApiError as error:
            if error.status_code == httpx.codes.NOT_FOUND:
                return None
            raise UnavailableError from error
        # The PEM text has no line breaks, so its base64 content is read as DER.
        encoded_key = re.sub(r"-----[A-Z ]+-----", "", parse_response(_PublicKey, response).key)
        key = serialization.load_der_public_key(base64.b64decode(encoded_key))
        return key if isinstance(key, ec.EllipticCurvePublicKey) else None
