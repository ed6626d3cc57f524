"""A mailer that keeps messages in memory."""

from collections import deque
from dataclasses import dataclass

MAX_MESSAGE_COUNT = 200


@dataclass(frozen=True)
class InboxMessage:
    recipient: str
    subject: str
    body: str


class InboxMailer:
    def __init__(self, *, should_print: bool = False) -> None:
        self._messages: deque[InboxMessage] = deque(maxlen=MAX_MESSAGE_COUNT)
        self._should_print = should_print

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        self._messages.appendleft(InboxMessage(recipient, subject, body))
        if self._should_print:
            print(f"Mail to {recipient}: {subject}", flush=True)

    def list_messages(self, recipient: str | None = None) -> list[InboxMessage]:
        """Return the messages, newest first."""
        return [item for item in list(self._messages) if recipient in (None, item.recipient)]
