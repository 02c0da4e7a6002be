"""The order of a purchase's statuses, and when a claim is allowed."""

from datetime import datetime, timedelta
from enum import StrEnum

from lotlane.purchases.models import PurchaseStatus

CLAIM_PERIOD = timedelta(hours=168)

# Only a claim enters and leaves `claim_open`. A collected vehicle skips `in_transport`.
NEXT_STATUSES: dict[PurchaseStatus, set[PurchaseStatus]] = {
    PurchaseStatus.AWAITING_PAYMENT: {PurchaseStatus.PAID},
    PurchaseStatus.PAID: {PurchaseStatus.IN_TRANSPORT, PurchaseStatus.DELIVERED},
    PurchaseStatus.IN_TRANSPORT: {PurchaseStatus.DELIVERED},
    PurchaseStatus.DELIVERED: set(),
    PurchaseStatus.CLAIM_OPEN: set(),
}


class ClaimRestriction(StrEnum):
    NOT_DELIVERED = "not_delivered"
    CLAIM_OPEN = "claim_open"
    PERIOD_OVER = "period_over"


def calculate_claim_deadline(delivered_at: datetime | None) -> datetime | None:
    return delivered_at + CLAIM_PERIOD if delivered_at else None


def find_claim_restriction(
    status: PurchaseStatus, delivered_at: datetime | None, now: datetime
) -> ClaimRestriction | None:
    """Return the reason why no claim can be opened at `now`, or None if one can."""
    deadline = calculate_claim_deadline(delivered_at)
    if deadline is None:
        return ClaimRestriction.NOT_DELIVERED
    if status == PurchaseStatus.CLAIM_OPEN:
        return ClaimRestriction.CLAIM_OPEN
    if now > deadline:
        return ClaimRestriction.PERIOD_OVER
    return None
