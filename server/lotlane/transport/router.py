from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import structlog
from fastapi import APIRouter, FastAPI, Query

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.transport import service
from lotlane.transport.geography import get_geography
from lotlane.transport.schemas import (
    CalculationInput,
    Destination,
    DestinationInput,
    QuoteInput,
    QuoteResponse,
    TransportCalculation,
)

logger = structlog.get_logger()


@asynccontextmanager
async def load_geography_on_startup(app: FastAPI) -> AsyncIterator[None]:
    """Loading takes seconds, which no request should wait for. An unreadable file stops the start."""
    logger.info("postcodes_loaded", countries=sorted(get_geography(app.state.context).countries))
    yield


router = APIRouter(tags=["transport"], lifespan=load_geography_on_startup)


@router.get("/transport-destination")
async def resolve_destination(
    context: Context, _: CurrentBuyer, query: Annotated[DestinationInput, Query()]
) -> Destination:
    return service.resolve_destination(context, query.dest_country, query.dest_postcode)


@router.get("/transport-calculation")
async def calculate_transport(
    context: Context, _: CurrentBuyer, query: Annotated[CalculationInput, Query()]
) -> TransportCalculation:
    """Price both services without storing a quote."""
    return await service.calculate_transport(context, query)


@router.post("/transport-quotes", status_code=201)
async def create_transport_quote(context: Context, buyer: CurrentBuyer, body: QuoteInput) -> QuoteResponse:
    return await service.create_quote(context, buyer.user_id, body)
