from lotlane.core.context import AppContext
from lotlane.core.jobs import Job
from lotlane.saved_searches.alerting import create_due_alerts
from lotlane.saved_searches.matching import match_published_lots


async def process_saved_searches(context: AppContext) -> None:
    await match_published_lots(context)
    await create_due_alerts(context)


JOBS = [Job(process_saved_searches, interval_sec=1)]
