"""The steps of a scenario that move money."""

import asyncio
from random import Random

from simulation.client import ApiClient
from simulation.cluster import BANK_CODE
from simulation.expectations import Expectations

POLL_INTERVAL_SECONDS = 2
ABANDON_PROBABILITY = 0.1
BANK_ACCOUNT = {"bankCode": "002", "accountNumber": "123456789012345", "accountHolder": "Rina Kartika"}
# Concurrent orders of one customer spend the same balance.
BALANCE_ERRORS = ["balance_too_low"]


class MoneySteps:
    def __init__(self, customer: ApiClient, operator: ApiClient, random: Random, expectations: Expectations) -> None:
        self._customer = customer
        self._operator = operator
        self._random = random
        self._expectations = expectations

    async def pay_order(self, order_id: str) -> int:
        """Pay until an attempt succeeds, and return the order's total."""
        path = f"/orders/{order_id}"
        while (order := await self._customer.get_json(path))["payment"]["state"] != "paid":
            if order["payment"]["state"] != "pending":
                await self._start_payment(order_id, order["total"])
            elif self._random.random() < ABANDON_PROBABILITY:
                await self._customer.post_json(f"{path}/abandon-payment", accepted_errors=["order_already_paid"])
            else:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        return int(order["total"])

    async def top_up_balance(self) -> None:
        amount = self._random.randrange(10_000, 100_000)
        if self._random.choice(["external", "bank_transfer"]) == "external":
            await self._customer.post_json("/wallet/topups", {"amount": amount, "method": "external"})
        else:
            request = {"amount": amount, "method": "bank_transfer", "bankCode": BANK_CODE}
            topup = await self._customer.post_json("/wallet/topups", request)
            await self._decide_transfer(f"/operator/topups/{topup['id']}")
        self._expectations.amount_by_transaction_type["topup"] += amount

    async def withdraw_balance(self) -> None:
        amount = self._random.randrange(1_000, 20_000)
        request = {"amount": amount, **BANK_ACCOUNT}
        withdrawal = await self._customer.post_json("/wallet/withdrawals", request, BALANCE_ERRORS)
        if "id" in withdrawal:
            await self._decide_transfer(f"/operator/withdrawals/{withdrawal['id']}")
            self._expectations.amount_by_transaction_type["withdrawal"] += amount

    async def _start_payment(self, order_id: str, total: int) -> None:
        balance = (await self._customer.get_json("/wallet"))["balance"]
        wallet_amount = min(balance, self._random.choice([0, total // 2, total]))
        request = {"walletAmount": wallet_amount, "expectedTotal": total}
        order = await self._customer.post_json(f"/orders/{order_id}/pay", request, BALANCE_ERRORS)
        if "id" in order and wallet_amount < total:
            self._expectations.charge_count_by_order_id[order_id] += 1

    async def _decide_transfer(self, path: str) -> None:
        [decision] = self._random.choices(["approve", "reject"], weights=[4, 1])
        await self._operator.post_action(f"{path}/{decision}", {"note": "Checked the bank statement"})
