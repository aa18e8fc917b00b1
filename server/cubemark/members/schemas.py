from datetime import datetime
from typing import Self
from uuid import UUID

from cubemark.models.workspaces import Membership, Role
from cubemark.schemas import ApiModel


class MemberUpdate(ApiModel):
    """A null `branchId` clears the default branch."""

    role: Role | None = None
    branch_id: UUID | None = None


class MemberResponse(ApiModel):
    """`email` is null unless the caller is an admin or owner."""

    user_id: UUID
    display_name: str
    email: str | None
    role: Role
    branch_id: UUID | None
    joined_at: datetime

    @classmethod
    def from_membership(cls, member: Membership, caller: Membership) -> Self:
        return cls(
            user_id=member.user_id,
            display_name=member.user.display_name,
            email=member.user.email if caller.role.is_at_least(Role.ADMIN) else None,
            role=member.role,
            branch_id=member.branch_id,
            joined_at=member.joined_at,
        )
