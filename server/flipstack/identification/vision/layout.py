"""What the shapes of detected boxes show before any of them is recognised."""

from itertools import combinations

import numpy as np

from flipstack.identification.text import TextLine
from flipstack.identification.vision.geometry import Quad, measure_quad

MIN_VERTICAL_ASPECT_RATIO = 1.5
MIN_TABLE_COLUMN_COUNT = 4
MAX_CELL_ELONGATION = 7
MIN_PROSE_ELONGATION = 8
MAX_SIZE_DEVIATION = 0.25
# The columns that hold the season and the team.
LEADING_COLUMN_COUNT = 2


def get_elongation(box: Quad) -> float:
    """Return the long side over the short side, which is proportional to the character count."""
    width, height = measure_quad(box)
    return max(width, height) / min(width, height)


def is_vertical(box: Quad) -> bool:
    width, height = measure_quad(box)
    return height > width * MIN_VERTICAL_ASPECT_RATIO


def find_table_cells(lines: list[TextLine]) -> tuple[list[bool], list[bool]]:
    """Return which lines are cells of a table, and which of those are plain figures to skip."""
    if not lines:
        return [], []
    x, y, length, height = np.array([(b.x, b.y, b.length, b.height) for b in lines]).T
    dx, dy = x - x[:, np.newaxis], y - y[:, np.newaxis]
    size = height[:, np.newaxis]
    is_similar = np.abs(np.log(height / size)) < 0.4
    is_in_row = is_similar & (np.abs(dy) < size * 0.4)
    is_in_column = is_similar & (np.abs(dx) < (length + length[:, np.newaxis]) / 2) & ~is_in_row
    has_cell_above = (is_in_column & (dy < 0) & (dy > -2 * size)).any(axis=1)
    has_cell_below = (is_in_column & (dy > 0) & (dy < 2 * size)).any(axis=1)
    is_stacked = (has_cell_above | has_cell_below) & (length < height * MAX_CELL_ELONGATION)
    is_cell = is_stacked & ((is_in_row & is_stacked).sum(axis=1) >= MIN_TABLE_COLUMN_COUNT)
    column_index = (is_in_row & (dx < 0)).sum(axis=1)
    has_table_above = (is_in_column & is_cell & (dy < 0) & (dy > -2 * size)).any(axis=1)
    is_figure = is_cell & has_table_above & (column_index >= LEADING_COLUMN_COUNT)
    return is_cell.tolist(), is_figure.tolist()


def find_paragraph_starts(lines: list[TextLine]) -> list[int]:
    """Return, for each line, the index of the first line of its paragraph."""
    start_indexes = list(range(len(lines)))
    long_indexes = sorted(
        (i for i, line in enumerate(lines) if line.length > MIN_PROSE_ELONGATION * line.height),
        key=lambda index: lines[index].y,
    )
    for above, below in combinations(long_indexes, 2):
        has_same_size = abs(np.log(lines[above].height / lines[below].height)) < MAX_SIZE_DEVIATION
        if has_same_size and lines[above].is_followed_by(lines[below]):
            start_indexes[below] = start_indexes[above]
    return start_indexes
