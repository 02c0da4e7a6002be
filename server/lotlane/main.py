"""The API application: `uvicorn --factory lotlane.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from lotlane.accounts.router import router as accounts_router
from lotlane.bidding.router import router as bidding_router
from lotlane.core.context import create_context
from lotlane.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from lotlane.core.health import router as health_router
from lotlane.core.logging import RequestLogMiddleware, configure_logging
from lotlane.core.mail import Mailer
from lotlane.core.settings import Settings, load_settings
from lotlane.operator.router import router as operator_router
from lotlane.purchases.router import router as purchases_router
from lotlane.search.router import router as search_router
from lotlane.vehicles.router import router as vehicles_router

API_STATEMENT_TIMEOUT_SEC = 5

# Routes match in order: bidding is the busiest, and `/vehicles/summary` precedes `/vehicles/{id}`.
ROUTERS = [
    bidding_router,
    search_router,
    vehicles_router,
    accounts_router,
    purchases_router,
    operator_router,
    health_router,
]


@asynccontextmanager
async def close_context_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.context.close()


def create_app(settings: Settings | None = None, mailer: Mailer | None = None) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging(settings.log_level)
    app = FastAPI(
        title="Lotlane API",
        version="1.0.0",
        lifespan=close_context_on_shutdown,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = create_context(settings, mailer, API_STATEMENT_TIMEOUT_SEC)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
