from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from lipat.models.base import Base


async def test_the_migrations_match_the_models(runtime):
    async with runtime.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []
