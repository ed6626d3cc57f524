"""The SQLAlchemy extension and the column conventions that every model shares."""

import enum
from datetime import UTC, datetime
from typing import Any, ClassVar

import structlog
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, exc, func, select
from sqlalchemy.orm import DeclarativeBase

# libpq's defaults take hours to notice a server that disappeared without closing its connections.
CONNECTION_TIMEOUTS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}
# A lost or refused connection, a deadlock, or a wait for the pool. A retry can succeed.
OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)

logger = structlog.get_logger()


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Enums are stored as text, so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=_list_enum_values
        ),
    }


db = SQLAlchemy(metadata=Base.metadata)


def log_database_outage(error: Exception) -> None:
    """Log one line, because every request and job thread fails in the same way."""
    logger.error("database_unavailable", error=str(error).partition("\n")[0])


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def acquire_transaction_lock(key: str) -> None:
    """Wait for the advisory lock named `key`, and hold it until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
