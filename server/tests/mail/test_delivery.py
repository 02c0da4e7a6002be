import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import func, insert, select, update

from lotlane.core.mail import SmtpMailer
from lotlane.mail.delivery import calculate_retry_delay, send_pending_mail
from lotlane.mail.models import OutgoingMail
from tests.support.database import execute_statement
from tests.support.smtp import SmtpServer


@pytest.fixture
def smtp_server():
    return SmtpServer()


@pytest.fixture
def smtp_context(context, smtp_server):
    return replace(context, mailer=SmtpMailer(smtp_server.url))


async def enqueue_mail(context, **overrides):
    values = {"recipient": "ola@dealer.example", "subject": "Hasło", "text_body": "Dzień dobry"} | overrides
    await execute_statement(context, insert(OutgoingMail).values(values))


async def test_mail_arrives_through_smtp(smtp_context, smtp_server):
    await enqueue_mail(smtp_context)
    with smtp_server:
        await send_pending_mail(smtp_context)
    (message,) = smtp_server.messages
    assert (message["To"], message["Subject"], message.get_content().strip()) == (
        "ola@dealer.example",
        "Hasło",
        "Dzień dobry",
    )


async def test_mail_is_sent_after_smtp_recovers(smtp_context, smtp_server):
    await enqueue_mail(smtp_context)
    await send_pending_mail(smtp_context)
    await execute_statement(smtp_context, update(OutgoingMail).values(next_attempt_at=func.now()))
    with smtp_server:
        await send_pending_mail(smtp_context)
    assert len(smtp_server.messages) == 1


async def test_failure_postpones_the_next_attempt(smtp_context):
    await enqueue_mail(smtp_context, failure_count=5)
    await send_pending_mail(smtp_context)
    await send_pending_mail(smtp_context)
    assert (await execute_statement(smtp_context, select(OutgoingMail.failure_count))).scalar_one() == 6


async def test_refused_mail_does_not_block_the_next(smtp_context, smtp_server):
    await enqueue_mail(smtp_context, recipient="refused@dealer.example")
    await enqueue_mail(smtp_context)
    with smtp_server:
        await send_pending_mail(smtp_context)
        await send_pending_mail(smtp_context)
    assert [message["To"] for message in smtp_server.messages] == ["ola@dealer.example"]


async def test_concurrent_runs_send_each_mail_once(context):
    for index in range(5):
        await enqueue_mail(context, subject=str(index))
    await asyncio.gather(*(send_pending_mail(context) for _ in range(3)))
    assert sorted(message["Subject"] for message in context.mailer.messages) == ["0", "1", "2", "3", "4"]


async def test_expired_mail_is_deleted_without_being_sent(context):
    await enqueue_mail(context, expires_at=func.now())
    await send_pending_mail(context)
    assert context.mailer.messages == []
    assert (await execute_statement(context, select(OutgoingMail))).all() == []


@pytest.mark.parametrize(("failure_count", "expected_sec"), [(1, 5), (2, 15), (6, 300), (1000, 300)])
def test_retry_delay_grows_to_five_minutes(failure_count, expected_sec):
    assert calculate_retry_delay(failure_count) == timedelta(seconds=expected_sec)
