import pytest
from sqlalchemy import update

from cubemark.auth.rate_limits import (
    MAX_ATTEMPTS_PER_EMAIL_AND_IP,
    MAX_CODE_ATTEMPTS_PER_EMAIL,
    MAX_INVITES_PER_RECIPIENT,
    MAX_PASSWORD_ATTEMPTS_PER_EMAIL,
)
from cubemark.clock import get_utc_now
from cubemark.models.accounts import RateLimitCounter
from tests.support.apps import create_app_variant, create_client, generate_ip_address
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_invite, generate_email, post_login, post_sign_up, read_error
from tests.support.mailbox import request_magic_mail

IP_RATE_LIMIT = 3


@pytest.fixture
def strict_client(settings):
    return create_client(create_app_variant(settings, ip_rate_limit=IP_RATE_LIMIT))


def fail_logins(client, email, attempt_count=MAX_ATTEMPTS_PER_EMAIL_AND_IP):
    for _ in range(attempt_count):
        post_login(client, email, "wrong password")


def test_failed_logins_lead_to_429_with_retry_after(client, user):
    fail_logins(client, user.email)

    response = post_login(client, user.email)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_limit_is_shared_between_processes(app, settings, user):
    ip_address = generate_ip_address()
    fail_logins(create_client(app, ip_address), user.email)

    assert post_login(create_client(create_app_variant(settings), ip_address), user.email).status_code == 429


def test_concurrent_guesses_cannot_exceed_the_limit(client, user):
    guesses = [lambda: post_login(client, user.email, "wrong password")] * (MAX_ATTEMPTS_PER_EMAIL_AND_IP + 4)

    statuses = sorted(response.status_code for response in run_concurrently(*guesses))

    assert statuses == [401] * MAX_ATTEMPTS_PER_EMAIL_AND_IP + [429] * 4


def test_limit_ends_with_its_window(client, session, user):
    fail_logins(client, user.email)
    session.execute(update(RateLimitCounter).values(expires_at=get_utc_now()))

    assert post_login(client, user.email).status_code == 200


def test_one_limited_account_does_not_limit_colleagues_at_the_same_address(client, user):
    fail_logins(client, generate_email(), MAX_ATTEMPTS_PER_EMAIL_AND_IP + 1)

    assert post_login(client, user.email).status_code == 200


def test_successful_logins_do_not_count(strict_client, user):
    assert {post_login(strict_client, user.email).status_code for _ in range(IP_RATE_LIMIT + 1)} == {200}


def test_stranger_at_one_address_cannot_lock_an_account(app, client, user):
    fail_logins(client, user.email, MAX_PASSWORD_ATTEMPTS_PER_EMAIL + 1)

    assert post_login(create_client(app), user.email).status_code == 200


def test_code_guesses_from_many_addresses_limit_the_code_but_not_the_link(app, client, mailbox, user):
    for _ in range(MAX_CODE_ATTEMPTS_PER_EMAIL):
        create_client(app).post("/auth/magic/verify", json={"email": user.email, "code": "000000"})
    mail = request_magic_mail(client, mailbox, user.email)

    assert client.post("/auth/magic/verify", json={"email": user.email, "code": mail.code}).status_code == 429
    assert client.post("/auth/magic/verify", json={"token": mail.token}).status_code == 200


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(post_sign_up, id="sign-up"),
        pytest.param(lambda client: post_login(client, generate_email()), id="login"),
        pytest.param(lambda client: client.post("/auth/magic", json={"email": generate_email()}), id="magic link"),
        pytest.param(lambda client: client.post("/invites/preview", json={"token": "guess"}), id="invite token"),
    ],
)
def test_attempts_from_one_address_are_limited(strict_client, send_request):
    is_limited = [send_request(strict_client).status_code == 429 for _ in range(IP_RATE_LIMIT + 1)]

    assert is_limited == [False] * IP_RATE_LIMIT + [True]


def test_invite_mails_to_one_recipient_are_limited(team):
    invite = create_invite(team.owner, team.workspace_id)

    statuses = [
        team.owner.post(f"/invites/{invite['id']}/resend").status_code for _ in range(MAX_INVITES_PER_RECIPIENT)
    ]

    assert statuses[-2:] == [200, 429]
