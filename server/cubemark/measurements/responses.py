from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, joinedload

from cubemark.measurements.schemas import MeasurementResponse
from cubemark.media.photos import load_photos
from cubemark.models.accounts import User
from cubemark.models.measurements import Measurement
from cubemark.models.media import PhotoParentType
from cubemark.models.workspaces import Branch


def load_measurements(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Measurement]:
    """Load the matching measurements with the branch and creator that their responses name."""
    statement = select(Measurement).options(
        joinedload(Measurement.branch).load_only(Branch.name),
        joinedload(Measurement.creator).load_only(User.display_name),
    )
    return session.scalars(statement.where(*conditions)).all()


def build_measurement_responses(session: Session, measurements: Sequence[Measurement]) -> list[MeasurementResponse]:
    if not measurements:
        return []
    # Without by_alias=False, Pydantic first looks for a camelCase attribute for every field.
    responses = [
        MeasurementResponse.model_validate(measurement, by_alias=False, by_name=True) for measurement in measurements
    ]
    photos_by_id = load_photos(session, PhotoParentType.MEASUREMENT, [response.id for response in responses])
    for response in responses:
        response.photos = photos_by_id[response.id]
    return responses
