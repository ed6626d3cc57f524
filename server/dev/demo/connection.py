"""The demo account's eBay connection."""

from dev.ebay import connect_seller, get_fake_ebay
from dev.fake_ebay.api.oauth import DEFAULT_USERNAME
from flipstack.accounts.models import User


def connect_demo_seller(user: User) -> None:
    """Each account gets its own seller, so that its listings and orders are its own."""
    connect_seller(user, get_fake_ebay(), f"{DEFAULT_USERNAME}_{user.id.hex[:6]}")
