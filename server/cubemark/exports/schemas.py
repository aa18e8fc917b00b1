from enum import StrEnum
from uuid import UUID

from pydantic import Field

from cubemark.measurements.schemas import SortedFilters
from cubemark.models.accounts import LengthUnit, WeightUnit
from cubemark.schemas import ApiModel

MAX_SELECTED_ID_COUNT = 10_000


class ExportFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class ExportCreate(ApiModel):
    workspace_id: UUID
    format: ExportFormat = ExportFormat.CSV
    filters: SortedFilters = Field(default_factory=SortedFilters)
    ids: list[UUID] | None = Field(
        default=None, max_length=MAX_SELECTED_ID_COUNT, description="Exports only these of the filter's matches."
    )
    length_unit: LengthUnit | None = Field(default=None, description="Defaults to the caller's display unit.")
    weight_unit: WeightUnit | None = Field(default=None, description="Defaults to the caller's display unit.")


class ExportResponse(ApiModel):
    download_path: str
    file_name: str
