"""Offset paging, as the Fulfillment and Finances APIs do it."""

from collections.abc import Iterator, Mapping
from typing import Generic, TypeVar

from flipstack.ebay.client import EbayClient
from flipstack.ebay.wire import JsonObject, WireModel, parse_response
from flipstack.marketplace import SellerCredentials

RecordT = TypeVar("RecordT")


class Page(WireModel, Generic[RecordT]):
    """A subclass gives `records` its API's field name as an alias."""

    records: tuple[RecordT, ...] = ()
    next: str | None = None


def read_all_pages(
    client: EbayClient,
    url: str,
    seller: SellerCredentials,
    page_model: type[Page[RecordT]],
    *,
    params: JsonObject,
    headers: Mapping[str, str] | None = None,
) -> Iterator[RecordT]:
    """A record created between two requests shifts the pages, so a record can be yielded twice."""
    offset = 0
    while True:
        response = client.send(
            "GET", url, seller, headers=headers, params=params | {"offset": offset}
        )
        page = parse_response(page_model, response)
        yield from page.records
        if not (page.next and page.records):
            return
        offset += len(page.records)
