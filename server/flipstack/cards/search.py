"""Inventory search, which ignores case, accents, punctuation and word order."""

import re
import unicodedata

from sqlalchemy import ColumnElement

from flipstack.cards.models import Card


def split_search_words(text: str) -> list[str]:
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    # Apostrophes and periods join their word, so that "oneal" finds "O'Neal" and "cj" finds "C.J."
    joined_text = re.sub(r"[\u0300-\u036f'’.]", "", decomposed_text)
    return re.findall(r"[^\W_]+", joined_text)


def build_search_text(card: Card) -> str:
    parts = [card.player, card.set_name, card.parallel, card.card_number, card.team, card.title]
    words = split_search_words(" ".join([str(card.year or ""), *parts]))
    return " ".join(dict.fromkeys(words))


def build_search_conditions(query_text: str) -> list[ColumnElement[bool]]:
    return [Card.search_text.contains(word) for word in split_search_words(query_text)]
