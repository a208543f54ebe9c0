"""An operator's audited reading of an order's chats."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select

from lipat.domain.audit import AuditAction
from lipat.errors import NotFoundError
from lipat.models.audit import AuditEntry
from lipat.models.complaint import Complaint
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.operator_orders import TranscriptMessage
from lipat.schemas.pagination import PageRequest
from lipat.services.audit import record_audit_entry
from lipat.services.chat.history import list_order_messages
from lipat.services.unit_of_work import UnitOfWork

READING_PERIOD = timedelta(minutes=30)
"""Further pages and refetches within this period belong to the same audit entry."""

HAS_CASE_QUERY = select(exists().where(Complaint.order_id == bindparam("order_id")))
HAS_RECENT_READING_QUERY = select(
    exists().where(
        AuditEntry.order_id == bindparam("order_id"),
        AuditEntry.operator_id == bindparam("operator_id"),
        AuditEntry.action == AuditAction.CHAT_READ,
        AuditEntry.created_at > bindparam("period_start"),
    )
)
PARTICIPANT_QUERY = select(User.id, User.name, User.role).where(User.id == any_(bindparam("user_ids")))


async def read_transcript(
    uow: UnitOfWork, operator: User, order_id: UUID, page: PageRequest
) -> Page[TranscriptMessage]:
    if not await uow.session.scalar(HAS_CASE_QUERY, {"order_id": order_id}):
        raise NotFoundError("transcript_requires_case")
    await _audit_reading(uow, operator, order_id)
    messages = await list_order_messages(uow, order_id, page)
    user_ids = {user_id for message in messages.items for user_id in (message.sender_id, message.recipient_id)}
    user_by_id = {user.id: user for user in await uow.execute_statement(PARTICIPANT_QUERY, user_ids=list(user_ids))}
    items = [
        TranscriptMessage(
            **vars(message),
            sender_name=user_by_id[message.sender_id].name,
            sender_role=user_by_id[message.sender_id].role,
            recipient_name=user_by_id[message.recipient_id].name,
        )
        for message in messages.items
    ]
    return Page(items=items, next_cursor=messages.next_cursor)


async def _audit_reading(uow: UnitOfWork, operator: User, order_id: UUID) -> None:
    parameters = {"order_id": order_id, "operator_id": operator.id, "period_start": uow.now - READING_PERIOD}
    if not await uow.session.scalar(HAS_RECENT_READING_QUERY, parameters):
        record_audit_entry(uow, operator, AuditAction.CHAT_READ, order_id=order_id)
