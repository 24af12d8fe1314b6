from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import insert

from versine.accounts.auth_sessions import create_auth_session, encode_token
from versine.accounts.models import User
from versine.catalog.models import SoundPack
from versine.packs.storage import PackStorage, store_file
from versine.purchases.models import Purchase, Store
from versine.settings import Settings

PASSWORD = "correct horse battery"
LARGE_PACK_BYTES = 32 * 1024 * 1024


@dataclass
class SignedInUser:
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def add_signed_in_user(session_factory, secret_key, email=None, password_hash=""):
    with session_factory.begin() as session:
        user = User(email=email or f"{uuid4().hex}@example.com", password_hash=password_hash)
        session.add(user)
        session.flush()
        token = encode_token(create_auth_session(session, user.id), secret_key)
    return SignedInUser(user.id, user.email, token)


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


def add_pack(session_factory, pack_id, **values):
    with session_factory.begin() as session:
        session.add(SoundPack(id=pack_id, **values))


def add_large_paid_pack(session_factory, pack_directory, owner_id):
    """Adds the pack `large`. It exceeds the socket buffers, so an unread download stalls."""
    sha256 = "0" * 64
    add_pack(session_factory, "large", product_id="pack.large", sha256=sha256)
    add_purchase(session_factory, owner_id, "large")
    store_file(PackStorage(pack_directory).get_pack_path("large", sha256), bytes(LARGE_PACK_BYTES))


def build_preset(**overrides):
    return {
        "name": "Dark Pad",
        "baseSoundId": "sine",
        "envelope": {
            "attackSeconds": 0.4,
            "decaySeconds": 0.3,
            "sustainLevel": 1,
            "releaseSeconds": 1.5,
        },
        "filter": {"type": "lowpass", "cutoffHz": 500, "resonance": 0.2},
        "effects": [
            {"type": "chorus", "wet": 0.4, "params": {"rateHz": 0.8, "depth": 0.5}},
            {
                "type": "reverb",
                "wet": 0.3,
                "params": {"decaySeconds": 2, "dampingHz": 6000, "preDelaySeconds": 0.015},
            },
        ],
        "groove": {"arpeggiatorMode": "off", "rate": "1/8", "swing": 0},
        "voiceMode": "poly",
        "glideSeconds": 0,
        "updatedAt": "2026-03-01T20:15:00.250Z",
        **overrides,
    }


def build_setup(**overrides):
    return {
        "name": "Friday",
        "slots": [
            {"presetId": "6f1f4c1e-6a55-4d0c-9b0e-0d3a4f0c2b11", "volume": 0.8, "transpose": -12},
            {"presetId": None, "volume": 1, "transpose": 0},
        ],
        "createdAt": "2026-03-01T20:00:00.000Z",
        "updatedAt": "2026-03-01T20:15:00.250Z",
        **overrides,
    }


def build_write(content, base_revision=0):
    """A PUT body; `content` None deletes the document."""
    return {"baseRevision": base_revision, "deleted": content is None, "content": content}


def add_documents(session_factory, model, user_id, content, document_count):
    with session_factory.begin() as session:
        user = session.get_one(User, user_id)
        rows = [
            {"id": uuid4(), "revision": user.revision + index + 1}
            for index in range(document_count)
        ]
        session.execute(
            insert(model).values(user_id=user_id, deleted=content is None, content=content), rows
        )
        user.revision += document_count


def build_settings(database_url, pack_directory, smtp_port):
    return Settings(
        database_url=database_url,
        pack_directory=pack_directory,
        secret_key="test-secret-key-of-at-least-32-bytes",
        broker_url="memory://",
        mail_sender="Versine <no-reply@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
    )
