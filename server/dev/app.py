"""The API as development runs it: with the fake store, CORS for the preview and /dev routes."""

from dataclasses import replace
from datetime import UTC, datetime
from ipaddress import ip_address

from fastapi import APIRouter, Depends, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_store import FAKE_STORES
from dev.mail_sink import MailSink, ReceivedMail
from versine.app import create_app
from versine.dependencies import SessionFactoryDependency
from versine.errors import ApiError
from versine.purchases.models import Store
from versine.purchases.service import record_notification
from versine.purchases.stores import RevocationChange
from versine.schemas import ApiModel
from versine.settings import Settings

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


class RefundRequest(ApiModel):
    receipt: str


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ApiError(403, "forbidden", "The /dev routes answer only on loopback")


def create_dev_router(mail_sink: MailSink) -> APIRouter:
    router = APIRouter(
        prefix="/dev", include_in_schema=False, dependencies=[Depends(require_loopback_client)]
    )

    @router.get("/mail")
    def list_mail(to: str | None = None) -> list[ReceivedMail]:
        """Returns the received messages, oldest first."""
        return [mail for mail in mail_sink.messages if to is None or mail.to == to.strip().lower()]

    @router.post("/refund", status_code=204)
    def refund_purchase(request: RefundRequest, session_factory: SessionFactoryDependency) -> None:
        """Refunds a fake receipt, whichever store it was submitted to."""
        refund = RevocationChange(is_revoked=True, changed_at=datetime.now(UTC))
        for store in Store:
            transaction = FAKE_STORES.get_verifier(store).verify_receipt(request.receipt)
            record_notification(session_factory, replace(transaction, revocation_change=refund))

    return router


def create_dev_app(settings: Settings, mail_sink: MailSink, rate_limit_multiplier: int) -> FastAPI:
    app = create_app(settings, FAKE_STORES, rate_limit_multiplier=rate_limit_multiplier)
    app.include_router(create_dev_router(mail_sink))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
