"""Keeps a seller's own sales as private comps."""

from uuid import UUID

from flipstack.database import db
from flipstack.pricing.interfaces import SoldListing
from flipstack.pricing.models import StoredSale, StoredSource
from flipstack.pricing.repricing import schedule_repricing
from flipstack.pricing.stored_sales import build_listing_values


def store_own_sale(user_id: UUID, sale_id: UUID, listing: SoldListing) -> None:
    """Insert or update the comp for the sale `sale_id`. The caller commits.

    `listing.price_cents` is the item price without shipping, and `listing.item_id` the listing id.
    """
    stored_sale = db.session.get(StoredSale, sale_id)
    if stored_sale is not None and stored_sale.listing == listing:
        return
    values = build_listing_values(listing)
    db.session.merge(
        StoredSale(id=sale_id, user_id=user_id, source=StoredSource.OWN_SALE, **values)
    )
    schedule_repricing(user_id, [listing.title])


def remove_own_sale(user_id: UUID, sale_id: UUID) -> None:
    """Delete the comp for a cancelled or refunded sale, if it has one. The caller commits."""
    stored_sale = db.session.get(StoredSale, sale_id)
    if stored_sale is not None and stored_sale.user_id == user_id:
        db.session.delete(stored_sale)
        schedule_repricing(user_id, [stored_sale.title])
