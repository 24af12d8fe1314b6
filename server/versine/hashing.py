import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, *parts: str) -> str:
    """Returns an HMAC of `parts`. A plain hash of a code or an address could be enumerated."""
    message = "\0".join(parts).encode()
    return hmac.new(secret_key.get_secret_value().encode(), message, "sha256").hexdigest()
