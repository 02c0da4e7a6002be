"""Claims, as the back office lists and decides them."""

from uuid import UUID

from sqlalchemy import func, select, update

from lotlane.claims.models import Claim, ClaimStatus
from lotlane.claims.schemas import ClaimResponse
from lotlane.claims.service import NEWEST_FIRST, build_claim
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.core.pagination import Page, PageRequest, fetch_page
from lotlane.purchases.models import Purchase, PurchaseStatus
from lotlane.purchases.settlement import create_purchase_alerts

PATH_PREFIX = "/operator"
DECISIONS = {ClaimStatus.RESOLVED, ClaimStatus.REJECTED}
NEXT_STATUSES: dict[ClaimStatus, set[ClaimStatus]] = {
    ClaimStatus.SUBMITTED: {ClaimStatus.IN_REVIEW, *DECISIONS},
    ClaimStatus.IN_REVIEW: DECISIONS,
    ClaimStatus.RESOLVED: set(),
    ClaimStatus.REJECTED: set(),
}


async def list_all_claims(
    context: AppContext, status: ClaimStatus | None, page: PageRequest
) -> Page[ClaimResponse]:
    statement = select(Claim).where(Claim.status == status) if status else select(Claim)
    async with context.database.connect() as connection:
        rows, next_cursor = await fetch_page(connection, statement, NEWEST_FIRST, page)
    return Page(items=[build_claim(row, PATH_PREFIX) for row in rows], next_cursor=next_cursor)


async def update_claim(context: AppContext, claim_id: UUID, status: ClaimStatus) -> ClaimResponse:
    """Advance the claim. Repeating its status changes nothing."""
    has_id = Claim.id == claim_id
    async with context.database.begin() as connection:
        # The purchase's lock guards its claims, as it does when a buyer submits one.
        await connection.execute(select(Purchase.id).join(Claim).where(has_id).with_for_update(of=Purchase))
        claim = (await connection.execute(select(Claim).where(has_id))).first()
        if claim is None:
            raise NotFoundError("Claim", claim_id)
        if status == claim.status:
            return build_claim(claim, PATH_PREFIX)
        if status not in NEXT_STATUSES[claim.status]:
            raise ApiError(
                ErrorCode.INVALID_TRANSITION,
                f"A claim with status={claim.status} cannot change to status={status}",
            )

        is_decided = status in DECISIONS
        purchase_status = PurchaseStatus.DELIVERED if is_decided else PurchaseStatus.CLAIM_OPEN
        await connection.execute(
            update(Purchase).where(Purchase.id == claim.purchase_id).values(status=purchase_status)
        )
        await create_purchase_alerts(
            connection, claim.purchase_id, {"status": purchase_status, "claimStatus": status}
        )
        result = await connection.execute(
            update(Claim)
            .where(has_id)
            .values(status=status, decided_at=func.now() if is_decided else None)
            .returning(Claim)
        )
        return build_claim(result.one(), PATH_PREFIX)
