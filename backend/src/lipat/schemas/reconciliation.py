from enum import StrEnum
from uuid import UUID

from lipat.schemas.base import Schema


class DiscrepancyKind(StrEnum):
    WALLET_BALANCE = "wallet_balance"
    ORDER_HOLD = "order_hold"
    ORDER_PAYMENT = "order_payment"
    ORDER_EARNINGS = "order_earnings"
    ORDER_COMPENSATION = "order_compensation"
    CHARGE_CREDIT = "charge_credit"


class Discrepancy(Schema):
    kind: DiscrepancyKind
    subject_id: UUID
    """The id of the wallet's user, the order or the charge."""
    label: str
    """The user's name, the order's code or the charge's reference."""
    expected_amount: int
    actual_amount: int


class ReconciliationReport(Schema):
    received: int
    """Successful gateway charges and confirmed bank transfers."""
    balances: int
    holds: int
    undelivered_orders: int
    """What was paid for open orders, less the courier pay that they have released."""
    payouts: int
    """Completed withdrawals."""
    platform_income: int
    """What finished orders left after earnings, less refunds and claim payouts. Can be negative."""
    difference: int
    """`received` less the five amounts above."""
    discrepancies: list[Discrepancy]
    is_balanced: bool
