import itertools
import json

import pytest
from sqlalchemy import func, select
from websockets.sync.client import connect

from cubemark.clock import get_utc_now
from cubemark.mail.outbox import LEASE_DURATION, MAX_RETRY_DELAY
from cubemark.models.mail import OutboxEntry
from dev.server.harness.api_process import wait_until
from dev.server.harness.transactions import open_transaction
from e2e.faults.workload import Workload, assert_stored_exactly_once
from tests.support.factories import create_invite, create_measurement, read_json
from tests.support.mailbox import select_mail
from tests.support.smtp_server import run_smtp_server

KILL_COUNT = 4
SIGNAL_TIMEOUT_SECONDS = 15


def kill_during_workload(team, process):
    with Workload(team) as workload:
        for _ in range(KILL_COUNT):
            workload.wait_for_progress()
            process.kill()
            workload.wait_for_failures()
            process.start()
        workload.wait_for_progress()
    return workload


def test_killing_the_api_loses_and_duplicates_nothing(api, team):
    workload = kill_during_workload(team, api)

    assert set(workload.failures) == {"network_error"}
    assert_stored_exactly_once(team, workload.parcels)


def test_killing_mysql_loses_and_duplicates_nothing(mysql, team):
    workload = kill_during_workload(team, mysql)

    assert set(workload.failures) == {"service_unavailable"}
    assert_stored_exactly_once(team, workload.parcels)


def test_live_connection_signals_again_after_mysql_was_killed(mysql, api, team):
    with connect(api.live_url, proxy=None) as websocket:
        websocket.send(json.dumps({"token": team.owner.token, "workspaceId": team.workspace_id}))
        websocket.recv(SIGNAL_TIMEOUT_SECONDS)
        mysql.kill()
        mysql.start()

        measurement = create_measurement(team.owner, team.workspace_id)

        wait_until(
            lambda: json.loads(websocket.recv(SIGNAL_TIMEOUT_SECONDS)) == {"sequence": measurement["sequence"]},
            "the signal of the new measurement",
        )


def test_uploads_resume_when_a_full_media_volume_has_space_again(settings, team):
    filler_path = settings.media_directory / "filler"
    with Workload(team) as workload:
        workload.wait_for_progress()
        fill_volume(filler_path)
        workload.wait_for_failures()
        filler_path.unlink()
        workload.wait_for_progress()

    assert set(workload.failures) == {"storage_full"}
    assert list(settings.media_directory.rglob("*.tmp")) == []
    assert_stored_exactly_once(team, workload.parcels)


def fill_volume(filler_path):
    with filler_path.open("wb", buffering=0) as filler, pytest.raises(OSError, match="No space left"):
        filler.writelines(itertools.repeat(bytes(4096)))


def test_mail_requested_while_smtp_is_stopped_arrives_once_across_an_api_restart(settings, api, team, tmp_path):
    invite = create_invite(team.owner, team.workspace_id)
    team.owner.client.post("/auth/magic", json={"email": team.owner.email}).raise_for_status()
    wait_until(lambda: api.log_path.read_text().count("failed on attempt 1") == 2, "both deliveries to fail")
    wait_until(lambda: count_outbox_entries(settings, MAX_RETRY_DELAY) == 2, "both retries to be scheduled")
    api.kill()
    api.start()

    with run_smtp_server(tmp_path / "certificate.pem", settings.smtp_port) as smtp_server:
        wait_until(lambda: count_outbox_entries(settings, LEASE_DURATION) == 0, "the outbox to empty")

    [magic_mail] = select_mail(smtp_server.messages, team.owner.email)
    assert len(select_mail(smtp_server.messages, invite["email"])) == 1
    assert read_json(team.owner.client.post("/auth/magic/verify", json={"token": magic_mail.token}))["token"]


def count_outbox_entries(settings, due_within):
    with open_transaction(settings) as session:
        return session.scalar(select(func.count()).where(OutboxEntry.next_attempt_at <= get_utc_now() + due_within))
