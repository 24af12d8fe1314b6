"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from versine import health
from versine.accounts import deletion_page
from versine.accounts.router import router as accounts_router
from versine.catalog.response_cache import CatalogResponseCache
from versine.catalog.router import router as catalog_router
from versine.database import create_database_engine, create_session_factory
from versine.errors import COMMON_RESPONSES, register_error_handlers
from versine.jobs import create_celery_app
from versine.notifications.listener import EventListener
from versine.notifications.router import router as notifications_router
from versine.packs.file_responses import DownloadThrottle
from versine.packs.router import router as packs_router
from versine.purchases.gateway import StoreGateway
from versine.purchases.router import router as purchases_router
from versine.purchases.stores import Stores
from versine.rate_limits.limiter import RateLimiter
from versine.request_limits import BodyLimitMiddleware
from versine.settings import Settings
from versine.sync.router import router as sync_router
from versine.thread_pools import BoundedThreadPool

ROUTERS = [
    health.router,
    accounts_router,
    deletion_page.router,
    catalog_router,
    packs_router,
    sync_router,
    notifications_router,
    purchases_router,
]


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_listener = EventListener(app.state.settings.database_url)
    listener_task = asyncio.create_task(app.state.event_listener.listen_forever())
    yield
    listener_task.cancel()
    with suppress(asyncio.CancelledError):
        await listener_task
    app.state.engine.dispose()


def create_routes() -> FastAPI:
    """Returns the app without its state, which is enough to describe the API."""
    app = FastAPI(
        title="Versine API",
        version="1",
        lifespan=manage_connections,
        responses=COMMON_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The interactive pages load scripts from a CDN.
        docs=None,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=deletion_page.STATIC_DIRECTORY), name="static")
    return app


def create_app(settings: Settings, stores: Stores, *, rate_limit_multiplier: int = 1) -> FastAPI:
    app = create_routes()
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    session_factory = create_session_factory(engine)
    app.state.settings = settings
    app.state.store_gateway = StoreGateway(stores)
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.catalog_response_cache = CatalogResponseCache(session_factory)
    app.state.download_throttle = DownloadThrottle()
    app.state.rate_limiter = RateLimiter(
        session_factory, settings.secret_key, rate_limit_multiplier
    )
    app.state.celery = create_celery_app(settings, session_factory, stores)
    app.state.broker_thread_pool = BoundedThreadPool("broker")
    return app
