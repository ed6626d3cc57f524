"""Stores checklists in the catalog."""

import csv
from collections import Counter
from dataclasses import asdict
from pathlib import Path

from sqlalchemy import delete, func, insert, select

from flipstack.cards.field_types import clean_listing_text
from flipstack.database import acquire_transaction_lock, db
from flipstack.hobby.text import normalize_card_number
from flipstack.identification.catalog.checklist_csv import parse_checklist_csv
from flipstack.identification.catalog.checklists import Checklist, ChecklistError
from flipstack.identification.catalog.correction import build_player_key
from flipstack.identification.catalog.release_json import parse_release_json
from flipstack.identification.catalog.suggestions import build_term_search_text
from flipstack.identification.models import (
    CatalogCard,
    CatalogChecklist,
    CatalogTerm,
    SuggestionField,
)

MAX_FILE_BYTES = 50 * 1024 * 1024
MAX_CARD_NUMBER_LENGTH = 20
MAX_TERM_LENGTH = 80


def read_checklist_file(path: Path, release_name: str, encoding: str) -> list[Checklist]:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise ChecklistError(f"the file is larger than {MAX_FILE_BYTES // 2**20} MB; split it")
    try:
        text = path.read_text(encoding)
        if "\0" in text:
            raise UnicodeError
        if path.suffix.lower() == ".json":
            checklists = parse_release_json(text)
        else:
            checklists = parse_checklist_csv(text, release_name)
    except (UnicodeError, LookupError) as error:
        message = f"not {encoding} text; save it as CSV UTF-8, or pass --encoding cp1252 or utf-16"
        raise ChecklistError(message) from error
    except csv.Error as error:
        raise ChecklistError(f"invalid CSV: {error}") from error
    if not any(checklist.cards for checklist in checklists):
        raise ChecklistError("the file lists no cards")
    return checklists


def import_checklists(checklists: list[Checklist]) -> None:
    """Replace each release that `checklists` covers, in one transaction."""
    acquire_transaction_lock("catalog_import")
    for release in {checklist.release for checklist in checklists}:
        db.session.execute(delete(CatalogChecklist).filter_by(**asdict(release)))
    for checklist in checklists:
        if checklist.cards:
            _insert_checklist(checklist)
    _rebuild_terms()
    db.session.commit()


def _insert_checklist(checklist: Checklist) -> None:
    row = CatalogChecklist(
        **asdict(checklist.release),
        is_base=checklist.is_base,
        print_run_by_parallel=checklist.print_run_by_parallel,
    )
    db.session.add(row)
    db.session.flush()
    cards = [
        {
            "checklist_id": row.id,
            "card_number": card.card_number[:MAX_CARD_NUMBER_LENGTH],
            "number_key": normalize_card_number(card.card_number[:MAX_CARD_NUMBER_LENGTH]),
            "player": _clean_text(card.player),
            "player_key": build_player_key(card.player)[:MAX_TERM_LENGTH],
            "team": _clean_text(card.team),
            "is_rookie": card.is_rookie,
        }
        for card in checklist.cards
    ]
    db.session.execute(insert(CatalogCard), cards)


def _clean_text(text: str) -> str:
    return clean_listing_text(text).replace("’", "'")


def _rebuild_terms() -> None:
    columns = {
        SuggestionField.PLAYER: CatalogCard.player,
        SuggestionField.TEAM: CatalogCard.team,
        SuggestionField.SET: CatalogChecklist.set_name,
        SuggestionField.PARALLEL: func.jsonb_object_keys(CatalogChecklist.print_run_by_parallel),
    }
    terms = [
        {
            "field": field,
            "text": text,
            "search_text": build_term_search_text(text),
            "use_count": use_count,
        }
        for field, column in columns.items()
        for text, use_count in Counter(db.session.scalars(select(column))).items()
        if 0 < len(text) <= MAX_TERM_LENGTH
    ]
    db.session.execute(delete(CatalogTerm))
    db.session.execute(insert(CatalogTerm), terms)
