"""Adds work to the operators' queue and records its outcome."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert

from lipat.domain.queue import QueueKind, QueueOutcome
from lipat.domain.users import Role
from lipat.models.queue import QueueItem
from lipat.models.user import User
from lipat.schemas.events import Resource
from lipat.services.events import publish_change
from lipat.services.unit_of_work import UnitOfWork

OPEN_ITEM = insert(QueueItem).on_conflict_do_nothing()
CLOSE_ITEM = update(QueueItem).where(
    QueueItem.subject_id == bindparam("item_subject_id"), QueueItem.closed_at.is_(None)
)


async def open_queue_item(
    uow: UnitOfWork, kind: QueueKind, subject_id: UUID, *, user_id: UUID, due_at: datetime, order_id: UUID | None = None
) -> None:
    """Queue `subject_id` unless it is queued already. The item with the earliest `due_at` is listed first."""
    await uow.execute_statement(
        OPEN_ITEM,
        kind=kind,
        subject_id=subject_id,
        user_id=user_id,
        order_id=order_id,
        due_at=due_at,
        created_at=uow.now,
    )
    publish_change(uow, Role.OPERATOR, Resource.QUEUE)


async def close_queue_item(
    uow: UnitOfWork, subject_id: UUID, outcome: QueueOutcome, operator: User | None = None, note: str | None = None
) -> None:
    operator_id = operator.id if operator else None
    await uow.execute_statement(
        CLOSE_ITEM, item_subject_id=subject_id, closed_at=uow.now, outcome=outcome, operator_id=operator_id, note=note
    )
    publish_change(uow, Role.OPERATOR, Resource.QUEUE)
