from datetime import date, datetime
from uuid import UUID

from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.earnings import EarningsPeriod
from lipat.domain.orders.states import Leg
from lipat.domain.payments import FailureReason
from lipat.domain.users import Role
from lipat.domain.wallet import TransactionMethod, TransactionState, TransactionType
from lipat.schemas.base import Schema


class WalletResponse(Schema):
    balance: int
    """What the user can spend or withdraw."""
    held_amount: int
    """Pending payments and withdrawals, which are already deducted from `balance`."""


class Bank(Schema):
    code: str
    name: str


class WalletConfigResponse(Schema):
    min_topup_amount: int
    max_topup_amount: int
    topup_banks: list[Bank]
    """The banks at which the platform has an account."""
    withdrawal_banks: list[Bank]


class TransactionOrder(Schema):
    id: UUID
    code: str
    shop_name: str
    service_kind: ServiceKind
    is_express: bool
    unit: ServiceUnit
    quantity: float
    """Kilograms or items."""


class TransactionResponse(Schema):
    id: UUID
    user_id: UUID
    type: TransactionType
    amount: int
    signed_amount: int
    """`amount`, negated for a payment or a withdrawal."""
    method: TransactionMethod
    state: TransactionState
    reference: str
    order: TransactionOrder | None
    leg: Leg | None
    """The leg that a courier's earning pays for, if it is recorded."""
    complaint_id: UUID | None
    bank_code: str | None
    bank_name: str | None
    account_number: str | None
    """The destination of a bank transfer: the platform's account for a top-up, the user's for a withdrawal."""
    account_holder: str | None
    receipt_photo_url: str | None
    checkout_url: str | None
    """Where the customer completes a pending external top-up. Absolute, or relative to the API."""
    is_late_credit: bool
    """Whether this top-up is money that arrived after its transfer or charge had ended."""
    original_transaction_id: UUID | None
    failure_reason: FailureReason | None
    note: str | None
    expires_at: datetime | None
    settled_at: datetime | None
    created_at: datetime


class TransactionOwner(Schema):
    id: UUID
    role: Role
    name: str
    phone: str | None


class OperatorTransactionResponse(TransactionResponse):
    user: TransactionOwner
    can_credit_late: bool
    """Whether this is a rejected bank transfer that has not been credited since."""


class EarningsBucket(Schema):
    start_date: date
    amount: int


class EarningsResponse(Schema):
    period: EarningsPeriod
    start_date: date
    end_date: date
    total: int
    order_count: int
    buckets: list[EarningsBucket]
    """One for each day, or each month of a year, in the region's time zone. Oldest first."""
