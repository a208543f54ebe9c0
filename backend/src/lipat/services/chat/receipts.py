"""Read receipts and unread counts."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, func, select, tuple_, update

from lipat.errors import NotFoundError
from lipat.models.chat import ChatMessage
from lipat.models.notification import Notification
from lipat.models.user import User
from lipat.schemas.chat import MessagesReadEvent, UnreadMessagesResponse, UnreadThread
from lipat.services.events import publish_event
from lipat.services.notifications import mark_notifications_read
from lipat.services.unit_of_work import UnitOfWork

MAX_UNREAD_THREADS = 200


def match_unread(recipient_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return and_(ChatMessage.recipient_id == recipient_id, ChatMessage.read_at.is_(None))


UNREAD_THREAD_QUERY = (
    select(
        ChatMessage.order_id,
        ChatMessage.sender_id.label("peer_id"),
        func.count().label("unread_count"),
        func.sum(func.count()).over().label("total_count"),
    )
    .where(match_unread(bindparam("user_id")))
    .group_by(ChatMessage.order_id, ChatMessage.sender_id)
    .order_by(func.max(ChatMessage.created_at).desc())
    .limit(MAX_UNREAD_THREADS)
)


async def count_unread_messages(uow: UnitOfWork, user: User) -> UnreadMessagesResponse:
    rows = (await uow.execute_statement(UNREAD_THREAD_QUERY, user_id=user.id)).all()
    return UnreadMessagesResponse(
        unread_count=rows[0].total_count if rows else 0, threads=[UnreadThread.from_attributes(row) for row in rows]
    )


async def mark_messages_read(uow: UnitOfWork, user: User, last_message_id: UUID) -> None:
    """Mark a message that `user` received, and the earlier ones of its thread, as read."""
    last_message = await uow.session.get(ChatMessage, last_message_id)
    if last_message is None or last_message.recipient_id != user.id:
        raise NotFoundError("not_found")
    order_id, sender_id, read_at = last_message.order_id, last_message.sender_id, uow.now
    is_unread_in_thread = and_(
        match_unread(user.id), ChatMessage.order_id == order_id, ChatMessage.sender_id == sender_id
    )
    is_displayed = tuple_(ChatMessage.created_at, ChatMessage.id) <= (last_message.created_at, last_message.id)
    statement = update(ChatMessage).where(is_unread_in_thread, is_displayed).values(read_at=read_at)
    message_ids = list(await uow.session.scalars(statement.returning(ChatMessage.id)))
    if not message_ids:
        return
    event = MessagesReadEvent(
        order_id=order_id, sender_id=sender_id, recipient_id=user.id, message_ids=message_ids, read_at=read_at
    )
    publish_event(uow, [sender_id, user.id], "message:read", event)
    await mark_notifications_read(
        uow,
        user,
        Notification.order_id == order_id,
        Notification.sender_id == sender_id,
        ~exists().where(is_unread_in_thread),
    )
