from datetime import datetime, timedelta

import pytest

from cubemark.clock import get_utc_now
from cubemark.models.workspaces import Invite
from tests.support.factories import create_invite, post_invite, read_error, read_items, read_json, update_row


@pytest.fixture
def invite(team):
    return create_invite(team.owner, team.workspace_id)


def list_statuses(team):
    return [
        item["status"] for item in read_items(team.owner.get("/invites", params={"workspaceId": team.workspace_id}))
    ]


def preview_invite(client, mail):
    return client.post("/invites/preview", json={"token": mail.token})


def test_invite_expires_after_seven_days(invite):
    lifetime = datetime.fromisoformat(invite["expiresAt"]) - datetime.fromisoformat(invite["createdAt"])

    assert round(lifetime / timedelta(hours=1)) == 7 * 24


def test_invite_is_logged(team, invite):
    (event,) = read_items(team.owner.get("/activity", params={"workspaceId": team.workspace_id}))

    assert (event["action"], event["after"]) == ("member_invited", {"email": invite["email"], "role": "member"})


def test_member_cannot_be_invited(team):
    response = post_invite(team.owner, team.workspace_id, email=team.member.email.upper())

    assert (response.status_code, response.json()["message"]) == (409, "Already a member")


def test_pending_invite_cannot_be_repeated(team, invite):
    assert read_error(post_invite(team.owner, team.workspace_id, email=invite["email"])) == (409, "already_invited")


def test_expired_invite_is_listed_until_a_new_one_replaces_it(session, team, invite):
    update_row(session, Invite, invite["id"], expires_at=get_utc_now())
    assert list_statuses(team) == ["expired"]

    create_invite(team.owner, team.workspace_id, email=invite["email"])
    assert list_statuses(team) == ["pending"]


def test_admin_cannot_invite_an_owner(team):
    assert read_error(post_invite(team.admin, team.workspace_id, role="owner")) == (403, "forbidden")


def test_admin_cannot_resend_or_revoke_an_owner_invite(team):
    path = f"/invites/{create_invite(team.owner, team.workspace_id, role='owner')['id']}"

    assert (team.admin.post(f"{path}/resend").status_code, team.admin.delete(path).status_code) == (403, 403)


def test_resend_renews_an_expired_invite(session, team, invite):
    update_row(session, Invite, invite["id"], expires_at=get_utc_now())

    assert read_json(team.owner.post(f"/invites/{invite['id']}/resend"))["status"] == "pending"


def test_resend_replaces_the_link(client, mailbox, team, invite):
    mailbox.read_latest(invite["email"])

    team.owner.post(f"/invites/{invite['id']}/resend")

    assert [preview_invite(client, mail).status_code for mail in mailbox.read_all(invite["email"])] == [400, 200]


def test_revoking_invalidates_the_link(client, mailbox, team, invite):
    mail = mailbox.read_latest(invite["email"])

    team.owner.delete(f"/invites/{invite['id']}")

    assert read_error(preview_invite(client, mail)) == (400, "invalid_link")
    assert list_statuses(team) == []


def test_invite_revoked_before_delivery_is_not_mailed(mailbox, team, invite):
    team.owner.delete(f"/invites/{invite['id']}")

    assert mailbox.read_all(invite["email"]) == []
