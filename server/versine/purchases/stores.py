"""What the purchase service needs from Apple and Google, and how they refuse."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol

from versine.errors import ApiError
from versine.purchases.models import Store


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "invalid_receipt", message)


class PurchasePendingError(ApiError):
    """The store has not confirmed the payment yet. The same receipt can succeed later."""

    def __init__(self, message: str) -> None:
        super().__init__(409, "purchase_pending", message)


class PurchaseRevokedError(ApiError):
    def __init__(self) -> None:
        super().__init__(410, "purchase_revoked", "The purchase was refunded or cancelled")


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "store_unavailable", message)


class StoreNotConfiguredError(StoreUnavailableError):
    def __init__(self, store: Store) -> None:
        super().__init__(f"The store {store} is not configured")


@dataclass(frozen=True)
class RevocationChange:
    """A refund, or the reversal of one, at the store's time."""

    is_revoked: bool
    changed_at: datetime


@dataclass(frozen=True)
class StoreTransaction:
    """A purchase as the store itself states it."""

    store: Store
    environment: str
    store_key: str = field(repr=False)
    transaction_id: str
    product_id: str
    needs_acknowledgement: bool = False
    revocation_change: RevocationChange | None = None


@dataclass(frozen=True)
class VoidedPurchase:
    purchase_token: str = field(repr=False)
    voided_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> StoreTransaction:
        """Raises InvalidReceiptError, PurchasePendingError or StoreUnavailableError."""


class AppleStore(ReceiptVerifier, Protocol):
    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        """Returns the transaction of a refund, revocation or reversal, and None for other types."""


class GoogleStore(ReceiptVerifier, Protocol):
    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None: ...

    def list_voided_purchases(self) -> Iterator[VoidedPurchase]: ...


@dataclass(frozen=True)
class Stores:
    """The client of each store; None where it is not configured."""

    apple: AppleStore | None = None
    google: GoogleStore | None = None

    def get_verifier(self, store: Store) -> ReceiptVerifier:
        verifier = self.apple if store is Store.APPLE else self.google
        if verifier is None:
            raise StoreNotConfiguredError(store)
        return verifier
