from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile, status

from cubemark.auth.dependencies import CurrentUser
from cubemark.context import Context
from cubemark.database import DatabaseSession
from cubemark.media import service
from cubemark.media.schemas import MediaFileResponse
from cubemark.media.storage import MediaSize
from cubemark.models.media import ContentType, MediaFile
from cubemark.models.workspaces import Role
from cubemark.workspaces.access import require_membership, require_record

router = APIRouter(prefix="/media", tags=["media"])

# A file key's content never changes. Vary keeps one user's cached copy from the next user of the same browser.
CACHE_HEADERS = {"Cache-Control": "private, max-age=86400, immutable", "Vary": "Authorization"}


@router.post("", status_code=status.HTTP_201_CREATED)
def upload_media(
    workspace_id: Annotated[UUID, Form(alias="workspaceId")],
    file: UploadFile,
    session: DatabaseSession,
    context: Context,
    user: CurrentUser,
) -> MediaFileResponse:
    """Store a JPEG, PNG or binary PLY. An upload that no record refers to is removed after 30 days."""
    require_membership(session, user, workspace_id, Role.MEMBER)
    stored_file = service.store_upload(session, context.media_storage, workspace_id, file.file.read())
    return MediaFileResponse.model_validate(stored_file)


@router.get(
    "/{file_key}",
    response_class=Response,
    responses={status.HTTP_200_OK: {"content": {content_type.value: {} for content_type in ContentType}}},
)
def download_media(
    file_key: UUID, session: DatabaseSession, context: Context, user: CurrentUser, size: MediaSize = MediaSize.ORIGINAL
) -> Response:
    """Return the uploaded bytes, or an image as JPEG of at most 320 (thumbnail) or 1200 (report) pixels."""
    file = require_record(session, user, MediaFile, file_key)
    content_type = file.content_type if size is MediaSize.ORIGINAL else ContentType.JPEG
    content = service.read_content(context.media_storage, file, size)
    return Response(content, media_type=content_type.value, headers=CACHE_HEADERS)
