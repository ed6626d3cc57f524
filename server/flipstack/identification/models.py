from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, desc
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from flipstack.cards.attributes import Sport
from flipstack.database import Base


class SuggestionField(StrEnum):
    PLAYER = "player"
    SET = "set"
    PARALLEL = "parallel"
    TEAM = "team"


class CatalogChecklist(Base):
    """One numbered run of a release: its base set, or one of its inserts."""

    __tablename__ = "catalog_checklists"
    __table_args__ = (Index(None, "year", "set_name"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    year: Mapped[int]
    set_name: Mapped[str]
    sport: Mapped[Sport | None]
    is_base: Mapped[bool]
    print_run_by_parallel: Mapped[dict[str, int | None]] = mapped_column(JSONB)


class CatalogCard(Base):
    __tablename__ = "catalog_cards"
    __table_args__ = (Index(None, "checklist_id", "number_key"), Index(None, "player_key"))

    id: Mapped[int] = mapped_column(primary_key=True)
    checklist_id: Mapped[int] = mapped_column(
        ForeignKey("catalog_checklists.id", ondelete="CASCADE")
    )
    card_number: Mapped[str]
    number_key: Mapped[str]
    player: Mapped[str]
    player_key: Mapped[str]
    team: Mapped[str]
    is_rookie: Mapped[bool]


class CatalogTerm(Base):
    """A distinct value of one field, for autocomplete. Each import rebuilds the table."""

    __tablename__ = "catalog_terms"
    # Autocomplete reads in this order, and stops at its last match.
    __table_args__ = (
        Index(
            "ix_catalog_terms_by_use",
            "field",
            desc("use_count"),
            "text",
            postgresql_include=["search_text"],
        ),
    )

    field: Mapped[SuggestionField] = mapped_column(primary_key=True)
    text: Mapped[str] = mapped_column(primary_key=True)
    search_text: Mapped[str]
    use_count: Mapped[int]


class LastIdentificationClaim(Base):
    """When the job last claimed one of a seller's cards. The longest-waiting seller goes next."""

    __tablename__ = "last_identification_claims"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    claimed_at: Mapped[datetime]
