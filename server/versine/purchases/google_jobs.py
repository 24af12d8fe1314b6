"""The worker's jobs for Google Play, which sends no notifications to this server."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from versine.catalog.models import SoundPack
from versine.database import SessionFactory
from versine.errors import ApiError
from versine.purchases.models import Purchase, Store
from versine.purchases.service import apply_revocation_change
from versine.purchases.stores import GoogleStore, RevocationChange

# Google refunds a purchase that is still unacknowledged after this time.
ACKNOWLEDGEMENT_PERIOD = timedelta(days=3)
NEEDS_ACKNOWLEDGEMENT = (
    Purchase.needs_acknowledgement
    & Purchase.revoked_at.is_(None)
    & (Purchase.verified_at > func.now() - ACKNOWLEDGEMENT_PERIOD)
)

logger = logging.getLogger(__name__)


def acknowledge_purchase(
    session_factory: SessionFactory, google: GoogleStore, purchase_id: UUID
) -> None:
    """After a failure, the purchase stays pending until ACKNOWLEDGEMENT_PERIOD ends."""
    with session_factory() as session:
        row = session.execute(
            select(SoundPack.product_id, Purchase.store_key)
            .join_from(Purchase, SoundPack)
            .where(Purchase.id == purchase_id, NEEDS_ACKNOWLEDGEMENT)
        ).one_or_none()
    if row is None:
        return
    try:
        google.acknowledge_purchase(row.product_id, row.store_key)
    except ApiError as error:
        logger.warning("Acknowledging purchase %s failed: %s", purchase_id, error)
        return
    with session_factory.begin() as session:
        session.execute(
            update(Purchase).where(Purchase.id == purchase_id).values(needs_acknowledgement=False)
        )


def list_unacknowledged_purchase_ids(session_factory: SessionFactory) -> Sequence[UUID]:
    with session_factory() as session:
        return session.scalars(select(Purchase.id).where(NEEDS_ACKNOWLEDGEMENT)).all()


def revoke_voided_purchases(session_factory: SessionFactory, google: GoogleStore) -> None:
    for voided in google.list_voided_purchases():
        with session_factory.begin() as session:
            purchase = session.scalar(
                select(Purchase)
                .where(Purchase.store == Store.GOOGLE, Purchase.store_key == voided.purchase_token)
                .with_for_update()
            )
            if purchase is not None:
                change = RevocationChange(is_revoked=True, changed_at=voided.voided_at)
                apply_revocation_change(session, purchase, change)
