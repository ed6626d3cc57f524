"""The challenge and the signature check of eBay's account-deletion notifications."""

import base64
import hashlib
import json

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import Field

from flipstack.ebay.client import EbayClient, TokenSource
from flipstack.ebay.public_keys import PublicKeyCache
from flipstack.ebay.settings import EbaySettings
from flipstack.ebay.wire import WireModel
from flipstack.marketplace import AccountDeletion, InvalidSignatureError

DELETION_TOPIC = "MARKETPLACE_ACCOUNT_DELETION"


class _SignatureHeader(WireModel):
    # The id becomes a path segment of an authenticated request.
    kid: str = Field(pattern=r"^[A-Za-z0-9_-]{1,100}$")
    signature: str


class NotificationApi:
    def __init__(self, client: EbayClient, settings: EbaySettings, tokens: TokenSource) -> None:
        self._settings = settings
        self._keys = PublicKeyCache(client, tokens)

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

        key = self._keys.find_key(header.kid)
        if key is None:
            raise InvalidSignatureError(f"eBay has no public key with id {header.kid}")
        try:
            key.verify(der_signature, signed_body, ec.ECDSA(hashes.SHA1()))
        except InvalidSignature as error:
            raise InvalidSignatureError("The signature does not match the body") from error

        if payload["metadata"]["topic"] != DELETION_TOPIC:
            return None
        return AccountDeletion(payload["notification"]["data"]["userId"])
