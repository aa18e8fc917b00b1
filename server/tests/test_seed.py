import pytest

from cubemark.models.activity import ActivityAction
from dev.server.seed import history
from dev.server.seed.company import TEST_LOGINS, WORKSPACE_NAME
from dev.server.seed.database import seed_database
from tests.support.factories import Team, build_actor, post_login, read_items
from tests.support.measurements import read_all_pages


def sign_in(client, email):
    return build_actor(client, post_login(client, email, TEST_LOGINS["password"]))


@pytest.fixture(scope="module")
def seeded_team(client, context):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(history, "DAY_COUNT", 4)
        seed_database(context)
    owner = sign_in(client, "owner@example.com")
    return Team(owner, read_items(owner.get("/workspaces"))[1]["id"])


@pytest.mark.usefixtures("seeded_team")
@pytest.mark.parametrize("login", TEST_LOGINS["logins"], ids=lambda login: login["role"])
def test_each_login_has_its_role_in_the_company(client, login):
    _, company = read_items(sign_in(client, login["email"]).get("/workspaces"))

    assert (company["name"], company["role"]) == (WORKSPACE_NAME, login["role"])


def test_feed_is_chronological_and_has_every_action(seeded_team):
    events = read_all_pages(seeded_team, "/activity")

    times = [event["at"] for event in events]
    assert times == sorted(times, reverse=True)
    assert {event["action"] for event in events} == set(ActivityAction)


def test_second_run_adds_nothing(seeded_team, context):
    measurements = read_all_pages(seeded_team, "/measurements")

    seed_database(context)

    assert read_all_pages(seeded_team, "/measurements") == measurements
