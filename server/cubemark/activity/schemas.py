from datetime import datetime
from typing import Any
from uuid import UUID

from cubemark.changes.schemas import SequenceNumber
from cubemark.measurements.schemas import BranchFilter, UserFilter
from cubemark.models.activity import ActivityAction
from cubemark.pagination import PageQuery
from cubemark.schemas import ApiModel


class ActivityQuery(PageQuery):
    workspace_id: UUID
    branch_id: BranchFilter = None
    user_id: UserFilter = None
    action: ActivityAction | None = None
    after_sequence: SequenceNumber | None = None


class ActivityEventResponse(ApiModel):
    id: UUID
    sequence: int
    workspace_id: UUID
    user_id: UUID | None
    user_name: str
    action: ActivityAction
    target_id: UUID
    target_label: str | None
    branch_id: UUID | None
    branch_name: str | None
    before: dict[str, Any] | None
    after: dict[str, Any] | None
    at: datetime
