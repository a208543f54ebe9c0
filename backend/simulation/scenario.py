"""Takes one order from its booking to a terminal status."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from random import Random

from simulation.chat import ChatSender
from simulation.client import ApiClient, Json
from simulation.cluster import Cluster
from simulation.expectations import Expectations
from simulation.money import MoneySteps
from simulation.users import OPERATOR_EMAIL, SHOP_LOCATION, Customer, Shop, sign_in

REASON = {"reason": "Plans changed"}


@dataclass
class Scenario:
    cluster: Cluster
    chat: ChatSender
    expectations: Expectations
    random: Random
    customer: Customer
    shop: Shop
    courier: ApiClient
    operator: ApiClient

    async def run_order(self) -> None:
        slot_start = datetime.now(UTC).replace(minute=0, second=0, microsecond=0) + timedelta(hours=3)
        request = {
            "serviceId": self.shop.service_id,
            "addressId": self.customer.address_id,
            "slotStart": slot_start.isoformat(),
            "estimatedKg": 4,
            "insured": self._draw_boolean(0.5),
        }
        order = await self.customer.client.post_json("/orders", request)
        self.expectations.status_by_order_id[order["id"]] = await self._finish_order(order, f"/orders/{order['id']}")

    async def _finish_order(self, order: Json, path: str) -> str:
        """Return the status that the order must end in."""
        if self._draw_boolean(0.03):
            # Stands in for 15 minutes without an answer. The deadline job must do the rest.
            await self.cluster.database.execute("UPDATE orders SET deadline_at = now() WHERE id = $1", order["id"])
            return "declined"
        if self._draw_boolean(0.03):
            await self.shop.client.post_action(f"{path}/decline", REASON)
            return "declined"
        await self.shop.client.post_action(f"{path}/accept")
        await asyncio.gather(self._accept_job(order), self._send_message(self.customer.client, order))
        if self._draw_boolean(0.04):
            party = self.random.choice([self.customer.client, self.shop.client, self.operator])
            await party.post_action(f"{path}/cancel", REASON)
            return "cancelled"
        await self._weigh_order(path)
        total = await self._pay_order(order)
        await self.courier.post_action(f"{path}/deliver-to-partner")
        if self._draw_boolean(0.03):
            await self.operator.post_action(f"{path}/close", {"closeReason": "lost", "note": "The bag is missing"})
            self.expectations.amount_by_transaction_type["refund"] += total
        else:
            await self._deliver_order(order, path)
            await self._complete_order(order, path)
        return "completed"

    async def _accept_job(self, order: Json) -> None:
        jobs = await self.courier.get_json(f"/jobs?lat={SHOP_LOCATION.lat}&lng={SHOP_LOCATION.lng}&limit=50")
        [job] = [job for job in jobs["items"] if job["orderId"] == order["id"]]
        await self.courier.post_json(f"/jobs/{job['id']}/accept")

    async def _weigh_order(self, path: str) -> None:
        request = {"weightKg": self.random.randint(30, 60) / 10, "scalePhotoUrl": await self.courier.upload_photo()}
        order = await self.courier.post_json(f"{path}/weigh", request)
        if order["priceApproval"] == "pending":
            await self.customer.client.post_action(f"{path}/approve-price", {"expectedTotal": order["total"]})

    async def _pay_order(self, order: Json) -> int:
        money = MoneySteps(self.customer.client, self.operator, Random(self.random.random()), self.expectations)
        if self._draw_boolean(0.3):
            await money.top_up_balance()
        if self._draw_boolean(0.1):
            await money.withdraw_balance()
        return await money.pay_order(order["id"])

    async def _deliver_order(self, order: Json, path: str) -> None:
        await self.shop.client.post_action(f"{path}/start-washing")
        await self.shop.client.post_action(f"{path}/mark-ready")
        await self._accept_job(order)
        await self.courier.post_action(f"{path}/collect-from-partner")
        await self._send_message(self.random.choice([self.shop.client, self.courier]), order)
        await self.courier.post_action(f"{path}/deliver-to-customer", {"deliveryCode": order["deliveryCode"]})

    async def _complete_order(self, order: Json, path: str) -> None:
        await self.customer.client.post_action(f"{path}/complete")
        if self._draw_boolean(0.3):
            await self.customer.client.post_action(f"{path}/review", {"stars": self.random.randint(1, 5)})
        if self._draw_boolean(0.15):
            await self._settle_complaint(order)

    async def _settle_complaint(self, order: Json) -> None:
        request = {"orderId": order["id"], "category": "loss", "description": "One sock", "isClaim": order["insured"]}
        complaint = await self.customer.client.post_json("/complaints", request)
        # Signing in is what depends on the rate limiter in Redis.
        await sign_in(self.operator, OPERATOR_EMAIL)
        amount = self.random.randint(1_000, 10_000)
        await self.operator.post_action(f"/operator/cases/{complaint['id']}/approve", {"amount": amount})
        self.expectations.amount_by_transaction_type["claim_payout" if order["insured"] else "refund"] += amount

    async def _send_message(self, sender: ApiClient, order: Json) -> None:
        await self.chat.send_message(sender, order["id"], copy_count=2 if self._draw_boolean(0.2) else 1)

    def _draw_boolean(self, probability: float) -> bool:
        return self.random.random() < probability
