"""Recognised text with its position on the card: the input of every parser."""

import math
from dataclasses import dataclass, replace
from functools import cached_property, lru_cache

from flipstack.hobby.text import split_words

# Allows for an outline that follows the printed frame instead of the card's edge.
CARD_MARGIN = 0.15


@lru_cache(maxsize=16384)
def compact_text(text: str) -> str:
    """Return only the folded letters and digits of `text`, since OCR misplaces spaces."""
    return "".join(split_words(text))


@dataclass(frozen=True)
class TextLine:
    """Lengths are fractions of the card's long side. `x` and `y` locate the line's centre."""

    text: str
    score: float
    x: float
    y: float
    length: float
    height: float
    angle: float = 0.0
    """The reading direction, in radians clockwise from left-to-right."""
    is_table_cell: bool = False

    @cached_property
    def words(self) -> list[str]:
        return split_words(self.text)

    @cached_property
    def compact(self) -> str:
        return "".join(self.words)

    @property
    def is_level(self) -> bool:
        return math.cos(self.angle) > 0.7

    def measure_offset(self, other: "TextLine") -> tuple[float, float]:
        """Return how far `other`'s centre lies ahead of and below this line's centre."""
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        dx, dy = other.x - self.x, other.y - self.y
        return dx * cosine + dy * sine, dy * cosine - dx * sine

    def is_parallel_to(self, other: "TextLine") -> bool:
        return math.cos(self.angle - other.angle) > 0.9

    def contains(self, other: "TextLine") -> bool:
        """Return whether `other`'s centre is inside this line's box."""
        ahead, below = self.measure_offset(other)
        return abs(ahead) < self.length / 2 and abs(below) < self.height / 2

    def has_same_box(self, other: "TextLine") -> bool:
        has_same_length = 0.8 < self.length / other.length < 1.25
        return has_same_length and self.contains(other) and other.contains(self)

    def is_continued_by(self, other: "TextLine") -> bool:
        """Return whether `other` is the next word on this line, in the same type."""
        ahead, below = self.measure_offset(other)
        gap = ahead - (self.length + other.length) / 2
        is_same_size = 0.7 < other.height / self.height < 1.4
        is_adjacent = abs(below) < self.height / 3 and abs(gap) < self.height / 2
        return self.is_parallel_to(other) and is_same_size and is_adjacent

    def join(self, other: "TextLine") -> "TextLine":
        """Return this line extended by `other`, which continues it."""
        length = self.measure_offset(other)[0] + (self.length + other.length) / 2
        shift = (length - self.length) / 2
        return replace(
            self,
            text=f"{self.text} {other.text}",
            score=min(self.score, other.score),
            x=self.x + shift * math.cos(self.angle),
            y=self.y + shift * math.sin(self.angle),
            length=length,
        )

    def is_followed_by(self, other: "TextLine") -> bool:
        """Return whether `other` is next in reading order: just ahead, or just below."""
        ahead, below = self.measure_offset(other)
        height = (self.height + other.height) / 2
        reach = (self.length + other.length) / 2
        is_ahead = abs(below) < height / 2 and reach - height < ahead < reach + 1.5 * height
        is_below = height / 2 <= below < 1.6 * height and abs(ahead) < reach
        return self.is_parallel_to(other) and (is_ahead or is_below)


@dataclass(frozen=True)
class SideText:
    all_lines: tuple[TextLine, ...]
    """Includes text around the card, such as a slab's label."""
    width: float
    height: float

    @cached_property
    def lines(self) -> list[TextLine]:
        """The lines on the card itself, from top to bottom."""
        return [
            line
            for line in sorted(self.all_lines, key=lambda line: line.y)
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
