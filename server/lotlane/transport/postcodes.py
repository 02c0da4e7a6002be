"""Resolves a postcode to coordinates and a landmass."""

from bisect import bisect_left
from collections import defaultdict
from typing import NamedTuple

from lotlane.core.errors import ApiError, ErrorCode
from lotlane.transport.centroids import Centroids, read_bundled_table
from lotlane.transport.postcode_formats import parse_postcode

DEFAULT_LANDMASS = "continent"
UNSERVED_LANDMASS = "no_service"
DEFAULT_MIN_PREFIX_LENGTH = 2
MIN_PREFIX_LENGTH_BY_COUNTRY = {"DK": 1, "LU": 1}


class Position(NamedTuple):
    latitude: float
    longitude: float
    landmass: str


class Location(NamedTuple):
    country: str
    # The caller's postcode, in the country's notation.
    postcode: str
    # None when `position` is that of a neighbouring postcode.
    town: str | None
    position: Position


def count_common_prefix(first_key: str, second_key: str) -> int:
    return max(length for length in range(len(first_key) + 1) if second_key.startswith(first_key[:length]))


def calculate_key_difference(first_key: str, second_key: str) -> int:
    base = 10 if first_key.isdigit() and second_key.isdigit() else 36
    return abs(int(first_key, base) - int(second_key, base))


class PostcodeIndex:
    def __init__(self, centroids: Centroids) -> None:
        self._centroids = centroids
        self._landmass_by_prefix = {
            (row["country"], row["prefix"]): row["landmass"]
            for row in read_bundled_table("landmass_prefixes.csv")
        }
        # By country and landmass.
        self._sorted_keys: dict[tuple[str, str], list[str]] = defaultdict(list)
        for country, key in sorted(centroids):
            self._sorted_keys[country, self._get_landmass(country, key)].append(key)
        self.countries = {country for country, _ in self._sorted_keys}

    def resolve_postcode(self, country: str, postcode: str) -> Location:
        """Raise `invalid_postcode`, `unknown_postcode` or `transport_not_available`."""
        if country not in self.countries:
            raise ApiError(ErrorCode.TRANSPORT_NOT_AVAILABLE, f"country={country} has no postcode data")
        parsed = parse_postcode(country, postcode)
        if parsed is None:
            raise ApiError(
                ErrorCode.INVALID_POSTCODE,
                f"postcode={postcode!r} does not have the format of country={country}",
            )
        landmass = self._get_landmass(country, parsed.key)
        if landmass == UNSERVED_LANDMASS:
            raise ApiError(
                ErrorCode.TRANSPORT_NOT_AVAILABLE,
                f"postcode={parsed.text} in country={country} has no road or ferry link",
            )
        key = self._find_nearest_key(country, landmass, parsed.key)
        if key is None:
            raise ApiError(
                ErrorCode.UNKNOWN_POSTCODE, f"postcode={parsed.text} is not known in country={country}"
            )
        town, latitude, longitude = self._centroids[country, key]
        position = Position(latitude, longitude, landmass)
        return Location(country, parsed.text, town if key == parsed.key else None, position)

    def _get_landmass(self, country: str, key: str) -> str:
        for length in range(len(key), -1, -1):
            if landmass := self._landmass_by_prefix.get((country, key[:length])):
                return landmass
        return DEFAULT_LANDMASS

    def _find_nearest_key(self, country: str, landmass: str, key: str) -> str | None:
        """Return `key` if it is known, else the numerically nearest key with the longest common prefix."""
        if (country, key) in self._centroids:
            return key
        keys = self._sorted_keys.get((country, landmass), [])
        index = bisect_left(keys, key)
        prefix_lengths = {
            neighbour: count_common_prefix(key, neighbour)
            for neighbour in keys[max(index - 1, 0) : index + 1]
        }
        min_length = MIN_PREFIX_LENGTH_BY_COUNTRY.get(country, DEFAULT_MIN_PREFIX_LENGTH)
        return min(
            (neighbour for neighbour, length in prefix_lengths.items() if length >= min_length),
            key=lambda neighbour: (-prefix_lengths[neighbour], calculate_key_difference(key, neighbour)),
            default=None,
        )
