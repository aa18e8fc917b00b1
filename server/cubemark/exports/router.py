from collections.abc import Iterator
from contextlib import ExitStack
from typing import Annotated

from fastapi import APIRouter, Depends, status
from fastapi.responses import StreamingResponse

from cubemark.auth.dependencies import CurrentUser
from cubemark.context import Context
from cubemark.database import DatabaseSession
from cubemark.exports.csv_format import encode_csv
from cubemark.exports.downloads import build_file_name, create_download_token, redeem_download_token
from cubemark.exports.query import build_statement, read_row_batches
from cubemark.exports.schemas import ExportCreate, ExportFormat, ExportResponse
from cubemark.exports.xlsx_format import encode_xlsx
from cubemark.workspaces.access import require_membership

ENCODERS = {ExportFormat.CSV: encode_csv, ExportFormat.XLSX: encode_xlsx}
MEDIA_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

router = APIRouter(prefix="/exports", tags=["exports"])
public_router = APIRouter(prefix="/exports", tags=["exports"])


@router.post("", status_code=status.HTTP_201_CREATED)
def create_export(body: ExportCreate, session: DatabaseSession, user: CurrentUser) -> ExportResponse:
    membership = require_membership(session, user, body.workspace_id)
    token = create_download_token(session, membership, body)
    return ExportResponse(
        download_path=f"/exports/{token}", file_name=build_file_name(membership.workspace, body.format)
    )


def open_exit_stack() -> Iterator[ExitStack]:
    """Yield a stack that unwinds when the response has been sent, or the client has cancelled the download."""
    with ExitStack() as stack:
        yield stack


@public_router.get(
    "/{token}",
    response_class=StreamingResponse,
    responses={status.HTTP_200_OK: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
def download_export(
    token: str, session: DatabaseSession, context: Context, exit_stack: Annotated[ExitStack, Depends(open_exit_stack)]
) -> StreamingResponse:
    """Stream the file. The token is the only credential, and works once."""
    export = redeem_download_token(session, token)
    export_format = export.request.format
    batches = read_row_batches(
        context.engine, build_statement(session, export.workspace, export.request), export.locale
    )
    exit_stack.callback(batches.close)
    headers = {"Content-Disposition": f'attachment; filename="{build_file_name(export.workspace, export_format)}"'}
    return StreamingResponse(ENCODERS[export_format](batches), headers=headers, media_type=MEDIA_TYPES[export_format])
