"""The `Identifier` protocol and its result."""

from dataclasses import dataclass, field
from typing import Any, Generic, Protocol, TypeVar

from flipstack.cards.attributes import Condition, GradingCompany, Sport

Value = TypeVar("Value")


@dataclass(frozen=True)
class Reading(Generic[Value]):
    """One field. `value` is None when nothing was read, which for a parallel means a base card."""

    value: Value | None = None
    confidence: float = 0.0
    alternatives: tuple[Value, ...] = ()


@dataclass(frozen=True)
class Grade:
    """`value` is None for a slab with no numeric grade, or with one that could not be read."""

    company: GradingCompany | None
    value: float | None
    cert_number: str
    confidence: float


@dataclass(frozen=True)
class ConditionEstimate:
    condition: Condition
    reason: str


@dataclass(frozen=True)
class Identification:
    player: Reading[str] = field(default_factory=Reading)
    year: Reading[int] = field(default_factory=Reading)
    set_name: Reading[str] = field(default_factory=Reading)
    card_number: Reading[str] = field(default_factory=Reading)
    parallel: Reading[str] = field(default_factory=Reading)
    sport: Reading[Sport] = field(default_factory=Reading)
    team: Reading[str] = field(default_factory=Reading)
    is_rookie: Reading[bool] = field(default_factory=Reading)
    print_run: Reading[int] = field(default_factory=Reading)
    grade: Grade | None = None
    condition: ConditionEstimate | None = None
    problem: str | None = None
    """Why the photos could not be read, in the seller's words."""

    @property
    def identity(self) -> list[Reading[Any]]:
        """The four fields that together name one card of one set."""
        return [self.player, self.year, self.set_name, self.card_number]

    @property
    def identity_confidence(self) -> float:
        return min(reading.confidence for reading in self.identity)

    @property
    def confidence(self) -> float:
        """The confidence of the least certain field that decides the card's price."""
        confidences = [self.identity_confidence, self.parallel.confidence]
        if self.grade:
            confidences.append(self.grade.confidence)
        return 0.0 if self.problem else min(confidences)


class Identifier(Protocol):
    def identify_card(self, front_image: bytes, back_image: bytes) -> Identification:
        """Identify one card from its two encoded images. Several threads call this at once.

        Raises TimeoutError when the work takes too long.
        """
        ...
