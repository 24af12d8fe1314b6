"""A store that accepts the fake Billing's receipts: `fake:<productId>:<transactionId>`."""

from collections.abc import Iterator
from dataclasses import dataclass

from versine.purchases.models import Store
from versine.purchases.stores import InvalidReceiptError, Stores, StoreTransaction, VoidedPurchase


@dataclass(frozen=True)
class FakeStore:
    store: Store

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        match receipt.split(":"):
            case ["fake", product_id, transaction_id] if 0 < len(transaction_id) <= 200:
                return StoreTransaction(
                    store=self.store,
                    environment="Fake",
                    store_key=f"{product_id}:{transaction_id}",
                    transaction_id=transaction_id,
                    product_id=product_id,
                )
        raise InvalidReceiptError("The receipt must be fake:<productId>:<transactionId>")

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        raise InvalidReceiptError("The fake store sends no notifications; use POST /dev/refund")

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        """A fake purchase never needs acknowledgement."""

    def list_voided_purchases(self) -> Iterator[VoidedPurchase]:
        return iter(())


FAKE_STORES = Stores(apple=FakeStore(Store.APPLE), google=FakeStore(Store.GOOGLE))
