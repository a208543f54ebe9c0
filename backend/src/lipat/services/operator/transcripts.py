"""An operator's audited reading of an order's chats."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from lipat.domain.audit import AuditAction
from lipat.errors import NotFoundError
from lipat.models.audit import AuditEntry
from lipat.models.chat import ChatMessage
from lipat.models.complaint import Complaint
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.chat import ChatMessageResponse
from lipat.schemas.operator_orders import TranscriptMessage
from lipat.schemas.pagination import PageRequest
from lipat.services.audit import record_audit_entry
from lipat.services.pagination import ListQuery
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

READING_PERIOD = timedelta(minutes=30)
"""Further pages and refetches within this period belong to the same audit entry."""

HAS_CASE = exists().where(Complaint.order_id == bindparam("order_id"))
HAS_RECENT_READING = exists().where(
    AuditEntry.order_id == bindparam("order_id"),
    AuditEntry.operator_id == bindparam("operator_id"),
    AuditEntry.action == AuditAction.CHAT_READ,
    AuditEntry.created_at > bindparam("period_start"),
)
ACCESS_QUERY = select(HAS_CASE, HAS_RECENT_READING)
TRANSCRIPT_LIST = ListQuery(
    select_projection(
        ChatMessage, Join(ChatMessage.sender, User.name, User.role), Join(ChatMessage.recipient, User.name)
    ).where(ChatMessage.order_id == bindparam("order_id")),
    ChatMessage.created_at,
    ascending=True,
)


async def read_transcript(
    uow: UnitOfWork, operator: User, order_id: UUID, page: PageRequest
) -> Page[TranscriptMessage]:
    result = await uow.execute_statement(
        ACCESS_QUERY, order_id=order_id, operator_id=operator.id, period_start=uow.now - READING_PERIOD
    )
    has_case, has_recent_reading = result.one()
    if not has_case:
        raise NotFoundError("transcript_requires_case")
    messages, next_cursor = await TRANSCRIPT_LIST.fetch_page(uow, page, order_id=order_id)
    if not has_recent_reading:
        record_audit_entry(uow, operator, AuditAction.CHAT_READ, order_id=order_id)
    return Page[TranscriptMessage](items=[_serialize_message(message) for message in messages], next_cursor=next_cursor)


def _serialize_message(message: ChatMessage) -> TranscriptMessage:
    return TranscriptMessage(
        **vars(ChatMessageResponse.from_attributes(message)),
        sender_name=message.sender.name,
        sender_role=message.sender.role,
        recipient_name=message.recipient.name,
    )
