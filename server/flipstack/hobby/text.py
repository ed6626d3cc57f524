"""Text normalisation shared by title matching and card identification."""

import re
import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent.
_LETTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "đ": "d", "ł": "l", "æ": "ae", "œ": "oe", "ð": "d", "þ": "th", "\u0131": "i"}
    | dict.fromkeys("’\u2018\u00b4", "'")
    | dict.fromkeys("–—−\u2010\u2011", "-")
    | dict.fromkeys("™®©", " ")
)
_COMBINING_MARK = re.compile("[\u0300-\u036f]")
_NON_ASCII = re.compile(r"[^\x00-\x7f]+")
_LEADING_ZEROS = re.compile(r"0(?<!\d0)0*(?=\d)")
_WORD = re.compile(r"[a-z0-9]+")
# A full stop between single letters, as in "C.J." and "O.P.C.".
_STOP_BETWEEN_INITIALS = re.compile(r"\.(?<=\b[a-z]\.)(?=[a-z]\b)")


def fold_text(text: str) -> str:
    """Return lower-case ASCII without accents, apostrophes or the full stops in initials."""
    folded = text.casefold()
    if not folded.isascii():
        folded = _NON_ASCII.sub(_transliterate_match, folded)
    if "." in folded:
        folded = _STOP_BETWEEN_INITIALS.sub("", folded)
    return folded.replace("'", "")


def _transliterate_match(match: re.Match[str]) -> str:
    decomposed = unicodedata.normalize("NFKD", match[0].translate(_LETTER_REPLACEMENTS))
    return _NON_ASCII.sub(" ", _COMBINING_MARK.sub("", decomposed)).lower()


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`: "Ja'Marr Acuña-Smith" gives jamarr, acuna, smith."""
    return _WORD.findall(fold_text(text))


def normalize_text(text: str) -> str:
    """Return the folded words of `text`, joined by single spaces."""
    return " ".join(split_words(text))


def normalize_card_number(card_number: str) -> str:
    """Return a comparable form of a card number: "#BCP-071" gives "bcp71"."""
    if card_number.isascii() and card_number.isdigit():
        return card_number.lstrip("0") or "0"
    return _LEADING_ZEROS.sub("", "".join(split_words(card_number)))
