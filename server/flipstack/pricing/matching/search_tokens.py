"""Tokens for finding a card's candidate sales through a containment index."""

from flipstack.hobby.text import normalize_card_number
from flipstack.pricing.matching.identity import CardIdentity
from flipstack.pricing.matching.players import split_names
from flipstack.pricing.matching.title import parse_title
from flipstack.pricing.matching.wording import SEPARATOR

_NO_YEAR_TOKEN = "year:none"


def get_title_tokens(title: str) -> list[str]:
    """Return the distinct tokens to store with a sale, including expanded abbreviations."""
    parsed = parse_title(title)
    number_tokens = map(_format_number_token, parsed.card_numbers)
    year_tokens = [_format_year_token(year) for year in parsed.years] or [_NO_YEAR_TOKEN]
    if not parsed.has_season:
        year_tokens += map(_format_calendar_year_token, parsed.years)
    return sorted(parsed.terms.union(number_tokens, year_tokens) - {SEPARATOR})


def get_search_keywords(card: CardIdentity) -> list[str]:
    """Return the surname and the product line's words, or nothing for a card without a player."""
    profile = card.profile
    if not profile.player.surname:
        return []
    card_set = profile.card_set
    return sorted({profile.player.surname} | (card_set.line_words - card_set.implied_words))


def get_token_sets(card: CardIdentity) -> list[list[str]]:
    """Return lists of tokens. Every title that matches `card` has all tokens of one of them."""
    profile = card.profile
    if not profile.player.surname:
        return []
    token_sets = [get_search_keywords(card)]
    # With these two, a title may misspell the surname or omit the product line.
    if profile.player.first_name and profile.card_number:
        token_sets.append([profile.player.first_name, _format_number_token(profile.card_number)])
    return token_sets


def get_name_tokens(player: str) -> list[str]:
    """Return the first name and the surname. Each of a card's token sets has one of them."""
    names = split_names(player)
    return names[:1] + names[-1:]


def get_year_tokens(card: CardIdentity) -> list[str]:
    """Return tokens of which every matching title has one, or nothing for a card without a year."""
    if not card.year:
        return []
    tokens = [_format_year_token(card.year), _NO_YEAR_TOKEN]
    # Sellers also name a season by its second year.
    if card.profile.has_seasons:
        tokens.append(_format_calendar_year_token(card.year + 1))
    return tokens


def _format_number_token(card_number: str) -> str:
    return f"#{normalize_card_number(card_number)}"


def _format_year_token(year: int) -> str:
    return f"year:{year}"


def _format_calendar_year_token(year: int) -> str:
    return f"calendar-year:{year}"
