"""Stores simulated work in order and gives it simulated times of receipt, which no request can set."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session

from cubemark.measurements.insertion import PendingMeasurement, insert_measurements
from cubemark.models.activity import ActivityEvent
from cubemark.models.inspections import Inspection


class Timeline:
    def __init__(self, session: Session) -> None:
        self.session = session
        self._queue: dict[UUID, PendingMeasurement] = {}
        self._current_time: datetime | None = None
        event.listen(session, "before_flush", self._set_times_of_receipt)

    def queue_measurement(self, pending: PendingMeasurement) -> None:
        """Consecutive measurements are stored as one batch, which is several times faster."""
        self._queue[pending.measurement.id] = pending

    def store_queued_measurements(self) -> None:
        if self._queue:
            insert_measurements(self.session, list(self._queue.values()))
            self.session.flush()
            self._queue.clear()

    @contextmanager
    def simulate_time(self, current_time: datetime) -> Iterator[Session]:
        """Yield the session for an action that the server receives at `current_time`, after all queued work."""
        self.store_queued_measurements()
        self._current_time = current_time
        yield self.session
        self.session.flush()

    def _set_times_of_receipt(self, *_: Any) -> None:
        for row in self.session.new:
            if isinstance(row, ActivityEvent) and row.target_id in self._queue:
                row.at = self._queue[row.target_id].measurement.captured_at
            elif isinstance(row, ActivityEvent) and self._current_time:
                row.at = self._current_time
            elif isinstance(row, Inspection) and self._current_time:
                row.received_at = self._current_time
