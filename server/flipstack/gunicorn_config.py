"""Defaults for `gunicorn --config python:flipstack.gunicorn_config`.

gunicorn itself reads PORT and WEB_CONCURRENCY, and GUNICORN_CMD_ARGS overrides any value here.
"""

wsgi_app = "flipstack.wsgi:app"
worker_class = "gthread"
# Each open WebSocket holds a thread, so this must far exceed the phones connected to a process.
threads = 1000
worker_connections = 2000
graceful_timeout = 30
