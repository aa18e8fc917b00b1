from datetime import datetime
from uuid import UUID

from cubemark.auth.schemas import LinkToken, TypedCode
from cubemark.models.workspaces import InviteStatus, Role
from cubemark.schemas import ApiModel, Email


class InviteCreate(ApiModel):
    workspace_id: UUID
    email: Email
    role: Role = Role.MEMBER


class InviteAcceptance(ApiModel):
    """Neither field is needed when the caller's address is verified."""

    token: LinkToken | None = None
    code: TypedCode | None = None


class InvitePreviewRequest(ApiModel):
    token: LinkToken


class InviteResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    email: str
    role: Role
    status: InviteStatus
    expires_at: datetime
    invited_by: UUID | None
    created_at: datetime


class ReceivedInviteResponse(ApiModel):
    id: UUID
    workspace_name: str
    role: Role
    expires_at: datetime
    needs_code: bool


class InvitePreviewResponse(ApiModel):
    id: UUID
    workspace_name: str
    role: Role
    email: str
