"""Faults in the test process's own database."""

from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url, text

from tests.support.database import get_database_url

TERMINATION_TIMEOUT_MS = 20_000


@asynccontextmanager
async def disable_database(runtime):
    """Close the connections to the database of `runtime`, and refuse new ones until the block ends."""
    name = make_url(runtime.settings.database_url).database
    connection = await asyncpg.connect(get_database_url("postgres"))
    await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        await connection.execute(
            "SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity WHERE datname = $2 AND usename = current_user",
            TERMINATION_TIMEOUT_MS,
            name,
        )
        yield
    finally:
        await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
        await connection.close()


@asynccontextmanager
async def inject_write_fault(runtime, table_name, statement, condition="true"):
    """Run the PL/pgSQL `statement` before each write of a row that meets `condition`, until the block ends."""
    await _execute_statements(
        runtime,
        f"CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN {statement}; RETURN NEW; END $$",
        f"CREATE TRIGGER fault BEFORE INSERT OR UPDATE ON {table_name} FOR EACH ROW WHEN ({condition})"
        " EXECUTE FUNCTION inject_fault()",
    )
    try:
        yield
    finally:
        await _execute_statements(runtime, "DROP FUNCTION inject_fault CASCADE")


async def _execute_statements(runtime, *statements):
    async with runtime.engine.begin() as connection:
        for statement in statements:
            await connection.execute(text(statement))
