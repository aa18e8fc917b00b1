from tests.support.concurrency import run_concurrently
from tests.support.factories import create_branch, create_measurement, read_error, read_items, read_json


def post_branch(team, name):
    return team.owner.post("/branches", json={"workspaceId": team.workspace_id, "name": name})


def update_branch(team, **changes):
    return team.owner.patch(f"/branches/{team.branch_id}", json=changes)


def set_default_branch(team, branch_id):
    return team.owner.patch(team.get_member_path(team.member), json={"branchId": branch_id})


def read_default_branch(team):
    return read_json(team.member.get(f"/workspaces/{team.workspace_id}"))["branchId"]


def test_list_is_sorted_by_name_and_includes_archived_branches(team):
    update_branch(team, archived=True)
    create_branch(team.owner, team.workspace_id, "airport")

    branches = read_items(team.viewer.get("/branches", params={"workspaceId": team.workspace_id}))

    assert [(branch["name"], branch["archived"]) for branch in branches] == [("airport", False), ("Harbour", True)]


def test_name_is_unique_regardless_of_case_and_spacing(team):
    post_branch(team, "Köln Süd")

    assert read_error(post_branch(team, " KÖLN  SÜD")) == (409, "branch_name_taken")


def test_concurrent_requests_create_one_branch(team):
    responses = run_concurrently(*[lambda: post_branch(team, "Airport")] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_rename_to_another_branch_name_is_refused(team):
    post_branch(team, "Airport")

    assert read_error(update_branch(team, name="Airport")) == (409, "branch_name_taken")


def test_rename_can_change_only_the_case(team):
    assert read_json(update_branch(team, name="HARBOUR"))["name"] == "HARBOUR"


def test_archived_branch_keeps_its_records(team):
    measurement = create_measurement(team.owner, team.workspace_id, branchId=team.branch_id)

    update_branch(team, archived=True)

    assert read_json(team.owner.get(f"/measurements/{measurement['id']}"))["branchName"] == "Harbour"


def test_default_branch_is_set_and_cleared(team):
    set_default_branch(team, team.branch_id)
    assert read_default_branch(team) == team.branch_id

    set_default_branch(team, None)
    assert read_default_branch(team) is None


def test_archiving_clears_the_default_branch(team):
    set_default_branch(team, team.branch_id)

    update_branch(team, archived=True)

    assert read_default_branch(team) is None


def test_archived_branch_cannot_become_a_default(team):
    update_branch(team, archived=True)

    assert read_error(set_default_branch(team, team.branch_id)) == (422, "unknown_branch")
