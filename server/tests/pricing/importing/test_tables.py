from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from flipstack.listing_options import MAX_PRICE_CENTS
from flipstack.pricing.importing import (
    DateOrder,
    ImportErrorCode,
    ImportSource,
    SaleImportError,
    parse_csv,
)

TITLE = "2022 Topps Sam Muñoz #88"
ORDERS_REPORT = """\ufeff,,,,,,,
Sales Record Number,Buyer Name,Buyer Note,Item Number,Item Title,Quantity,Sold For,Total Price,Sale Date
,,,,,,,,
101,Buyer One,"Leave at
the door",111111111111,First card,2,$9.00,$19.25,Sep-18-25
102,Buyer Two,,,,2,$30.00,$31.25,Sep-19-25
102,,,222222222222,Second card,1,$10.00,,
102,,,333333333333,Third card,1,$20.00,,Sep-19-25
,,,,,,,,
2,record(s) downloaded,
Seller ID : sample_seller
""".encode()  # noqa: E501


def parse_rows(*rows, header="Title,Price,Date", **options):
    return parse_csv("\n".join([header, *rows]).encode(), **options)


def parse_price(text):
    return parse_rows(f'{TITLE},"{text}",2025-07-29')


def parse_dates(*texts, **options):
    return parse_rows(*(f'{TITLE},5.00,"{text}"' for text in texts), **options)


def test_orders_report_gives_each_items_unit_price():
    result = parse_csv(ORDERS_REPORT)

    assert [(sale.price_cents, sale.sold_on, sale.item_id) for sale in result.sales] == [
        (900, date(2025, 9, 18), "111111111111"),
        (1000, date(2025, 9, 19), "222222222222"),
        (2000, date(2025, 9, 19), "333333333333"),
    ]


def test_orders_report_is_named_as_source():
    assert parse_csv(ORDERS_REPORT).source is ImportSource.EBAY_ORDERS_REPORT


def test_orders_reports_summary_and_footer_rows_are_not_reported():
    assert parse_csv(ORDERS_REPORT).skipped_rows == []


def test_skipped_row_has_its_line_number_in_the_file():
    text = f'My sales\n\nTitle,Price,Date\n"Two\nlines",1.00,2025-07-29\n{TITLE},,2025-07-29'

    assert parse_csv(text.encode()).skipped_rows[0].line_number == 6


def test_result_holds_no_buyer_data():
    shifted_row = b"103,Buyer,Three,a,b,Buyer Three,c,d,e,f,g\n"

    assert "Buyer" not in repr(parse_csv(ORDERS_REPORT + shifted_row))


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_file_as_spreadsheets_save_it(delimiter, encoding):
    text = (
        f"My sales\r\n\r\nSOLD DATE, title ,Sale_Price (USD)\r\n,,\r\n2025-07-29,{TITLE},12.5\r\n"
    )

    sale = parse_csv(text.replace(",", delimiter).encode(encoding)).sales[0]

    assert (sale.title, sale.price_cents) == (TITLE, 1250)


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("$1,525.00", 152500),
        ("US $1,525", 152500),
        ("1.525,00", 152500),
        ("1 525,00 $", 152500),
        ("12,5", 1250),
        (".99", 99),
        ("19.989999999", 1999),
        ("7 usd", 700),
    ],
)
def test_reads_price(text, expected_cents):
    assert parse_price(text).sales[0].price_cents == expected_cents


@given(st.integers(min_value=1, max_value=MAX_PRICE_CENTS))
def test_formatted_price_is_read_to_the_cent(cents):
    text = f"${cents // 100:,}.{cents % 100:02}"

    assert parse_price(text).sales[0].price_cents == cents


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("€12,50", "another currency (“€”)"),
        ("12.50 CAD", "another currency (“CAD”)"),
        ("AU $12.50", "another currency (“AU $”)"),
        ("1.525", "dollars or thousands"),
        ("-5.00", "refund"),
        ("($5.00)", "refund"),
        ("0.00", "zero"),
        ("", "no price"),
        ("1.5k", "isn’t a price"),
        ("1,2,3", "isn’t a price"),
        ("123456789012", "too high"),
    ],
)
def test_skips_unusable_price(text, expected_reason):
    assert expected_reason in parse_price(text).skipped_rows[0].reason


def test_skips_accepted_offer_whose_column_is_not_a_sold_price():
    row = f"{TITLE},30.00,2025-07-29,Best offer accepted"

    [skipped_row] = parse_rows(row, header="Title,Price,Date,Format").skipped_rows

    assert "asking price" in skipped_row.reason


def test_reads_accepted_offer_whose_column_is_a_sold_price():
    row = f"{TITLE},30.00,2025-07-29,Best offer accepted"

    [sale] = parse_rows(row, header="Title,Sold For,Date,Format").sales

    assert sale.price_cents == 3000


@pytest.mark.parametrize(
    ("header", "row"),
    [
        ("Title,Price (EUR),Date", f"{TITLE},5.00,2025-07-29"),
        ("Title,Price,Date,Currency", f"{TITLE},5.00,2025-07-29,EUR"),
    ],
)
def test_skips_other_currency_named_outside_price(header, row):
    assert "“EUR”" in parse_rows(row, header=header).skipped_rows[0].reason


@pytest.mark.parametrize(
    "text",
    [
        "2025-07-29",
        "2025/7/29 23:10",
        "2025-07-29T23:10:00-07:00",
        "Jul-29-25",
        "29-Jul-25",
        "Tuesday, July 29th, 2025",
        "7/29/25 3:05 PM",
        "29.07.2025",
        "45867",
    ],
)
def test_reads_date(text):
    assert parse_dates(text).sales[0].sold_on == date(2025, 7, 29)


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("Jul 29", "isn’t a full date"),
        ("July 2025", "isn’t a full date"),
        ("2025-02-30", "isn’t a full date"),
        ("2999-01-01", "in the future"),
        ("", "no sale date"),
    ],
)
def test_skips_unusable_date(text, expected_reason):
    assert expected_reason in parse_dates(text).skipped_rows[0].reason


@pytest.mark.parametrize("texts", [["03/04/2025"], ["03/04/2025", "13/04/2025", "04/13/2025"]])
def test_ambiguous_date_is_named_not_guessed(texts):
    with pytest.raises(SaleImportError, match="“03/04/2025” on line 2") as raised:
        parse_dates(*texts)

    assert raised.value.code is ImportErrorCode.AMBIGUOUS_DATES


def test_another_row_settles_date_order():
    assert parse_dates("03/04/2025", "25/04/2025").sales[0].sold_on == date(2025, 4, 3)


@pytest.mark.parametrize(
    ("date_order", "expected"),
    [(DateOrder.MONTH_FIRST, date(2025, 3, 4)), (DateOrder.DAY_FIRST, date(2025, 4, 3))],
)
def test_caller_settles_date_order(date_order, expected):
    assert parse_dates("03/04/2025", date_order=date_order).sales[0].sold_on == expected


def test_day_first_order_leaves_iso_dates_alone():
    result = parse_dates("2025-03-04", date_order=DateOrder.DAY_FIRST)

    assert result.sales[0].sold_on == date(2025, 3, 4)


def test_skips_row_whose_unquoted_price_spills_into_another_column():
    result = parse_rows(f"{TITLE},2025-07-29,$1,525.00", header="Title,Date,Price")

    assert "more columns than the header" in result.skipped_rows[0].reason


def test_reads_item_id_from_link():
    row = f"{TITLE},5.00,2025-07-29,https://www.ebay.com/itm/123456789012?hash=1"

    assert parse_rows(row, header="Title,Price,Date,URL").sales[0].item_id == "123456789012"


def test_drops_control_characters_from_title():
    assert parse_rows("Sam\0 Ortega,5.00,2025-07-29").sales[0].title == "Sam Ortega"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"Title,Total Price,Date\nCard,5.00,2025-07-29", "has no price column"),
        (b"Title,Price (cents),Date\nCard,500,2025-07-29", "has no price column"),
        (b"Title,Price,Date\n", "no sales below the header"),
        (b'Title,Price,Date\n"Card,5,2025-07-29\nCard,6,2025-07-29', "Line 2 has a quotation"),
        (b"PK\x03\x04\x14\x00\x81\x8d\x90", "save it as CSV"),
    ],
)
def test_refuses_file_and_names_cause(content, expected_message):
    with pytest.raises(SaleImportError, match=expected_message):
        parse_csv(content)


def test_refuses_file_over_size_limit():
    with pytest.raises(SaleImportError, match="more than the 1 MB"):
        parse_csv(b"x" * 1_000_001, max_bytes=1_000_000)


def test_refuses_file_over_line_limit():
    with pytest.raises(SaleImportError, match="more than the 100,000 lines"):
        parse_csv(b"x\n" * 100_001)


@given(st.text(), st.text())
def test_any_cell_text_is_read_or_skipped(price_text, date_text):
    cells = ['"{}"'.format(text.replace('"', '""')) for text in (price_text, date_text)]

    result = parse_rows(",".join([TITLE, *cells]), date_order=DateOrder.MONTH_FIRST)

    assert len(result.sales) + len(result.skipped_rows) == 1
