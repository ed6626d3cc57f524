"""What a title must say, and may say, to describe one card. Built once for each card."""

import re
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import TYPE_CHECKING

from flipstack.hobby import vocabulary
from flipstack.hobby.text import fold_text, normalize_card_number
from flipstack.pricing.matching.lexicon import Kind, Phrase, collect_words, split_phrase
from flipstack.pricing.matching.players import PlayerProfile, build_player_profile
from flipstack.pricing.matching.title import ParsedTitle, parse_title
from flipstack.pricing.matching.wording import SEPARATOR

if TYPE_CHECKING:
    from flipstack.pricing.matching.identity import CardIdentity

# Autograph sets are numbered with a prefix ending in A and the player's initials: CPA-RA.
_AUTOGRAPH_NUMBER = re.compile(r"[a-z]+a-[a-z]+")
_OPTIONAL_WORDS = collect_words(vocabulary.get_optional_set_words())
_LETTERED_SET_WORDS = collect_words(vocabulary.get_lettered_set_words())
_CHROMIUM_WORDS = collect_words(vocabulary.get_chromium_words())
# Insert sets are short, so a higher number cannot be shared with one.
_MAX_INSERT_NUMBER = 50
_SEASON_SPORTS = ("basketball", "hockey", "soccer")
_NON_PRODUCT_KINDS = ("insert", "subset", "sport", "autograph", "relic")
_BASE_FINISHES = tuple(
    map(vocabulary.parse_term, vocabulary.load_data_file("brands")["base_finishes"])
)
_UNNUMBERED_PARALLELS = tuple(
    map(vocabulary.parse_term, vocabulary.get_listing_words("unnumbered_parallels"))
)
REGIONAL_EDITIONS = frozenset(vocabulary.get_listing_words("regional_editions"))
_BRANDS = {brand.term.name: brand for brand in vocabulary.get_brands()}


@dataclass(frozen=True, slots=True)
class SetProfile:
    words: frozenset[str]
    line_words: frozenset[str]
    # Words of the insert's name, and words in no vocabulary.
    insert_words: frozenset[str]
    # Words of a subset other than the brand's main one, such as Rookie Debut.
    subset_words: frozenset[str]
    # True also for an insert that is named after an older design, as in "Topps Chrome 1983".
    is_insert: bool
    # Words that a title with the card's lettered number may add or leave out.
    implied_words: frozenset[str]
    brands: frozenset[str]
    allowed_brands: frozenset[str]
    has_exclusive_line: bool
    is_chromium: bool
    has_numbered_base: bool


@dataclass(frozen=True, slots=True)
class CardProfile:
    player: PlayerProfile
    card_set: SetProfile
    year: int | None
    card_number: str
    # The number with its hyphens, as most titles have it, and its digits alone.
    printed_number: str
    number_digits: str
    has_high_number: bool
    parallel_keys: frozenset[str]
    # Words of the parallel's name that are in no vocabulary or name a regional edition.
    parallel_words: frozenset[str]
    print_run: int | None
    # True for a parallel that its product sells without a serial number, such as Prizm's Green.
    is_unnumbered_parallel: bool
    sport: str | None
    has_seasons: bool
    competitions: frozenset[str]
    # "autograph" and "relic", where the card is one.
    kinds: frozenset[Kind]
    has_autograph_number: bool
    known_words: frozenset[str]


@lru_cache(maxsize=1024)
def build_card_profile(card: "CardIdentity") -> CardProfile:
    set_text = parse_title(card.set_name)
    parallel_text = parse_title(card.parallel or "")
    printed_number = fold_text(card.card_number or "").lstrip("#")
    card_number = normalize_card_number(printed_number)
    player = build_player_profile(card.player)
    card_set = _build_set_profile(set_text, parallel_text, card_number, card.year)
    phrases = set_text.phrases + parallel_text.phrases
    parallel_keys = _get_parallel_keys(parallel_text)
    sport = (card.sport or "").lower()
    known_words = player.words | player.given_names | card_set.words | parallel_text.terms
    if card_set.is_insert:
        known_words |= {"insert"}
    return CardProfile(
        player=player,
        card_set=card_set,
        year=card.year,
        card_number=card_number,
        printed_number=printed_number,
        number_digits="-".join(re.findall(r"\d+", card_number)),
        has_high_number=card_number.isdigit() and int(card_number) > _MAX_INSERT_NUMBER,
        parallel_keys=parallel_keys,
        parallel_words=_get_unknown_words(parallel_text)
        | (REGIONAL_EDITIONS & parallel_text.terms),
        print_run=card.print_run or parallel_text.print_run,
        is_unnumbered_parallel=_is_unnumbered_parallel(parallel_keys, card_set),
        sport=sport if sport in vocabulary.get_sport_markers() else None,
        has_seasons=sport in _SEASON_SPORTS,
        competitions=_collect_keys(phrases, "sport").difference(vocabulary.get_sport_markers()),
        kinds=frozenset({phrase.kind for phrase in phrases} & {"autograph", "relic"}),
        has_autograph_number=bool(_AUTOGRAPH_NUMBER.fullmatch(printed_number)),
        known_words=known_words,
    )


def _build_set_profile(
    set_text: ParsedTitle, parallel_text: ParsedTitle, card_number: str, year: int | None
) -> SetProfile:
    set_phrases = set_text.phrases
    products = [phrase for phrase in set_phrases if phrase.kind == "product"]
    # Sellers and checklists put an insert's or a subset's name in either field.
    groups = [phrase for phrase in parallel_text.phrases if phrase.kind in ("insert", "subset")]
    line_words = _collect_keys(products, "product") | {
        word for phrase in set_phrases if phrase.kind == "parallel" for word in phrase.words
    }
    insert_words = _collect_keys(set_phrases + groups, "insert") | _get_unknown_words(set_text)
    insert_words -= _OPTIONAL_WORDS
    words = frozenset(set_text.terms).union(*[phrase.keys for phrase in groups])

    named_brands = {phrase.brand for phrase in products if phrase.brand}
    lines = [(names, owners) for names, owners in _get_line_owners().items() if names <= words]
    exclusive_owners = {
        owners[0] for names, owners in lines if len(owners) == 1 and names <= line_words
    }
    brands = named_brands | exclusive_owners
    if not brands:
        # Only its own words identify a set such as "Ultra", or one in no vocabulary.
        other_words = {
            word
            for phrase in set_phrases
            if phrase.kind in _NON_PRODUCT_KINDS
            for word in phrase.words
        }
        line_words |= frozenset(set_text.words) - other_words - _OPTIONAL_WORDS - {SEPARATOR}
        brands = {owner for _, owners in lines for owner in owners}
    makers = {maker for name in brands for maker in _BRANDS[name].manufacturers}
    # In "Panini Donruss", Panini is only the manufacturer.
    parents = {m for name in named_brands for m in _BRANDS[name].manufacturers if m != name}
    has_chrome_number = any(
        card_number.startswith(_BRANDS[name].chrome_number_prefixes) for name in named_brands
    )
    if has_chrome_number:
        words |= {"chrome"}
        line_words |= {"chrome"}
    # Sellers add or omit "Chrome" beside another chromium name, such as Sapphire or Finest.
    if words & (_CHROMIUM_WORDS - {"chrome"}):
        words |= {"chrome"}
        line_words -= {"chrome"}
    return SetProfile(
        words=words | (_get_base_finish_keys(words) - _get_parallel_keys(parallel_text)),
        line_words=line_words,
        insert_words=insert_words,
        subset_words=_collect_keys([p for p in set_phrases + groups if not p.brand], "subset"),
        is_insert=bool(insert_words) or any(other < (year or 0) - 1 for other in set_text.years),
        implied_words=_LETTERED_SET_WORDS | ({"chrome"} if has_chrome_number else set()),
        brands=frozenset(named_brands - parents or named_brands),
        allowed_brands=frozenset(brands | makers),
        has_exclusive_line=bool(exclusive_owners),
        is_chromium=not words.isdisjoint(_CHROMIUM_WORDS),
        has_numbered_base=any(
            line_words >= collect_words([line]) - _OPTIONAL_WORDS
            for line in vocabulary.get_numbered_lines()
        ),
    )


@cache
def _get_line_owners() -> dict[frozenset[str], list[str]]:
    """Map each line's words to the brands that have such a line: Optic is only Donruss's."""
    owners: dict[frozenset[str], list[str]] = {}
    for name, brand in _BRANDS.items():
        for line in brand.lines:
            if words := frozenset(split_phrase(line.term.name)) - _OPTIONAL_WORDS:
                owners.setdefault(words, []).append(name)
    return {words: sorted(set(names)) for words, names in owners.items()}


def _get_base_finish_keys(set_words: frozenset[str]) -> frozenset[str]:
    """Return the parallel keys that are true of a whole set: every Sapphire card is a refractor."""
    return frozenset(
        key
        for entry in _BASE_FINISHES
        if set_words.issuperset(split_phrase(entry.name))
        for finish in entry.aliases
        for key in _get_parallel_keys(parse_title(finish))
    )


def _is_unnumbered_parallel(parallel_keys: frozenset[str], card_set: SetProfile) -> bool:
    # An insert's parallels are numbered differently from the base set's.
    if not parallel_keys or card_set.is_insert:
        return False
    specific_keys = parallel_keys - card_set.words - {"prizm", "prizms", "refractor"}
    return any(
        specific_keys == _get_parallel_keys(parse_title(parallel))
        for entry in _UNNUMBERED_PARALLELS
        if card_set.words.issuperset(split_phrase(entry.name))
        for parallel in entry.aliases
    )


def _get_parallel_keys(parallel_text: ParsedTitle) -> frozenset[str]:
    phrases = parallel_text.phrases
    # "Prizm", "Mosaic" and "Tiffany" name products and parallels.
    keys = _collect_keys(phrases, "parallel") | _collect_keys(phrases, "product")
    if not keys and _collect_keys(phrases, "short_print"):
        return frozenset({"variation"})
    return keys


def _collect_keys(phrases: list[Phrase], kind: Kind) -> frozenset[str]:
    return frozenset(key for phrase in phrases if phrase.kind == kind for key in phrase.keys)


def _get_unknown_words(text: ParsedTitle) -> frozenset[str]:
    indexes = text.unknown_indexes + text.number_indexes
    return frozenset(text.words[index] for index in indexes) - {"none"}
