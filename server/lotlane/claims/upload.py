"""Reads a claim's multipart body.

FastAPI reads a declared body before it runs any dependency. This dependency reads it after authentication.
"""

from collections.abc import AsyncIterator
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.claims.photos import MAX_PHOTO_BYTES
from lotlane.claims.schemas import MAX_PHOTO_COUNT, ClaimRequest
from lotlane.core.errors import InvalidFieldsError
from lotlane.core.storage import report_storage_error

MAX_TEXT_BYTES = 64 * 1024
MAX_BODY_BYTES = MAX_PHOTO_COUNT * MAX_PHOTO_BYTES + MAX_TEXT_BYTES
# Above the photo limit, so that a few photos too many get the validation error that names the field.
MAX_PART_COUNT = 2 * MAX_PHOTO_COUNT


def build_openapi_body() -> dict[str, Any]:
    schema = ClaimRequest.model_json_schema(ref_template="#/components/schemas/{model}")
    del schema["$defs"]
    return {"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}}


async def read_claim_request(request: Request, _: CurrentBuyer) -> AsyncIterator[ClaimRequest]:
    """Starlette spools each file above 1 MB to a temporary file, which closing the form deletes."""
    try:
        form = await request.form(
            max_files=MAX_PART_COUNT, max_fields=MAX_PART_COUNT, max_part_size=MAX_TEXT_BYTES
        )
    except ClientDisconnect:
        raise InvalidFieldsError({"body": "the client disconnected during the upload"}) from None
    except OSError as error:
        raise report_storage_error(error) from None

    try:
        claim_request = ClaimRequest.model_validate({**form, "photos": form.getlist("photos")})
    except ValidationError as error:
        details = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from None
    else:
        yield claim_request
    finally:
        await form.close()


ClaimBody = Annotated[ClaimRequest, Depends(read_claim_request)]
