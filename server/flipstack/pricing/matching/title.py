"""Parse a listing's title into fields, independently of any card."""

from dataclasses import dataclass
from string import ascii_lowercase, digits

from flipstack.hobby.text import fold_text
from flipstack.pricing.matching import numbers
from flipstack.pricing.matching.grades import Grade, extract_grades
from flipstack.pricing.matching.wording import SEPARATOR, Wording, build_ascii_filter, scan_words

_KEEP_WORDS = build_ascii_filter(ascii_lowercase + digits + SEPARATOR)


@dataclass(slots=True)
class ParsedTitle:
    """A title's fields. `words` is the text that remains once the other fields are removed.

    `terms` holds those words and the canonical keys of the phrases among them.
    """

    years: list[int]
    has_season: bool
    card_numbers: list[str]
    print_run: int | None
    grades: list[Grade]
    has_quantity: bool
    has_conjunction: bool
    words: tuple[str, ...]
    wording: Wording
    terms: set[str]


def parse_title(title: str) -> ParsedTitle:
    text = fold_text(title).replace(" and ", " & ").replace(SEPARATOR, " ")
    years, has_season, text = numbers.extract_years(text)
    grades, text = extract_grades(text)
    print_run, text = numbers.extract_print_run(text)
    card_numbers, text = numbers.extract_card_numbers(text)
    words = tuple(text.encode().translate(_KEEP_WORDS).decode().split())
    wording = scan_words(words)
    terms = set(words)
    for phrase in wording.phrases:
        terms |= phrase.keys
    # Only chromium cards have refractors, so sellers leave "Chrome" out.
    if "refractor" in terms:
        terms.add("chrome")
    return ParsedTitle(
        years=years,
        has_season=has_season,
        card_numbers=card_numbers,
        print_run=print_run,
        grades=grades,
        has_quantity=numbers.has_quantity(text),
        has_conjunction="&" in text,
        words=words,
        wording=wording,
        terms=terms,
    )
