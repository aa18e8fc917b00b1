"""Conversion of a workspace's local days to half-open UTC ranges."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression

from cubemark.errors import InvalidInputError


def get_day_start(day: date, time_zone: str) -> datetime:
    """Return the first instant of `day` in `time_zone`, as UTC."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def check_date_order(from_date: date | None, to_date: date | None) -> None:
    if from_date and to_date and from_date > to_date:
        raise InvalidInputError("invalid_date_range", "fromDate must not be after toDate.", "fromDate")


def build_date_conditions(
    column: SQLColumnExpression[datetime], time_zone: str, from_date: date | None, to_date: date | None
) -> list[ColumnElement[bool]]:
    """Restrict `column` to the local days from `from_date` to `to_date`, both inclusive and both optional."""
    check_date_order(from_date, to_date)
    conditions = []
    if from_date:
        conditions.append(column >= get_day_start(from_date, time_zone))
    if to_date:
        conditions.append(column < get_day_start(to_date + timedelta(days=1), time_zone))
    return conditions
