"""The representation of a vehicle that every list shares."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, exists

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.lots import SELECT_LOTS, Lot, LotState, build_lot_state
from lotlane.auctions.models import Auction, Fuel, Gearbox, VatRegime, Vehicle
from lotlane.core.context import AppContext
from lotlane.transport.estimates import build_rates_column, estimate_transport, find_location
from lotlane.transport.geography import get_geography
from lotlane.transport.postcodes import Location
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
    statement = SELECT_CARDS.add_columns(is_favourite.correlate(Vehicle).label("is_favourite"))
    if buyer.delivery_country is None:
        return statement
    return statement.add_columns(build_rates_column(buyer.delivery_country))


def build_vehicle_cards(
    context: AppContext, buyer: Buyer, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[VehicleCard]:
    geography = get_geography(context)
    destination = None
    if buyer.delivery_country and buyer.delivery_postcode:
        destination = find_location(geography, buyer.delivery_country, buyer.delivery_postcode)

    cards = []
    for row in rows:
        columns = row._asdict()
        pickup = find_location(geography, columns["location_country"], columns["location_postcode"])
        if isinstance(pickup, Location):
            columns["location_town"] = pickup.town
        if destination:
            columns["transport"] = estimate_transport(
                geography, pickup, destination, columns["transport_rates"]
            )
        lot_state = build_lot_state(Lot.model_validate(columns), buyer.company_id, buyer.user_id)
        cards.append(VehicleCard.model_validate(columns | vars(lot_state)))
    return cards
