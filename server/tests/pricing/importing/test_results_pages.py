from datetime import date

import pytest

from flipstack.pricing.importing import (
    MAX_IMPORT_BYTES,
    ImportErrorCode,
    ImportSource,
    SaleImportError,
    parse_text,
)
from flipstack.pricing.interfaces import SaleFormat, SoldListing

TITLE = "2022 Topps Chrome Sam Ortega #88 RC"


def build_ebay_page(*details, date_line="Sold  Jul 29, 2025", title=TITLE):
    heading = ["Skip to main content", "Price", "Under $15.00", "Sold Items", "2 results"]
    footer = ["Located in United States", "Sell one like this", "cardshop 100% positive (52)"]
    return "\n".join([*heading, date_line, title, "Pre-Owned", *details, *footer])


def build_130point_page(price, *details):
    return "\n".join(
        [f"Item Title: {TITLE}", f"Sale Price: {price}", *details, "Sale Date: Jul 9 2025"]
    )


def test_reads_ebay_result_without_shipping():
    text = build_ebay_page("$1,525.00", "12 bids", "+$4.99 delivery", "Item: 123456789012")

    result = parse_text(text)

    assert result.sales == [
        SoldListing(
            title=TITLE,
            price_cents=152500,
            sold_on=date(2025, 7, 29),
            item_id="123456789012",
            sale_format=SaleFormat.AUCTION,
        )
    ]


def test_each_ebay_result_keeps_its_own_date():
    text = build_ebay_page("$5.00") + "\n" + build_ebay_page("$6.00", date_line="Sold 3 Jun 2025")

    sales = parse_text(text).sales

    assert [(sale.price_cents, sale.sold_on.month) for sale in sales] == [(500, 7), (600, 6)]


@pytest.mark.parametrize(
    "title",
    [
        f"New Listing{TITLE}",
        f"{TITLE}Opens in a new window or tab",
        f"NEW LISTING\n{TITLE}\nOpens in a new window or tab",
    ],
)
def test_removes_ebays_labels_from_title(title):
    assert parse_text(build_ebay_page("$5.00", title=title)).sales[0].title == TITLE


def test_counts_ebay_listing_that_only_allowed_offers():
    sale = parse_text(build_ebay_page("$5.00or Best Offer")).sales[0]

    assert (sale.price_cents, sale.sale_format) == (500, SaleFormat.FIXED_PRICE)


@pytest.mark.parametrize(
    ("details", "expected_reason"),
    [
        (["$20.00", "Best offer accepted"], "only the asking price"),
        (["$0.99 to $5.00"], "range of prices"),
        (["$0.99", "to", "$5.00"], "range of prices"),
        (["C $20.00"], "another currency (“C $”)"),
        (["£20.00"], "another currency (“£”)"),
        (["$4.99 delivery"], "no price"),
    ],
)
def test_skips_ebay_result_without_a_dollar_sale_price(details, expected_reason):
    result = parse_text(build_ebay_page(*details))

    assert result.sales == []
    assert expected_reason in result.skipped_rows[0].reason


def test_skips_ebay_listing_that_ended_unsold():
    result = parse_text(build_ebay_page("$5.00", date_line="Ended Jul 29, 2025"))

    assert result.skipped_rows[0].reason == "This listing ended without a sale."


def test_reads_130point_sale():
    result = parse_text(build_130point_page("1,010.50 USD", "Auction → Number of Bids: 4"))

    assert result.sales == [
        SoldListing(
            title=TITLE,
            price_cents=101050,
            sold_on=date(2025, 7, 9),
            sale_format=SaleFormat.AUCTION,
        )
    ]


@pytest.mark.parametrize(
    ("text", "expected_source"),
    [
        (build_ebay_page("$10.00"), ImportSource.EBAY_PAGE),
        (build_130point_page("10.00 USD"), ImportSource.POINT130_PAGE),
    ],
)
def test_page_is_named_as_source(text, expected_source):
    assert parse_text(text).source is expected_source


def test_reads_130point_values_copied_below_their_labels():
    text = build_130point_page("10.00 USD").replace(": ", ":\n")

    assert parse_text(text).sales[0].price_cents == 1000


def test_skips_130point_offer_whose_price_has_not_loaded():
    text = build_130point_page("90.00 USD", "Best Offer Sale - Loading Actual Sold Price")

    result = parse_text(text)

    assert result.sales == []
    assert "only the asking price" in result.skipped_rows[0].reason


def test_counts_130point_offer_at_its_accepted_price():
    text = build_130point_page("90.00 USD", "Best Offer Price: 75.00 USD")

    assert parse_text(text).sales[0].price_cents == 7500


def test_reads_cells_pasted_from_spreadsheet():
    text = f"Title\tPrice\tDate\n{TITLE}\t$4.00\tJul 9, 2025"

    assert parse_text(text).sales[0].price_cents == 400


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", ImportErrorCode.NO_SALES_FOUND),
        ("Sign in to continue", ImportErrorCode.NO_SALES_FOUND),
        ("x" * (MAX_IMPORT_BYTES + 1), ImportErrorCode.TOO_LARGE),
    ],
    ids=["empty", "other page", "too large"],
)
def test_refuses_unusable_text(text, expected):
    with pytest.raises(SaleImportError) as raised:
        parse_text(text)

    assert raised.value.code is expected
