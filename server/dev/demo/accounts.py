"""The kinds of account that the dev server can create."""

from collections.abc import Callable

from dev.demo.cards import add_draft_cards, add_large_batch
from dev.demo.connection import connect_demo_seller
from dev.demo.listings import add_demo_listings
from dev.demo.sales import add_demo_sales
from flipstack.accounts.models import User

DEMO_EMAIL = "demo@example.com"

# Each function adds one domain's data to the account, and commits.
POPULATORS_BY_PROFILE: dict[str, list[Callable[[User], None]]] = {
    "empty": [],
    "drafts": [add_draft_cards],
    "demo": [add_draft_cards, connect_demo_seller, add_demo_listings, add_demo_sales],
    "volume": [add_large_batch],
}
