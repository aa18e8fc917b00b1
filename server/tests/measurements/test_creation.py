from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_measurement,
    build_photo,
    build_ply,
    create_measurement,
    read_error,
    read_json,
    upload_file,
)
from tests.support.measurements import (
    delete_measurement,
    format_time,
    get_measurement,
    list_events,
    list_measurement_ids,
    query_workspace,
    read_changes,
    select_fields,
)

SENSOR_VALUES = {"source": "lidar", "sensorLengthCm": 50, "sensorWidthCm": 40, "sensorHeightCm": 30}


def post_measurement(actor, workspace_id, **fields):
    return actor.post("/measurements", json=build_measurement(workspace_id, **fields))


def test_response_equals_the_stored_record(team):
    photo = build_photo(team.member, team.workspace_id, takenAt=format_time(0))
    model_file_key = upload_file(team.member, team.workspace_id, build_ply())
    fields = {"branchId": team.branch_id, "photos": [photo], "modelFileKey": model_file_key, **SENSOR_VALUES}

    response = post_measurement(team.member, team.workspace_id, **fields)

    created = response.json()
    assert response.status_code == 201
    assert created == read_json(get_measurement(team.viewer, created))
    assert select_fields(created, "branchName", "createdByName") == ("Harbour", "Test member")
    assert select_fields(created["photos"][0], "id", "width") == (photo["id"], 64)


def test_replay_has_no_second_effect(team):
    created = create_measurement(team.owner, team.workspace_id)

    replay = post_measurement(team.owner, team.workspace_id, id=created["id"], heightCm=99)

    assert (replay.status_code, replay.json()) == (200, created)
    assert len(list_events(team)) == 1
    assert read_changes(team.owner, team.workspace_id)["sequence"] == created["sequence"]


def test_overlapping_attempts_create_one_record(team):
    fields = {"id": str(uuid4()), "capturedAt": format_time(0)}

    responses = run_concurrently(*[lambda: post_measurement(team.owner, team.workspace_id, **fields)] * 6)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert read_json(query_workspace(team, "/measurements/summary"))["count"] == 1
    assert len(list_events(team)) == 1


def test_replay_does_not_restore_a_deleted_record(team):
    created = create_measurement(team.owner, team.workspace_id)
    delete_measurement(team.owner, created)

    replay = post_measurement(team.owner, team.workspace_id, id=created["id"])

    assert (replay.status_code, replay.json()["deleted"]) == (200, True)
    assert list_measurement_ids(team) == []


def test_replay_succeeds_after_its_author_became_a_viewer(team):
    created = create_measurement(team.member, team.workspace_id)
    read_json(team.owner.patch(team.get_member_path(team.member), json={"role": "viewer"}))

    assert post_measurement(team.member, team.workspace_id, id=created["id"]).status_code == 200


def test_id_of_another_workspace_is_refused(team, other_team):
    foreign = create_measurement(other_team.owner, other_team.workspace_id)

    assert read_error(post_measurement(team.owner, team.workspace_id, id=foreign["id"])) == (409, "id_in_use")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lengthCm", 0.99),
        ("widthCm", 400.01),
        ("heightCm", "NaN"),
        ("heightCm", 1e300),
        ("actualWeightKg", 0.009),
        ("actualWeightKg", 5000.001),
        ("dimDivisor", 139),
        ("reference", "x" * 121),
        ("capturedAt", "2025-06-02T08:00:00"),
    ],
)
def test_invalid_value_is_refused_by_field(team, field, value):
    response = post_measurement(team.owner, team.workspace_id, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_values_are_rounded_before_the_weight_is_computed(team):
    created = create_measurement(team.owner, team.workspace_id, heightCm=30.000000000000004, actualWeightKg=1.0005)

    assert select_fields(created, "heightCm", "dimWeightKg", "actualWeightKg") == (30, 12, 1.001)


def test_earlier_divisor_is_kept(team):
    read_json(team.owner.patch(f"/workspaces/{team.workspace_id}", json={"dimDivisor": 6000}))

    assert create_measurement(team.owner, team.workspace_id, dimDivisor=5000)["dimWeightKg"] == 12
    assert create_measurement(team.owner, team.workspace_id)["dimWeightKg"] == 10


def test_divisor_that_the_workspace_never_had_is_refused(team):
    assert read_error(post_measurement(team.owner, team.workspace_id, dimDivisor=4000)) == (422, "unknown_divisor")


def test_future_times_are_clamped(team):
    future = "2999-01-01T00:00:00Z"

    created = create_measurement(team.owner, team.workspace_id, capturedAt=future, updatedAt=future)

    assert datetime.fromisoformat(created["capturedAt"]) <= datetime.now(UTC)
    assert datetime.fromisoformat(created["updatedAt"]) <= datetime.now(UTC)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({**SENSOR_VALUES, "trackingQuality": "fair"}, False),
        ({**SENSOR_VALUES, "trackingQuality": "poor"}, True),
        ({**SENSOR_VALUES, "sensorHeightCm": 9.99}, True),
        ({"source": "lidar", "heightCm": 10}, False),
        ({"source": "manual", "heightCm": 2}, False),
    ],
)
def test_needs_verification(team, fields, expected):
    assert create_measurement(team.owner, team.workspace_id, **fields)["needsVerification"] is expected


def test_corrected_sensor_value_is_flagged_and_logged(team):
    created = create_measurement(team.owner, team.workspace_id, **SENSOR_VALUES, heightCm=28)

    edited_event, created_event = list_events(team)
    assert select_fields(created, "editedAfterCapture", "sensorHeightCm") == (True, 30)
    assert select_fields(edited_event, "before", "after") == ({"heightCm": 30}, {"heightCm": 28})
    assert select_fields(created_event, "action", "targetId") == ("measurement_created", created["id"])


def test_archived_branch_is_accepted(team):
    read_json(team.owner.patch(f"/branches/{team.branch_id}", json={"archived": True}))

    assert create_measurement(team.owner, team.workspace_id, branchId=team.branch_id)["branchId"] == team.branch_id


def test_references_to_another_workspace_are_refused_and_nothing_is_stored(team, other_team):
    foreign_references = {
        "branchId": other_team.branch_id,
        "photos": [build_photo(other_team.owner, other_team.workspace_id)],
        "modelFileKey": upload_file(other_team.owner, other_team.workspace_id, build_ply()),
    }

    responses = [post_measurement(team.owner, team.workspace_id, **dict([item])) for item in foreign_references.items()]

    assert [read_error(response)[1] for response in responses] == ["unknown_branch", *["unknown_file_key"] * 2]
    assert read_json(query_workspace(team, "/measurements/summary"))["count"] == 0


def test_concurrent_creates_each_get_their_own_record_and_events(team):
    actors = [team.owner, team.member] * 4
    creates = [
        partial(create_measurement, actor, team.workspace_id, **SENSOR_VALUES, heightCm=30 + index % 3)
        for index, actor in enumerate(actors)
    ]

    records = run_concurrently(*creates)

    assert [record["createdBy"] for record in records] == [actor.id for actor in actors]
    assert records == [read_json(get_measurement(team.owner, record)) for record in records]
    assert len(list_events(team)) == len(records) + sum(record["editedAfterCapture"] for record in records)


def test_absent_branch_is_the_default_branch_and_null_is_none(team):
    read_json(team.owner.patch(team.get_member_path(team.member), json={"branchId": team.branch_id}))

    defaulted = create_measurement(team.member, team.workspace_id)
    unassigned = create_measurement(team.member, team.workspace_id, branchId=None)

    assert list_measurement_ids(team, branchId=team.branch_id) == [defaulted["id"]]
    assert list_measurement_ids(team, branchId="none") == [unassigned["id"]]


def test_refused_creates_do_not_affect_concurrent_ones(team):
    branch_ids = [team.branch_id, str(uuid4())] * 4

    responses = run_concurrently(
        *(partial(post_measurement, team.owner, team.workspace_id, branchId=branch_id) for branch_id in branch_ids)
    )

    assert [response.status_code for response in responses] == [201, 422] * 4
    assert read_json(query_workspace(team, "/measurements/summary"))["count"] == 4
