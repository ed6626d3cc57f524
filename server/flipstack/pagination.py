"""Keyset pagination, whose cost does not depend on the page's depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from flipstack.database import db
from flipstack.errors import InvalidFieldsError

Row = TypeVar("Row")


@dataclass(frozen=True)
class Ordering:
    column: InstrumentedAttribute[Any]
    id_column: InstrumentedAttribute[UUID]
    is_descending: bool = False

    @property
    def columns(self) -> tuple[InstrumentedAttribute[Any], ...]:
        return self.column, self.id_column


@cache
def _get_cursor_adapter(value_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(tuple[value_type, UUID])  # type: ignore[valid-type]


def _decode_cursor(cursor: str, ordering: Ordering) -> tuple[Any, UUID]:
    adapter = _get_cursor_adapter(ordering.column.type.python_type)
    try:
        value, row_id = adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": "This list has changed. Refresh it."}) from error
    return value, row_id


def select_page(
    statement: Select[Row], ordering: Ordering, cursor: str | None, limit: int
) -> Select[Row]:
    """Restrict `statement` to `limit` rows after `cursor`, and one that shows if more follow."""
    if cursor:
        key, boundary = tuple_(*ordering.columns), _decode_cursor(cursor, ordering)
        statement = statement.where(key < boundary if ordering.is_descending else key > boundary)
    sort_clauses = [
        column.desc() if ordering.is_descending else column.asc() for column in ordering.columns
    ]
    return statement.order_by(*sort_clauses).limit(limit + 1)


def fetch_page(
    statement: Select[Row], ordering: Ordering, cursor: str | None, limit: int
) -> tuple[Sequence[Row], str | None]:
    """Return up to `limit` rows after `cursor`, and the next page's cursor if there is one."""
    rows = db.session.scalars(select_page(statement, ordering, cursor, limit)).all()
    if len(rows) <= limit:
        return rows, None
    last_key = [getattr(rows[limit - 1], column.key) for column in ordering.columns]
    return rows[:limit], urlsafe_b64encode(to_json(last_key)).decode()
