"""The `lipat` command. Each subcommand imports its implementation when it runs, which takes seconds."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer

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
    from lipat.config import RegionSettings
    from lipat.geo import builder
    from lipat.startup import exit_on_failure, load_settings

    output_directory = load_settings(RegionSettings).region_directory
    with exit_on_failure():
        builder.build_region(source, output_directory, name=name, time_zone=time_zone, report_progress=typer.echo)


@cli.command("migrate")
def apply_migrations() -> None:
    """Apply the pending migrations to the database at DATABASE_URL."""
    from lipat import commands

    commands.apply_migrations()


@cli.command("create-operator")
def create_operator(
    name: Annotated[str, typer.Option(prompt=True)],
    identifier: Annotated[str, typer.Option(prompt="E-mail or phone", help="An e-mail address or a phone number.")],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create an operator account. Prompts for each option that is left out."""
    from lipat import commands

    asyncio.run(commands.create_operator(name, identifier, password))


@cli.command("serve")
def serve_api() -> None:
    """Serve the API and its sockets on HOST and PORT, and run the periodic jobs."""
    from lipat import commands

    commands.serve_api()


@cli.command("reconcile")
def print_reconciliation() -> None:
    """Print the money totals and discrepancies as JSON. Exits with status 1 unless they balance."""
    from lipat import commands

    asyncio.run(commands.print_reconciliation())
