"""Entitlements, which follow from a user's purchases."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from versine.purchases.models import Purchase


def select_valid_purchases(user_id: UUID) -> Select[Purchase]:
    return select(Purchase).where(Purchase.owner_id == user_id, Purchase.revoked_at.is_(None))


def has_entitlement(session: Session, user_id: UUID, pack_id: str) -> bool:
    """Returns whether the user owns an unrevoked purchase of the pack. Free packs have none."""
    purchases = select_valid_purchases(user_id).where(Purchase.pack_id == pack_id)
    return bool(session.scalar(select(purchases.exists())))


def list_entitling_purchases(session: Session, user_id: UUID) -> Sequence[Purchase]:
    """Returns the earliest valid purchase of each pack that the user owns."""
    return session.scalars(
        select_valid_purchases(user_id)
        .ext(distinct_on(Purchase.pack_id))
        .order_by(Purchase.pack_id, Purchase.verified_at)
    ).all()
