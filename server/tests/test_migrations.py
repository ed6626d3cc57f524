import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from flipstack.app import create_app
from flipstack.database import Base, db


@pytest.fixture
def migrated_database(shared_app):
    with create_temporary_database() as database_url:
        settings = shared_app.config["SETTINGS"].model_copy(update={"database_url": database_url})
        app = create_app(settings, shared_app.extensions["external_services"])
        with app.app_context():
            flask_migrate.upgrade()
            yield
            db.engine.dispose()


@pytest.mark.usefixtures("migrated_database")
def test_migrations_build_the_schema_of_the_models():
    with db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


@pytest.mark.usefixtures("migrated_database")
def test_downgrade_removes_every_table():
    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]
