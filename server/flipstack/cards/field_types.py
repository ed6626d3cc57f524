"""Validated types for the fields that a seller edits."""

import re
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from flipstack.cards.drafts import MAX_TITLE_LENGTH
from flipstack.database import get_utc_now

MIN_YEAR = 1900

# eBay refuses angle brackets, control characters and emoji in listing text.
_FORBIDDEN_CHARACTERS = re.compile(
    "[<>\x00-\x1f\x7f-\x9f\u200b-\u200f\u2600-\u27bf\u2b00-\u2bff\ufe0f\U00010000-\U0010ffff]"
)


def clean_listing_text(text: str) -> str:
    return " ".join(_FORBIDDEN_CHARACTERS.sub(" ", text).split())


def _validate_title(title: str) -> str:
    if not 1 <= len(title) <= MAX_TITLE_LENGTH:
        raise ValueError(f"The title needs 1 to {MAX_TITLE_LENGTH} characters.")
    return title


def _validate_year(year: int) -> int:
    current_year = get_utc_now().year
    if not MIN_YEAR <= year <= current_year:
        raise ValueError(f"Enter a year from {MIN_YEAR} to {current_year}.")
    return year


_Cleaned = AfterValidator(clean_listing_text)

Title = Annotated[str, _Cleaned, AfterValidator(_validate_title)]
Name = Annotated[str, Field(max_length=80), _Cleaned]
SetName = Annotated[str, Field(max_length=70), _Cleaned]
Parallel = Annotated[Name, AfterValidator(lambda name: "" if name.lower() == "base" else name)]
CardNumber = Annotated[
    str, Field(max_length=20), _Cleaned, AfterValidator(lambda number: number.lstrip("# "))
]
CertNumber = Annotated[str, Field(max_length=30), _Cleaned]
Year = Annotated[int, AfterValidator(_validate_year)]
PrintRun = Annotated[int, Field(ge=1, le=100_000)]
GradeValue = Annotated[float, Field(ge=1, le=10, multiple_of=0.5)]
AuctionDays = Literal[1, 3, 5, 7, 10]
