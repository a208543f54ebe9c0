"""The development entry point. The scripts of the root `package.json` call these commands."""

import shutil
from pathlib import Path

import typer
import uvicorn

from dev.accounts import LOGINS
from dev.api_files import write_api_files
from dev.database import prepare_database
from dev.environment import load_environment
from lipat import cli as production_cli
from lipat.config import Settings

TILES_FILE_NAME = "tiles.pmtiles"
APP_ASSET_DIRECTORY = Path("mobile/assets/generated")

cli = typer.Typer(callback=load_environment, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command("export-api")(write_api_files)


@cli.command("serve")
def serve_api(reset: bool = False, reload: bool = False) -> None:
    """Start the server with stand-ins, on a database that is created and seeded if it is absent."""
    settings = Settings()
    _build_missing_region()
    prepare_database(settings, reset=reset)
    print(f"\nServer: http://localhost:{settings.port}\n\nTest logins:")
    for login in LOGINS:
        print(f"  {login.role:<9} {login.identifier:<22} {login.password}", flush=True)
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        reload=reload,
        reload_dirs=["backend/src", "backend/dev"] if reload else None,
        ws="websockets-sansio",
        date_header=False,
        log_level="warning",
        timeout_graceful_shutdown=1,
    )


@cli.command("reset")
def reset_database() -> None:
    """Replace the development database with a freshly seeded one."""
    _build_missing_region()
    prepare_database(Settings(), reset=True)


@cli.command("build-region")
def build_region(source: Path, name: str | None = None, time_zone: str | None = None) -> None:
    """Build a region, and copy its tiles into the app."""
    production_cli.build_region(source, name, time_zone)
    prepare_region()


@cli.command("prepare-region")
def prepare_region() -> None:
    """Copy the region's tiles into the app, after building the default region if there is none."""
    _build_missing_region()
    APP_ASSET_DIRECTORY.mkdir(parents=True, exist_ok=True)
    shutil.copy2(Settings().region_directory / TILES_FILE_NAME, APP_ASSET_DIRECTORY)


def _build_missing_region() -> None:
    if not (Settings().region_directory / TILES_FILE_NAME).exists():
        production_cli.build_region()


if __name__ == "__main__":
    cli()
