from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

from tests.support.concurrency import run_concurrently
from tests.support.factories import read_error, read_json
from tests.support.measurements import (
    delete_measurement,
    format_time,
    get_measurement,
    list_events,
    list_measurement_ids,
    patch_measurement,
    query_workspace,
    read_changes,
    read_history,
    select_fields,
)


def list_outcomes(team, measurement):
    return [select_fields(version, "kind", "outcome") for version in read_history(team.owner, measurement)[:-1]]


def test_edit_300_ms_older_loses_and_is_kept_in_the_history(team, measurement):
    patch_measurement(team.admin, measurement, heightCm=20, updatedAt=format_time(10.4))

    response = patch_measurement(team.member, measurement, heightCm=25, updatedAt=format_time(10.1))

    assert read_error(response) == (409, "edit_conflict")
    assert read_json(get_measurement(team.member, measurement))["heightCm"] == 20
    losing_version = read_history(team.member, measurement)[1]
    assert select_fields(losing_version, "outcome", "userId", "after") == ("lost", team.member.id, {"heightCm": 25})


def test_clock_a_year_fast_does_not_block_later_edits(team, measurement):
    patch_measurement(team.member, measurement, heightCm=25, updatedAt="2999-01-01T00:00:00Z")
    stored_time = read_json(get_measurement(team.member, measurement))["updatedAt"]

    response = patch_measurement(team.admin, measurement, heightCm=20, updatedAt=datetime.now(UTC).isoformat())

    assert datetime.fromisoformat(stored_time) <= datetime.now(UTC)
    assert read_json(response)["heightCm"] == 20


def test_replay_of_an_applied_edit_does_not_undo_a_later_one(team, measurement):
    edit = {"changeId": str(uuid4()), "heightCm": 25, "updatedAt": "2999-01-01T00:00:00Z"}
    patch_measurement(team.member, measurement, **edit)
    patch_measurement(team.admin, measurement, heightCm=20)

    assert read_json(patch_measurement(team.member, measurement, **edit))["heightCm"] == 20
    assert len(list_outcomes(team, measurement)) == 2


def test_replay_of_a_lost_edit_is_logged_once(team, measurement):
    patch_measurement(team.admin, measurement, heightCm=20, updatedAt=format_time(20))
    edit = {"changeId": str(uuid4()), "heightCm": 25, "updatedAt": format_time(10)}

    statuses = [patch_measurement(team.member, measurement, **edit).status_code for _ in range(2)]

    assert statuses == [409, 409]
    assert list_outcomes(team, measurement) == [("edited", "applied"), ("edited", "lost")]


def test_replay_of_an_edit_without_effect_has_none_later(team, measurement):
    edit = {"changeId": str(uuid4()), "heightCm": 30, "updatedAt": format_time(20)}
    patch_measurement(team.member, measurement, **edit)
    patch_measurement(team.admin, measurement, heightCm=20, updatedAt=format_time(10))

    assert read_json(patch_measurement(team.member, measurement, **edit))["heightCm"] == 20


def test_unseen_edit_is_marked_overwritten_and_only_its_author_is_told(team, measurement):
    change_id = str(uuid4())
    patch_measurement(team.member, measurement, changeId=change_id, heightCm=25, updatedAt=format_time(10))

    patch_measurement(team.admin, measurement, heightCm=20, updatedAt=format_time(20), baseUpdatedAt=format_time(0))

    assert list_outcomes(team, measurement) == [("edited", "applied"), ("edited", "overwritten")]
    expected = [{"measurementId": measurement["id"], "changeId": change_id}]
    assert read_changes(team.member, team.workspace_id, since=0)["overwrittenEdits"] == expected
    assert read_changes(team.admin, team.workspace_id, since=0)["overwrittenEdits"] == []


def test_edit_that_the_winner_had_seen_is_not_overwritten(team, measurement):
    patch_measurement(team.member, measurement, heightCm=25, updatedAt=format_time(10))

    patch_measurement(team.admin, measurement, heightCm=20, updatedAt=format_time(20), baseUpdatedAt=format_time(10))

    assert list_outcomes(team, measurement) == [("edited", "applied")] * 2


def test_unseen_edit_of_another_field_survives(team, measurement):
    patch_measurement(team.member, measurement, notes="wet", updatedAt=format_time(10))

    edit = {"heightCm": 20, "updatedAt": format_time(20), "baseUpdatedAt": format_time(0)}
    stored = read_json(patch_measurement(team.admin, measurement, **edit))

    assert select_fields(stored, "notes", "heightCm") == ("wet", 20)
    assert list_outcomes(team, measurement) == [("edited", "applied")] * 2


def test_deletion_overwrites_an_unseen_edit(team, measurement):
    patch_measurement(team.member, measurement, notes="wet", updatedAt=format_time(10))

    delete_measurement(team.admin, measurement, updatedAt=format_time(20), baseUpdatedAt=format_time(0))

    assert list_outcomes(team, measurement) == [("deleted", "applied"), ("edited", "overwritten")]


def test_deletion_older_than_an_edit_loses(team, measurement):
    patch_measurement(team.member, measurement, notes="wet", updatedAt=format_time(20))

    response = delete_measurement(team.admin, measurement, updatedAt=format_time(10))

    assert read_error(response) == (409, "edit_conflict")
    assert list_outcomes(team, measurement) == [("edited", "applied"), ("deleted", "lost")]


def test_edit_later_than_a_deletion_restores_the_record(team, measurement):
    delete_measurement(team.admin, measurement, updatedAt=format_time(10))

    patch_measurement(team.member, measurement, heightCm=60, updatedAt=format_time(20))

    assert read_json(query_workspace(team, "/measurements/summary")) == {"count": 1, "chargeableWeightKg": 24}
    assert list_events(team)[0]["after"] == {"heightCm": 60, "deleted": False}


def test_edit_between_two_deletions_loses(team, measurement):
    delete_measurement(team.admin, measurement, updatedAt=format_time(10))
    delete_measurement(team.owner, measurement, updatedAt=format_time(30))

    response = patch_measurement(team.member, measurement, heightCm=60, updatedAt=format_time(20))

    assert read_error(response) == (409, "edit_conflict")


def test_replay_of_a_deletion_leaves_a_restored_record(team, measurement):
    deletion = {"changeId": str(uuid4()), "updatedAt": format_time(10)}
    delete_measurement(team.admin, measurement, **deletion)
    patch_measurement(team.member, measurement, heightCm=60, updatedAt=format_time(20))

    assert delete_measurement(team.admin, measurement, **deletion).status_code == 204
    assert list_measurement_ids(team) == [measurement["id"]]


def test_latest_of_concurrent_edits_wins_and_all_are_logged(team, measurement):
    edits = [
        partial(patch_measurement, team.member, measurement, heightCm=height_cm, updatedAt=format_time(height_cm))
        for height_cm in range(51, 61)
    ]

    run_concurrently(*edits)

    assert read_json(query_workspace(team, "/measurements/summary")) == {"count": 1, "chargeableWeightKg": 24}
    assert len(list_outcomes(team, measurement)) == len(edits)
