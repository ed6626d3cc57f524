"""Defaults for `gunicorn --config python:flipstack.gunicorn_config`.

gunicorn itself reads PORT and WEB_CONCURRENCY, and GUNICORN_CMD_ARGS overrides any value here.
"""

import signal
from types import FrameType

from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.workers.base import Worker

from flipstack.logs import configure_logging


class JsonLogger(Logger):  # type: ignore[misc]
    """Sends gunicorn's own messages to the application's log."""

    def setup(self, cfg: Config) -> None:
        configure_logging()
        self.loglevel = self.LOG_LEVELS[cfg.loglevel.lower()]
        self.error_log.setLevel(self.loglevel)
        self.error_log.propagate = True


wsgi_app = "flipstack.wsgi:app"
# Invalid settings then stop the master, which would otherwise restart its workers for ever.
preload_app = True
logger_class = JsonLogger
control_socket_disable = True
worker_class = "gthread"
# Each open WebSocket holds a thread, so this must far exceed the phones connected to a process.
threads = 1000
worker_connections = 2000
# A proxy must close an idle connection first, or it can send a request on one that is closing.
keepalive = 75
graceful_timeout = 30


def post_worker_init(worker: Worker) -> None:
    """Close the WebSockets on SIGTERM, because gunicorn waits for them as for any request."""

    def handle_termination(signal_number: int, frame: FrameType | None) -> None:
        worker.handle_exit(signal_number, frame)
        worker.wsgi.extensions["live_updates"].close()

    signal.signal(signal.SIGTERM, handle_termination)
