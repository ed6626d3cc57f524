"""Fixtures for an application on a temporary PostgreSQL database.

A module overrides `identifier`, `comps_source`, `marketplace` or `mailer` to change a service.
"""

import logging

import pytest
from sqlalchemy import delete

from dev.databases import create_temporary_database
from dev.fake_identifier import FakeIdentifier
from dev.inbox import InboxMailer
from flipstack.app import create_app
from flipstack.config import Settings
from flipstack.database import Base, db
from flipstack.external_services import ExternalServices
from flipstack.logs import configure_logging
from tests.factories import create_user
from tests.support import IsolatedClient, create_signed_in_client

pytest_plugins = ["tests.fake_ebay.plugin"]


@pytest.fixture(scope="session")
def shared_app(tmp_path_factory):
    configure_logging(logging.WARNING)
    with create_temporary_database() as database_url:
        settings = Settings(
            database_url=database_url,
            secret_key="test-secret-key-of-at-least-32-characters",
            image_directory=tmp_path_factory.mktemp("images"),
        )
        app = create_app(settings, ExternalServices(FakeIdentifier(), None, None, InboxMailer()))
        app.test_client_class = IsolatedClient
        with app.app_context():
            db.create_all()
        yield app
        app.extensions["live_updates"].close()
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def identifier():
    return FakeIdentifier()


@pytest.fixture
def comps_source():
    return None


@pytest.fixture
def marketplace():
    return None


@pytest.fixture
def mailer():
    return InboxMailer()


@pytest.fixture
def image_directory(tmp_path):
    directory = tmp_path / "images"
    directory.mkdir()
    return directory


@pytest.fixture
def app(shared_app, identifier, comps_source, marketplace, mailer, image_directory):
    """The application with empty tables and an open application context."""
    shared_app.config["SETTINGS"].image_directory = image_directory
    shared_app.extensions["external_services"] = ExternalServices(
        identifier, comps_source, marketplace, mailer
    )
    with shared_app.app_context():
        yield shared_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(delete(table))
        db.session.commit()


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def client(app, user):
    """A client that is signed in as `user`."""
    return create_signed_in_client(user)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()
