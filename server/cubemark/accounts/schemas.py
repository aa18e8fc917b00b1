from datetime import datetime
from uuid import UUID

from cubemark.models.accounts import LengthUnit, WeightUnit
from cubemark.schemas import ApiModel, Name


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    email_verified: bool
    has_password: bool
    length_unit: LengthUnit | None
    weight_unit: WeightUnit | None
    created_at: datetime


class UserUpdate(ApiModel):
    """A null unit follows the workspace's unit system."""

    display_name: Name | None = None
    length_unit: LengthUnit | None = None
    weight_unit: WeightUnit | None = None
