from typing import Annotated
from uuid import UUID

from pydantic import Field

from cubemark.inspections.schemas import InspectionResponse
from cubemark.limits import MAX_PAGE_SIZE
from cubemark.measurements.schemas import MeasurementResponse
from cubemark.schemas import ApiModel

SequenceNumber = Annotated[int, Field(ge=0, lt=2**63)]


class ChangesQuery(ApiModel):
    workspace_id: UUID
    since: SequenceNumber | None = Field(default=None, description="The sequence of the previous response.")
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class OverwrittenEdit(ApiModel):
    measurement_id: UUID
    change_id: UUID | None


class ChangesResponse(ApiModel):
    sequence: int
    has_more: bool = False
    measurements: list[MeasurementResponse] = Field(default_factory=list)
    inspections: list[InspectionResponse] = Field(default_factory=list)
    deleted_measurement_ids: list[UUID] = Field(default_factory=list)
    overwritten_edits: list[OverwrittenEdit] = Field(default_factory=list)


class LiveRequest(ApiModel):
    """The first and only message that a client sends on the WebSocket."""

    token: str
    workspace_id: UUID
