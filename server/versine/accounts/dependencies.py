"""The signed-in user of a request."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from versine.accounts.auth_sessions import AuthenticatedUser, authenticate_token
from versine.dependencies import SessionFactoryDependency, SettingsDependency
from versine.errors import ApiError, describe_errors

UNAUTHORIZED_RESPONSE = describe_errors(
    {401: "`unauthorized`: the bearer token is missing, invalid, expired or revoked."}
)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401,
            "unauthorized",
            "The bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def get_optional_user(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
) -> AuthenticatedUser | None:
    """Returns None for a guest. A token that is present but not valid is a 401."""
    if credentials is None:
        return None
    with session_factory() as session:
        user = authenticate_token(session, credentials.credentials, settings.secret_key)
    if user is None:
        raise UnauthorizedError
    return user


OptionalUser = Annotated[AuthenticatedUser | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> AuthenticatedUser:
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
