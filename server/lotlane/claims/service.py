"""Claims, as buyers submit and read them."""

import asyncio
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer
from lotlane.claims.models import Claim
from lotlane.claims.photos import PhotoSize, get_photo_directory, get_photo_path, store_photos
from lotlane.claims.schemas import ClaimNotAllowedResponse, ClaimRequest, ClaimResponse
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.core.pagination import Page, PageRequest, SortOrder, fetch_page
from lotlane.core.storage import delete_directory
from lotlane.purchases.models import Purchase, PurchaseStatus
from lotlane.purchases.rules import ClaimRestriction, find_claim_restriction
from lotlane.purchases.service import load_own_purchase

ClaimRow = Row[*tuple[Any, ...]]

NEWEST_FIRST = SortOrder("newest_claim", [Claim.created_at, Claim.id], is_descending=True)


class ClaimNotAllowedError(ApiError):
    def __init__(self, message: str, restriction: ClaimRestriction | None = None) -> None:
        super().__init__(ErrorCode.CLAIM_NOT_ALLOWED, message)
        self.body = ClaimNotAllowedResponse(**vars(self.body), claim_restriction=restriction)


def build_claim(row: ClaimRow, path_prefix: str = "") -> ClaimResponse:
    photo_urls = [f"{path_prefix}/claims/{row.id}/photos/{index}" for index in range(row.photo_count)]
    thumbnail_urls = [f"{url}?size={PhotoSize.THUMBNAIL}" for url in photo_urls]
    return ClaimResponse(**row._asdict(), photo_urls=photo_urls, thumbnail_urls=thumbnail_urls)


async def check_submission(
    connection: AsyncConnection, buyer: Buyer, purchase_id: UUID, claim_id: UUID
) -> ClaimRow | None:
    """Lock the purchase. Return the stored claim of a retry, or None if a new claim is allowed."""
    purchase = await load_own_purchase(connection, buyer, purchase_id, for_update=True)
    statement = select(Claim).where(Claim.id == claim_id, Claim.purchase_id == purchase_id)
    if stored_claim := (await connection.execute(statement)).first():
        return stored_claim
    if restriction := find_claim_restriction(purchase.status, purchase.delivered_at, purchase.read_at):
        raise ClaimNotAllowedError(f"The purchase has claimRestriction={restriction}", restriction)
    return None


async def insert_claim(
    context: AppContext, buyer: Buyer, purchase_id: UUID, request: ClaimRequest, upload_id: UUID
) -> ClaimRow:
    statement = insert(Claim).values(
        id=request.id,
        purchase_id=purchase_id,
        user_id=buyer.user_id,
        category=request.category,
        description=request.description,
        upload_id=upload_id,
        photo_count=len(request.photos),
    )
    async with context.database.begin() as connection:
        if stored_claim := await check_submission(connection, buyer, purchase_id, request.id):
            return stored_claim
        result = await connection.execute(
            statement.on_conflict_do_nothing(index_elements=[Claim.id]).returning(Claim)
        )
        claim = result.first()
        if claim is None:
            raise ClaimNotAllowedError(f"id={request.id} belongs to a claim of another purchase")
        await connection.execute(
            update(Purchase).where(Purchase.id == purchase_id).values(status=PurchaseStatus.CLAIM_OPEN)
        )
        return claim


async def submit_claim(
    context: AppContext, buyer: Buyer, purchase_id: UUID, request: ClaimRequest
) -> ClaimResponse:
    # This first check saves decoding the photos. `insert_claim` repeats it, as no lock is held meanwhile.
    async with context.database.begin() as connection:
        if stored_claim := await check_submission(connection, buyer, purchase_id, request.id):
            return build_claim(stored_claim)

    upload_id = uuid4()
    directory = get_photo_directory(context.settings, upload_id)
    try:
        await store_photos(directory, request.photos)
        claim = await insert_claim(context, buyer, purchase_id, request, upload_id)
    # After a database error the photos stay, because the claim may have been committed.
    except ApiError:
        await asyncio.to_thread(delete_directory, directory)
        raise
    if claim.upload_id != upload_id:
        await asyncio.to_thread(delete_directory, directory)
    return build_claim(claim)


async def list_claims(
    context: AppContext, buyer: Buyer, purchase_id: UUID, page: PageRequest
) -> Page[ClaimResponse]:
    statement = select(Claim).where(Claim.purchase_id == purchase_id)
    async with context.database.connect() as connection:
        await load_own_purchase(connection, buyer, purchase_id)
        rows, next_cursor = await fetch_page(connection, statement, NEWEST_FIRST, page)
    return Page(items=[build_claim(row) for row in rows], next_cursor=next_cursor)


async def find_photo_path(
    context: AppContext, claim_id: UUID, index: int, size: PhotoSize, *, company_id: UUID | None
) -> Path:
    """`company_id=None` is the operator, who sees the photos of every company."""
    statement = select(Claim.upload_id).join(Purchase).where(Claim.id == claim_id, Claim.photo_count > index)
    if company_id is not None:
        statement = statement.where(Purchase.company_id == company_id)
    async with context.database.connect() as connection:
        upload_id = await connection.scalar(statement)
    if upload_id is None:
        raise NotFoundError("Photo", f"{claim_id}/{index}")
    return get_photo_path(get_photo_directory(context.settings, upload_id), index, size)
