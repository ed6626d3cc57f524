"""Reads of a user's connection that bypass the session's cached attributes."""

from uuid import UUID

from sqlalchemy import select

from flipstack.accounts.models import User
from flipstack.connections.models import MarketplaceConnection
from flipstack.database import db


def find_connection(user_id: UUID) -> MarketplaceConnection | None:
    return db.session.get(MarketplaceConnection, user_id, populate_existing=True)


def lock_connection(user_id: UUID) -> MarketplaceConnection | None:
    """Serialise writers on the user's row, which exists even before the connection does."""
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    return find_connection(user_id)
