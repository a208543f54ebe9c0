from passlib.context import CryptContext

from dev.accounts import LOGINS
from lipat.config import Settings
from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.users import Role, UserStatus
from lipat.gateways.registry import create_gateways
from lipat.geo.region import load_region
from lipat.models.address import Address
from lipat.models.partner import Partner, Service
from lipat.models.user import User
from lipat.services.unit_of_work import Runtime


async def seed_week(settings: Settings) -> None:
    runtime = Runtime(settings, create_gateways(settings), load_region(settings.region_directory))
    async with runtime.begin_work() as uow:
        for i, login in enumerate(LOGINS):
            h = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=4).hash(login.password)
            user = await uow.insert_entity(
                User(
                    role=login.role,
                    status=UserStatus.ACTIVE,
                    name=login.identifier.split("@")[0].title(),
                    email=login.identifier,
                    phone=f"+628125550010{i}",
                    password_hash=h,
                    vehicle_plate="D 4821 ABK" if login.role is Role.COURIER else None,
                )
            )
            if login.role is Role.CUSTOMER:
                uow.add_entity(
                    Address(user_id=user.id, label="Home", text="Jl. Dipati Ukur No. 35", lat=-6.8915, lng=107.617)
                )
            if login.role is Role.PARTNER:
                shop = await uow.insert_entity(
                    Partner(
                        owner_user_id=user.id,
                        name=["Dago Bersih", "Kiloan Melati"][i % 2],
                        lat=-6.899,
                        lng=107.627,
                        address_text="Jl. Surapati No. 88",
                        is_open=True,
                        hours=[{"weekday": d, "opens": "00:00", "closes": "00:00"} for d in range(7)],
                    )
                )
                uow.add_entity(
                    Service(
                        partner_id=shop.id,
                        kind=ServiceKind.WASH_FOLD,
                        unit=ServiceUnit.KG,
                        unit_price=7000,
                        turnaround_hours=24,
                    )
                )
    await runtime.engine.dispose()
