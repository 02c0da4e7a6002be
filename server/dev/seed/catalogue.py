"""Models and sites from which sample lots are generated."""

from typing import NamedTuple

from lotlane.auctions.models import Fuel


class CatalogueModel(NamedTuple):
    make: str
    model: str
    variant: str
    body_type: str
    fuel: Fuel
    power_kw: int
    new_price_eur: int


class Site(NamedTuple):
    town: str
    country: str
    postcode: str


MODELS = [
    CatalogueModel("Volkswagen", "Golf Variant", "2.0 TDI Life", "estate", Fuel.DIESEL, 110, 33_000),
    CatalogueModel("Volkswagen", "Golf", "1.5 TSI Style", "hatchback", Fuel.PETROL, 96, 30_000),
    CatalogueModel("Volkswagen", "Passat", "2.0 TDI Business", "estate", Fuel.DIESEL, 110, 42_000),
    CatalogueModel("Volkswagen", "Tiguan", "2.0 TDI Elegance", "suv", Fuel.DIESEL, 110, 43_000),
    CatalogueModel("Volkswagen", "Touran", "1.5 TSI Comfortline", "mpv", Fuel.PETROL, 110, 36_000),
    CatalogueModel("Volkswagen", "ID.3", "Pro 58 kWh", "hatchback", Fuel.ELECTRIC, 150, 37_000),
    CatalogueModel("Škoda", "Octavia Combi", "2.0 TDI Ambition", "estate", Fuel.DIESEL, 110, 32_000),
    CatalogueModel("Škoda", "Kodiaq", "1.5 TSI Style", "suv", Fuel.PETROL, 110, 40_000),
    CatalogueModel("Audi", "A4", "35 TDI Advanced", "saloon", Fuel.DIESEL, 120, 45_000),
    CatalogueModel("BMW", "3 Series", "330e M Sport", "saloon", Fuel.PLUGIN_HYBRID, 215, 56_000),
    CatalogueModel("BMW", "X1", "sDrive18d", "suv", Fuel.DIESEL, 110, 43_000),
    CatalogueModel("Mercedes-Benz", "C-Class", "C 220 d Avantgarde", "saloon", Fuel.DIESEL, 143, 51_000),
    CatalogueModel("Mercedes-Benz", "Vito", "114 CDI Long", "van", Fuel.DIESEL, 100, 39_000),
    CatalogueModel("Peugeot", "308 SW", "1.5 BlueHDi Allure", "estate", Fuel.DIESEL, 96, 30_000),
    CatalogueModel("Peugeot", "208", "1.2 PureTech Active", "hatchback", Fuel.PETROL, 74, 21_000),
    CatalogueModel("Renault", "Clio", "1.0 TCe Zen", "hatchback", Fuel.PETROL, 67, 19_000),
    CatalogueModel("Renault", "Master", "2.3 dCi L2H2", "van", Fuel.DIESEL, 100, 35_000),
    CatalogueModel("Citroën", "Berlingo", "1.5 BlueHDi Feel", "mpv", Fuel.DIESEL, 75, 26_000),
    CatalogueModel("Ford", "Transit Custom", "2.0 EcoBlue Trend", "van", Fuel.DIESEL, 96, 36_000),
    CatalogueModel("Opel", "Astra Sports Tourer", "1.2 Turbo Edition", "estate", Fuel.PETROL, 81, 26_000),
    CatalogueModel("Toyota", "Corolla", "1.8 Hybrid Comfort", "estate", Fuel.HYBRID, 90, 32_000),
    CatalogueModel("Toyota", "RAV4", "2.5 Hybrid Dynamic", "suv", Fuel.HYBRID, 160, 44_000),
    CatalogueModel("Volvo", "XC40", "T4 Recharge", "suv", Fuel.PLUGIN_HYBRID, 155, 49_000),
    CatalogueModel("Tesla", "Model 3", "Long Range", "saloon", Fuel.ELECTRIC, 324, 51_000),
    CatalogueModel("Seat", "Leon", "1.5 TGI Style", "hatchback", Fuel.CNG, 96, 27_000),
    CatalogueModel("Dacia", "Duster", "1.0 ECO-G Comfort", "suv", Fuel.LPG, 74, 19_000),
]

SITES = [
    Site("Hannover", "DE", "30159"),
    Site("Utrecht", "NL", "3542"),
    Site("Lille", "FR", "59000"),
    Site("Antwerp", "BE", "2000"),
    Site("Poznań", "PL", "60-001"),
    Site("Milan", "IT", "20121"),
    Site("Valencia", "ES", "46001"),
    Site("Vienna", "AT", "1010"),
    Site("Munich", "DE", "80331"),
    Site("Lyon", "FR", "69007"),
    Site("Rotterdam", "NL", "3011"),
]

# Auction theme and the body types that it sells.
THEMES = {
    "Fleet Estates": {"estate", "saloon"},
    "Lease Returns": {"estate", "hatchback", "suv", "saloon", "mpv"},
    "Company Cars": {"estate", "saloon", "suv"},
    "City Cars": {"hatchback", "mpv"},
    "Commercial Vans": {"van"},
    "Family Cars": {"suv", "mpv", "estate"},
}
