from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from lipat.domain.opening_hours import MIN_OPEN_DURATION, OpeningDay, measure_open_duration
from lipat.schemas.base import Schema
from lipat.schemas.fields import InvalidFieldError

TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class DailyHours(Schema):
    """When `closes` is not after `opens` it falls on the next day, so `00:00` to `00:00` is the whole day."""

    weekday: Annotated[int, Field(strict=True, ge=0, le=6)]
    """0 is Monday. A weekday without an entry is closed."""
    opens: TimeOfDay
    closes: TimeOfDay

    def to_opening_day(self) -> OpeningDay:
        return OpeningDay(weekday=self.weekday, opens=self.opens, closes=self.closes)


def check_weekly_hours(days: list[DailyHours]) -> list[DailyHours]:
    if len({day.weekday for day in days}) < len(days):
        raise InvalidFieldError("hours_weekday_repeated")
    if any(measure_open_duration(day.to_opening_day()) < MIN_OPEN_DURATION for day in days):
        raise InvalidFieldError("hours_too_short")
    return sorted(days, key=lambda day: day.weekday)


WeeklyHours = Annotated[list[DailyHours], Field(max_length=7), AfterValidator(check_weekly_hours)]


class OpeningStatusResponse(Schema):
    is_within_hours: bool
    changes_at: datetime | None
    """When the shop next closes or opens; null when it is always open or never."""


class SlotResponse(Schema):
    slot_start: datetime
    slot_end: datetime
    is_available: bool
