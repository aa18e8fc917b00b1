"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_

from cubemark.errors import InvalidInputError
from cubemark.limits import MAX_PAGE_SIZE
from cubemark.schemas import ApiModel

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")

DEFAULT_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 200


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


def encode_cursor(key: object) -> str:
    return urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor is not a nextCursor of this list.", "cursor") from error


def build_keyset_condition(
    sort_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[Any],
    key: tuple[object, object],
    *,
    descending: bool = True,
) -> ColumnElement[bool]:
    """Match the rows after `key`. MySQL cannot range-scan an index for the row comparison `(a, b) < (x, y)`."""
    sort_value, last_id = key
    if descending:
        return or_(sort_column < sort_value, and_(sort_column == sort_value, id_column < last_id))
    return or_(sort_column > sort_value, and_(sort_column == sort_value, id_column > last_id))


def split_page(rows: Sequence[RowT], limit: int, get_key: Callable[[RowT], object]) -> tuple[list[RowT], str | None]:
    """Split the result of a query for `limit + 1` rows into the page and the cursor of the next one."""
    page_rows = list(rows[:limit])
    next_cursor = encode_cursor(get_key(page_rows[-1])) if len(rows) > limit else None
    return page_rows, next_cursor
