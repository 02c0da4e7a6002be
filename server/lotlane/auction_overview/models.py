"""The indexes that find an auction's first and last lot without reading the others."""

from sqlalchemy import Index, literal, text

from lotlane.auctions.models import Auction, LotStatus, Vehicle

Index(
    "ix_vehicles_offered_by_auction_and_end",
    Vehicle.auction_id,
    Vehicle.lot_ends_at,
    postgresql_where=text("status <> 'withdrawn'"),
)
Index("ix_vehicles_by_auction_and_lot_number", Vehicle.auction_id, Vehicle.lot_number)

# The constant is part of the SQL text, so that a prepared statement can use the partial index.
IS_OFFERED_IN_AUCTION = (Vehicle.auction_id == Auction.id) & (
    Vehicle.status != literal(LotStatus.WITHDRAWN.value, literal_execute=True)
)
