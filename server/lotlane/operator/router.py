from typing import Annotated
from uuid import UUID

from fastapi import Body

from lotlane.core.context import Context
from lotlane.operator import accounts, auctions, vehicles
from lotlane.operator.authentication import create_operator_router
from lotlane.operator.schemas import (
    MAX_BATCH_SIZE,
    AuctionInput,
    CompanyInput,
    StoredAuction,
    StoredCompany,
    StoredUser,
    StoredVehicles,
    UserInput,
    VehicleInput,
)

MAX_BATCH_BODY_SIZE = 32 * 1024 * 1024

router = create_operator_router()


@router.put("/companies/{company_id}")
async def upsert_company(context: Context, company_id: UUID, body: CompanyInput) -> StoredCompany:
    return await accounts.upsert_company(context, company_id, body)


@router.put("/users/{user_id}")
async def upsert_user(context: Context, user_id: UUID, body: UserInput) -> StoredUser:
    return await accounts.upsert_user(context, user_id, body)


@router.put("/auctions/{auction_id}")
async def upsert_auction(context: Context, auction_id: UUID, body: AuctionInput) -> StoredAuction:
    return await auctions.upsert_auction(context, auction_id, body)


@router.put("/auctions/{auction_id}/vehicles", max_body_size=MAX_BATCH_BODY_SIZE)
async def publish_vehicles(
    context: Context, auction_id: UUID, body: Annotated[list[VehicleInput], Body(max_length=MAX_BATCH_SIZE)]
) -> StoredVehicles:
    return StoredVehicles(items=await vehicles.publish_vehicles(context, auction_id, body))
