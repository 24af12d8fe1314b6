from typing import Literal

from fastapi import APIRouter
from sqlalchemy import literal, select

from versine.dependencies import SessionFactoryDependency
from versine.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session_factory: SessionFactoryDependency) -> HealthResponse:
    """Succeeds when this process can query the database."""
    with session_factory() as session:
        session.execute(select(literal(1)))
    return HealthResponse(status="ok")
