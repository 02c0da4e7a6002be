"""The API's error codes and the exception that carries them."""

from enum import StrEnum

from lotlane.core.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_TOKEN = "invalid_token"
    COMPANY_SUSPENDED = "company_suspended"
    COMPANY_PENDING = "company_pending"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BID_ID_CONFLICT = "bid_id_conflict"
    BID_EXPIRED = "bid_expired"
    AUCTION_NOT_STARTED = "auction_not_started"
    LOT_CLOSED = "lot_closed"
    COMPANY_ALREADY_LEADING = "company_already_leading"
    BID_LIMIT_REACHED = "bid_limit_reached"
    BID_BELOW_MINIMUM = "bid_below_minimum"
    BID_ABOVE_LIMIT = "bid_above_limit"
    TRANSPORT_NOT_AVAILABLE = "transport_not_available"
    QUOTE_EXPIRED = "quote_expired"
    BOOKING_NOT_ALLOWED = "booking_not_allowed"
    SAVED_SEARCH_LIMIT_REACHED = "saved_search_limit_reached"
    CLAIM_NOT_ALLOWED = "claim_not_allowed"
    LOT_NOT_EDITABLE = "lot_not_editable"
    INVALID_TRANSITION = "invalid_transition"
    EMAIL_ALREADY_USED = "email_already_used"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    VALIDATION_FAILED = "validation_failed"
    INVALID_POSTCODE = "invalid_postcode"
    UNKNOWN_POSTCODE = "unknown_postcode"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


# Every other code is a conflict with a business rule, with status 409.
HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.COMPANY_SUSPENDED: 403,
    ErrorCode.COMPANY_PENDING: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_POSTCODE: 422,
    ErrorCode.UNKNOWN_POSTCODE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class FieldError(Schema):
    field: str
    message: str


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: tuple[FieldError, ...] = ()


class ApiError(Exception):
    """An error that is answered with `body`. A subclass replaces `body` to add details."""

    def __init__(self, code: ErrorCode, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message)
        self.http_status = HTTP_STATUS_BY_CODE.get(code, 409)
        self.headers = headers


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} with id={resource_id} does not exist")


class InvalidFieldsError(ApiError):
    def __init__(self, messages_by_field: dict[str, str]) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED,
            "; ".join(f"{field}: {message}" for field, message in messages_by_field.items()),
        )
        self.body.fields = tuple(
            FieldError(field=field, message=message) for field, message in messages_by_field.items()
        )
