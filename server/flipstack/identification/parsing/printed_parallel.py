"""Finds the words that a card prints to mark itself as a parallel."""

from functools import cache
from string import digits

from flipstack.hobby import vocabulary
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.line_kinds import list_display_lines
from flipstack.identification.text import CardText, compact_text

DEFAULT_MARKER = "Refractor"
MIN_NAME_SIMILARITY = 88
MIN_EXPECTED_NAME_SIMILARITY = 70


def find_printed_name(text: CardText, set_name: str, expected_names: list[str]) -> str | None:
    """Return a parallel's name that is printed as a line of its own.

    Foil lettering is hard to read, so a poor reading suffices for the set's `expected_names`.
    Those of one word are excluded, since "Green" is more often a surname or a city.
    """
    keys = [line.compact.rstrip(digits) for line in list_display_lines(text.lines)]
    searches = (
        (_get_name_by_key(), MIN_NAME_SIMILARITY),
        (
            {compact_text(name): name for name in expected_names if " " in name},
            MIN_EXPECTED_NAME_SIMILARITY,
        ),
    )
    for name_by_key, min_similarity in searches:
        for key in keys:
            match = lexicon.find_similar(key, name_by_key, min_similarity)
            if match and match not in compact_text(f"{set_name} {DEFAULT_MARKER}"):
                return name_by_key[match].removeprefix(f"{set_name} ")
    return None


@cache
def _get_name_by_key() -> dict[str, str]:
    parallels = vocabulary.get_parallels()
    # A pattern of one word, such as Flash or Lightning, is more often a slogan or a team.
    names = [
        term.name
        for term in (*parallels.patterns, *parallels.named)
        if " " in term.name or term.name.lower().endswith("fractor")
    ]
    # The marker is listed so that it is not taken for a misread "Firefractor".
    names += [DEFAULT_MARKER, *lexicon.get_phrases("printed_parallels")]
    return {compact_text(name): name for name in names}


def has_marker(text: CardText, marker: str) -> bool:
    # On the front, "Prizm" is the product's logo.
    lines = text.lines if marker == DEFAULT_MARKER else text.back.lines
    keys = [line.compact for line in lines]
    return lexicon.find_similar(marker.lower(), keys) is not None
