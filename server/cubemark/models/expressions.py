"""SQL expressions that several queries share."""

from datetime import datetime

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, func

# TO_SECONDS('1970-01-01')
UNIX_EPOCH_SECONDS = 62_167_219_200


def build_unix_seconds(column: SQLColumnExpression[datetime]) -> ColumnElement[int]:
    """Return the whole seconds since 1970. Unlike UNIX_TIMESTAMP(), it covers every year that a column can hold."""
    return func.to_seconds(column, type_=BigInteger) - UNIX_EPOCH_SECONDS
