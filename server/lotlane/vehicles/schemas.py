from lotlane.auctions.condition import DamageItem, MaintenanceEntry
from lotlane.vehicles.cards import VehicleCard


class VehicleDetail(VehicleCard):
    auction_title: str
    mileage_guaranteed: bool
    colour: str
    power_kw: int
    photo_urls: list[str]
    damage_report: list[DamageItem] | None
    maintenance_entries: list[MaintenanceEntry]
