"""Sends the outbox through the mailer, and retries what fails."""

from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from typing import Any

import structlog
from sqlalchemy import Row, delete, func, select, update

from lotlane.core.advisory_locks import try_advisory_lock
from lotlane.core.context import AppContext
from lotlane.mail.models import OutgoingMail

logger = structlog.get_logger()

RETRY_DELAYS_SEC = [5, 15, 30, 60, 120, 300]

DELETE_EXPIRED_MAIL = delete(OutgoingMail).where(OutgoingMail.expires_at <= func.now())
SELECT_NEXT_MAIL = (
    select(OutgoingMail)
    .where(OutgoingMail.next_attempt_at <= func.now())
    .order_by(OutgoingMail.next_attempt_at)
    .limit(1)
)


def calculate_retry_delay(failure_count: int) -> timedelta:
    return timedelta(seconds=RETRY_DELAYS_SEC[min(failure_count, len(RETRY_DELAYS_SEC)) - 1])


def build_message(sender: str, mail: Row[*tuple[Any, ...]]) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(datetime.now(UTC))
    # The same on every attempt, so that a mailbox can drop a repeated delivery.
    message["Message-ID"] = f"<{mail.id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
    if mail.reply_to:
        message["Reply-To"] = mail.reply_to
    message.set_content(mail.text_body)
    if mail.html_body:
        message.add_alternative(mail.html_body, subtype="html")
    return message


async def send_next_mail(context: AppContext) -> bool:
    """Return whether a mail was sent."""
    async with context.database.begin() as connection:
        # A concurrent run would send the same mail.
        if not await try_advisory_lock(connection, OutgoingMail.__tablename__):
            return False
        await connection.execute(DELETE_EXPIRED_MAIL)
        mail = (await connection.execute(SELECT_NEXT_MAIL)).first()
        if mail is None:
            return False

        try:
            await context.mailer.send_message(build_message(context.settings.mail_from, mail))
        # Every failure postpones the mail, so that one that cannot be sent never blocks the others.
        except Exception as error:
            failure_count = mail.failure_count + 1
            # An SMTP reply can quote the message, so only the error's type is logged.
            logger.warning(
                "mail_not_sent",
                mail_id=str(mail.id),
                failure_count=failure_count,
                error_type=type(error).__name__,
            )
            next_attempt_at = func.clock_timestamp() + calculate_retry_delay(failure_count)
            await connection.execute(
                update(OutgoingMail)
                .where(OutgoingMail.id == mail.id)
                .values(failure_count=failure_count, next_attempt_at=next_attempt_at)
            )
            return False
        await connection.execute(delete(OutgoingMail).where(OutgoingMail.id == mail.id))
        return True


async def send_pending_mail(context: AppContext) -> None:
    has_sent_mail = True
    while has_sent_mail:
        has_sent_mail = await send_next_mail(context)
