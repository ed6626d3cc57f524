"""The application for `flask --app dev.cli`, on the dev database and with no external service."""

from pathlib import Path

from flask_openapi import OpenAPI

from dev.app import DEV_SECRET_KEY
from dev.databases import get_database_url
from dev.fake_identifier import FakeIdentifier
from dev.inbox import InboxMailer
from flipstack import app
from flipstack.config import Settings
from flipstack.external_services import ExternalServices

INSTANCE_DIRECTORY = Path(__file__).parents[1] / "instance"


def create_app() -> OpenAPI:
    settings = Settings(
        database_url=get_database_url().render_as_string(hide_password=False),
        secret_key=DEV_SECRET_KEY,
        image_directory=INSTANCE_DIRECTORY / "images",
    )
    return app.create_app(settings, ExternalServices(FakeIdentifier(), None, None, InboxMailer()))
