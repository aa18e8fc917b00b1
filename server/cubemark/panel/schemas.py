from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from cubemark.measurements.schemas import BranchFilter
from cubemark.models.workspaces import Role
from cubemark.schemas import ApiModel, JsonDecimal, LocalDate


class PeriodQuery(ApiModel):
    workspace_id: UUID
    from_date: LocalDate | None = Field(default=None, description="Defaults to a period of 30 days.")
    to_date: LocalDate | None = Field(default=None, description="Defaults to today in the workspace's time zone.")


class DashboardQuery(PeriodQuery):
    branch_id: BranchFilter = None


class BranchCounts(ApiModel):
    branch_id: UUID | None
    name: str
    archived: bool
    counts: list[int]
    total: int


class BranchCountsResponse(ApiModel):
    days: list[date]
    branches: list[BranchCounts]


class Tile(ApiModel):
    value: JsonDecimal
    previous_value: JsonDecimal
    daily: list[JsonDecimal]


class TilesResponse(ApiModel):
    measurement_count: Tile
    chargeable_weight_kg: Tile
    dim_above_actual_kg: Tile
    damage_report_count: Tile


class MemberFigures(ApiModel):
    user_id: UUID | None
    display_name: str
    role: Role | None = Field(description="Null for a former member.")
    measurement_count: int
    edited_count: int
    inspection_count: int
    last_activity_at: datetime | None
