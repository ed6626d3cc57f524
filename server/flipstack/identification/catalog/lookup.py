"""Finds the catalog cards that could be the identified card."""

from sqlalchemy import select, union

from flipstack.database import db
from flipstack.hobby.text import normalize_card_number
from flipstack.identification.catalog.correction import (
    CatalogEntry,
    build_player_key,
    correct_identification,
    list_values,
)
from flipstack.identification.interfaces import Identification
from flipstack.identification.models import CatalogCard, CatalogChecklist


def apply_catalog(identification: Identification) -> Identification:
    if identification.problem:
        return identification
    return correct_identification(identification, _list_entries(identification))


def _list_entries(identification: Identification) -> list[CatalogEntry]:
    """Return the cards that share the player, or the year and number."""
    player_keys = map(build_player_key, list_values(identification.player))
    number_keys = map(normalize_card_number, list_values(identification.card_number))
    card_ids = union(
        select(CatalogCard.id).where(CatalogCard.player_key.in_(list(player_keys))),
        select(CatalogCard.id)
        .join(CatalogChecklist)
        .where(
            CatalogChecklist.year.in_(list_values(identification.year)),
            CatalogCard.number_key.in_(list(number_keys)),
        ),
    )
    rows = db.session.execute(
        select(CatalogCard, CatalogChecklist)
        .join(CatalogChecklist)
        .where(CatalogCard.id.in_(card_ids))
        .order_by(CatalogCard.id)
    )
    return [
        CatalogEntry(
            player=card.player,
            year=checklist.year,
            set_name=checklist.set_name,
            card_number=card.card_number,
            sport=checklist.sport,
            team=card.team,
            is_rookie=card.is_rookie,
            is_base=checklist.is_base,
            print_run_by_parallel=checklist.print_run_by_parallel,
        )
        for card, checklist in rows
    ]
