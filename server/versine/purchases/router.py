from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from versine.accounts.dependencies import UNAUTHORIZED_RESPONSE, CurrentUser
from versine.database import SessionFactory
from versine.dependencies import SessionFactoryDependency
from versine.errors import describe_errors
from versine.purchases.entitlements import list_entitling_purchases
from versine.purchases.schemas import (
    AppleNotificationRequest,
    Entitlement,
    EntitlementList,
    PurchaseVerificationRequest,
)
from versine.purchases.service import (
    OwnedByAnotherAccountError,
    claim_purchase,
    record_notification,
)
from versine.purchases.stores import InvalidReceiptError, Stores, StoreUnavailableError
from versine.rate_limits.limiter import RATE_LIMITED_RESPONSE, RateLimit, RateLimiterDependency
from versine.task_queue import TaskName, TaskQueueDependency

VERIFICATIONS_BY_USER = RateLimit("verifications-user", 120, timedelta(hours=1))
TRANSFERS_BY_PURCHASE = RateLimit("transfers-purchase", 3, timedelta(days=1))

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


async def get_stores(request: Request) -> Stores:
    stores: Stores = request.app.state.stores
    return stores


StoresDependency = Annotated[Stores, Depends(get_stores)]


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
def verify_purchase(
    request: PurchaseVerificationRequest,
    user: CurrentUser,
    stores: StoresDependency,
    session_factory: SessionFactoryDependency,
    rate_limiter: RateLimiterDependency,
    task_queue: TaskQueueDependency,
) -> EntitlementList:
    """Checks a receipt with its store, grants the pack and returns all of the user's entitlements.

    Resending a receipt is safe. The app finishes the transaction only after this succeeds.
    """
    rate_limiter.enforce_limit(VERIFICATIONS_BY_USER, str(user.id))
    transaction = stores.get_verifier(request.store).verify_receipt(request.receipt)
    if transaction.product_id != request.product_id:
        raise InvalidReceiptError(
            f"The receipt is for {transaction.product_id}, but productId is {request.product_id}"
        )
    try:
        purchase = claim_purchase(session_factory, transaction, user.id, allow_transfer=False)
    except OwnedByAnotherAccountError:
        if not request.is_restore:
            raise
        rate_limiter.enforce_limit(TRANSFERS_BY_PURCHASE, transaction.store_key)
        purchase = claim_purchase(session_factory, transaction, user.id, allow_transfer=True)
    if purchase.needs_acknowledgement:
        task_queue.enqueue_task(TaskName.ACKNOWLEDGE_PURCHASE, purchase.id)
    return read_entitlements(session_factory, user.id)


@router.post(
    "/purchases/apple-notifications",
    response_class=Response,
    responses=describe_errors(
        {400: "`invalid_receipt`: Apple did not sign it for this app.", 503: STORE_UNAVAILABLE}
    ),
)
def receive_apple_notification(
    request: AppleNotificationRequest,
    stores: StoresDependency,
    session_factory: SessionFactoryDependency,
) -> None:
    """App Store Server Notifications, version 2. Applies REFUND, REVOKE and REFUND_REVERSED."""
    if stores.apple is None:
        raise StoreUnavailableError("The store apple is not configured")
    transaction = stores.apple.verify_notification(request.signed_payload)
    if transaction is not None:
        with session_factory.begin() as session:
            record_notification(session, transaction)
