import socket
from contextvars import Context

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from flipstack.accounts.sessions import create_session_token
from flipstack.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, so that a missing commit fails a test."""

    def open(self, *args, **kwargs):
        response = Context().run(super().open, *args, **{**kwargs, "buffered": True})
        if has_app_context():
            db.session.expire_all()
        return response


def create_signed_in_client(user):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(user)}"
    db.session.commit()
    return client


def run_until_idle(run):
    """Call a job's `run` function as the worker does, until it reports no more work."""
    app = current_app._get_current_object()
    has_more_work = True
    while has_more_work:
        with app.app_context():
            has_more_work = run()
    db.session.expire_all()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]
