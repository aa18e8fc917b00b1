from collections import Counter
from datetime import UTC, date, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

import pytest

from tests.support.factories import create_branch, create_inspection, create_measurement, read_error, read_json
from tests.support.measurements import (
    delete_measurement,
    format_time,
    list_measurement_ids,
    patch_measurement,
    query_workspace,
    read_csv_rows,
)

PERIOD = {"fromDate": "2025-06-02", "toDate": "2025-06-03"}
DAY_SECONDS = 86_400


def read_branch_counts(team, **parameters):
    branches = read_json(query_workspace(team, "/panel/branches", **parameters))["branches"]
    return {branch["name"]: branch["counts"] for branch in branches}


def set_time_zone(team, time_zone):
    read_json(team.owner.patch(f"/workspaces/{team.workspace_id}", json={"timeZone": time_zone}))


def create_changed_records(team, first_day):
    """Create records around the midnights of every zone, then edit or delete some. Return those that remain."""
    random, records = Random(0), []
    start = datetime.combine(first_day, datetime.min.time(), UTC) - timedelta(days=1)
    for _ in range(40):
        captured_at = start + timedelta(minutes=15 * random.randrange(96 * 5), milliseconds=random.choice([-1, 0]))
        fields = {"capturedAt": captured_at.isoformat(), "actualWeightKg": random.choice([None, 3.125, 20])}
        record = create_measurement(team.owner, team.workspace_id, **fields)
        if random.random() < 0.4:
            record = read_json(patch_measurement(team.owner, record, heightCm=45, branchId=team.branch_id))
        if random.random() < 0.2:
            delete_measurement(team.owner, record)
        else:
            records.append(record)
    return records


@pytest.mark.parametrize(
    ("time_zone", "change_day"),
    [
        ("Europe/Amsterdam", date(2025, 3, 30)),
        ("Europe/Amsterdam", date(2025, 10, 26)),
        ("America/Santiago", date(2025, 9, 7)),
        ("America/Havana", date(2025, 11, 2)),
        ("Australia/Lord_Howe", date(2025, 4, 6)),
        ("Pacific/Chatham", date(2025, 9, 28)),
        ("America/St_Johns", date(2025, 3, 9)),
    ],
)
def test_figures_equal_the_table_and_csv_after_a_zone_change_and_across_daylight_saving(team, time_zone, change_day):
    days = [str(change_day + timedelta(days=offset)) for offset in (-1, 0, 1)]
    period = {"fromDate": days[0], "toDate": days[-1]}
    records = create_changed_records(team, change_day - timedelta(days=1))
    set_time_zone(team, time_zone)
    local_times = (datetime.fromisoformat(record["capturedAt"]).astimezone(ZoneInfo(time_zone)) for record in records)
    count_by_day = Counter(str(local_time.date()) for local_time in local_times)
    expected_counts = [count_by_day[day] for day in days]

    tiles = read_json(query_workspace(team, "/panel/tiles", **period))
    csv_rows = read_csv_rows(team, filters=period)

    assert tiles["measurementCount"]["daily"] == expected_counts
    assert list(map(sum, zip(*read_branch_counts(team, **period).values(), strict=True))) == expected_counts
    assert [len(list_measurement_ids(team, fromDate=day, toDate=day)) for day in days] == expected_counts
    assert [sum(row["capturedAt"].startswith(day) for row in csv_rows) for day in days] == expected_counts
    assert tiles["chargeableWeightKg"]["value"] == sum(float(row["chargeable"]) for row in csv_rows)
    excesses = (max(0, float(row["dim"]) - float(row["actual"])) for row in csv_rows if row["actual"])
    assert tiles["dimAboveActualKg"]["value"] == sum(excesses)


@pytest.mark.parametrize(
    ("time_zone", "last_instant", "next_instant"),
    [
        ("Europe/Amsterdam", "2025-10-26T22:59:59.999Z", "2025-10-26T23:00:00Z"),
        ("Asia/Kathmandu", "2025-10-26T18:14:59.999Z", "2025-10-26T18:15:00Z"),
        ("Asia/Kolkata", "2025-10-26T18:29:59.999Z", "2025-10-26T18:30:00Z"),
    ],
)
def test_local_midnight_separates_days(team, time_zone, last_instant, next_instant):
    set_time_zone(team, time_zone)
    for instant in (last_instant, next_instant):
        create_measurement(team.owner, team.workspace_id, capturedAt=instant)
        create_inspection(team.owner, team.workspace_id, submittedAt=instant)

    tiles = read_json(query_workspace(team, "/panel/tiles", fromDate="2025-10-26", toDate="2025-10-27"))

    assert tiles["measurementCount"]["daily"] == tiles["damageReportCount"]["daily"] == [1, 1]


def test_counts_include_zero_days_and_no_branch_but_no_empty_archived_branch(team):
    create_branch(team.owner, team.workspace_id, "Airport")
    closed = create_branch(team.owner, team.workspace_id, "Closed")
    read_json(team.owner.patch(f"/branches/{closed['id']}", json={"archived": True}))
    create_measurement(team.owner, team.workspace_id, capturedAt=format_time(0), branchId=team.branch_id)
    create_measurement(team.owner, team.workspace_id, capturedAt=format_time(DAY_SECONDS))

    assert read_branch_counts(team, **PERIOD) == {"Airport": [0, 0], "Harbour": [1, 0], "No branch": [0, 1]}
    assert read_branch_counts(team, **PERIOD, branchId=team.branch_id) == {"Harbour": [1, 0]}
    assert read_branch_counts(team, **PERIOD, branchId="none") == {"No branch": [0, 1]}


def test_tiles_compare_a_branch_with_the_previous_period(team):
    for day_offset in (-3, -2, 0, 1, 1, 2):
        captured_at = format_time(day_offset * DAY_SECONDS)
        create_measurement(team.owner, team.workspace_id, capturedAt=captured_at, branchId=team.branch_id)
    create_measurement(team.owner, team.workspace_id, capturedAt=format_time(0))

    tiles = read_json(query_workspace(team, "/panel/tiles", **PERIOD, branchId=team.branch_id))

    assert tiles["chargeableWeightKg"] == {"value": 36, "previousValue": 12, "daily": [12, 24]}


def test_period_has_at_most_366_days(team):
    longest = query_workspace(team, "/panel/tiles", fromDate="2024-01-01", toDate="2024-12-31")
    too_long = query_workspace(team, "/panel/tiles", fromDate="2024-01-01", toDate="2025-01-01")

    assert len(read_json(longest)["measurementCount"]["daily"]) == 366
    assert read_error(too_long) == (422, "date_range_too_long")
