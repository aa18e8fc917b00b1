from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BINARY, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cubemark.clock import get_utc_now
from cubemark.limits import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH
from cubemark.models.base import Base

REMOVED_USER_NAME = "Removed user"


class LengthUnit(StrEnum):
    CM = "cm"
    IN = "in"


class WeightUnit(StrEnum):
    KG = "kg"
    LB = "lb"


class ClientType(StrEnum):
    APP = "app"
    PANEL = "panel"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    display_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None] = mapped_column(String(60))
    length_unit: Mapped[LengthUnit | None]
    weight_unit: Mapped[WeightUnit | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Base):
    """The row that a session token names. Deleting it revokes the token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    password_reset_expires_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class MailedCredentials:
    """The columns of a row that a mailed link or code redeems. Both digests are NULL until the mail is sent."""

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), index=True)
    token_digest: Mapped[bytes | None] = mapped_column(BINARY(32), unique=True)
    code_digest: Mapped[bytes | None] = mapped_column(BINARY(32))
    code_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class MagicLink(MailedCredentials, Base):
    __tablename__ = "magic_links"

    client: Mapped[ClientType]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
