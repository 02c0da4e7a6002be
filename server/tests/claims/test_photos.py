import errno
import os
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from lotlane.claims.photos import MAX_PHOTO_BYTES
from lotlane.claims.upload import MAX_BODY_BYTES
from tests.support.purchases import encode_photo, submit_claim

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (52, 31, 12)}
    return exif.tobytes()


async def upload_and_download(buyer, purchase_id, photo, urls_field="photoUrls"):
    claim = (await submit_claim(buyer, purchase_id, [photo])).raise_for_status().json()
    return Image.open(BytesIO((await buyer.get(claim[urls_field][0])).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_photo_is_stored_upright_without_gps(buyer, purchase_id, image_format):
    photo = encode_photo(image_format, (400, 300), exif=build_exif(orientation=6))
    image = await upload_and_download(buyer, purchase_id, photo)
    assert (image.format, image.size, dict(image.getexif())) == ("JPEG", (300, 400), {})


async def test_comment_and_xmp_are_removed(buyer, purchase_id):
    image = await upload_and_download(buyer, purchase_id, encode_photo(comment="Berlin", xmp=b"<Berlin/>"))
    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    "photo",
    [
        pytest.param(
            encode_photo("MPO", save_all=True, append_images=[Image.new("RGB", (40, 30))]), id="mpo"
        ),
        pytest.param(encode_photo(progressive=True), id="progressive"),
        pytest.param(encode_photo(mode="CMYK"), id="cmyk"),
        pytest.param(encode_photo(mode="L"), id="greyscale"),
        pytest.param(encode_photo("PNG", mode="P"), id="palette"),
        pytest.param(encode_photo() + b"ftypmp42" * 1000, id="appended_video"),
        pytest.param(encode_photo(exif=build_exif(orientation=0)), id="undefined_orientation"),
    ],
)
async def test_ordinary_picture_is_accepted(buyer, purchase_id, photo):
    assert (await upload_and_download(buyer, purchase_id, photo)).size == (400, 300)


async def test_transparency_becomes_white(buyer, purchase_id):
    image = await upload_and_download(
        buyer, purchase_id, encode_photo("PNG", mode="RGBA", color=(0, 0, 0, 0))
    )
    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_photo_at_the_pixel_limit_is_scaled_down(buyer, purchase_id):
    image = await upload_and_download(buyer, purchase_id, encode_photo(size=(10_000, 5000), mode="L"))
    assert image.size == (4096, 2048)


async def test_thumbnail_is_small(buyer, purchase_id):
    image = await upload_and_download(buyer, purchase_id, encode_photo(size=(1600, 1200)), "thumbnailUrls")
    assert image.size == (400, 300)


@pytest.mark.parametrize(
    ("photo", "expected_status"),
    [
        pytest.param(encode_photo().ljust(MAX_PHOTO_BYTES + 1), 413, id="too_many_bytes"),
        pytest.param(encode_photo("PNG", (10_000, 5001), mode="1"), 413, id="too_many_pixels"),
        pytest.param(b"%PDF-1.7", 415, id="pdf"),
        pytest.param(b"", 415, id="empty"),
        pytest.param(encode_photo("TIFF"), 415, id="tiff"),
        pytest.param(encode_photo()[:-500], 415, id="truncated"),
    ],
)
async def test_refused_photo_is_named_and_leaves_nothing(
    buyer, purchase_id, upload_directory, photo, expected_status
):
    response = await submit_claim(buyer, purchase_id, [encode_photo(), photo])
    assert (response.status_code, response.json()["fields"][0]["field"]) == (expected_status, "photos.1")
    assert "IMG_1.jpg" in response.json()["message"]
    assert list(upload_directory.glob("claims/*")) == []
    assert (await buyer.get_json(f"/purchases/{purchase_id}/claims"))["items"] == []


async def test_ten_photos_at_the_byte_limit_are_accepted(buyer, purchase_id):
    response = await submit_claim(buyer, purchase_id, [encode_photo().ljust(MAX_PHOTO_BYTES)] * 10)
    assert len(response.json()["photoUrls"]) == 10


async def test_eleven_photos_are_refused(buyer, purchase_id):
    response = await submit_claim(buyer, purchase_id, [encode_photo()] * 11)
    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "photos")


class RecordingBody:
    was_read = False

    async def __aiter__(self):
        self.was_read = True
        yield b"--b--"


async def test_body_without_token_is_not_read(client, purchase_id):
    body = RecordingBody()
    response = await client.post(f"/purchases/{purchase_id}/claims", content=body, headers=MULTIPART_HEADERS)
    assert (response.status_code, body.was_read) == (401, False)


async def test_oversized_body_is_not_read(buyer, purchase_id):
    body = RecordingBody()
    headers = MULTIPART_HEADERS | {"Content-Length": str(MAX_BODY_BYTES + 1)}
    response = await buyer.post(f"/purchases/{purchase_id}/claims", content=body, headers=headers)
    assert (response.status_code, body.was_read) == (413, False)


def raise_disk_full(*_):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


async def test_full_upload_disk_leaves_nothing_and_allows_a_retry(
    buyer, purchase_id, upload_directory, monkeypatch
):
    claim_id = str(uuid4())
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_disk_full)
        response = await submit_claim(buyer, purchase_id, [encode_photo()], id=claim_id)
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert list(upload_directory.glob("claims/*")) == []
    assert (await submit_claim(buyer, purchase_id, [encode_photo()], id=claim_id)).status_code == 201


async def test_full_upload_disk_still_accepts_text(buyer, purchase_id, monkeypatch):
    monkeypatch.setattr(os, "fsync", raise_disk_full)
    assert (await submit_claim(buyer, purchase_id)).status_code == 201


async def test_full_temporary_disk_is_reported_as_unavailable(buyer, purchase_id, monkeypatch):
    monkeypatch.setattr("tempfile.SpooledTemporaryFile.rollover", raise_disk_full)
    response = await submit_claim(buyer, purchase_id, [encode_photo().ljust(2_000_000)])
    assert response.status_code == 503
