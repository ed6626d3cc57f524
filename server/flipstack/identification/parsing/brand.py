"""Finds the brand from the manufacturer in the small print and from logos."""

import re
from dataclasses import dataclass
from functools import cached_property

from flipstack.hobby import vocabulary
from flipstack.hobby.vocabulary import Brand
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.line_kinds import join_legal_text, list_display_lines
from flipstack.identification.text import CardText, TextLine, compact_text

LOGO_WEIGHT = 1.0
LEGAL_TEXT_WEIGHT = 1.5
SUBSIDIARY_WEIGHT = 2.0
OTHER_MAKER_PENALTY = 3.0
MIN_LOGO_SCORE = 0.65
MIN_FUZZY_LOGO_LENGTH = 6
MIN_MISREAD_SIMILARITY = 60

# A year or a trademark sign beside a logo's word.
_LOGO_ANNOTATION = re.compile(r"^(19|20)?\d\d(\d\d)?|((19|20)?\d\d|tm)$")


@dataclass(frozen=True)
class BrandEvidence:
    """Compact text: the small print, and the display lines that may be logos."""

    legal_text: str
    front_logos: frozenset[str]
    back_logos: frozenset[str]

    @cached_property
    def logos(self) -> frozenset[str]:
        return self.front_logos | self.back_logos

    def has_logo(self, name: str) -> bool:
        """Stylised lettering can lose or change one letter of a long name."""
        key = compact_text(name)
        similar_logos = [logo for logo in self.logos if abs(len(logo) - len(key)) <= 1]
        is_long = len(key) >= MIN_FUZZY_LOGO_LENGTH
        return key in self.logos or (is_long and bool(lexicon.find_similar(key, similar_logos)))

    def has_misread_logo(self, name: str) -> bool:
        """Accept a reading as poor as "tepps", which only confirms what the small print says."""
        return bool(lexicon.find_similar(compact_text(name), self.logos, MIN_MISREAD_SIMILARITY))

    def mentions(self, phrase: str) -> bool:
        return lexicon.contains_similar(self.legal_text, phrase)


def collect_brand_evidence(text: CardText) -> BrandEvidence:
    logos = (_list_logos(side.lines) for side in (text.front, text.back))
    return BrandEvidence(join_legal_text(text.lines), *logos)


def _list_logos(all_lines: list[TextLine]) -> frozenset[str]:
    """Return each level display line, and each pair of adjacent ones."""
    lines = [
        line
        for line in list_display_lines(all_lines)
        if line.score >= MIN_LOGO_SCORE and (line.is_level or len(line.compact) > 3)
    ]
    logos = {line.compact for line in lines}
    logos |= {a.compact + b.compact for a in lines for b in lines if a.is_followed_by(b)}
    return frozenset(_LOGO_ANNOTATION.sub("", logo) for logo in logos)


def rank_brands(evidence: BrandEvidence, year: int | None) -> list[Brand]:
    """Order the brands that the card names. Bowman, which Topps owns, outranks Topps."""
    makers = {
        maker.name
        for maker in vocabulary.get_manufacturers()
        if any(map(evidence.mentions, maker.spellings))
    }
    implied_names = {
        entry.brand
        for entry in lexicon.get_default_brands()
        if entry.maker in makers
        and not evidence.has_logo(entry.maker)
        and (year or entry.last_year) <= entry.last_year
    }
    weights = {}
    for brand in vocabulary.get_brands():
        name = brand.term.name
        has_logo = any(map(evidence.has_logo, (name, *(line.set_name for line in brand.lines))))
        is_named = name in makers | implied_names or evidence.mentions(name)
        if not (has_logo or is_named) or (year and year + 1 < brand.first_year):
            continue
        owners = makers.intersection(brand.manufacturers)
        is_subsidiary = bool(owners - {name}) and (has_logo or name not in makers)
        weights[brand] = (
            LOGO_WEIGHT * has_logo
            + LEGAL_TEXT_WEIGHT * is_named
            + SUBSIDIARY_WEIGHT * is_subsidiary
            - OTHER_MAKER_PENALTY * (bool(makers) and not owners)
        )
    return sorted(weights, key=lambda brand: -weights[brand])
