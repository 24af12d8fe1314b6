"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold across workers."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request
from pydantic import SecretStr
from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from versine.database import SessionFactory
from versine.errors import ApiError, describe_errors
from versine.hashing import compute_keyed_hash
from versine.rate_limits.models import RateLimitCounter

RATE_LIMITED_RESPONSE = describe_errors(
    {429: "`rate_limited`: try again after the seconds in the Retry-After header."}
)


class RateLimitedError(ApiError):
    def __init__(self, retry_seconds: int) -> None:
        super().__init__(
            429,
            "rate_limited",
            f"Too many requests; retry in {retry_seconds} s",
            headers={"Retry-After": str(retry_seconds)},
        )


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimiter:
    session_factory: SessionFactory
    secret_key: SecretStr
    multiplier: int = 1

    def enforce_limit(self, limit: RateLimit, subject: str) -> None:
        """Counts one request by `subject`, and raises RateLimitedError past `limit`.

        The count commits on its own, so a request that fails later still counts.
        """
        is_expired = RateLimitCounter.expires_at <= func.now()
        window_end = func.now() + limit.window
        statement = (
            insert(RateLimitCounter)
            .values(
                key=compute_keyed_hash(self.secret_key, "rate-limit", limit.name, subject),
                request_count=1,
                expires_at=window_end,
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "request_count": case(
                        (is_expired, 1), else_=RateLimitCounter.request_count + 1
                    ),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
        )
        with self.session_factory.begin() as session:
            request_count, expires_at, now = session.execute(statement).one()
        if request_count > limit.max_request_count * self.multiplier:
            raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))


def delete_expired_counters(session: Session) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < func.now()))


async def get_client_network(request: Request) -> str:
    """Returns the client's IPv4 address or IPv6 /64, since one IPv6 host holds a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


ClientNetwork = Annotated[str, Depends(get_client_network)]
RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
