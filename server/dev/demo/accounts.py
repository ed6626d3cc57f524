"""The kinds of account that the dev server can create."""

from collections.abc import Callable

from dev.demo.cards import add_draft_cards, add_large_batch
from flipstack.accounts.models import User

DEMO_EMAIL = "demo@example.com"

# Each function adds one domain's data to the account, and commits.
POPULATORS_BY_PROFILE: dict[str, list[Callable[[User], None]]] = {
    "empty": [],
    "demo": [add_draft_cards],
    "volume": [add_large_batch],
}
