import asyncio
import time
from email.message import EmailMessage

from dev.settings import SERVER_DIRECTORY
from lotlane.core.storage import write_file

MAIL_DIRECTORY = SERVER_DIRECTORY / ".uploads" / "mail"


class PrintingMailer:
    """Prints each mail, and writes it to `MAIL_DIRECTORY`, where end-to-end tests read it."""

    async def send_message(self, message: EmailMessage) -> None:
        body = message.get_body(["plain"])
        text = f"Mail to {message['To']}: {message['Subject']}\n{body.get_content() if body else ''}"
        print(text, flush=True)
        await asyncio.to_thread(write_file, MAIL_DIRECTORY / f"{time.time_ns()}.txt", text.encode())
