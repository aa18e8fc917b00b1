import pytest

from tests.support.factories import (
    build_damage_item,
    create_inspection,
    create_measurement,
    create_team,
    read_error,
    read_items,
    read_json,
)

WET_REPORT_ID = "5eed1a2b-0000-4000-8000-000000000001"


@pytest.fixture(scope="module")
def team(client):
    """A workspace with three reports, which the tests only read."""
    team = create_team(client, timeZone="Europe/Berlin")
    owner, workspace_id = team.owner, team.workspace_id
    measurement = create_measurement(owner, workspace_id, barcode="036000291452")
    wet_items = [
        build_damage_item(owner, workspace_id, type="wet", severity="minor", notes="50% soaked"),
        build_damage_item(owner, workspace_id, type="torn", responsibleParty="shipper"),
    ]
    reports = [
        {"id": WET_REPORT_ID, "shipmentRef": "wet", "items": wet_items, "submittedAt": "2026-03-28T22:59:59Z"},
        {"shipmentRef": "Müller", "branchId": team.branch_id, "submittedAt": "2026-03-29T21:30:00Z"},
        {"shipmentRef": "linked", "measurementId": measurement["id"], "submittedAt": "2026-03-29T22:00:00Z"},
    ]
    for author, report in zip((owner, owner, team.member), reports, strict=True):
        create_inspection(author, workspace_id, **report)
    return team


def get_inspections(team, **query):
    return team.owner.get("/inspections", params={"workspaceId": team.workspace_id, **query})


def list_references(team, **query):
    return [report["shipmentRef"] for report in read_items(get_inspections(team, **query))]


def test_pages_run_from_newest_to_oldest(team):
    first_page = read_json(get_inspections(team, limit=2))
    last_page = read_json(get_inspections(team, limit=2, cursor=first_page["nextCursor"]))

    assert [item["shipmentRef"] for item in first_page["items"] + last_page["items"]] == ["linked", "Müller", "wet"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("query", "expected_references"),
    [
        ({"search": "MÜLL"}, ["Müller"]),
        ({"search": "50%"}, ["wet"]),
        ({"search": "_"}, []),
        ({"search": "0036000291452"}, ["linked"]),
        ({"search": "dr-5eed-1A2B"}, ["wet"]),
        ({"branchId": "none"}, ["linked", "wet"]),
        ({"createdBy": "removed"}, []),
        ({"damageType": "wet"}, ["wet"]),
        ({"responsibleParty": "shipper"}, ["wet"]),
        ({"damageType": "wet", "severity": "severe"}, []),
    ],
)
def test_filter_selects_the_matching_reports(team, query, expected_references):
    assert list_references(team, **query) == expected_references


def test_date_filter_uses_the_local_day_across_a_daylight_saving_change(team):
    assert list_references(team, fromDate="2026-03-29", toDate="2026-03-29") == ["Müller"]


def test_branch_filter(team):
    assert list_references(team, branchId=team.branch_id) == ["Müller"]


def test_creator_filter(team):
    assert list_references(team, createdBy=team.member.id) == ["linked"]


def test_measurement_filter(team):
    measurement_id = read_items(get_inspections(team))[0]["measurementId"]

    assert list_references(team, measurementId=measurement_id) == ["linked"]


def test_reversed_date_range_is_refused(team):
    assert read_error(get_inspections(team, fromDate="2026-03-30", toDate="2026-03-29")) == (422, "invalid_date_range")


def test_malformed_cursor_is_refused(team):
    assert read_error(get_inspections(team, cursor="é")) == (422, "invalid_cursor")
