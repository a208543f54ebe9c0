"""Random sequences of money operations, each of which must end with every rupiah accounted for."""

import asyncio

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, precondition, rule, run_state_machine_as_test

from lipat.gateways.payment import ChargeStatus
from lipat.services.money.recovery import expire_transfers
from tests.support.client import read_json
from tests.support.factory import Factory
from tests.support.order_driver import OrderDriver
from tests.support.reset import reset_app
from tests.support.wallets import (
    issue_refund,
    post_payment,
    post_topup,
    post_withdrawal,
    read_wallet,
    run_reconciliation,
    run_recovery,
)

CHARGE_STATUSES = st.sampled_from(ChargeStatus)
PERCENTAGES = st.sampled_from([0, 37, 100])


class MoneyMachine(RuleBasedStateMachine):
    """Runs in a thread, because Hypothesis is synchronous, and sends its requests to the test's event loop."""

    def __init__(self, app, loop):
        super().__init__()
        self.loop = loop
        self.runtime = app.state.runtime
        self.pending_transfers = []
        self.approved_amounts = {"topup": 20_000, "withdrawal": 0}
        self.run_coroutine(self.create_marketplace(app))

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    async def create_marketplace(self, app):
        await reset_app(app)
        factory = Factory(app)
        self.gateway = self.runtime.gateways.payment
        self.customer = await factory.create_customer(balance=self.approved_amounts["topup"])
        self.operator = await factory.create_operator()
        self.orders = OrderDriver(
            self.runtime.gateways.clock, self.customer, await factory.create_partner(), await factory.create_courier()
        )
        self.order = await self.orders.create_order("picked_up")

    def read_payment(self):
        return self.run_coroutine(self.orders.reload_order(self.order))["payment"]

    def read_balance(self):
        return self.run_coroutine(read_wallet(self.customer))[0]

    @rule(method=st.sampled_from(["external", "bank_transfer"]), status=CHARGE_STATUSES)
    def create_topup(self, method, status):
        self.gateway.initial_status = status
        topup = read_json(self.run_coroutine(post_topup(self.customer, method=method, amount=10_001)))
        if method == "bank_transfer":
            self.pending_transfers.append(topup)

    @rule(percentage=PERCENTAGES, status=CHARGE_STATUSES, has_timeout=st.booleans())
    def pay_order(self, percentage, status, has_timeout):
        """Pay a new order if the last one is paid, and abandon a pending attempt first."""
        payment = self.read_payment()
        if payment["paidAt"]:
            self.run_coroutine(self.orders.enter_stage(self.order, "at_partner"))
            self.order = self.run_coroutine(self.orders.create_order("picked_up"))
        elif payment["state"] == "pending":
            self.run_coroutine(self.customer.post_json(f"/orders/{self.order['id']}/abandon-payment"))
        wallet_amount = min(self.read_balance(), self.order["total"]) * percentage // 100
        self.gateway.initial_status = status
        self.gateway.error = TimeoutError() if has_timeout else None
        read_json(self.run_coroutine(post_payment(self.customer, self.order, wallet_amount)))
        self.gateway.error = None

    @rule(percentage=PERCENTAGES)
    def refund_order(self, percentage):
        payment = self.read_payment()
        amount = (self.order["total"] - payment["refundedAmount"]) * percentage // 100
        if payment["paidAt"] and amount:
            self.run_coroutine(issue_refund(self.runtime, self.order, amount))

    @rule(amount=st.sampled_from([1, 7_500, 20_000]))
    def create_withdrawal(self, amount):
        expected_status = 201 if amount <= self.read_balance() else 409
        response = self.run_coroutine(post_withdrawal(self.customer, amount))
        assert response.status_code == expected_status
        if response.is_success:
            self.pending_transfers.append(response.json())

    @precondition(lambda self: self.pending_transfers)
    @rule(decision=st.sampled_from(["approve", "reject"]))
    def decide_transfer(self, decision):
        transfer = self.pending_transfers.pop(0)
        path = f"/operator/{transfer['type']}s/{transfer['id']}/{decision}"
        response = self.run_coroutine(self.operator.post(path, json={"note": "Checked"}))
        assert response.is_success or response.json()["code"] == "transaction_already_rejected.expired"
        if response.is_success and decision == "approve":
            self.approved_amounts[transfer["type"]] += transfer["amount"]

    @rule(status=CHARGE_STATUSES, minutes=st.sampled_from([1, 31, 24 * 60]))
    def advance_time(self, status, minutes):
        """Move the gateway's pending charges to `status`, then run the periodic jobs."""
        for charge in self.gateway.charges.values():
            if charge.status is ChargeStatus.PENDING:
                charge.status = status
        self.run_coroutine(run_recovery(self.runtime, minutes=minutes))
        self.run_coroutine(expire_transfers(self.runtime))

    def teardown(self):
        assert self.run_coroutine(run_reconciliation(self.runtime)).is_balanced
        self.advance_time(ChargeStatus.SUCCEEDED, minutes=60)
        report = self.run_coroutine(run_reconciliation(self.runtime))
        charged = sum(item.amount for item in self.gateway.charges.values() if item.status is ChargeStatus.SUCCEEDED)
        assert (report.difference, report.discrepancies) == (0, [])
        assert report.received == charged + self.approved_amounts["topup"]
        assert report.payouts == self.approved_amounts["withdrawal"]


async def test_any_sequence_of_operations_reconciles_to_zero(app):
    loop = asyncio.get_running_loop()
    machine_settings = settings(max_examples=12, stateful_step_count=20, suppress_health_check=[HealthCheck.too_slow])

    await asyncio.to_thread(run_state_machine_as_test, lambda: MoneyMachine(app, loop), settings=machine_settings)
