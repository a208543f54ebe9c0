"""Forces two transactions to overlap, so that a race test does not depend on timing."""

import asyncio
from unittest.mock import patch

from sqlalchemy import text

from lipat.services.unit_of_work import UnitOfWork

LOCK_WAITER_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def run_interleaved(runtime, first, second):
    """Run two coroutines, pausing `first` before its first commit until `second` ends or waits for a lock."""
    commit_changes = UnitOfWork.commit_changes
    second_task = None

    async def commit_after_overlap(uow):
        nonlocal second_task
        if second_task is None:
            second_task = asyncio.create_task(second)
            while not second_task.done() and not await connection.scalar(LOCK_WAITER_COUNT_QUERY):
                await asyncio.wait([second_task], timeout=0.01)
        await commit_changes(uow)

    # Autocommit, because pg_stat_activity does not change within a transaction.
    async with runtime.engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        with patch.object(UnitOfWork, "commit_changes", commit_after_overlap):
            return await first, await second_task
