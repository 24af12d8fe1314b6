"""Verifies App Store transactions and notifications against Apple's root certificate."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.NotificationTypeV2 import NotificationTypeV2
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from versine.purchases.models import Store
from versine.purchases.stores import (
    InvalidReceiptError,
    RevocationChange,
    StoreTransaction,
    StoreUnavailableError,
)

IS_REVOKED_BY_NOTIFICATION_TYPE = {
    NotificationTypeV2.REFUND: True,
    NotificationTypeV2.REVOKE: True,
    NotificationTypeV2.REFUND_REVERSED: False,
}
# A sandbox notification has no appAppleId, so production reports it as another app's.
SANDBOX_STATUSES = {
    VerificationStatus.INVALID_ENVIRONMENT,
    VerificationStatus.INVALID_APP_IDENTIFIER,
}

PayloadT = TypeVar("PayloadT")


def create_revocation_change(is_revoked: bool, signed_date_ms: int | None) -> RevocationChange:
    if signed_date_ms is None:
        raise InvalidReceiptError("The signed data has no signedDate")
    return RevocationChange(is_revoked, datetime.fromtimestamp(signed_date_ms / 1000, UTC))


class AppStoreClient:
    def __init__(self, root_certificate_der: bytes, bundle_id: str, app_id: int) -> None:
        # The XCODE and LOCAL_TESTING environments skip the signature check: never add them.
        self._production, self._sandbox = (
            SignedDataVerifier(
                [root_certificate_der],
                enable_online_checks=True,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=app_id,
            )
            for environment in (Environment.PRODUCTION, Environment.SANDBOX)
        )

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        payload = self._decode(SignedDataVerifier.verify_and_decode_signed_transaction, receipt)
        if not (
            payload.environment
            and payload.originalTransactionId
            and payload.transactionId
            and payload.productId
        ):
            raise InvalidReceiptError("The signed data is not a transaction")
        return StoreTransaction(
            store=Store.APPLE,
            environment=payload.environment.value,
            store_key=payload.originalTransactionId,
            transaction_id=payload.transactionId,
            product_id=payload.productId,
            # A refunded transaction still has a valid signature.
            revocation_change=(
                None
                if payload.revocationDate is None
                else create_revocation_change(True, payload.signedDate)
            ),
        )

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        payload = self._decode(SignedDataVerifier.verify_and_decode_notification, signed_payload)
        if payload.notificationType not in IS_REVOKED_BY_NOTIFICATION_TYPE:
            return None
        if payload.data is None or payload.data.signedTransactionInfo is None:
            raise InvalidReceiptError("The notification has no signedTransactionInfo")
        is_revoked = IS_REVOKED_BY_NOTIFICATION_TYPE[payload.notificationType]
        return replace(
            self.verify_receipt(payload.data.signedTransactionInfo),
            revocation_change=create_revocation_change(is_revoked, payload.signedDate),
        )

    def _decode(
        self, decode: Callable[[SignedDataVerifier, str], PayloadT], signed_data: str
    ) -> PayloadT:
        """Tries production, then the sandbox, where App Review and TestFlight buy."""
        try:
            try:
                return decode(self._production, signed_data)
            except VerificationException as error:
                if error.status not in SANDBOX_STATUSES:
                    raise
                return decode(self._sandbox, signed_data)
        except VerificationException as error:
            if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                raise StoreUnavailableError("Apple's OCSP responder is unreachable") from None
            raise InvalidReceiptError(f"Verification failed: {error.status.name}") from None
