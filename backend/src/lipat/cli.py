import asyncio
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from lipat.config import DatabaseSettings, RegionSettings, Settings
from lipat.errors import ConflictError
from lipat.locales import Language
from lipat.main import run_server
from lipat.migrations import migrate_database
from lipat.schemas.auth import CreateOperatorRequest
from lipat.schemas.errors import describe_validation_errors
from lipat.schemas.reconciliation import ReconciliationReport
from lipat.services.accounts import registration
from lipat.services.money.reconciliation import reconcile_money
from lipat.startup import check_server_prerequisites, exit_on_failure, load_settings, open_runtime

DEFAULT_REGION_SOURCE = Path(__file__).parent / "regions" / "bandung"

cli = typer.Typer(
    help="The Lipat API server. Settings come from the environment, or from .env in the current directory.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("build-region")
def build_region(
    source: Annotated[
        Path, typer.Argument(help="An OpenStreetMap extract.", show_default="the built-in main streets of Bandung")
    ] = DEFAULT_REGION_SOURCE,
    name: Annotated[str | None, typer.Option(help="The name of the service area.")] = None,
    time_zone: Annotated[str | None, typer.Option(help="An IANA name, such as Asia/Jakarta.")] = None,
) -> None:
    """Build the places, road graph and map tiles into REGION_DIRECTORY."""
    # Imported here because the builder's libraries are too large to load into every server process.
    from lipat.geo import builder

    output_directory = load_settings(RegionSettings).region_directory
    with exit_on_failure():
        builder.build_region(source, output_directory, name=name, time_zone=time_zone, report_progress=typer.echo)


@cli.command("migrate")
def apply_migrations() -> None:
    """Apply the pending migrations to the database at DATABASE_URL."""
    with exit_on_failure():
        migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@cli.command("create-operator")
def create_operator(
    name: Annotated[str, typer.Option(prompt=True)],
    identifier: Annotated[str, typer.Option(prompt="E-mail or phone", help="An e-mail address or a phone number.")],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create an operator account. Prompts for each option that is left out."""
    try:
        request = CreateOperatorRequest(name=name, identifier=identifier, password=password)
    except ValidationError as error:
        fields = describe_validation_errors(error.errors(), Language.ENGLISH).fields
        raise SystemExit(" ".join(f"--{field}: {message}" for field, message in fields.items())) from error
    try:
        asyncio.run(_insert_operator(request))
    except ConflictError as error:
        raise SystemExit(f"An account with the identifier {request.identifier} already exists.") from error
    typer.echo(f"Created the operator {request.identifier}.")


@cli.command("serve")
def serve_api() -> None:
    """Serve the API and its sockets on HOST and PORT, and run the periodic jobs."""
    settings = load_settings(Settings)
    asyncio.run(check_server_prerequisites(settings))
    run_server(settings)


@cli.command("reconcile")
def print_reconciliation() -> None:
    """Print the money totals and discrepancies as JSON. Exits with status 1 unless they balance."""
    report = asyncio.run(_fetch_reconciliation())
    typer.echo(report.model_dump_json(indent=2))
    if not report.is_balanced:
        raise SystemExit(f"Not balanced: difference {report.difference}, discrepancies {len(report.discrepancies)}.")


async def _insert_operator(request: CreateOperatorRequest) -> None:
    async with open_runtime(load_settings(Settings)) as runtime, runtime.begin_work() as uow:
        await registration.create_operator(uow, request)


async def _fetch_reconciliation() -> ReconciliationReport:
    async with open_runtime(load_settings(Settings)) as runtime, runtime.begin_work() as uow:
        return await reconcile_money(uow)
