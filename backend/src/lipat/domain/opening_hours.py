"""Weekly opening hours and the pickup slots inside them. Every datetime here is in the region's time zone."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta
from typing import NamedTuple

from typing_extensions import TypedDict

SLOT_DURATION = timedelta(hours=1)
CLOSING_MARGIN = timedelta(hours=1)
MIN_BOOKING_LEAD = timedelta(minutes=30)
MAX_BOOKING_LEAD = timedelta(days=7)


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
    for start, end in _list_open_intervals(hours, now):
        if now < start:
            return OpeningStatus(False, start)
        if now < end:
            is_always_open = end - start > timedelta(weeks=1)
            return OpeningStatus(True, None if is_always_open else end)
    return OpeningStatus(False, None)


def list_slots(hours: Sequence[OpeningDay], now: datetime) -> list[Slot]:
    """Return the slots of the booking period. One that is under way or starts too soon is listed as unavailable."""
    slots = []
    for interval in _list_open_intervals(hours, now):
        start = interval.start
        while start + SLOT_DURATION + CLOSING_MARGIN <= interval.end and start <= now + MAX_BOOKING_LEAD:
            if start + SLOT_DURATION > now:
                slots.append(Slot(start, is_available=start >= now + MIN_BOOKING_LEAD))
            start += SLOT_DURATION
    return slots


def _list_open_intervals(hours: Sequence[OpeningDay], now: datetime) -> list[OpenInterval]:
    """Return the merged intervals from yesterday, which may run overnight, until past the booking period."""
    hours_by_weekday = {day["weekday"]: day for day in hours}
    intervals: list[OpenInterval] = []
    for day_offset in range(-1, MAX_BOOKING_LEAD.days + 2):
        date = now.date() + timedelta(days=day_offset)
        day = hours_by_weekday.get(date.weekday())
        if day is None:
            continue
        start = datetime.combine(date, time.fromisoformat(day["opens"]), now.tzinfo)
        end = datetime.combine(date, time.fromisoformat(day["closes"]), now.tzinfo)
        if end <= start:
            end += timedelta(days=1)
        if intervals and start <= intervals[-1].end:
            intervals[-1] = OpenInterval(intervals[-1].start, max(intervals[-1].end, end))
        else:
            intervals.append(OpenInterval(start, end))
    return intervals
