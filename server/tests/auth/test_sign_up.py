import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import generate_email, post_login, post_sign_up, read_error, read_items, read_json, sign_up


def test_new_account_owns_one_personal_workspace(user):
    (workspace,) = read_items(user.get("/workspaces"))

    assert (workspace["type"], workspace["role"], workspace["dimDivisor"]) == ("personal", "owner", 5000)


def test_email_is_trimmed_and_lower_cased(client):
    email = generate_email()

    assert sign_up(client, email=f"  {email.upper()} ").email == email


def test_addresses_that_differ_by_an_accent_are_different_accounts(client):
    email = generate_email()
    sign_up(client, email=f"e{email}")

    assert post_sign_up(client, email=f"é{email}").status_code == 201


def test_registered_email_is_refused(client, user):
    assert read_error(post_sign_up(client, email=user.email.upper())) == (409, "email_taken")


def test_concurrent_sign_ups_create_one_account(client):
    email = generate_email()

    responses = run_concurrently(*[lambda: post_sign_up(client, email=email)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "no-at-sign"),
        ("email", "=?utf-8?q?a=0Ab?=@example.com"),
        ("password", "7 chars"),
        ("password", "é" * 37),
        ("displayName", " \t"),
        ("displayName", "x" * 81),
    ],
)
def test_invalid_field_is_named(client, field, value):
    response = post_sign_up(client, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_refused_password_is_not_echoed(client):
    assert "hunter2" not in post_sign_up(client, password="hunter2").text


def test_password_matches_in_either_unicode_form(client):
    user = sign_up(client, password="caf\u00e9 au lait")

    assert post_login(client, user.email, "cafe\u0301 au lait").status_code == 200


def test_line_breaks_in_a_name_become_spaces(client):
    assert read_json(post_sign_up(client, displayName="Dock\r\n\0 Four"))["user"]["displayName"] == "Dock Four"


@pytest.mark.parametrize(("device_zone", "expected_zone"), [("Europe/Warsaw", "Europe/Warsaw"), ("GMT+05:30", "UTC")])
def test_personal_workspace_takes_a_known_device_time_zone(client, device_zone, expected_zone):
    user = sign_up(client, timeZone=device_zone)

    assert read_items(user.get("/workspaces"))[0]["timeZone"] == expected_zone
