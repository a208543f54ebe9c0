from datetime import UTC, datetime

from sqlalchemy import text

from lipat.gateways.rate_limiter import create_rate_limiter
from lipat.models.base import Base
from tests.fakes.clock import FakeClock
from tests.fakes.mail import FakeMailer
from tests.fakes.payment_gateway import FakePaymentGateway

# A Monday, 10:00 in the region. It is in the future because token expiry is also checked against the system clock.
START_TIME = datetime(2080, 1, 1, 3, tzinfo=UTC)


async def reset_app(app):
    runtime = app.state.runtime
    deletions = "".join(f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables))
    async with runtime.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    runtime.gateways.clock = FakeClock(START_TIME)
    runtime.gateways.mailer = FakeMailer()
    runtime.gateways.payment = FakePaymentGateway()
    runtime.gateways.rate_limiter = create_rate_limiter()
    runtime.gateways.events.published_events.clear()
