import asyncio

import pytest
from sqlalchemy import delete, update

from lipat.models.payment import Charge
from lipat.models.wallet import Wallet, WalletTxn
from lipat.services.money import discrepancies, reconciliation
from tests.support.client import read_json
from tests.support.wallets import issue_refund, post_payment, post_topup, post_withdrawal, run_reconciliation


async def execute_statement(runtime, statement):
    async with runtime.begin_work() as uow:
        await uow.session.execute(statement)


async def test_report_accounts_for_every_rupiah_received(runtime, customer, partner, operator, orders):
    delivered_order = await orders.create_order("delivered", insured=True)
    await orders.create_order("at_partner")
    await issue_refund(runtime, delivered_order, 500)
    await post_withdrawal(customer, 3_000)
    withdrawal = read_json(await post_withdrawal(partner, 10_000))
    await operator.post_json(f"/operator/withdrawals/{withdrawal['id']}/approve")

    assert dict(await run_reconciliation(runtime)) == {
        "received": 20_000 + 36_400 + 34_400,
        "balances": 17_500 + 19_400 + 7_500,
        "holds": 3_000,
        "undelivered_orders": 34_400 - 2_500,
        "payouts": 10_000,
        "platform_income": 2_000 - 500,
        "difference": 0,
        "discrepancies": [],
        "is_balanced": True,
    }


async def test_corrupted_balance_is_named(runtime, customer):
    await execute_statement(runtime, update(Wallet).values(balance=20_001))

    report = await run_reconciliation(runtime)

    assert (report.is_balanced, report.difference) == (False, -1)
    assert [dict(discrepancy) for discrepancy in report.discrepancies] == [
        {
            "kind": "wallet_balance",
            "subject_id": customer.user.id,
            "label": "Customer",
            "expected_amount": 20_000,
            "actual_amount": 20_001,
        }
    ]


@pytest.mark.parametrize(
    ("transaction_type", "expected_kind"),
    [
        ("topup", "charge_credit"),
        ("payment", "order_payment"),
        ("earning", "order_earnings"),
        ("refund", "order_compensation"),
    ],
)
async def test_missing_transaction_is_traced_to_its_source(
    runtime, customer, orders, order, transaction_type, expected_kind
):
    await post_topup(customer, method="external")
    await post_payment(customer, order, 20_000)
    await orders.enter_stage(order, "at_partner")
    await issue_refund(runtime, order, 500)
    await execute_statement(runtime, delete(WalletTxn).filter_by(type=transaction_type))

    report = await run_reconciliation(runtime)

    assert [discrepancy.kind for discrepancy in report.discrepancies] == ["wallet_balance", expected_kind]


async def test_missing_hold_is_traced_to_its_order(runtime, order, pending_charge):
    await execute_statement(runtime, delete(WalletTxn).filter_by(state="pending"))

    discrepancy = (await run_reconciliation(runtime)).discrepancies[-1]

    assert (discrepancy.kind, discrepancy.label) == ("order_hold", order["code"])


async def test_each_kind_has_its_own_limit(runtime, orders, monkeypatch):
    monkeypatch.setattr(discrepancies, "MAX_DISCREPANCIES_PER_KIND", 1)
    await orders.create_order("delivered")
    await orders.create_order("delivered")
    await execute_statement(runtime, delete(WalletTxn))
    await execute_statement(runtime, delete(Charge))

    report = await run_reconciliation(runtime)

    kinds = [discrepancy.kind for discrepancy in report.discrepancies]
    assert kinds == ["wallet_balance", "order_payment", "order_earnings"]


async def test_concurrent_runs_hold_one_connection_at_a_time(runtime, monkeypatch):
    connection_counts = []

    async def record_connection_count(uow):
        connection_counts.append(runtime.engine.pool.checkedout())
        return []

    monkeypatch.setattr(reconciliation, "list_discrepancies", record_connection_count)

    await asyncio.gather(*(run_reconciliation(runtime) for _ in range(3)))

    assert connection_counts == [1, 1, 1]


async def test_change_committed_during_the_run_is_not_seen(runtime, customer, monkeypatch):
    list_discrepancies = reconciliation.list_discrepancies

    async def list_after_change(uow):
        await execute_statement(runtime, update(Wallet).values(balance=1))
        return await list_discrepancies(uow)

    monkeypatch.setattr(reconciliation, "list_discrepancies", list_after_change)

    assert (await run_reconciliation(runtime)).discrepancies == []
