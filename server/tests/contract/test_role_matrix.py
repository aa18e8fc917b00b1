import re
from uuid import uuid4

import pytest

from tests.contract.authorization_cases import ACCOUNT_OPERATIONS, PUBLIC_OPERATIONS, WORKSPACE_CASES
from tests.support.factories import create_measurement, read_error
from tests.support.operations import OPERATIONS

ROLES = ["viewer", "member", "admin", "owner"]


def call_operation(actor, operation_id, team):
    operation, options = OPERATIONS[operation_id], WORKSPACE_CASES[operation_id].build_options(team)
    return actor.request(operation["method"], operation["path"].format(**options.pop("path", {})), **options)


def test_every_operation_has_exactly_one_authorization_case():
    assert sorted([*PUBLIC_OPERATIONS, *ACCOUNT_OPERATIONS, *WORKSPACE_CASES]) == sorted(OPERATIONS)


def test_only_the_public_operations_lack_a_security_requirement():
    assert {name for name, operation in OPERATIONS.items() if "security" not in operation} == PUBLIC_OPERATIONS


@pytest.mark.parametrize("operation_id", sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS))
def test_request_without_a_token_is_refused(client, operation_id):
    operation = OPERATIONS[operation_id]

    response = client.request(operation["method"], re.sub(r"\{\w+\}", str(uuid4()), operation["path"]))

    assert read_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("operation_id", WORKSPACE_CASES)
def test_owner_of_another_workspace_gets_404(team, other_team, operation_id):
    assert call_operation(other_team.owner, operation_id, team).status_code == 404


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("operation_id", WORKSPACE_CASES)
def test_role_is_allowed_or_gets_403(team, operation_id, role):
    response = call_operation(getattr(team, role), operation_id, team)

    if ROLES.index(role) >= ROLES.index(WORKSPACE_CASES[operation_id].minimum_role):
        assert response.is_success, response.text
    else:
        assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("current_role", "is_allowed"), [("member", True), ("viewer", False)])
@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_author_changes_their_own_record_unless_demoted_to_viewer(team, method, current_role, is_allowed):
    measurement = create_measurement(team.member, team.workspace_id)
    team.owner.patch(team.get_member_path(team.member), json={"role": current_role})

    response = team.member.request(method, f"/measurements/{measurement['id']}", json={"notes": "Edited"})

    assert response.is_success is is_allowed
