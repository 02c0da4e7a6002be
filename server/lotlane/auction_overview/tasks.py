from sqlalchemy import exists, update

from lotlane.auction_overview.status import CLOSES_AT, HAS_CLOSED, MAY_BE_OPEN, SELECT_FROM_AUCTIONS
from lotlane.auctions.models import Auction
from lotlane.core.context import AppContext
from lotlane.core.jobs import Job
from lotlane.search.models import OpenLot

BATCH_SIZE = 10_000

SELECT_FINISHED_AUCTIONS = SELECT_FROM_AUCTIONS.add_columns(Auction.id, CLOSES_AT.label("closes_at")).where(
    MAY_BE_OPEN, HAS_CLOSED, ~exists().where(OpenLot.auction_id == Auction.id)
)
LOCK_FINISHED_AUCTIONS = SELECT_FINISHED_AUCTIONS.limit(BATCH_SIZE).with_for_update(
    of=Auction, skip_locked=True, key_share=True
)


async def store_closing_times(context: AppContext) -> None:
    """Set `closed_at`, which saves reads from finding the last lot of every past auction."""
    async with context.database.begin() as connection:
        auction_ids = (await connection.scalars(LOCK_FINISHED_AUCTIONS)).all()
        # Read again, because the locking statement does not see lots that were published while it ran.
        finished = SELECT_FINISHED_AUCTIONS.where(Auction.id.in_(auction_ids)).subquery()
        await connection.execute(
            update(Auction).where(Auction.id == finished.c.id).values(closed_at=finished.c.closes_at)
        )


JOBS = [Job(store_closing_times, interval_sec=60)]
