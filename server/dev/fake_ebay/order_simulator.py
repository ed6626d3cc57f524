"""What buyers, the seller and eBay's billing do to an order, with the transactions it leaves."""

from collections.abc import Sequence
from datetime import timedelta

from dev.fake_ebay.checkout import (
    OtherItem,
    calculate_percentage,
    calculate_tax_and_fees,
    check_buyable,
    create_lines,
    create_order,
)
from dev.fake_ebay.state import (
    Order,
    OrderLine,
    Refund,
    State,
    Transaction,
    get_current_time,
)
from dev.fake_ebay.store import Store
from dev.fake_ebay.wire import Json, format_amount


def describe_line_fees(line: OrderLine, fee_cents_by_type: dict[str, int]) -> Json:
    return {
        "lineItemId": line.line_item_id,
        "marketplaceFees": [
            {"feeType": fee_type, "amount": format_amount(cents)}
            for fee_type, cents in fee_cents_by_type.items()
            if cents
        ],
    }


def describe_ad_fee(order: Order, line: OrderLine) -> Json:
    # An ad fee has no orderId field; only its references name the order.
    return {
        "feeType": "AD_FEE",
        "references": [
            {"referenceType": "ITEM_ID", "referenceId": line.listing_id},
            {"referenceType": "ORDER_ID", "referenceId": order.order_id},
        ],
    }


def post_transaction(
    state: State, order: Order, transaction_type: str, signed_cents: int, details: Json
) -> None:
    if transaction_type != "NON_SALE_CHARGE":
        details = {"orderId": order.order_id, **details}
    transaction_id = order.order_id if transaction_type == "SALE" else state.create_id(5 * 10**9)
    state.sellers[order.username].transactions.append(
        Transaction(
            transaction_id,
            transaction_type,
            signed_cents,
            get_current_time(),
            order.order_id,
            details,
        )
    )


class OrderSimulator:
    def __init__(self, store: Store) -> None:
        self._store = store

    def buy(
        self,
        *listing_ids: str,
        other_items: Sequence[OtherItem] = (),
        tax_percent: str = "0",
        shipping_cents: int | None = None,
        fee_cents: int | None = None,
        delays_sale_transaction: bool = False,
    ) -> Order:
        """Check out fixed-price listings and won auctions as one paid order.

        shipping_cents and fee_cents replace each listing's own buyer-paid shipping and fee.
        Ad fees and the label come later, from `charge_ad_fees` and `buy_label`.
        """
        with self._store.edit() as state:
            listings = [state.get_listing(listing_id) for listing_id in dict.fromkeys(listing_ids)]
            check_buyable(listings)
            lines = create_lines(state, listings, other_items, shipping_cents)
            calculate_tax_and_fees(lines, tax_percent)
            if fee_cents is not None:
                for line in lines:
                    line.final_value_fee_cents, line.per_order_fee_cents = fee_cents, 0
            order = create_order(state, listings, lines)
            if not delays_sale_transaction:
                self.post_sale_transaction(order.order_id)
            return order

    def post_sale_transaction(self, order_id: str) -> None:
        with self._store.edit() as state:
            order = state.orders[order_id]
            gross_cents = sum(line.gross_cents for line in order.lines)
            fee_cents = sum(line.fee_cents for line in order.lines)
            line_fees = [
                describe_line_fees(
                    line,
                    {
                        "FINAL_VALUE_FEE": line.final_value_fee_cents,
                        "FINAL_VALUE_FEE_FIXED_PER_ORDER": line.per_order_fee_cents,
                    },
                )
                for line in order.lines
            ]
            details = {
                "totalFeeAmount": format_amount(fee_cents),
                "totalFeeBasisAmount": format_amount(
                    sum(line.fee_basis_cents for line in order.lines)
                ),
                "eBayCollectedTaxAmount": format_amount(
                    sum(line.tax_cents for line in order.lines)
                ),
                "orderLineItems": line_fees,
            }
            post_transaction(state, order, "SALE", gross_cents - fee_cents, details)

    def charge_ad_fees(self, order_id: str) -> None:
        with self._store.edit() as state:
            order = state.orders[order_id]
            for line in order.lines:
                if line.ad_rate is not None and line.ad_fee_cents is None:
                    line.ad_fee_cents = calculate_percentage(line.fee_basis_cents, line.ad_rate)
                    details = describe_ad_fee(order, line)
                    post_transaction(state, order, "NON_SALE_CHARGE", -line.ad_fee_cents, details)

    def mark_shipped(self, order_id: str) -> None:
        with self._store.edit() as state:
            order = state.orders[order_id]
            order.is_fulfilled, order.modified_at = True, get_current_time()

    def buy_label(self, order_id: str, postage_cents: int) -> None:
        with self._store.edit() as state:
            post_transaction(state, state.orders[order_id], "SHIPPING_LABEL", -postage_cents, {})
            self.mark_shipped(order_id)

    def refund_label(self, order_id: str, postage_cents: int) -> None:
        """Credit a label. Like every Finances-only event, it leaves the order unmodified."""
        with self._store.edit() as state:
            post_transaction(state, state.orders[order_id], "SHIPPING_LABEL", postage_cents, {})

    def refund(self, order_id: str, refund_cents: int | None = None, line_index: int = 0) -> None:
        """Refund refund_cents of one line, or by default all that is left of the order.

        eBay credits the final value fee and ad fee in proportion, and keeps the per-order fee.
        """
        with self._store.edit() as state:
            order = state.orders[order_id]
            if refund_cents is None:
                refunds = [(line, line.unrefunded_cents) for line in order.lines]
                refunds = [(line, cents) for line, cents in refunds if cents]
            else:
                refunds = [(order.lines[line_index], refund_cents)]
            if not refunds or any(
                not 0 < cents <= line.unrefunded_cents for line, cents in refunds
            ):
                raise ValueError(f"refund_cents {refund_cents} exceeds what order {order_id} has")
            order.modified_at = get_current_time()
            refund = Refund(state.create_id(5 * 10**9), order.modified_at, {})
            line_credits, credit_total_cents = [], 0
            for line, cents in refunds:
                line.refunded_cents += cents
                credit_cents = line.final_value_fee_cents * cents // line.gross_cents
                credit_total_cents += credit_cents
                refund.net_cents_by_line[line.line_item_id] = cents - credit_cents
                line_credits.append(describe_line_fees(line, {"FINAL_VALUE_FEE": credit_cents}))
                if ad_credit_cents := (line.ad_fee_cents or 0) * cents // line.gross_cents:
                    details = describe_ad_fee(order, line)
                    post_transaction(state, order, "NON_SALE_CHARGE", ad_credit_cents, details)
            order.refunds.append(refund)
            details = {
                "totalFeeAmount": format_amount(credit_total_cents),
                "orderLineItems": line_credits,
            }
            net_cents = sum(refund.net_cents_by_line.values())
            post_transaction(state, order, "REFUND", -net_cents, details)

    def cancel(self, order_id: str) -> None:
        with self._store.edit() as state:
            self.refund(order_id)
            state.orders[order_id].is_cancelled = True

    def open_dispute(self, order_id: str, held_cents: int) -> None:
        """Take held_cents from the seller; the dispute is lost unless `win_dispute` follows."""
        with self._store.edit() as state:
            post_transaction(state, state.orders[order_id], "DISPUTE", -held_cents, {})

    def win_dispute(self, order_id: str, held_cents: int) -> None:
        with self._store.edit() as state:
            post_transaction(state, state.orders[order_id], "CREDIT", held_cents, {})

    def backdate(self, order_id: str, age: timedelta) -> None:
        """Move the order and its existing transactions into the past by age."""
        with self._store.edit() as state:
            order = state.orders[order_id]
            order.created_at -= age
            order.modified_at -= age
            order.ship_by -= age
            for refund in order.refunds:
                refund.refunded_at -= age
            for transaction in state.get_order_transactions(order):
                transaction.occurred_at -= age

    def charge_subscription(self, username: str, fee_cents: int) -> None:
        """Bill a fee that belongs to no order."""
        with self._store.edit() as state:
            transaction = Transaction(
                state.create_id(5 * 10**9),
                "NON_SALE_CHARGE",
                -fee_cents,
                get_current_time(),
                None,
                {"feeType": "OTHER_FEES"},
            )
            state.sellers[username].transactions.append(transaction)
