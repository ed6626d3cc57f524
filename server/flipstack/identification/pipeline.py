"""Identifies one pair of photos: a first reading, then closer readings of what is uncertain."""

from concurrent.futures import Executor, ThreadPoolExecutor
from dataclasses import replace
from functools import cache

import cv2
import numpy as np

from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.interfaces import Identification
from flipstack.identification.parsing.card import parse_card
from flipstack.identification.parsing.parallel import Appearance
from flipstack.identification.settings import count_usable_cores
from flipstack.identification.text import CardText
from flipstack.identification.vision import readings
from flipstack.identification.vision.appearance import describe_appearance
from flipstack.identification.vision.condition import estimate_condition
from flipstack.identification.vision.geometry import Image, measure_quad, warp_quad
from flipstack.identification.vision.ocr_engine import OcrEngine
from flipstack.identification.vision.photo_quality import find_photo_problem
from flipstack.identification.vision.side_reader import SideReader

CARD_SIZE = (500, 700)
MAX_LINE_THREAD_COUNT = 4


class Pipeline:
    def __init__(self, engine: OcrEngine, side_executor: Executor, line_executor: Executor) -> None:
        self._engine = engine
        self._side_executor = side_executor
        self._line_executor = line_executor

    def identify_card(self, front_image: bytes, back_image: bytes) -> Identification:
        front, back = self._side_executor.map(self._open_side, (front_image, back_image))
        if readings.are_sides_swapped(front, back):
            front, back = back, front
        self._run_steps([readings.read_front], [readings.read_back], front, back)
        front_card, back_card = _straighten_card(front), _straighten_card(back)
        identification = self._read_card(front, back, describe_appearance(front_card, back_card))
        if identification.grade is None:
            measurable_card = front_card if front.has_outline else None
            condition = estimate_condition(measurable_card, identification.year.value)
            identification = replace(identification, condition=condition)
        if identification.identity_confidence < MIN_CONFIDENCE:
            problem = find_photo_problem(identification, front_card, back_card)
            identification = replace(identification, problem=problem)
        return identification

    def _open_side(self, encoded_image: bytes) -> SideReader:
        image = cv2.imdecode(np.frombuffer(encoded_image, np.uint8), cv2.IMREAD_COLOR)
        if image is None:
            raise ValueError("encoded_image is not a decodable image")
        return SideReader(self._engine, self._line_executor, image)

    def _read_card(
        self, front: SideReader, back: SideReader, appearance: Appearance
    ) -> Identification:
        identification = parse_card(CardText(front.get_text(), back.get_text()), appearance)
        self._run_steps(*readings.choose_closer_readings(identification), front, back)
        return parse_card(CardText(front.get_text(), back.get_text()), appearance)

    def _run_steps(
        self,
        front_steps: list[readings.Step],
        back_steps: list[readings.Step],
        front: SideReader,
        back: SideReader,
    ) -> None:
        list(self._side_executor.map(_run_in_order, (front_steps, back_steps), (front, back)))


def _run_in_order(steps: list[readings.Step], side: SideReader) -> None:
    for step in steps:
        step(side)


def _straighten_card(side: SideReader) -> Image:
    width, height = measure_quad(side.outline)
    return warp_quad(side.image, side.outline, *sorted(CARD_SIZE, reverse=width > height))


@cache
def get_pipeline(is_batch: bool) -> Pipeline:
    """In a batch every core is busy, and further threads would only evict each other's caches."""
    line_thread_count = 1 if is_batch else min(count_usable_cores(), MAX_LINE_THREAD_COUNT)
    side_thread_count = 1 if is_batch else 2
    executors = map(ThreadPoolExecutor, (side_thread_count, line_thread_count))
    return Pipeline(_get_engine(), *executors)


@cache
def _get_engine() -> OcrEngine:
    """Load the models once a process."""
    cv2.setNumThreads(1)
    return OcrEngine()
