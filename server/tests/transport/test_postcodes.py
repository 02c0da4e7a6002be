import csv
from pathlib import Path

import pytest

from lotlane.core.errors import ApiError
from lotlane.transport.centroids import Centroid
from lotlane.transport.geography import load_geography
from lotlane.transport.postcodes import PostcodeIndex

# The expected results are model-labelled.
with (Path(__file__).parent / "postcode_inputs.csv").open(encoding="utf-8", newline="") as file:
    CASES = list(csv.DictReader(file))


def resolve_postcode(country, postcode):
    return load_geography(None).resolve_postcode(country, postcode)


@pytest.mark.parametrize(
    ("country", "text", "expected_town"),
    [
        (case["country"], case["input"], case["expected_locality"])
        for case in CASES
        if not case["expected_error"]
    ],
)
def test_accepted_input_gives_its_town(country, text, expected_town):
    assert resolve_postcode(country, text).town == (expected_town or None)


@pytest.mark.parametrize(
    ("country", "text", "expected_code"),
    [(case["country"], case["input"], case["expected_error"]) for case in CASES if case["expected_error"]],
)
def test_refused_input_gives_its_error(country, text, expected_code):
    with pytest.raises(ApiError) as raised:
        resolve_postcode(country, text)
    assert raised.value.body.code == expected_code


@pytest.mark.parametrize(
    ("country", "text", "expected_postcode"),
    [
        ("DE", "d-01067 Dresden", "01067"),
        ("DE", "１０１１５", "10115"),
        ("NL", "1012ab, Amsterdam", "1012 AB"),
        ("NL", "5211 's-Hertogenbosch", "5211"),
        ("PL", "00950", "00-950"),
        ("PT", "1000001", "1000-001"),
        ("SE", "11455", "114 55"),
        ("GB", "e11aa", "E1 1AA"),
        ("IE", "T12 Cork", "T12"),
    ],
)
def test_postcode_is_returned_in_the_notation_of_its_country(country, text, expected_postcode):
    assert resolve_postcode(country, text).postcode == expected_postcode


def test_dutch_postcode_is_invalid_in_another_country_with_four_digits():
    with pytest.raises(ApiError, match="format of country=BE"):
        resolve_postcode("BE", "1012 AB")


def test_missing_postcode_takes_the_position_with_the_longest_common_prefix():
    index = PostcodeIndex({("DE", "10199"): Centroid("A", 1, 1), ("DE", "10290"): Centroid("B", 2, 2)})
    assert index.resolve_postcode("DE", "10200").position.latitude == 2


def test_missing_postcode_takes_no_position_on_another_landmass():
    index = PostcodeIndex({("ES", "07699"): Centroid("Mallorca", 39.4, 3.2)})
    with pytest.raises(ApiError, match="is not known"):
        index.resolve_postcode("ES", "07701")
