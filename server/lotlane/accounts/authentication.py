"""Resolves a bearer token to the buyer who sent it."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from lotlane.accounts.models import Company, CompanyStatus, User, UserSession
from lotlane.accounts.tokens import InvalidTokenError, decode_session_id
from lotlane.core.context import AppContext, Context, get_context
from lotlane.core.errors import ApiError, ErrorCode
from lotlane.core.rate_limits import SessionRequestLimit

SESSION_REQUEST_LIMIT = SessionRequestLimit(max_request_count=2000, window_sec=10)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


@dataclass(frozen=True)
class Buyer:
    session_id: UUID
    user_id: UUID
    company_id: UUID
    is_admin: bool
    delivery_country: str | None
    delivery_postcode: str | None


SELECT_BUYER = (
    select(
        UserSession.id.label("session_id"),
        UserSession.user_id,
        User.company_id,
        User.is_admin,
        User.delivery_country,
        User.delivery_postcode,
        Company.status.label("company_status"),
    )
    .join_from(UserSession, User)
    .join(Company)
    .where(UserSession.id == bindparam("session_id"))
)


def require_active_company(status: CompanyStatus) -> None:
    if status == CompanyStatus.SUSPENDED:
        raise ApiError(ErrorCode.COMPANY_SUSPENDED, "The company has status=suspended")
    if status == CompanyStatus.PENDING:
        raise ApiError(ErrorCode.COMPANY_PENDING, "The company has status=pending")


async def load_buyer(context: AppContext, session_id: UUID) -> Buyer:
    """Return the session's buyer, if the session exists and the company is active."""
    async with context.database.connect() as connection:
        row = (await connection.execute(SELECT_BUYER, {"session_id": session_id})).first()
    if row is None:
        raise InvalidTokenError
    require_active_company(row.company_status)
    return Buyer(
        row.session_id, row.user_id, row.company_id, row.is_admin, row.delivery_country, row.delivery_postcode
    )


class SessionBearer(HTTPBearer):
    """One dependency without sub-dependencies, because FastAPI's cost per dependency shows in a bid."""

    async def __call__(self, request: Request) -> UUID:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise InvalidTokenError
        context = await get_context(request)
        session_id = decode_session_id(context.settings, credentials.credentials)
        SESSION_REQUEST_LIMIT.count_request(session_id)
        return session_id


# The token's signature is verified, but its session and company are not yet checked.
SessionId = Annotated[UUID, Depends(SessionBearer(scheme_name="HTTPBearer", auto_error=False))]


async def get_current_buyer(context: Context, session_id: SessionId) -> Buyer:
    return await load_buyer(context, session_id)


CurrentBuyer = Annotated[Buyer, Depends(get_current_buyer)]
