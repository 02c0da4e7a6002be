"""Applies sign-outs, password resets and suspensions to open sockets."""

import asyncio

import structlog
from sqlalchemy.exc import SQLAlchemyError

from lotlane.accounts.authentication import require_active_company
from lotlane.accounts.tokens import InvalidTokenError
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError
from lotlane.realtime.hub import Hub
from lotlane.realtime.service import load_sessions

logger = structlog.get_logger()

SESSION_CHECK_INTERVAL_SEC = 5


async def run_session_checks(context: AppContext, hub: Hub) -> None:
    while True:
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SEC)
        try:
            await disconnect_unauthorized_subscribers(context, hub)
        except SQLAlchemyError as error:
            logger.warning("socket_sessions_not_checked", error_type=type(error).__name__)


async def disconnect_unauthorized_subscribers(context: AppContext, hub: Hub) -> None:
    subscribers = list(hub.subscribers)
    if not subscribers:
        return
    sessions = await load_sessions(context, {subscriber.buyer.session_id for subscriber in subscribers})
    for subscriber in subscribers:
        session = sessions.get(subscriber.buyer.session_id)
        try:
            if session is None or session.company_id != subscriber.buyer.company_id:
                raise InvalidTokenError
            require_active_company(session.company_status)
        except ApiError as error:
            subscriber.disconnect(error)
