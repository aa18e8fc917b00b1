"""Fixtures of `npm run test:faults`, which runs in a private mount namespace so that it can mount a small volume."""

import subprocess

import pytest

from dev.server.database import create_database
from dev.server.harness.api_process import ApiProcess, create_settings
from e2e.faults.mysql_process import MysqlProcess
from tests.support.factories import create_team

MEDIA_VOLUME_SIZE = "128m"


@pytest.fixture(scope="session")
def mysql(tmp_path_factory):
    with MysqlProcess(tmp_path_factory.mktemp("mysql")) as process:
        create_database(process.url)
        yield process


@pytest.fixture
def settings(mysql, tmp_path):
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    subprocess.run(["mount", "-t", "tmpfs", "-o", f"size={MEDIA_VOLUME_SIZE}", "tmpfs", media_directory], check=True)
    yield create_settings(mysql.url, media_directory)
    subprocess.run(["umount", media_directory], check=True)


@pytest.fixture
def api(settings, tmp_path):
    log_path = tmp_path / "api.log"
    with ApiProcess(settings, log_path) as process:
        yield process
    log = log_path.read_text()
    assert "Unhandled exception" not in log, log[log.find("Unhandled exception") :][:8000]


@pytest.fixture
def team(api):
    with api.create_client() as client:
        yield create_team(client)
