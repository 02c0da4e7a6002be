"""Turns every exception into the API's one error format."""

from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from lotlane.core.errors import ApiError, ErrorCode, ErrorResponse, InvalidFieldsError

logger = structlog.get_logger()

MAX_REPORTED_FIELD_COUNT = 20
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    status: {"model": ErrorResponse, "description": "Error"} for status in ("4XX", "5XX")
}
ERROR_CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(error: ApiError) -> Response:
    return Response(
        error.body.model_dump_json(by_alias=True), error.http_status, error.headers, "application/json"
    )


def format_field_path(location: tuple[str | int, ...]) -> str:
    """Drop the leading `body`, `query` or `path`, unless nothing follows it."""
    return ".".join(str(part) for part in location[1:] or location)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        details = error.errors()[:MAX_REPORTED_FIELD_COUNT]
        return build_error_response(
            InvalidFieldsError({format_field_path(detail["loc"]): detail["msg"] for detail in details})
        )

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return build_error_response(ApiError(code, error.detail, dict(error.headers or {})))

    @app.exception_handler(exc.DataError)
    async def handle_data_error(_: Request, error: exc.DataError) -> Response:
        """Covers values that pass validation but not PostgreSQL, such as a huge integer in a cursor."""
        logger.warning("value_refused_by_database", error_type=type(error.orig).__name__)
        return build_error_response(
            ApiError(ErrorCode.VALIDATION_FAILED, "A value of the request is out of range or malformed")
        )

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> Response:
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return build_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> Response:
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error"))
