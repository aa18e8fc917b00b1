"""Creates or drops the database of DATABASE_URL: `python -m dev.server.database create|drop`."""

import argparse
import os
import sys

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError

from cubemark.settings import SERVER_DIRECTORY

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/cubemark_dev"
ACCESS_DENIED_ERROR_CODES = (1044, 1045, 1698)


def get_database_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def describe_connection_error(url: URL, error: OperationalError) -> str:
    code, reason = error.orig.args[:2] if error.orig else (None, error)
    if code in ACCESS_DENIED_ERROR_CODES:
        return f"MySQL refused the login of {url}. Create a database user and set DATABASE_URL, as the README shows."
    return f"Cannot use the database at {url}. Start MySQL, or set DATABASE_URL to a running server. ({reason})"


def execute_on_server(url: URL, statement_template: str) -> None:
    """Run a statement whose `{}` is the database name, or exit with one line that names the fix."""
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        with engine.connect() as connection:
            connection.exec_driver_sql(statement_template.format(quoted_name))
    except OperationalError as error:
        sys.exit(describe_connection_error(url, error))


def create_database(url: URL) -> None:
    """Create the database if it is missing, and apply the migrations."""
    execute_on_server(url, "CREATE DATABASE IF NOT EXISTS {} CHARACTER SET utf8mb4")
    with create_engine(url, poolclass=NullPool).begin() as connection:
        config = Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"connection": connection})
        command.upgrade(config, "head")


def drop_database(url: URL) -> None:
    execute_on_server(url, "DROP DATABASE IF EXISTS {}")


if __name__ == "__main__":
    actions = {"create": create_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    actions[parser.parse_args().action](get_database_url())
