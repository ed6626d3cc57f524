"""Keys derived from SECRET_KEY. Each purpose has its own key, so no value fits another use."""

import hashlib
import hmac

from flipstack.config import get_settings


def derive_key(purpose: str) -> bytes:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), hashlib.sha256)


def compute_signature(purpose: str, message: str) -> str:
    return hmac.digest(derive_key(purpose), message.encode(), hashlib.sha256).hex()
