from enum import StrEnum


class AuditAction(StrEnum):
    TOPUP_APPROVED = "topup_approved"
    TOPUP_REJECTED = "topup_rejected"
    LATE_TOPUP_CREDITED = "late_topup_credited"
    WITHDRAWAL_APPROVED = "withdrawal_approved"
    WITHDRAWAL_REJECTED = "withdrawal_rejected"
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    CASE_OPENED = "case_opened"
    CASE_APPROVED = "case_approved"
    CASE_REJECTED = "case_rejected"
    CHAT_READ = "chat_read"
    COURIER_ASSIGNED = "courier_assigned"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_CLOSED = "order_closed"
    ORDER_REFUNDED = "order_refunded"
    REVIEW_HIDDEN = "review_hidden"
    USER_SUSPENDED = "user_suspended"
    USER_REINSTATED = "user_reinstated"
    RESET_CODE_ISSUED = "reset_code_issued"
    TRANSACTIONS_EXPORTED = "transactions_exported"
