"""Keeps each card's median, and any price derived from it, up to date."""

from collections import defaultdict
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Text, Uuid, any_, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import load_only

from flipstack.accounts.models import User
from flipstack.cards.attributes import CompsStatus
from flipstack.cards.drafts import refresh_draft
from flipstack.cards.models import Card
from flipstack.cards.service import get_card, record_card_change
from flipstack.cards.states import UNREVIEWED_STATUSES, CardStatus
from flipstack.database import db, get_utc_now
from flipstack.events import publish_event
from flipstack.hobby.text import normalize_text
from flipstack.pricing.comps import Comp, collect_comps, summarize_grades
from flipstack.pricing.identities import (
    PRICING_COLUMNS,
    get_identity,
    get_identity_key,
    get_pricing_grade,
)
from flipstack.pricing.matching import (
    CardIdentity,
    CompGrade,
    get_name_tokens,
    get_title_tokens,
    get_token_sets,
)
from flipstack.pricing.source_cache import SourceResult, SourceStatus, search_source
from flipstack.pricing.statistics import PriceSummary


@dataclass(frozen=True, kw_only=True)
class CardPricing:
    identity: CardIdentity | None
    pricing_grade: CompGrade | None
    today: date
    source_result: SourceResult
    comps: list[Comp]
    summaries: dict[CompGrade, PriceSummary | None]

    @property
    def summary(self) -> PriceSummary | None:
        """The statistics that price the card."""
        return self.summaries[self.pricing_grade] if self.pricing_grade else None


def get_local_date(user: User) -> date:
    return get_utc_now().astimezone(ZoneInfo(user.time_zone)).date()


def price_card(user: User, card_id: UUID) -> CardPricing:
    """Find the card's comps and write their median to it. The caller commits."""
    while True:
        identity = get_identity(get_card(user, card_id))
        source_result = search_source(identity)
        card = get_card(user, card_id, for_update=True)
        # The seller can correct the card during the search.
        if get_identity(card) == identity:
            break
        db.session.commit()

    today = get_local_date(user)
    comps = collect_comps(user.id, identity, source_result, today) if identity else []
    pricing = CardPricing(
        identity=identity,
        pricing_grade=get_pricing_grade(card),
        today=today,
        source_result=source_result,
        comps=comps,
        summaries=summarize_grades(comps, today),
    )
    _write_median(card, user, pricing)
    if source_result.status is SourceStatus.UNAVAILABLE and card.pricing_due_at:
        retry_at = get_utc_now() + timedelta(seconds=source_result.retry_after_seconds)
        card.pricing_due_at = min(card.pricing_due_at, retry_at)
    return pricing


def _write_median(card: Card, user: User, pricing: CardPricing) -> None:
    summary = pricing.summary
    is_unavailable = pricing.source_result.status is SourceStatus.UNAVAILABLE
    values = (
        CompsStatus.UNAVAILABLE if is_unavailable else CompsStatus.AVAILABLE,
        summary.median_cents if summary else None,
        summary.sale_count if summary else 0,
    )
    if values == (card.comps_status, card.median_cents, card.comp_count):
        return
    card.comps_status, card.median_cents, card.comp_count = values
    publish_event(user.id, "comps", [card.id])
    if card.status in UNREVIEWED_STATUSES:
        refresh_draft(card, user)
        record_card_change(card)
    else:
        # A reviewed card keeps its terms, so a pending publish confirmation stays valid.
        publish_event(user.id, "cards", [card.id])


def find_candidate_cards(user_id: UUID, titles: Collection[str]) -> dict[Card, set[str]]:
    """Map each unsold card of the seller to the `titles` that have one of its token sets."""
    titles_by_token: defaultdict[str, set[str]] = defaultdict(set)
    for title in titles:
        for token in get_title_tokens(title):
            titles_by_token[token].add(title)

    def is_player_named(player: str) -> bool:
        return any(token in titles_by_token for token in get_name_tokens(player))

    titles_by_card: defaultdict[Card, set[str]] = defaultdict(set)
    for card in _load_unsold_cards(user_id, is_player_named):
        identity = get_identity(card)
        for tokens in get_token_sets(identity) if identity else []:
            if found_titles := set.intersection(*(titles_by_token[token] for token in tokens)):
                titles_by_card[card] |= found_titles
    return titles_by_card


def schedule_repricing(user_id: UUID, titles: Collection[str]) -> None:
    """Queue the seller's cards whose comps can change with sales that have these `titles`."""
    _schedule_cards(user_id, [card.id for card in find_candidate_cards(user_id, titles)])


def schedule_identity_repricing(user_id: UUID, identity: CardIdentity) -> None:
    """Queue each of the seller's copies of one card."""
    identity_key, player_key = get_identity_key(identity), normalize_text(identity.player)
    card_ids = [
        card.id
        for card in _load_unsold_cards(user_id, lambda player: normalize_text(player) == player_key)
        if (card_identity := get_identity(card)) and get_identity_key(card_identity) == identity_key
    ]
    _schedule_cards(user_id, card_ids)


def schedule_repricing_of_all_cards() -> None:
    _mark_due(Card.pricing_due_at.is_not(None))


def _load_unsold_cards(user_id: UUID, is_player_relevant: Callable[[str], bool]) -> Sequence[Card]:
    """Select by player first, because matching every card of a large inventory takes seconds."""
    is_unsold = (Card.user_id == user_id) & (Card.status != CardStatus.SOLD)
    all_players = db.session.scalars(select(Card.player).where(is_unsold).distinct())
    players = [player for player in all_players if is_player_relevant(player)]
    statement = select(Card).where(is_unsold, Card.player == any_(literal(players, ARRAY(Text))))
    return db.session.scalars(statement.options(load_only(*PRICING_COLUMNS))).all()


def _schedule_cards(user_id: UUID, card_ids: Sequence[UUID]) -> None:
    if card_ids:
        _mark_due(Card.id == any_(literal(card_ids, ARRAY(Uuid))))
        publish_event(user_id, "comps", card_ids)


def _mark_due(condition: ColumnElement[bool]) -> None:
    # Locking in id order cannot deadlock with another change to several cards.
    locked_ids = select(Card.id).where(condition).order_by(Card.id).with_for_update()
    db.session.execute(
        update(Card)
        .where(Card.id.in_(locked_ids))
        .values(pricing_due_at=get_utc_now(), updated_at=Card.updated_at)
        .execution_options(synchronize_session=False)
    )
