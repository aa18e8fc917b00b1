"""Single-use download tokens, which let a browser stream an export without a session token in the URL."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, literal, select
from sqlalchemy.orm import Session

from cubemark.auth.credentials import digest_token
from cubemark.clock import get_utc_now
from cubemark.context import AppContext
from cubemark.errors import InvalidInputError, NotFoundError
from cubemark.exports.rows import ExportLocale
from cubemark.exports.schemas import ExportCreate, ExportFormat
from cubemark.exports.xlsx_format import MAX_XLSX_ROW_COUNT
from cubemark.measurements.filtering import apply_filters, has_more_rows_than
from cubemark.models.accounts import LengthUnit, WeightUnit
from cubemark.models.exports import ExportDownload
from cubemark.models.workspaces import Membership, UnitSystem, Workspace
from cubemark.workspaces.access import find_membership

DOWNLOAD_LIFETIME = timedelta(minutes=2)
DEFAULT_UNITS = {UnitSystem.METRIC: (LengthUnit.CM, WeightUnit.KG), UnitSystem.IMPERIAL: (LengthUnit.IN, WeightUnit.LB)}


@dataclass(frozen=True)
class Export:
    workspace: Workspace
    request: ExportCreate
    locale: ExportLocale


class DownloadExpiredError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("download_expired", "The download link has expired or was already used. Export again.")


def create_download_token(session: Session, membership: Membership, request: ExportCreate) -> str:
    matches = apply_filters(select(literal(1)), membership.workspace, request.filters, ids=request.ids)
    if not has_more_rows_than(session, matches, 0):
        raise InvalidInputError("empty_export", "No measurement matches, so there is nothing to export.")
    if request.format is ExportFormat.XLSX and has_more_rows_than(session, matches, MAX_XLSX_ROW_COUNT):
        message = f"An XLSX export holds at most {MAX_XLSX_ROW_COUNT:,} rows. Narrow the filter, or export CSV."
        raise InvalidInputError("xlsx_row_limit", message)
    token = secrets.token_urlsafe()
    download = ExportDownload(
        token_digest=digest_token(token),
        user_id=membership.user_id,
        request=request.model_dump(mode="json"),
        expires_at=get_utc_now() + DOWNLOAD_LIFETIME,
    )
    session.add(download)
    return token


def redeem_download_token(session: Session, token: str) -> Export:
    download = session.get(ExportDownload, digest_token(token), with_for_update=True)
    if download is None or download.expires_at <= get_utc_now():
        raise DownloadExpiredError
    session.delete(download)
    request = ExportCreate.model_validate(download.request)
    membership = find_membership(session, request.workspace_id, download.user_id)
    if membership is None:
        raise DownloadExpiredError
    return Export(membership.workspace, request, resolve_locale(membership, request))


def resolve_locale(membership: Membership, request: ExportCreate) -> ExportLocale:
    length_unit, weight_unit = DEFAULT_UNITS[membership.workspace.unit_system]
    return ExportLocale(
        ZoneInfo(membership.workspace.time_zone),
        request.length_unit or membership.user.length_unit or length_unit,
        request.weight_unit or membership.user.weight_unit or weight_unit,
    )


def build_file_name(workspace: Workspace, export_format: ExportFormat) -> str:
    today = get_utc_now().astimezone(ZoneInfo(workspace.time_zone)).date()
    return f"cubemark-measurements-{today}.{export_format}"


def delete_expired_downloads(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        session.execute(delete(ExportDownload).where(ExportDownload.expires_at <= get_utc_now()))
