"""Inserts users and shops directly, so that a test arranges them in one line."""

from itertools import count

from sqlalchemy import select, update

from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.users import Role, UserStatus
from lipat.models.address import Address
from lipat.models.notification import Notification
from lipat.models.partner import Partner, Service
from lipat.models.user import User
from lipat.services.accounts.sessions import create_session
from tests.geo.fixture_region import locate_point
from tests.support.client import ApiClient
from tests.support.wallets import credit_balance

ALWAYS_OPEN = [{"weekday": weekday, "opens": "00:00", "closes": "00:00"} for weekday in range(7)]


class Factory:
    def __init__(self, app):
        self._app = app
        self._runtime = app.state.runtime
        self._phone_suffixes = count(1000)

    async def insert_entity(self, entity):
        async with self._runtime.begin_work() as uow:
            return await uow.insert_entity(entity)

    async def update_entity(self, entity, **values):
        async with self._runtime.begin_work() as uow:
            await uow.session.execute(update(type(entity)).filter_by(id=entity.id).values(values))

    async def list_entities(self, model, **filters):
        async with self._runtime.begin_work() as uow:
            return list(await uow.session.scalars(select(model).filter_by(**filters).order_by(model.id)))

    async def list_notification_kinds(self, client):
        return [notification.kind for notification in await self.list_entities(Notification, user_id=client.user.id)]

    async def create_client(self, user):
        """Return a client with a new session of `user`."""
        async with self._runtime.begin_work() as uow:
            return ApiClient(self._app, user, await create_session(uow, user))

    async def create_user(self, role, **values):
        defaults = {
            "name": role.title(),
            "status": UserStatus.ACTIVE,
            "phone": f"+628110000{next(self._phone_suffixes)}",
        }
        return await self.create_client(await self.insert_entity(User(role=role, **defaults | values)))

    async def create_customer(self, balance=20_000, distance_km=2, **values):
        """Return a client that also has the customer's `address`."""
        client = await self.create_user(Role.CUSTOMER, **values)
        client.address = await self.create_address(client, distance_km)
        if balance:
            await credit_balance(self._runtime, client.user, balance)
        return client

    async def create_address(self, customer, distance_km):
        lat, lng = locate_point(distance_km)
        return await self.insert_entity(
            Address(
                user_id=customer.user.id,
                label="Home",
                text=f"Jl. Uji km {distance_km}",
                lat=lat,
                lng=lng,
                note="Green gate",
            )
        )

    async def create_partner(self, distance_km=0, **values):
        """Return a client that also has the owner's `shop` and its wash and fold `service`."""
        client = await self.create_user(Role.PARTNER)
        lat, lng = locate_point(distance_km)
        defaults = {"name": "Dago Bersih", "address_text": "Jl. Uji No. 1", "hours": ALWAYS_OPEN, "is_open": True}
        client.shop = await self.insert_entity(
            Partner(owner_user_id=client.user.id, lat=lat, lng=lng, **defaults | values)
        )
        client.service = await self.create_service(client)
        return client

    async def create_service(self, partner, **values):
        defaults = {"kind": ServiceKind.WASH_FOLD, "unit": ServiceUnit.KG, "unit_price": 7_000, "turnaround_hours": 24}
        return await self.insert_entity(Service(partner_id=partner.shop.id, **defaults | values))

    async def create_courier(self, **values):
        return await self.create_user(Role.COURIER, **{"vehicle_plate": "D 4821 ABK"} | values)

    async def create_operator(self, **values):
        return await self.create_user(Role.OPERATOR, **values)
