from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from lipat.domain.opening_hours import Slot, find_earliest_slot, get_opening_status, list_slots

MONDAY = datetime(2080, 1, 1, tzinfo=ZoneInfo("Asia/Jakarta"))
MONDAY_OVERNIGHT = [{"weekday": 0, "opens": "18:00", "closes": "02:00"}]
MONDAY_MORNING = [{"weekday": 0, "opens": "08:00", "closes": "12:00"}]
ALWAYS_OPEN = [{"weekday": weekday, "opens": "00:00", "closes": "00:00"} for weekday in range(7)]


def get_time(**offset_from_monday):
    return MONDAY + timedelta(**offset_from_monday)


@pytest.mark.parametrize(("days", "hours", "expected"), [(0, 1, False), (0, 23, True), (1, 1, True), (1, 2, False)])
def test_overnight_hours_end_on_the_next_day(days, hours, expected):
    assert get_opening_status(MONDAY_OVERNIGHT, get_time(days=days, hours=hours)).is_within_hours is expected


def test_sunday_overnight_hours_continue_into_monday():
    hours = [{"weekday": 6, "opens": "18:00", "closes": "02:00"}]

    assert get_opening_status(hours, get_time(hours=1)) == (True, get_time(hours=2))


def test_an_always_open_shop_is_open_just_before_midnight_and_never_closes():
    assert get_opening_status(ALWAYS_OPEN, get_time(hours=23, minutes=59, seconds=30)) == (True, None)


def test_a_closed_shop_reports_its_next_opening():
    assert get_opening_status(MONDAY_MORNING, get_time(hours=12)) == (False, get_time(days=7, hours=8))


def test_consecutive_whole_days_close_at_the_end_of_the_last():
    assert get_opening_status(ALWAYS_OPEN[:3], get_time(hours=9)) == (True, get_time(days=3))


def test_a_shop_with_no_open_day_has_no_slots():
    assert list_slots([], MONDAY) == []


def test_the_last_slot_ends_an_hour_before_closing():
    assert list_slots(MONDAY_MORNING, MONDAY) == [Slot(get_time(hours=hour), True) for hour in (8, 9, 10)]


def test_overnight_slots_continue_past_midnight():
    assert list_slots(MONDAY_OVERNIGHT, MONDAY)[-1].start == get_time(days=1)


@pytest.mark.parametrize(("minutes", "expected_hour"), [(30, 9), (31, 10)])
def test_the_earliest_slot_starts_at_least_30_minutes_ahead(minutes, expected_hour):
    assert find_earliest_slot(MONDAY_MORNING, get_time(hours=8, minutes=minutes)) == get_time(hours=expected_hour)


def test_slots_start_at_most_7_days_ahead():
    assert list_slots(ALWAYS_OPEN, get_time(hours=23, minutes=30))[-1].start == get_time(days=7, hours=23)
