from tests.support.factories import read_json


def test_update_changes_only_the_given_fields(user):
    user.patch("/me", json={"lengthUnit": "in"})
    user.patch("/me", json={"displayName": "Night shift"})

    account = read_json(user.get("/me"))

    assert (account["displayName"], account["lengthUnit"], account["weightUnit"]) == ("Night shift", "in", None)


def test_null_unit_returns_to_the_workspace_default(user):
    user.patch("/me", json={"weightUnit": "lb"})

    assert read_json(user.patch("/me", json={"weightUnit": None}))["weightUnit"] is None


def test_update_cannot_change_or_verify_the_address(user):
    account = read_json(user.patch("/me", json={"email": "other@example.com", "emailVerified": True}))

    assert (account["email"], account["emailVerified"]) == (user.email, False)
