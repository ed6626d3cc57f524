"""Calendar periods and their buckets, in the seller's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from dateutil.relativedelta import SU, relativedelta


class Period(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


PERIOD_LENGTHS = {
    Period.DAY: relativedelta(days=1),
    Period.WEEK: relativedelta(weeks=1),
    Period.MONTH: relativedelta(months=1),
    Period.YEAR: relativedelta(years=1),
}
_START_OFFSETS = {
    Period.DAY: relativedelta(),
    Period.WEEK: relativedelta(weekday=SU(-1)),
    Period.MONTH: relativedelta(day=1),
    Period.YEAR: relativedelta(month=1, day=1),
}


def get_period_start(period: Period, contained_date: date) -> date:
    return contained_date + _START_OFFSETS[period]


def get_day_start(local_date: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(local_date, time.min, time_zone).astimezone(UTC)


def list_bucket_starts(period: Period, start_date: date, time_zone: ZoneInfo) -> list[datetime]:
    """Return when each bucket starts: a day's hours, a year's months, and otherwise days."""
    end_date = start_date + PERIOD_LENGTHS[period]
    if period is Period.YEAR:
        dates = [start_date.replace(month=month) for month in range(1, 13)]
    elif period is Period.DAY:
        # Counted in UTC, because a daylight-saving change gives a day 23 or 25 hours.
        start, end = get_day_start(start_date, time_zone), get_day_start(end_date, time_zone)
        hour_starts = (start + timedelta(hours=hour) for hour in range(26))
        return [hour_start for hour_start in hour_starts if hour_start < end]
    else:
        dates = [start_date + timedelta(days=day) for day in range((end_date - start_date).days)]
    return [get_day_start(bucket_date, time_zone) for bucket_date in dates]


def get_comparison_end(
    period: Period, start_date: date, now: datetime, time_zone: ZoneInfo
) -> datetime:
    """Return the end of the part of the previous period that this one is compared with.

    A period in progress is compared with the same elapsed wall-clock time of the previous one.
    """
    start = datetime.combine(start_date, time.min, time_zone)
    local_now = now.astimezone(time_zone)
    if not start <= local_now < start + PERIOD_LENGTHS[period]:
        return start.astimezone(UTC)
    return min(start, start - PERIOD_LENGTHS[period] + (local_now - start)).astimezone(UTC)
