from concurrent.futures import ThreadPoolExecutor

from tests.support.factories import create_inspection, create_measurement, read_json
from tests.support.measurements import delete_measurement, patch_measurement, read_changes, select_fields


def read_sequence(team):
    return read_changes(team.owner, team.workspace_id)["sequence"]


def test_first_call_returns_only_the_sequence(team):
    measurement = create_measurement(team.owner, team.workspace_id)

    changes = read_changes(team.viewer, team.workspace_id)

    assert select_fields(changes, "sequence", "measurements") == (measurement["sequence"], [])


def test_changes_hold_the_latest_state_of_each_changed_record(team):
    _, edited, deleted = (create_measurement(team.owner, team.workspace_id) for _ in range(3))
    since = read_sequence(team)
    patch_measurement(team.owner, edited, heightCm=20)
    latest = read_json(patch_measurement(team.owner, edited, heightCm=10))
    delete_measurement(team.owner, deleted)

    changes = read_changes(team.viewer, team.workspace_id, since=since)

    assert select_fields(changes, "measurements", "deletedMeasurementIds") == ([latest], [deleted["id"]])


def test_records_that_share_a_sequence_number_stay_on_one_page(team):
    measurement = create_measurement(team.owner, team.workspace_id)
    create_inspection(team.owner, team.workspace_id, measurementId=measurement["id"])
    create_measurement(team.owner, team.workspace_id)

    changes = read_changes(team.owner, team.workspace_id, since=0, limit=1)

    assert [record["hasDamage"] for record in changes["measurements"]] == [True]
    assert (len(changes["inspections"]), changes["hasMore"]) == (1, True)


def test_unlinked_inspection_arrives_with_the_deletion(team):
    measurement = create_measurement(team.owner, team.workspace_id)
    create_inspection(team.owner, team.workspace_id, measurementId=measurement["id"])
    since = read_sequence(team)

    delete_measurement(team.owner, measurement)

    [inspection] = read_changes(team.owner, team.workspace_id, since=since)["inspections"]
    assert inspection["measurementId"] is None


def test_cursor_ahead_of_a_restored_database_gets_the_current_sequence(team):
    assert read_changes(team.owner, team.workspace_id, since=1000)["sequence"] == read_sequence(team)


def test_reader_misses_no_concurrent_write(team):
    received_ids, since = [], 0
    with ThreadPoolExecutor(6) as executor:
        writes = [executor.submit(create_measurement, team.owner, team.workspace_id) for _ in range(40)]
        while not all(write.done() for write in writes) or since < read_sequence(team):
            changes = read_changes(team.owner, team.workspace_id, since=since, limit=3)
            received_ids += [record["id"] for record in changes["measurements"]]
            since = changes["sequence"]

    assert sorted(received_ids) == sorted(write.result()["id"] for write in writes)
