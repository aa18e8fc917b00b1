from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BINARY, JSON
from sqlalchemy.orm import Mapped, mapped_column

from cubemark.models.base import Base


class ExportDownload(Base):
    """A requested export that has not been downloaded yet. The download checks the user's membership again."""

    __tablename__ = "export_downloads"

    token_digest: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    user_id: Mapped[UUID]
    request: Mapped[dict[str, Any]] = mapped_column(JSON)
    expires_at: Mapped[datetime] = mapped_column(index=True)
