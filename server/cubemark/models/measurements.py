from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BINARY,
    JSON,
    VARBINARY,
    BigInteger,
    ForeignKey,
    Index,
    Numeric,
    PrimaryKeyConstraint,
    String,
    Text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cubemark.limits import MAX_BARCODE_TYPE_LENGTH, MAX_REFERENCE_LENGTH
from cubemark.models.accounts import REMOVED_USER_NAME, User
from cubemark.models.base import TABLE_OPTIONS, Base
from cubemark.models.workspaces import Branch

MAX_SEARCH_TEXT_BYTES = 32_000

Centimetres = Annotated[Decimal, mapped_column(Numeric(5, 2))]
Kilograms = Annotated[Decimal, mapped_column(Numeric(8, 3))]
WorkspaceId = Annotated[UUID, mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))]


class MeasurementMode(StrEnum):
    BOX = "box"
    IRREGULAR = "irregular"
    PALLET = "pallet"


class MeasurementSource(StrEnum):
    LIDAR = "lidar"
    MANUAL = "manual"


class TrackingQuality(StrEnum):
    POOR = "poor"
    FAIR = "fair"
    GOOD = "good"


class VersionKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    DELETED = "deleted"


class VersionOutcome(StrEnum):
    APPLIED = "applied"
    LOST = "lost"
    OVERWRITTEN = "overwritten"


class Measurement(Base):
    """Clustered by workspace and capture time, so that date ranges and exports read consecutive pages.

    The trailing columns of the list indexes let a page's keys be selected without reading table rows.
    """

    __tablename__ = "measurements"
    __table_args__ = (
        PrimaryKeyConstraint("workspace_id", "captured_at", "id"),
        Index(
            "ix_measurements_branch",
            *("branch_id", "workspace_id", "captured_at", "id"),
            *("deleted_at", "created_by", "chargeable_weight_kg"),
        ),
        Index(
            "ix_measurements_creator",
            *("created_by", "workspace_id", "captured_at", "id"),
            *("deleted_at", "branch_id", "chargeable_weight_kg"),
        ),
        Index(
            "ix_measurements_weight",
            *("workspace_id", "chargeable_weight_kg", "id"),
            *("captured_at", "deleted_at", "branch_id", "created_by"),
        ),
        Index("ix_measurements_damage", "workspace_id", "has_damage", "captured_at", "id"),
        Index("ix_measurements_barcode", "workspace_id", "barcode_digest", "captured_at", "id"),
        Index(None, "workspace_id", "sequence"),
        TABLE_OPTIONS,
    )

    workspace_id: Mapped[WorkspaceId]
    captured_at: Mapped[datetime]
    id: Mapped[UUID] = mapped_column(unique=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    # When the server received the deletion. The purge counts from it.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id", ondelete="SET NULL"))
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))

    mode: Mapped[MeasurementMode]
    source: Mapped[MeasurementSource]
    length_cm: Mapped[Centimetres]
    width_cm: Mapped[Centimetres]
    height_cm: Mapped[Centimetres]
    sensor_length_cm: Mapped[Centimetres | None]
    sensor_width_cm: Mapped[Centimetres | None]
    sensor_height_cm: Mapped[Centimetres | None]
    uncertainty_cm: Mapped[Centimetres | None]
    tracking_quality: Mapped[TrackingQuality | None]
    edited_after_capture: Mapped[bool]
    needs_verification: Mapped[bool]
    has_damage: Mapped[bool]

    dim_divisor: Mapped[int]
    volume_cm3: Mapped[Decimal] = mapped_column(Numeric(14, 6))
    actual_weight_kg: Mapped[Kilograms | None]
    dim_weight_kg: Mapped[Kilograms]
    chargeable_weight_kg: Mapped[Kilograms]

    barcode: Mapped[str | None] = mapped_column(Text)
    barcode_type: Mapped[str | None] = mapped_column(String(MAX_BARCODE_TYPE_LENGTH))
    # A digest of the normalised barcode, which itself can be too long for an index.
    barcode_digest: Mapped[bytes | None] = mapped_column(BINARY(16))
    reference: Mapped[str | None] = mapped_column(String(MAX_REFERENCE_LENGTH))
    notes: Mapped[str | None] = mapped_column(Text)
    model_file_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.file_key"), index=True)

    branch: Mapped[Branch | None] = relationship(viewonly=True)
    creator: Mapped[User | None] = relationship(viewonly=True)

    @property
    def branch_name(self) -> str | None:
        return self.branch.name if self.branch else None

    @property
    def created_by_name(self) -> str:
        return self.creator.display_name if self.creator else REMOVED_USER_NAME

    @property
    def deleted(self) -> bool:
        return self.deleted_at is not None


class MeasurementSearchText(Base):
    """A substring search scans every row, which takes about half as long in this narrow table."""

    __tablename__ = "measurement_search_texts"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    captured_at: Mapped[datetime] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    search_text: Mapped[bytes] = mapped_column(VARBINARY(MAX_SEARCH_TEXT_BYTES))


class MeasurementTotal(Base):
    """Sums over a branch's undeleted measurements in one UTC quarter-hour.

    Every time zone's days start on a quarter-hour, so the rows stay valid when a workspace changes its zone.
    """

    __tablename__ = "measurement_totals"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    period_start: Mapped[datetime] = mapped_column(primary_key=True)
    # The branch id, or the nil UUID for records without a branch: a primary key cannot hold NULL.
    branch_key: Mapped[UUID] = mapped_column(primary_key=True)
    measurement_count: Mapped[int]
    chargeable_weight_kg: Mapped[Decimal] = mapped_column(Numeric(16, 3))
    dim_above_actual_kg: Mapped[Decimal] = mapped_column(Numeric(16, 3))


class MeasurementVersion(Base):
    """One received change, whether it won or lost. `before` and `after` hold the changed fields as API JSON."""

    __tablename__ = "measurement_versions"
    __table_args__ = (Index(None, "workspace_id", "overwritten_sequence"), TABLE_OPTIONS)

    measurement_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    id: Mapped[UUID] = mapped_column(default=uuid4)
    workspace_id: Mapped[WorkspaceId]
    change_id: Mapped[UUID | None]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    kind: Mapped[VersionKind]
    # NULL for a change that altered no value. It is stored only so that its replay has no effect either.
    outcome: Mapped[VersionOutcome | None]
    overwritten_sequence: Mapped[int | None] = mapped_column(BigInteger)
    at: Mapped[datetime]
    before: Mapped[dict[str, Any]] = mapped_column(JSON)
    after: Mapped[dict[str, Any]] = mapped_column(JSON)

    user: Mapped[User | None] = relationship(viewonly=True)

    @property
    def user_name(self) -> str:
        return self.user.display_name if self.user else REMOVED_USER_NAME


class MeasurementTombstone(Base):
    """What remains of a purged measurement, so that a phone neither keeps nor recreates it."""

    __tablename__ = "measurement_tombstones"
    __table_args__ = (Index(None, "workspace_id", "sequence"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    workspace_id: Mapped[WorkspaceId]
    sequence: Mapped[int] = mapped_column(BigInteger)
