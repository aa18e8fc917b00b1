from datetime import datetime
from functools import cache
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field

from cubemark.limits import MAX_DIM_DIVISOR, MIN_DIM_DIVISOR
from cubemark.models.workspaces import Membership, Role, UnitSystem, WorkspaceType
from cubemark.schemas import ApiModel, Name, Sanitized, limit_text

DEFAULT_DIM_DIVISOR = 5000
DEFAULT_TIME_ZONE = "UTC"
MAX_TIME_ZONE_LENGTH = 64
CM3_PER_KG_IN_ONE_IN3_PER_LB = 2.54**3 / 0.45359237
IMPERIAL_DIVISORS = range(100, 251)


@cache
def list_time_zones() -> set[str]:
    # The clients' Intl API knows neither of these two pseudo-zones.
    return available_timezones() - {"localtime", "Factory"}


def check_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("Use an IANA time zone name, such as Europe/Berlin.")
    return time_zone


def replace_unknown_time_zone(time_zone: str) -> str:
    return time_zone if time_zone in list_time_zones() else DEFAULT_TIME_ZONE


def reject_imperial_divisor(value: object) -> object:
    if isinstance(value, int) and value in IMPERIAL_DIVISORS:
        metric_divisor = round(value * CM3_PER_KG_IN_ONE_IN3_PER_LB)
        raise ValueError(f"{value} is an in³/lb figure. The equivalent in cm³/kg is {metric_divisor}.")
    return value


TimeZoneText = Annotated[str, limit_text(MAX_TIME_ZONE_LENGTH), Sanitized]
TimeZone = Annotated[TimeZoneText, AfterValidator(check_time_zone)]
# A device reports this value without asking the user, who could do nothing about a refusal.
DeviceTimeZone = Annotated[TimeZoneText, AfterValidator(replace_unknown_time_zone)]
DimDivisor = Annotated[int, Field(ge=MIN_DIM_DIVISOR, le=MAX_DIM_DIVISOR), BeforeValidator(reject_imperial_divisor)]


class WorkspaceCreate(ApiModel):
    name: Name
    unit_system: UnitSystem = UnitSystem.METRIC
    dim_divisor: DimDivisor = DEFAULT_DIM_DIVISOR
    time_zone: DeviceTimeZone = DEFAULT_TIME_ZONE


class WorkspaceUpdate(ApiModel):
    name: Name | None = None
    unit_system: UnitSystem | None = None
    dim_divisor: DimDivisor | None = None
    time_zone: TimeZone | None = None


class OwnershipTransfer(ApiModel):
    user_id: UUID


class WorkspaceResponse(ApiModel):
    """A workspace, with the caller's role and default branch."""

    id: UUID
    name: str
    type: WorkspaceType
    owner_id: UUID
    unit_system: UnitSystem
    dim_divisor: int
    time_zone: str
    created_at: datetime
    role: Role
    branch_id: UUID | None

    @classmethod
    def from_membership(cls, membership: Membership) -> Self:
        workspace = membership.workspace
        return cls(
            id=workspace.id,
            name=workspace.name,
            type=workspace.type,
            owner_id=workspace.owner_id,
            unit_system=workspace.unit_system,
            dim_divisor=workspace.dim_divisor,
            time_zone=workspace.time_zone,
            created_at=workspace.created_at,
            role=membership.role,
            branch_id=membership.branch_id,
        )
