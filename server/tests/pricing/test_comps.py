from datetime import timedelta
from uuid import uuid4

import pytest

from flipstack.database import db, get_utc_now
from flipstack.pricing.jobs import price_next_card
from flipstack.pricing.own_sales import update_own_sales
from tests.factories import create_card, create_user
from tests.pricing.support import (
    TITLE,
    StubCompsSource,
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
def comps_source():
    return StubCompsSource()


@pytest.fixture
def card(user):
    return create_card(user)


def choose_grade(client, card, sale, grade):
    return client.put(f"/comps/{sale['id']}/choice", json={"cardId": card.id, "grade": grade})


def test_comp_has_grade_price_date_and_source(client, card, comps_source):
    comps_source.listings = [build_listing(4500, title=f"{TITLE} PSA 9", age_days=3)]

    [comp] = get_comps(client, card)["comps"]

    assert (comp["grade"], comp["soldPriceCents"], comp["source"]) == ("g9", 4500, "eBay")
    assert comp["soldAt"] == get_past_date(3).isoformat()


def test_left_out_sale_has_its_reason(client, card, comps_source):
    comps_source.listings = [build_listing(9000, title=f"{TITLE} Gold /50")]

    [sale] = get_comps(client, card)["excludedSales"]

    assert sale["reason"] == "other_parallel"


def test_older_sale_is_shown_and_not_counted(client, card):
    store_feed_sales(build_listing(1000, age_days=91))

    comps = get_comps(client, card)

    assert len(comps["olderComps"]) == 1
    assert comps["summaries"]["raw"] is None


def test_feed_sale_without_year_is_found(client, card):
    store_feed_sales(build_listing(1000, title="Apex Chrome Mateo Vargas #27"))

    assert get_counted_prices(client, card) == [1000]


def test_card_without_player_is_not_searched(client, user, comps_source):
    comps = get_comps(client, create_card(user, player=""))

    assert not comps["isIdentified"]
    assert comps_source.search_count == 0


def test_another_sellers_card_is_not_found(client):
    card = create_card(create_user())

    assert client.get("/comps", query_string={"cardId": card.id}).status_code == 404


def test_sellers_share_one_search_for_an_identity(client, card, comps_source):
    other_user = create_user()
    other_card = create_card(other_user, player="MATEO VARGAS")

    get_comps(client, card)
    get_comps(create_signed_in_client(other_user), other_card)

    assert comps_source.search_count == 1


def test_parallel_named_base_shares_the_base_cards_search(client, user, card, comps_source):
    get_comps(client, card)

    get_comps(client, create_card(user, parallel="Base"))

    assert comps_source.search_count == 1


def test_outage_found_on_read_is_retried_by_the_job(client, user, comps_source):
    card = create_card(user, pricing_due_at=get_utc_now() + timedelta(days=1))
    comps_source.is_available = False

    get_comps(client, card)

    assert card.pricing_due_at <= get_utc_now() + timedelta(seconds=60)


def test_outage_is_reported_beside_stored_sales(client, card, comps_source):
    comps_source.is_available = False
    store_feed_sales(build_listing(1000))

    comps = get_comps(client, card)

    assert (comps["sourceStatus"], len(comps["comps"])) == ("unavailable", 1)


def test_sale_from_four_sources_counts_once(client, user, card, comps_source):
    comps_source.listings = [build_listing(1000, item_id="77", age_days=4)]
    update_own_sales(user.id, {uuid4(): build_listing(1000, item_id="77")})
    store_feed_sales(build_listing(1000))
    import_csv(client, build_listing(1000))

    assert get_counted_prices(client, card) == [1000]


def test_equal_sales_with_different_item_ids_count_twice(client, card, comps_source):
    comps_source.listings = [build_listing(1000, item_id="77")]
    store_feed_sales(build_listing(1000, item_id="78"))

    assert get_counted_prices(client, card) == [1000, 1000]


def test_dropping_a_sale_reprices_the_card(client, card, comps_source):
    comps_source.listings = build_listings(1000, 9000)
    outlier = max(get_comps(client, card)["comps"], key=lambda comp: comp["soldPriceCents"])

    choose_grade(client, card, outlier, None)

    assert card.price_cents == 1000


def test_dropping_a_sale_reprices_other_copies(client, user, card, comps_source):
    other_copy = create_card(user)
    comps_source.listings = build_listings(1000, 9000)
    outlier = max(get_comps(client, card)["comps"], key=lambda comp: comp["soldPriceCents"])

    choose_grade(client, card, outlier, None)
    run_until_idle(price_next_card)

    assert other_copy.price_cents == 1000


def test_left_out_sale_can_be_counted(client, card, comps_source):
    comps_source.listings = [build_listing(9000, title=f"{TITLE} Gold /50")]
    [sale] = get_comps(client, card)["excludedSales"]

    choose_grade(client, card, sale, "raw")

    assert get_counted_prices(client, card) == [9000]


def test_dropped_sale_stays_dropped_when_another_source_reports_it(client, user, card):
    store_feed_sales(build_listing(1000))
    choose_grade(client, card, get_comps(client, card)["comps"][0], None)

    update_own_sales(user.id, {uuid4(): build_listing(1000)})
    db.session.commit()

    assert get_counted_prices(client, card) == []


def test_choice_does_not_affect_another_seller(client, card):
    other_user = create_user()
    store_feed_sales(build_listing(1000))

    choose_grade(client, card, get_comps(client, card)["comps"][0], None)

    assert get_counted_prices(create_signed_in_client(other_user), create_card(other_user)) == [
        1000
    ]


def test_choice_lapses_when_card_is_corrected(client, card):
    store_feed_sales(build_listing(9000, title=f"{TITLE} Gold /50"))
    choose_grade(client, card, get_comps(client, card)["excludedSales"][0], "raw")

    client.patch(f"/cards/{card.id}", json={"parallel": "Silver"})

    assert get_counted_prices(client, card) == []


def test_choice_for_unknown_sale_is_not_found(client, card):
    assert choose_grade(client, card, {"id": uuid4()}, "raw").status_code == 404


def test_own_sale_is_private(client, card):
    update_own_sales(create_user().id, {uuid4(): build_listing(1000)})
    db.session.commit()

    assert get_counted_prices(client, card) == []


def test_storing_own_sale_again_updates_it(client, user, card):
    sale_id = uuid4()

    update_own_sales(user.id, {sale_id: build_listing(1000)})
    update_own_sales(user.id, {sale_id: build_listing(900)})
    db.session.commit()

    assert get_counted_prices(client, card) == [900]


def test_removed_own_sale_stops_counting(client, user, card):
    sale_id = uuid4()
    update_own_sales(user.id, {sale_id: build_listing(1000)})

    update_own_sales(user.id, {sale_id: None})
    db.session.commit()

    assert get_counted_prices(client, card) == []
