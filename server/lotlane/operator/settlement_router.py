from uuid import UUID

from fastapi.responses import FileResponse

from lotlane.claims import review
from lotlane.claims.models import ClaimStatus
from lotlane.claims.photos import PhotoSize
from lotlane.claims.router import PHOTO_HEADERS, PHOTO_RESPONSES, PhotoIndex
from lotlane.claims.schemas import ClaimResponse, ClaimUpdate
from lotlane.claims.service import find_photo_path
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging
from lotlane.operator.authentication import create_operator_router
from lotlane.purchases import settlement
from lotlane.purchases.models import PurchaseStatus
from lotlane.purchases.schemas import OperatorPurchase, PurchaseUpdate

router = create_operator_router()


@router.get("/purchases")
async def list_all_purchases(
    context: Context, page: Paging, status: PurchaseStatus | None = None
) -> Page[OperatorPurchase]:
    return await settlement.list_all_purchases(context, status, page)


@router.patch("/purchases/{purchase_id}")
async def update_purchase(context: Context, purchase_id: UUID, body: PurchaseUpdate) -> OperatorPurchase:
    return await settlement.update_purchase(context, purchase_id, body)


@router.get("/claims")
async def list_all_claims(
    context: Context, page: Paging, status: ClaimStatus | None = None
) -> Page[ClaimResponse]:
    return await review.list_all_claims(context, status, page)


@router.patch("/claims/{claim_id}")
async def update_claim(context: Context, claim_id: UUID, body: ClaimUpdate) -> ClaimResponse:
    return await review.update_claim(context, claim_id, body.status)


@router.get("/claims/{claim_id}/photos/{index}", response_class=FileResponse, responses=PHOTO_RESPONSES)
async def get_any_claim_photo(
    context: Context, claim_id: UUID, index: PhotoIndex, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    path = await find_photo_path(context, claim_id, index, size, company_id=None)
    return FileResponse(path, headers=PHOTO_HEADERS)
