from pathlib import Path

import typer

from lipat.config import RegionSettings
from lipat.geo.errors import RegionError

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("build-region")
def build_region(source: Path, name: str | None = None, time_zone: str | None = None) -> None:
    """Build the places, road graph and map tiles of an OpenStreetMap extract into REGION_DIRECTORY."""
    # Imported here because the builder's libraries are too large to load into every server process.
    from lipat.geo import builder

    try:
        builder.build_region(
            source, RegionSettings().region_directory, name=name, time_zone=time_zone, report_progress=typer.echo
        )
    except RegionError as error:
        raise SystemExit(str(error)) from error
