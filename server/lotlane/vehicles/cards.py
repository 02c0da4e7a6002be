"""The representation of a vehicle that every list shares."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, exists
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.lots import SELECT_LOTS, Lot, LotState, build_lot_state
from lotlane.auctions.models import Auction, Fuel, Gearbox, VatRegime, Vehicle
from lotlane.core.context import AppContext
from lotlane.transport.schemas import TransportEstimate
from lotlane.vehicles.models import Favourite


class VehicleCard(LotState):
    auction_id: UUID
    lot_number: int
    make: str
    model: str
    variant: str
    first_registration: date
    mileage_km: int
    fuel: Fuel
    gearbox: Gearbox
    body_type: str
    location_country: str
    location_postcode: str
    location_town: str | None = None
    vat_regime: VatRegime
    photo_url: str | None
    is_favourite: bool
    # Null while the user has no delivery address.
    transport: TransportEstimate | None = None


SELECT_CARDS = SELECT_LOTS.add_columns(
    Vehicle.auction_id,
    Vehicle.lot_number,
    Vehicle.make,
    Vehicle.model,
    Vehicle.variant,
    Vehicle.first_registration,
    Vehicle.mileage_km,
    Vehicle.fuel,
    Vehicle.gearbox,
    Vehicle.body_type,
    Vehicle.location_country,
    Vehicle.location_postcode,
    Auction.vat_regime,
    Vehicle.photo_urls[1].label("photo_url"),
)


def select_vehicle_cards(buyer: Buyer) -> Select[*tuple[Any, ...]]:
    """Select the rows that `build_vehicle_cards` takes. Callers add their joins, filters and columns."""
    is_favourite = exists().where(Favourite.user_id == buyer.user_id, Favourite.vehicle_id == Vehicle.id)
    return SELECT_CARDS.add_columns(is_favourite.correlate(Vehicle).label("is_favourite"))


async def build_vehicle_cards(
    context: AppContext, connection: AsyncConnection, buyer: Buyer, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[VehicleCard]:
    cards = []
    for row in rows:
        columns = row._asdict()
        lot_state = build_lot_state(Lot.model_validate(columns), buyer.company_id, buyer.user_id)
        cards.append(VehicleCard.model_validate(columns | vars(lot_state)))
    return cards
