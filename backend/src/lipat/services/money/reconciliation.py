"""Checks that every rupiah received is accounted for."""

import asyncio

from sqlalchemy import ColumnElement, FromClause, join, select, true

from lipat.domain.payments import ChargeState
from lipat.domain.wallet import TransactionType
from lipat.models.base import Base
from lipat.models.order import Order
from lipat.models.payment import Charge, Payment
from lipat.models.wallet import Wallet, WalletTxn
from lipat.schemas.reconciliation import ReconciliationReport
from lipat.services.money.discrepancies import (
    IS_DONE,
    IS_HOLD,
    ORDER_COMPENSATION,
    ORDER_EARNINGS,
    list_discrepancies,
    sum_amounts,
)
from lipat.services.money.transfers import IS_BANK_TRANSFER
from lipat.services.unit_of_work import UnitOfWork

# A run holds a connection while it reads the whole ledger, so concurrent runs would exhaust the pool.
RECONCILIATION_LOCK = asyncio.Lock()


async def reconcile_money(uow: UnitOfWork) -> ReconciliationReport:
    """Commit `uow`, then read one snapshot, so that concurrent payments cause no false difference."""
    await uow.commit_changes()
    async with RECONCILIATION_LOCK:
        await uow.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        report = await _build_report(uow)
        await uow.commit_changes()
    return report


async def _build_report(uow: UnitOfWork) -> ReconciliationReport:
    is_charged = Charge.state.in_([ChargeState.SUCCEEDED, ChargeState.CREDITED])
    [charged] = await _fetch_totals(uow, Charge, sum_amounts(Charge.amount, is_charged))
    [balances] = await _fetch_totals(uow, Wallet, sum_amounts(Wallet.balance, true()))
    transferred, holds, payouts = await _fetch_totals(
        uow,
        WalletTxn,
        sum_amounts(WalletTxn.amount, IS_DONE & IS_BANK_TRANSFER & (WalletTxn.type == TransactionType.TOPUP)),
        sum_amounts(WalletTxn.amount, IS_HOLD),
        sum_amounts(WalletTxn.amount, IS_DONE & (WalletTxn.type == TransactionType.WITHDRAWAL)),
    )
    is_paid = Payment.paid_at.is_not(None)
    is_open = Order.delivered_at.is_(None) & Order.closed_at.is_(None)
    undelivered_orders, margin, compensation = await _fetch_totals(
        uow,
        join(Order, Payment),
        sum_amounts(Order.total - ORDER_EARNINGS, is_paid & is_open),
        sum_amounts(Order.total - ORDER_EARNINGS, is_paid & ~is_open),
        sum_amounts(ORDER_COMPENSATION, is_paid),
    )
    discrepancies = await list_discrepancies(uow)

    received = charged + transferred
    platform_income = margin - compensation
    difference = received - (balances + holds + undelivered_orders + payouts + platform_income)
    return ReconciliationReport(
        received=received,
        balances=balances,
        holds=holds,
        undelivered_orders=undelivered_orders,
        payouts=payouts,
        platform_income=platform_income,
        difference=difference,
        discrepancies=discrepancies,
        is_balanced=difference == 0 and not discrepancies,
    )


async def _fetch_totals(uow: UnitOfWork, source: type[Base] | FromClause, *totals: ColumnElement[int]) -> list[int]:
    result = await uow.session.execute(select(*totals).select_from(source))
    return [int(total) for total in result.one()]
