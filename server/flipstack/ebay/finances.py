"""Transactions from the Finances API. The models declare no buyer field, so none is retained."""

from datetime import UTC, datetime, timedelta

from pydantic import Field

from flipstack.ebay.client import EbayClient
from flipstack.ebay.paging import Page, read_all_pages
from flipstack.ebay.wire import (
    MARKETPLACE_HEADERS,
    Amount,
    WireModel,
    format_timestamp,
    get_cents,
)
from flipstack.marketplace import LineFee, SellerCredentials, Transaction, TransactionKind

PAGE_SIZE = 1000
# eBay rejects a filter that spans more than 36 months.
MAX_SPAN = timedelta(days=1090)

_KINDS = {
    "SALE": TransactionKind.SALE,
    "REFUND": TransactionKind.REFUND,
    "NON_SALE_CHARGE": TransactionKind.OTHER_FEE,
    "SHIPPING_LABEL": TransactionKind.SHIPPING_LABEL,
    "DISPUTE": TransactionKind.DISPUTE,
    "CREDIT": TransactionKind.CREDIT,
}
# These move the seller's money without earning or spending it, whatever order they name.
_FUNDING_TYPES = {"TRANSFER", "LOAN_REPAYMENT", "WITHDRAWAL"}
_COST_KINDS = {
    TransactionKind.PROMOTION_FEE,
    TransactionKind.OTHER_FEE,
    TransactionKind.SHIPPING_LABEL,
}


class _Fee(WireModel):
    amount: Amount | None = None


class _OrderLineItem(WireModel):
    line_item_id: str = ""
    marketplace_fees: tuple[_Fee, ...] = ()

    def get_fee_cents(self) -> int:
        return sum(get_cents(fee.amount) for fee in self.marketplace_fees)


class _Reference(WireModel):
    reference_type: str = ""
    reference_id: str = ""


class _Transaction(WireModel):
    transaction_id: str
    transaction_type: str
    transaction_date: datetime
    booking_entry: str
    amount: Amount
    order_id: str | None = None
    fee_type: str | None = None
    total_fee_amount: Amount | None = None
    order_line_items: tuple[_OrderLineItem, ...] = ()
    references: tuple[_Reference, ...] = ()

    def to_transaction(self) -> Transaction:
        kind = self._get_kind()
        # Amounts are unsigned. The fees within a credit are deducted; within a debit, returned.
        sign = 1 if self.booking_entry == "CREDIT" else -1
        fee_cents = 0
        line_fees: tuple[LineFee, ...] = ()
        if kind not in _COST_KINDS:
            line_fees = tuple(
                LineFee(item.line_item_id, sign * abs(item.get_fee_cents()))
                for item in self.order_line_items
            )
            fee_cents = sign * abs(get_cents(self.total_fee_amount)) or sum(
                line_fee.fee_cents for line_fee in line_fees
            )
        references = {item.reference_type: item.reference_id for item in self.references}
        return Transaction(
            key=f"{self.transaction_type}:{self.transaction_id}:{self.booking_entry}",
            kind=kind,
            occurred_at=self.transaction_date,
            amount_cents=sign * abs(self.amount.cents),
            fee_cents=fee_cents,
            line_fees=line_fees,
            order_id=self.order_id or references.get("ORDER_ID"),
            listing_id=references.get("ITEM_ID"),
        )

    def _get_kind(self) -> TransactionKind:
        if self.fee_type == "AD_FEE":
            return TransactionKind.PROMOTION_FEE
        return _KINDS.get(self.transaction_type, TransactionKind.OTHER)


class _TransactionPage(Page[_Transaction]):
    records: tuple[_Transaction, ...] = Field(default=(), validation_alias="transactions")


def list_transactions(
    client: EbayClient, seller: SellerCredentials, since: datetime, until: datetime
) -> list[Transaction]:
    # The filter has millisecond precision, and rounding down would shorten the range.
    end = min(until, datetime.now(UTC)) + timedelta(microseconds=999)
    start = max(since, end - MAX_SPAN)
    date_range = f"[{format_timestamp(start)}..{format_timestamp(end)}]"
    records = read_all_pages(
        client,
        f"{client.hosts.apiz}/sell/finances/v1/transaction",
        seller,
        _TransactionPage,
        params={"filter": f"transactionDate:{date_range}", "limit": PAGE_SIZE},
        headers=MARKETPLACE_HEADERS,
    )
    transactions = (
        record.to_transaction()
        for record in records
        if record.transaction_type not in _FUNDING_TYPES
    )
    return list({transaction.key: transaction for transaction in transactions}.values())
