"""The row-by-row checks of reconciliation. Each compares two records of the same money that are written separately."""

from typing import Any, NamedTuple

from sqlalchemy import (
    CTE,
    ColumnElement,
    Executable,
    Select,
    SQLColumnExpression,
    case,
    func,
    literal,
    or_,
    select,
    union_all,
)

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


class Comparison(NamedTuple):
    """Two amounts that must be equal. Null counts as 0."""

    expected: SQLColumnExpression[int]
    actual: SQLColumnExpression[int]


def sum_amounts(amount: SQLColumnExpression[int], condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(amount).filter(condition), 0)


async def list_discrepancies(uow: UnitOfWork) -> list[Discrepancy]:
    return [
        Discrepancy(kind=kind, subject_id=subject_id, label=label, expected_amount=expected, actual_amount=actual)
        for query in (_build_wallet_check(), _build_order_checks(), _build_charge_check())
        for kind, subject_id, label, expected, actual in await uow.session.execute(query)
    ]


def _build_wallet_check() -> Executable:
    """A balance equals the sum of its transactions."""
    total = sum_amounts(case((IS_DEBIT, -WalletTxn.amount), else_=WalletTxn.amount), IS_DONE | IS_HOLD)
    ledger = select(WalletTxn.user_id, total.label("amount")).group_by(WalletTxn.user_id).subquery()
    users = select(User.id, User.name.label("label")).outerjoin(Wallet).outerjoin(ledger, ledger.c.user_id == User.id)
    return _select_mismatches(users, {DiscrepancyKind.WALLET_BALANCE: Comparison(ledger.c.amount, Wallet.balance)})


def _build_order_checks() -> Executable:
    """The transactions of an order add up to what its payment and its progress record."""
    ledger = (
        select(
            WalletTxn.order_id,
            sum_amounts(WalletTxn.amount, IS_DEBIT & IS_DONE).label("debits"),
            sum_amounts(WalletTxn.amount, IS_HOLD).label("holds"),
            sum_amounts(WalletTxn.amount, WalletTxn.type == TransactionType.EARNING).label("earnings"),
            sum_amounts(WalletTxn.amount, IS_COMPENSATION).label("compensation"),
        )
        .group_by(WalletTxn.order_id)
        .subquery()
    )
    charges = (
        select(Charge.order_id, func.sum(Charge.amount).label("amount"))
        .where(Charge.state == ChargeState.SUCCEEDED)
        .group_by(Charge.order_id)
        .subquery()
    )
    orders = (
        select(Order.id, Order.code.label("label"))
        .join(Payment)
        .outerjoin(ledger, ledger.c.order_id == Order.id)
        .outerjoin(charges, charges.c.order_id == Order.id)
    )
    paid_amount = case((Payment.paid_at.is_not(None), Order.total), else_=0)
    held_amount = case((Payment.state == PaymentState.PENDING, Payment.wallet_amount))
    comparisons = {
        DiscrepancyKind.ORDER_PAYMENT: Comparison(paid_amount - func.coalesce(charges.c.amount, 0), ledger.c.debits),
        DiscrepancyKind.ORDER_HOLD: Comparison(held_amount, ledger.c.holds),
        DiscrepancyKind.ORDER_EARNINGS: Comparison(ORDER_EARNINGS, ledger.c.earnings),
        DiscrepancyKind.ORDER_COMPENSATION: Comparison(ORDER_COMPENSATION, ledger.c.compensation),
    }
    return _select_mismatches(orders, comparisons)


def _build_charge_check() -> Executable:
    """A successful charge that paid for no order is credited to the wallet exactly once."""
    ledger = (
        select(WalletTxn.charge_id, func.sum(WalletTxn.amount).label("amount"))
        .where(WalletTxn.charge_id.is_not(None), WalletTxn.type == TransactionType.TOPUP, IS_DONE)
        .group_by(WalletTxn.charge_id)
        .subquery()
    )
    is_topup = (Charge.state == ChargeState.SUCCEEDED) & Charge.order_id.is_(None)
    expected = case((is_topup | (Charge.state == ChargeState.CREDITED), Charge.amount))
    charges = select(Charge.id, Charge.ref.label("label")).outerjoin(ledger, ledger.c.charge_id == Charge.id)
    return _select_mismatches(charges, {DiscrepancyKind.CHARGE_CREDIT: Comparison(expected, ledger.c.amount)})


def _select_mismatches(subjects: Query, comparisons: dict[DiscrepancyKind, Comparison]) -> Executable:
    """Apply all `comparisons` in one pass over `subjects`, which selects an `id` and a `label`."""
    conditions = []
    for kind, comparison in comparisons.items():
        expected, actual = func.coalesce(comparison.expected, 0), func.coalesce(comparison.actual, 0)
        subjects = subjects.add_columns(expected.label(f"expected_{kind}"), actual.label(f"actual_{kind}"))
        conditions.append(expected != actual)
    # Materialized to hide the limits from the planner, which would expect early matches and read whole tables by index.
    mismatches = subjects.where(or_(*conditions)).cte().prefix_with("MATERIALIZED")
    return union_all(*(_select_kind(mismatches, kind) for kind in comparisons))


def _select_kind(mismatches: CTE, kind: DiscrepancyKind) -> Query:
    expected, actual = mismatches.c[f"expected_{kind}"], mismatches.c[f"actual_{kind}"]
    return (
        select(literal(kind.value), mismatches.c.id, mismatches.c.label, expected, actual)
        .where(expected != actual)
        .limit(MAX_DISCREPANCIES_PER_KIND)
    )
