from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.feedback import service
from lotlane.feedback.schemas import FeedbackAddress, FeedbackRequest

router = APIRouter(tags=["feedback"])


@router.get("/feedback/address")
async def get_feedback_address(context: Context, _: CurrentBuyer) -> FeedbackAddress:
    """The recipient for the phone's mail composer."""
    return FeedbackAddress(email=context.settings.feedback_email)


@router.post("/feedback", status_code=204)
async def send_feedback(context: Context, buyer: CurrentBuyer, body: FeedbackRequest) -> None:
    await service.send_feedback(context, buyer, body)
