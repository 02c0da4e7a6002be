from sqlalchemy import insert

from lotlane.accounts.authentication import Buyer
from lotlane.accounts.service import load_user
from lotlane.core.context import AppContext
from lotlane.core.rate_limits import RateLimit
from lotlane.feedback.schemas import FeedbackRequest
from lotlane.mail.models import OutgoingMail

FEEDBACK_RATE_LIMIT = RateLimit("feedback", max_attempt_count=10, window_sec=3600)


async def send_feedback(context: AppContext, buyer: Buyer, request: FeedbackRequest) -> None:
    await FEEDBACK_RATE_LIMIT.count_attempt(context.redis, str(buyer.user_id))
    async with context.database.connect() as connection:
        user = await load_user(connection, buyer.user_id)
        lines = [
            f"User: {user.name} <{user.email}>",
            f"Company: {user.company_name} ({user.company_vat_number})",
            f"Language: {user.locale or 'unknown'}",
            f"App version: {request.app_version or 'unknown'}",
            "",
            request.message,
        ]
        await connection.execute(
            insert(OutgoingMail).values(
                recipient=context.settings.feedback_email,
                reply_to=user.email,
                subject="Lotlane app feedback",
                text_body="\n".join(lines),
            )
        )
