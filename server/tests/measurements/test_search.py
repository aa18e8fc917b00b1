import pytest

from cubemark.measurements.search import normalize_barcode, normalize_text
from tests.support.factories import create_measurement
from tests.support.measurements import (
    delete_measurement,
    get_case_name,
    list_measurement_ids,
    load_fixture,
    patch_measurement,
)

FIXTURE = load_fixture("search.json")


@pytest.mark.parametrize("case", FIXTURE["normalizeText"])
def test_text_normalisation_matches_the_shared_fixture(case):
    assert normalize_text(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", FIXTURE["normalizeBarcode"])
def test_barcode_normalisation_matches_the_shared_fixture(case):
    assert normalize_barcode(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", FIXTURE["matches"], ids=get_case_name)
def test_search_matches_the_shared_fixture(team, case):
    create_measurement(team.owner, team.workspace_id, **case["record"])

    assert bool(list_measurement_ids(team, search=case["query"])) is case["expected"]


def test_search_follows_an_edit(team):
    measurement = create_measurement(team.owner, team.workspace_id, reference="first")

    patch_measurement(team.owner, measurement, reference="second")

    assert list_measurement_ids(team, search="first") == []
    assert list_measurement_ids(team, search="second") == [measurement["id"]]


def test_search_excludes_deleted_records_and_other_workspaces(team, other_team):
    delete_measurement(team.owner, create_measurement(team.owner, team.workspace_id, reference="PO-1"))
    create_measurement(other_team.owner, other_team.workspace_id, reference="PO-1")

    assert list_measurement_ids(team, search="PO-1") == []


def test_barcode_filter_matches_equivalent_whole_codes_only(team):
    scanned = create_measurement(team.owner, team.workspace_id, barcode="]C100106141411234567897")

    assert list_measurement_ids(team, barcode="(00)106141411234567897") == [scanned["id"]]
    assert list_measurement_ids(team, barcode="106141411234567897") == []


def test_text_that_normalisation_expands_past_the_column_is_saved(team):
    ligatures = "\ufdfa" * 2000

    measurement = create_measurement(
        team.owner, team.workspace_id, reference="PO-1", barcode=ligatures, notes=ligatures
    )

    assert list_measurement_ids(team, search="po-1") == [measurement["id"]]
