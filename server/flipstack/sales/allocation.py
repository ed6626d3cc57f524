"""Splits an order's money between its lines, to the cent."""

from collections.abc import Sequence
from dataclasses import dataclass

from flipstack.marketplace import Order, PaymentStatus, Transaction, TransactionKind


@dataclass(frozen=True, kw_only=True)
class LineAmounts:
    """One line's share of its order. Costs are positive."""

    item_cents: int
    buyer_shipping_cents: int
    refund_cents: int
    dispute_cents: int
    # Whatever else the marketplace paid (positive) or withheld on the order.
    adjustment_cents: int
    fee_cents: int
    promo_fee_cents: int
    label_cents: int
    external_postage_cents: int


def split_cents(total_cents: int, weights: Sequence[int]) -> list[int]:
    """Split by largest remainder, so that the shares sum to `total_cents`.

    `weights` are not negative; when all are zero, the shares are equal.
    """
    if total_cents < 0:
        return [-share for share in split_cents(-total_cents, weights)]
    if not any(weights):
        weights = [1] * len(weights)
    divisions = [divmod(total_cents * weight, sum(weights)) for weight in weights]
    shares = [share for share, _ in divisions]
    indexes = sorted(range(len(weights)), key=lambda index: -divisions[index][1])
    for index in indexes[: total_cents - sum(shares)]:
        shares[index] += 1
    return shares


def select_transactions(
    transactions: Sequence[Transaction], *kinds: TransactionKind
) -> list[Transaction]:
    return [transaction for transaction in transactions if transaction.kind in kinds]


def is_refund_unreported(order: Order, transactions: Sequence[Transaction]) -> bool:
    """Whether the order shows a refund whose transaction, with its fee credit, is yet to come."""
    is_refunded = order.payment_status in (
        PaymentStatus.PARTIALLY_REFUNDED,
        PaymentStatus.FULLY_REFUNDED,
    )
    return is_refunded and not select_transactions(transactions, TransactionKind.REFUND)


def _add_shares(*share_lists: Sequence[int]) -> list[int]:
    return [sum(shares) for shares in zip(*share_lists, strict=True)]


def _choose_weights(preferred: Sequence[int], default: Sequence[int]) -> Sequence[int]:
    return preferred if any(preferred) else default


def _sum_gross_cents(transactions: Sequence[Transaction]) -> int:
    return sum(transaction.amount_cents + transaction.fee_cents for transaction in transactions)


def _split_deducted_fees(
    order: Order, transactions: Sequence[Transaction], weights: Sequence[int]
) -> list[int]:
    """Give each line the fees that name it, and split the rest."""
    line_fees = [line_fee for transaction in transactions for line_fee in transaction.line_fees]
    named_cents = [
        sum(fee.fee_cents for fee in line_fees if fee.line_item_id == line.line_item_id)
        for line in order.lines
    ]
    total_cents = sum(transaction.fee_cents for transaction in transactions)
    return _add_shares(named_cents, split_cents(total_cents - sum(named_cents), weights))


def _split_charges(
    order: Order, charges: Sequence[Transaction], weights: Sequence[int]
) -> list[int]:
    """Give each separately billed charge to the listing that it names, or else split it."""
    shares = [0] * len(order.lines)
    for charge in charges:
        named_lines = [int(line.listing_id == charge.listing_id) for line in order.lines]
        cost_cents = -_sum_gross_cents([charge])
        shares = _add_shares(shares, split_cents(cost_cents, _choose_weights(named_lines, weights)))
    return shares


def _split_refunds(
    order: Order, transactions: Sequence[Transaction], weights: Sequence[int]
) -> list[int]:
    """Return each line's gross refund: what left the seller's balance, plus the fee credit."""
    net_refunds = [line.refund_cents for line in order.lines]
    if is_refund_unreported(order, transactions):
        return net_refunds
    refunds = select_transactions(transactions, TransactionKind.REFUND)
    fee_credits = [-cents for cents in _split_deducted_fees(order, refunds, weights)]
    credited_lines = [abs(cents) for cents in fee_credits]
    refund_weights = _choose_weights(net_refunds, _choose_weights(credited_lines, weights))
    net_cents = -sum(refund.amount_cents for refund in refunds)
    return _add_shares(split_cents(net_cents, refund_weights), fee_credits)


def allocate_order(
    order: Order, transactions: Sequence[Transaction], external_postage_cents: int
) -> list[LineAmounts]:
    """Return the amounts of each of `order.lines`, whoever listed it.

    Once the sale's transaction exists, the lines' nets sum to the signed sum of `transactions`
    less `external_postage_cents`. Until then, the order's own figures stand in for it.
    """

    def select_kinds(*kinds: TransactionKind) -> list[Transaction]:
        return select_transactions(transactions, *kinds)

    item_cents = [line.item_cents for line in order.lines]
    shipping_weights = _choose_weights([line.shipping_cents for line in order.lines], item_cents)
    buyer_shipping = split_cents(order.shipping_cents, shipping_weights)
    weights = _add_shares(item_cents, buyer_shipping)
    promoted_weights = [
        weight * line.is_promoted for weight, line in zip(weights, order.lines, strict=True)
    ]

    payments = select_kinds(TransactionKind.SALE)
    unexplained_cents = _sum_gross_cents(payments) - sum(weights) if payments else 0
    provisional_fee_cents = 0 if payments else order.fee_cents or 0
    held_cents = -_sum_gross_cents(select_kinds(TransactionKind.DISPUTE, TransactionKind.CREDIT))
    adjustment_cents = (
        unexplained_cents
        + _sum_gross_cents(select_kinds(TransactionKind.OTHER))
        + max(-held_cents, 0)
    )
    label_cents = -_sum_gross_cents(select_kinds(TransactionKind.SHIPPING_LABEL))

    refunds = _split_refunds(order, transactions, weights)
    disputes = split_cents(max(held_cents, 0), weights)
    adjustments = split_cents(adjustment_cents, weights)
    fees = _add_shares(
        _split_deducted_fees(order, transactions, weights),
        _split_charges(order, select_kinds(TransactionKind.OTHER_FEE), weights),
        split_cents(provisional_fee_cents, weights),
    )
    promo_fees = _split_charges(
        order,
        select_kinds(TransactionKind.PROMOTION_FEE),
        _choose_weights(promoted_weights, weights),
    )
    labels = split_cents(label_cents, weights)
    external_postage = split_cents(external_postage_cents, weights)
    return [
        LineAmounts(
            item_cents=item_cents[index],
            buyer_shipping_cents=buyer_shipping[index],
            refund_cents=refunds[index],
            dispute_cents=disputes[index],
            adjustment_cents=adjustments[index],
            fee_cents=fees[index],
            promo_fee_cents=promo_fees[index],
            label_cents=labels[index],
            external_postage_cents=external_postage[index],
        )
        for index in range(len(order.lines))
    ]
