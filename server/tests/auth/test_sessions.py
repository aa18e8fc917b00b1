from dataclasses import replace
from uuid import UUID

import jwt
import pytest
from sqlalchemy import select, update

from cubemark.auth import service
from cubemark.auth.cleanup import delete_expired_credentials
from cubemark.clock import get_utc_now
from cubemark.models.accounts import User, UserSession
from tests.support.factories import (
    PASSWORD,
    build_actor,
    build_measurement,
    generate_email,
    post_login,
    read_error,
    read_json,
    update_row,
)

NEW_PASSWORD = "forklift battery 7"


def log_in(user):
    return build_actor(user.client, post_login(user.client, user.email))


def change_password(user, current_password=PASSWORD):
    return user.post("/auth/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD})


def expire_sessions(session, user):
    session.execute(update(UserSession).where(UserSession.user_id == UUID(user.id)).values(expires_at=get_utc_now()))


def test_login_opens_a_session_of_the_account(user):
    assert read_json(log_in(user).get("/me"))["id"] == user.id


@pytest.mark.parametrize("password", ["wrong password", "", "x" * 200])
def test_wrong_password_is_refused(client, user, password):
    assert read_error(post_login(client, user.email, password)) == (401, "invalid_credentials")


def test_login_does_not_reveal_whether_an_account_exists(client, user):
    known, unknown = (post_login(client, email, "wrong password") for email in (user.email, generate_email()))

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_password_revoked_during_login_opens_no_session(client, session, user, monkeypatch):
    def verify_while_revoking(*arguments):
        update_row(session, User, user.id, password_hash=None)
        return True

    monkeypatch.setattr(service, "verify_password", verify_while_revoking)

    assert read_error(post_login(client, user.email)) == (401, "invalid_credentials")


def test_logout_revokes_only_that_session(user):
    other_device = log_in(user)

    user.post("/auth/logout")

    assert (user.get("/me").status_code, other_device.get("/me").status_code) == (401, 200)


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_refused(user, key, algorithm):
    claims = jwt.decode(user.token, options={"verify_signature": False})

    response = replace(user, token=jwt.encode(claims, key, algorithm)).get("/me")

    assert read_error(response) == (401, "unauthorized")


def test_record_refused_for_an_expired_session_is_accepted_after_sign_in(session, user):
    body = build_measurement(user.personal_workspace_id)
    expire_sessions(session, user)

    responses = [actor.post("/measurements", json=body) for actor in (user, log_in(user))]

    assert [response.status_code for response in responses] == [401, 201]


def test_cleanup_deletes_only_expired_sessions(context, session, user):
    expire_sessions(session, user)
    active_device = log_in(user)

    delete_expired_credentials(context)

    assert len(session.scalars(select(UserSession.id).where(UserSession.user_id == UUID(user.id))).all()) == 1
    assert active_device.get("/me").status_code == 200


def test_password_change_replaces_the_password(client, user):
    change_password(user)

    assert post_login(client, user.email).status_code == 401
    assert post_login(client, user.email, NEW_PASSWORD).status_code == 200


def test_password_change_revokes_the_other_sessions(user):
    other_device = log_in(user)

    change_password(user)

    assert (user.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


@pytest.mark.parametrize("current_password", ["wrong password", None])
def test_password_change_needs_the_current_password(user, current_password):
    assert read_error(change_password(user, current_password)) == (422, "wrong_password")
