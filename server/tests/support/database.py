"""Reads and changes rows that the API does not expose."""

from uuid import UUID

from sqlalchemy import update

from lotlane.accounts.models import User


async def execute_statement(context, statement):
    async with context.database.connect() as connection:
        return await connection.execute(statement)


async def update_row(context, model, row_id, **values):
    await execute_statement(context, update(model).where(model.id == UUID(row_id)).values(values))


async def update_user(context, buyer, **values):
    await update_row(context, User, buyer.user_id, **values)
