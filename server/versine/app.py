"""The application factory."""

from fastapi import FastAPI

from versine import health
from versine.database import create_database_engine, create_session_factory
from versine.errors import register_error_handlers
from versine.settings import Settings

ROUTERS = [health.router]


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(title="Versine API")
    app.state.settings = settings
    app.state.session_factory = create_session_factory(
        create_database_engine(settings.database_url)
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
