from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging
from lotlane.purchases import service
from lotlane.purchases.schemas import PurchaseResponse

router = APIRouter(tags=["purchases"])


@router.get("/purchases")
async def list_purchases(context: Context, buyer: CurrentBuyer, page: Paging) -> Page[PurchaseResponse]:
    return await service.list_purchases(context, buyer, page)
