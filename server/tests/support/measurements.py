"""Helpers for the tests of measurements, sync and reports."""

import csv
import io
import json
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from cubemark.models.measurements import Measurement
from cubemark.settings import SERVER_DIRECTORY
from tests.support.factories import read_items, read_json

BASE_TIME = datetime(2025, 6, 2, 8, tzinfo=UTC)


def load_fixture(file_name):
    return json.loads((SERVER_DIRECTORY.parent / "common" / "fixtures" / file_name).read_text(encoding="utf-8"))


def get_case_name(case):
    return case["name"]


def format_time(seconds):
    """Return the instant `seconds` after a fixed past time, as the API writes it."""
    return (BASE_TIME + timedelta(seconds=seconds)).isoformat().replace("+00:00", "Z")


def select_fields(record, *names):
    return tuple(record[name] for name in names)


def patch_measurement(actor, measurement, **fields):
    return actor.patch(f"/measurements/{measurement['id']}", json=fields)


def delete_measurement(actor, measurement, **parameters):
    return actor.delete(f"/measurements/{measurement['id']}", params=parameters)


def get_measurement(actor, measurement):
    return actor.get(f"/measurements/{measurement['id']}")


def read_history(actor, measurement):
    return read_items(actor.get(f"/measurements/{measurement['id']}/history"))


def query_workspace(team, path, **parameters):
    return team.owner.get(path, params={"workspaceId": team.workspace_id, **parameters})


def list_measurement_ids(team, **filters):
    return [item["id"] for item in read_items(query_workspace(team, "/measurements", **filters))]


def list_events(team, **filters):
    return read_items(query_workspace(team, "/activity", **filters))


def read_all_pages(team, path, **parameters):
    page = read_json(query_workspace(team, path, **parameters))
    items = page["items"]
    while page["nextCursor"]:
        page = read_json(query_workspace(team, path, **parameters, cursor=page["nextCursor"]))
        items += page["items"]
    return items


def read_changes(actor, workspace_id, **parameters):
    return read_json(actor.get("/changes", params={"workspaceId": workspace_id, **parameters}))


def post_export(actor, workspace_id, **fields):
    return actor.post("/exports", json={"workspaceId": workspace_id, **fields})


def download_export(actor, workspace_id, **fields):
    response = actor.client.get(read_json(post_export(actor, workspace_id, **fields))["downloadPath"])
    assert response.status_code == 200, response.text
    return response


def read_csv_rows(team, **fields):
    text = download_export(team.owner, team.workspace_id, **fields).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def backdate_deletion(session, measurement, age):
    statement = update(Measurement).where(Measurement.id == UUID(measurement["id"]))
    session.execute(statement.values(deleted_at=datetime.now(UTC) - age))
