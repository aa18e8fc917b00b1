"""Importing this package registers every table on `Base.metadata`."""

from cubemark.models import accounts, activity, exports, inspections, mail, measurements, media, workspaces

__all__ = ["accounts", "activity", "exports", "inspections", "mail", "measurements", "media", "workspaces"]
