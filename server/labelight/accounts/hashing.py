import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret: SecretStr, purpose: str, value: str) -> str:
    """Hash a guessable `value` so that a copy of the database alone does not reveal it."""
    key = secret.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()
