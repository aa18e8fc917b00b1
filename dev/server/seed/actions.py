"""The things that the company's people do, each through the service that the API calls."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from cubemark.inspections.schemas import DamageItemInput, InspectionCreate
from cubemark.inspections.submission import submit_inspection
from cubemark.measurements.creation import prepare_measurement
from cubemark.measurements.editing import EditConflictError, update_measurement
from cubemark.measurements.schemas import MeasurementCreate, MeasurementUpdate
from cubemark.media.schemas import PhotoInput
from cubemark.models.inspections import Inspection, ResponsibleParty, Severity
from cubemark.models.measurements import Measurement
from cubemark.models.workspaces import Membership
from dev.server.seed.loads import Load, generate_values
from dev.server.seed.media import MediaKeys
from dev.server.seed.timeline import Timeline

DAMAGE_NOTES = {
    "crushed": "Top corner crushed, and the board has split along the fold.",
    "torn": "Long side torn open. The inner packing is exposed.",
    "punctured": "Hole at fork height in the long side.",
    "wet": "Lower third soaked. The board is soft at the base.",
}
INSPECTION_NOTES = [None, "Found on unloading. The driver signed the delivery note.", "Set aside in the claims cage."]


@dataclass(frozen=True)
class Actions:
    timeline: Timeline
    random: Random
    media: MediaKeys

    def measure_load(self, operator: Membership, load: Load, at: datetime) -> Measurement:
        values = generate_values(self.random, load)
        [photo_count] = self.random.choices([0, 1, 2], [30, 40, 30])
        request = MeasurementCreate(
            **values,
            workspace_id=operator.workspace_id,
            branch_id=operator.branch_id if self.random.random() < 0.98 else None,
            model_file_key=self.media.snapshots[load] if values["source"] == "lidar" else None,
            photos=[PhotoInput(file_key=key, taken_at=at) for key in self.media.photos[load][:photo_count]],
            captured_at=at,
        )
        pending = prepare_measurement(self.timeline.session, operator, request)
        self.timeline.queue_measurement(pending)
        return pending.measurement

    def edit_measurement(self, editor: Membership, measurement: Measurement, at: datetime, **values: Any) -> None:
        request = MeasurementUpdate(change_id=uuid4(), updated_at=at, **values)
        with self.timeline.simulate_time(at) as session, suppress(EditConflictError):
            update_measurement(session, editor.user, measurement.id, request)

    def report_damage(self, operator: Membership, measurement: Measurement, at: datetime) -> Inspection:
        damage_types = self.random.sample(list(DAMAGE_NOTES), self.random.choice([1, 1, 2]))
        request = InspectionCreate(
            workspace_id=operator.workspace_id,
            measurement_id=measurement.id if self.random.random() < 0.9 else None,
            branch_id=operator.branch_id,
            shipment_ref=measurement.reference,
            notes=self.random.choice(INSPECTION_NOTES),
            submitted_at=at,
            items=[self._describe_damage(damage_type, at) for damage_type in damage_types],
        )
        with self.timeline.simulate_time(at) as session:
            return submit_inspection(session, operator, request)[0]

    def correct_report(self, author: Membership, report: Inspection, at: datetime) -> None:
        items = [
            self._describe_damage(item.type, report.submitted_at).model_copy(update={"severity": Severity.SEVERE})
            for item in report.items
        ]
        request = InspectionCreate(
            workspace_id=report.workspace_id,
            measurement_id=report.measurement_id,
            branch_id=report.branch_id,
            shipment_ref=report.shipment_ref,
            corrects_inspection_id=report.id,
            notes="Opened with the consignee present: the contents are damaged too.",
            submitted_at=at,
            items=items,
        )
        with self.timeline.simulate_time(at) as session:
            submit_inspection(session, author, request)

    def _describe_damage(self, damage_type: str, submitted_at: datetime) -> DamageItemInput:
        photos = [
            PhotoInput(file_key=file_key, taken_at=submitted_at - timedelta(seconds=150 - 20 * index))
            for index, file_key in enumerate(self.media.damage_photos[damage_type])
        ]
        return DamageItemInput(
            type=damage_type,
            severity=self.random.choices(list(Severity), [5, 4, 2])[0],
            responsible_party=self.random.choices(list(ResponsibleParty), [6, 2, 2, 1, 2])[0],
            notes=DAMAGE_NOTES[damage_type],
            photos=photos,
        )
