"""Seeds an invented week in Bandung through the real services."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from dev.seed.current_orders import seed_current_orders
from dev.seed.main_customer import seed_main_customer
from dev.seed.marketplace import Marketplace
from dev.seed.order_script import ReplayClock
from dev.seed.past_orders import seed_past_orders
from dev.seed.people import seed_couriers, seed_customers, seed_operators
from dev.seed.queue import seed_queue
from dev.seed.shops import seed_shops
from lipat.config import Settings
from lipat.gateways.registry import create_gateways
from lipat.geo.region import load_region
from lipat.models.notification import Notification
from lipat.services.unit_of_work import Runtime
from tests.fakes.mail import FakeMailer
from tests.fakes.payment_gateway import FakePaymentGateway

UNREAD_PERIOD = timedelta(minutes=90)


async def seed_week(settings: Settings) -> None:
    clock = ReplayClock(present=datetime.now(UTC))
    gateways = replace(create_gateways(settings), clock=clock, mailer=FakeMailer(), payment=FakePaymentGateway())
    runtime = Runtime(settings, gateways, load_region(settings.region_directory))
    async with runtime.begin_work() as uow:
        clock.rewind_time(days=30)
        operators = await seed_operators(uow)
        marketplace = Marketplace(
            clock=clock,
            operators=operators,
            customers=await seed_customers(uow),
            couriers=await seed_couriers(uow, operators[0]),
            shops=await seed_shops(uow, operators[0]),
        )
        await seed_past_orders(uow, marketplace)
        await seed_main_customer(uow, marketplace)
        await seed_queue(uow, marketplace)
        await seed_current_orders(uow, marketplace)
        await uow.session.execute(
            update(Notification).where(Notification.created_at < clock.present - UNREAD_PERIOD).values(read=True)
        )
    await runtime.engine.dispose()
