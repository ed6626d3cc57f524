"""Publishes change events through PostgreSQL NOTIFY. `live_updates` forwards them to phones."""

import json
from collections.abc import Collection
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select

from flipstack.database import db

EVENT_CHANNEL = "flipstack_events"
# A NOTIFY payload is limited to 8,000 bytes.
MAX_EVENT_ID_COUNT = 150

Topic = Literal["cards", "comps", "me", "publishing", "sales", "sessions"]


def publish_event(user_id: UUID, topic: Topic, ids: Collection[UUID] = ()) -> None:
    """Queue an event that is delivered when the transaction commits. Empty `ids` means any."""
    event_ids = [str(event_id) for event_id in ids] if len(ids) <= MAX_EVENT_ID_COUNT else []
    payload = json.dumps({"userId": str(user_id), "topic": topic, "ids": event_ids})
    db.session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
