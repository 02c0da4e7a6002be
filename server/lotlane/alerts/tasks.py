from lotlane.alerts.announcements import announce_new_auctions
from lotlane.alerts.closing_reminders import create_closing_soon_alerts
from lotlane.alerts.delivery import send_pending_alerts
from lotlane.alerts.gateway import SocketPushGateway
from lotlane.core.context import AppContext
from lotlane.core.jobs import Job


async def push_pending_alerts(context: AppContext) -> None:
    await send_pending_alerts(context, SocketPushGateway(context))


JOBS = [
    Job(push_pending_alerts, interval_sec=0.5),
    Job(announce_new_auctions, interval_sec=2),
    Job(create_closing_soon_alerts, interval_sec=3),
]
