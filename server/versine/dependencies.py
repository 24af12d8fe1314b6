"""Process-wide objects that the app factory stores on `app.state`.

Handlers receive the session factory, never a session: a session injected by a `yield` dependency
holds its connection until the response, possibly a whole download, has been sent.
The getters are async so that FastAPI calls them without a thread hop.
"""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from versine.database import SessionFactory
from versine.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


SettingsDependency = Annotated[Settings, Depends(get_settings)]
SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]
