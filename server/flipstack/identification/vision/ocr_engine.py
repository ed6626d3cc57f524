"""The three PaddleOCR models that the rapidocr package ships, run with ONNX Runtime.

RapidOCR's own pipeline is not used: it cannot set session options, restrict the alphabet or
recognise a chosen subset of the detected lines.
"""

import string
from importlib.resources import files

import cv2
import numpy as np
from onnxruntime import InferenceSession, SessionOptions

from flipstack.identification.vision.geometry import (
    Image,
    Quad,
    create_rectangle,
    measure_quad,
    transform_points,
    warp_quad,
)

DETECTION_STRIDE = 32
DETECTION_THRESHOLD = 0.25
MIN_BOX_PROBABILITY_RATIO = 1.8
MIN_BOX_THICKNESS = 2.5
BOX_EXPANSION_RATIO = 1.6
# A rounder region, such as one digit, has no reliable direction and is boxed upright.
MIN_TILTED_ELONGATION = 1.8
LINE_HEIGHT = 48
MAX_LINE_WIDTH = 3200
ORIENTATION_WIDTH = 192
ALPHABET = frozenset(
    string.ascii_letters
    + string.digits
    + string.punctuation
    + " ©®™•·’–"
    + "ÀÁÂÃÄÅÇÈÉÊËÍÎÏÑÓÔÕÖØÚÜÝàáâãäåçèéêëíîïñóôõöøúüýĆćČčĞğŁłŞşŠšŽž"
)


class OcrEngine:
    """Each call uses one core, and calls from several threads run in parallel."""

    def __init__(self) -> None:
        self._detector = _load_model("PP-OCRv6_det_small.onnx")
        self._recognizer = _load_model("PP-OCRv6_rec_small.onnx")
        self._classifier = _load_model("ch_ppocr_mobile_v2.0_cls_mobile.onnx")
        metadata = self._recognizer.get_modelmeta().custom_metadata_map
        # Class 0 is the CTC blank, and the last class is the space.
        classes = ["", *metadata["character"].splitlines(), " "]
        self._class_indexes = [0, *(i for i, text in enumerate(classes) if text in ALPHABET)]
        self._characters = [classes[index] for index in self._class_indexes]

    def detect_lines(
        self, image: Image, region: Quad, long_side: int, threshold: float = DETECTION_THRESHOLD
    ) -> list[Quad]:
        """Find text boxes in `region`, resampled to `long_side`. Returns `image` coordinates."""
        width, height = measure_quad(region)
        scale = long_side / max(width, height) / DETECTION_STRIDE
        size = [max(1, round(side * scale)) * DETECTION_STRIDE for side in (width, height)]
        probabilities = _run_model(self._detector, warp_quad(image, region, *size))[0]
        frame = create_rectangle(0, 0, *size)
        return [
            transform_points(box, frame, region) for box in _extract_boxes(probabilities, threshold)
        ]

    def recognize_line(self, image: Image, box: Quad, stretch: float = 1.0) -> tuple[str, float]:
        """Return the text in `box` and its mean probability. `stretch` widens condensed type."""
        width, height = measure_quad(box)
        line_width = int(np.clip(LINE_HEIGHT * stretch * width / height, 16, MAX_LINE_WIDTH))
        line = warp_quad(image, box, line_width, LINE_HEIGHT)
        steps = _run_model(self._recognizer, line, LINE_HEIGHT // 2)[:, self._class_indexes]
        best = steps.argmax(axis=1)
        is_emitted = (best != 0) & (np.diff(best, prepend=0) != 0)
        text = "".join(self._characters[index] for index in best[is_emitted]).strip()
        return text, float(steps.max(axis=1)[is_emitted].mean()) if text else 0.0

    def estimate_inversion(self, image: Image, box: Quad) -> float:
        """Return the probability that the line in `box` is upside down."""
        width, height = measure_quad(box)
        line = warp_quad(image, box, max(1, round(LINE_HEIGHT * width / height)), LINE_HEIGHT)
        start = max(0, (line.shape[1] - ORIENTATION_WIDTH) // 2)
        middle = line[:, start : start + ORIENTATION_WIDTH]
        return float(_run_model(self._classifier, middle, ORIENTATION_WIDTH - middle.shape[1])[1])


def _load_model(file_name: str) -> InferenceSession:
    options = SessionOptions()
    options.intra_op_num_threads = 1
    # Memory patterns are cached for each input shape, and almost every input has a new shape.
    options.enable_mem_pattern = False
    # The detector has denormal weights, which make it three times slower on Intel. ONNX Runtime
    # applies this option once a process, to the calling thread and the threads it starts later.
    options.add_session_config_entry("session.set_denormal_as_zero", "1")
    model = files("rapidocr").joinpath("models", file_name).read_bytes()
    return InferenceSession(model, options, providers=["CPUExecutionProvider"])


def _run_model(session: InferenceSession, image: Image, right_padding: int = 0) -> Image:
    channels = image.transpose(2, 0, 1).astype(np.float32) / 127.5 - 1
    batch = np.pad(channels, ((0, 0), (0, 0), (0, right_padding)))[np.newaxis]
    output: Image = session.run(None, {session.get_inputs()[0].name: batch})[0][0]
    return output


def _extract_boxes(probabilities: Image, threshold: float) -> list[Quad]:
    """Convert the detector's map of shrunken text regions to boxes around the full lines."""
    mask = (probabilities > threshold).astype(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    boxes = []
    for contour in contours:
        left, top, columns, rows = cv2.boundingRect(contour)
        window = np.s_[top : top + rows, left : left + columns]
        center, (width, height), angle = cv2.minAreaRect(contour)
        if max(width, height) < MIN_TILTED_ELONGATION * min(width, height):
            center, angle = (left + (columns - 1) / 2, top + (rows - 1) / 2), 0
            width, height = columns - 1, rows - 1
        width, height = width + 1, height + 1
        probability = probabilities[window][mask[window] > 0].mean()
        if (
            min(width, height) < MIN_BOX_THICKNESS
            or probability < threshold * MIN_BOX_PROBABILITY_RATIO
        ):
            continue
        margin = BOX_EXPANSION_RATIO * width * height / (width + height)
        expanded = ((center[0] + 0.5, center[1] + 0.5), (width + margin, height + margin), angle)
        boxes.append(_order_corners(cv2.boxPoints(expanded).astype(np.float32)))
    return boxes


def _order_corners(corners: Quad) -> Quad:
    """Start OpenCV's clockwise corners at the edge that points most nearly to the right."""
    edges = np.roll(corners, -1, axis=0) - corners
    return np.roll(corners, -int(np.argmax(edges[:, 0] / np.linalg.norm(edges, axis=1))), axis=0)
