"""The health check and the server clock."""

from datetime import datetime

from fastapi import APIRouter
from sqlalchemy import func, select

from lotlane.core.context import Context
from lotlane.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    server_time: datetime


@router.get("/health")
async def get_health(context: Context) -> HealthResponse:
    """Answer with the database clock, which decides every bid."""
    async with context.database.connect() as connection:
        result = await connection.execute(select(func.clock_timestamp()))
    return HealthResponse(server_time=result.scalar_one())
