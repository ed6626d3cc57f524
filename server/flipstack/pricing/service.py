"""Comps, grade comparisons and price calculations for the API."""

from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from flipstack.accounts.models import User
from flipstack.cards.drafts import suggest_price
from flipstack.cards.models import Card
from flipstack.config import get_settings
from flipstack.database import acquire_transaction_lock, db
from flipstack.errors import NotFoundError
from flipstack.listing_options import ListingFormat
from flipstack.pricing import schemas
from flipstack.pricing.bulk_prices import BulkPriceRule, apply_price_rule
from flipstack.pricing.comps import Comp
from flipstack.pricing.grading import compare_grades
from flipstack.pricing.identities import get_identity_key
from flipstack.pricing.matching import CompGrade, ExclusionReason
from flipstack.pricing.models import CompChoice
from flipstack.pricing.net import SaleTerms, estimate_net, find_envelope_alternative
from flipstack.pricing.repricing import price_card, schedule_identity_repricing
from flipstack.pricing.statistics import get_window_start

MAX_EXCLUDED_SALE_COUNT = 200
# Sales of these are other cards altogether, so they are the first to be cut from a long list.
_DISTANT_REASONS = {
    ExclusionReason.OTHER_PLAYER,
    ExclusionReason.OTHER_YEAR,
    ExclusionReason.OTHER_SET,
}


def get_comps(user: User, card_id: UUID) -> schemas.CardComps:
    # Pricing on read keeps the card's median equal to the evidence beside it.
    pricing = price_card(user, card_id)
    db.session.commit()
    window_start = get_window_start(pricing.today)
    median_cents = pricing.summary.median_cents if pricing.summary else None
    records = [
        schemas.CompRecord(
            grade=comp.grade,
            is_counted_by_seller=comp.grade != comp.verdict,
            **_get_record_fields(comp),
        )
        for comp in pricing.comps
        if comp.grade is not None
    ]
    excluded_comps = sorted(
        (comp for comp in pricing.comps if comp.grade is None),
        key=lambda comp: (
            isinstance(comp.verdict, ExclusionReason),
            comp.verdict in _DISTANT_REASONS,
        ),
    )
    return schemas.CardComps(
        card_id=card_id,
        is_identified=pricing.identity is not None,
        pricing_grade=pricing.pricing_grade,
        source_status=pricing.source_result.status,
        window_start=window_start,
        window_end=pricing.today,
        summaries=schemas.GradeSummaries.model_validate(pricing.summaries),
        suggested_price_cents=schemas.SuggestedPrices(
            fixed=suggest_price(median_cents, ListingFormat.FIXED),
            auction=suggest_price(median_cents, ListingFormat.AUCTION),
        ),
        comps=[record for record in records if record.sold_at >= window_start],
        older_comps=[record for record in records if record.sold_at < window_start],
        excluded_sales=[
            schemas.ExcludedSaleRecord(
                reason=comp.verdict if isinstance(comp.verdict, ExclusionReason) else None,
                matched_grade=comp.verdict if isinstance(comp.verdict, CompGrade) else None,
                **_get_record_fields(comp),
            )
            for comp in excluded_comps[:MAX_EXCLUDED_SALE_COUNT]
        ],
    )


def _get_record_fields(comp: Comp) -> dict[str, Any]:
    report = comp.report
    return {
        "id": report.id,
        "title": report.listing.title,
        "sold_price_cents": report.listing.price_cents,
        "sold_at": report.listing.sold_on,
        "source": report.source_label,
        "sale_format": report.listing.sale_format,
        "is_removable": report.is_removable,
    }


def save_comp_choice(
    user: User, sale_id: UUID, choice: schemas.CompChoiceUpdate
) -> schemas.CardComps:
    pricing = price_card(user, choice.card_id)
    db.session.commit()
    comp = next((comp for comp in pricing.comps if sale_id in comp.report.all_ids), None)
    if comp is None or pricing.identity is None:
        raise NotFoundError("sale")

    identity_key = get_identity_key(pricing.identity)
    acquire_transaction_lock(f"comp-choices:{user.id}")
    db.session.execute(
        delete(CompChoice).where(
            CompChoice.user_id == user.id,
            CompChoice.identity_key == identity_key,
            CompChoice.sale_id.in_(comp.report.all_ids),
        )
    )
    if choice.grade != (comp.verdict if isinstance(comp.verdict, CompGrade) else None):
        # Each report of the sale gets the choice, so it holds when one of them disappears.
        db.session.add_all(
            CompChoice(
                user_id=user.id, identity_key=identity_key, sale_id=report_id, grade=choice.grade
            )
            for report_id in comp.report.all_ids
        )
    schedule_identity_repricing(user.id, pricing.identity)
    db.session.commit()
    return get_comps(user, choice.card_id)


def get_grade_comparison(
    user: User, query: schemas.GradeComparisonQuery
) -> schemas.GradeComparison:
    fee_cents, shipping_cents = query.grading_fee_cents, query.grading_shipping_cents
    fee_cents = user.grading_fee_cents if fee_cents is None else fee_cents
    shipping_cents = user.grading_shipping_cents if shipping_cents is None else shipping_cents
    pricing = price_card(user, query.card_id)
    db.session.commit()
    comparison = compare_grades(
        raw=pricing.summaries[CompGrade.RAW],
        g9=pricing.summaries[CompGrade.G9],
        g10=pricing.summaries[CompGrade.G10],
        grading_fee_cents=fee_cents,
        shipping_cents=shipping_cents,
    )
    return schemas.GradeComparison(
        source_status=pricing.source_result.status,
        grading_fee_cents=fee_cents,
        grading_shipping_cents=shipping_cents,
        **asdict(comparison),
    )


def get_net_estimate(user: User, query: schemas.NetEstimateQuery) -> schemas.NetEstimateResponse:
    terms = SaleTerms(**query.model_dump(by_alias=False))
    return schemas.NetEstimateResponse.model_validate(
        {
            "estimate": estimate_net(terms, user, get_settings()),
            "envelope_alternative": find_envelope_alternative(terms, user, get_settings()),
        }
    )


def calculate_bulk_prices(user: User, request: schemas.BulkPriceRequest) -> schemas.BulkPrices:
    rule = BulkPriceRule(
        basis=request.basis,
        adjustment_percent=request.adjustment_percent,
        floor_cents=request.floor_cents,
    )
    rows = db.session.execute(
        select(Card.id, Card.median_cents).where(
            Card.user_id == user.id, Card.id.in_([card.id for card in request.cards])
        )
    )
    medians_cents = {row.id: row.median_cents for row in rows}
    prices = []
    for card in request.cards:
        price_cents = apply_price_rule(
            rule,
            median_cents=medians_cents.get(card.id),
            price_cents=card.price_cents,
            listing_format=card.format,
        )
        if price_cents is not None:
            prices.append(schemas.BulkPrice(card_id=card.id, price_cents=price_cents))
    return schemas.BulkPrices(prices=prices)
