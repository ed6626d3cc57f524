"""The intermediate form that every layout's reader produces."""

import re
from dataclasses import dataclass

from flipstack.pricing.importing.types import ImportSource
from flipstack.pricing.interfaces import SaleFormat

ASKING_PRICE_REASON = "It sold by best offer, and only the asking price is shown."


@dataclass(frozen=True, slots=True)
class SaleRecord:
    """A sale's fields as text, as a layout's reader found them and before they are checked."""

    line_number: int
    title: str
    price_text: str
    date_text: str
    source: ImportSource
    currency: str = ""
    item_id: str | None = None
    sale_format: SaleFormat | None = None
    # Set when the layout itself shows that the record cannot be counted.
    skip_reason: str | None = None


class RowError(Exception):
    """One record is skipped. The message is shown to the seller."""


def quote_value(text: str) -> str:
    """Return the start of `text` in quotation marks, for a message."""
    visible = clean_text(text[:200])
    return f"“{visible}”" if len(visible) <= 40 else f"“{visible[:39]}…”"


def clean_text(text: str) -> str:
    """Collapse white space, and drop characters such as NUL that cannot be stored or shown."""
    collapsed = " ".join(text.split())
    return collapsed if collapsed.isprintable() else "".join(filter(str.isprintable, collapsed))


def split_blocks(lines: list[str], first_line: re.Pattern[str]) -> list[tuple[int, list[str]]]:
    """Group the non-empty lines into blocks that start at a match, with each one's line number."""
    blocks: list[tuple[int, list[str]]] = []
    for line_number, line in enumerate(map(clean_text, lines), start=1):
        if first_line.match(line):
            blocks.append((line_number, [line]))
        elif line and blocks:
            blocks[-1][1].append(line)
    return blocks
