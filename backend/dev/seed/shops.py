import tomllib
from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel

from dev.seed.people import register_person
from dev.seed.pictures import draw_shop_cover
from lipat.domain.users import Role
from lipat.models.partner import Partner, Service
from lipat.models.user import User
from lipat.schemas.shop import CreateServiceRequest, UpdateShopRequest
from lipat.services.accounts.applications import approve_application
from lipat.services.partners.price_list import create_service
from lipat.services.partners.shop import update_shop
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import store_photo


class ShopSource(BaseModel):
    name: str
    owner_name: str
    email: str
    address_text: str
    lat: float
    lng: float
    opens: str
    closes: str
    closed_weekday: int | None = None
    hue: int
    services: list[CreateServiceRequest]


class SeededShop(NamedTuple):
    owner: User
    partner: Partner
    services: list[Service]


async def seed_shops(uow: UnitOfWork, operator: User) -> list[SeededShop]:
    sources = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))["shops"]
    return [await _open_shop(uow, operator, ShopSource(**source), index) for index, source in enumerate(sources)]


async def _open_shop(uow: UnitOfWork, operator: User, source: ShopSource, index: int) -> SeededShop:
    owner = await register_person(uow, Role.PARTNER, source.owner_name, email=source.email)
    services = [await create_service(uow, owner, request) for request in source.services]
    cover = await store_photo(uow, owner, draw_shop_cover(source.name, source.hue, variant=index))
    request = UpdateShopRequest(
        name=source.name,
        photo_url=cover.url,
        lat=source.lat,
        lng=source.lng,
        address_text=source.address_text,
        hours=[
            {"weekday": weekday, "opens": source.opens, "closes": source.closes}
            for weekday in range(7)
            if weekday != source.closed_weekday
        ],
        is_open=True,
    )
    partner = await update_shop(uow, owner, request)
    await approve_application(uow, operator, owner.id, note=None)
    return SeededShop(owner, partner, services)
