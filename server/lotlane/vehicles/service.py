from uuid import UUID

from lotlane.accounts.authentication import Buyer
from lotlane.auctions.models import Auction, Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import NotFoundError
from lotlane.vehicles.cards import build_vehicle_cards, select_vehicle_cards
from lotlane.vehicles.schemas import VehicleDetail


async def get_vehicle(context: AppContext, buyer: Buyer, vehicle_id: UUID) -> VehicleDetail:
    statement = select_vehicle_cards(buyer).add_columns(
        Auction.title.label("auction_title"),
        Vehicle.mileage_guaranteed,
        Vehicle.colour,
        Vehicle.power_kw,
        Vehicle.photo_urls,
        Vehicle.damage_report,
        Vehicle.maintenance_entries,
    )
    async with context.database.connect() as connection:
        row = (await connection.execute(statement.where(Vehicle.id == vehicle_id))).first()
        if row is None:
            raise NotFoundError("Vehicle", vehicle_id)
    [card] = build_vehicle_cards(context, buyer, [row])
    vehicle = VehicleDetail.model_validate(row._asdict() | vars(card))
    vehicle.maintenance_entries.sort(key=lambda entry: (entry.date, entry.mileage_km))
    return vehicle
