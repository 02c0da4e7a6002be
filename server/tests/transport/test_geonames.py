import gzip
import zipfile

import pytest

from lotlane.main import create_app
from lotlane.transport.centroids import Centroid, PostcodeDataError, read_geonames_centroids


def build_line(country="DE", postcode="50667", town="Köln", latitude="50.94", longitude="6.95"):
    return "\t".join([country, postcode, town, "", "", "", "", "", "", latitude, longitude, "4"]) + "\n"


COLOGNE = {("DE", "50667"): Centroid("Köln", 50.94, 6.95)}


@pytest.fixture
def read_dump(tmp_path):
    def write_and_read(text):
        path = tmp_path / "DE.txt"
        path.write_bytes(text.encode())
        return read_geonames_centroids(path)

    return write_and_read


def test_file_saved_on_windows_is_read(read_dump):
    assert read_dump("\ufeff" + build_line().replace("\n", "\r\n\r\n")) == COLOGNE


def test_gzip_file_is_read(tmp_path):
    path = tmp_path / "DE.txt.gz"
    path.write_bytes(gzip.compress(build_line().encode()))
    assert read_geonames_centroids(path) == COLOGNE


def test_zip_archive_is_read_without_its_readme(tmp_path):
    path = tmp_path / "DE.zip"
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("readme.txt", "Readme")
        archive.writestr("DE.txt", build_line())
    assert read_geonames_centroids(path) == COLOGNE


def test_unsupported_countries_and_rows_without_coordinates_are_skipped(read_dump):
    text = build_line("US", "10115") + build_line(postcode="10115", latitude="", longitude="") + build_line()
    assert read_dump(text) == COLOGNE


def test_postcodes_are_reduced_to_their_lookup_keys(read_dump):
    text = build_line("PT", "1000-001") + build_line("LU", "L-1111") + build_line("FR", "75381 CEDEX 08")
    assert set(read_dump(text)) == {("PT", "1000"), ("LU", "1111"), ("FR", "75381")}


def test_postcode_with_several_localities_takes_the_central_one(read_dump):
    text = (
        build_line(town="North", latitude="51.0") + build_line() + build_line(town="South", latitude="50.9")
    )
    assert read_dump(text) == COLOGNE


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no row with coordinates"),
        ("DE,50667,Köln\n", "line 1: expected 12 tab-separated columns, found 1"),
        (build_line() + build_line(postcode="1067"), "line 2: postcode='1067'"),
        (build_line(country="de"), "line 1: country='de'"),
        (build_line(latitude="50,94"), "line 1: .*'50,94'"),
        (build_line(latitude="509.4"), "line 1: latitude=509.4"),
    ],
)
def test_malformed_file_is_refused_with_the_cause(read_dump, text, expected_message):
    with pytest.raises(PostcodeDataError, match=expected_message):
        read_dump(text)


async def test_missing_file_stops_the_start(settings, tmp_path):
    app = create_app(settings.model_copy(update={"postcode_data_path": tmp_path / "missing.txt"}))
    with pytest.raises(PostcodeDataError, match=r"POSTCODE_DATA_PATH=.*missing\.txt"):
        await app.router.lifespan_context(app).__aenter__()
