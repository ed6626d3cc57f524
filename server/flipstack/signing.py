"""Keys derived from SECRET_KEY. Each purpose has its own key, so no value fits another use."""

import hashlib
import hmac
from functools import cache

from flipstack.config import get_settings


def derive_key(purpose: str) -> bytes:
    return _derive_key_from_secret(get_settings().secret_key.get_secret_value(), purpose)


@cache
def _derive_key_from_secret(secret_key: str, purpose: str) -> bytes:
    return hmac.digest(secret_key.encode(), purpose.encode(), hashlib.sha256)


def compute_signature(purpose: str, message: str) -> str:
    return hmac.digest(derive_key(purpose), message.encode(), hashlib.sha256).hex()
