"""Reads postcode centroids from the bundled file or from a GeoNames postal-code dump."""

import csv
import gzip
import io
import re
import zipfile
import zlib
from collections import defaultdict
from collections.abc import Iterator
from math import dist
from pathlib import Path
from statistics import fmean
from typing import NamedTuple, TextIO

from lotlane.transport.postcode_formats import FORMATS_BY_COUNTRY, parse_postcode

DATA_DIRECTORY = Path(__file__).parent / "data"
GEONAMES_ENCODING = "utf-8-sig"
GEONAMES_LATITUDE_INDEX = 9
GEONAMES_LONGITUDE_INDEX = 10


class Centroid(NamedTuple):
    town: str
    latitude: float
    longitude: float


# By country and lookup key.
Centroids = dict[tuple[str, str], Centroid]


class PostcodeDataError(Exception):
    pass


def read_bundled_table(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_bundled_centroids() -> Centroids:
    with gzip.open(DATA_DIRECTORY / "postcodes.csv.gz", "rt", encoding="utf-8", newline="") as file:
        return {
            (row["country"], row["postcode"]): Centroid(
                row["locality"], float(row["latitude"]), float(row["longitude"])
            )
            for row in csv.DictReader(file)
        }


def open_geonames_dump(path: Path) -> TextIO:
    if path.suffix == ".gz":
        return gzip.open(path, "rt", encoding=GEONAMES_ENCODING)
    if path.suffix != ".zip":
        return path.open(encoding=GEONAMES_ENCODING)
    with zipfile.ZipFile(path) as archive:
        names = [name for name in archive.namelist() if name != "readme.txt"]
        if len(names) != 1:
            raise ValueError(f"expected one data file in the archive, found {names}")
        return io.TextIOWrapper(archive.open(names[0]), encoding=GEONAMES_ENCODING)


def parse_geonames_row(columns: list[str]) -> tuple[str, Centroid]:
    """Return the lookup key and the centroid."""
    country, postcode, town = columns[:3]
    parsed = parse_postcode(country, postcode)
    if parsed is None:
        raise ValueError(f"postcode={postcode!r} does not have the format of country={country}")
    latitude, longitude = float(columns[GEONAMES_LATITUDE_INDEX]), float(columns[GEONAMES_LONGITUDE_INDEX])
    if not (-90 <= latitude <= 90 and -180 <= longitude <= 180):
        raise ValueError(f"latitude={latitude}, longitude={longitude} is out of range")
    return parsed.key, Centroid(town, latitude, longitude)


def read_geonames_rows(file: TextIO) -> Iterator[tuple[tuple[str, str], Centroid]]:
    """Skip blank lines, countries without a postcode format and rows without coordinates."""
    for line_number, line in enumerate(file, start=1):
        if not line.strip():
            continue
        columns = [column.strip() for column in line.split("\t")]
        try:
            if len(columns) <= GEONAMES_LONGITUDE_INDEX:
                raise ValueError(f"expected 12 tab-separated columns, found {len(columns)}")
            if not re.fullmatch("[A-Z]{2}", columns[0]):
                raise ValueError(f"country={columns[0]!r} is not two upper-case letters")
            if columns[0] in FORMATS_BY_COUNTRY and columns[GEONAMES_LATITUDE_INDEX]:
                key, centroid = parse_geonames_row(columns)
                yield (columns[0], key), centroid
        except ValueError as error:
            raise ValueError(f"line {line_number}: {error}") from None


def find_central_centroid(centroids: list[Centroid]) -> Centroid:
    mean = fmean(item.latitude for item in centroids), fmean(item.longitude for item in centroids)
    return min(centroids, key=lambda item: (dist(mean, (item.latitude, item.longitude)), item.town))


def read_geonames_centroids(path: Path) -> Centroids:
    """A dump has one row per locality. A postcode with several takes the one nearest to their mean."""
    rows_by_postcode = defaultdict(list)
    try:
        with open_geonames_dump(path) as file:
            for postcode, centroid in read_geonames_rows(file):
                rows_by_postcode[postcode].append(centroid)
        if not rows_by_postcode:
            raise ValueError("it has no row with coordinates in a supported country")
    except (OSError, EOFError, ValueError, zipfile.BadZipFile, zlib.error) as error:
        raise PostcodeDataError(
            f"POSTCODE_DATA_PATH={path} is not a readable GeoNames postal-code dump: {error}"
        ) from None
    return {postcode: find_central_centroid(rows) for postcode, rows in rows_by_postcode.items()}
