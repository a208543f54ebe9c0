import asyncio
from collections import Counter
from collections.abc import Iterator
from itertools import cycle
from random import Random

from aiohttp import ClientSession, ClientTimeout

from lipat.gateways.payment import ChargeStatus
from simulation import invariants
from simulation.chat import ChatSender
from simulation.client import ApiClient
from simulation.cluster import Cluster
from simulation.expectations import Expectations
from simulation.gateway import UnreliableGateway
from simulation.scenario import Scenario
from simulation.users import UserFactory

COURIER_COUNT = 24
"""Each courier has one order at a time, so this is also the number of concurrent orders."""
CUSTOMER_DISTANCES_KM = [1, 2, 3, 3.4, 5, 6.5, 8, 9.9]
UNIT_PRICES = [6_000, 7_125, 9_000]
REQUEST_TIMEOUT_SECONDS = 30
FAULT_INTERVAL_RANGE = (150, 350)
"""In requests, so that a slow machine gets as many faults as a fast one."""
PROGRESS_INTERVAL = 100


class Simulation:
    def __init__(self, cluster: Cluster, seed: int) -> None:
        self.statistics: Counter[str] = Counter()
        self._cluster = cluster
        self._seed = seed
        self._chat = ChatSender(cluster.url, self.statistics)
        self._replies = asyncio.Semaphore(0)
        self._expectations = Expectations()
        self._gateway = UnreliableGateway(cluster.directory, seed)

    async def run_orders(self, order_count: int) -> None:
        async with ClientSession(self._cluster.url, timeout=ClientTimeout(REQUEST_TIMEOUT_SECONDS)) as http:
            network_random = Random(f"{self._seed} network")
            users = UserFactory(lambda: ApiClient(http, network_random, self.statistics, self._replies.release))
            await users.create_operator(self._cluster)
            await self._run_scenarios(users, iter(range(order_count)))
        await invariants.wait_for_periodic_jobs(self._cluster.database)
        self.statistics.update(f"orders {status}" for status in self._expectations.status_by_order_id.values())
        self.statistics["messages acknowledged"] = len(self._chat.acknowledgements)
        for status in (ChargeStatus.SUCCEEDED, ChargeStatus.FAILED):
            self.statistics[f"gateway charges {status}"] = len(self._gateway.read_amount_by_ref(status))

    async def check_invariants(self) -> dict[str, list[str]]:
        """Return the violations of each invariant."""
        database = self._cluster.database
        return {
            "Every order is in its terminal status": await invariants.check_orders(database, self._expectations),
            "Every acknowledged message exists once": await invariants.check_messages(
                database, self._chat.acknowledgements
            ),
            "Nothing is charged twice": await invariants.check_charges(database, self._gateway, self._expectations),
            "Reconciliation is zero": await invariants.check_reconciliation(self._cluster),
        }

    async def _run_scenarios(self, users: UserFactory, order_indexes: Iterator[int]) -> None:
        customers = [await users.create_customer(distance_km) for distance_km in CUSTOMER_DISTANCES_KM]
        shops = [await users.create_shop(unit_price) for unit_price in UNIT_PRICES]
        couriers = [await users.create_courier() for _ in range(COURIER_COUNT)]
        # The retries so far only waited for the server to start.
        self.statistics.clear()

        async def run_courier(courier: ApiClient) -> None:
            for index in order_indexes:
                if index % PROGRESS_INTERVAL == 0:
                    print(f"Starting order {index + 1}", flush=True)
                random = Random(f"{self._seed} order {index}")
                parties = random.choice(customers), random.choice(shops), courier, users.operator
                await Scenario(self._cluster, self._chat, self._expectations, random, *parties).run_order()

        async with asyncio.TaskGroup() as tasks:
            fault_task = tasks.create_task(self._inject_faults())
            await asyncio.wait([tasks.create_task(run_courier(courier)) for courier in couriers])
            fault_task.cancel()

    async def _inject_faults(self) -> None:
        random = Random(f"{self._seed} faults")
        cluster = self._cluster
        connection_faults = [cluster.drop_database_connections, cluster.restart_redis]
        for inject_fault in cycle([cluster.kill_worker, *connection_faults, *connection_faults]):
            for _ in range(random.randint(*FAULT_INTERVAL_RANGE)):
                await self._replies.acquire()
            await inject_fault()
            self.statistics[f"faults: {inject_fault.__name__}"] += 1
