from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from cubemark.measurements.purge import purge_deleted_measurements
from cubemark.media.cleanup import delete_expired_files
from cubemark.models.measurements import Measurement, MeasurementSearchText, MeasurementVersion
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_damage_item,
    build_measurement,
    build_photo,
    build_ply,
    create_inspection,
    create_measurement,
    read_error,
    read_json,
    upload_file,
)
from tests.support.measurements import (
    backdate_deletion,
    delete_measurement,
    list_events,
    list_measurement_ids,
    patch_measurement,
    read_changes,
    read_history,
    select_fields,
)


@pytest.fixture
def expire(team, session):
    def delete_and_backdate(measurement, age=timedelta(days=30, minutes=1)):
        delete_measurement(team.owner, measurement)
        backdate_deletion(session, measurement, age)

    return delete_and_backdate


def test_purge_removes_the_values_and_history(team, context, session, measurement, expire):
    expire(measurement)

    purge_deleted_measurements(context)

    for column in (Measurement.id, MeasurementSearchText.id, MeasurementVersion.measurement_id):
        assert session.scalar(select(column).where(column == UUID(measurement["id"]))) is None
    assert [select_fields(event, "targetLabel", "before", "after") for event in list_events(team)] == [(None,) * 3] * 2


def test_record_deleted_under_30_days_ago_is_kept(team, context, measurement, expire):
    expire(measurement, timedelta(days=29, hours=23))

    purge_deleted_measurements(context)

    assert len(read_history(team.owner, measurement)) == 2


def test_restored_record_is_kept(team, context, measurement, expire):
    expire(measurement)
    patch_measurement(team.owner, measurement, notes="found again")

    purge_deleted_measurements(context)

    assert list_measurement_ids(team) == [measurement["id"]]


def test_four_concurrent_jobs_leave_one_tombstone(team, context, measurement, expire):
    expire(measurement)

    run_concurrently(*[lambda: purge_deleted_measurements(context)] * 4)

    changes = read_changes(team.member, team.workspace_id, since=measurement["sequence"])
    assert changes["deletedMeasurementIds"] == [measurement["id"]]


def test_returning_phone_cannot_resurrect_a_purged_record(team, context, measurement, expire):
    expire(measurement)
    purge_deleted_measurements(context)

    replay = team.member.post("/measurements", json=build_measurement(team.workspace_id, id=measurement["id"]))

    assert read_error(replay) == (410, "measurement_purged")
    assert read_error(patch_measurement(team.member, measurement, notes="late")) == (410, "measurement_purged")
    assert delete_measurement(team.member, measurement).status_code == 204


def test_purge_removes_media_except_what_a_report_uses(team, context, expire):
    own_photo, shared_photo = (build_photo(team.owner, team.workspace_id) for _ in range(2))
    model_file_key = upload_file(team.owner, team.workspace_id, build_ply())
    record = create_measurement(
        team.owner, team.workspace_id, photos=[own_photo, shared_photo], modelFileKey=model_file_key
    )
    item = build_damage_item(team.owner, team.workspace_id, photos=[shared_photo])
    create_inspection(team.owner, team.workspace_id, measurementId=record["id"], items=[item])
    expire(record)

    purge_deleted_measurements(context)
    delete_expired_files(context)

    file_keys = (own_photo["fileKey"], model_file_key, shared_photo["fileKey"])
    assert [team.owner.get(f"/media/{file_key}").status_code for file_key in file_keys] == [404, 404, 200]


def test_purge_leaves_a_submitted_report_unchanged(team, context, measurement, expire):
    inspection = create_inspection(team.owner, team.workspace_id, measurementId=measurement["id"])
    expire(measurement)
    report_before = read_json(team.owner.get(f"/inspections/{inspection['id']}"))

    purge_deleted_measurements(context)

    assert read_json(team.owner.get(f"/inspections/{inspection['id']}")) == report_before
