from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.accounts.authentication import Buyer, require_active_company
from lotlane.accounts.models import Company, User, UserSession
from lotlane.accounts.passwords import verify_password
from lotlane.accounts.schemas import SessionResponse, SignInRequest, UserResponse
from lotlane.accounts.tokens import TOKEN_LIFETIME, create_access_token
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode
from lotlane.core.rate_limits import RateLimit

SIGN_IN_RATE_LIMIT = RateLimit("sign_in", max_attempt_count=10, window_sec=300)


async def load_user(connection: AsyncConnection, user_id: UUID) -> UserResponse:
    statement = (
        select(
            User,
            Company.name.label("company_name"),
            Company.vat_number.label("company_vat_number"),
            Company.country.label("company_country"),
        )
        .join(Company)
        .where(User.id == user_id)
    )
    return UserResponse.model_validate((await connection.execute(statement)).one())


async def create_session(connection: AsyncConnection, user_id: UUID) -> UUID:
    session_id = uuid4()
    await connection.execute(insert(UserSession).values(id=session_id, user_id=user_id))
    return session_id


async def delete_expired_sessions(connection: AsyncConnection, user_id: UUID) -> None:
    """Also deletes their device tokens."""
    has_expired = UserSession.renewed_at < func.now() - TOKEN_LIFETIME
    await connection.execute(delete(UserSession).where(UserSession.user_id == user_id, has_expired))


async def sign_in(context: AppContext, request: SignInRequest, client_address: str) -> SessionResponse:
    # Counting per e-mail and address locks out neither a colleague nor the same user elsewhere.
    rate_limit_subject = f"{request.email} {client_address}"
    await SIGN_IN_RATE_LIMIT.count_attempt(context.redis, rate_limit_subject)

    statement = select(User.id, User.password_hash, Company.status).join(Company)
    async with context.database.connect() as connection:
        account = (await connection.execute(statement.where(User.email == request.email))).first()
    is_password_correct = await verify_password(request.password, account.password_hash if account else None)
    if account is None or not is_password_correct:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect")
    await SIGN_IN_RATE_LIMIT.reset_attempts(context.redis, rate_limit_subject)
    require_active_company(account.status)

    async with context.database.connect() as connection:
        await delete_expired_sessions(connection, account.id)
        session_id = await create_session(connection, account.id)
        user = await load_user(connection, account.id)
    return SessionResponse(access_token=create_access_token(context.settings, session_id), user=user)


async def renew_session(context: AppContext, buyer: Buyer) -> SessionResponse:
    async with context.database.connect() as connection:
        await connection.execute(
            update(UserSession).where(UserSession.id == buyer.session_id).values(renewed_at=func.now())
        )
        user = await load_user(connection, buyer.user_id)
    return SessionResponse(access_token=create_access_token(context.settings, buyer.session_id), user=user)


async def sign_out(context: AppContext, session_id: UUID) -> None:
    async with context.database.connect() as connection:
        await connection.execute(delete(UserSession).where(UserSession.id == session_id))
