"""Companies and users, as the back office stores them."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from lotlane.accounts.models import Company, User, UserSession
from lotlane.accounts.passwords import hash_password, verify_password
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.operator.schemas import CompanyInput, StoredCompany, StoredUser, UserInput


async def upsert_company(context: AppContext, company_id: UUID, company: CompanyInput) -> StoredCompany:
    values = company.model_dump()
    statement = insert(Company).values(id=company_id, **values)
    async with context.database.connect() as connection:
        await connection.execute(statement.on_conflict_do_update(index_elements=[Company.id], set_=values))
    return StoredCompany(id=company_id, **values)


async def upsert_user(context: AppContext, user_id: UUID, user: UserInput) -> StoredUser:
    """A new password or another company revokes the user's sessions."""
    values = user.model_dump(exclude={"password"})
    async with context.database.connect() as connection:
        if await connection.scalar(select(Company.id).where(Company.id == user.company_id)) is None:
            raise NotFoundError("Company", user.company_id)
        stored = (await connection.execute(select(User).where(User.id == user_id))).first()

    if user.password and not (stored and await verify_password(user.password, stored.password_hash)):
        values["password_hash"] = await hash_password(user.password)

    statement = insert(User).values(id=user_id, **values)
    try:
        async with context.database.begin() as connection:
            await connection.execute(statement.on_conflict_do_update(index_elements=[User.id], set_=values))
            if stored and ("password_hash" in values or stored.company_id != user.company_id):
                await connection.execute(delete(UserSession).where(UserSession.user_id == user_id))
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ApiError(
                ErrorCode.EMAIL_ALREADY_USED, f"email={user.email} belongs to another user"
            ) from None
        raise
    return StoredUser.model_validate(values | {"id": user_id})
