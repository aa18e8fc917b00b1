from uuid import UUID

from cubemark.media.cleanup import delete_expired_files
from cubemark.models.workspaces import Workspace
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_photo,
    create_inspection,
    create_invite,
    create_measurement,
    post_login,
    post_sign_up,
    read_error,
    read_items,
    read_json,
    sign_up,
)
from tests.support.media import list_stored_files


def test_deletion_revokes_the_token_and_the_password(client, user):
    assert user.delete("/me").status_code == 204
    assert (user.get("/me").status_code, post_login(client, user.email).status_code) == (401, 401)


def test_address_can_sign_up_again(client, user):
    user.delete("/me")

    assert post_sign_up(client, email=user.email).status_code == 201


def test_personal_workspace_and_its_media_are_removed(context, session, user):
    workspace_id = user.personal_workspace_id
    create_measurement(user, workspace_id, photos=[build_photo(user, workspace_id)])
    create_inspection(user, workspace_id)
    assert list_stored_files(context, workspace_id)

    user.delete("/me")
    delete_expired_files(context)

    assert session.get(Workspace, UUID(workspace_id)) is None
    assert list_stored_files(context, workspace_id) == []


def test_company_records_remain_as_removed_user(team):
    measurement = create_measurement(team.member, team.workspace_id)
    inspection = create_inspection(team.member, team.workspace_id)

    team.member.delete("/me")

    for path in (f"/measurements/{measurement['id']}", f"/inspections/{inspection['id']}"):
        record = read_json(team.owner.get(path))
        assert (record["createdBy"], record["createdByName"]) == (None, "Removed user")


def test_company_photos_remain(context, team):
    inspection = create_inspection(team.member, team.workspace_id)

    team.member.delete("/me")
    delete_expired_files(context)

    assert team.owner.get(f"/media/{inspection['items'][0]['photos'][0]['fileKey']}").status_code == 200


def test_phones_learn_of_the_deletion_of_a_former_member(team):
    create_measurement(team.member, team.workspace_id)
    team.member.delete(team.get_member_path(team.member))
    query = {"workspaceId": team.workspace_id}
    since = read_json(team.owner.get("/changes", params=query))["sequence"]

    team.member.delete("/me")

    changes = read_json(team.owner.get("/changes", params={**query, "since": since}))
    assert [measurement["createdByName"] for measurement in changes["measurements"]] == ["Removed user"]


def test_activity_feed_keeps_neither_name_nor_address(client, mailbox, team):
    email = create_invite(team.owner, team.workspace_id)["email"]
    user = sign_up(client, email=email, displayName="Departed", inviteToken=mailbox.read_latest(email).token)
    team.owner.patch(team.get_member_path(user), json={"role": "admin"})

    user.delete("/me")

    feed = team.owner.get("/activity", params={"workspaceId": team.workspace_id})
    assert len(read_items(feed)) == 2
    assert "Departed" not in feed.text
    assert email not in feed.text


def test_last_owner_is_refused_and_loses_nothing(team):
    assert read_error(team.owner.delete("/me")) == (409, "last_owner")
    assert len(read_items(team.owner.get("/workspaces"))) == 2


def test_one_of_two_owners_deleting_their_accounts_at_once_is_refused(team):
    second_owner = team.add_member("owner")

    responses = run_concurrently(lambda: team.owner.delete("/me"), lambda: second_owner.delete("/me"))

    assert sorted(response.status_code for response in responses) == [204, 409]
