"""Runs functions in child processes, each of which can be killed without affecting the others.

`concurrent.futures.ProcessPoolExecutor` cannot cancel a running call, and one crash fails every
call that it has in progress.
"""

import multiprocessing
import os
import signal
import traceback
from collections.abc import Callable
from contextlib import suppress
from multiprocessing.connection import Connection
from queue import LifoQueue
from typing import Any, TypeVar, cast

Result = TypeVar("Result")

# The API and PostgreSQL get a shared core first. A higher value would let a busy machine starve a
# call until it times out.
CHILD_NICENESS = 5


class ProcessCallError(Exception):
    """The function raised an exception, or its process exited."""


class _ChildProcess:
    def __init__(self) -> None:
        context = multiprocessing.get_context("spawn")
        self._connection, child_connection = context.Pipe()
        self._process = context.Process(target=_serve_calls, args=[child_connection], daemon=True)
        self._process.start()
        child_connection.close()

    def is_alive(self) -> bool:
        return not self._connection.closed and self._process.is_alive()

    def call(self, function: Callable[..., Any], arguments: Any, timeout_seconds: float) -> Any:
        try:
            self._connection.send((function, arguments))
            response = self._connection.recv() if self._connection.poll(timeout_seconds) else None
        except (EOFError, OSError) as error:
            self.kill()
            raise ProcessCallError(f"process exited with code {self._process.exitcode}") from error
        if response is None:
            self.kill()
            raise TimeoutError(f"{function.__name__} exceeded timeout_seconds={timeout_seconds}")
        result, error_traceback = response
        if error_traceback:
            raise ProcessCallError(error_traceback)
        return result

    def kill(self) -> None:
        self._process.kill()
        self._process.join()
        self._connection.close()


class ProcessPool:
    """Starts a process only when every started one is busy, up to `process_count`."""

    def __init__(self, process_count: int, timeout_seconds: float) -> None:
        self._process_count = process_count
        self._timeout_seconds = timeout_seconds
        self._idle_processes: LifoQueue[_ChildProcess | None] = LifoQueue()
        for _ in range(process_count):
            self._idle_processes.put(None)

    def call(self, function: Callable[..., Result], *arguments: object) -> Result:
        """Call a module-level function. Raises TimeoutError or ProcessCallError."""
        process = self._idle_processes.get()
        try:
            if process is None or not process.is_alive():
                process = _ChildProcess()
            return cast(Result, process.call(function, arguments, self._timeout_seconds))
        finally:
            self._idle_processes.put(process)

    def count_busy_processes(self) -> int:
        return self._process_count - self._idle_processes.qsize()

    def close(self) -> None:
        """Wait for the calls in progress, then stop every process."""
        for process in [self._idle_processes.get() for _ in range(self._process_count)]:
            if process:
                process.kill()
            self._idle_processes.put(None)


def _serve_calls(connection: Connection) -> None:
    # Ctrl-C reaches the whole process group, and the parent lets calls in progress finish.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    if hasattr(os, "nice"):
        os.nice(CHILD_NICENESS)
    with suppress(EOFError, BrokenPipeError, ConnectionResetError):
        while True:
            function, arguments = connection.recv()
            try:
                result, error_traceback = function(*arguments), ""
            except Exception:
                result, error_traceback = None, traceback.format_exc()
            connection.send((result, error_traceback))
