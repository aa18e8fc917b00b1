from uuid import UUID

from cubemark.schemas import ApiModel, Name


class BranchCreate(ApiModel):
    workspace_id: UUID
    name: Name


class BranchUpdate(ApiModel):
    name: Name | None = None
    archived: bool | None = None


class BranchResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    archived: bool
