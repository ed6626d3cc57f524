"""A sale's status, and which of its costs are not known yet."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import StrEnum

from flipstack.marketplace import Order, OrderLine, PaymentStatus, Transaction, TransactionKind
from flipstack.sales.allocation import LineAmounts, is_refund_unreported, select_transactions

# An ad fee usually follows within minutes. One that is this late is taken not to be coming.
MAX_AD_FEE_DELAY = timedelta(days=14)


class SaleStatus(StrEnum):
    PAID = "paid"
    PARTIALLY_REFUNDED = "partially_refunded"
    REFUNDED = "refunded"
    DISPUTED = "disputed"
    CANCELLED = "cancelled"


class PendingCost(StrEnum):
    FEES = "fees"
    PROMOTION = "promotion"
    SHIPPING = "shipping"


# The buyer has their money back, so the price says nothing about the card's value.
REVERSED_STATUSES = frozenset({SaleStatus.REFUNDED, SaleStatus.CANCELLED})


def derive_status(order: Order, amounts: LineAmounts) -> SaleStatus:
    if order.is_cancelled:
        return SaleStatus.CANCELLED
    is_line_refunded = amounts.refund_cents >= amounts.item_cents + amounts.buyer_shipping_cents
    if order.payment_status is PaymentStatus.FULLY_REFUNDED or is_line_refunded:
        return SaleStatus.REFUNDED
    if amounts.dispute_cents > 0:
        return SaleStatus.DISPUTED
    return SaleStatus.PARTIALLY_REFUNDED if amounts.refund_cents > 0 else SaleStatus.PAID


def find_pending_costs(
    order: Order,
    line: OrderLine,
    status: SaleStatus,
    transactions: Sequence[Transaction],
    *,
    has_external_postage: bool,
    transactions_read_at: datetime | None,
) -> list[PendingCost]:
    pending_costs = []
    is_reversed = status in REVERSED_STATUSES

    has_payment = bool(select_transactions(transactions, TransactionKind.SALE))
    if not has_payment or is_refund_unreported(order, transactions):
        pending_costs.append(PendingCost.FEES)

    ad_fees = select_transactions(transactions, TransactionKind.PROMOTION_FEE)
    has_ad_fee = any(fee.listing_id in (None, line.listing_id) for fee in ad_fees)
    is_ad_fee_overdue = (
        transactions_read_at is not None
        and transactions_read_at - order.created_at > MAX_AD_FEE_DELAY
    )
    if line.is_promoted and not (has_ad_fee or is_ad_fee_overdue or is_reversed):
        pending_costs.append(PendingCost.PROMOTION)

    labels = select_transactions(transactions, TransactionKind.SHIPPING_LABEL)
    has_label = sum(label.amount_cents for label in labels) < 0
    needs_postage = line.is_fulfilled or not is_reversed
    if needs_postage and not (has_label or has_external_postage):
        pending_costs.append(PendingCost.SHIPPING)
    return pending_costs
