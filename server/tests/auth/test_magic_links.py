from uuid import UUID

import pytest
from sqlalchemy import select, update

from cubemark.auth.credentials import MAX_CODE_ATTEMPT_COUNT
from cubemark.clock import get_utc_now
from cubemark.models.accounts import MagicLink, User, UserSession
from tests.support.concurrency import run_concurrently
from tests.support.factories import generate_email, post_login, read_error, read_items, read_json, update_row
from tests.support.mailbox import request_magic_mail, sign_in_by_magic_link

NEW_PASSWORD = "forklift battery 7"


@pytest.fixture
def mail(client, mailbox, user):
    return request_magic_mail(client, mailbox, user.email)


@pytest.fixture
def verified_user(session, user):
    update_row(session, User, user.id, email_verified=True)
    return user


def verify(client, **body):
    return client.post("/auth/magic/verify", json=body)


def test_link_signs_in(client, user, mail):
    assert read_json(verify(client, token=mail.token))["user"]["id"] == user.id


@pytest.mark.parametrize("separator", ["", " ", "-"])
def test_code_signs_in(client, user, mail, separator):
    typed_code = f"{mail.code[:3]}{separator}{mail.code[3:]}"

    assert read_json(verify(client, email=user.email, code=typed_code))["user"]["id"] == user.id


def test_link_names_the_requesting_client(client, mailbox, user):
    mail = request_magic_mail(client, mailbox, user.email, client="panel")

    assert f"https://cubemark.example.com/admin/magic#token={mail.token}&client=panel" in mail.text


def test_reused_link_is_refused(client, mail):
    verify(client, token=mail.token)

    assert read_error(verify(client, token=mail.token)) == (400, "invalid_link")


def test_using_the_link_consumes_the_code(client, user, mail):
    verify(client, token=mail.token)

    assert read_error(verify(client, email=user.email, code=mail.code)) == (400, "invalid_code")


def test_concurrent_uses_of_a_link_open_one_session(client, mail):
    responses = run_concurrently(*[lambda: verify(client, token=mail.token)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_expired_link_and_code_are_refused(client, session, user, mail):
    session.execute(update(MagicLink).where(MagicLink.email == user.email).values(expires_at=get_utc_now()))

    assert read_error(verify(client, token=mail.token)) == (400, "invalid_link")
    assert read_error(verify(client, email=user.email, code=mail.code)) == (400, "invalid_code")


def test_link_works_after_a_mail_scanner_opened_it(client, mail):
    client.get(f"/admin/magic#token={mail.token}")
    client.get("/auth/magic/verify", params={"token": mail.token})

    assert verify(client, token=mail.token).status_code == 200


def test_later_request_does_not_invalidate_an_earlier_code(client, mailbox, user, mail):
    request_magic_mail(client, mailbox, user.email)

    assert verify(client, email=user.email, code=mail.code).status_code == 200


def test_wrong_guesses_disable_the_code_but_not_the_link(client, user, mail):
    for _ in range(MAX_CODE_ATTEMPT_COUNT):
        verify(client, email=user.email, code=mail.wrong_code)

    assert read_error(verify(client, email=user.email, code=mail.code)) == (400, "invalid_code")
    assert verify(client, token=mail.token).status_code == 200


def test_code_works_only_for_its_own_address(client, mail):
    assert read_error(verify(client, email=generate_email(), code=mail.code)) == (400, "invalid_code")


def test_token_and_code_are_stored_only_as_digests(session, user, mail):
    link = session.scalars(select(MagicLink).where(MagicLink.email == user.email)).one()

    assert mail.token.encode() not in link.token_digest
    assert mail.code.encode() not in link.code_digest


def test_request_does_not_reveal_whether_an_account_exists(client, user):
    known, unknown = (client.post("/auth/magic", json={"email": email}) for email in (user.email, generate_email()))

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content) == (202, b"")


def test_link_for_a_new_address_creates_an_account(client, mailbox):
    user = sign_in_by_magic_link(client, mailbox, generate_email())

    assert read_json(user.get("/me"))["hasPassword"] is False
    assert [workspace["type"] for workspace in read_items(user.get("/workspaces"))] == ["personal"]


def test_first_proof_of_an_address_revokes_earlier_sessions_and_password(client, user, mail):
    account = read_json(verify(client, token=mail.token))["user"]

    assert (account["emailVerified"], account["hasPassword"]) == (True, False)
    assert (user.get("/me").status_code, post_login(client, user.email).status_code) == (401, 401)


def test_link_keeps_the_sessions_and_password_of_a_verified_account(client, verified_user, mail):
    verify(client, token=mail.token)

    assert (verified_user.get("/me").status_code, post_login(client, verified_user.email).status_code) == (200, 200)


def test_forgotten_password_is_reset_after_a_link(client, mailbox, verified_user):
    user = sign_in_by_magic_link(client, mailbox, verified_user.email)

    user.post("/auth/password", json={"newPassword": NEW_PASSWORD})

    assert post_login(client, user.email, NEW_PASSWORD).status_code == 200


def test_password_reset_expires(client, mailbox, session, verified_user):
    user = sign_in_by_magic_link(client, mailbox, verified_user.email)
    sessions = update(UserSession).where(UserSession.user_id == UUID(user.id))
    session.execute(sessions.values(password_reset_expires_at=get_utc_now()))

    assert read_error(user.post("/auth/password", json={"newPassword": NEW_PASSWORD})) == (422, "wrong_password")
