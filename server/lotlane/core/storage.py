"""Files under `UPLOAD_DIRECTORY`, which all API hosts share."""

import os
import shutil
from pathlib import Path

import structlog

from lotlane.core.errors import ApiError, ErrorCode

logger = structlog.get_logger()


def write_file(path: Path, content: bytes) -> None:
    """Block until `content` is on disk, so that a row that is committed afterwards names a complete file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def delete_directory(path: Path) -> None:
    shutil.rmtree(path, ignore_errors=True)


def report_storage_error(error: OSError) -> ApiError:
    """Log a full or failing disk, and return the error with which to answer the request."""
    logger.error("storage_unavailable", reason=error.strerror, path=error.filename)
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The upload storage is unavailable")
