"""Builds the positioned text of fictional cards."""

from flipstack.identification.parsing.card import parse_card
from flipstack.identification.parsing.parallel import Appearance
from flipstack.identification.text import CardText, SideText, TextLine

CARD_WIDTH = 0.71
WHITE_BORDER = Appearance("White")


def create_line(text, x=0.35, y=0.5, height=0.03, score=0.99, **attributes):
    length = min(0.65, len(text) * height * 0.45)
    return TextLine(text, score, x, y, length, height, **attributes)


def create_small_print(*texts):
    return [create_line(text, y=0.9 + 0.02 * row, height=0.018) for row, text in enumerate(texts)]


def create_statistics(*seasons):
    rows = [("YEAR", "G", "A", "PTS"), *((season, "71", "24", "58") for season in seasons)]
    return [
        create_line(cell, 0.1 + 0.15 * column, 0.5 + 0.03 * row, 0.025, is_table_cell=True)
        for row, cells in enumerate(rows)
        for column, cell in enumerate(cells)
    ]


def create_label(left_rows, right_rows):
    """Lay out a slab's label above the card, with a left and a right column."""
    lines = []
    for row, text in enumerate(left_rows):
        length = len(text) * 0.02
        lines.append(TextLine(text, 0.99, length / 2, -0.4 + 0.045 * row, length, 0.045))
    return lines + [
        create_line(text, 0.68, -0.4 + 0.045 * row, 0.045) for row, text in enumerate(right_rows)
    ]


def parse_lines(front=(), back=(), appearance=WHITE_BORDER):
    sides = (SideText(tuple(lines), CARD_WIDTH, 1.0) for lines in (front, back))
    return parse_card(CardText(*sides), appearance)
