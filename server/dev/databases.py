"""Creates the databases of the dev server, the tests and the benchmarks.

Run as a program, it checks that PostgreSQL is reachable.
"""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/flipstack_dev"


def get_database_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))


def _connect_to_server(url: URL) -> psycopg.Connection:
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        maintenance_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def ensure_database(url: URL) -> str:
    """Create the database that `url` names unless it exists, and return its address."""
    with _connect_to_server(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            name = sql.Identifier(str(url.database))
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of an empty database on the server of DATABASE_URL, then drop it."""
    name = f"flipstack_temporary_{uuid4().hex[:12]}"
    url = get_database_url().set(database=name)
    try:
        yield ensure_database(url)
    finally:
        with _connect_to_server(url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


if __name__ == "__main__":
    try:
        _connect_to_server(get_database_url()).close()
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL or set DATABASE_URL (now {get_database_url()}): {reason}")
