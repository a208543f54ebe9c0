from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lipat.domain.audit import AuditAction
from lipat.schemas.base import Schema
from lipat.schemas.pagination import PageRequest

MAX_SUMMARY_DAYS = 90

CalendarDate = Annotated[date, Field(gt=date(2000, 1, 1), lt=date(2200, 1, 1))]


class SummaryRequest(Schema):
    day_count: Annotated[int, Field(ge=1, le=MAX_SUMMARY_DAYS)] = 7
    """The length of the period, which ends today."""


class DailyTotals(Schema):
    booking_date: date
    order_count: int
    revenue: int
    """What customers paid for the day's orders, less refunds."""


class Rate(Schema):
    success_count: int
    total_count: int
    percent: int | None
    """Null when `totalCount` is 0."""


class SummaryResponse(Schema):
    start_date: date
    end_date: date
    order_count: int
    revenue: int
    days: list[DailyTotals]
    """Every day of the period in the region's time zone, oldest first."""
    acceptance_rate: Rate
    """Accepted orders among those that were accepted, declined or left unanswered."""
    on_time_rate: Rate
    """Orders that met their ready time, among those that are ready or past it."""


class ExportRequest(Schema):
    """Both dates are inclusive and in the region's time zone."""

    start_date: CalendarDate
    end_date: CalendarDate


class AuditLogRequest(PageRequest):
    action: list[AuditAction] = Field(default_factory=list)


class AuditEntryResponse(Schema):
    id: UUID
    action: AuditAction
    operator_name: str
    user_id: UUID | None
    user_name: str | None
    order_id: UUID | None
    order_code: str | None
    amount: int | None
    note: str | None
    created_at: datetime
