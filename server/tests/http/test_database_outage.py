import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, func, select, text
from sqlalchemy.exc import OperationalError

from tests.support.apps import create_app_variant
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_measurement, read_error, read_items

THREAD_POOL_SIZE = 40


@pytest.fixture
def app_variant(settings):
    return create_app_variant(settings, database_pool_size=1)


def raise_connection_error(*arguments):
    raise OperationalError(None, None, ConnectionError("Lost connection"))


def build_headers(user):
    return {"Authorization": f"Bearer {user.token}"}


def test_outage_gives_a_retryable_error_instead_of_401(app_variant, user):
    event.listen(app_variant.state.context.engine, "do_connect", raise_connection_error)

    response = TestClient(app_variant).get("/me", headers=build_headers(user))

    assert (*read_error(response), response.headers["Retry-After"]) == (503, "service_unavailable", "2")


def test_request_after_a_dropped_connection_succeeds(app_variant, session):
    with app_variant.state.context.engine.connect() as connection:
        connection_id = connection.scalar(select(func.connection_id()))

    session.execute(text(f"KILL {connection_id}"))

    assert TestClient(app_variant).get("/health").status_code == 200


def test_failed_commit_is_not_acknowledged(app_variant, user):
    event.listen(app_variant.state.context.engine, "commit", raise_connection_error)

    response = TestClient(app_variant).post("/workspaces", json={"name": "Lost"}, headers=build_headers(user))

    assert response.status_code == 503
    assert len(read_items(user.get("/workspaces"))) == 1


def test_more_requests_than_threads_and_connections_all_complete(app_variant, user):
    body = build_measurement(user.personal_workspace_id)
    with TestClient(app_variant) as client:
        app_variant.state.context.scheduler.pause()
        requests = [lambda: client.post("/measurements", json=body, headers=build_headers(user))] * 2 * THREAD_POOL_SIZE

        assert {response.status_code for response in run_concurrently(*requests)} == {201}
