import asyncio
import os

import pytest
import structlog
from dotenv import load_dotenv
from hypothesis import settings as hypothesis_settings

from lipat.app import create_app
from lipat.config import Settings
from lipat.gateways.registry import create_gateways
from lipat.migrations import migrate_database
from tests.fakes.events import RecordingEventPublisher
from tests.geo.fixture_region import build_fixture_region
from tests.support.client import ApiClient
from tests.support.database import create_database, drop_database, get_database_url
from tests.support.factory import Factory
from tests.support.order_driver import OrderDriver
from tests.support.reset import reset_app

load_dotenv()
# The default formatter renders every local variable, which takes seconds for one logged exception.
structlog.configure(processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)])
hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    """Settings with a migrated database and a built region of this process's own."""
    directory = tmp_path_factory.mktemp("server")
    database_url = get_database_url(f"lipat_test_{os.getpid()}")
    await drop_database(database_url)
    await create_database(database_url)
    try:
        await asyncio.to_thread(migrate_database, database_url)
        build_fixture_region(directory / "region")
        yield Settings(
            _env_file=None,
            database_url=database_url,
            redis_url=None,
            region_directory=directory / "region",
            upload_directory=directory / "uploads",
            token_secret="a-token-secret-for-the-tests-0123456789",
            password_hash_rounds=4,
            bank_account_holder="PT Lipat",
            bank_account_numbers={"014": "0001112233", "008": "1300011122334"},
            support_email="support@lipat.example",
            support_phone=None,
            privacy_policy_url="https://lipat.example/privacy",
            terms_url=None,
        )
    finally:
        await drop_database(database_url)


@pytest.fixture(scope="session")
async def shared_app(settings):
    gateways = create_gateways(settings)
    gateways.events = RecordingEventPublisher()
    app = create_app(settings, gateways)
    yield app
    await app.state.runtime.engine.dispose()


@pytest.fixture
async def app(shared_app):
    """The app with empty tables and new fakes. Its scheduler is not running: tests call the jobs."""
    await reset_app(shared_app)
    return shared_app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def clock(runtime):
    return runtime.gateways.clock


@pytest.fixture
def events(runtime):
    return runtime.gateways.events


@pytest.fixture
def mailer(runtime):
    return runtime.gateways.mailer


@pytest.fixture
def payment_gateway(runtime):
    return runtime.gateways.payment


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
async def customer(factory):
    return await factory.create_customer()


@pytest.fixture
async def partner(factory):
    return await factory.create_partner()


@pytest.fixture
async def courier(factory):
    return await factory.create_courier()


@pytest.fixture
async def operator(factory):
    return await factory.create_operator()


@pytest.fixture
def orders(clock, customer, partner, courier):
    return OrderDriver(clock, customer, partner, courier)
