from contextlib import closing
from queue import Queue
from threading import Thread
from unittest.mock import Mock

import pytest
import socketio
import websocket
from sqlalchemy import exc, text
from werkzeug.serving import make_server

from flipstack.accounts.sessions import create_session_token
from flipstack.database import db
from flipstack.events import publish_event
from tests.factories import create_card, create_user

TIMEOUT_SECONDS = 10
CONNECT_PACKET = '40{"token":"any"}'
TRANSPORT_CLOSE_PACKET = "1"


@pytest.fixture
def server_port(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    yield server.port
    server.shutdown()


@pytest.fixture
def connect_socket(server_port):
    """Return a function that connects with a token and returns the queue of received events."""
    sockets = []

    def connect(token):
        events = Queue()
        socket = socketio.Client(reconnection=False)
        sockets.append(socket)
        socket.on("change", events.put)
        socket.on("disconnect", lambda _reason: events.put("disconnected"))
        url = f"http://127.0.0.1:{server_port}"
        socket.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=5)
        return events

    yield connect
    for socket in sockets:
        socket.disconnect()


def sign_in(user):
    token = create_session_token(user)
    db.session.commit()
    return token


def test_edit_notifies_the_owner(client, user, connect_socket):
    card = create_card(user)
    events = connect_socket(sign_in(user))

    client.patch(f"/cards/{card.id}", json={"player": "Derek Sato"})

    assert events.get(timeout=TIMEOUT_SECONDS) == {"topic": "cards", "ids": [str(card.id)]}


def test_event_does_not_reach_another_user(user, connect_socket):
    events = connect_socket(sign_in(user))

    publish_event(create_user().id, "sales")
    publish_event(user.id, "me")
    db.session.commit()

    assert events.get(timeout=TIMEOUT_SECONDS)["topic"] == "me"


def test_invalid_token_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket("not-a-token")


def test_sign_out_disconnects_the_socket(anonymous_client, user, connect_socket):
    token = sign_in(user)
    events = connect_socket(token)

    anonymous_client.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})

    assert events.get(timeout=TIMEOUT_SECONDS) == "disconnected"


def test_shutdown_closes_the_socket(app, user, connect_socket, monkeypatch):
    live_updates = app.extensions["live_updates"]
    monkeypatch.setattr(live_updates, "_is_closed", False)
    events = connect_socket(sign_in(user))

    live_updates.close()

    assert events.get(timeout=TIMEOUT_SECONDS) == "disconnected"


def test_socket_opened_during_an_outage_is_closed_and_not_refused(server_port, monkeypatch):
    outage = Mock(side_effect=exc.TimeoutError("pool timeout"))
    monkeypatch.setattr("flipstack.live_updates.find_session", outage)
    url = f"ws://127.0.0.1:{server_port}/socket.io/?EIO=4&transport=websocket"

    with closing(websocket.create_connection(url, timeout=TIMEOUT_SECONDS)) as connection:
        connection.recv()
        connection.send(CONNECT_PACKET)

        assert connection.recv() == TRANSPORT_CLOSE_PACKET


def test_lost_database_connection_makes_phones_refetch(user, connect_socket):
    events = connect_socket(sign_in(user))

    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )

    assert events.get(timeout=TIMEOUT_SECONDS) == {"topic": "cards", "ids": []}
