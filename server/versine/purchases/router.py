from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from versine.accounts.dependencies import UNAUTHORIZED_RESPONSE, CurrentUser
from versine.database import SessionFactory
from versine.dependencies import SessionFactoryDependency
from versine.errors import describe_errors
from versine.purchases.entitlements import list_entitling_purchases
from versine.purchases.gateway import StoreGatewayDependency
from versine.purchases.schemas import (
    AppleNotificationRequest,
    Entitlement,
    EntitlementList,
    PurchaseVerificationRequest,
)
from versine.purchases.service import grant_purchase, record_notification
from versine.purchases.stores import InvalidReceiptError
from versine.rate_limits.limiter import RATE_LIMITED_RESPONSE, RateLimit, RateLimiterDependency
from versine.task_queue import TaskName, TaskQueueDependency

VERIFICATIONS_BY_USER = RateLimit("verifications-user", 120, timedelta(hours=1))

STORE_UNAVAILABLE = "`store_unavailable`: the store is unconfigured or failing; retry later."
VERIFICATION_RESPONSES = describe_errors(
    {
        400: "`invalid_receipt`: forged, unsigned, or for another app or product.",
        404: "`unknown_product`: no published pack has the product; retry later.",
        409: "`purchase_pending`: retry later. `purchase_owned_by_another_account`: needs Restore.",
        410: "`purchase_revoked`: refunded or cancelled.",
        503: STORE_UNAVAILABLE,
    }
)

router = APIRouter(tags=["purchases"])


def read_entitlements(session_factory: SessionFactory, user_id: UUID) -> EntitlementList:
    with session_factory() as session:
        purchases = list_entitling_purchases(session, user_id)
    return EntitlementList(
        entitlements=[
            Entitlement(
                pack_id=purchase.pack_id,
                source="store",
                transaction_id=purchase.transaction_id,
                verified_at=purchase.verified_at,
            )
            for purchase in purchases
        ]
    )


@router.get("/entitlements", responses=UNAUTHORIZED_RESPONSE)
def list_entitlements(
    user: CurrentUser, session_factory: SessionFactoryDependency
) -> EntitlementList:
    return read_entitlements(session_factory, user.id)


@router.post(
    "/purchases/verify",
    responses=VERIFICATION_RESPONSES | UNAUTHORIZED_RESPONSE | RATE_LIMITED_RESPONSE,
)
async def verify_purchase(
    request: PurchaseVerificationRequest,
    user: CurrentUser,
    store_gateway: StoreGatewayDependency,
    session_factory: SessionFactoryDependency,
    rate_limiter: RateLimiterDependency,
    task_queue: TaskQueueDependency,
) -> EntitlementList:
    """Checks a receipt with its store, grants the pack and returns all of the user's entitlements.

    Resending a receipt is safe. The app finishes the transaction only after this succeeds.
    """
    # This handler is async so that it holds no shared thread while it waits for the store.
    await run_in_threadpool(rate_limiter.enforce_limit, VERIFICATIONS_BY_USER, str(user.id))
    transaction = await store_gateway.verify_receipt(request.store, request.receipt)
    if transaction.product_id != request.product_id:
        raise InvalidReceiptError(
            f"The receipt is for {transaction.product_id}, but productId is {request.product_id}"
        )
    purchase = await run_in_threadpool(
        grant_purchase,
        session_factory,
        rate_limiter,
        transaction,
        user.id,
        is_restore=request.is_restore,
    )
    if purchase.needs_acknowledgement:
        task_queue.enqueue_task(TaskName.ACKNOWLEDGE_PURCHASE, purchase.id)
    return await run_in_threadpool(read_entitlements, session_factory, user.id)


@router.post(
    "/purchases/apple-notifications",
    response_class=Response,
    responses=describe_errors(
        {400: "`invalid_receipt`: Apple did not sign it for this app.", 503: STORE_UNAVAILABLE}
    ),
)
async def receive_apple_notification(
    request: AppleNotificationRequest,
    store_gateway: StoreGatewayDependency,
    session_factory: SessionFactoryDependency,
) -> None:
    """App Store Server Notifications, version 2. Applies REFUND, REVOKE and REFUND_REVERSED."""
    transaction = await store_gateway.verify_apple_notification(request.signed_payload)
    if transaction is not None:
        await run_in_threadpool(record_notification, session_factory, transaction)
