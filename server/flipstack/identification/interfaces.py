"""The `Identifier` protocol and its result."""

from dataclasses import dataclass, field
from typing import Protocol


@dataclass(frozen=True)
class Identification:
    """What was read from one card. An unread field is None."""

    confidence: float
    player: str | None = None
    year: int | None = None
    set_name: str | None = None
    card_number: str | None = None
    parallel: str | None = None
    sport: str | None = None
    team: str | None = None
    is_rookie: bool = False
    print_run: int | None = None
    condition: str | None = None
    field_confidences: dict[str, float] = field(default_factory=dict)


class Identifier(Protocol):
    def identify_card(self, front_image: bytes, back_image: bytes) -> Identification:
        """Identify one card from its two encoded images. Called from several threads at once."""
        ...
