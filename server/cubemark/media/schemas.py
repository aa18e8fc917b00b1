from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from cubemark.limits import MAX_PHOTO_COUNT
from cubemark.models.media import ContentType
from cubemark.schemas import ApiModel, UtcDatetime


class MediaFileResponse(ApiModel):
    file_key: UUID
    content_type: ContentType
    byte_count: int
    width: int | None
    height: int | None
    sha256: str


class PhotoInput(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    file_key: UUID
    taken_at: UtcDatetime | None = None
    imported: bool = False


PhotoInputs = Annotated[list[PhotoInput], Field(max_length=MAX_PHOTO_COUNT)]


class PhotoResponse(ApiModel):
    id: UUID
    file_key: UUID
    taken_at: datetime | None
    imported: bool
    width: int
    height: int
    sha256: str
    received_at: datetime
