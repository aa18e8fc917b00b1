from tests.support.factories import create_inspection, create_measurement, read_items
from tests.support.measurements import delete_measurement, list_events, query_workspace, select_fields


def read_figures(team, **parameters):
    return {member["displayName"]: member for member in read_items(query_workspace(team, "/panel/team", **parameters))}


def test_figures_count_the_work_of_each_member_in_the_period(team):
    create_measurement(team.member, team.workspace_id, capturedAt="2020-01-01T00:00:00Z")
    create_measurement(team.member, team.workspace_id)
    create_measurement(team.member, team.workspace_id, source="lidar", sensorHeightCm=31)
    delete_measurement(team.member, create_measurement(team.member, team.workspace_id))
    create_inspection(team.member, team.workspace_id)

    figures = read_figures(team)

    names = ("role", "measurementCount", "editedCount", "inspectionCount", "lastActivityAt")
    assert select_fields(figures["Test member"], *names) == ("member", 2, 1, 1, list_events(team)[0]["at"])
    assert select_fields(figures["Test owner"], *names) == ("owner", 0, 0, 0, None)


def test_former_members_with_records_are_listed_without_a_role(team):
    create_measurement(team.member, team.workspace_id)
    create_measurement(team.admin, team.workspace_id)
    team.owner.delete(team.get_member_path(team.member))
    team.admin.delete("/me")

    figures = read_figures(team)

    names = ("userId", "role", "measurementCount")
    assert select_fields(figures["Test member"], *names) == (team.member.id, None, 1)
    assert select_fields(figures["Removed user"], *names) == (None, None, 1)
