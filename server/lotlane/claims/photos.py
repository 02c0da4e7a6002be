"""Checks uploaded photos by their content, and stores them as upright JPEG files without metadata."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from fastapi import UploadFile
from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from lotlane.core.errors import ApiError, ErrorCode, FieldError
from lotlane.core.settings import Settings
from lotlane.core.storage import report_storage_error, write_file

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
# Pillow's JPEG reader also opens MPO, the format of portrait and HDR pictures.
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
JPEG_QUALITY = 88


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


MAX_SIDE_PIXELS = {PhotoSize.FULL: 4096, PhotoSize.THUMBNAIL: 400}

register_heif_opener()
# A decoded photo takes up to several hundred megabytes, so the worker count bounds the process's memory.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photos")


class InvalidPhotoError(ApiError):
    def __init__(self, code: ErrorCode, index: int, photo: UploadFile, reason: str) -> None:
        message = f"filename={photo.filename!r} {reason}"
        super().__init__(code, f"photos.{index}: {message}")
        self.body.fields = (FieldError(field=f"photos.{index}", message=message),)


def get_photo_directory(settings: Settings, upload_id: UUID) -> Path:
    return settings.upload_directory / "claims" / str(upload_id)


def get_photo_path(directory: Path, index: int, size: PhotoSize) -> Path:
    return directory / f"{index}-{size}.jpg"


def decode_photo(file: BinaryIO) -> Image.Image:
    """Return the upright pixels on a new white image, which has none of the file's metadata."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        source.thumbnail((MAX_SIDE_PIXELS[PhotoSize.FULL],) * 2)
        pixels = source.convert("RGBA")
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def store_photo(directory: Path, index: int, photo: UploadFile) -> None:
    try:
        image = decode_photo(photo.file)
    except Image.DecompressionBombError:
        reason = f"has more than {MAX_PHOTO_PIXELS} pixels"
        raise InvalidPhotoError(ErrorCode.PAYLOAD_TOO_LARGE, index, photo, reason) from None
    # The decoders report a damaged file with many unrelated exception types.
    except Exception:
        reason = "is not a readable JPEG, PNG, WebP or HEIC picture"
        raise InvalidPhotoError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, index, photo, reason) from None

    for size, max_side_pixels in MAX_SIDE_PIXELS.items():
        image.thumbnail((max_side_pixels, max_side_pixels))
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        write_file(get_photo_path(directory, index, size), output.getvalue())


async def store_photos(directory: Path, photos: Sequence[UploadFile]) -> None:
    """Raises `ApiError`, after which the caller deletes `directory`."""
    for index, photo in enumerate(photos):
        if photo.size and photo.size > MAX_PHOTO_BYTES:
            reason = f"has {photo.size} bytes, above the limit of {MAX_PHOTO_BYTES}"
            raise InvalidPhotoError(ErrorCode.PAYLOAD_TOO_LARGE, index, photo, reason)
    try:
        for index, photo in enumerate(photos):
            await asyncio.wrap_future(_executor.submit(store_photo, directory, index, photo))
    except OSError as error:
        raise report_storage_error(error) from None
