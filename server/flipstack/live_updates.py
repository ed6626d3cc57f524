"""Forwards change events to each user's Socket.IO connections."""

import json
import time
from threading import Lock, Thread

import psycopg
import structlog
from flask import Flask, request
from flask_socketio import SocketIO, join_room
from sqlalchemy import make_url

from flipstack.accounts.sessions import find_session
from flipstack.database import CONNECTION_TIMEOUTS, OUTAGE_ERRORS, log_database_outage
from flipstack.events import EVENT_CHANNEL

RECONNECT_DELAY_SECONDS = 1
# A phone sends only its token and heartbeats.
MAX_MESSAGE_BYTES = 4096

logger = structlog.get_logger()


class LiveUpdates:
    """Owns a process's sockets and its one LISTEN connection, opened for the first socket."""

    def __init__(self, app: Flask, database_url: str) -> None:
        self._database_url = (
            make_url(database_url).set(drivername="postgresql").render_as_string(False)
        )
        self._start_lock = Lock()
        self._is_listening = False
        self._is_closed = False
        # Sockets authenticate with a token and not a cookie, so any origin is safe.
        self._socketio = SocketIO(
            app,
            async_mode="threading",
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self._socketio.on_event("connect", self._accept_socket)

    def close(self) -> None:
        """Drop every socket, so that the process can exit and its phones reconnect to another."""
        self._is_closed = True
        for transport in list(self._socketio.server.eio.sockets.values()):
            transport.close(wait=False)

    def _accept_socket(self, auth: object = None) -> bool:
        try:
            if not self._is_closed:
                return self._subscribe_socket(auth)
        except (*OUTAGE_ERRORS, psycopg.OperationalError) as error:
            log_database_outage(error)
        # Socket.IO's client reconnects after a closed transport, but never after a refusal.
        server = self._socketio.server
        transport_id = server.manager.eio_sid_from_sid(request.sid, "/")  # type: ignore[attr-defined]
        if transport := server.eio.sockets.get(transport_id):
            transport.close(wait=False)
        return False

    def _subscribe_socket(self, auth: object) -> bool:
        token = auth.get("token") if isinstance(auth, dict) else None
        session = find_session(token) if isinstance(token, str) else None
        if session is None:
            return False
        self._start_listening()
        join_room(str(session.user_id))
        join_room(str(session.id))
        return True

    def _start_listening(self) -> None:
        with self._start_lock:
            if not self._is_listening:
                connection = self._open_connection()
                Thread(target=self._forward_events, args=(connection,), daemon=True).start()
                self._is_listening = True

    def _open_connection(self) -> psycopg.Connection:
        connection = psycopg.connect(self._database_url, autocommit=True, **CONNECTION_TIMEOUTS)
        connection.execute(f"LISTEN {EVENT_CHANNEL}")
        return connection

    def _forward_events(self, connection: psycopg.Connection) -> None:
        while not self._is_closed:
            try:
                if connection.closed:
                    connection = self._open_connection()
                    self._invalidate_everything()
                for notification in connection.notifies():
                    self._forward_event(notification.payload)
            except Exception as error:
                if self._is_closed:
                    return
                # This thread must outlive any error, and reconnecting makes every phone refetch.
                logger.warning("event_listener_disconnected", error=repr(error))
                connection.close()
                time.sleep(RECONNECT_DELAY_SECONDS)

    def _forward_event(self, payload: str) -> None:
        event = json.loads(payload)
        user_room = event.pop("userId")
        if event["topic"] == "sessions":
            for room in event["ids"] or [user_room]:
                self._disconnect_room(room)
        else:
            self._socketio.emit("change", event, to=user_room)

    def _disconnect_room(self, room: str) -> None:
        server = self._socketio.server
        for socket_id, _transport_id in list(server.manager.get_participants("/", room)):
            server.disconnect(socket_id)

    def _invalidate_everything(self) -> None:
        """Make every phone refetch, since events published during an outage are lost."""
        for topic in ("cards", "comps", "me", "publishing", "sales"):
            self._socketio.emit("change", {"topic": topic, "ids": []})
