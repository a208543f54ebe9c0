"""Complaints, insurance claims and problem reports. Operators see all three as cases."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import NamedTuple

MAX_COMPLAINT_PHOTOS = 5
CLAIM_PERIOD = timedelta(hours=72)


class ComplaintKind(StrEnum):
    COMPLAINT = "complaint"
    CLAIM = "claim"
    PROBLEM_REPORT = "problem_report"


class ComplaintCategory(StrEnum):
    DAMAGE = "damage"
    LOSS = "loss"
    LATE = "late"
    PRICE = "price"
    OTHER = "other"


class ComplaintStatus(StrEnum):
    OPEN = "open"
    IN_REVIEW = "in_review"
    RESOLVED = "resolved"
    REJECTED = "rejected"


REVIEW_PERIOD_BY_KIND = {
    # A partner or courier usually reports while the order waits for the answer.
    ComplaintKind.PROBLEM_REPORT: timedelta(hours=2),
    ComplaintKind.CLAIM: timedelta(hours=4),
    ComplaintKind.COMPLAINT: timedelta(hours=24),
}


class ClaimState(NamedTuple):
    """The facts about an order on which a claim depends."""

    insured: bool
    remaining_payout: int
    paid_at: datetime | None
    delivered_at: datetime | None
    closed_at: datetime | None

    @property
    def deadline(self) -> datetime | None:
        """The last moment for a claim, or None while the order is under way."""
        period_start = self.delivered_at or self.closed_at
        return period_start + CLAIM_PERIOD if period_start else None


def check_claim(state: ClaimState, category: ComplaintCategory, now: datetime) -> str | None:
    """Return the error code that refuses a claim of `category`, or None to allow it."""
    if not state.insured:
        return "claim_not_insured"
    if state.paid_at is None:
        return "claim_not_paid"
    if state.deadline is not None and now > state.deadline:
        return "claim_period_ended"
    if state.remaining_payout == 0:
        return "claim_limit_reached"
    if category not in (ComplaintCategory.DAMAGE, ComplaintCategory.LOSS):
        return "claim_category_not_covered"
    if category is ComplaintCategory.DAMAGE and state.delivered_at is None:
        return "claim_not_delivered"
    return None
