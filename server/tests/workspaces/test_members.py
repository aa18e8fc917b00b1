import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import build_measurement, create_measurement, read_error, read_items, read_json


def set_role(team, actor, target, role):
    return actor.patch(team.get_member_path(target), json={"role": role})


def remove_member(team, actor, target):
    return actor.delete(team.get_member_path(target))


def transfer_ownership(team, user_id):
    return team.owner.post(f"/workspaces/{team.workspace_id}/transfer", json={"userId": user_id})


def list_members(team, actor):
    return read_items(actor.get(f"/workspaces/{team.workspace_id}/members"))


def list_owner_ids(team):
    return [member["userId"] for member in list_members(team, team.viewer) if member["role"] == "owner"]


def test_only_admins_see_email_addresses(team):
    assert {member["email"] for member in list_members(team, team.member)} == {None}
    assert team.member.email in {member["email"] for member in list_members(team, team.admin)}


def test_role_change_takes_effect_on_the_next_call(team):
    set_role(team, team.admin, team.member, "viewer")

    assert team.member.post("/measurements", json=build_measurement(team.workspace_id)).status_code == 403


def test_role_change_is_logged(team):
    set_role(team, team.admin, team.member, "viewer")

    (event,) = read_items(team.owner.get("/activity", params={"workspaceId": team.workspace_id}))
    assert (event["action"], event["before"], event["after"]) == (
        "role_changed",
        {"role": "member"},
        {"role": "viewer"},
    )


def test_admin_cannot_promote_themselves_to_owner(team):
    assert read_error(set_role(team, team.admin, team.admin, "owner")) == (403, "forbidden")


def test_admin_cannot_demote_or_remove_an_owner(team):
    second_owner = team.add_member("owner")

    assert read_error(set_role(team, team.admin, second_owner, "member")) == (403, "forbidden")
    assert read_error(remove_member(team, team.admin, second_owner)) == (403, "forbidden")


def test_owner_can_add_an_owner(team):
    set_role(team, team.owner, team.admin, "owner")

    assert set(list_owner_ids(team)) == {team.owner.id, team.admin.id}


def test_last_owner_cannot_be_demoted(team):
    assert read_error(set_role(team, team.owner, team.owner, "admin")) == (409, "last_owner")


def test_last_owner_cannot_leave(team):
    assert read_error(remove_member(team, team.owner, team.owner)) == (409, "last_owner")


@pytest.mark.parametrize("targets_other_owner", [False, True])
@pytest.mark.parametrize(
    "end_ownership", [remove_member, lambda *arguments: set_role(*arguments, "admin")], ids=["removal", "demotion"]
)
def test_one_owner_remains_when_two_act_at_the_same_moment(team, end_ownership, targets_other_owner):
    first_owner, second_owner = team.owner, team.add_member("owner")
    targets = (second_owner, first_owner) if targets_other_owner else (first_owner, second_owner)

    responses = run_concurrently(
        lambda: end_ownership(team, first_owner, targets[0]), lambda: end_ownership(team, second_owner, targets[1])
    )

    assert sorted(response.status_code // 100 for response in responses) == [2, 4]
    assert list_owner_ids(team) == [read_json(team.viewer.get(f"/workspaces/{team.workspace_id}"))["ownerId"]]


def test_transfer_makes_the_target_owner_and_the_caller_admin(team):
    workspace = read_json(transfer_ownership(team, team.member.id))

    assert (workspace["role"], workspace["ownerId"]) == ("admin", team.member.id)
    assert list_owner_ids(team) == [team.member.id]


def test_transfer_to_oneself_is_refused(team):
    assert read_error(transfer_ownership(team, team.owner.id)) == (422, "unknown_member")


def test_viewer_can_leave(team):
    remove_member(team, team.viewer, team.viewer)

    assert len(read_items(team.viewer.get("/workspaces"))) == 1


def test_records_that_a_removed_member_queued_offline_are_refused(team):
    remove_member(team, team.admin, team.member)

    response = team.member.post("/measurements", json=build_measurement(team.workspace_id))

    assert read_error(response) == (404, "workspace_not_found")


def test_records_of_a_removed_member_keep_the_name(team):
    measurement = create_measurement(team.member, team.workspace_id)

    remove_member(team, team.admin, team.member)

    assert read_json(team.owner.get(f"/measurements/{measurement['id']}"))["createdByName"] == "Test member"
