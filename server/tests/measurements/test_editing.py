import pytest

from tests.support.factories import build_photo, create_inspection, create_measurement, read_error, read_json
from tests.support.measurements import (
    delete_measurement,
    get_measurement,
    list_events,
    list_measurement_ids,
    patch_measurement,
    read_history,
    select_fields,
)


def test_actual_weight_above_the_dim_weight_becomes_chargeable(team, measurement):
    edited = read_json(patch_measurement(team.member, measurement, actualWeightKg=15))

    assert select_fields(edited, "chargeableWeightKg", "editedAfterCapture") == (15, False)


def test_edit_reuses_the_stored_divisor(team, measurement):
    read_json(team.owner.patch(f"/workspaces/{team.workspace_id}", json={"dimDivisor": 6000}))

    assert read_json(patch_measurement(team.member, measurement, heightCm=60))["dimWeightKg"] == 24


def test_edited_flag_stays_after_the_dimension_is_changed_back(team, measurement):
    patch_measurement(team.member, measurement, heightCm=31)

    assert read_json(patch_measurement(team.member, measurement, heightCm=30))["editedAfterCapture"] is True


def test_edit_keeps_the_sensor_dimensions(team):
    captured = create_measurement(team.owner, team.workspace_id, source="lidar")

    assert read_json(patch_measurement(team.owner, captured, heightCm=25))["sensorHeightCm"] == 30


def test_edit_logs_only_the_changed_fields(team, measurement):
    patch_measurement(team.admin, measurement, lengthCm=50, heightCm=25)

    expected = ("Test admin", {"heightCm": 30}, {"heightCm": 25})
    assert select_fields(list_events(team)[0], "userName", "before", "after") == expected
    assert select_fields(read_history(team.viewer, measurement)[0], "userName", "before", "after") == expected


def test_edit_that_changes_no_value_leaves_no_trace(team, measurement):
    response = patch_measurement(team.member, measurement, lengthCm=50.001, reference=" PO-1 ", notes="", photos=[])

    assert read_json(response) == measurement
    assert [version["kind"] for version in read_history(team.member, measurement)] == ["created"]
    assert len(list_events(team)) == 1


def test_null_clears_an_optional_field_and_keeps_a_required_one(team, measurement):
    edited = read_json(patch_measurement(team.member, measurement, reference=None, heightCm=None))

    assert select_fields(edited, "reference", "heightCm") == (None, 30)


def test_moving_to_a_branch_returns_its_name(team, measurement):
    assert read_json(patch_measurement(team.member, measurement, branchId=team.branch_id))["branchName"] == "Harbour"


def test_branch_of_another_workspace_is_refused(team, other_team, measurement):
    response = patch_measurement(team.member, measurement, branchId=other_team.branch_id)

    assert read_error(response) == (422, "unknown_branch")


def test_photo_list_is_replaced_in_order(team, measurement):
    first, second, third = (build_photo(team.member, team.workspace_id) for _ in range(3))
    patch_measurement(team.member, measurement, photos=[first, second])

    edited = read_json(patch_measurement(team.member, measurement, photos=[third, first]))

    assert [photo["id"] for photo in edited["photos"]] == [third["id"], first["id"]]


def test_unknown_file_key_refuses_the_whole_edit(team, other_team, measurement):
    photos = [build_photo(other_team.owner, other_team.workspace_id)]

    response = patch_measurement(team.member, measurement, heightCm=25, photos=photos)

    assert read_error(response) == (422, "unknown_file_key")
    assert read_json(get_measurement(team.member, measurement)) == measurement


@pytest.mark.parametrize(("role", "expected_statuses"), [("admin", (200, 204)), ("member", (403, 403))])
def test_changing_the_record_of_another_user_needs_the_admin_role(team, measurement, role, expected_statuses):
    actor = team.add_member(role)

    responses = patch_measurement(actor, measurement, notes="checked"), delete_measurement(actor, measurement)

    assert tuple(response.status_code for response in responses) == expected_statuses


def test_deleted_record_is_hidden(team, measurement):
    assert delete_measurement(team.member, measurement).status_code == 204

    assert read_error(get_measurement(team.member, measurement)) == (404, "not_found")
    assert list_measurement_ids(team) == []


def test_second_deletion_succeeds_without_an_event(team, measurement):
    delete_measurement(team.member, measurement)

    assert delete_measurement(team.admin, measurement).status_code == 204
    assert [event["action"] for event in list_events(team)] == ["measurement_deleted", "measurement_created"]


def test_deletion_unlinks_inspections_and_keeps_their_summary(team, measurement):
    inspection = create_inspection(team.member, team.workspace_id, measurementId=measurement["id"])

    delete_measurement(team.member, measurement)

    stored = read_json(team.member.get(f"/inspections/{inspection['id']}"))
    assert select_fields(stored, "measurementId", "measurementSummary") == (None, inspection["measurementSummary"])


def test_invalid_value_is_reported_under_its_field_name(team, measurement):
    assert list(patch_measurement(team.member, measurement, lengthCm=401).json()["fields"]) == ["lengthCm"]
