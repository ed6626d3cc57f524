"""Builds the application with development stand-ins."""

from pathlib import Path

from flask_cors import CORS
from flask_openapi import OpenAPI
from pydantic import SecretStr

from dev import routes
from dev.ebay import create_marketplace
from dev.fake_comps_source import FakeCompsSource
from dev.fake_ebay import FakeEbay, Keyset
from dev.inbox import InboxMailer
from dev.preview_return import register_preview_return
from flipstack.app import create_app
from flipstack.config import Settings
from flipstack.external_services import ExternalServices
from flipstack.identification.interfaces import Identifier

DEV_SECRET_KEY = SecretStr("development-only-secret-key-never-deployed")
LOCAL_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


def create_dev_app(
    database_url: str, instance_directory: Path, port: int, identifier: Identifier
) -> OpenAPI:
    settings = Settings(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        image_directory=instance_directory / "images",
    )
    keyset = Keyset(callback_url=f"http://localhost:{port}/marketplace/callback")
    fake_ebay = FakeEbay(keyset, instance_directory / "fake_ebay")
    marketplace = create_marketplace(fake_ebay, base_url=f"http://localhost:{port + 1}")
    external_services = ExternalServices(
        identifier=identifier,
        comps_source=FakeCompsSource(),
        marketplace=marketplace,
        mailer=InboxMailer(should_print=True),
    )
    app = create_app(settings, external_services)
    app.extensions["fake_ebay"] = fake_ebay
    app.register_blueprint(routes.blueprint)
    register_preview_return(app, LOCAL_ORIGIN_PATTERN)
    # Only the browser preview is subject to the same-origin policy.
    CORS(app, origins=[LOCAL_ORIGIN_PATTERN], max_age=600)
    return app
