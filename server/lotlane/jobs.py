"""All periodic jobs, and the Celery application that runs them."""

import asyncio
from functools import cache

import structlog
from celery import Celery
from redis import RedisError
from sqlalchemy import exc

from lotlane.alerts.tasks import JOBS as ALERT_JOBS
from lotlane.auction_overview.tasks import JOBS as AUCTION_JOBS
from lotlane.bidding.tasks import JOBS as BIDDING_JOBS
from lotlane.bookings.tasks import JOBS as BOOKING_JOBS
from lotlane.core.advisory_locks import try_advisory_lock
from lotlane.core.context import AppContext, create_context
from lotlane.core.jobs import JOB_STATEMENT_TIMEOUT_SEC, Job
from lotlane.core.logging import configure_logging
from lotlane.core.mail import Mailer
from lotlane.core.settings import Settings
from lotlane.mail.tasks import JOBS as MAIL_JOBS
from lotlane.saved_searches.tasks import JOBS as SAVED_SEARCH_JOBS

logger = structlog.get_logger()

# Each has at most one run at a time. A worker has one process more, which is therefore free to close lots.
EXCLUSIVE_JOBS = [*ALERT_JOBS, *SAVED_SEARCH_JOBS, *MAIL_JOBS, *BOOKING_JOBS, *AUCTION_JOBS]
JOBS = [*BIDDING_JOBS, *EXCLUSIVE_JOBS]
# A run that waited this many intervals in the queue is dropped, because a newer one follows it.
EXPIRY_INTERVAL_COUNT = 5
BROKER_TIMEOUT_SEC = 5


async def run_exclusive_job(context: AppContext, job: Job) -> None:
    """Skip the run if another process, of any worker, is running `job`.

    This only keeps processes free. The lock ends with its own connection, so a job that must never overlap
    itself also locks in the transaction of its writes.
    """
    async with context.database.begin() as connection:
        if await try_advisory_lock(connection, f"job:{job.run.__name__}"):
            await job.run(context)


async def execute_job(context: AppContext, job: Job) -> None:
    try:
        await (run_exclusive_job(context, job) if job in EXCLUSIVE_JOBS else job.run(context))
    except (exc.OperationalError, RedisError) as error:
        logger.warning("job_interrupted", job=job.run.__name__, error_type=type(error).__name__)
    finally:
        # The event loop stops between jobs.
        await context.background_tasks.wait_for_tasks()


def create_celery_app(settings: Settings, mailer: Mailer | None = None) -> Celery:
    configure_logging(settings.log_level)
    app = Celery("lotlane", broker=settings.redis_url)
    app.conf.update(
        task_ignore_result=True,
        worker_concurrency=len(EXCLUSIVE_JOBS) + 1,
        worker_prefetch_multiplier=1,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_timeout": BROKER_TIMEOUT_SEC,
            "socket_connect_timeout": BROKER_TIMEOUT_SEC,
        },
        beat_scheduler="celery.beat:Scheduler",
    )
    jobs_by_name = {job.run.__name__: job for job in JOBS}

    @cache
    def get_process_resources() -> tuple[asyncio.Runner, AppContext]:
        """Create the event loop and the connections on first use, which is after the worker forks."""
        return asyncio.Runner(), create_context(settings, mailer, JOB_STATEMENT_TIMEOUT_SEC)

    @app.task(name="run_job", shared=False)
    def run_job(job_name: str) -> None:
        runner, context = get_process_resources()
        runner.run(execute_job(context, jobs_by_name[job_name]))

    for name, job in jobs_by_name.items():
        expires_sec = EXPIRY_INTERVAL_COUNT * job.interval_sec
        app.add_periodic_task(job.interval_sec, run_job.s(name), name=name, expires=expires_sec)
    return app
