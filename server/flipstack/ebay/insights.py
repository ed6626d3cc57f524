"""Sold listings from the Marketplace Insights API, which eBay opens only to approved keys."""

import math
from datetime import UTC, datetime, timedelta

from pydantic import AwareDatetime

from flipstack.ebay.client import EbayClient
from flipstack.ebay.errors import EbayApiError
from flipstack.ebay.oauth import BASE_SCOPE, ApplicationToken, OAuthApi, TokenRefusedError
from flipstack.ebay.wire import (
    MARKETPLACE_HEADERS,
    SPORTS_CARD_CATEGORY_ID,
    Amount,
    WireModel,
    parse_response,
)
from flipstack.hobby.text import split_words
from flipstack.marketplace import RateLimitedError, UnavailableError
from flipstack.pricing.interfaces import CompsSourceUnavailableError, SaleFormat, SoldListing
from flipstack.pricing.matching import CardIdentity, get_search_keywords

SCOPE = f"{BASE_SCOPE}/buy.marketplace.insights"
SEARCH_PATH = "/buy/marketplace_insights/v1_beta/item_sales/search"
PAGE_SIZE = 200
MAX_SALE_COUNT = 1000
PERMISSION_ERROR_IDS = (1100, 100017)

OUTAGE_DELAY_SECONDS = 60
QUOTA_DELAY_SECONDS = 15 * 60
REFUSAL_DELAY_SECONDS = 60 * 60


class _Price(Amount):
    currency: str = "USD"


class _ItemSale(WireModel):
    item_id: str = ""
    title: str = ""
    last_sold_price: _Price | None = None
    last_sold_date: AwareDatetime | None = None
    buying_options: tuple[str, ...] = ()
    bid_count: int = 0
    item_group_type: str | None = None


class _SearchPage(WireModel):
    item_sales: tuple[_ItemSale, ...] = ()
    total: int = 0
    next: str | None = None


class InsightsSource:
    """A `CompsSource`. After a failure that affects every search, it pauses before calling eBay."""

    name = "eBay"

    def __init__(self, client: EbayClient, oauth: OAuthApi) -> None:
        self._client = client
        self._token = ApplicationToken(oauth, SCOPE)
        self._paused_until = datetime.min.replace(tzinfo=UTC)

    def search_sales(self, identity: CardIdentity) -> list[SoldListing]:
        remaining_seconds = math.ceil((self._paused_until - datetime.now(UTC)).total_seconds())
        if remaining_seconds > 0:
            raise CompsSourceUnavailableError(
                "Insights calls are paused after a failure", retry_after_seconds=remaining_seconds
            )
        try:
            item_sales = self._fetch_item_sales(identity)
        except RateLimitedError as error:
            raise self._pause("Insights quota is exhausted", QUOTA_DELAY_SECONDS) from error
        except TokenRefusedError as error:
            raise self._pause(f"eBay refused the scope {SCOPE}", REFUSAL_DELAY_SECONDS) from error
        except UnavailableError as error:
            raise self._pause("Insights is not responding", OUTAGE_DELAY_SECONDS) from error
        except EbayApiError as error:
            message = f"Insights returned HTTP {error.status_code}: {error.message}"
            if error.has_error_id(*PERMISSION_ERROR_IDS):
                raise self._pause(message, REFUSAL_DELAY_SECONDS) from error
            # Only this card's query was refused, so other searches continue.
            raise CompsSourceUnavailableError(
                message, retry_after_seconds=REFUSAL_DELAY_SECONDS
            ) from error
        # A new sale between two requests shifts the pages, which repeats an item.
        return list(dict.fromkeys(filter(None, map(_convert_sale, item_sales))))

    def _pause(self, message: str, delay_seconds: int) -> CompsSourceUnavailableError:
        self._paused_until = datetime.now(UTC) + timedelta(seconds=delay_seconds)
        return CompsSourceUnavailableError(message, retry_after_seconds=delay_seconds)

    def _fetch_item_sales(self, identity: CardIdentity) -> list[_ItemSale]:
        keywords = get_search_keywords(identity)
        if not keywords:
            return []
        if identity.year:
            keywords = [str(identity.year), *keywords]
        page = self._fetch_page(keywords, offset=0)
        # Many titles omit the number, so it narrows only a search that would be cut short.
        narrowing_words = split_words(f"{identity.card_number or ''} {identity.parallel or ''}")
        if page.total > MAX_SALE_COUNT and narrowing_words:
            keywords = [*keywords, *narrowing_words]
            page = self._fetch_page(keywords, offset=0)

        item_sales = list(page.item_sales)
        for offset in range(PAGE_SIZE, MAX_SALE_COUNT, PAGE_SIZE):
            if page.next is None:
                break
            page = self._fetch_page(keywords, offset)
            item_sales.extend(page.item_sales)
        return item_sales

    def _fetch_page(self, keywords: list[str], offset: int) -> _SearchPage:
        response = self._client.send(
            "GET",
            self._client.hosts.api + SEARCH_PATH,
            self._token,
            headers=MARKETPLACE_HEADERS,
            params={
                # This API reads a comma as AND, and a space as OR.
                "q": ",".join(keywords),
                "category_ids": SPORTS_CARD_CATEGORY_ID,
                "limit": PAGE_SIZE,
                "offset": offset,
            },
        )
        return parse_response(_SearchPage, response)


def _convert_sale(sale: _ItemSale) -> SoldListing | None:
    """Return None without a dollar price and a date, or for a listing of several variations."""
    price = sale.last_sold_price
    if price is None or price.currency != "USD" or price.cents <= 0:
        return None
    if sale.last_sold_date is None or sale.item_group_type:
        return None
    is_auction = sale.bid_count > 0 or sale.buying_options == ("AUCTION",)
    # A RESTful id is "v1|<listing id>|<variation id>"; other sources name the listing id.
    listing_id = sale.item_id.removeprefix("v1|").partition("|")[0]
    return SoldListing(
        title=sale.title,
        price_cents=price.cents,
        sold_on=sale.last_sold_date.astimezone(UTC).date(),
        item_id=listing_id or None,
        sale_format=SaleFormat.AUCTION if is_auction else SaleFormat.FIXED_PRICE,
    )
