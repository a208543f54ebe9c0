"""The prerequisites of the commands. A missing one exits with a line that names it and the remedy."""

import inspect
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import TypeVar

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import SettingsError

from lipat.config import EnvironmentSettings, Settings
from lipat.domain.wallet import BANK_NAME_BY_CODE
from lipat.errors import UnavailableError
from lipat.gateways.registry import create_gateways
from lipat.geo.errors import RegionError
from lipat.geo.region import load_region
from lipat.migrations import has_pending_migrations
from lipat.services.unit_of_work import Runtime

SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        raise SystemExit(" ".join(_describe_setting_error(details) for details in error.errors())) from error
    except SettingsError as error:
        raise SystemExit(f"A setting is not valid JSON: {error}.") from error


@contextmanager
def exit_on_failure() -> Iterator[None]:
    try:
        yield
    except RegionError as error:
        raise SystemExit(str(error)) from error
    except UnavailableError as error:
        cause = str(error.__cause__).partition("\n")[0] or type(error.__cause__).__name__
        raise SystemExit(f"PostgreSQL is unavailable ({cause}). Start it, or correct DATABASE_URL.") from error


@asynccontextmanager
async def open_runtime(settings: Settings) -> AsyncIterator[Runtime]:
    """Yield a runtime whose region is readable and whose database is reachable and migrated."""
    with exit_on_failure():
        runtime = Runtime(settings, create_gateways(settings), load_region(settings.region_directory))
        try:
            if await has_pending_migrations(runtime.engine):
                raise SystemExit("The database has pending migrations. Run `lipat migrate`.")
            yield runtime
        finally:
            await runtime.engine.dispose()


async def check_server_prerequisites(settings: Settings) -> None:
    if settings.worker_count > 1 and settings.redis_url is None:
        raise SystemExit(f"WORKER_COUNT is {settings.worker_count}, but several workers need REDIS_URL.")
    if unknown_codes := sorted(settings.bank_account_numbers.keys() - BANK_NAME_BY_CODE.keys()):
        raise SystemExit(
            f"BANK_ACCOUNT_NUMBERS has unknown bank codes: {', '.join(unknown_codes)}. "
            f"Use {', '.join(sorted(BANK_NAME_BY_CODE))}."
        )
    async with open_runtime(settings) as runtime:
        charge_method = getattr(runtime.gateways.payment, "charge", None)
    if settings.payment_gateway_factory and not inspect.iscoroutinefunction(charge_method):
        raise SystemExit("PAYMENT_GATEWAY_FACTORY must return an object with `async def charge(amount, ref)`.")


def _describe_setting_error(details: ErrorDetails) -> str:
    name = str(details["loc"][0])
    reason = details["msg"].removeprefix("Value error, ")
    problem = "is not set" if details["type"] == "missing" else f"is invalid: {reason}"
    return f"{name.upper()} {problem}. {Settings.model_fields[name].description or ''}".rstrip()
