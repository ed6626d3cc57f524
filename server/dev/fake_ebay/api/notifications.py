"""The Notification API's public key, and signed account-deletion notifications."""

import base64
import json
import uuid
from functools import cache

from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from flask import Blueprint

from dev.fake_ebay.context import BASE_SCOPE, authenticate_token
from dev.fake_ebay.state import Seller, get_current_time
from dev.fake_ebay.wire import Json, format_time, require

PUBLIC_KEY_ID = str(uuid.uuid4())

blueprint = Blueprint("notifications", __name__, url_prefix="/commerce/notification/v1")


@cache
def get_signing_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(ec.SECP256R1())


def create_deletion_notification(seller: Seller) -> tuple[bytes, str]:
    """Return the request body and its X-EBAY-SIGNATURE header."""
    sent_at = format_time(get_current_time())
    payload = {
        "metadata": {
            "topic": "MARKETPLACE_ACCOUNT_DELETION",
            "schemaVersion": "1.0",
            "deprecated": False,
        },
        "notification": {
            "notificationId": str(uuid.uuid4()),
            "eventDate": sent_at,
            "publishDate": sent_at,
            "publishAttemptCount": 1,
            "data": {"username": seller.username, "userId": seller.user_id, "eiasToken": "eias"},
        },
    }
    body = json.dumps(payload, separators=(",", ":")).encode()
    signature = get_signing_key().sign(body, ec.ECDSA(hashes.SHA1()))
    header = {
        "alg": "ecdsa",
        "kid": PUBLIC_KEY_ID,
        "signature": base64.b64encode(signature).decode(),
        "digest": "SHA1",
    }
    return body, base64.b64encode(json.dumps(header).encode()).decode()


@blueprint.get("/public_key/<public_key_id>")
def get_public_key(public_key_id: str) -> Json:
    authenticate_token(BASE_SCOPE)
    require(public_key_id == PUBLIC_KEY_ID, 195001, "The specified key id is invalid.", status=404)
    public_key = get_signing_key().public_key()
    pem = public_key.public_bytes(
        serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    # eBay sends the PEM without its line breaks.
    return {"key": pem.decode().replace("\n", ""), "algorithm": "ECDSA", "digest": "SHA1"}
