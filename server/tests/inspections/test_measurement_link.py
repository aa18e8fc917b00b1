from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from cubemark.clock import get_utc_now
from cubemark.measurements.purge import purge_deleted_measurements
from cubemark.media.cleanup import delete_expired_files
from cubemark.models.measurements import Measurement
from tests.support.factories import (
    build_damage_item,
    build_photo,
    create_inspection,
    create_measurement,
    read_json,
)


@pytest.fixture
def photo(team):
    return build_photo(team.owner, team.workspace_id)


@pytest.fixture
def measurement(team, photo):
    return create_measurement(team.owner, team.workspace_id, reference="PO-7", actualWeightKg=15, photos=[photo])


@pytest.fixture
def inspection(team, measurement, photo):
    """A report on `measurement` that shares its photo."""
    items = [build_damage_item(team.owner, team.workspace_id, photos=[photo])]
    return create_inspection(team.owner, team.workspace_id, measurementId=measurement["id"], items=items)


def submit_with_summary(team, summary):
    return create_inspection(team.owner, team.workspace_id, measurementId=summary["id"], measurementSummary=summary)


def reload_inspection(team, inspection):
    return read_json(team.owner.get(f"/inspections/{inspection['id']}"))


def assert_unlinked_and_unchanged(team, inspection):
    stored_inspection = reload_inspection(team, inspection)
    assert stored_inspection == {**inspection, "measurementId": None, "sequence": stored_inspection["sequence"]}


def test_summary_is_copied_from_the_measurement(measurement, inspection):
    assert inspection["measurementSummary"].items() <= measurement.items()


def test_measurement_is_flagged_as_damaged(team, measurement, inspection):
    flagged = read_json(team.owner.get(f"/measurements/{measurement['id']}"))

    assert (flagged["hasDamage"], flagged["sequence"]) == (True, inspection["sequence"])


def test_summary_that_the_operator_saw_is_kept(team, measurement):
    team.owner.patch(f"/measurements/{measurement['id']}", json={"heightCm": 99})

    assert submit_with_summary(team, measurement)["measurementSummary"]["heightCm"] == 30


def test_summary_weights_are_recomputed(team, measurement):
    summary = submit_with_summary(team, {**measurement, "dimWeightKg": 1, "chargeableWeightKg": 1})[
        "measurementSummary"
    ]

    assert (summary["dimWeightKg"], summary["chargeableWeightKg"]) == (12, 15)


def test_report_on_a_measurement_deleted_meanwhile_arrives_with_its_summary(team, measurement):
    team.owner.delete(f"/measurements/{measurement['id']}")

    report = submit_with_summary(team, measurement)

    assert (report["measurementId"], report["measurementSummary"]["reference"]) == (None, "PO-7")


def test_report_on_a_refused_measurement_arrives_with_its_summary(team, measurement):
    report = submit_with_summary(team, {**measurement, "id": str(uuid4())})

    assert (report["measurementId"], report["measurementSummary"]["reference"]) == (None, "PO-7")


def test_editing_the_measurement_leaves_the_report_unchanged(team, measurement, inspection):
    read_json(team.owner.patch(f"/measurements/{measurement['id']}", json={"lengthCm": 80, "reference": "PO-8"}))

    assert reload_inspection(team, inspection) == inspection


def test_deleting_the_measurement_only_unlinks_the_report(team, measurement, inspection):
    team.owner.delete(f"/measurements/{measurement['id']}")

    assert_unlinked_and_unchanged(team, inspection)


def test_purging_the_measurement_leaves_the_report_and_its_photo(
    context, session, team, measurement, inspection, photo
):
    team.owner.delete(f"/measurements/{measurement['id']}")
    deletion = update(Measurement).where(Measurement.id == UUID(measurement["id"]))
    session.execute(deletion.values(deleted_at=get_utc_now() - timedelta(days=31)))

    purge_deleted_measurements(context)
    delete_expired_files(context)

    assert team.owner.get(f"/measurements/{measurement['id']}/history").status_code == 404
    assert_unlinked_and_unchanged(team, inspection)
    assert team.owner.get(f"/media/{photo['fileKey']}").status_code == 200
