from datetime import date, timedelta
from enum import StrEnum


class EarningsPeriod(StrEnum):
    """The last 7 days, the last 30 days, or the calendar year."""

    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


def list_bucket_dates(period: EarningsPeriod, today: date) -> list[date]:
    """Return the first date of each chart bucket, oldest first: months for a year, otherwise days."""
    if period is EarningsPeriod.YEAR:
        return [date(today.year, month, 1) for month in range(1, 13)]
    day_count = 7 if period is EarningsPeriod.WEEK else 30
    return [today - timedelta(days=offset) for offset in reversed(range(day_count))]
