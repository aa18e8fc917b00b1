from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cubemark.measurements.weights import compute_weights
from tests.support.factories import create_measurement, read_json
from tests.support.measurements import get_case_name, get_measurement, load_fixture

dimensions = st.decimals(min_value=1, max_value=400, places=2)


@pytest.mark.parametrize("case", load_fixture("weights.json"), ids=get_case_name)
def test_stored_weights_match_the_shared_fixture(team, case):
    divisor = {"dimDivisor": case["input"]["dimDivisor"]}
    read_json(team.owner.patch(f"/workspaces/{team.workspace_id}", json=divisor))

    created = create_measurement(team.owner, team.workspace_id, **case["input"])

    stored = read_json(get_measurement(team.owner, created))
    assert {name: stored[name] for name in case["expected"]} == case["expected"]


@settings(derandomize=True, deadline=None, database=None)
@given(dimensions, dimensions, dimensions, st.integers(1000, 10000))
def test_dim_weight_is_the_smallest_tenth_that_covers_the_volume(length_cm, width_cm, height_cm, dim_divisor):
    weights = compute_weights(length_cm, width_cm, height_cm, dim_divisor, None)

    assert (weights.dim_weight_kg - Decimal("0.1")) * dim_divisor < weights.volume_cm3
    assert weights.volume_cm3 <= weights.dim_weight_kg * dim_divisor
