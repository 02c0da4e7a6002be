from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.api_processes import HOST, find_free_port
from tests.support.polling import WAIT_TIMEOUT_SEC


class SmtpServer:
    """A real SMTP server that listens inside its `with` block, and refuses `refused@dealer.example`."""

    def __init__(self):
        self._port = find_free_port()
        self.url = f"smtp://{HOST}:{self._port}"
        self.messages = []

    def __enter__(self):
        self._controller = Controller(self, HOST, self._port, ready_timeout=WAIT_TIMEOUT_SEC)
        self._controller.start()

    def __exit__(self, *_):
        self._controller.stop()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        if envelope.rcpt_tos == ["refused@dealer.example"]:
            return "550 No such user"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
