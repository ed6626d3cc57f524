"""Orders and money movements. Amounts are US cents without sales tax; no buyer data is kept."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from flipstack.listing_options import ShippingMethod


class PaymentStatus(StrEnum):
    PAID = "paid"
    PENDING = "pending"
    FAILED = "failed"
    PARTIALLY_REFUNDED = "partially_refunded"
    FULLY_REFUNDED = "fully_refunded"


@dataclass(frozen=True, slots=True, kw_only=True)
class OrderLine:
    """One item of an order, which may be an item that this app did not list."""

    line_item_id: str
    listing_id: str
    sku: str | None
    title: str
    quantity: int
    # For the whole quantity, after discounts.
    item_cents: int
    # This line's buyer-paid shipping before any discount. `Order.shipping_cents` is what was paid.
    shipping_cents: int
    # The refunds that the marketplace attributes to this line, as a positive amount.
    refund_cents: int
    is_auction: bool
    # An ad fee will follow.
    is_promoted: bool
    is_fulfilled: bool
    ship_by: datetime | None


@dataclass(frozen=True, slots=True, kw_only=True)
class Order:
    order_id: str
    created_at: datetime
    modified_at: datetime
    payment_status: PaymentStatus
    is_cancelled: bool
    is_fulfilled: bool
    # Buyer-paid shipping after discounts.
    shipping_cents: int
    # Selling fees without ad fees and labels; None until the marketplace reports them.
    fee_cents: int | None
    # None when the buyer chose another service.
    shipping_service: ShippingMethod | None
    # The marketplace page on which the seller buys the label.
    label_url: str
    lines: tuple[OrderLine, ...]


class TransactionKind(StrEnum):
    SALE = "sale"
    REFUND = "refund"
    PROMOTION_FEE = "promotion_fee"
    # Any other separately billed fee; without `order_id` it belongs to no sale.
    OTHER_FEE = "other_fee"
    SHIPPING_LABEL = "shipping_label"
    DISPUTE = "dispute"
    # Usually the reversal of a dispute's hold.
    CREDIT = "credit"
    # Such as an adjustment. Transfers and loan repayments are not reported.
    OTHER = "other"


@dataclass(frozen=True, slots=True)
class LineFee:
    """One line's part of `Transaction.fee_cents`, with the same sign."""

    line_item_id: str
    fee_cents: int


@dataclass(frozen=True, slots=True, kw_only=True)
class Transaction:
    """One movement in the seller's balance.

    `amount_cents` is positive when the seller receives money, and is already net of `fee_cents`,
    which is positive for fees deducted (a sale) and negative for fees credited (a refund). The
    gross amount is `amount_cents + fee_cents`. Fee and label transactions have `fee_cents` 0: the
    cost is their `amount_cents`.
    """

    # Unique within the seller's account and stable across calls.
    key: str
    kind: TransactionKind
    occurred_at: datetime
    amount_cents: int
    fee_cents: int = 0
    line_fees: tuple[LineFee, ...] = ()
    order_id: str | None = None
    # Set on fees that name one listing, such as ad fees.
    listing_id: str | None = None
