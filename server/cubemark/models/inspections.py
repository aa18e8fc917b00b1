from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, SmallInteger, String, Text
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cubemark.limits import MAX_REFERENCE_LENGTH
from cubemark.models.accounts import User
from cubemark.models.base import TABLE_OPTIONS, Base
from cubemark.models.workspaces import Branch


class DamageType(StrEnum):
    CRUSHED = "crushed"
    TORN = "torn"
    WET = "wet"
    PUNCTURED = "punctured"
    MISSING = "missing"
    OTHER = "other"


class Severity(StrEnum):
    MINOR = "minor"
    MODERATE = "moderate"
    SEVERE = "severe"


class ResponsibleParty(StrEnum):
    CARRIER = "carrier"
    SHIPPER = "shipper"
    WAREHOUSE = "warehouse"
    CONSIGNEE = "consignee"
    UNKNOWN = "unknown"


class Inspection(Base):
    """A submitted report. Drafts exist only on the phone."""

    __tablename__ = "inspections"
    __table_args__ = (
        Index(None, "workspace_id", "submitted_at", "id"),
        Index(None, "workspace_id", "sequence"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    sequence: Mapped[int] = mapped_column(BigInteger)
    # No foreign key: deleting a measurement keeps its row, so the service clears the link.
    measurement_id: Mapped[UUID | None] = mapped_column(index=True)
    measurement_summary: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id", ondelete="SET NULL"), index=True)
    # No foreign key: InnoDB limits cascades to 15 levels, which a chain of corrections could exceed.
    corrects_inspection_id: Mapped[UUID | None] = mapped_column(index=True)
    shipment_ref: Mapped[str] = mapped_column(String(MAX_REFERENCE_LENGTH))
    notes: Mapped[str | None] = mapped_column(Text)
    search_text: Mapped[bytes] = mapped_column(MEDIUMBLOB, deferred=True)
    # Distinguishes a replay of the request from an attempt to change the report.
    content_sha256: Mapped[str] = mapped_column(String(64))
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]
    submitted_at: Mapped[datetime]
    received_at: Mapped[datetime]

    items: Mapped[list["DamageItem"]] = relationship(order_by="DamageItem.position", passive_deletes=True)
    branch: Mapped[Branch | None] = relationship()
    creator: Mapped[User | None] = relationship()


class DamageItem(Base):
    __tablename__ = "damage_items"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The id in the API. It is not unique: a correction may repeat the items of the report that it corrects.
    client_id: Mapped[UUID]
    inspection_id: Mapped[UUID] = mapped_column(ForeignKey("inspections.id", ondelete="CASCADE"), index=True)
    position: Mapped[int] = mapped_column(SmallInteger)
    type: Mapped[DamageType]
    severity: Mapped[Severity]
    responsible_party: Mapped[ResponsibleParty]
    notes: Mapped[str | None] = mapped_column(Text)
