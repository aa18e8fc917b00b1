from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cubemark.clock import get_utc_now
from cubemark.limits import MAX_NAME_LENGTH
from cubemark.models.accounts import MailedCredentials, User
from cubemark.models.base import Base


class WorkspaceType(StrEnum):
    PERSONAL = "personal"
    COMPANY = "company"


class UnitSystem(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class Role(StrEnum):
    """Declared from the most to the least privileged."""

    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"
    VIEWER = "viewer"

    def is_at_least(self, minimum_role: "Role") -> bool:
        roles = list(Role)
        return roles.index(self) <= roles.index(minimum_role)


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"
    EXPIRED = "expired"


class Workspace(Base):
    __tablename__ = "workspaces"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    type: Mapped[WorkspaceType]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    unit_system: Mapped[UnitSystem]
    dim_divisor: Mapped[int]
    time_zone: Mapped[str] = mapped_column(String(64))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class WorkspaceSequence(Base):
    """The change counter. It has its own table because inserts take shared locks on the workspace row."""

    __tablename__ = "workspace_sequences"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True)
    value: Mapped[int] = mapped_column(BigInteger, default=0)


class WorkspaceDivisor(Base):
    """Every divisor that a workspace has had, including the current one."""

    __tablename__ = "workspace_divisors"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True)
    dim_divisor: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)


class Branch(Base):
    __tablename__ = "branches"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    archived: Mapped[bool] = mapped_column(default=False)


class Membership(Base):
    __tablename__ = "memberships"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    role: Mapped[Role]
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id", ondelete="SET NULL"), index=True)
    joined_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    workspace: Mapped[Workspace] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship()


class Invite(MailedCredentials, Base):
    __tablename__ = "invites"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), index=True)
    role: Mapped[Role]
    # Never EXPIRED: `status` derives that from `expires_at`, so expiry needs no job.
    stored_status: Mapped[InviteStatus] = mapped_column("status", default=InviteStatus.PENDING)
    invited_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)

    workspace: Mapped[Workspace] = relationship()
    inviter: Mapped[User | None] = relationship()

    @property
    def status(self) -> InviteStatus:
        is_expired = self.stored_status is InviteStatus.PENDING and self.expires_at <= get_utc_now()
        return InviteStatus.EXPIRED if is_expired else self.stored_status
