"""Purge one workspace's deleted measurements without waiting 30 days: `python -m dev.server.purge WORKSPACE_ID`."""

import sys
from uuid import UUID

from sqlalchemy import create_engine, select
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.measurements.purge import purge_if_expired
from cubemark.models.measurements import Measurement
from dev.server.database import get_database_url


def purge_workspace(workspace_id: UUID) -> None:
    with Session(create_engine(get_database_url())) as session, session.begin():
        for measurement_id in session.scalars(select(Measurement.id).filter_by(workspace_id=workspace_id)).all():
            purge_if_expired(session, workspace_id, measurement_id, cutoff=get_utc_now())


if __name__ == "__main__":
    purge_workspace(UUID(sys.argv[1]))
