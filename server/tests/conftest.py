"""Fixtures. One database serves the whole run; tests stay independent by creating their own users and workspaces."""

import secrets

import pytest
from fastapi.testclient import TestClient

from cubemark.app import create_app
from cubemark.settings import Settings
from dev.server.database import create_database, drop_database, get_database_url
from dev.server.media_storage import FaultInjectingMediaStorage
from tests.support.factories import create_team, sign_up
from tests.support.mailbox import Mailbox, RecordingMailer


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url().set(database=f"cubemark_test_{secrets.token_hex(4)}")
    try:
        create_database(url)
    except SystemExit as connection_failure:
        pytest.exit(str(connection_failure), returncode=1)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        secret_key=secrets.token_hex(32),
        bcrypt_rounds=4,
        ip_rate_limit=1_000_000,
        panel_url="https://cubemark.example.com/admin",
        panel_directory=tmp_path_factory.mktemp("panel"),
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_host="127.0.0.1",
        mail_from="Cubemark <cubemark@example.com>",
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, RecordingMailer(), FaultInjectingMediaStorage(settings.media_directory))


@pytest.fixture(scope="session")
def context(app):
    return app.state.context


@pytest.fixture(scope="session")
def client(app, context):
    """An anonymous client. The scheduler is paused, so a job runs only when a test calls it."""
    with TestClient(app) as test_client:
        context.scheduler.pause()
        yield test_client


@pytest.fixture
def session(context):
    """A database session whose statements commit immediately."""
    engine = context.engine.execution_options(isolation_level="AUTOCOMMIT")
    with context.session_factory(bind=engine) as database_session:
        yield database_session


@pytest.fixture(scope="session")
def mailbox(context):
    return Mailbox(context)


@pytest.fixture
def user(client):
    """A new account with only its personal workspace."""
    return sign_up(client)


@pytest.fixture
def team(client):
    """A new company workspace with one branch and one user of each role."""
    return create_team(client)


@pytest.fixture
def other_team(client):
    return create_team(client)
