"""Gathers a card's sales from every source and decides which of them count."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID, uuid5

from sqlalchemy import select

from flipstack.database import db
from flipstack.pricing.duplicates import (
    SOURCE_DATE_TOLERANCE_DAYS,
    get_fingerprint,
    pair_duplicates,
)
from flipstack.pricing.identities import get_identity_key
from flipstack.pricing.interfaces import SoldListing
from flipstack.pricing.matching import (
    CardIdentity,
    CompGrade,
    ExclusionReason,
    classify_title,
    parse_title,
)
from flipstack.pricing.models import CompChoice, StoredSale, StoredSource
from flipstack.pricing.source_cache import SourceResult
from flipstack.pricing.statistics import PricePoint, PriceSummary, summarize_prices
from flipstack.pricing.stored_sales import SOURCE_LABELS, find_candidate_sales


@dataclass(slots=True)
class SaleReport:
    """One sale. `duplicate_ids` are the ids under which other sources report it."""

    id: UUID
    listing: SoldListing
    source_label: str
    is_removable: bool = False
    duplicate_ids: list[UUID] = field(default_factory=list)

    @property
    def all_ids(self) -> list[UUID]:
        return [self.id, *self.duplicate_ids]


@dataclass(frozen=True, slots=True)
class Comp:
    """`verdict` is the matcher's. `grade` includes the seller's choice; None is left out."""

    report: SaleReport
    verdict: CompGrade | ExclusionReason
    grade: CompGrade | None


def collect_comps(
    user_id: UUID, identity: CardIdentity, source_result: SourceResult, today: date
) -> list[Comp]:
    """Return each sale that may be `identity` once, newest first."""
    stored_sales = find_candidate_sales(user_id, identity, today)
    own_sales = [sale for sale in stored_sales if sale.source is StoredSource.OWN_SALE]
    feed_sales = [sale for sale in stored_sales if sale.source is StoredSource.FEED]
    added_sales = [sale for sale in stored_sales if sale.user_id and sale.import_id]
    reports = _merge_reports(
        _build_stored_reports(own_sales),
        _build_source_reports(source_result),
        _build_stored_reports(feed_sales),
        _build_stored_reports(added_sales, is_removable=True),
    )
    reports.sort(key=lambda report: (report.listing.sold_on, report.id), reverse=True)
    choices = _load_choices(user_id, identity)
    return [_classify_report(report, identity, choices) for report in reports]


def summarize_grades(comps: Sequence[Comp], today: date) -> dict[CompGrade, PriceSummary | None]:
    points: dict[CompGrade, list[PricePoint]] = {grade: [] for grade in CompGrade}
    for comp in comps:
        if comp.grade is not None:
            listing = comp.report.listing
            points[comp.grade].append(PricePoint(listing.sold_on, listing.price_cents))
    return {grade: summarize_prices(points[grade], today) for grade in CompGrade}


def _build_stored_reports(
    sales: Sequence[StoredSale], *, is_removable: bool = False
) -> list[SaleReport]:
    return [
        SaleReport(sale.id, sale.listing, SOURCE_LABELS[sale.source], is_removable)
        for sale in sales
    ]


def _build_source_reports(result: SourceResult) -> list[SaleReport]:
    """Derive each id from the sale's fields, so that a seller's choice outlives the cache."""
    occurrence_counts: Counter[SoldListing] = Counter()
    reports = []
    for listing in result.listings:
        occurrence_counts[listing] += 1
        name = f"{listing.item_id}:{listing.sold_on}:{occurrence_counts[listing]}"
        sale_id = uuid5(get_fingerprint(listing), name)
        reports.append(SaleReport(sale_id, listing, result.source_name))
    return reports


def _merge_reports(*report_groups: list[SaleReport]) -> list[SaleReport]:
    """Join groups that each hold distinct sales. The earliest group's report of a sale is kept."""
    merged: list[SaleReport] = []
    for reports in filter(None, report_groups):
        pairs = pair_duplicates(
            [report.listing for report in merged],
            [report.listing for report in reports],
            tolerance_days=SOURCE_DATE_TOLERANCE_DAYS,
        )
        for index, report in enumerate(reports):
            if index in pairs:
                merged[pairs[index]].duplicate_ids.append(report.id)
            else:
                merged.append(report)
    return merged


def _load_choices(user_id: UUID, identity: CardIdentity) -> dict[UUID, CompGrade | None]:
    choices = db.session.scalars(
        select(CompChoice).where(
            CompChoice.user_id == user_id, CompChoice.identity_key == get_identity_key(identity)
        )
    )
    return {choice.sale_id: choice.grade for choice in choices}


def _classify_report(
    report: SaleReport, identity: CardIdentity, choices: dict[UUID, CompGrade | None]
) -> Comp:
    verdict = classify_title(parse_title(report.listing.title), identity)
    matched_grade = verdict if isinstance(verdict, CompGrade) else None
    chosen_grades = (choices[sale_id] for sale_id in report.all_ids if sale_id in choices)
    return Comp(report, verdict, next(chosen_grades, matched_grade))
