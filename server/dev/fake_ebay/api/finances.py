"""The Finances API's transaction search."""

import re
from datetime import timedelta

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.fake_ebay.context import authenticate_seller, paginate, require_marketplace_header
from dev.fake_ebay.state import Transaction
from dev.fake_ebay.wire import EbayError, Json, format_amount, format_time, parse_time, require

MAX_DATE_RANGE = timedelta(days=3 * 365)

blueprint = Blueprint("finances", __name__, url_prefix="/sell/finances/v1")


def describe_transaction(transaction: Transaction) -> Json:
    return {
        "transactionId": transaction.transaction_id,
        "transactionType": transaction.transaction_type,
        "transactionDate": format_time(transaction.occurred_at),
        "transactionStatus": "FUNDS_AVAILABLE_FOR_PAYOUT",
        "bookingEntry": "CREDIT" if transaction.signed_cents >= 0 else "DEBIT",
        "amount": format_amount(abs(transaction.signed_cents)),
        **transaction.details,
    }


def filter_transactions(transactions: list[Transaction], criterion: str) -> list[Transaction]:
    if match := re.fullmatch(r"orderId:\{(.+)\}", criterion):
        return [entry for entry in transactions if entry.order_id == match[1]]
    if match := re.fullmatch(r"transactionDate:\[(.+?Z)\.\.(.+Z)\]", criterion):
        start, end = parse_time(match[1], 135008), parse_time(match[2], 135008)
        require(start <= end, 135008, "The value of transaction date filter is invalid.")
        require(end - start <= MAX_DATE_RANGE, 135016, "The date range cannot exceed 36 months.")
        return [entry for entry in transactions if start <= entry.occurred_at <= end]
    raise EbayError(400, 135008, f"The filter {criterion} is invalid.")


@blueprint.get("/transaction")
def get_transactions() -> ResponseReturnValue:
    seller = authenticate_seller("sell.finances")
    message = "Missing x-ebay-signature-key header to fulfill the request."
    require(not seller.requires_signed_finances, 215001, message, status=403)
    require_marketplace_header(2004)
    matches = sorted(seller.transactions, key=lambda entry: entry.occurred_at, reverse=True)
    for criterion in request.args.getlist("filter"):
        matches = filter_transactions(matches, criterion)
    page, paging = paginate(matches, default_limit=20, max_limit=1_000, error_id=135003)
    if not page:
        return "", 204
    return {**paging, "transactions": [describe_transaction(entry) for entry in page]}
