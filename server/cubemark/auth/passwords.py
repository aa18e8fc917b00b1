import bcrypt

from cubemark.limits import MAX_PASSWORD_BYTES
from cubemark.settings import Settings


def hash_password(settings: Settings, password: str) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(settings.bcrypt_rounds)).decode()


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Take as long without a stored hash as with one, so that timing does not reveal whether an account exists."""
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        hash_password(settings, password)
        return False
    return bcrypt.checkpw(password.encode(), password_hash.encode())
