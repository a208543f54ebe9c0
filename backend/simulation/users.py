"""Registers the simulation's users through the API."""

from collections.abc import Callable
from itertools import count
from typing import NamedTuple

from simulation.client import ApiClient
from simulation.cluster import Cluster
from tests.geo.fixture_region import locate_point

PASSWORD = "simulation-password"
OPERATOR_EMAIL = "operator@example.com"
SHOP_LOCATION = locate_point(0)
ALWAYS_OPEN = [{"weekday": weekday, "opens": "00:00", "closes": "00:00"} for weekday in range(7)]


class Customer(NamedTuple):
    client: ApiClient
    address_id: str


class Shop(NamedTuple):
    client: ApiClient
    service_id: str


class UserFactory:
    def __init__(self, create_client: Callable[[], ApiClient]) -> None:
        self.operator = create_client()
        self._create_client = create_client
        self._phone_suffixes = count(1000)

    async def create_operator(self, cluster: Cluster) -> None:
        await cluster.run_command(
            "create-operator", "--name", "Operator", "--identifier", OPERATOR_EMAIL, "--password", PASSWORD
        )
        await sign_in(self.operator, OPERATOR_EMAIL)

    async def create_customer(self, distance_km: float) -> Customer:
        client = await self._create_user("customer")
        address = {"label": "Home", "text": "Jl. Uji No. 2"} | locate_point(distance_km)._asdict()
        return Customer(client, (await client.post_json("/addresses", address))["id"])

    async def create_shop(self, unit_price: int) -> Shop:
        client = await self._create_user("partner")
        await client.post_action(
            "/services", {"kind": "wash_fold", "unit": "kg", "unitPrice": unit_price, "turnaroundHours": 24}
        )
        details = {"addressText": "Jl. Uji No. 1", "hours": ALWAYS_OPEN, "isOpen": True} | SHOP_LOCATION._asdict()
        shop = await client.send_json("PATCH", "/partners/me", details)
        return Shop(client, shop["services"][0]["id"])

    async def create_courier(self) -> ApiClient:
        return await self._create_user("courier")

    async def _create_user(self, role: str) -> ApiClient:
        client = self._create_client()
        phone = f"+628110000{next(self._phone_suffixes)}"
        await client.post_action(
            "/auth/signup", {"role": role, "name": role.title(), "identifier": phone, "password": PASSWORD}
        )
        user_id = await sign_in(client, phone)
        if role != "customer":
            await self.operator.post_action(f"/operator/applications/{user_id}/approve", {})
        return client


async def sign_in(client: ApiClient, identifier: str) -> str:
    """Return the user's id."""
    session = await client.post_json("/auth/login", {"identifier": identifier, "password": PASSWORD})
    client.token = session["accessToken"]
    return str(session["user"]["id"])
