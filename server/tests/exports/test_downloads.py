from datetime import datetime, timedelta
from io import BytesIO
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook
from sqlalchemy import event, select

from cubemark.database import create_database_engine
from cubemark.exports import downloads, query
from cubemark.exports.rows import ExportLocale
from cubemark.exports.schemas import ExportCreate
from cubemark.models.accounts import LengthUnit, WeightUnit
from cubemark.models.exports import ExportDownload
from cubemark.models.workspaces import Workspace
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_measurement, create_team, read_error, read_json
from tests.support.measurements import (
    delete_measurement,
    download_export,
    format_time,
    list_measurement_ids,
    post_export,
    read_csv_rows,
    select_fields,
)


@pytest.fixture
def download_path(team):
    create_measurement(team.owner, team.workspace_id)
    return read_json(post_export(team.viewer, team.workspace_id))["downloadPath"]


def test_stored_record_is_exported_in_the_workspace_zone(client):
    team = create_team(client, timeZone="Europe/Amsterdam")
    fields = {"heightCm": 30.01, "actualWeightKg": 15.125, "barcode": "0036000291452", "reference": "=1+1"}
    record = create_measurement(
        team.member, team.workspace_id, capturedAt=format_time(0), branchId=team.branch_id, **fields
    )

    response = download_export(team.viewer, team.workspace_id)

    expected_cells = "2025-06-02T10:00:00+02:00,box,50,40,30.01,cm/kg,60020,15.125,12.1,15.125,0036000291452,'=1+1"
    assert response.text.split("\r\n")[1:] == [f"{record['id']},{expected_cells},Harbour,Test member", ""]
    assert response.headers["Content-Disposition"].startswith('attachment; filename="cubemark-measurements-')


@pytest.mark.parametrize("filters", [{}, {"search": "po-", "sort": "chargeableWeightKg", "order": "asc"}])
def test_rows_follow_the_list_across_batches(team, monkeypatch, filters):
    monkeypatch.setattr(query, "BATCH_SIZE", 2)
    for index in range(6):
        create_measurement(team.owner, team.workspace_id, heightCm=10 + index * 7 % 5, reference=f"PO-{index}" * index)

    assert [row["id"] for row in read_csv_rows(team, filters=filters)] == list_measurement_ids(team, **filters)


@pytest.mark.parametrize("filters", [{}, {"search": "po-"}])
def test_selection_excludes_deleted_records_and_other_workspaces(team, other_team, filters):
    selected, deleted, _ = (create_measurement(team.owner, team.workspace_id, reference="PO-1") for _ in range(3))
    foreign = create_measurement(other_team.owner, other_team.workspace_id, reference="PO-1")
    delete_measurement(team.owner, deleted)

    rows = read_csv_rows(team, ids=[selected["id"], deleted["id"], foreign["id"]], filters=filters)

    assert [row["id"] for row in rows] == [selected["id"]]


def test_units_come_from_the_request_then_the_user_then_the_workspace(client):
    team = create_team(client, unitSystem="imperial")
    create_measurement(team.owner, team.workspace_id)
    read_json(team.owner.patch("/me", json={"weightUnit": "kg"}))

    assert read_csv_rows(team)[0]["unit"] == "in/kg"
    assert read_csv_rows(team, lengthUnit="cm", weightUnit="lb")[0]["unit"] == "cm/lb"


@pytest.mark.parametrize("fields", [{"ids": []}, {"filters": {"mode": "pallet"}}])
def test_empty_export_is_refused(team, fields):
    create_measurement(team.owner, team.workspace_id)

    assert read_error(post_export(team.owner, team.workspace_id, **fields)) == (422, "empty_export")


def test_download_token_works_once(client, download_path):
    responses = run_concurrently(*[lambda: client.get(download_path)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_download_token_stops_working_when_its_user_is_removed(client, team, download_path):
    team.owner.delete(team.get_member_path(team.viewer))

    assert read_error(client.get(download_path)) == (404, "download_expired")


def test_expired_download_token_is_refused_and_deleted(client, team, context, session, monkeypatch):
    monkeypatch.setattr(downloads, "DOWNLOAD_LIFETIME", timedelta(0))
    create_measurement(team.owner, team.workspace_id)
    download_path = read_json(post_export(team.owner, team.workspace_id))["downloadPath"]

    response = client.get(download_path)
    downloads.delete_expired_downloads(context)

    assert read_error(response) == (404, "download_expired")
    assert session.scalar(select(ExportDownload).filter_by(user_id=UUID(team.owner.id))) is None


def test_xlsx_has_text_cells_for_identifiers_and_typed_cells_for_figures(client):
    team = create_team(client, timeZone="Europe/Amsterdam")
    fields = {"barcode": "106141411234567897", "reference": "=1+1", "capturedAt": format_time(0)}
    create_measurement(team.owner, team.workspace_id, **fields)

    response = download_export(team.owner, team.workspace_id, format="xlsx")

    header, row = load_workbook(BytesIO(response.content)).active.rows
    cells = {name.value: (cell.data_type, cell.value) for name, cell in zip(header, row, strict=True)}
    assert len(cells) == 15
    assert select_fields(cells, "barcode", "reference") == (("s", "106141411234567897"), ("s", "=1+1"))
    assert select_fields(cells, "chargeable", "capturedAt") == (
        ("n", 12),
        ("d", datetime.fromisoformat("2025-06-02T10:00")),
    )


def test_xlsx_is_refused_one_row_past_its_limit(team, monkeypatch):
    monkeypatch.setattr(downloads, "MAX_XLSX_ROW_COUNT", 1)
    create_measurement(team.owner, team.workspace_id)
    at_limit = post_export(team.owner, team.workspace_id, format="xlsx")
    create_measurement(team.owner, team.workspace_id)

    past_limit = post_export(team.owner, team.workspace_id, format="xlsx")

    assert (at_limit.status_code, read_error(past_limit)) == (201, (422, "xlsx_row_limit"))


@pytest.mark.parametrize("reference", ['Dock 4, "Łódź"\\東京 📦', "one\ntwo", "null"])
def test_stored_text_is_exported_unchanged(team, reference):
    create_measurement(team.owner, team.workspace_id, reference=reference)

    assert read_csv_rows(team)[0]["reference"] == reference


def test_cancelled_download_closes_its_database_connection(team, context, session, monkeypatch):
    monkeypatch.setattr(query, "BATCH_SIZE", 1)
    for _ in range(3):
        create_measurement(team.owner, team.workspace_id)
    workspace = session.get_one(Workspace, UUID(team.workspace_id))
    statement = query.build_statement(session, workspace, ExportCreate(workspace_id=workspace.id))
    engine, closed_connections = create_database_engine(context.settings), []
    event.listen(engine, "close_detached", closed_connections.append)
    batches = query.read_row_batches(engine, statement, ExportLocale(ZoneInfo("UTC"), LengthUnit.CM, WeightUnit.KG))
    next(batches)

    batches.close()

    engine.dispose()
    assert len(closed_connections) == 1


@pytest.mark.parametrize("reference", ["<r>a & b</r>", "<r>", "<img src=x onerror=alert(1)>", "https://example.com"])
def test_markup_stays_text_in_xlsx(team, reference):
    create_measurement(team.owner, team.workspace_id, reference=reference)

    response = download_export(team.owner, team.workspace_id, format="xlsx")

    assert load_workbook(BytesIO(response.content)).active["M2"].value == reference
