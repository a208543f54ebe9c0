"""The transaction in which every use case runs."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, TypeVar

import structlog
from sqlalchemy import CursorResult, Executable
from sqlalchemy.ext.asyncio import AsyncSession

from lipat.config import Settings
from lipat.gateways.database import create_engine
from lipat.gateways.registry import Gateways
from lipat.geo.region import Region
from lipat.models.base import Entity, generate_id

EntityT = TypeVar("EntityT", bound=Entity)
Effect = Callable[[], Awaitable[object]]

logger = structlog.get_logger(__name__)


class Runtime:
    """What a worker holds for its lifetime."""

    def __init__(self, settings: Settings, gateways: Gateways, region: Region) -> None:
        self.settings = settings
        self.gateways = gateways
        self.region = region
        self.engine = create_engine(settings.database_url, settings.database_pool_size)

    @asynccontextmanager
    async def begin_work(self) -> AsyncIterator["UnitOfWork"]:
        """Yield a unit of work that commits when the block ends and rolls back when it raises."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            uow = UnitOfWork(self, session)
            yield uow
            await uow.commit_changes()


class UnitOfWork:
    """A database session, and the effects that must wait for its commit."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.session = session
        self.settings = runtime.settings
        self.gateways = runtime.gateways
        self.region = runtime.region
        self._effects: list[Effect] = []

    @property
    def now(self) -> datetime:
        return self.gateways.clock.get_time()

    @property
    def local_now(self) -> datetime:
        return self.now.astimezone(self.region.time_zone)

    def add_entity(self, entity: EntityT) -> EntityT:
        """Give `entity` its id and creation time, and insert it at the next flush."""
        entity.id = entity.id or generate_id()
        entity.created_at = self.now
        self.session.add(entity)
        return entity

    async def insert_entity(self, entity: EntityT) -> EntityT:
        """Insert `entity` now, so that it has its column defaults and other rows can refer to it."""
        self.add_entity(entity)
        await self.session.flush()
        return entity

    async def execute_statement(self, statement: Executable, **parameters: object) -> CursorResult[*tuple[Any, ...]]:
        """Run `statement` without the ORM: pending changes are not flushed, and loaded entities are not updated."""
        connection = await self.session.connection()
        return await connection.execute(statement, parameters)

    def defer_effect(self, effect: Effect) -> None:
        """Run `effect` after the commit, and not at all after a rollback."""
        self._effects.append(effect)

    async def commit_changes(self) -> None:
        """Commit, which releases the locks and the connection, then run the deferred effects."""
        await self.session.commit()
        effects, self._effects = self._effects, []
        for effect in effects:
            try:
                await effect()
            except Exception:
                # The change is committed, so the request must not be reported as failed.
                logger.exception("deferred_effect_failed")
