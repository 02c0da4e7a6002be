"""Reminds the users who bid on a lot or saved it, shortly before its end.

Both statements are SQL text, because the bidding and vehicles domains depend on this one.
"""

from datetime import timedelta

from sqlalchemy import text

from lotlane.accounts.authentication import Buyer
from lotlane.alerts.schemas import ClosingReminder
from lotlane.core.context import AppContext

REMINDER_LEAD_TIME = timedelta(minutes=10)
# iOS keeps at most 64 scheduled notifications per app.
MAX_SCHEDULED_REMINDER_COUNT = 60

# Reads only the lots that end within the lead time. The order keeps two concurrent runs from deadlocking.
INSERT_CLOSING_SOON_ALERTS = text("""
    INSERT INTO alerts (user_id, type, target_id, title, parameters)
    SELECT recipient.user_id, 'closing_soon', lot.id, lot.make || ' ' || lot.model,
           jsonb_build_object('lotEndsAt', lot.lot_ends_at)
    FROM vehicles AS lot, LATERAL (
        (SELECT user_id FROM bids WHERE vehicle_id = lot.id AND state <> 'rejected'
         UNION
         SELECT user_id FROM favourites WHERE vehicle_id = lot.id)
        EXCEPT
        SELECT user_id FROM alerts WHERE target_id = lot.id AND type = 'closing_soon'
    ) AS recipient
    WHERE lot.status = 'open' AND lot.lot_ends_at > now() AND lot.lot_ends_at <= now() + :lead_time
    ORDER BY lot.id, recipient.user_id
    ON CONFLICT DO NOTHING
""")

SELECT_FUTURE_REMINDERS = text("""
    SELECT id AS vehicle_id, make || ' ' || model AS title, lot_ends_at, lot_ends_at - :lead_time AS remind_at
    FROM vehicles AS lot
    WHERE id IN (
        SELECT vehicle_id FROM bids
        WHERE company_id = :company_id AND user_id = :user_id AND state IN ('leading', 'outbid')
        UNION
        SELECT vehicle_id FROM favourites WHERE user_id = :user_id
    )
    AND status = 'open' AND lot_ends_at > now() + :lead_time
    AND (SELECT notify_closing FROM users WHERE id = :user_id)
    AND NOT EXISTS (
        SELECT FROM alerts WHERE target_id = lot.id AND user_id = :user_id AND type = 'closing_soon'
    )
    ORDER BY lot_ends_at, id
    LIMIT :max_count
""")


async def create_closing_soon_alerts(context: AppContext) -> None:
    async with context.database.connect() as connection:
        await connection.execute(INSERT_CLOSING_SOON_ALERTS, {"lead_time": REMINDER_LEAD_TIME})


async def list_closing_reminders(context: AppContext, buyer: Buyer) -> list[ClosingReminder]:
    parameters = {
        "user_id": buyer.user_id,
        "company_id": buyer.company_id,
        "lead_time": REMINDER_LEAD_TIME,
        "max_count": MAX_SCHEDULED_REMINDER_COUNT,
    }
    async with context.database.connect() as connection:
        rows = await connection.execute(SELECT_FUTURE_REMINDERS, parameters)
    return [ClosingReminder.model_validate(row) for row in rows]
