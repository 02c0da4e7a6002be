from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.claims import service
from lotlane.claims.photos import PhotoSize
from lotlane.claims.schemas import MAX_PHOTO_COUNT, ClaimNotAllowedResponse, ClaimResponse
from lotlane.claims.upload import MAX_BODY_BYTES, ClaimBody, build_openapi_body
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging

PHOTO_HEADERS = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}
PHOTO_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"image/jpeg": {}}}}
PhotoIndex = Annotated[int, Path(ge=0, lt=MAX_PHOTO_COUNT)]

router = APIRouter(tags=["claims"])


@router.post(
    "/purchases/{purchase_id}/claims",
    status_code=201,
    responses={409: {"model": ClaimNotAllowedResponse}},
    max_body_size=MAX_BODY_BYTES,
    openapi_extra=build_openapi_body(),
)
async def submit_claim(
    context: Context, buyer: CurrentBuyer, purchase_id: UUID, body: ClaimBody
) -> ClaimResponse:
    """A repeated `id` returns the stored claim."""
    return await service.submit_claim(context, buyer, purchase_id, body)


@router.get("/purchases/{purchase_id}/claims")
async def list_claims(
    context: Context, buyer: CurrentBuyer, purchase_id: UUID, page: Paging
) -> Page[ClaimResponse]:
    return await service.list_claims(context, buyer, purchase_id, page)


@router.get("/claims/{claim_id}/photos/{index}", response_class=FileResponse, responses=PHOTO_RESPONSES)
async def get_claim_photo(
    context: Context, buyer: CurrentBuyer, claim_id: UUID, index: PhotoIndex, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    path = await service.find_photo_path(context, claim_id, index, size, company_id=buyer.company_id)
    return FileResponse(path, headers=PHOTO_HEADERS)
