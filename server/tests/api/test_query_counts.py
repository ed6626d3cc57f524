from bench.api.inventory import CARDS_PER_BATCH, add_inventory
from bench.api.query_counts import PAGED_PATHS, count_queries
from dev.ebay import connect_seller

LONG_PAGE_SIZE = 4


def test_no_query_count_grows_with_the_page_size(client, user, fake_ebay):
    connect_seller(user, fake_ebay)
    add_inventory(user, card_count=LONG_PAGE_SIZE * CARDS_PER_BATCH)

    short_page_counts = count_queries(client, page_size=1)
    long_page_counts = count_queries(client, page_size=LONG_PAGE_SIZE)

    assert long_page_counts == short_page_counts


def test_every_route_with_a_limit_has_its_queries_counted(app):
    paths_with_limit = {
        path
        for path, operations in app.api_doc["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "limit"
    }

    assert paths_with_limit == set(PAGED_PATHS)
