"""Applies seeded random actions by all roles, and clock advances, to one order through the API."""

from functools import partial
from random import Random

import pytest

from lipat.domain.orders.states import TERMINAL_STATUSES
from lipat.models.order import Order
from lipat.models.queue import QueueItem
from lipat.services.orders.expiry import process_expired_deadlines
from tests.support.order_driver import STAGES

SEEDS = range(len(STAGES))
STEP_COUNT = 12
ENDING_ACTIONS = ["cancel", "decline", "close", "complete", "return_unpaid"]
ACTIONS_WITHOUT_BODY = [
    "accept",
    "arrive",
    "approve_price",
    "request_reweigh",
    "return_unpaid",
    "deliver_to_partner",
    "start_washing",
    "mark_ready",
    "collect_from_partner",
    "complete",
]
ACTIONS_WITH_REASON = ["decline", "cancel", "release", "record_failed_delivery"]


class RandomWalk:
    def __init__(self, seed, runtime, orders, operator, second_courier):
        self.random = Random(seed)
        self.first_stage = STAGES[seed]
        self.runtime = runtime
        self.orders = orders
        self.couriers = [orders.courier, second_courier]
        self.clients = [orders.customer, orders.partner, *self.couriers, operator]

    async def visit_states(self):
        """Yield once in each state that the walk reaches."""
        self.order = await self.orders.create_order(self.first_stage)
        self.photo_urls = {courier: await courier.upload_photo() for courier in self.couriers}
        for _ in range(STEP_COUNT):
            yield
            await self._take_random_step()
            self.order = await self.orders.reload_order(self.order)

    async def list_allowed_actions(self, client):
        response = await client.get(f"/orders/{self.order['id']}")
        return [action for action in response.json().get("allowedActions", []) if action in self.build_bodies(client)]

    async def post_action(self, client, action):
        path = f"/orders/{self.order['id']}/{action.replace('_', '-')}"
        return await client.post(path, json=self.build_bodies(client)[action])

    def build_bodies(self, client):
        idle_courier = next(courier for courier in self.couriers if str(courier.user.id) != self.order["courierId"])
        return {
            **dict.fromkeys(ACTIONS_WITHOUT_BODY),
            **{action: {"reason": "A reason"} for action in ACTIONS_WITH_REASON},
            "assign_courier": {"courierId": str(idle_courier.user.id)},
            "weigh": {"weightKg": self._choose_weight(), "scalePhotoUrl": self.photo_urls.get(client)},
            "pay": {"walletAmount": 0},
            "count_garments": {"garmentCount": 18},
            "deliver_to_customer": {"deliveryCode": self.order["deliveryCode"]},
            "close": {"closeReason": "lost", "note": "A note"},
            "review": {"stars": 4},
        }

    def _choose_weight(self):
        return 4.2 if self.order["status"] == "picked_up" else self.random.choice([4.2, 9])

    async def _take_random_step(self):
        choices = [(client, action) for client in self.clients for action in await self.list_allowed_actions(client)]
        if not choices or self.random.random() < 0.25:
            self.orders.clock.advance_time(minutes=self.random.choice([5, 11, 16, 130, 5000]))
            await process_expired_deadlines(self.runtime)
            return
        weights = [1 if action in ENDING_ACTIONS else 10 for _, action in choices]
        [(client, action)] = self.random.choices(choices, weights)
        response = await self.post_action(client, action)
        assert response.is_success, f"{action} was allowed in {self.order['status']} but returned {response.text}"


@pytest.fixture(params=SEEDS)
async def walk(request, runtime, orders, operator, factory):
    return RandomWalk(request.param, runtime, orders, operator, await factory.create_courier())


async def test_the_server_accepts_exactly_the_allowed_actions(walk):
    async for _ in walk.visit_states():
        client = walk.random.choice(walk.clients)
        allowed_actions = await walk.list_allowed_actions(client)
        for action in walk.build_bodies(client):
            if action not in allowed_actions:
                assert (await walk.post_action(client, action)).status_code in (403, 404, 409), action


async def test_the_response_of_an_action_equals_the_stored_order(walk):
    async def compare_with_stored_order(client, response):
        if response.request.method == "POST" and response.is_success:
            await response.aread()
            stored_order = await client.get(f"/orders/{response.json()['id']}")
            # A courier who has released a job may no longer read its order.
            assert response.url.path.endswith("/release") or response.json() == stored_order.json()

    for client in walk.clients:
        client.event_hooks = {"response": [partial(compare_with_stored_order, client)]}

    async for _ in walk.visit_states():
        pass


async def test_every_active_state_offers_some_party_an_action_that_ends_the_order(walk):
    async for _ in walk.visit_states():
        allowed_actions = {action for client in walk.clients for action in await walk.list_allowed_actions(client)}
        assert walk.order["status"] in TERMINAL_STATUSES or allowed_actions & set(ENDING_ACTIONS)


async def test_every_active_state_has_a_deadline_or_is_in_the_queue(walk, factory):
    async for _ in walk.visit_states():
        [order] = await factory.list_entities(Order)
        queue_items = await factory.list_entities(QueueItem, subject_id=order.id, closed_at=None)
        assert order.status in TERMINAL_STATUSES or order.deadline_at or queue_items
