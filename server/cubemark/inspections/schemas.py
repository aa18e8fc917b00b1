from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from cubemark.limits import MAX_DAMAGE_ITEM_COUNT
from cubemark.measurements.fields import Dimension, Weight
from cubemark.measurements.schemas import BranchFilter, UserFilter
from cubemark.media.schemas import PhotoInputs, PhotoResponse
from cubemark.models.inspections import DamageType, ResponsibleParty, Severity
from cubemark.models.measurements import MeasurementMode, MeasurementSource
from cubemark.pagination import PageQuery
from cubemark.schemas import (
    ApiModel,
    JsonDecimal,
    LocalDate,
    OptionalBarcode,
    OptionalNotes,
    OptionalReference,
    OptionalSearch,
    Reference,
    UtcDatetime,
)
from cubemark.workspaces.schemas import DimDivisor


class MeasurementSummaryInput(ApiModel):
    """The measurement as the inspector saw it. The server recomputes the volume and the weights."""

    id: UUID
    mode: MeasurementMode
    source: MeasurementSource
    length_cm: Dimension
    width_cm: Dimension
    height_cm: Dimension
    actual_weight_kg: Weight | None = None
    dim_divisor: DimDivisor
    barcode: OptionalBarcode = None
    reference: OptionalReference = None
    edited_after_capture: bool = False
    needs_verification: bool = False
    captured_at: UtcDatetime


class MeasurementSummary(MeasurementSummaryInput):
    volume_cm3: JsonDecimal
    dim_weight_kg: JsonDecimal
    chargeable_weight_kg: JsonDecimal


class DamageItemInput(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    type: DamageType
    severity: Severity
    responsible_party: ResponsibleParty
    notes: OptionalNotes = None
    photos: PhotoInputs = Field(default_factory=list)


class InspectionCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    workspace_id: UUID
    measurement_id: UUID | None = None
    measurement_summary: MeasurementSummaryInput | None = None
    branch_id: UUID | None = None
    shipment_ref: Reference
    notes: OptionalNotes = None
    corrects_inspection_id: UUID | None = None
    created_at: UtcDatetime | None = None
    submitted_at: UtcDatetime | None = None
    items: Annotated[list[DamageItemInput], Field(min_length=1, max_length=MAX_DAMAGE_ITEM_COUNT)]


class InspectionQuery(PageQuery):
    """The three damage filters must all match the same item."""

    workspace_id: UUID
    search: OptionalSearch = None
    from_date: LocalDate | None = None
    to_date: LocalDate | None = None
    branch_id: BranchFilter = None
    created_by: UserFilter = None
    measurement_id: UUID | None = None
    damage_type: DamageType | None = None
    severity: Severity | None = None
    responsible_party: ResponsibleParty | None = None


class DamageItemResponse(ApiModel):
    id: UUID
    type: DamageType
    severity: Severity
    responsible_party: ResponsibleParty
    notes: str | None
    photos: list[PhotoResponse]


class InspectionResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    status: Literal["submitted"] = "submitted"
    measurement_id: UUID | None
    measurement_summary: MeasurementSummary | None
    branch_id: UUID | None
    branch_name: str | None
    shipment_ref: str
    notes: str | None
    corrects_inspection_id: UUID | None
    correction_ids: list[UUID]
    created_by: UUID | None
    created_by_name: str
    created_at: datetime
    submitted_at: datetime
    received_at: datetime
    sequence: int
    items: list[DamageItemResponse]
