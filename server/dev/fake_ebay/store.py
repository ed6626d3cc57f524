"""Locked access to the state and images, optionally saved in a directory."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from pydantic import TypeAdapter

from dev.fake_ebay.state import State

SAVE_DELAY_SECONDS = 0.5
STATE_ADAPTER = TypeAdapter(State)


class Store:
    def __init__(self, directory: Path | None) -> None:
        self.state = State()
        self.lock = threading.RLock()
        self._directory = directory
        self._images: dict[str, bytes] = {}
        self._is_save_scheduled = False
        if directory is not None:
            (directory / "images").mkdir(parents=True, exist_ok=True)
            if (directory / "state.json").exists():
                self.state = STATE_ADAPTER.validate_json((directory / "state.json").read_bytes())

    @contextmanager
    def edit(self) -> Iterator[State]:
        """Hold the lock, then schedule one save for all the edits of the next moment."""
        with self.lock:
            yield self.state
            if self._directory is not None and not self._is_save_scheduled:
                self._is_save_scheduled = True
                timer = threading.Timer(SAVE_DELAY_SECONDS, self.save)
                # A daemon thread would be killed at exit, before it saved.
                timer.daemon = False
                timer.start()

    def save(self) -> None:
        with self.lock:
            self._is_save_scheduled = False
            if self._directory is None or not self._directory.exists():
                return
            temporary_path = self._directory / "state.json.tmp"
            temporary_path.write_bytes(STATE_ADAPTER.dump_json(self.state))
            temporary_path.replace(self._directory / "state.json")

    def write_image(self, image_id: str, content: bytes) -> None:
        if self._directory is None:
            self._images[image_id] = content
        else:
            (self._directory / "images" / image_id).write_bytes(content)

    def read_image(self, image_id: str) -> bytes | None:
        if self._directory is None:
            return self._images.get(image_id)
        path = self._directory / "images" / image_id
        return path.read_bytes() if image_id.isalnum() and path.exists() else None
