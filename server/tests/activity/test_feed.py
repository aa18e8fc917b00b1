from tests.support.factories import create_measurement
from tests.support.measurements import format_time, list_events, patch_measurement, read_all_pages, select_fields


def list_target_ids(team, **filters):
    return [event["targetId"] for event in list_events(team, **filters)]


def test_creation_event_carries_what_the_feed_shows(team):
    create_measurement(team.member, team.workspace_id, branchId=team.branch_id, reference="PO-1", actualWeightKg=15)

    [event] = list_events(team)

    assert select_fields(event, "userName", "targetLabel", "branchName") == ("Test member", "PO-1", "Harbour")
    assert select_fields(event["after"], "heightCm", "chargeableWeightKg") == (30, 15)


def test_long_barcode_is_cut_in_the_label(team):
    create_measurement(team.owner, team.workspace_id, barcode="7" * 1000)

    assert list_events(team)[0]["targetLabel"] == "7" * 254


def test_filters_select_by_branch_member_and_action(team):
    in_branch = create_measurement(team.owner, team.workspace_id, branchId=team.branch_id)
    of_member = create_measurement(team.member, team.workspace_id)
    patch_measurement(team.owner, of_member, notes="checked")

    assert list_target_ids(team, branchId=team.branch_id) == [in_branch["id"]]
    assert list_target_ids(team, userId=team.member.id) == [of_member["id"]]
    assert list_target_ids(team, branchId="none", action="measurement_edited") == [of_member["id"]]


def test_newer_events_are_paged_newest_first_by_arrival(team):
    seen, *newer = (create_measurement(team.owner, team.workspace_id, capturedAt=format_time(-n)) for n in range(6))

    events = read_all_pages(team, "/activity", afterSequence=seen["sequence"], limit=2)

    assert [event["targetId"] for event in events] == [record["id"] for record in reversed(newer)]


def test_events_of_a_deleted_account_are_attributed_to_removed_user(team):
    create_measurement(team.member, team.workspace_id)

    team.member.delete("/me")

    assert [event["userName"] for event in list_events(team, userId="removed")] == ["Removed user"]
