"""Parse a listing's title into fields, independently of any card."""

from dataclasses import dataclass
from string import ascii_lowercase, digits

from flipstack.hobby.text import fold_text
from flipstack.pricing.matching import numbers
from flipstack.pricing.matching.grades import Grade, extract_grades, has_anonymous_grade
from flipstack.pricing.matching.lexicon import Phrase
from flipstack.pricing.matching.wording import SEPARATOR, build_ascii_filter, scan_words

_KEEP_WORDS = build_ascii_filter(ascii_lowercase + digits + SEPARATOR)
_COUNT_WORDS = frozenset({"two", "three", "four", "five"})


@dataclass(slots=True)
class ParsedTitle:
    """A title's fields. `words` is the text that remains once the other fields are removed.

    It ends with `SEPARATOR`, so that every word has a next one. `terms` holds those words and the
    canonical keys of the phrases among them.
    """

    years: list[int]
    has_season: bool
    # Set only when the title has several years.
    latest_set_year: int | None
    card_numbers: list[str]
    print_run: int | None
    grades: list[Grade]
    has_quantity: bool
    has_conjunction: bool
    # `words` with their punctuation.
    text: str
    words: list[str]
    phrases: list[Phrase]
    # Indexes of the words in no vocabulary: those of letters only, and those with a digit.
    unknown_indexes: list[int]
    number_indexes: list[int]
    terms: set[str]


def parse_title(title: str) -> ParsedTitle:
    folded = fold_text(title.replace("🔟", "10")).replace(" and ", " & ").replace(SEPARATOR, " ")
    years, has_season, text = numbers.extract_years(folded)
    grades, names_grader, text = extract_grades(text)
    print_run, text = numbers.extract_print_run(text)
    card_numbers, text = numbers.extract_card_numbers(text)
    words = text.encode().translate(_KEEP_WORDS).decode().split()
    words.append(SEPARATOR)
    phrases, unknown_indexes, number_indexes = scan_words(words)

    has_conjunction = "&" in text or "/" in text
    has_quantity = words[0] in _COUNT_WORDS or numbers.has_addition(text)
    # Most titles have no number left by now.
    if number_indexes:
        has_quantity |= numbers.has_count(text)
        if not names_grader and has_anonymous_grade(text):
            grades.append(Grade(grader=None, value=None))

    terms = set(words)
    for phrase in phrases:
        terms |= phrase.keys
    # Only chromium cards have refractors, so sellers leave "Chrome" out.
    if "refractor" in terms:
        terms.add("chrome")
    return ParsedTitle(
        years=years,
        has_season=has_season,
        latest_set_year=numbers.find_latest_set_year(folded) if len(years) > 1 else None,
        card_numbers=card_numbers,
        print_run=print_run,
        grades=grades,
        has_quantity=has_quantity,
        has_conjunction=has_conjunction,
        text=text,
        words=words,
        phrases=phrases,
        unknown_indexes=unknown_indexes,
        number_indexes=number_indexes,
        terms=terms,
    )
