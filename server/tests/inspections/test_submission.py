from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_damage_item,
    build_inspection,
    build_photo,
    create_inspection,
    read_error,
    read_json,
)
from tests.support.measurements import list_events


@pytest.fixture
def body(team):
    return build_inspection(team.owner, team.workspace_id)


def submit(team, body, **changes):
    return team.owner.post("/inspections", json={**body, **changes})


def test_report_keeps_its_items_in_order(team, body):
    items = [
        build_damage_item(team.owner, team.workspace_id, id=str(uuid4()), type=damage_type, notes=f"{damage_type} 東京")
        for damage_type in ("wet", "crushed", "torn")
    ]
    submit(team, body, items=items)

    stored_items = read_json(team.owner.get(f"/inspections/{body['id']}"))["items"]

    assert [{**item, "photos": None} for item in stored_items] == [{**item, "photos": None} for item in items]


def test_photos_keep_their_capture_time_and_imported_flag(team, body):
    body["items"][0]["photos"] = [
        build_photo(team.owner, team.workspace_id, takenAt="2026-03-01T10:00:00+01:00"),
        build_photo(team.owner, team.workspace_id, imported=True),
    ]

    photos = read_json(submit(team, body))["items"][0]["photos"]

    assert [(photo["takenAt"], photo["imported"]) for photo in photos] == [
        ("2026-03-01T09:00:00Z", False),
        (None, True),
    ]


def test_report_needs_an_item(team, body):
    assert list(submit(team, body, items=[]).json()["fields"]) == ["items"]


def test_every_item_needs_a_photo(team, body):
    response = submit(team, body, items=[*body["items"], {**body["items"][0], "photos": []}])

    assert read_error(response) == (422, "photo_required")
    assert response.json()["fields"] == {"items.1.photos": "Item 2: photo required"}


def test_unknown_photo_stores_nothing(team, body):
    body["items"][0]["photos"].append({"fileKey": str(uuid4())})

    assert read_error(submit(team, body)) == (422, "unknown_file_key")
    assert (team.owner.get(f"/inspections/{body['id']}").status_code, list_events(team)) == (404, [])


def test_submission_is_logged_with_its_branch_and_items(team, body):
    submit(team, body, branchId=team.branch_id)

    (event,) = list_events(team)
    assert (event["action"], event["branchId"]) == ("inspection_submitted", team.branch_id)
    assert event["after"] == {"items": [{"type": "crushed", "severity": "severe", "responsibleParty": "carrier"}]}


def test_absent_branch_is_the_default_branch_and_null_is_no_branch(team, body):
    team.owner.patch(team.get_member_path(team.owner), json={"branchId": team.branch_id})

    responses = submit(team, body), submit(team, body, id=str(uuid4()), branchId=None)

    assert [read_json(response)["branchId"] for response in responses] == [team.branch_id, None]


def test_replay_returns_the_same_report_and_logs_nothing(team, body):
    first, replay = submit(team, body), submit(team, body)

    assert (first.status_code, replay.status_code, replay.json()) == (201, 200, first.json())
    assert len(list_events(team)) == 1


def test_replay_succeeds_after_its_author_became_a_viewer(team, body):
    read_json(team.member.post("/inspections", json=body))
    team.owner.patch(team.get_member_path(team.member), json={"role": "viewer"})

    assert team.member.post("/inspections", json=body).status_code == 200


def test_concurrent_replays_create_one_report(team, body):
    responses = run_concurrently(*[lambda: submit(team, body)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


def test_submitted_report_cannot_be_replaced(team, body):
    submit(team, body)

    assert read_error(submit(team, body, notes="Changed")) == (409, "inspection_locked")


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
def test_submitted_report_has_no_write_method(team, body, method):
    submit(team, body)

    assert team.owner.request(method, f"/inspections/{body['id']}").status_code == 405


def test_offline_submission_keeps_its_time(team, body):
    assert read_json(submit(team, body, submittedAt="2026-01-05T08:00:00Z"))["submittedAt"] == "2026-01-05T08:00:00Z"


def test_future_submission_time_is_clamped(team, body):
    report = read_json(submit(team, body, submittedAt="2999-01-01T00:00:00Z"))

    assert datetime.fromisoformat(report["submittedAt"]) == datetime.fromisoformat(report["receivedAt"])


def test_correction_and_original_name_each_other(team, body):
    submit(team, body)

    correction = read_json(submit(team, body, id=str(uuid4()), correctsInspectionId=body["id"]))

    assert correction["correctsInspectionId"] == body["id"]
    assert read_json(team.owner.get(f"/inspections/{body['id']}"))["correctionIds"] == [correction["id"]]


def test_correction_republishes_the_original_to_phones(team, body):
    since = read_json(submit(team, body))["sequence"]

    correction = create_inspection(team.owner, team.workspace_id, correctsInspectionId=body["id"])

    changes = read_json(team.owner.get("/changes", params={"workspaceId": team.workspace_id, "since": since}))
    assert {report["id"] for report in changes["inspections"]} == {body["id"], correction["id"]}


def test_correction_of_a_report_that_never_arrived_is_kept(team, body):
    assert read_json(submit(team, body, correctsInspectionId=str(uuid4())))["correctsInspectionId"] is None
