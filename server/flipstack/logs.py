"""JSON logs, with one line and one id for each request."""

import logging
import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()

SHARED_PROCESSORS: list[structlog.typing.Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.stdlib.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.format_exc_info,
]


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processor=structlog.processors.JSONRenderer(), foreign_pre_chain=SHARED_PROCESSORS
    )


def configure_logging(level: int = logging.INFO) -> None:
    structlog.configure(
        processors=[*SHARED_PROCESSORS, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    # APScheduler reports each run, and each interval skipped while a job drains its queue.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # Alembic lists its plugins on import, in every process.
    logging.getLogger("alembic.runtime.plugins").setLevel(logging.WARNING)
    # httpx logs full URLs, which contain sellers' order and listing ids.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_started_at = time.perf_counter()
    structlog.contextvars.clear_contextvars()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _log_response(response: Response) -> Response:
    # The query string is omitted: it carries image signatures and OAuth codes.
    logger.info(
        "request",
        method=request.method,
        path=request.path,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_started_at) * 1000, 1),
        client_address=request.remote_addr,
    )
    response.headers["X-Request-Id"] = g.request_id
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)
