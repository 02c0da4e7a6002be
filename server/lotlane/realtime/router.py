import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, Query, WebSocket

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.auctions.lots import build_lot_state
from lotlane.core.context import Context
from lotlane.realtime.feed import run_feed
from lotlane.realtime.hub import Hub
from lotlane.realtime.protocol import serve_socket
from lotlane.realtime.schemas import LotStateList
from lotlane.realtime.service import load_lots
from lotlane.realtime.session_checks import run_session_checks

MAX_POLLED_LOT_COUNT = 100


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.hub = Hub()
    tasks = [
        asyncio.create_task(run_feed(app.state.context, hub)),
        asyncio.create_task(run_session_checks(app.state.context, hub)),
        asyncio.create_task(hub.deliver_lot_updates()),
    ]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


router = APIRouter(tags=["realtime"], lifespan=run_hub)


@router.websocket("/live")
async def open_live_socket(context: Context, socket: WebSocket) -> None:
    await serve_socket(context, socket.app.state.hub, socket)


@router.get("/lots")
async def list_lot_states(
    context: Context,
    buyer: CurrentBuyer,
    lot_ids: Annotated[list[UUID], Query(alias="id", max_length=MAX_POLLED_LOT_COUNT)],
) -> LotStateList:
    """Return the current state of each lot that exists. Clients poll this while their socket is down."""
    lots = await load_lots(context, lot_ids)
    return LotStateList(items=[build_lot_state(lot, buyer.company_id, buyer.user_id) for lot in lots])
