"""The postcode index and the road network, which each process loads once."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

from lotlane.core.context import AppContext
from lotlane.transport.centroids import read_bundled_centroids, read_geonames_centroids
from lotlane.transport.postcodes import Location, Position, PostcodeIndex
from lotlane.transport.roads import RoadNetwork, Route

LOCATION_CACHE_SIZE = 20_000
ROUTE_CACHE_SIZE = 50_000


@dataclass(frozen=True)
class Geography:
    countries: set[str]
    resolve_postcode: Callable[[str, str], Location]
    estimate_route: Callable[[Position, Position], Route]


@cache
def load_geography(postcode_data_path: Path | None) -> Geography:
    postcodes = PostcodeIndex(
        read_geonames_centroids(postcode_data_path) if postcode_data_path else read_bundled_centroids()
    )
    return Geography(
        countries=postcodes.countries,
        resolve_postcode=lru_cache(LOCATION_CACHE_SIZE)(postcodes.resolve_postcode),
        estimate_route=lru_cache(ROUTE_CACHE_SIZE)(RoadNetwork().estimate_route),
    )


def get_geography(context: AppContext) -> Geography:
    return load_geography(context.settings.postcode_data_path)
