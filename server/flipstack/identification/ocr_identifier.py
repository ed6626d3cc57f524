"""The real `Identifier`, which runs OCR in a pool of child processes."""

from flipstack.identification.interfaces import Identification
from flipstack.identification.process_pool import ProcessPool
from flipstack.identification.settings import IdentificationSettings


class OcrIdentifier:
    def __init__(self) -> None:
        settings = IdentificationSettings()
        self._pool = ProcessPool(settings.process_count, settings.timeout_seconds)

    def identify_card(self, front_image: bytes, back_image: bytes) -> Identification:
        is_batch = self._pool.count_busy_processes() > 0
        return self._pool.call(_identify_in_child_process, front_image, back_image, is_batch)

    def close(self) -> None:
        self._pool.close()


def _identify_in_child_process(
    front_image: bytes, back_image: bytes, is_batch: bool
) -> Identification:
    # Imported here so that the API and worker processes load neither OpenCV nor ONNX Runtime.
    from flipstack.identification.pipeline import get_pipeline

    return get_pipeline(is_batch).identify_card(front_image, back_image)
