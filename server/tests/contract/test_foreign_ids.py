"""Requests to the caller's own workspace that name another workspace's rows in their body, query or path."""

import pytest

from tests.support.factories import (
    build_damage_item,
    build_inspection,
    build_measurement,
    build_photo,
    build_ply,
    create_inspection,
    create_measurement,
    create_team,
    read_error,
    read_items,
    read_json,
    upload_file,
)
from tests.support.operations import OPERATIONS

FOREIGN_TEXT = "Confidential"
BRANCH_FILTER_OPERATIONS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if any(parameter["name"] == "branchId" for parameter in operation.get("parameters", []))
]


@pytest.fixture(scope="module")
def foreign(client):
    """The ids of another workspace's rows. No test may change those rows."""
    team = create_team(client)
    owner, workspace_id = team.owner, team.workspace_id
    owner.patch(f"/branches/{team.branch_id}", json={"name": FOREIGN_TEXT})
    measurement = create_measurement(owner, workspace_id, branchId=team.branch_id, reference=FOREIGN_TEXT)
    inspection = create_inspection(owner, workspace_id, branchId=team.branch_id, shipmentRef=FOREIGN_TEXT)
    ids = {
        "userId": owner.id,
        "branchId": team.branch_id,
        "measurementId": measurement["id"],
        "inspectionId": inspection["id"],
        "photos": [build_photo(owner, workspace_id)],
        "modelFileKey": upload_file(owner, workspace_id, build_ply()),
    }
    yield ids
    assert read_json(owner.get(f"/measurements/{measurement['id']}")) == measurement
    assert read_json(owner.get(f"/inspections/{inspection['id']}")) == inspection


def post_measurement(team, **fields):
    return team.owner.post("/measurements", json=build_measurement(team.workspace_id, **fields))


def post_inspection(team, **fields):
    return team.owner.post("/inspections", json=build_inspection(team.owner, team.workspace_id, **fields))


@pytest.mark.parametrize(
    ("field", "code"),
    [("branchId", "unknown_branch"), ("photos", "unknown_file_key"), ("modelFileKey", "unknown_file_key")],
)
def test_measurement_creation_refuses_a_foreign_reference(team, foreign, field, code):
    assert read_error(post_measurement(team, **{field: foreign[field]})) == (422, code)


@pytest.mark.parametrize(("field", "code"), [("branchId", "unknown_branch"), ("photos", "unknown_file_key")])
def test_measurement_edit_refuses_a_foreign_reference(team, foreign, field, code):
    path = f"/measurements/{create_measurement(team.owner, team.workspace_id)['id']}"

    assert read_error(team.owner.patch(path, json={field: foreign[field]})) == (422, code)


def test_foreign_measurement_id_is_not_treated_as_a_replay(team, foreign):
    response = post_measurement(team, id=foreign["measurementId"])

    assert response.is_client_error
    assert FOREIGN_TEXT not in response.text


@pytest.mark.parametrize(("field", "code"), [("branchId", "unknown_branch"), ("measurementId", "unknown_measurement")])
def test_inspection_refuses_a_foreign_reference(team, foreign, field, code):
    assert read_error(post_inspection(team, **{field: foreign[field]})) == (422, code)


def test_inspection_refuses_a_foreign_photo(team, foreign):
    items = [build_damage_item(team.owner, team.workspace_id, photos=foreign["photos"])]

    assert read_error(post_inspection(team, items=items)) == (422, "unknown_file_key")


def test_inspection_is_not_linked_to_foreign_records(team, foreign):
    summary = create_measurement(team.owner, team.workspace_id)
    links = {"measurementId": foreign["measurementId"], "correctsInspectionId": foreign["inspectionId"]}

    inspection = read_json(post_inspection(team, measurementSummary=summary, **links))

    assert (inspection["measurementId"], inspection["correctsInspectionId"]) == (None, None)


def test_foreign_inspection_id_is_not_treated_as_a_replay(team, foreign):
    assert read_error(post_inspection(team, id=foreign["inspectionId"])) == (409, "inspection_locked")


def test_default_branch_refuses_a_foreign_branch(team, foreign):
    response = team.owner.patch(team.get_member_path(team.owner), json={"branchId": foreign["branchId"]})

    assert read_error(response) == (422, "unknown_branch")


def test_transfer_refuses_a_foreign_user(team, foreign):
    response = team.owner.post(f"/workspaces/{team.workspace_id}/transfer", json={"userId": foreign["userId"]})

    assert read_error(response) == (422, "unknown_member")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_member_change_refuses_a_foreign_user(team, foreign, method):
    path = f"/workspaces/{team.workspace_id}/members/{foreign['userId']}"

    assert read_error(team.owner.request(method, path, json={"role": "viewer"})) == (404, "not_found")


def test_export_of_foreign_ids_is_empty(team, foreign):
    response = team.owner.post("/exports", json={"workspaceId": team.workspace_id, "ids": [foreign["measurementId"]]})

    assert read_error(response) == (422, "empty_export")


@pytest.mark.parametrize("operation_id", BRANCH_FILTER_OPERATIONS)
def test_foreign_branch_filter_reveals_nothing(team, foreign, operation_id):
    def query_branch(branch_id):
        query = {"workspaceId": team.workspace_id, "branchId": branch_id}
        return team.owner.get(OPERATIONS[operation_id]["path"], params=query).json()

    assert query_branch(foreign["branchId"]) == query_branch("00000000-0000-4000-8000-000000000000")


@pytest.mark.parametrize("path", ["/measurements", "/inspections"])
def test_foreign_creator_filter_matches_nothing(team, foreign, path):
    query = {"workspaceId": team.workspace_id, "createdBy": foreign["userId"]}

    assert read_items(team.owner.get(path, params=query)) == []
