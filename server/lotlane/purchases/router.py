from uuid import UUID

from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.core.pagination import Page, Paging
from lotlane.purchases import service
from lotlane.purchases.schemas import PurchaseResponse, PurchaseSummary

router = APIRouter(tags=["purchases"])


@router.get("/purchases")
async def list_purchases(context: Context, buyer: CurrentBuyer, page: Paging) -> Page[PurchaseResponse]:
    return await service.list_purchases(context, buyer, page)


@router.get("/purchases/summary")
async def get_purchase_summary(context: Context, buyer: CurrentBuyer) -> PurchaseSummary:
    return await service.get_purchase_summary(context, buyer)


@router.get("/purchases/{purchase_id}")
async def get_purchase(context: Context, buyer: CurrentBuyer, purchase_id: UUID) -> PurchaseResponse:
    return await service.get_purchase(context, buyer, purchase_id)
