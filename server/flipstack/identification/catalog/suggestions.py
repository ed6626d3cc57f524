"""Autocomplete from the seller's reviewed cards, then the vocabularies, then the catalog."""

from functools import cache

from sqlalchemy import func, select

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.search import build_search_conditions, split_search_words
from flipstack.cards.states import UNREVIEWED_STATUSES
from flipstack.database import db
from flipstack.hobby import vocabulary
from flipstack.identification.models import CatalogTerm, SuggestionField

MAX_SUGGESTION_COUNT = 8
MAX_OWN_VALUE_COUNT = 200

CARD_COLUMN_BY_FIELD = {
    SuggestionField.PLAYER: Card.player,
    SuggestionField.SET: Card.set_name,
    SuggestionField.PARALLEL: Card.parallel,
    SuggestionField.TEAM: Card.team,
}


def build_term_search_text(value: str) -> str:
    """Put a space before each word, so that " " + prefix matches the start of a word."""
    return "".join(f" {word}" for word in split_search_words(value))


def list_suggestions(user: User, field: SuggestionField, query_text: str) -> list[str]:
    """Return values in which each word of `query_text` starts a word."""
    prefixes = [f" {word}" for word in split_search_words(query_text)]
    values = _list_own_values(user, field, query_text)
    terms = [(build_term_search_text(value), value) for value in values]
    if prefixes:
        terms += _get_vocabulary_terms(field) + _list_catalog_terms(field, prefixes)
    value_by_search_text: dict[str, str] = {}
    for search_text, value in terms:
        if all(prefix in search_text for prefix in prefixes):
            value_by_search_text.setdefault(search_text, value)
    return list(value_by_search_text.values())[:MAX_SUGGESTION_COUNT]


def _list_own_values(user: User, field: SuggestionField, query_text: str) -> list[str]:
    column = CARD_COLUMN_BY_FIELD[field]
    statement = (
        select(column)
        .where(Card.user_id == user.id, Card.status.not_in(UNREVIEWED_STATUSES), column != "")
        .where(*build_search_conditions(query_text))
        .group_by(column)
        .order_by(func.count().desc(), column)
        .limit(MAX_OWN_VALUE_COUNT)
    )
    return list(db.session.scalars(statement))


def _list_catalog_terms(field: SuggestionField, prefixes: list[str]) -> list[tuple[str, str]]:
    statement = (
        select(CatalogTerm.search_text, CatalogTerm.text)
        .where(CatalogTerm.field == field, *map(CatalogTerm.search_text.contains, prefixes))
        .order_by(CatalogTerm.use_count.desc(), CatalogTerm.text)
        .limit(MAX_SUGGESTION_COUNT)
    )
    return [(search_text, text) for search_text, text in db.session.execute(statement)]


@cache
def _get_vocabulary_terms(field: SuggestionField) -> list[tuple[str, str]]:
    parallels = vocabulary.get_parallels()
    parallel_terms = (*parallels.colors, *parallels.finishes, *parallels.named, *parallels.patterns)
    values = {
        SuggestionField.PLAYER: [],
        SuggestionField.SET: list(vocabulary.get_set_names()),
        SuggestionField.PARALLEL: [term.name for term in parallel_terms],
        SuggestionField.TEAM: [team.name for team in vocabulary.get_teams()],
    }[field]
    return [(build_term_search_text(value), value) for value in values]
