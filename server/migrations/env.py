"""Alembic's entry point. It migrates the caller's connection if one is passed, and DATABASE_URL otherwise."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

from cubemark.database import create_database_engine
from cubemark.models.base import Base, BinaryUuid, UtcDateTime
from cubemark.settings import DatabaseSettings


def render_item(item_type: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render custom column types as their SQL types, so that revisions do not import application code."""
    if isinstance(item, BinaryUuid):
        return "sa.BINARY(length=16)"
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings()).begin() as default_connection:
        run_migrations(default_connection)
