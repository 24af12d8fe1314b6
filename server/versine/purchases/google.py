"""The Google Play Developer API: purchase lookup, acknowledgement and voided purchases."""

import re
from collections.abc import Iterator
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from requests import RequestException, Response

from versine.purchases.models import Store
from versine.purchases.stores import (
    InvalidReceiptError,
    PurchasePendingError,
    RevocationChange,
    StoreTransaction,
    StoreUnavailableError,
    VoidedPurchase,
)

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 8
# A token becomes a path segment, so it must not be able to address another resource.
PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9_.-]{0,1999}")


def check_status(response: Response) -> None:
    """A 401 or 403 means that our service account is misconfigured, not that a receipt is bad."""
    if not response.ok:
        raise StoreUnavailableError(f"Google Play answered with status {response.status_code}")


def read_json(response: Response) -> dict[str, Any]:
    check_status(response)
    try:
        body: dict[str, Any] = response.json()
    except ValueError:
        raise StoreUnavailableError("Google Play's answer is not JSON") from None
    return body


def parse_purchase(purchase_token: str, purchase: dict[str, Any]) -> StoreTransaction:
    """Reads a ProductPurchaseV2 resource."""
    state = purchase.get("purchaseStateContext", {}).get("purchaseState")
    if state not in ("PURCHASED", "CANCELLED"):
        raise PurchasePendingError(f"purchaseState must be PURCHASED, got {state}")
    line_items = purchase.get("productLineItem", [])
    if len(line_items) != 1:
        raise InvalidReceiptError(f"The purchase must have one product, got {len(line_items)}")
    refundable_quantity = line_items[0].get("productOfferDetails", {}).get("refundableQuantity")
    is_revoked = state == "CANCELLED" or refundable_quantity == 0
    return StoreTransaction(
        store=Store.GOOGLE,
        environment="Test" if "testPurchaseContext" in purchase else "Production",
        store_key=purchase_token,
        # A purchase with a promotion code has no order.
        transaction_id=purchase.get("orderId") or purchase_token,
        product_id=line_items[0]["productId"],
        needs_acknowledgement=(
            not is_revoked
            and purchase.get("acknowledgementState") != "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        ),
        revocation_change=RevocationChange(True, datetime.now(UTC)) if is_revoked else None,
    )


class GooglePlayClient:
    def __init__(
        self, service_account_file: Path, package_name: str, api_url: str = API_URL
    ) -> None:
        credentials = Credentials.from_service_account_file(
            str(service_account_file), scopes=[OAUTH_SCOPE]
        )
        self._session = AuthorizedSession(credentials)
        self._base_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("The receipt is not a purchase token")
        response = self._send_request("GET", f"productsv2/tokens/{receipt}")
        if response.status_code == 404:
            raise PurchasePendingError("Google Play does not know the purchase token yet")
        if response.status_code in (400, 410):
            raise InvalidReceiptError("Google Play rejected the purchase token")
        return parse_purchase(receipt, read_json(response))

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        # An earlier attempt can have succeeded although its response was lost.
        if self.verify_receipt(purchase_token).needs_acknowledgement:
            path = f"products/{product_id}/tokens/{purchase_token}:acknowledge"
            check_status(self._send_request("POST", path, json={}))

    def list_voided_purchases(self) -> Iterator[VoidedPurchase]:
        """Yields the last 30 days, which is both Google's default and its limit."""
        page_token = None
        while True:
            response = self._send_request("GET", "voidedpurchases", params={"token": page_token})
            page = read_json(response)
            for voided in page.get("voidedPurchases", []):
                voided_at = datetime.fromtimestamp(int(voided["voidedTimeMillis"]) / 1000, UTC)
                yield VoidedPurchase(voided["purchaseToken"], voided_at)
            page_token = page.get("tokenPagination", {}).get("nextPageToken")
            if not page_token:
                return

    def _send_request(self, method: str, path: str, **options: Any) -> Response:
        try:
            response: Response = self._session.request(
                method, f"{self._base_url}/{path}", timeout=REQUEST_TIMEOUT_SECONDS, **options
            )
        except (RequestException, GoogleAuthError) as error:
            # The exception's text holds the URL, and so the purchase token.
            raise StoreUnavailableError(f"Google Play failed: {type(error).__name__}") from None
        return response
