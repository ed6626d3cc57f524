"""Runs background jobs on APScheduler."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from threading import Event

import structlog
from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask
from structlog.contextvars import bound_contextvars

from flipstack.database import OUTAGE_ERRORS, get_utc_now, log_database_outage

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    """Recurring work.

    `run` executes in a new application context and commits its own transactions. It handles one
    unit of work and returns True to be called again at once, or False to wait for the next
    interval. `concurrency` threads call it in each worker process.
    """

    run: Callable[[], bool]
    interval_seconds: float
    concurrency: int = 1


class JobRunner:
    def __init__(self, app: Flask, jobs: Iterable[Job]) -> None:
        self._app = app
        self._stop_requested = Event()
        job_instances = [job for job in jobs for _ in range(job.concurrency)]
        self._scheduler = BackgroundScheduler(
            executors={"default": ThreadPoolExecutor(len(job_instances))},
            job_defaults={"coalesce": True, "misfire_grace_time": None},
            timezone="UTC",
        )
        for job in job_instances:
            self._scheduler.add_job(
                self._run_until_idle,
                "interval",
                args=[job],
                seconds=job.interval_seconds,
                next_run_time=get_utc_now(),
            )

    def start(self) -> None:
        self._scheduler.start()

    def stop(self) -> None:
        """Wait for the units of work in progress, and start no more."""
        self._stop_requested.set()
        self._scheduler.shutdown()

    def _run_until_idle(self, job: Job) -> None:
        has_more_work = True
        while has_more_work and not self._stop_requested.is_set():
            with self._app.app_context(), bound_contextvars(job=job.run.__name__):
                try:
                    has_more_work = job.run()
                except OUTAGE_ERRORS as error:
                    log_database_outage(error)
                    return
                except Exception:
                    logger.exception("job_failed")
                    return
