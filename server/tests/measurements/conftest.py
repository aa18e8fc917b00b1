import pytest

from tests.support.factories import create_measurement
from tests.support.measurements import format_time


@pytest.fixture
def measurement(team):
    """The member's 50 × 40 × 30 cm record, last updated at `format_time(0)`."""
    return create_measurement(team.member, team.workspace_id, capturedAt=format_time(0), reference="PO-1")
