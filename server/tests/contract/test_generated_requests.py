"""No generated request to any operation gets a server error."""

import json
from urllib.parse import quote, urlencode

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.contract.request_strategies import generate_request
from tests.support.factories import (
    PASSWORD,
    build_image,
    build_ply,
    create_inspection,
    create_invite,
    create_measurement,
    post_upload,
    upload_file,
)
from tests.support.operations import OPERATIONS

# Requests change the database, so a failing example cannot be replayed or shrunk.
SEEDED_SETTINGS = settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture
def known_values(team):
    """Values of existing rows by field name, so that generated requests get past the lookups."""
    owner, workspace_id = team.owner, team.workspace_id
    values_by_names = {
        ("workspaceId", "workspace_id"): [workspace_id],
        ("userId", "user_id", "createdBy"): [team.member.id, owner.id],
        ("branchId", "branch_id"): [team.branch_id],
        ("measurementId", "measurement_id"): [create_measurement(owner, workspace_id)["id"]],
        ("correctsInspectionId", "inspection_id"): [create_inspection(owner, workspace_id)["id"]],
        ("invite_id",): [create_invite(owner, workspace_id)["id"]],
        ("fileKey", "file_key"): [upload_file(owner, workspace_id)],
        ("modelFileKey",): [upload_file(owner, workspace_id, build_ply())],
        ("dimDivisor",): [5000],
        ("timeZone",): ["Pacific/Kiritimati"],
        ("password", "currentPassword", "newPassword"): [PASSWORD],
    }
    return {name: values for names, values in values_by_names.items() for name in names}


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def send_request(actor, operation, request):
    path = operation["path"].format(**{name: quote(encode_text(value), "") for name, value in request["path"].items()})
    query = urlencode({name: encode_text(value) for name, value in request["query"].items() if value is not None})
    headers = {"Authorization": f"Bearer {actor.token}", "Content-Type": "application/json"}
    content = json.dumps(request["body"]) if "body" in request else None
    return actor.client.request(operation["method"], f"{path}?{query}", headers=headers, content=content)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_request_gets_no_server_error(team, known_values, operation_id):
    @SEEDED_SETTINGS
    @given(generate_request(OPERATIONS[operation_id], known_values))
    def check_request(request):
        response = send_request(team.owner, OPERATIONS[operation_id], request)
        assert not response.is_server_error, ascii(request)

    check_request()


@pytest.mark.parametrize(
    "content", [build_image(), build_image(image_format="PNG"), build_ply()], ids=["jpeg", "png", "ply"]
)
@SEEDED_SETTINGS
@given(data=st.data())
def test_corrupted_upload_gets_no_server_error(user, content, data):
    offset = data.draw(st.integers(0, len(content) - 1))
    replacement = data.draw(st.binary(min_size=1, max_size=8))
    corrupted_content = content[:offset] + replacement + content[offset + len(replacement) :]

    assert post_upload(user, user.personal_workspace_id, corrupted_content).status_code in (201, 413, 422)
