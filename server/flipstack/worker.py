"""The worker process, which runs every background job."""

import signal
from threading import Event

import structlog

from flipstack.jobs import JobRunner
from flipstack.production import create_production_app

logger = structlog.get_logger()


def main() -> None:
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _number, _frame: stop_requested.set())
    app = create_production_app()
    # Jobs read settings on import, so this follows the validation that reports them clearly.
    from flipstack.schedule import JOBS

    runner = JobRunner(app, JOBS)
    runner.start()
    logger.info("worker_started")
    stop_requested.wait()
    logger.info("worker_stopping")
    runner.stop()
    logger.info("worker_stopped")
