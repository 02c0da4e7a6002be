import asyncio
from uuid import UUID

from sqlalchemy import update

from lotlane.auctions.models import Vehicle


async def test_clock_waits_for_an_uncommitted_write(context, factory, buyer):
    lot_id = await factory.create_lot()
    async with context.database.begin() as connection:
        await connection.execute(update(Vehicle).where(Vehicle.id == UUID(lot_id)).values(version=2))
        request = asyncio.create_task(buyer.get(f"/vehicles/{lot_id}/clock"))
        finished_before_commit, _ = await asyncio.wait([request], timeout=0.3)
    assert (finished_before_commit, (await request).status_code) == (set(), 200)
