"""Keeps a seller's own sales as private comps."""

from collections.abc import Mapping
from uuid import UUID

from flipstack.database import db
from flipstack.pricing.interfaces import SoldListing
from flipstack.pricing.models import StoredSale, StoredSource
from flipstack.pricing.repricing import schedule_repricing
from flipstack.pricing.stored_sales import build_listing_values


def update_own_sales(user_id: UUID, listings_by_sale_id: Mapping[UUID, SoldListing | None]) -> None:
    """Insert or update each sale's comp, or delete it when its listing is None. The caller commits.

    A listing's `price_cents` is the item price without shipping, and its `item_id` the listing id.
    """
    changed_titles = set()
    for sale_id, listing in listings_by_sale_id.items():
        stored_sale = db.session.get(StoredSale, sale_id)
        if listing is None:
            if stored_sale is not None and stored_sale.user_id == user_id:
                db.session.delete(stored_sale)
                changed_titles.add(stored_sale.title)
        elif stored_sale is None or stored_sale.listing != listing:
            values = build_listing_values(listing)
            db.session.merge(
                StoredSale(id=sale_id, user_id=user_id, source=StoredSource.OWN_SALE, **values)
            )
            changed_titles.add(listing.title)
    if changed_titles:
        schedule_repricing(user_id, changed_titles)
