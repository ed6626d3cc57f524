"""The matcher's input."""

from dataclasses import dataclass
from functools import cached_property

from flipstack.pricing.matching.profile import CardProfile, build_card_profile


@dataclass(frozen=True)
class CardIdentity:
    """The card to price. `year` is a season's first year; `parallel` is None for a base card."""

    player: str
    year: int | None
    set_name: str
    card_number: str | None = None
    parallel: str | None = None
    sport: str | None = None
    print_run: int | None = None

    @cached_property
    def profile(self) -> CardProfile:
        """Kept on the instance, so that the card is not hashed again for every title."""
        return build_card_profile(self)
