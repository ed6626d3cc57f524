"""The dev server: the API with its jobs on one port, and the fake eBay on the next."""

import argparse
import logging
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

import flask_migrate
from flask import Flask
from sqlalchemy import select
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.cli import INSTANCE_DIRECTORY
from dev.databases import create_temporary_database, ensure_database, get_database_url
from dev.demo.accounts import DEMO_EMAIL, POPULATORS_BY_PROFILE
from dev.fake_identifier import FakeIdentifier
from dev.routes import DEMO_TIME_ZONE
from flipstack.accounts.models import User
from flipstack.accounts.service import get_or_create_user
from flipstack.database import db
from flipstack.identification.ocr_identifier import OcrIdentifier
from flipstack.jobs import JobRunner
from flipstack.logs import configure_logging
from flipstack.schedule import JOBS


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=5050)
    parser.add_argument("--identifier", choices=["ocr", "fake"], default="ocr")
    parser.add_argument(
        "--temporary-database", action="store_true", help="start empty and keep nothing on exit"
    )
    return parser.parse_args()


def open_storage(stack: ExitStack, is_temporary: bool) -> tuple[str, Path]:
    """Return the database's address and the directory for files."""
    if is_temporary:
        directory = Path(stack.enter_context(TemporaryDirectory(ignore_cleanup_errors=True)))
        return stack.enter_context(create_temporary_database()), directory
    return ensure_database(get_database_url()), INSTANCE_DIRECTORY


def prepare_database(app: Flask, is_temporary: bool) -> None:
    with app.app_context():
        flask_migrate.upgrade()
        if is_temporary or db.session.scalar(select(User.id).where(User.email == DEMO_EMAIL)):
            return
        user = get_or_create_user(DEMO_EMAIL, DEMO_TIME_ZONE)
        for populate in POPULATORS_BY_PROFILE["demo"]:
            populate(user)


def main() -> None:
    arguments = parse_arguments()
    configure_logging(logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as stack:
        database_url, directory = open_storage(stack, arguments.temporary_database)
        identifier = FakeIdentifier() if arguments.identifier == "fake" else OcrIdentifier()
        app = create_dev_app(database_url, directory, arguments.port, identifier)
        stack.callback(app.extensions["live_updates"].close)
        prepare_database(app, arguments.temporary_database)
        api_server = make_server(arguments.host, arguments.port, app, threaded=True)
        fake_ebay_app = app.extensions["fake_ebay"].app
        ebay_server = make_server(arguments.host, arguments.port + 1, fake_ebay_app, threaded=True)
        Thread(target=ebay_server.serve_forever, daemon=True).start()
        runner = JobRunner(app, JOBS)
        runner.start()
        stack.callback(runner.stop)
        address = f"http://localhost:{arguments.port}"
        print(f"API         {address}")
        print(f"Fake eBay   http://localhost:{arguments.port + 1}")
        print(f"Demo login  {DEMO_EMAIL}; its code appears here and at {address}/dev/inbox")
        sys.stdout.flush()
        api_server.serve_forever()


if __name__ == "__main__":
    main()
