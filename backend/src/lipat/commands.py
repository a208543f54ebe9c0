"""The commands of `lipat.cli` that use the database."""

import asyncio
import os
import sys

from pydantic import ValidationError

from lipat.config import DatabaseSettings, Settings
from lipat.errors import ConflictError
from lipat.locales import Language
from lipat.migrations import migrate_database
from lipat.schemas.auth import CreateOperatorRequest
from lipat.schemas.errors import describe_validation_errors
from lipat.services.accounts import registration
from lipat.services.money.reconciliation import reconcile_money
from lipat.startup import check_server_prerequisites, exit_on_failure, load_settings, open_runtime


def apply_migrations() -> None:
    with exit_on_failure():
        migrate_database(load_settings(DatabaseSettings).database_url)
    print("The database is up to date.")


async def create_operator(name: str, identifier: str, password: str) -> None:
    try:
        request = CreateOperatorRequest(name=name, identifier=identifier, password=password)
    except ValidationError as error:
        fields = describe_validation_errors(error.errors(), Language.ENGLISH).fields
        raise SystemExit(" ".join(f"--{field}: {message}" for field, message in fields.items())) from error
    try:
        async with open_runtime(load_settings(Settings)) as runtime, runtime.begin_work() as uow:
            await registration.create_operator(uow, request)
    except ConflictError as error:
        raise SystemExit(f"An account with the identifier {request.identifier} already exists.") from error
    print(f"Created the operator {request.identifier}.")


def serve_api() -> None:
    asyncio.run(check_server_prerequisites(load_settings(Settings)))
    # Replacing the process frees what the checks loaded: Alembic and a copy of the region.
    os.execv(sys.executable, [sys.executable, "-P", "-m", "lipat.server"])


async def print_reconciliation() -> None:
    async with open_runtime(load_settings(Settings)) as runtime, runtime.begin_work() as uow:
        report = await reconcile_money(uow)
    print(report.model_dump_json(indent=2), flush=True)
    if not report.is_balanced:
        raise SystemExit(f"Not balanced: difference {report.difference}, discrepancies {len(report.discrepancies)}.")
