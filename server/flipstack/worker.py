"""The worker process, which runs every background job."""

import signal
from threading import Event

from flipstack.jobs import JobRunner
from flipstack.production import create_production_app
from flipstack.schedule import JOBS


def main() -> None:
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _number, _frame: stop_requested.set())
    runner = JobRunner(create_production_app(), JOBS)
    runner.start()
    stop_requested.wait()
    runner.stop()
