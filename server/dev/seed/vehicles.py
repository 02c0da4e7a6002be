"""Generates a vehicle whose age, mileage, price, history and photos fit together."""

from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4

from dev.seed.catalogue import CatalogueModel, Site
from lotlane.auctions.condition import DamageItem, MaintenanceEntry
from lotlane.auctions.models import Fuel, Gearbox
from lotlane.operator.schemas import VehicleInput

COLOURS = ["white", "silver", "grey", "black", "blue", "red"]
SERVICES = [
    "Service, oil and filters",
    "Inspection, brake fluid",
    "Service, front brake pads",
    "Inspection, tyres",
]
ELECTRIC_SERVICES = ["Inspection, cabin filter", "Inspection, brake fluid", "Battery check, tyres"]
# Area, kind, severity and description.
DAMAGES = [
    ("bonnet", "stone_chips", "light", "Several chips on the leading edge"),
    ("rear_left_door", "scratch", "light", "6 cm, clear coat only"),
    ("rear_bumper", "dent", "medium", "3 cm, right corner"),
    ("front_bumper", "scuff", "light", "Lower edge"),
    ("front_right_wheel", "scuff", "medium", "Kerbed rim"),
    ("windscreen", "crack", "severe", "12 cm, passenger side"),
]
# The body type and colour that a close-up shows, and its index in `DAMAGES`.
DAMAGE_PHOTOS = {
    ("estate", "blue"): (1, "damage_scratch"),
    ("suv", "silver"): (2, "damage_dent"),
    ("hatchback", "red"): (3, "damage_scuff"),
    ("saloon", "silver"): (4, "damage_kerbed"),
}


def build_photo_url(body_type: str, colour: str, view: str) -> str:
    return f"/sample-photos/{body_type}-{colour}-{view}.webp"


def generate_damage_report(random: Random, body_type: str, colour: str) -> list[DamageItem] | None:
    photo_index, photo_view = DAMAGE_PHOTOS.get((body_type, colour), (None, ""))
    indexes = set(random.sample(range(len(DAMAGES)), random.choice([0, 1, 1, 2, 3])))
    if photo_index is not None:
        indexes.add(photo_index)
    elif random.random() < 0.05:
        return None
    return [
        DamageItem(
            area=area,
            kind=kind,
            severity=severity,
            description=description,
            photo_url=build_photo_url(body_type, colour, photo_view) if index == photo_index else None,
        )
        for index, (area, kind, severity, description) in enumerate(DAMAGES)
        if index in indexes
    ]


def generate_maintenance_entries(
    random: Random, fuel: Fuel, first_registration: date, age_days: int, mileage_km: int
) -> list[MaintenanceEntry]:
    return [
        MaintenanceEntry(
            date=first_registration + timedelta(days=day),
            mileage_km=round(mileage_km * (day + random.randint(-40, 20)) / age_days / 10) * 10,
            workshop_type="main_dealer" if day < 1500 else "independent",
            description=random.choice(ELECTRIC_SERVICES if fuel == Fuel.ELECTRIC else SERVICES),
        )
        for day in range(random.randint(330, 380), age_days - 30, random.randint(350, 400))
    ]


def generate_vehicle(
    random: Random, model: CatalogueModel, site: Site, lot_ends_at: datetime
) -> VehicleInput:
    age_days = random.randint(700, 2000 if model.fuel == Fuel.ELECTRIC else 2900)
    first_registration = lot_ends_at.date() - timedelta(days=age_days)
    annual_km = random.gauss(22_000 if model.fuel == Fuel.DIESEL else 14_000, 3000)
    mileage_km = round(max(annual_km, 5000) * age_days / 3650) * 10
    value_eur = model.new_price_eur * 0.78 * 0.91 ** (age_days / 365) * 0.975 ** (mileage_km / 10_000)
    colour = random.choice(COLOURS)
    damage_report = generate_damage_report(random, model.body_type, colour)
    is_automatic = model.fuel in (Fuel.ELECTRIC, Fuel.HYBRID, Fuel.PLUGIN_HYBRID) or (
        random.random() < model.new_price_eur / 55_000
    )
    return VehicleInput(
        id=uuid4(),
        make=model.make,
        model=model.model,
        variant=model.variant,
        first_registration=first_registration,
        mileage_km=mileage_km,
        mileage_guaranteed=True,
        fuel=model.fuel,
        gearbox=Gearbox.AUTOMATIC if is_automatic else Gearbox.MANUAL,
        body_type=model.body_type,
        colour=colour,
        power_kw=model.power_kw,
        location_country=site.country,
        location_postcode=site.postcode,
        start_price_eur=round(value_eur * random.uniform(0.9, 1.0) / 100) * 100,
        photo_urls=[
            build_photo_url(model.body_type, colour, view) for view in ("front", "side", "rear", "detail")
        ]
        + [item.photo_url for item in damage_report or [] if item.photo_url],
        damage_report=damage_report,
        maintenance_entries=generate_maintenance_entries(
            random, model.fuel, first_registration, age_days, mileage_km
        ),
        lot_ends_at=lot_ends_at,
    )
