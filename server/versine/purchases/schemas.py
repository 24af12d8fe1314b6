from typing import Literal

from pydantic import Field

from versine.purchases.models import Store
from versine.schemas import ApiModel, Timestamp

PRINTABLE_ASCII = r"^[ -~]+$"


class PurchaseVerificationRequest(ApiModel):
    store: Store
    product_id: str = Field(max_length=200, pattern=PRINTABLE_ASCII)
    receipt: str = Field(
        max_length=32768,
        pattern=PRINTABLE_ASCII,
        repr=False,
        description="StoreKit's `jwsRepresentation`, or Play Billing's purchase token.",
    )
    is_restore: bool = Field(
        default=False,
        strict=True,
        description="True only when the user taps Restore: takes over another account's purchase.",
    )


class Entitlement(ApiModel):
    pack_id: str
    source: Literal["store"]
    transaction_id: str
    verified_at: Timestamp


class EntitlementList(ApiModel):
    """Every paid pack that the user owns. A free pack needs no entitlement."""

    entitlements: list[Entitlement]


class AppleNotificationRequest(ApiModel, extra="ignore"):
    signed_payload: str = Field(pattern=PRINTABLE_ASCII, repr=False)
