import csv
import io
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cubemark.exports.csv_format import encode_csv
from cubemark.exports.rows import ExportLocale, ExportRecord, build_row
from cubemark.models.accounts import LengthUnit, WeightUnit
from tests.support.measurements import get_case_name, load_fixture, select_fields

CASES = load_fixture("csv.json")


def build_record(measurement):
    weights_kg = select_fields(measurement, "actualWeightKg", "dimWeightKg", "chargeableWeightKg")
    return ExportRecord(
        UUID(measurement["id"]).hex,
        int(datetime.fromisoformat(measurement["capturedAt"]).timestamp()),
        measurement["mode"],
        *(round(side * 100) for side in select_fields(measurement, "lengthCm", "widthCm", "heightCm")),
        *(weight and round(weight * 1000) for weight in weights_kg),
        *select_fields(measurement, "barcode", "reference", "branchName", "createdByName"),
    )


def format_csv(case, measurements):
    locale = ExportLocale(ZoneInfo(case["timeZone"]), LengthUnit(case["lengthUnit"]), WeightUnit(case["weightUnit"]))
    rows = [build_row(build_record(measurement), locale) for measurement in measurements]
    return b"".join(encode_csv([rows])).decode()


@pytest.mark.parametrize("case", CASES, ids=get_case_name)
def test_csv_matches_the_shared_fixture(case):
    assert format_csv(case, case["measurements"]) == case["expected"]


@settings(derandomize=True, deadline=None, database=None)
@given(barcode=st.text(), reference=st.text(), branch_name=st.text())
def test_any_text_gives_15_columns_and_no_formula(barcode, reference, branch_name):
    measurement = {**CASES[0]["measurements"][0], "barcode": barcode, "reference": reference, "branchName": branch_name}

    _, cells = csv.reader(io.StringIO(format_csv(CASES[0], [measurement]), newline=""))

    assert len(cells) == 15
    assert not any(cell.startswith(("=", "+", "-", "@", "\t", "\r")) for cell in cells)
