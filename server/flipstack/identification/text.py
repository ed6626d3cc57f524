"""Recognised text with its position on the card: the input of every parser."""

import math
import re
import unicodedata
from dataclasses import dataclass
from functools import cached_property

# Allows for an outline that follows the printed frame instead of the card's edge.
CARD_MARGIN = 0.1


def fold_text(text: str) -> str:
    """Return `text` in upper case without accents."""
    decomposed = unicodedata.normalize("NFD", text.replace("’", "'").replace("–", "-"))
    return "".join(char for char in decomposed if not unicodedata.combining(char)).upper()


def compact_text(text: str) -> str:
    """Return only the folded letters and digits of `text`, since OCR misplaces spaces."""
    return re.sub(r"[^A-Z0-9]", "", fold_text(text))


@dataclass(frozen=True)
class TextLine:
    """Lengths are fractions of the card's long side, from the upright card's top-left corner."""

    text: str
    score: float
    x: float
    y: float
    length: float
    height: float
    angle: float = 0.0
    """The reading direction, in radians clockwise from left-to-right."""

    @cached_property
    def folded(self) -> str:
        return fold_text(self.text)

    @cached_property
    def compact(self) -> str:
        return compact_text(self.text)

    def measure_offset(self, other: "TextLine") -> tuple[float, float]:
        """Return how far `other`'s centre lies ahead of and below this line's centre."""
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        dx, dy = other.x - self.x, other.y - self.y
        return dx * cosine + dy * sine, dy * cosine - dx * sine

    def is_parallel_to(self, other: "TextLine") -> bool:
        return math.cos(self.angle - other.angle) > 0.9

    def overlaps(self, other: "TextLine") -> bool:
        """Return whether `other`'s centre is inside this line's box."""
        ahead, below = self.measure_offset(other)
        return abs(ahead) < self.length / 2 and abs(below) < self.height / 2


@dataclass(frozen=True)
class SideText:
    all_lines: tuple[TextLine, ...]
    """Includes text around the card, such as a slab's label."""
    width: float
    height: float

    @cached_property
    def lines(self) -> list[TextLine]:
        """The lines on the card itself."""
        return [
            line
            for line in self.all_lines
            if -CARD_MARGIN < line.x < self.width + CARD_MARGIN
            and -CARD_MARGIN < line.y < self.height + CARD_MARGIN
        ]


@dataclass(frozen=True)
class CardText:
    front: SideText
    back: SideText

    @property
    def lines(self) -> list[TextLine]:
        return self.front.lines + self.back.lines
