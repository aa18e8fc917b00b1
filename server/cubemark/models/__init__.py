"""Importing this package registers every table on `Base.metadata`."""

from cubemark.models import accounts, inspections, mail, media, workspaces

__all__ = ["accounts", "inspections", "mail", "media", "workspaces"]
