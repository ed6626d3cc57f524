from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from flipstack.accounts.mail import MailDeliveryError, SmtpMailer, SmtpSettings
from tests.support import find_free_port


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_mailer(port, security="none"):
    return SmtpMailer(
        SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=port,
            smtp_security=security,
            smtp_sender="Flipstack <codes@example.com>",
        )
    )


def test_message_reaches_the_smtp_server(smtp_server):
    create_mailer(smtp_server.port).send_message("seller@example.com", "Your code", "123456")

    (envelope,) = smtp_server.handler.envelopes
    assert envelope.rcpt_tos == ["seller@example.com"]
    assert message_from_bytes(envelope.content).get_payload().strip() == "123456"


def test_server_without_starttls_is_refused(smtp_server):
    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        create_mailer(smtp_server.port, "starttls").send_message("a@example.com", "Code", "1")


def test_stopped_server_raises_delivery_error():
    with pytest.raises(MailDeliveryError, match="ConnectionRefusedError"):
        create_mailer(find_free_port()).send_message("a@example.com", "Code", "1")
