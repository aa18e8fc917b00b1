import json
import logging
import time

import pytest
from fastapi.testclient import TestClient

from cubemark.limits import MAX_JSON_BODY_BYTES
from cubemark.logs import add_request_id
from tests.support.apps import create_app_variant
from tests.support.factories import PASSWORD, build_measurement, create_measurement, post_login, read_error, read_json

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def failing_client(settings):
    app = create_app_variant(settings)
    app.add_api_route("/failure", lambda: 1 / 0, tags=["test"])
    return TestClient(app)


@pytest.mark.parametrize("path", ["/health", "/me", "/missing", "/failure"])
def test_every_response_has_the_server_time_and_a_request_id(failing_client, path):
    start_time_ms = time.time_ns() // 10**6

    headers = failing_client.get(path).headers

    assert start_time_ms <= int(headers["X-Server-Time"]) <= time.time_ns() // 10**6
    assert headers["X-Request-Id"]


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [
        ("/missing", (404, "not_found")),
        ("/auth/login", (405, "method_not_allowed")),
        ("/failure", (500, "internal_error")),
    ],
)
def test_every_error_has_a_code(failing_client, path, expected_error):
    assert read_error(failing_client.get(path)) == expected_error


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"1" * 5000], ids=len)
def test_malformed_json_is_a_client_error(client, content):
    assert client.post("/auth/login", content=content, headers=JSON_HEADERS).status_code in (400, 422)


def test_json_syntax_error_names_its_position(client):
    response = client.post("/auth/login", content=b'{"email" 1}', headers=JSON_HEADERS)

    assert response.json()["message"] == "body: Invalid JSON at character 10: Expecting ':' delimiter."


def test_json_with_the_default_content_type_of_curl_names_the_header(client):
    response = client.post("/auth/login", content=b"{}", headers={"Content-Type": "application/x-www-form-urlencoded"})

    assert response.json()["message"] == "body: Send JSON with the header Content-Type: application/json."


@pytest.mark.parametrize("captured_at", [20270110, "20270110"])
def test_date_without_separators_is_not_read_as_unix_time(user, captured_at):
    response = user.post("/measurements", json=build_measurement(user.personal_workspace_id, capturedAt=captured_at))

    assert list(response.json()["fields"]) == ["capturedAt"]


def test_declared_oversized_body_is_refused_without_reading_it(client):
    headers = {**JSON_HEADERS, "Content-Length": str(MAX_JSON_BODY_BYTES + 1)}

    assert read_error(client.post("/auth/login", content=b"{}", headers=headers)) == (413, "body_too_large")


def test_chunked_oversized_body_is_refused(client):
    chunks = iter([b" " * MAX_JSON_BODY_BYTES, b"{}"])

    assert read_error(client.post("/auth/login", content=chunks, headers=JSON_HEADERS)) == (413, "body_too_large")


def test_text_that_utf8_cannot_store_is_repaired_instead_of_losing_the_record(client, user):
    body = json.dumps(build_measurement(user.personal_workspace_id, notes="a\0b\ud83d"))

    response = client.post(
        "/measurements", content=body, headers={**JSON_HEADERS, "Authorization": f"Bearer {user.token}"}
    )

    assert read_json(response)["notes"] == "ab\ufffd"


def test_other_origins_are_not_allowed_by_default(client):
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": "https://example.org"}).headers


def test_log_has_request_ids_and_no_credentials(client, user, caplog):
    caplog.set_level(logging.INFO, "cubemark")
    caplog.handler.addFilter(add_request_id)
    create_measurement(user, user.personal_workspace_id)
    download_path = read_json(user.post("/exports", json={"workspaceId": user.personal_workspace_id}))["downloadPath"]
    post_login(client, user.email)

    response = client.get(download_path)

    assert caplog.records[-1].request_id == response.headers["X-Request-Id"]
    assert [secret for secret in (download_path, user.token, PASSWORD) if secret in caplog.text] == []
