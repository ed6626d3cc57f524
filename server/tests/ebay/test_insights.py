from datetime import timedelta

import pytest
import time_machine

from dev.ebay import create_marketplace
from dev.fake_ebay.faults import Fault
from flipstack.database import get_utc_now
from flipstack.ebay import insights
from flipstack.pricing.interfaces import CompsSourceUnavailableError, SaleFormat
from flipstack.pricing.matching import CardIdentity

IDENTITY = CardIdentity("Mateo Vargas", 2023, "Apex Chrome", card_number="77")
TITLE = "2023 Apex Chrome Mateo Vargas #77"


@pytest.fixture
def source(fake_ebay, ebay_transport):
    marketplace = create_marketplace(fake_ebay, transport=ebay_transport, sleep=lambda _: None)
    return insights.InsightsSource(marketplace.client, marketplace.oauth)


@pytest.fixture
def small_limits(monkeypatch):
    monkeypatch.setattr(insights, "PAGE_SIZE", 2)
    monkeypatch.setattr(insights, "MAX_SALE_COUNT", 6)


def search_unavailable_source(source):
    with pytest.raises(CompsSourceUnavailableError) as error:
        source.search_sales(IDENTITY)
    return error.value


def test_sale_has_title_price_format_and_listing_id(source, fake_ebay):
    fake_ebay.add_item_sale(TITLE, 1850, buying_options=("AUCTION",))

    [sale] = source.search_sales(IDENTITY)

    assert (sale.title, sale.price_cents, sale.sale_format) == (TITLE, 1850, SaleFormat.AUCTION)
    assert sale.item_id.isdigit()


def test_search_requires_every_keyword(source, fake_ebay):
    fake_ebay.add_item_sale("2023 Apex Chrome Cole Brandt #9", 625)

    assert source.search_sales(IDENTITY) == []


def test_search_reads_every_page(source, fake_ebay, small_limits):
    for price_cents in range(1000, 1005):
        fake_ebay.add_item_sale(TITLE, price_cents)

    assert len(source.search_sales(IDENTITY)) == 5


def test_oversized_search_is_narrowed_by_card_number(source, fake_ebay, small_limits):
    for _ in range(6):
        fake_ebay.add_item_sale("2023 Apex Chrome Mateo Vargas #5", 300)
    fake_ebay.add_item_sale(TITLE, 1850)

    assert [sale.title for sale in source.search_sales(IDENTITY)] == [TITLE]


def test_sale_in_another_currency_is_omitted(source, fake_ebay):
    fake_ebay.add_item_sale(TITLE, 1850)
    with fake_ebay.store.edit() as state:
        state.item_sales[0]["lastSoldPrice"]["currency"] = "CAD"

    assert source.search_sales(IDENTITY) == []


def test_keyset_without_access_is_unavailable(source, fake_ebay):
    with fake_ebay.store.edit() as state:
        state.allows_insights = False

    error = search_unavailable_source(source)

    assert error.retry_after_seconds == insights.REFUSAL_DELAY_SECONDS


def test_exhausted_quota_pauses_further_calls(source, fake_ebay):
    fake_ebay.faults.inject("search_item_sales", Fault.RATE_LIMIT, count=None)
    search_unavailable_source(source)
    call_count = len(fake_ebay.get_calls("search_item_sales"))

    search_unavailable_source(source)

    assert len(fake_ebay.get_calls("search_item_sales")) == call_count


def test_search_resumes_after_outage(source, fake_ebay):
    fake_ebay.add_item_sale(TITLE, 1850)
    fake_ebay.faults.inject("search_item_sales", Fault.ERROR_BEFORE_COMMIT, count=None)
    error = search_unavailable_source(source)
    fake_ebay.faults.clear()

    with time_machine.travel(get_utc_now() + timedelta(seconds=error.retry_after_seconds + 1)):
        assert len(source.search_sales(IDENTITY)) == 1
