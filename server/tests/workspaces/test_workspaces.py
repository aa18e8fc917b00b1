import pytest

from cubemark.media.cleanup import delete_expired_files
from tests.support.factories import (
    build_ply,
    create_inspection,
    create_invite,
    create_measurement,
    post_invite,
    read_error,
    read_items,
    read_json,
    upload_file,
)
from tests.support.media import list_stored_files


def update_workspace(team, **changes):
    return team.owner.patch(f"/workspaces/{team.workspace_id}", json=changes)


def delete_workspace(actor, workspace_id, name="Test Freight"):
    return actor.delete(f"/workspaces/{workspace_id}", params={"confirmName": name})


def test_creator_owns_a_company_workspace_with_the_given_settings(user):
    values = {"name": "Łódź Cargo", "unitSystem": "imperial", "dimDivisor": 6000, "timeZone": "Europe/Warsaw"}

    workspace = read_json(user.post("/workspaces", json=values))

    assert workspace.items() >= {**values, "type": "company", "role": "owner", "ownerId": user.id}.items()


def test_list_has_the_personal_workspace_first_and_the_role_in_each(team):
    workspaces = read_items(team.viewer.get("/workspaces"))

    assert [(item["type"], item["role"]) for item in workspaces] == [("personal", "owner"), ("company", "viewer")]


@pytest.mark.parametrize(("imperial_divisor", "metric_divisor"), [(139, 5022), (166, 5997)])
def test_imperial_divisor_is_refused_with_its_equivalent(team, imperial_divisor, metric_divisor):
    message = update_workspace(team, dimDivisor=imperial_divisor).json()["fields"]["dimDivisor"]

    assert message == f"{imperial_divisor} is an in³/lb figure. The equivalent in cm³/kg is {metric_divisor}."


@pytest.mark.parametrize(
    "changes",
    [{"dimDivisor": 999}, {"dimDivisor": 10001}, {"dimDivisor": 5000.5}, {"timeZone": "../Berlin"}, {"name": ""}],
)
def test_invalid_setting_is_named(team, changes):
    assert update_workspace(team, **changes).json()["fields"].keys() == changes.keys()


def test_new_divisor_applies_only_to_new_records(team):
    earlier_id = create_measurement(team.owner, team.workspace_id)["id"]

    update_workspace(team, dimDivisor=6000)

    assert read_json(team.owner.get(f"/measurements/{earlier_id}"))["dimWeightKg"] == 12
    assert create_measurement(team.owner, team.workspace_id)["dimWeightKg"] == 10


def test_offline_record_keeps_any_divisor_that_the_workspace_has_had(team):
    for dim_divisor in (6000, 5000, 4000):
        update_workspace(team, dimDivisor=dim_divisor)

    assert create_measurement(team.owner, team.workspace_id, dimDivisor=6000)["dimDivisor"] == 6000


def test_settings_change_advances_the_sequence(team):
    def read_sequence():
        return read_json(team.owner.get("/changes", params={"workspaceId": team.workspace_id}))["sequence"]

    initial_sequence = read_sequence()
    update_workspace(team, timeZone="Asia/Tokyo")

    assert read_sequence() > initial_sequence


def test_deletion_needs_the_workspace_name(team):
    assert read_error(delete_workspace(team.owner, team.workspace_id, "Test")) == (422, "name_mismatch")


def test_deletion_removes_records_memberships_and_media(context, team):
    member, workspace_id = team.member, team.workspace_id
    team.owner.patch(team.get_member_path(member), json={"branchId": team.branch_id})
    model_file_key = upload_file(member, workspace_id, build_ply())
    measurement = create_measurement(member, workspace_id, branchId=team.branch_id, modelFileKey=model_file_key)
    create_inspection(member, workspace_id, branchId=team.branch_id, measurementId=measurement["id"])
    create_invite(team.owner, workspace_id)

    assert delete_workspace(team.owner, workspace_id).status_code == 204
    delete_expired_files(context)

    assert len(read_items(member.get("/workspaces"))) == 1
    assert member.get(f"/measurements/{measurement['id']}").status_code == 404
    assert list_stored_files(context, workspace_id) == []


def test_personal_workspace_cannot_be_deleted(user):
    assert read_error(delete_workspace(user, user.personal_workspace_id, "Personal")) == (409, "personal_workspace")


def test_personal_workspace_cannot_be_shared(user):
    assert read_error(post_invite(user, user.personal_workspace_id)) == (409, "personal_workspace")
