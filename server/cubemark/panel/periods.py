"""Ranges of local days, and grouping by local day without MySQL's time zone tables."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Integer, Label, SQLColumnExpression, func

from cubemark.clock import get_utc_now
from cubemark.errors import InvalidInputError
from cubemark.models.expressions import build_unix_seconds
from cubemark.panel.schemas import PeriodQuery
from cubemark.workspaces.dates import check_date_order, get_day_start

DEFAULT_DAY_COUNT = 30
MAX_DAY_COUNT = 366


@dataclass(frozen=True)
class Period:
    from_date: date
    to_date: date

    @property
    def day_count(self) -> int:
        return (self.to_date - self.from_date).days + 1

    def list_days(self) -> list[date]:
        return [self.from_date + timedelta(days=offset) for offset in range(self.day_count)]

    def include_previous_period(self) -> "Period":
        return Period(self.from_date - timedelta(days=self.day_count), self.to_date)


def resolve_period(query: PeriodQuery, time_zone: str) -> Period:
    to_date = query.to_date or get_utc_now().astimezone(ZoneInfo(time_zone)).date()
    period = Period(query.from_date or to_date - timedelta(days=DEFAULT_DAY_COUNT - 1), to_date)
    check_date_order(period.from_date, period.to_date)
    if period.day_count > MAX_DAY_COUNT:
        raise InvalidInputError("date_range_too_long", f"A period can have at most {MAX_DAY_COUNT} days.", "fromDate")
    return period


def build_day_index(column: SQLColumnExpression[datetime], period: Period, time_zone: str) -> Label[int]:
    """Return the zero-based index of the local day that contains `column`, for values inside `period`.

    INTERVAL() does a binary search among the same day starts that the date filters use.
    """
    day_starts = [int(get_day_start(day, time_zone).timestamp()) for day in period.list_days()]
    return (func.interval(build_unix_seconds(column), *day_starts, type_=Integer) - 1).label("day_index")
