"""Builds the FastAPI application."""

from http import HTTPStatus

from anyio import Semaphore
from fastapi import Depends, FastAPI, Response
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from tuppence.adapters import Adapters
from tuppence.alerts.router import router as alerts_router
from tuppence.assistant.router import router as assistant_router
from tuppence.auth.app_links import router as app_links_router
from tuppence.auth.router import router as auth_router
from tuppence.banking.router import router as banking_router
from tuppence.basket.router import router as basket_router
from tuppence.bills.router import router as bills_router
from tuppence.checkouts.router import router as checkouts_router
from tuppence.console.router import router as console_router
from tuppence.core.body_limit import BodyLimitMiddleware, handle_oversized_chunked_body
from tuppence.core.database import POOL_SIZE
from tuppence.core.error_responses import add_error_handlers
from tuppence.core.schemas import ErrorBody
from tuppence.deals.router import router as deals_router
from tuppence.fees.router import router as fees_router
from tuppence.live.router import router as live_router
from tuppence.notifications.router import router as notifications_router
from tuppence.orders.router import router as orders_router
from tuppence.price_watches.router import router as price_watches_router
from tuppence.privacy.router import router as privacy_router
from tuppence.products.router import router as products_router
from tuppence.providers.router import router as providers_router
from tuppence.runtime import Runtime
from tuppence.settings import Settings
from tuppence.store_picks.router import router as store_picks_router
from tuppence.system.router import router as system_router
from tuppence.tasks.router import router as tasks_router
from tuppence.taste.router import router as taste_router
from tuppence.uploads.router import router as uploads_router
from tuppence.users.router import router as users_router

MAX_CONCURRENT_FILE_COUNT = 3
# Higher levels cost more CPU time and barely shrink JSON further.
GZIP_LEVEL = 4

ROUTERS = [
    system_router,
    live_router,
    auth_router,
    users_router,
    taste_router,
    products_router,
    price_watches_router,
    store_picks_router,
    assistant_router,
    basket_router,
    fees_router,
    checkouts_router,
    orders_router,
    notifications_router,
    uploads_router,
    providers_router,
    deals_router,
    bills_router,
    tasks_router,
    banking_router,
    alerts_router,
    privacy_router,
    console_router,
    # Last, because it answers every other path under /app.
    app_links_router,
]


def get_operation_id(route: APIRoute) -> str:
    """Name the operation, and so the generated hook, after the route's function."""
    return to_camel(route.name)


def list_allowed_origins(settings: Settings) -> list[str]:
    return [origin for origin in (settings.console_url, *settings.cors_origins) if origin]


async def disable_caching(response: Response) -> None:
    """A phone's HTTP cache would otherwise keep personal data on disk after sign-out."""
    response.headers["Cache-Control"] = "no-store"


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Tuppence API",
        dependencies=[Depends(disable_caching)],
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody}},
        docs_url=None,
        redoc_url=None,
    )
    app.state.runtime = Runtime(settings, adapters)
    app.state.database_semaphore = Semaphore(POOL_SIZE)
    app.state.file_semaphore = Semaphore(MAX_CONCURRENT_FILE_COUNT)

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=list_allowed_origins(settings),
        allow_methods=["*"],
        allow_headers=["*"],
    )
    add_error_handlers(app)
    app.add_exception_handler(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, handle_oversized_chunked_body)
    for router in ROUTERS:
        app.include_router(router)
    return app
