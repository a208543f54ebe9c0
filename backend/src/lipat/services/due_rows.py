from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from lipat.services.unit_of_work import EntityT, Runtime, UnitOfWork

logger = structlog.get_logger(__name__)


async def process_due_rows(
    runtime: Runtime,
    model: type[EntityT],
    due_column: InstrumentedAttribute[datetime | None],
    process_row: Callable[[UnitOfWork, EntityT], Awaitable[object]],
    *conditions: ColumnElement[bool],
) -> None:
    """Lock and process each row whose `due_column` has passed, in a transaction of its own.

    Rows that another transaction holds are skipped. A row that fails is logged and left for the next run.
    """
    failed_ids: list[UUID] = []
    while True:
        row_id = None
        try:
            async with runtime.begin_work() as uow:
                row = await uow.session.scalar(
                    select(model)
                    .where(due_column <= uow.now, model.id.not_in(failed_ids), *conditions)
                    .order_by(due_column)
                    .limit(1)
                    .with_for_update(key_share=True, skip_locked=True)
                )
                if row is None:
                    return
                row_id = row.id
                await process_row(uow, row)
        except Exception:
            if row_id is None:
                raise
            logger.exception("due_row_failed", table=model.__tablename__, row_id=row_id)
            failed_ids.append(row_id)
