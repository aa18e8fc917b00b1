import pytest

from cubemark.auth.credentials import MAX_CODE_ATTEMPT_COUNT
from cubemark.clock import get_utc_now
from cubemark.invites import acceptance
from cubemark.models.workspaces import Invite
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_invite,
    post_login,
    post_sign_up,
    read_error,
    read_items,
    read_json,
    sign_up,
    update_row,
)
from tests.support.mailbox import sign_in_by_magic_link


@pytest.fixture
def invite(team):
    return create_invite(team.owner, team.workspace_id, role="viewer")


@pytest.fixture
def mail(mailbox, invite):
    return mailbox.read_latest(invite["email"])


@pytest.fixture
def unverified_user(client, invite):
    """Someone who signed up with the invited address, without proof of access to its mailbox."""
    return sign_up(client, email=invite["email"])


def accept_invite(actor, invite, **proof):
    return actor.post(f"/invites/{invite['id']}/accept", json=proof)


def list_company_roles(actor):
    return [item["role"] for item in read_items(actor.get("/workspaces")) if item["type"] == "company"]


@pytest.mark.parametrize(("field", "credential"), [("inviteToken", "token"), ("inviteCode", "code")])
def test_sign_up_through_the_mail_joins_and_verifies(client, invite, mail, field, credential):
    user = sign_up(client, email=invite["email"], **{field: getattr(mail, credential)})

    assert list_company_roles(user) == ["viewer"]
    assert read_json(user.get("/me"))["emailVerified"] is True


def test_sign_up_with_a_wrong_code_creates_no_account(client, invite, mail):
    assert read_error(post_sign_up(client, email=invite["email"], inviteCode=mail.wrong_code)) == (400, "invalid_code")
    assert post_login(client, invite["email"]).status_code == 401


def test_link_does_not_sign_up_another_address(client, mail):
    assert read_error(post_sign_up(client, inviteToken=mail.token)) == (403, "invite_email_mismatch")


def test_plain_sign_up_with_an_invited_address_sees_only_the_name_and_role(invite, unverified_user):
    expected = {"id": invite["id"], "workspaceName": "Test Freight", "role": "viewer", "expiresAt": invite["expiresAt"]}

    assert read_items(unverified_user.get("/invites/received")) == [{**expected, "needsCode": True}]


def test_signing_up_with_someone_elses_invited_address_gives_no_access(invite, unverified_user):
    assert read_error(accept_invite(unverified_user, invite)) == (403, "invite_code_required")
    assert list_company_roles(unverified_user) == []


def test_real_invitee_recovers_an_address_that_someone_else_registered(client, mailbox, invite, unverified_user):
    invitee = sign_in_by_magic_link(client, mailbox, invite["email"])

    assert read_json(accept_invite(invitee, invite))["role"] == "viewer"
    assert unverified_user.get("/workspaces").status_code == 401


@pytest.mark.parametrize("credential", ["token", "code"])
def test_unverified_user_accepts_with_the_mail(invite, mail, unverified_user, credential):
    workspace = read_json(accept_invite(unverified_user, invite, **{credential: getattr(mail, credential)}))

    assert (workspace["id"], workspace["role"]) == (invite["workspaceId"], "viewer")
    assert read_items(unverified_user.get("/invites/received")) == []


def test_link_of_another_invite_is_refused(mailbox, other_team, invite, mail, unverified_user):
    other_invite = create_invite(other_team.owner, other_team.workspace_id, email=invite["email"])

    assert read_error(accept_invite(unverified_user, other_invite, token=mail.token)) == (400, "invalid_link")


def test_wrong_guesses_disable_the_code(invite, mail, unverified_user):
    for _ in range(MAX_CODE_ATTEMPT_COUNT):
        accept_invite(unverified_user, invite, code=mail.wrong_code)

    assert read_error(accept_invite(unverified_user, invite, code=mail.code)) == (400, "invalid_code")


def test_other_account_cannot_accept(user, invite, mail):
    assert read_error(accept_invite(user, invite, code=mail.code)) == (404, "not_found")
    assert read_error(accept_invite(user, invite, token=mail.token)) == (403, "invite_email_mismatch")


def test_removed_member_cannot_reuse_the_link(team, invite, mail, unverified_user):
    accept_invite(unverified_user, invite, token=mail.token)
    team.owner.delete(team.get_member_path(unverified_user))

    assert read_error(accept_invite(unverified_user, invite, token=mail.token)) == (400, "invalid_link")


@pytest.mark.parametrize("credential", ["token", "code"])
def test_expired_invite_is_refused(session, invite, mail, unverified_user, credential):
    update_row(session, Invite, invite["id"], expires_at=get_utc_now())

    response = accept_invite(unverified_user, invite, **{credential: getattr(mail, credential)})

    assert read_error(response) == (410, "invite_expired")


def test_concurrent_acceptances_add_one_membership(invite, mail, unverified_user):
    responses = run_concurrently(*[lambda: accept_invite(unverified_user, invite, token=mail.token)] * 2)

    assert sorted(response.status_code // 100 for response in responses) == [2, 4]
    assert list_company_roles(unverified_user) == ["viewer"]


def test_preview_during_the_deletion_of_the_workspace_is_refused(client, team, mail, monkeypatch):
    def delete_workspace(invite):
        team.owner.delete(f"/workspaces/{team.workspace_id}", params={"confirmName": "Test Freight"})

    monkeypatch.setattr(acceptance, "check_unexpired", delete_workspace)

    assert read_error(client.post("/invites/preview", json={"token": mail.token})) == (400, "invalid_link")


def test_preview_describes_the_invite_and_consumes_nothing(client, invite, mail, unverified_user):
    preview = read_json(client.post("/invites/preview", json={"token": mail.token}))

    assert preview == {"id": invite["id"], "workspaceName": "Test Freight", "role": "viewer", "email": invite["email"]}
    assert accept_invite(unverified_user, invite, token=mail.token).status_code == 200
