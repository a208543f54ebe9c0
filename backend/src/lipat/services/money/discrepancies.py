"""The row-by-row checks of reconciliation. Each compares two records of the same money that are written separately."""

from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, func, select

from lipat.domain.payments import ChargeState, PaymentState
from lipat.domain.wallet import DEBIT_TYPES, TransactionState, TransactionType
from lipat.models.order import Order
from lipat.models.payment import Charge, Payment
from lipat.models.user import User
from lipat.models.wallet import Wallet, WalletTxn
from lipat.schemas.reconciliation import Discrepancy, DiscrepancyKind
from lipat.services.unit_of_work import UnitOfWork

MAX_DISCREPANCIES_PER_KIND = 100

IS_DONE = WalletTxn.state == TransactionState.DONE
IS_DEBIT = WalletTxn.type.in_(DEBIT_TYPES)
IS_HOLD = IS_DEBIT & (WalletTxn.state == TransactionState.PENDING)
IS_COMPENSATION = WalletTxn.type.in_([TransactionType.REFUND, TransactionType.CLAIM_PAYOUT])

# Derived from the order's progress and not from the ledger, so that a missing or repeated earning shows.
LEG_PAY = Order.delivery_fee // 2
PICKUP_EARNINGS = case((Order.pickup_courier_id.is_not(None), LEG_PAY), else_=0)
DELIVERY_EARNINGS = case((Order.delivered_at.is_not(None), LEG_PAY + Order.subtotal), else_=0)
ORDER_EARNINGS = PICKUP_EARNINGS + DELIVERY_EARNINGS
ORDER_COMPENSATION = Payment.refunded_amount + Payment.claim_payout_amount

Query = Select[*tuple[Any, ...]]


def sum_amounts(amount: SQLColumnExpression[int], condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(amount).filter(condition), 0)


async def list_discrepancies(uow: UnitOfWork) -> list[Discrepancy]:
    queries = {
        DiscrepancyKind.WALLET_BALANCE: _build_wallet_check(),
        DiscrepancyKind.ORDER_PAYMENT: _build_payment_check(),
        DiscrepancyKind.ORDER_HOLD: _build_order_check(
            case((Payment.state == PaymentState.PENDING, Payment.wallet_amount)), IS_HOLD
        ),
        DiscrepancyKind.ORDER_EARNINGS: _build_order_check(ORDER_EARNINGS, WalletTxn.type == TransactionType.EARNING),
        DiscrepancyKind.ORDER_COMPENSATION: _build_order_check(ORDER_COMPENSATION, IS_COMPENSATION),
        DiscrepancyKind.CHARGE_CREDIT: _build_charge_check(),
    }
    return [
        Discrepancy(kind=kind, subject_id=subject_id, label=label, expected_amount=expected, actual_amount=actual)
        for kind, query in queries.items()
        for subject_id, label, expected, actual in await uow.session.execute(query)
    ]


def _build_wallet_check() -> Query:
    """A balance equals the sum of its transactions."""
    total = sum_amounts(case((IS_DEBIT, -WalletTxn.amount), else_=WalletTxn.amount), IS_DONE | IS_HOLD)
    ledger = select(WalletTxn.user_id, total.label("amount")).group_by(WalletTxn.user_id).subquery()
    users = select(User.id, User.name).outerjoin(Wallet).outerjoin(ledger, ledger.c.user_id == User.id)
    return _select_mismatches(users, ledger.c.amount, Wallet.balance)


def _build_payment_check() -> Query:
    """The debits of a paid order cover what its charges leave of the total, and an unpaid order has neither."""
    charges = (
        select(Charge.order_id, func.sum(Charge.amount).label("amount"))
        .where(Charge.state == ChargeState.SUCCEEDED)
        .group_by(Charge.order_id)
        .subquery()
    )
    expected = case((Payment.paid_at.is_not(None), Order.total), else_=0) - func.coalesce(charges.c.amount, 0)
    return _build_order_check(expected, IS_DEBIT & IS_DONE).outerjoin(charges, charges.c.order_id == Order.id)


def _build_order_check(expected: SQLColumnExpression[int], condition: ColumnElement[bool]) -> Query:
    """The transactions of an order that meet `condition` add up to `expected`."""
    ledger = (
        select(WalletTxn.order_id, func.sum(WalletTxn.amount).label("amount"))
        .where(condition)
        .group_by(WalletTxn.order_id)
        .subquery()
    )
    orders = select(Order.id, Order.code).join(Payment).outerjoin(ledger, ledger.c.order_id == Order.id)
    return _select_mismatches(orders, expected, ledger.c.amount)


def _build_charge_check() -> Query:
    """A successful charge that paid for no order is credited to the wallet exactly once."""
    ledger = (
        select(WalletTxn.charge_id, func.sum(WalletTxn.amount).label("amount"))
        .where(WalletTxn.type == TransactionType.TOPUP, IS_DONE)
        .group_by(WalletTxn.charge_id)
        .subquery()
    )
    is_topup = (Charge.state == ChargeState.SUCCEEDED) & Charge.order_id.is_(None)
    expected = case((is_topup | (Charge.state == ChargeState.CREDITED), Charge.amount))
    charges = select(Charge.id, Charge.ref).outerjoin(ledger, ledger.c.charge_id == Charge.id)
    return _select_mismatches(charges, expected, ledger.c.amount)


def _select_mismatches(subjects: Query, expected: SQLColumnExpression[int], actual: SQLColumnExpression[int]) -> Query:
    expected, actual = func.coalesce(expected, 0), func.coalesce(actual, 0)
    return subjects.add_columns(expected, actual).where(expected != actual).limit(MAX_DISCREPANCIES_PER_KIND)
