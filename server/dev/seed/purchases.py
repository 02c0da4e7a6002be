"""Advances the buyer's purchases, so that every status and both outcomes of the claim period exist."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from pathlib import PurePosixPath
from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy import delete, select, update

from dev.seed.accounts import SeedUsers
from dev.settings import PROJECT_DIRECTORY
from lotlane.accounts.authentication import Buyer, load_buyer
from lotlane.alerts.models import Alert, AlertType
from lotlane.auctions.models import Vehicle
from lotlane.claims.models import Claim, ClaimCategory, ClaimStatus
from lotlane.claims.review import update_claim
from lotlane.claims.schemas import ClaimRequest
from lotlane.claims.service import submit_claim
from lotlane.core.context import AppContext
from lotlane.purchases.models import Purchase, PurchaseStatus
from lotlane.purchases.schemas import PurchaseUpdate
from lotlane.purchases.settlement import update_purchase

STEPS = [PurchaseStatus.PAID, PurchaseStatus.IN_TRANSPORT, PurchaseStatus.DELIVERED]
# For each purchase, newest first: how many days ago it reached each of `STEPS`.
DAYS_AGO_BY_STEP = [
    (None, None, None),
    (2, None, None),
    (5, 1, None),
    (9, 7, 3),
    (11, 8, 4),
    (15, 12, 8),
    (20, None, 18),
    (26, 23, 20),
]
CLAIMS_BY_PURCHASE_INDEX = {
    3: (
        ClaimStatus.RESOLVED,
        "The rear bumper has a scratch of about 15 cm that is not in the damage report.",
    ),
    4: (ClaimStatus.IN_REVIEW, "The driver's door has a dent below the handle. It is on the delivery note."),
}
CLAIM_AGE = timedelta(days=2)


def load_sample_photo(url: str) -> UploadFile:
    path = PROJECT_DIRECTORY / "dev" / "photos" / PurePosixPath(url).name
    return UploadFile(BytesIO(path.read_bytes()), filename=path.name)


async def seed_claim(
    context: AppContext, buyer: Buyer, purchase_id: UUID, status: ClaimStatus, description: str
) -> None:
    async with context.database.connect() as connection:
        result = await connection.execute(select(Vehicle.photo_urls).where(Vehicle.id == purchase_id))
    photos = [load_sample_photo(url) for url in result.scalar_one()[1:4]]
    request = ClaimRequest(id=uuid4(), category=ClaimCategory.DAMAGE, description=description, photos=photos)
    await submit_claim(context, buyer, purchase_id, request)
    await update_claim(context, request.id, status)
    async with context.database.connect() as connection:
        await connection.execute(
            update(Claim).where(Claim.id == request.id).values(created_at=Claim.created_at - CLAIM_AGE)
        )


async def seed_purchases(context: AppContext, users: SeedUsers) -> None:
    buyer = await load_buyer(context, users.by_role["buyer"].session_id)
    statement = select(Purchase.id).where(Purchase.company_id == buyer.company_id)
    async with context.database.connect() as connection:
        purchase_ids = (await connection.scalars(statement.order_by(Purchase.won_at.desc()))).all()

    now = datetime.now(UTC)
    for purchase_id, days_ago_by_step in zip(purchase_ids, DAYS_AGO_BY_STEP, strict=False):
        for status, days_ago in zip(STEPS, days_ago_by_step, strict=True):
            if days_ago is not None:
                change = PurchaseUpdate(status=status, occurred_at=now - timedelta(days=days_ago))
                await update_purchase(context, purchase_id, change)
    for index, (claim_status, description) in CLAIMS_BY_PURCHASE_INDEX.items():
        await seed_claim(context, buyer, purchase_ids[index], claim_status, description)

    # These alerts would announce weeks-old changes as new.
    async with context.database.connect() as connection:
        await connection.execute(delete(Alert).where(Alert.type == AlertType.PURCHASE_UPDATED))
