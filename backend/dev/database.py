import asyncio

import asyncpg

from dev.seed.week import seed_week
from lipat.config import Settings
from lipat.migrations import migrate_database
from tests.support.database import create_database, drop_database


def prepare_database(settings: Settings, *, reset: bool) -> None:
    """Migrate the development database. Create and seed it first if it is absent or `reset` is set."""
    is_new = asyncio.run(_create_missing_database(settings.database_url, reset))
    try:
        migrate_database(settings.database_url)
        if is_new:
            print("Seeding the development database", flush=True)
            asyncio.run(seed_week(settings))
    except BaseException:
        # A half-seeded database would pass for a complete one at the next start.
        if is_new:
            asyncio.run(drop_database(settings.database_url))
        raise


async def _create_missing_database(database_url: str, reset: bool) -> bool:
    try:
        if reset:
            await drop_database(database_url)
        await create_database(database_url)
    except asyncpg.DuplicateDatabaseError:
        return False
    except OSError as error:
        raise SystemExit(
            "PostgreSQL is not reachable: start it, or set DATABASE_URL in .env to its address."
        ) from error
    except (asyncpg.InvalidAuthorizationSpecificationError, asyncpg.InsufficientPrivilegeError) as error:
        raise SystemExit(
            f"PostgreSQL refused the role ({error}): run `sudo -u postgres createuser --createdb $USER`, "
            "or set DATABASE_URL in .env to a role that may create databases."
        ) from error
    return True
