"""Whether sending a raw card for grading pays off."""

import math
from dataclasses import dataclass
from enum import StrEnum
from fractions import Fraction

from flipstack.pricing.statistics import PriceSummary


class GradingVerdict(StrEnum):
    PAYS_AT_9 = "pays_at_9"
    PAYS_ONLY_AT_10 = "pays_only_at_10"
    # A 10 pays; grade 9 has too few sales to tell.
    PAYS_AT_10 = "pays_at_10"
    # A 9 does not pay; grade 10 has too few sales to tell.
    DOES_NOT_PAY_AT_9 = "does_not_pay_at_9"
    DOES_NOT_PAY = "does_not_pay"
    NOT_ENOUGH_SALES = "not_enough_sales"


@dataclass(frozen=True, slots=True)
class GradeOutcome:
    """`median_cents` is None below 3 sales. `gain_cents` also needs the raw median."""

    sale_count: int
    median_cents: int | None
    gain_cents: int | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class GradeComparison:
    """`break_even_percent` is the share of 10s that offsets the loss if the rest grade 9."""

    raw: GradeOutcome
    g9: GradeOutcome
    g10: GradeOutcome
    verdict: GradingVerdict
    break_even_percent: int | None


def compare_grades(
    *,
    raw: PriceSummary | None,
    g9: PriceSummary | None,
    g10: PriceSummary | None,
    grading_fee_cents: int,
    shipping_cents: int,
) -> GradeComparison:
    """Return each grade's gain: grade median − raw median − grading fee − shipping."""
    raw_outcome = _build_outcome(raw, investment_cents=None)
    investment_cents = None
    if raw_outcome.median_cents is not None:
        investment_cents = raw_outcome.median_cents + grading_fee_cents + shipping_cents
    g9_outcome = _build_outcome(g9, investment_cents)
    g10_outcome = _build_outcome(g10, investment_cents)
    return GradeComparison(
        raw=raw_outcome,
        g9=g9_outcome,
        g10=g10_outcome,
        verdict=_choose_verdict(g9_outcome.gain_cents, g10_outcome.gain_cents),
        break_even_percent=_calculate_break_even(g9_outcome.gain_cents, g10_outcome.gain_cents),
    )


def _build_outcome(summary: PriceSummary | None, investment_cents: int | None) -> GradeOutcome:
    if summary is None:
        return GradeOutcome(sale_count=0, median_cents=None)
    if summary.is_thin:
        return GradeOutcome(summary.sale_count, median_cents=None)
    gain_cents = None if investment_cents is None else summary.median_cents - investment_cents
    return GradeOutcome(summary.sale_count, summary.median_cents, gain_cents)


def _choose_verdict(g9_gain_cents: int | None, g10_gain_cents: int | None) -> GradingVerdict:
    if g9_gain_cents is None and g10_gain_cents is None:
        return GradingVerdict.NOT_ENOUGH_SALES
    if g9_gain_cents is not None and g9_gain_cents > 0:
        return GradingVerdict.PAYS_AT_9
    if g10_gain_cents is None:
        return GradingVerdict.DOES_NOT_PAY_AT_9
    if g10_gain_cents <= 0:
        return GradingVerdict.DOES_NOT_PAY
    return GradingVerdict.PAYS_AT_10 if g9_gain_cents is None else GradingVerdict.PAYS_ONLY_AT_10


def _calculate_break_even(g9_gain_cents: int | None, g10_gain_cents: int | None) -> int | None:
    if g9_gain_cents is None or g10_gain_cents is None or not g9_gain_cents < 0 < g10_gain_cents:
        return None
    # Rounded up, so that the stated share never loses money.
    return math.ceil(100 * Fraction(-g9_gain_cents, g10_gain_cents - g9_gain_cents))
