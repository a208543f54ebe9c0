from enum import StrEnum


class QueueKind(StrEnum):
    COMPLAINT = "complaint"
    CLAIM = "claim"
    TOPUP = "topup"
    WITHDRAWAL = "withdrawal"
    APPLICATION = "application"
    PROBLEM_REPORT = "problem_report"
    OVERDUE_ORDER = "overdue_order"


class QueueOutcome(StrEnum):
    APPROVED = "approved"
    REJECTED = "rejected"
    RESOLVED = "resolved"
    EXPIRED = "expired"
