"""Builders for sold listings, and requests that several pricing tests make."""

from datetime import timedelta

from flipstack.database import db, get_utc_now
from flipstack.pricing.interfaces import CompsSourceUnavailableError, SoldListing
from flipstack.pricing.models import StoredSource
from flipstack.pricing.stored_sales import insert_sales

# The title of the card that tests.factories.create_card makes.
TITLE = "2023 Apex Chrome Mateo Vargas #27"


class StubCompsSource:
    name = "eBay"

    def __init__(self):
        self.listings = []
        self.is_available = True
        self.search_count = 0

    def search_sales(self, identity):
        self.search_count += 1
        if not self.is_available:
            raise CompsSourceUnavailableError("stub outage", retry_after_seconds=60)
        return self.listings


def get_past_date(age_days):
    return get_utc_now().date() - timedelta(days=age_days)


def build_listing(price_cents, *, title=TITLE, age_days=5, item_id=None):
    return SoldListing(
        title=title, price_cents=price_cents, sold_on=get_past_date(age_days), item_id=item_id
    )


def build_listings(*prices_cents, title=TITLE):
    return [build_listing(price_cents, title=title) for price_cents in prices_cents]


def build_csv(*listings):
    rows = [f"{sale.title},{sale.price_cents / 100:.2f},{sale.sold_on}" for sale in listings]
    return "\n".join(["Title,Price,Date", *rows])


def store_feed_sales(*listings):
    insert_sales(None, StoredSource.FEED, listings)
    db.session.commit()


def import_csv(client, *listings):
    content = {"kind": "text", "text": build_csv(*listings)}
    return client.post("/sale-imports", json={"content": content}).json


def get_comps(client, card):
    return client.get("/comps", query_string={"cardId": card.id}).json


def get_counted_prices(client, card):
    return sorted(comp["soldPriceCents"] for comp in get_comps(client, card)["comps"])
