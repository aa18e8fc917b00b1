from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from cubemark.clock import get_utc_now
from cubemark.models.base import Base


class MailKind(StrEnum):
    MAGIC_LINK = "magicLink"
    INVITE = "invite"


class OutboxEntry(Base):
    """A mail that is still to be sent. It holds no token."""

    __tablename__ = "outbox_entries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[MailKind]
    # The id of the magic link or invite. Delivery discards an entry whose target is gone.
    target_id: Mapped[UUID] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
