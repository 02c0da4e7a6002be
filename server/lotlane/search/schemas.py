from enum import StrEnum


class VehicleSort(StrEnum):
    ENDING_SOONEST = "ending_soonest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"
    MILEAGE_ASC = "mileage_asc"
    MILEAGE_DESC = "mileage_desc"
