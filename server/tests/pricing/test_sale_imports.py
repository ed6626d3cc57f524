from base64 import b64encode

import pytest
from sqlalchemy import func, select

from flipstack.database import db, get_utc_now
from flipstack.listing_options import MAX_PRICE_CENTS
from flipstack.pricing.importing import MAX_IMPORT_BYTES
from flipstack.pricing.jobs import price_next_card
from flipstack.pricing.models import StoredSale
from tests.factories import create_card, create_user
from tests.pricing.support import (
    TITLE,
    build_csv,
    build_listing,
    build_listings,
    get_comps,
    get_counted_prices,
    get_past_date,
    import_csv,
    store_feed_sales,
)
from tests.support import create_signed_in_client, run_until_idle


@pytest.fixture
def card(user):
    return create_card(user)


def preview_content(client, card=None, **content):
    body = {"content": content, "cardId": card and card.id}
    return client.post("/sale-imports/preview", json=body)


def add_typed_sale(client, **fields):
    defaults = {"title": TITLE, "soldPriceCents": 1250, "soldAt": str(get_past_date(1))}
    return client.post("/sale-imports", json={"content": {"kind": "typed", **defaults, **fields}})


def count_stored_sales():
    return db.session.scalar(select(func.count()).select_from(StoredSale))


def build_page_row(price, sale_type):
    sold_on = get_past_date(3).strftime("%b %d %Y")
    return f"Item Title: {TITLE}\nSale Price: {price} USD\n{sale_type}\nSale Date: {sold_on}\n"


def test_preview_stores_nothing(client):
    preview = preview_content(client, kind="text", text=build_csv(build_listing(1000))).json

    assert (preview["newCount"], count_stored_sales()) == (1, 0)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_file_keeps_its_accents(client, encoding):
    title = "2018 Topps Update Ronald Acuña Jr. #US250"
    content = build_csv(build_listing(1000, title=title)).encode(encoding)

    preview = preview_content(client, kind="file", base64=b64encode(content).decode()).json

    assert preview["sales"][0]["title"] == title


def test_preview_matches_each_sale_against_card(client, card):
    text = build_csv(build_listing(1000), build_listing(9000, title=f"Lot of 5 {TITLE}"))

    sales = preview_content(client, card, kind="text", text=text).json["sales"]

    assert [(sale["grade"], sale["reason"]) for sale in sales] == [("raw", None), (None, "lot")]


def test_preview_names_skipped_best_offer(client):
    text = build_page_row("12.00", "Auction → Number of Bids: 4") + build_page_row(
        "30.00", "Best Offer Sale - Loading Actual Sold Price"
    )

    [skipped_row] = preview_content(client, kind="text", text=text).json["skippedRows"]

    assert "offer" in skipped_row["reason"].lower()


def test_preview_marks_sales_that_are_already_stored(client):
    import_csv(client, build_listing(1000))

    preview = preview_content(client, kind="text", text=build_csv(*build_listings(1000, 1100))).json

    assert [sale["isDuplicate"] for sale in preview["sales"]] == [True, False]


def test_pasted_page_gives_comps(client, card):
    text = build_page_row("1,012.00", "Auction → Number of Bids: 4")

    client.post("/sale-imports", json={"content": {"kind": "text", "text": text}})

    assert get_counted_prices(client, card) == [101_200]


def test_import_reprices_every_matching_draft(client, user):
    cards = [create_card(user), create_card(user), create_card(user, player="Cole Brandt")]

    result = import_csv(client, *build_listings(1000, 1200, 1400))
    run_until_idle(price_next_card)

    assert result["matchingCardCount"] == 2
    assert [card.price_cents for card in cards] == [1200, 1200, None]


def test_importing_twice_adds_nothing(client):
    import_csv(client, *build_listings(1000, 1200))

    result = import_csv(client, *build_listings(1000, 1200))

    assert (result["addedCount"], count_stored_sales()) == (0, 2)


def test_sale_dated_a_day_apart_by_two_added_sources_counts_once(client, card):
    import_csv(client, build_listing(1250, age_days=2))

    add_typed_sale(client, soldPriceCents=1250, soldAt=str(get_past_date(1)))

    assert get_counted_prices(client, card) == [1250]


def test_equal_sales_on_adjacent_days_from_one_source_count_twice(client, card):
    import_csv(client, build_listing(1250, age_days=2))

    import_csv(client, build_listing(1250, age_days=1))

    assert get_counted_prices(client, card) == [1250, 1250]


def test_sale_above_the_highest_listing_price_is_skipped(client):
    text = build_csv(build_listing(MAX_PRICE_CENTS + 1))

    preview = preview_content(client, kind="text", text=text).json

    assert (preview["newCount"], preview["skippedCount"]) == (0, 1)


def test_sale_with_misspelt_surname_reprices_draft(client, card):
    import_csv(client, build_listing(1250, title=TITLE.replace("Vargas", "Vargaz")))

    run_until_idle(price_next_card)

    assert card.price_cents == 1250


def test_equal_rows_in_one_file_are_two_sales(client, card):
    import_csv(client, *build_listings(1000, 1000))

    assert get_counted_prices(client, card) == [1000, 1000]


def test_added_sales_are_private(client, card):
    import_csv(create_signed_in_client(create_user()), build_listing(1000))

    assert get_counted_prices(client, card) == []


def test_another_sellers_import_is_not_a_duplicate(client):
    import_csv(create_signed_in_client(create_user()), build_listing(1000))

    assert import_csv(client, build_listing(1000))["addedCount"] == 1


def test_typed_sale_becomes_comp(client, card):
    add_typed_sale(client)

    assert get_counted_prices(client, card) == [1250]


def test_typed_sale_rejects_future_date(client):
    response = add_typed_sale(client, soldAt=str(get_past_date(-1)))

    assert (response.status_code, list(response.json["fields"])) == (422, ["soldAt"])


def test_oversized_text_is_refused(client):
    response = preview_content(client, kind="text", text="x" * (MAX_IMPORT_BYTES + 1))

    assert (response.status_code, response.json["code"]) == (413, "import_too_large")


def test_too_many_sales_are_refused(client, monkeypatch):
    monkeypatch.setattr("flipstack.pricing.sale_imports.MAX_IMPORT_SALE_COUNT", 1)

    assert import_csv(client, *build_listings(1000, 1100))["code"] == "import_too_large"


def test_unpaired_surrogate_is_refused(client):
    text = build_csv(build_listing(1000, title=f"{TITLE}\ud83d"))

    assert preview_content(client, kind="text", text=text).status_code == 422


def test_typed_sale_rejects_title_without_words(client):
    assert add_typed_sale(client, title="!!").json["message"] == "Enter the listing's title."


def test_ambiguous_dates_are_read_once_their_order_is_given(client):
    text = f"Title,Price,Date\n{TITLE},10.00,01/02/2025"

    refusal = preview_content(client, kind="text", text=text).json
    preview = preview_content(client, kind="text", text=text, dateOrder="day_first").json

    assert refusal["code"] == "import_ambiguous_dates"
    assert preview["sales"][0]["soldAt"] == "2025-02-01"


def test_deleting_added_sale_reprices_card(client, card):
    add_typed_sale(client)
    [comp] = get_comps(client, card)["comps"]

    client.delete(f"/comps/{comp['id']}")
    run_until_idle(price_next_card)

    assert card.price_cents is None


def test_seller_cannot_delete_feed_sale(client, card):
    store_feed_sales(build_listing(1000))
    [comp] = get_comps(client, card)["comps"]

    assert client.delete(f"/comps/{comp['id']}").status_code == 404


def test_deleting_import_keeps_other_imports(client, card):
    import_csv(client, build_listing(1000))
    import_id = import_csv(client, *build_listings(1100, 1200))["importId"]

    client.delete(f"/sale-imports/{import_id}")

    assert get_counted_prices(client, card) == [1000]


def test_seller_cannot_delete_another_sellers_import(client):
    result = import_csv(create_signed_in_client(create_user()), build_listing(1000))

    assert client.delete(f"/sale-imports/{result['importId']}").status_code == 404


def test_list_holds_only_sellers_imports(client):
    store_feed_sales(build_listing(900))
    import_csv(client, *build_listings(1000, 1100))

    assert [record["saleCount"] for record in client.get("/sale-imports").json["imports"]] == [2]


def test_deleting_account_deletes_added_sales(client):
    import_csv(client, build_listing(1000))

    client.delete("/me")

    assert count_stored_sales() == 0


@pytest.fixture
def import_feed(app, tmp_path):
    def run_command(text, *options):
        csv_path = tmp_path / "feed.csv"
        csv_path.write_text(text)
        return app.test_cli_runner().invoke(args=["sales-feed", "import", str(csv_path), *options])

    return run_command


def test_feed_reprices_existing_cards(user, import_feed):
    card = create_card(user, pricing_due_at=get_utc_now())
    run_until_idle(price_next_card)

    import_feed(build_csv(build_listing(1000)))
    run_until_idle(price_next_card)

    assert card.price_cents == 1000


def test_importing_feed_twice_adds_nothing(import_feed):
    import_feed(build_csv(build_listing(1000)))

    result = import_feed(build_csv(build_listing(1000)))

    assert "0 new, 1 already stored" in result.output


def test_feed_dry_run_stores_nothing(import_feed):
    import_feed(build_csv(build_listing(1000)), "--dry-run")

    assert count_stored_sales() == 0


def test_feed_without_required_columns_fails(import_feed):
    assert import_feed("Name,Team\nMateo,Pilots").exit_code == 1


def test_listed_feed_import_can_be_removed(app, import_feed):
    import_feed(build_csv(build_listing(1000)))
    runner = app.test_cli_runner()
    import_id = runner.invoke(args=["sales-feed", "list"]).output.split()[0]

    runner.invoke(args=["sales-feed", "remove", import_id])

    assert count_stored_sales() == 0
