from uuid import UUID

from sqlalchemy import select

from dev.invariants import find_invariant_violations
from lotlane.alerts.models import Alert, AlertType
from lotlane.bidding.models import Bid, BidState


async def set_proxy_bid(buyer, vehicle_id, amount_eur, **overrides):
    return await buyer.put(f"/vehicles/{vehicle_id}/proxy-bid", json={"amountEur": amount_eur} | overrides)


async def load_accepted_bids(context, vehicle_id):
    statement = select(Bid).where(Bid.vehicle_id == UUID(vehicle_id), Bid.state != BidState.REJECTED)
    async with context.database.connect() as connection:
        return (await connection.execute(statement.order_by(Bid.amount_eur))).all()


async def load_outbid_alerts(context, buyer):
    """Return the parameters of each outbid alert of `buyer`."""
    statement = select(Alert.parameters).where(
        Alert.user_id == UUID(buyer.user_id), Alert.type == AlertType.OUTBID
    )
    async with context.database.connect() as connection:
        return (await connection.scalars(statement.order_by(Alert.created_at))).all()


async def find_violations(context):
    async with context.database.connect() as connection:
        return await find_invariant_violations(connection)
