from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, Literal
from uuid import UUID, uuid4

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from cubemark.measurements.fields import Dimension, SensorReading, Weight
from cubemark.media.schemas import PhotoInputs, PhotoResponse
from cubemark.models.measurements import (
    MeasurementMode,
    MeasurementSource,
    TrackingQuality,
    VersionKind,
    VersionOutcome,
)
from cubemark.pagination import PageQuery
from cubemark.schemas import (
    ApiModel,
    JsonDecimal,
    LocalDate,
    OptionalBarcode,
    OptionalBarcodeType,
    OptionalNotes,
    OptionalReference,
    OptionalSearch,
    UtcDatetime,
)
from cubemark.workspaces.schemas import DimDivisor


def merge_union_errors(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Report one error under the field's name, instead of one for each member of the union."""
    try:
        return validate(value)
    except ValidationError as error:
        raise ValueError(". Or: ".join(item["msg"] for item in error.errors())) from error


BranchFilter = Annotated[UUID | Literal["none"] | None, WrapValidator(merge_union_errors)]
UserFilter = Annotated[UUID | Literal["removed"] | None, WrapValidator(merge_union_errors)]


class EditableValues(ApiModel):
    mode: MeasurementMode
    length_cm: Dimension
    width_cm: Dimension
    height_cm: Dimension
    actual_weight_kg: Weight | None = None
    barcode: OptionalBarcode = None
    barcode_type: OptionalBarcodeType = None
    reference: OptionalReference = None
    notes: OptionalNotes = None
    branch_id: UUID | None = None
    photos: PhotoInputs = Field(default_factory=list)


class MeasurementCreate(EditableValues):
    id: UUID = Field(default_factory=uuid4)
    workspace_id: UUID
    source: MeasurementSource
    sensor_length_cm: SensorReading | None = None
    sensor_width_cm: SensorReading | None = None
    sensor_height_cm: SensorReading | None = None
    uncertainty_cm: SensorReading | None = None
    tracking_quality: TrackingQuality | None = None
    dim_divisor: DimDivisor | None = None
    model_file_key: UUID | None = None
    captured_at: UtcDatetime | None = None
    updated_at: UtcDatetime | None = None


class ChangeMetadata(ApiModel):
    change_id: UUID | None = Field(default=None, description="A replay with the same id has no second effect.")
    updated_at: UtcDatetime | None = Field(default=None, description="When the change was made. The later one wins.")
    base_updated_at: UtcDatetime | None = Field(default=None, description="The updatedAt that the author had seen.")


class MeasurementUpdate(ChangeMetadata):
    """An absent field keeps its value. Null clears an optional field, and is ignored for the others."""

    mode: MeasurementMode | None = None
    length_cm: Dimension | None = None
    width_cm: Dimension | None = None
    height_cm: Dimension | None = None
    actual_weight_kg: Weight | None = None
    barcode: OptionalBarcode = None
    barcode_type: OptionalBarcodeType = None
    reference: OptionalReference = None
    notes: OptionalNotes = None
    branch_id: UUID | None = None
    photos: PhotoInputs | None = None


class MeasurementResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    branch_id: UUID | None
    branch_name: str | None
    created_by: UUID | None
    created_by_name: str
    mode: MeasurementMode
    source: MeasurementSource
    length_cm: JsonDecimal
    width_cm: JsonDecimal
    height_cm: JsonDecimal
    sensor_length_cm: JsonDecimal | None
    sensor_width_cm: JsonDecimal | None
    sensor_height_cm: JsonDecimal | None
    uncertainty_cm: JsonDecimal | None
    edited_after_capture: bool
    volume_cm3: JsonDecimal
    actual_weight_kg: JsonDecimal | None
    dim_weight_kg: JsonDecimal
    chargeable_weight_kg: JsonDecimal
    dim_divisor: int
    barcode: str | None
    barcode_type: str | None
    reference: str | None
    notes: str | None
    tracking_quality: TrackingQuality | None
    needs_verification: bool
    has_damage: bool
    model_file_key: UUID | None
    photos: list[PhotoResponse] = Field(default_factory=list)
    captured_at: datetime
    updated_at: datetime
    sequence: int
    deleted: bool = Field(description="True only in the response to a replay for a record that was deleted since.")


class MeasurementVersionResponse(ApiModel):
    id: UUID
    change_id: UUID | None
    kind: VersionKind
    outcome: VersionOutcome
    user_id: UUID | None
    user_name: str
    at: datetime
    before: dict[str, Any]
    after: dict[str, Any]


class MeasurementTotalsResponse(ApiModel):
    count: int
    chargeable_weight_kg: JsonDecimal


class SortField(StrEnum):
    CAPTURED_AT = "capturedAt"
    CHARGEABLE_WEIGHT = "chargeableWeightKg"


class MeasurementFilters(ApiModel):
    search: OptionalSearch = Field(default=None, description="Part of the reference, barcode or notes.")
    barcode: OptionalBarcode = Field(default=None, description="A whole barcode, in any of its equivalent forms.")
    from_date: LocalDate | None = None
    to_date: LocalDate | None = None
    branch_id: BranchFilter = None
    created_by: UserFilter = None
    mode: MeasurementMode | None = None
    source: MeasurementSource | None = None
    has_damage: bool | None = None
    edited: bool | None = None
    needs_verification: bool | None = None
    dim_above_actual: bool | None = None


class SortedFilters(MeasurementFilters):
    sort: SortField = SortField.CAPTURED_AT
    order: Literal["desc", "asc"] = "desc"


class MeasurementTotalsQuery(MeasurementFilters):
    workspace_id: UUID


class MeasurementListQuery(SortedFilters, PageQuery):
    workspace_id: UUID
