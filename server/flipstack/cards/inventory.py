"""Reads a user's cards as pages and totals."""

from uuid import UUID

from sqlalchemy import func, select

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.schemas import (
    CardList,
    CardListQuery,
    CardPage,
    CardResponse,
    CardSort,
    InventorySummary,
    TabSummary,
)
from flipstack.cards.search import build_search_conditions
from flipstack.database import db
from flipstack.pagination import Ordering, fetch_page, select_page

ORDERING_BY_SORT = {
    CardSort.NEWEST: Ordering(Card.status_changed_at, Card.id, is_descending=True),
    CardSort.OLDEST: Ordering(Card.status_changed_at, Card.id),
    CardSort.PRICE_HIGH: Ordering(Card.price_sort_key, Card.id, is_descending=True),
    CardSort.PRICE_LOW: Ordering(Card.price_sort_key, Card.id),
    CardSort.PLAYER: Ordering(Card.player_sort_key, Card.id),
    CardSort.SCAN_ORDER: Ordering(Card.scan_index, Card.id),
}


def list_cards(user: User, query: CardListQuery) -> CardPage:
    card_ids = select(Card.id).where(Card.user_id == user.id, *build_search_conditions(query.q))
    if query.tab:
        card_ids = card_ids.where(Card.tab == query.tab)
    if query.batch_id:
        card_ids = card_ids.where(Card.batch_id == query.batch_id)
    ordering = ORDERING_BY_SORT[query.sort]
    # The ids come from an index alone, so a search does not read the rows that it rejects.
    page_ids = select_page(card_ids, ordering, query.cursor, query.limit)
    statement = select(Card).where(Card.id.in_(page_ids))
    cards, next_cursor = fetch_page(statement, ordering, None, query.limit)
    return CardPage(
        cards=[CardResponse.model_validate(card) for card in cards], next_cursor=next_cursor
    )


def look_up_cards(user: User, card_ids: list[UUID]) -> CardList:
    cards = db.session.scalars(select(Card).where(Card.user_id == user.id, Card.id.in_(card_ids)))
    return CardList(cards=[CardResponse.model_validate(card) for card in cards])


def summarize_inventory(user: User, query_text: str) -> InventorySummary:
    rows = db.session.execute(
        select(Card.tab, func.count(), func.sum(Card.price_sort_key))
        .where(Card.user_id == user.id, *build_search_conditions(query_text))
        .group_by(Card.tab)
    )
    return InventorySummary.model_validate(
        {tab: TabSummary(count=count, value_cents=value_cents) for tab, count, value_cents in rows}
    )
