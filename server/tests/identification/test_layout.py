from flipstack.identification.vision.layout import find_paragraph_starts
from tests.identification.card_text import create_line

SENTENCE = "He led the league in doubles and triples"


def test_stacked_lines_of_one_size_are_a_paragraph():
    lines = [create_line(SENTENCE, y=y) for y in (0.56, 0.5, 0.53)]

    assert find_paragraph_starts(lines) == [1, 1, 1]


def test_smaller_line_starts_its_own_paragraph():
    lines = [create_line(SENTENCE, y=0.5), create_line(SENTENCE, y=0.525, height=0.018)]

    assert find_paragraph_starts(lines) == [0, 1]


def test_short_line_below_a_paragraph_is_not_part_of_it():
    lines = [create_line(SENTENCE, y=0.5), create_line("No. 27", y=0.53)]

    assert find_paragraph_starts(lines) == [0, 1]
