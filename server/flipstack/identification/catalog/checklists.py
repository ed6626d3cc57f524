"""A checklist as read from a file, and the rules that both file formats share."""

import re
from dataclasses import dataclass, field

from flipstack.cards.attributes import Sport
from flipstack.hobby.text import normalize_text
from flipstack.identification.parsing.set_names import find_set_name

_RELEASE_NAME = re.compile(
    rf"(?:(?P<year>(?:19|20)\d\d)(?:[-/]\d\d(?:\d\d)?)?\s+)?(?P<set>.+?)"
    rf"(?:\s+(?P<sport>{'|'.join(Sport)}))?",
    re.IGNORECASE,
)
_BASE_SUBSET = re.compile(r"(base( set| cards)?|(base set )?series (\d|one|two))?")


class ChecklistError(Exception):
    """The file is not a valid checklist. The message names the location and the fix."""


@dataclass(frozen=True)
class Release:
    year: int
    set_name: str
    sport: Sport | None


@dataclass(frozen=True)
class ChecklistCard:
    card_number: str
    player: str
    team: str = ""
    is_rookie: bool = False


@dataclass(frozen=True)
class Checklist:
    release: Release
    is_base: bool
    cards: list[ChecklistCard] = field(default_factory=list)
    print_run_by_parallel: dict[str, int | None] = field(default_factory=dict)


def split_release_name(name: str) -> tuple[int | None, str, Sport | None]:
    """Split "1986-87 Fleer Basketball" into its first year, set and sport."""
    match = _RELEASE_NAME.fullmatch(" ".join(name.split()))
    if match is None:
        return None, "", None
    year = int(match["year"]) if match["year"] else None
    sport = Sport(match["sport"].lower()) if match["sport"] else None
    return year, find_set_name(match["set"]) or match["set"], sport


def is_base_subset(name: str) -> bool:
    return _BASE_SUBSET.fullmatch(normalize_text(name)) is not None
