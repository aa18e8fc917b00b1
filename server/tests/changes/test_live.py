from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from cubemark.app import create_app
from cubemark.changes import live
from tests.support.factories import create_measurement
from tests.support.measurements import read_changes


@contextmanager
def subscribe(client, token, workspace_id):
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": token, "workspaceId": workspace_id})
        yield websocket


def wait_for_close_code(websocket):
    try:
        while True:
            websocket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code


def test_write_through_another_application_instance_is_signalled(team, settings, context):
    other_app = create_app(settings, context.mailer, context.media_storage)
    with subscribe(TestClient(other_app), team.viewer.token, team.workspace_id) as websocket:
        assert websocket.receive_json() == {"sequence": read_changes(team.owner, team.workspace_id)["sequence"]}

        measurement = create_measurement(team.owner, team.workspace_id)

        assert websocket.receive_json() == {"sequence": measurement["sequence"]}
    other_app.state.context.engine.dispose()


def test_heartbeat_repeats_the_sequence(client, team, monkeypatch):
    monkeypatch.setattr(live, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with subscribe(client, team.owner.token, team.workspace_id) as websocket:
        assert websocket.receive_json() == websocket.receive_json()


def test_invalid_token_is_refused(client, team):
    with subscribe(client, "invalid", team.workspace_id) as websocket:
        assert wait_for_close_code(websocket) == 4401


def test_malformed_first_message_is_refused(client):
    with client.websocket_connect("/live") as websocket:
        websocket.send_bytes(b"\xff")

        assert wait_for_close_code(websocket) == 4401


def test_silent_client_is_told_to_try_again(client, monkeypatch):
    monkeypatch.setattr(live, "FIRST_MESSAGE_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/live") as websocket:
        assert wait_for_close_code(websocket) == 1013


def test_non_member_is_refused(client, team, user):
    with subscribe(client, user.token, team.workspace_id) as websocket:
        assert wait_for_close_code(websocket) == 4403


@pytest.mark.parametrize(
    ("revoke_access", "expected_code"),
    [
        (lambda team: team.admin.post("/auth/logout"), 4401),
        (lambda team: team.owner.patch(team.get_member_path(team.admin), json={"role": "viewer"}), 4403),
        (lambda team: team.owner.delete(team.get_member_path(team.admin)), 4403),
    ],
    ids=["sign-out", "role change", "removal"],
)
def test_open_connection_closes_when_access_changes(client, team, revoke_access, expected_code):
    with subscribe(client, team.admin.token, team.workspace_id) as websocket:
        websocket.receive_json()

        revoke_access(team).raise_for_status()

        assert wait_for_close_code(websocket) == expected_code
