from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator, Field, StringConstraints

from lotlane.claims.models import ClaimCategory, ClaimStatus
from lotlane.core.errors import ErrorResponse
from lotlane.core.schemas import LongText, Schema
from lotlane.purchases.rules import ClaimRestriction

MAX_PHOTO_COUNT = 10
MIN_DESCRIPTION_LENGTH = 20


def normalize_line_breaks(value: Any) -> Any:
    """Multipart encoders send a line break as CRLF, which would count as two characters."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


class ClaimRequest(Schema):
    id: UUID
    category: ClaimCategory
    description: Annotated[
        LongText, StringConstraints(min_length=MIN_DESCRIPTION_LENGTH), BeforeValidator(normalize_line_breaks)
    ]
    photos: list[UploadFile] = Field(default=[], max_length=MAX_PHOTO_COUNT)


class ClaimResponse(Schema):
    id: UUID
    purchase_id: UUID
    user_id: UUID
    category: ClaimCategory
    description: str
    # Paths on the API, which take the bearer token of the request that listed them.
    photo_urls: list[str]
    thumbnail_urls: list[str]
    status: ClaimStatus
    created_at: datetime
    decided_at: datetime | None


class ClaimNotAllowedResponse(ErrorResponse):
    # Null if the claim's id belongs to a claim of another purchase.
    claim_restriction: ClaimRestriction | None


class ClaimUpdate(Schema):
    status: ClaimStatus
