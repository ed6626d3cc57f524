"""Removes expired idempotency keys, and the unused photo files that a crash can leave behind."""

import time
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from flipstack.cards.idempotency import delete_expired_idempotency_keys
from flipstack.cards.image_storage import get_image_path, get_thumbnail_key
from flipstack.cards.models import Card
from flipstack.config import get_settings
from flipstack.database import db
from flipstack.jobs import Job

# An upload writes its file before it commits the key, so a recent file can still be in use.
MIN_ORPHAN_AGE_SECONDS = 24 * 60 * 60
USER_DIRECTORY_PATTERN = "????????-????-????-????-????????????"


def delete_orphaned_images() -> bool:
    # An empty database beside a full volume is a wrong DATABASE_URL or an unfinished restore.
    if db.session.scalar(select(Card.id).limit(1)) is None:
        return False
    for user_directory in get_settings().image_directory.glob(USER_DIRECTORY_PATTERN):
        _clean_user_directory(user_directory)
    return False


def _clean_user_directory(user_directory: Path) -> None:
    rows = db.session.execute(
        select(Card.front_image_key, Card.back_image_key).where(
            Card.user_id == UUID(user_directory.name)
        )
    ).all()
    db.session.commit()
    image_keys = [key for row in rows for key in row if key]
    thumbnail_keys = [get_thumbnail_key(key) for key in image_keys]
    used_paths = {get_image_path(key) for key in image_keys + thumbnail_keys}
    used_paths |= {path.parent for path in used_paths}
    cutoff = time.time() - MIN_ORPHAN_AGE_SECONDS
    # Reverse order visits files before their directories.
    for path in sorted([user_directory, *user_directory.rglob("*")], reverse=True):
        # rmdir refuses a directory that is not empty, and another process can delete a path first.
        with suppress(OSError):
            if path not in used_paths and path.stat().st_mtime < cutoff:
                if path.is_dir():
                    path.rmdir()
                else:
                    path.unlink()


JOBS = [
    Job(delete_orphaned_images, interval_seconds=24 * 60 * 60),
    Job(delete_expired_idempotency_keys, interval_seconds=60 * 60),
]
