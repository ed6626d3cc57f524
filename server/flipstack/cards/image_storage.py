"""Photo files on the server's volume, stored as `<user id>/<card id>/<content hash>.jpg`."""

import hashlib
import os
import shutil
from pathlib import Path
from uuid import UUID, uuid4

import structlog

from flipstack.cards.image_processing import EncodedPhoto
from flipstack.config import get_settings
from flipstack.errors import ApiError

logger = structlog.get_logger()


def build_image_key(user_id: UUID, card_id: UUID, photo: EncodedPhoto) -> str:
    return f"{user_id}/{card_id}/{hashlib.sha256(photo.full_size).hexdigest()[:20]}.jpg"


def get_thumbnail_key(image_key: str) -> str:
    return image_key.removesuffix(".jpg") + "-thumbnail.jpg"


def get_image_path(image_key: str) -> Path:
    return get_settings().image_directory / image_key


def write_photo(image_key: str, photo: EncodedPhoto) -> None:
    try:
        _write_atomically(get_image_path(image_key), photo.full_size)
        _write_atomically(get_image_path(get_thumbnail_key(image_key)), photo.thumbnail)
    except OSError as error:
        logger.error("image_write_failed", error=str(error))
        delete_photo(image_key)
        message = "Flipstack can't store photos right now. Yours will be sent again shortly."
        raise ApiError(503, "storage_unavailable", message, retry_after_seconds=30) from error


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            # The phone deletes its copy once the upload is confirmed.
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def delete_photo(image_key: str) -> None:
    get_image_path(image_key).unlink(missing_ok=True)
    get_image_path(get_thumbnail_key(image_key)).unlink(missing_ok=True)


def delete_card_images(user_id: UUID, card_id: UUID) -> None:
    shutil.rmtree(get_image_path(f"{user_id}/{card_id}"), ignore_errors=True)


def delete_user_images(user_id: UUID) -> None:
    shutil.rmtree(get_image_path(str(user_id)), ignore_errors=True)
