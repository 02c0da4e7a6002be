import pytest

from tests.support.factory import build_vehicle_body

FIELDS = ("make", "model", "variant", "fuel", "bodyType", "firstRegistration")
LOTS = {
    "golf": ("Volkswagen", "Golf", "2.0 TDI", "diesel", "hatchback", "2020-06-01"),
    "golf_r": ("Volkswagen", "Golf", "R 4Motion", "petrol", "hatchback", "2022-01-01"),
    "passat": ("Volkswagen", "Passat", "GTE", "plugin_hybrid", "estate", "2020-03-01"),
    "id3": ("Volkswagen", "ID.3", "Pro", "electric", "hatchback", "2021-03-01"),
    "transporter": ("Volkswagen", "Transporter", "Caravelle", "diesel", "mpv", "2018-03-01"),
    "octavia": ("Škoda", "Octavia Combi", "Élégance", "cng", "estate", "2019-03-01"),
    "c_class": ("Mercedes-Benz", "C-Class", "220 d", "diesel", "saloon", "2019-03-01"),
    "cla": ("Mercedes-Benz", "CLA", "180", "petrol", "coupe", "2019-03-01"),
    "vito": ("Mercedes-Benz", "Vito", "114 CDI", "diesel", "van", "2019-03-01"),
    "bmw_3": ("BMW", "3 Series", "320d", "diesel", "saloon", "2019-03-01"),
    "bmw_x3": ("BMW", "X3", "3.0 xDrive", "petrol", "suv", "2019-03-01"),
    "rav4": ("Toyota", "RAV4", "Dynamic", "hybrid", "suv", "2019-03-01"),
    "peugeot_2008": ("Peugeot", "2008", "Allure", "lpg", "suv", "2021-03-01"),
    "peugeot_207": ("Peugeot", "207", "CC", "petrol", "convertible", "2008-03-01"),
}


@pytest.fixture
async def names_by_id(factory):
    bodies = [build_vehicle_body(**dict(zip(FIELDS, lot, strict=True))) for lot in LOTS.values()]
    ids = await factory.publish_vehicles(await factory.create_auction(), bodies)
    return dict(zip(ids, LOTS, strict=True))


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("golf diesel 2020", {"golf"}),
        ("golf 2019-2021", {"golf"}),
        ("golf 2021 – 2019", {"golf"}),
        ("golf 2020+", {"golf", "golf_r"}),
        ("Golf ab 2021", {"golf_r"}),
        ("golf bis 2021", {"golf"}),
        ("golf from 2019 to 2021", {"golf"}),
        ("golf 06/2020", {"golf"}),
        ("golf ab 07.2020", {"golf_r"}),
        ("peugeot 2008 2021", {"peugeot_2008"}),
        ("passat variant", {"passat"}),
        ("golf 2.0 tdi", {"golf"}),
        ("golf r", {"golf_r"}),
        ("vw passat", {"passat"}),
        ("skoda octavia", {"octavia"}),
        ("ŠKODA elegance", {"octavia"}),
        ("merc", {"c_class", "cla", "vito"}),
        ("mercedes c", {"c_class"}),
        ("Mercedes-Benz C-Klasse", {"c_class"}),
        ("mercedes cla", {"cla"}),
        ("c220d", {"c_class"}),
        ("bmw 3", {"bmw_3"}),
        ("bmw 3er", {"bmw_3"}),
        ("bmw 320", {"bmw_3"}),
        ("x3", {"bmw_x3"}),
        ("id3", {"id3"}),
        ("ID.3", {"id3"}),
        ("rav 4", {"rav4"}),
        ("peugeot 2008", {"peugeot_2008"}),
        ("hybride", {"passat", "rav4"}),
        ("plug-in hybrid", {"passat"}),
        ("Erdgas Kombi", {"octavia"}),
        ("électrique", {"id3"}),
        ("bestelwagen", {"vito"}),
        ("descapotable gasolina", {"peugeot_207"}),
        ("berlina gasolio", {"c_class", "bmw_3"}),
        ("golf benzyna", {"golf_r"}),
        ("transporter", {"transporter", "vito"}),
        ('"passat"', {"passat"}),
        ("%", set()),
        ("gol_", set()),
        ("g%f", set()),
        ("' | !golf:* \\", {"golf", "golf_r"}),
    ],
)
async def test_typed_text_finds_intended_lots(buyer, names_by_id, query, expected_names):
    page = await buyer.get_json("/vehicles", query=query)

    assert {names_by_id[item["id"]] for item in page["items"]} == expected_names


@pytest.mark.parametrize(
    "query",
    ["100000 km", "golf 100.000km", "golf bis 100 000 km", "golf <100,000 km", "100 tkm golf", "golf 100k"],
)
async def test_typed_mileage_is_a_maximum(factory, buyer, query):
    expected_id = await factory.create_lot(model="Golf", mileageKm=100_000)
    await factory.create_lot(model="Golf", mileageKm=100_001)

    assert [item["id"] for item in (await buyer.get_json("/vehicles", query=query))["items"]] == [expected_id]


@pytest.mark.parametrize("query", ["ford s-max 2019", "Ford S Max 2019", "s-max 2019 max 100.000 km"])
async def test_max_in_a_model_name_does_not_open_the_period(factory, buyer, query):
    expected_id = await factory.create_lot(make="Ford", model="S-Max", firstRegistration="2019-05-01")
    await factory.create_lot(make="Ford", model="S-Max", firstRegistration="2018-05-01")

    assert [item["id"] for item in (await buyer.get_json("/vehicles", query=query))["items"]] == [expected_id]


async def test_max_before_a_mileage_stays_in_the_model_name(factory, buyer):
    expected_id = await factory.create_lot(make="Ford", model="C-Max")
    await factory.create_lot(make="Mercedes-Benz", model="C-Class")

    page = await buyer.get_json("/vehicles", query="c-max 100.000 km")

    assert [item["id"] for item in page["items"]] == [expected_id]


async def test_model_name_after_its_make_is_not_a_body_type(factory, buyer):
    await factory.create_lot(make="Volkswagen", model="Caddy", bodyType="van")

    assert (await buyer.get_json("/vehicles", query="vw transporter"))["items"] == []


@pytest.mark.usefixtures("names_by_id")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("peu", [("Peugeot", None, 2), ("Peugeot", "2008", 1), ("Peugeot", "207", 1)]),
        ("vw go", [("Volkswagen", "Golf", 2)]),
        ("golf diesel", []),
    ],
)
async def test_suggestions_complete_makes_and_models(buyer, query, expected):
    items = (await buyer.get_json("/vehicles/suggestions", query=query))["items"]

    assert [(item["make"], item["model"], item["count"]) for item in items] == expected


@pytest.mark.usefixtures("names_by_id")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("volkswagon golf", [("Volkswagen", "Golf")]),
        ("vw pasat", [("Volkswagen", "Passat")]),
        ("peugot 207", [("Peugeot", "207")]),
        ("peugeot 307", []),
        ("lamborghini", []),
    ],
)
async def test_suggestions_correct_misspelled_names(buyer, query, expected):
    items = (await buyer.get_json("/vehicles/suggestions", query=query))["items"]

    assert [(item["make"], item["model"]) for item in items] == expected
