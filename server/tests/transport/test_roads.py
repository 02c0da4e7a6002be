import pytest

from lotlane.transport.centroids import read_bundled_table
from lotlane.transport.geography import load_geography
from lotlane.transport.postcodes import Position

BERLIN = ("DE", "10115")


def estimate_route(origin, destination):
    geography = load_geography(None)
    return geography.estimate_route(
        geography.resolve_postcode(*origin).position, geography.resolve_postcode(*destination).position
    )


def test_utrecht_to_berlin_is_about_640_km():
    assert estimate_route(("NL", "3542"), BERLIN) == (pytest.approx(640, rel=0.05), False)


def test_route_within_one_postcode_has_no_length():
    assert estimate_route(BERLIN, BERLIN) == (0, False)


def test_route_follows_the_coast_instead_of_crossing_the_sea():
    barcelona, rome = ("ES", "08002"), ("IT", "00118")
    assert estimate_route(barcelona, rome) == (pytest.approx(1360, rel=0.1), False)


@pytest.mark.parametrize("island", [("ES", "07001"), ("FR", "20000"), ("IT", "90133"), ("GB", "SW1A")])
def test_route_to_an_island_has_a_ferry(island):
    assert estimate_route(BERLIN, island).has_ferry


def test_ferry_counts_with_its_own_length():
    assert estimate_route(("ES", "08002"), ("ES", "07001")).distance_km == pytest.approx(210, abs=15)


def test_every_node_is_reachable():
    geography = load_geography(None)
    origin = geography.resolve_postcode(*BERLIN).position
    for node in read_bundled_table("road_nodes.csv"):
        position = Position(float(node["latitude"]), float(node["longitude"]), node["landmass"])
        assert geography.estimate_route(origin, position).distance_km < 5000


def test_every_served_landmass_has_a_node():
    landmasses = {row["landmass"] for row in read_bundled_table("landmass_prefixes.csv")} - {"no_service"}
    assert landmasses <= {node["landmass"] for node in read_bundled_table("road_nodes.csv")}
