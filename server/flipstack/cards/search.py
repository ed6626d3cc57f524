"""Inventory search, which ignores case, accents, punctuation and word order."""

import re
import unicodedata

from sqlalchemy import ColumnElement

from flipstack.cards.models import Card

# An index entry holds 2,700 bytes. Only characters that normalisation expands can exceed this.
MAX_SEARCH_TEXT_LENGTH = 500


def split_search_words(text: str) -> list[str]:
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    # Apostrophes and periods join their word, so that "oneal" finds "O'Neal" and "cj" finds "C.J."
    joined_text = re.sub(r"[\u0300-\u036f'’.]", "", decomposed_text)
    return re.findall(r"[^\W_]+", joined_text)


def build_search_text(card: Card) -> str:
    parts = [card.player, card.set_name, card.parallel, card.card_number, card.team, card.title]
    words = split_search_words(" ".join([str(card.year or ""), *parts]))
    return " ".join(dict.fromkeys(words))[:MAX_SEARCH_TEXT_LENGTH]


def build_search_conditions(query_text: str) -> list[ColumnElement[bool]]:
    # A word has only letters and digits, so it needs no escaping.
    return [Card.search_text.like(f"%{word}%") for word in split_search_words(query_text)]
