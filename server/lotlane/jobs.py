"""All periodic jobs, and the Celery application that runs them."""

import asyncio
from functools import cache

from celery import Celery

from lotlane.alerts.tasks import JOBS as ALERT_JOBS
from lotlane.bidding.tasks import JOBS as BIDDING_JOBS
from lotlane.core.context import AppContext, create_context
from lotlane.core.jobs import JOB_STATEMENT_TIMEOUT_SEC
from lotlane.core.logging import configure_logging
from lotlane.core.mail import Mailer
from lotlane.core.settings import Settings
from lotlane.mail.tasks import JOBS as MAIL_JOBS
from lotlane.saved_searches.tasks import JOBS as SAVED_SEARCH_JOBS

JOBS = [*BIDDING_JOBS, *ALERT_JOBS, *SAVED_SEARCH_JOBS, *MAIL_JOBS]
# A run that waited this many intervals in the queue is dropped, because a newer one follows it.
EXPIRY_INTERVAL_COUNT = 5


def create_celery_app(settings: Settings, mailer: Mailer | None = None) -> Celery:
    configure_logging(settings.log_level)
    app = Celery("lotlane", broker=settings.redis_url)
    app.conf.update(
        task_ignore_result=True,
        worker_concurrency=4,
        worker_prefetch_multiplier=1,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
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
        runner.run(jobs_by_name[job_name].run(context))

    for name, job in jobs_by_name.items():
        expires_sec = EXPIRY_INTERVAL_COUNT * job.interval_sec
        app.add_periodic_task(job.interval_sec, run_job.s(name), name=name, expires=expires_sec)
    return app
