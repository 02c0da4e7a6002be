from fastapi import Response
from prometheus_client import CONTENT_TYPE_LATEST, Gauge, generate_latest
from sqlalchemy import func, select, text

from lotlane.alerts.models import Alert
from lotlane.auctions.models import Vehicle
from lotlane.core.context import Context
from lotlane.operator.authentication import create_operator_router

router = create_operator_router()

CLOSING_DELAY = Gauge(
    "lotlane_closing_delay_seconds", "Time since the end of the oldest lot that is still open"
)
PUSH_DELAY = Gauge("lotlane_push_delay_seconds", "Age of the oldest alert that is not yet pushed")

SELECT_OLDEST_DUE_TIMES = select(
    func.now(),
    select(func.min(Vehicle.lot_ends_at)).where(text("status = 'open'")).scalar_subquery(),
    select(func.min(Alert.created_at)).where(Alert.pushed_at.is_(None)).scalar_subquery(),
)


@router.get("/metrics", response_class=Response)
async def get_metrics(context: Context) -> Response:
    """This process's request metrics and the delay of the background jobs, in Prometheus's text format."""
    async with context.database.connect() as connection:
        now, *due_times = (await connection.execute(SELECT_OLDEST_DUE_TIMES)).one()
    for gauge, due_at in zip((CLOSING_DELAY, PUSH_DELAY), due_times, strict=True):
        gauge.set(max((now - due_at).total_seconds(), 0) if due_at else 0)
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
