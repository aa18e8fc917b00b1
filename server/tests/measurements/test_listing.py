import pytest

from cubemark.measurements import filtering
from tests.support.factories import create_inspection, create_measurement, create_team, read_error, read_json
from tests.support.measurements import format_time, list_measurement_ids, query_workspace, read_all_pages, select_fields


@pytest.fixture(scope="module")
def filled_team(client):
    """A workspace whose records are named by their references, in capture order."""
    team = create_team(client)
    former_member = team.add_member("member")
    fields_by_reference = {
        "branch": {"branchId": team.branch_id},
        "pallet": {"mode": "pallet", "actualWeightKg": 300},
        "poor": {"source": "lidar", "trackingQuality": "poor"},
        "edited": {"source": "lidar", "sensorHeightCm": 31},
        "light": {"actualWeightKg": 2},
        "damaged": {"actualWeightKg": 12},
        "orphan": {},
    }
    for index, (reference, fields) in enumerate(fields_by_reference.items()):
        actor = former_member if reference == "orphan" else team.owner
        record = create_measurement(
            actor, team.workspace_id, reference=reference, capturedAt=format_time(index), **fields
        )
        if reference == "damaged":
            create_inspection(actor, team.workspace_id, measurementId=record["id"])
    former_member.delete("/me")
    return team


@pytest.mark.parametrize("sort", ["capturedAt", "chargeableWeightKg"])
@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({"mode": "pallet"}, {"pallet"}),
        ({"source": "lidar"}, {"poor", "edited"}),
        ({"needsVerification": True}, {"poor"}),
        ({"edited": True}, {"edited"}),
        ({"dimAboveActual": True}, {"light"}),
        ({"dimAboveActual": False, "source": "manual"}, {"branch", "pallet", "damaged", "orphan"}),
        ({"hasDamage": True}, {"damaged"}),
        ({"hasDamage": False, "search": "ed"}, {"edited"}),
        ({"createdBy": "removed"}, {"orphan"}),
        ({"branchId": "none", "search": "an"}, {"orphan"}),
        ({"fromDate": "2025-06-03"}, set()),
    ],
)
def test_filter_selects_the_same_records_in_list_and_totals(filled_team, filters, expected, sort):
    items = read_all_pages(filled_team, "/measurements", **filters, sort=sort)

    totals = read_json(query_workspace(filled_team, "/measurements/summary", **filters))
    assert {item["reference"] for item in items} == expected
    assert totals == {"count": len(items), "chargeableWeightKg": sum(item["chargeableWeightKg"] for item in items)}


def test_records_of_a_deleted_account_are_attributed_to_removed_user(filled_team):
    [record] = read_all_pages(filled_team, "/measurements", search="orphan")

    assert select_fields(record, "createdBy", "createdByName") == (None, "Removed user")


def test_branch_and_creator_filters(team):
    in_branch = create_measurement(team.owner, team.workspace_id, branchId=team.branch_id)
    of_member = create_measurement(team.member, team.workspace_id)

    assert list_measurement_ids(team, branchId=team.branch_id) == [in_branch["id"]]
    assert list_measurement_ids(team, createdBy=team.member.id) == [of_member["id"]]


@pytest.mark.parametrize("search", ["", "po-"])
@pytest.mark.parametrize("order", ["asc", "desc"])
@pytest.mark.parametrize("sort", ["capturedAt", "chargeableWeightKg"])
def test_pages_cover_records_with_equal_sort_values_once(team, sort, order, search):
    records = [
        create_measurement(
            team.owner, team.workspace_id, reference="PO-1", capturedAt=format_time(index // 3), heightCm=9 + index % 2
        )
        for index in range(7)
    ]

    items = read_all_pages(team, "/measurements", sort=sort, order=order, search=search, limit=2)

    assert items == sorted(records, key=lambda record: (record[sort], record["id"]), reverse=order == "desc")


def test_cursor_of_another_sort_is_refused(filled_team):
    cursor = read_json(query_workspace(filled_team, "/measurements", limit=1))["nextCursor"]

    response = query_workspace(filled_team, "/measurements", sort="chargeableWeightKg", cursor=cursor)

    assert read_error(response) == (422, "invalid_cursor")


def test_reversed_date_range_is_refused(team):
    response = query_workspace(team, "/measurements", fromDate="2025-06-03", toDate="2025-06-02")

    assert read_error(response) == (422, "invalid_date_range")


def test_weight_index_gives_the_same_order_as_sorting(filled_team, monkeypatch):
    query = {"sort": "chargeableWeightKg", "branchId": "none", "limit": 2}
    sorted_items = read_all_pages(filled_team, "/measurements", **query)

    monkeypatch.setattr(filtering, "MAX_SORTED_ROW_COUNT", 1)

    assert read_all_pages(filled_team, "/measurements", **query) == sorted_items


def test_invalid_filter_is_reported_under_its_name(team):
    assert list(query_workspace(team, "/measurements", branchId="north").json()["fields"]) == ["branchId"]
