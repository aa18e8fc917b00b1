from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cubemark.clock import get_utc_now
from cubemark.models.accounts import REMOVED_USER_NAME, User
from cubemark.models.base import TABLE_OPTIONS, Base
from cubemark.models.workspaces import Branch

MAX_TARGET_LABEL_LENGTH = 254


class ActivityAction(StrEnum):
    MEASUREMENT_CREATED = "measurement_created"
    MEASUREMENT_EDITED = "measurement_edited"
    MEASUREMENT_DELETED = "measurement_deleted"
    INSPECTION_SUBMITTED = "inspection_submitted"
    MEMBER_INVITED = "member_invited"
    ROLE_CHANGED = "role_changed"


class ActivityEvent(Base):
    """Each feed index ends with the other two filter columns, so any combination of filters reads only an index."""

    __tablename__ = "activity_events"
    __table_args__ = (
        Index("ix_activity_events_branch", "branch_id", "workspace_id", "sequence", "user_id", "action"),
        Index("ix_activity_events_user", "user_id", "workspace_id", "sequence", "branch_id", "action"),
        Index("ix_activity_events_action", "workspace_id", "action", "sequence", "branch_id", "user_id"),
        TABLE_OPTIONS,
    )

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    id: Mapped[UUID] = mapped_column(default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id", ondelete="SET NULL"))
    action: Mapped[ActivityAction]
    target_id: Mapped[UUID] = mapped_column(index=True)
    target_label: Mapped[str | None] = mapped_column(String(MAX_TARGET_LABEL_LENGTH))
    before: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    after: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # When the server received the change, so that the order of the feed is also chronological.
    at: Mapped[datetime] = mapped_column(default=get_utc_now)

    branch: Mapped[Branch | None] = relationship(viewonly=True)
    user: Mapped[User | None] = relationship(viewonly=True)

    @property
    def branch_name(self) -> str | None:
        return self.branch.name if self.branch else None

    @property
    def user_name(self) -> str:
        return self.user.display_name if self.user else REMOVED_USER_NAME
