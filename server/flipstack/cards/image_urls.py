"""Signed photo URLs, which stay the same for a week so that phones can cache them."""

import hmac
import time

from flask import request

from flipstack.cards.image_storage import get_thumbnail_key
from flipstack.signing import compute_signature

ROTATION_SECONDS = 7 * 24 * 60 * 60


def _sign_image_key(image_key: str, expires: int) -> str:
    return compute_signature("image-url", f"{image_key}:{expires}")[:32]


def build_image_url(image_key: str | None) -> str | None:
    if image_key is None:
        return None
    expires = (int(time.time()) // ROTATION_SECONDS + 2) * ROTATION_SECONDS
    signature = _sign_image_key(image_key, expires)
    return f"{request.url_root}images/{image_key}?expires={expires}&signature={signature}"


def build_thumbnail_url(image_key: str | None) -> str | None:
    return build_image_url(get_thumbnail_key(image_key)) if image_key else None


def is_signature_valid(image_key: str, expires: int, signature: str) -> bool:
    expected_signature = _sign_image_key(image_key, expires)
    is_authentic = hmac.compare_digest(expected_signature.encode(), signature.encode())
    return is_authentic and expires > time.time()
