"""An operator's audited reading of an order's chats."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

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


async def read_transcript(
    uow: UnitOfWork, operator: User, order_id: UUID, page: PageRequest
) -> Page[TranscriptMessage]:
    if not await uow.session.scalar(select(exists().where(Complaint.order_id == order_id))):
        raise NotFoundError("transcript_requires_case")
    await _audit_reading(uow, operator, order_id)
    messages = await list_order_messages(uow, order_id, page)
    user_ids = {user_id for message in messages.items for user_id in (message.sender_id, message.recipient_id)}
    user_by_id = {user.id: user for user in await uow.session.scalars(select(User).where(User.id.in_(user_ids)))}
    items = [
        TranscriptMessage(
            **dict(message),
            sender_name=user_by_id[message.sender_id].name,
            sender_role=user_by_id[message.sender_id].role,
            recipient_name=user_by_id[message.recipient_id].name,
        )
        for message in messages.items
    ]
    return Page(items=items, next_cursor=messages.next_cursor)


async def _audit_reading(uow: UnitOfWork, operator: User, order_id: UUID) -> None:
    has_recent_entry = exists().where(
        AuditEntry.order_id == order_id,
        AuditEntry.operator_id == operator.id,
        AuditEntry.action == AuditAction.CHAT_READ,
        AuditEntry.created_at > uow.now - READING_PERIOD,
    )
    if not await uow.session.scalar(select(has_recent_entry)):
        record_audit_entry(uow, operator, AuditAction.CHAT_READ, order_id=order_id)
