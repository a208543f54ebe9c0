import asyncio
import importlib
import pkgutil

from alembic import context
from sqlalchemy import Connection

from lipat import models
from lipat.config import DatabaseSettings
from lipat.gateways.database import create_engine
from lipat.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    for module in pkgutil.iter_modules(models.__path__, f"{models.__name__}."):
        importlib.import_module(module.name)
    engine = create_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(main())
