"""Typed access to the vocabulary files in `data/`. Each file is read once."""

import tomllib
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Any


@dataclass(frozen=True)
class Term:
    """A name as it is displayed, and its other spellings."""

    name: str
    aliases: tuple[str, ...] = ()

    @property
    def spellings(self) -> tuple[str, ...]:
        return (self.name, *self.aliases)


@dataclass(frozen=True)
class ProductLine:
    """A brand's product. A common word names the product only beside its brand."""

    term: Term
    set_name: str
    is_common_word: bool


@dataclass(frozen=True)
class Brand:
    """A brand, which is also the name of its flagship set. The latest manufacturer is first."""

    term: Term
    manufacturers: tuple[str, ...]
    first_year: int
    lines: tuple[ProductLine, ...]
    subsets: tuple[str, ...]
    chrome_number_prefixes: tuple[str, ...]


@dataclass(frozen=True)
class Parallels:
    colors: tuple[Term, ...]
    finishes: tuple[Term, ...]
    patterns: tuple[Term, ...]
    variations: tuple[Term, ...]
    short_prints: tuple[Term, ...]
    named: tuple[Term, ...]


@dataclass(frozen=True)
class Team:
    """`location` is empty for a club known by one name; `sport` is None for a college."""

    location: str
    nickname: Term
    sport: str | None

    @property
    def name(self) -> str:
        return f"{self.location} {self.nickname.name}".strip()


@dataclass(frozen=True)
class Grader:
    """A grading company. A code that is a common word names it only beside a grade."""

    code: str
    name: str
    aliases: tuple[str, ...]
    is_common_word: bool


def parse_term(entry: str) -> Term:
    """Parse a "Name|alias|alias" entry."""
    name, *aliases = entry.split("|")
    return Term(name, tuple(aliases))


@cache
def load_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((files("flipstack.hobby") / "data" / f"{name}.toml").read_text("utf-8"))


@cache
def _load_terms(file_name: str, key: str) -> tuple[Term, ...]:
    return tuple(map(parse_term, load_data_file(file_name)[key]))


def get_manufacturers() -> tuple[Term, ...]:
    return _load_terms("brands", "manufacturers")


def get_chromium_words() -> tuple[Term, ...]:
    return _load_terms("brands", "chromium_words")


def get_optional_set_words() -> tuple[Term, ...]:
    return _load_terms("brands", "optional_set_words")


def get_lettered_set_words() -> tuple[Term, ...]:
    return _load_terms("brands", "lettered_set_words")


def get_promotional_lines() -> tuple[Term, ...]:
    return _load_terms("brands", "promotional_lines")


def get_numbered_lines() -> tuple[Term, ...]:
    return _load_terms("brands", "numbered_lines")


@cache
def get_brands() -> tuple[Brand, ...]:
    return tuple(map(_build_brand, load_data_file("brands")["brands"]))


def _build_brand(entry: dict[str, Any]) -> Brand:
    brand = parse_term(entry["name"])
    lines = tuple(
        ProductLine(line, f"{brand.name} {line.name}", is_common_word=key == "common_lines")
        for key in ("lines", "common_lines")
        for line in map(parse_term, entry.get(key, []))
    )
    return Brand(
        term=brand,
        manufacturers=tuple(entry["makers"]),
        first_year=entry["first_year"],
        lines=lines,
        subsets=tuple(entry.get("subsets", [])),
        chrome_number_prefixes=tuple(entry.get("chrome_number_prefixes", [])),
    )


@cache
def get_set_names() -> tuple[str, ...]:
    """Return every known set's display name, such as "Topps" and "Topps Chrome Update"."""
    return tuple(
        name
        for brand in get_brands()
        for name in (brand.term.name, *(line.set_name for line in brand.lines))
    )


@cache
def get_parallels() -> Parallels:
    return Parallels(**{key: _load_terms("parallels", key) for key in load_data_file("parallels")})


def get_subsets() -> tuple[Term, ...]:
    """Return named parts of base sets, such as "Rated Rookie" and "Young Guns"."""
    return _load_terms("inserts", "subsets")


def get_inserts() -> tuple[Term, ...]:
    return _load_terms("inserts", "inserts")


@cache
def get_sport_markers() -> dict[str, tuple[str, ...]]:
    """Return, for each sport, the words that name it or its leagues."""
    return {
        name: tuple(sport["markers"]) for name, sport in load_data_file("teams")["sports"].items()
    }


def get_soccer_competitions() -> tuple[Term, ...]:
    return _load_terms("teams", "soccer_competitions")


@cache
def get_teams() -> tuple[Team, ...]:
    """Return professional teams, then college teams."""
    data = load_data_file("teams")
    entries = [(name, team) for name, sport in data["sports"].items() for team in sport["teams"]]
    entries += [(None, team) for team in data["colleges"]]
    return tuple(_build_team(entry, sport) for sport, entry in entries)


def _build_team(entry: str, sport: str | None) -> Team:
    location, _, nickname = entry.rpartition(":")
    return Team(location, parse_term(nickname), sport)


@cache
def get_graders() -> tuple[Grader, ...]:
    return tuple(
        Grader(
            code=entry["code"],
            name=entry["name"],
            aliases=tuple(entry.get("aliases", [])),
            is_common_word=entry.get("is_common_word", False),
        )
        for entry in load_data_file("graders")["graders"]
    )


def get_name_suffixes() -> tuple[Term, ...]:
    return _load_terms("names", "suffixes")


def get_given_names() -> tuple[Term, ...]:
    """Return groups of given names that stand for each other, such as Michael and Mike."""
    return _load_terms("names", "given_names")


def get_player_nicknames() -> tuple[Term, ...]:
    return _load_terms("names", "nicknames")


def get_listing_words(group: str) -> tuple[str, ...]:
    """Return one group of the phrases that sellers use in listing titles, such as "reprint"."""
    return tuple(load_data_file("listing_words")[group])
