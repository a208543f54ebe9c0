"""Weekly opening hours and the pickup slots inside them. Every datetime here is in the region's time zone."""

from collections.abc import Iterator, Sequence
from datetime import datetime, time, timedelta
from functools import cache
from typing import NamedTuple

from typing_extensions import TypedDict

SLOT_DURATION = timedelta(hours=1)
CLOSING_MARGIN = timedelta(hours=1)
MIN_OPEN_DURATION = SLOT_DURATION + CLOSING_MARGIN
MIN_BOOKING_LEAD = timedelta(minutes=30)
MAX_BOOKING_LEAD = timedelta(days=7)
ONE_DAY = timedelta(days=1)


class OpeningDay(TypedDict):
    """The hours of one weekday (0 is Monday) as `HH:MM`. A weekday without an entry is closed.

    When `closes` is not after `opens` it falls on the next day, so `00:00` to `00:00` is the whole day.
    """

    weekday: int
    opens: str
    closes: str


class OpenInterval(NamedTuple):
    start: datetime
    end: datetime


class OpeningStatus(NamedTuple):
    is_within_hours: bool
    changes_at: datetime | None
    """When the shop next closes or opens; None when it is always open or never."""


class Slot(NamedTuple):
    start: datetime
    is_available: bool


def get_opening_status(hours: Sequence[OpeningDay], now: datetime) -> OpeningStatus:
    for start, end in _iterate_open_intervals(hours, now):
        if now < start:
            return OpeningStatus(False, start)
        if now < end:
            is_always_open = end - start > timedelta(weeks=1)
            return OpeningStatus(True, None if is_always_open else end)
    return OpeningStatus(False, None)


def list_slots(hours: Sequence[OpeningDay], now: datetime) -> list[Slot]:
    """Return the slots of the booking period. One that is under way or starts too soon is listed as unavailable."""
    return list(_iterate_slots(hours, now))


def find_earliest_slot(hours: Sequence[OpeningDay], now: datetime) -> datetime | None:
    return next((slot.start for slot in _iterate_slots(hours, now) if slot.is_available), None)


def measure_open_duration(day: OpeningDay) -> timedelta:
    duration = _parse_time_of_day(day["closes"]) - _parse_time_of_day(day["opens"])
    return duration if day["closes"] > day["opens"] else duration + ONE_DAY


def _iterate_slots(hours: Sequence[OpeningDay], now: datetime) -> Iterator[Slot]:
    for interval in _iterate_open_intervals(hours, now):
        start = interval.start
        while start + MIN_OPEN_DURATION <= interval.end and start <= now + MAX_BOOKING_LEAD:
            if start + SLOT_DURATION > now:
                yield Slot(start, is_available=start >= now + MIN_BOOKING_LEAD)
            start += SLOT_DURATION


def _iterate_open_intervals(hours: Sequence[OpeningDay], now: datetime) -> Iterator[OpenInterval]:
    """Yield the merged intervals from yesterday, which may run overnight, until past the booking period."""
    hours_by_weekday = {day["weekday"]: day for day in hours}
    today = datetime.combine(now, time.min, now.tzinfo)
    interval = None
    for day_offset in range(-1, MAX_BOOKING_LEAD.days + 2):
        midnight = today + day_offset * ONE_DAY
        day = hours_by_weekday.get(midnight.weekday())
        if day is None:
            continue
        start = midnight + _parse_time_of_day(day["opens"])
        end = start + measure_open_duration(day)
        if interval and start <= interval.end:
            start, end = interval.start, max(interval.end, end)
        elif interval:
            yield interval
        interval = OpenInterval(start, end)
    if interval:
        yield interval


@cache
def _parse_time_of_day(text: str) -> timedelta:
    parsed = time.fromisoformat(text)
    return timedelta(hours=parsed.hour, minutes=parsed.minute)
