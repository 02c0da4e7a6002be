from lotlane.core.pagination import Page
from lotlane.vehicles.cards import VehicleCard


class FavouritePage(Page[VehicleCard]):
    total_count: int
