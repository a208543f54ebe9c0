import asyncio
import os
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from lipat.migrations import create_alembic_config, migrate_database
from lipat.models.base import Base
from tests.support.database import create_database, drop_database, get_database_url

RELEASED_ROWS_SCRIPT = Path(__file__).with_name("revision_0001.sql").read_text(encoding="utf-8")
SELECT_STATEMENTS_QUERY = """
    SELECT table_name, format('SELECT %s FROM %I ORDER BY 1', string_agg(quote_ident(column_name), ', '
        ORDER BY ordinal_position), table_name)
    FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'alembic_version'
    GROUP BY table_name
"""
UPLOAD_EXPIRY_QUERY = """
    SELECT id IN (SELECT upload_id FROM upload_attachments), round(extract(epoch FROM expires_at - now()) / 86400)
    FROM uploads
"""


@pytest.fixture
def database_url():
    return get_database_url(f"lipat_test_{os.getpid()}_released")


@pytest.fixture
async def released_database(database_url):
    """A connection to a database at revision 0001, with rows in every table."""
    await create_database(database_url)
    connection = await asyncpg.connect(database_url)
    try:
        await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "0001")
        await connection.execute(RELEASED_ROWS_SCRIPT)
        yield connection
    finally:
        await connection.close()
        await drop_database(database_url)


async def test_the_migrations_match_the_models(runtime):
    async with runtime.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []


async def test_rows_of_revision_0001_survive_the_upgrade(released_database, database_url):
    queries = await released_database.fetch(SELECT_STATEMENTS_QUERY)
    expected_rows = {table_name: await released_database.fetch(query) for table_name, query in queries}
    assert all(expected_rows.values())

    await asyncio.to_thread(migrate_database, database_url)

    assert {table_name: await released_database.fetch(query) for table_name, query in queries} == expected_rows


async def test_only_unattached_uploads_of_revision_0001_expire(released_database, database_url):
    await asyncio.to_thread(migrate_database, database_url)

    remaining_days_by_is_attached = dict(await released_database.fetch(UPLOAD_EXPIRY_QUERY))

    assert remaining_days_by_is_attached == {True: None, False: 30}
