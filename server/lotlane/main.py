"""The API application: `uvicorn --factory lotlane.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from lotlane.accounts.router import router as accounts_router
from lotlane.activity.router import router as activity_router
from lotlane.alerts.router import router as alerts_router
from lotlane.auction_overview.router import router as auction_overview_router
from lotlane.bid_history.router import router as bid_history_router
from lotlane.bidding.router import router as bidding_router
from lotlane.bookings.router import router as bookings_router
from lotlane.claims.router import router as claims_router
from lotlane.core.body_limit import BodyLimitMiddleware
from lotlane.core.cache_control import NoStoreMiddleware
from lotlane.core.context import create_context
from lotlane.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from lotlane.core.health import router as health_router
from lotlane.core.logging import RequestLogMiddleware, configure_logging
from lotlane.core.mail import Mailer
from lotlane.core.settings import Settings, load_settings
from lotlane.favourites.router import router as favourites_router
from lotlane.feedback.router import router as feedback_router
from lotlane.operator.metrics_router import router as metrics_router
from lotlane.operator.router import router as operator_router
from lotlane.operator.settlement_router import router as settlement_router
from lotlane.operator.tariffs_router import router as tariffs_router
from lotlane.operator.transport_orders_router import router as transport_orders_router
from lotlane.operator.withdrawal_router import router as withdrawal_router
from lotlane.password_reset.router import router as password_reset_router
from lotlane.profile.router import router as profile_router
from lotlane.purchases.router import router as purchases_router
from lotlane.realtime.router import router as realtime_router
from lotlane.recommendations.router import router as recommendations_router
from lotlane.saved_searches.router import router as saved_searches_router
from lotlane.search.router import router as search_router
from lotlane.transport.centroids import PostcodeDataError
from lotlane.transport.geography import load_geography
from lotlane.transport.router import router as transport_router
from lotlane.vehicles.router import router as vehicles_router

API_STATEMENT_TIMEOUT_SEC = 5
# Above the objects of all requests in flight, so that few of them are alive during a collection.
GC_ALLOCATION_THRESHOLD = 20_000

# Routes match in order: bidding is the busiest, and `/vehicles/summary` precedes `/vehicles/{id}`.
ROUTERS = [
    bidding_router,
    search_router,
    vehicles_router,
    accounts_router,
    purchases_router,
    activity_router,
    alerts_router,
    auction_overview_router,
    bid_history_router,
    bookings_router,
    claims_router,
    favourites_router,
    feedback_router,
    password_reset_router,
    profile_router,
    realtime_router,
    recommendations_router,
    saved_searches_router,
    transport_router,
    operator_router,
    settlement_router,
    tariffs_router,
    transport_orders_router,
    withdrawal_router,
    metrics_router,
    health_router,
]


def configure_garbage_collector() -> None:
    """A full collection of the imported modules and the postcode data stalls every request for 100 ms."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_garbage_collector()
    yield
    await app.state.context.close()


def load_api_settings() -> Settings:
    """Read the settings and the file that they name, or exit with a one-line message."""
    settings = load_settings(Settings)
    try:
        load_geography(settings.postcode_data_path)
    except PostcodeDataError as error:
        raise SystemExit(f"Invalid settings. {error}") from None
    return settings


def create_app(settings: Settings | None = None, mailer: Mailer | None = None) -> FastAPI:
    settings = settings or load_api_settings()
    configure_logging(settings.log_level)
    app = FastAPI(
        title="Lotlane API",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = create_context(settings, mailer, API_STATEMENT_TIMEOUT_SEC)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
