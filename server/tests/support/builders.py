from dataclasses import dataclass
from uuid import UUID, uuid4

from versine.purchases.models import Purchase, Store

PASSWORD = "correct horse battery"


@dataclass
class SignedInUser:
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def add_purchase(session_factory, owner_id, pack_id, **overrides):
    values = {
        "store": Store.APPLE,
        "environment": "Production",
        "store_key": str(uuid4()),
        "transaction_id": str(uuid4()),
        **overrides,
    }
    with session_factory.begin() as session:
        session.add(Purchase(owner_id=owner_id, pack_id=pack_id, **values))
