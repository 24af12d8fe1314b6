"""Records what the stores state about purchases. No transaction spans a call to a store."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from versine.accounts.dependencies import UnauthorizedError
from versine.accounts.models import User
from versine.catalog.models import SoundPack
from versine.database import SessionFactory
from versine.errors import ApiError
from versine.notifications.events import publish_event
from versine.purchases.models import Purchase
from versine.purchases.stores import PurchaseRevokedError, RevocationChange, StoreTransaction
from versine.rate_limits.limiter import RateLimit, RateLimiter

TRANSFERS_BY_PURCHASE = RateLimit("transfers-purchase", 3, timedelta(days=1))


class OwnedByAnotherAccountError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            409,
            "purchase_owned_by_another_account",
            "Another account owns the purchase; send isRestore to transfer it",
        )


def find_pack_id(session: Session, product_id: str) -> str | None:
    return session.scalar(select(SoundPack.id).where(SoundPack.product_id == product_id))


def notify_owner(session: Session, purchase: Purchase) -> None:
    if purchase.owner_id is not None:
        publish_event(session, purchase.owner_id, "entitlements")


def apply_revocation_change(session: Session, purchase: Purchase, change: RevocationChange) -> None:
    """Stores deliver notifications out of order and repeatedly, so only a newer change applies."""
    if purchase.revocation_changed_at and purchase.revocation_changed_at >= change.changed_at:
        return
    purchase.revocation_changed_at = change.changed_at
    # The app answers a notification by resubmitting its receipts, so a repeated one would loop.
    if change.is_revoked != (purchase.revoked_at is not None):
        purchase.revoked_at = change.changed_at if change.is_revoked else None
        notify_owner(session, purchase)


def record_transaction(session: Session, transaction: StoreTransaction, pack_id: str) -> Purchase:
    """Returns the transaction's row, created without an owner if it is new, and locked."""
    identity = {
        "store": transaction.store,
        "environment": transaction.environment,
        "store_key": transaction.store_key,
    }
    session.execute(
        insert(Purchase)
        .values(
            **identity,
            transaction_id=transaction.transaction_id,
            pack_id=pack_id,
            needs_acknowledgement=transaction.needs_acknowledgement,
        )
        .on_conflict_do_nothing()
    )
    purchase = session.scalars(select(Purchase).filter_by(**identity).with_for_update()).one()
    if transaction.revocation_change is not None:
        apply_revocation_change(session, purchase, transaction.revocation_change)
    return purchase


def claim_purchase(
    session_factory: SessionFactory,
    transaction: StoreTransaction,
    user_id: UUID,
    *,
    allow_transfer: bool,
) -> Purchase:
    """Makes the user the purchase's owner. Repeating the call changes nothing."""
    with session_factory.begin() as session:
        pack_id = find_pack_id(session, transaction.product_id)
        if pack_id is None:
            raise ApiError(
                404, "unknown_product", f"No pack has the productId {transaction.product_id}"
            )
        # The lock keeps the account from being deleted until this transaction ends.
        if session.get(User, user_id, with_for_update={"read": True, "key_share": True}) is None:
            raise UnauthorizedError
        purchase = record_transaction(session, transaction, pack_id)
        can_claim = purchase.owner_id is None or allow_transfer
        if purchase.revoked_at is None and purchase.owner_id != user_id and can_claim:
            notify_owner(session, purchase)
            purchase.owner_id = user_id
            notify_owner(session, purchase)

    # Refusals follow the commit, so that a refund that the receipt reveals is kept.
    if purchase.revoked_at is not None:
        raise PurchaseRevokedError
    if purchase.owner_id != user_id:
        raise OwnedByAnotherAccountError
    return purchase


def grant_purchase(
    session_factory: SessionFactory,
    rate_limiter: RateLimiter,
    transaction: StoreTransaction,
    user_id: UUID,
    *,
    is_restore: bool,
) -> Purchase:
    """Claims the purchase. Only a restore takes it from another account, a few times a day."""
    try:
        return claim_purchase(session_factory, transaction, user_id, allow_transfer=False)
    except OwnedByAnotherAccountError:
        if not is_restore:
            raise
    rate_limiter.enforce_limit(TRANSFERS_BY_PURCHASE, transaction.store_key)
    return claim_purchase(session_factory, transaction, user_id, allow_transfer=True)


def record_notification(session_factory: SessionFactory, transaction: StoreTransaction) -> None:
    """Keeps a refund even if no receipt has arrived yet: an older receipt still verifies."""
    with session_factory.begin() as session:
        pack_id = find_pack_id(session, transaction.product_id)
        if pack_id is not None:
            record_transaction(session, transaction, pack_id)
