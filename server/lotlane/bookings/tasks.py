from datetime import timedelta

from sqlalchemy import delete, exists, func

from lotlane.bookings.models import TransportOrder
from lotlane.core.context import AppContext
from lotlane.core.jobs import Job
from lotlane.transport.models import TransportQuote

# A booking form that stays open gets `quote_expired` during this period, and `not_found` after it.
EXPIRED_QUOTE_RETENTION = timedelta(days=30)


async def delete_expired_quotes(context: AppContext) -> None:
    """Keep the quotes of orders, which hold the booked price."""
    async with context.database.connect() as connection:
        await connection.execute(
            delete(TransportQuote).where(
                TransportQuote.expires_at < func.now() - EXPIRED_QUOTE_RETENTION,
                ~exists().where(TransportOrder.quote_id == TransportQuote.id),
            )
        )


JOBS = [Job(delete_expired_quotes, interval_sec=3600)]
