from datetime import datetime
from uuid import UUID

from lipat.domain.chat import ChatState
from lipat.domain.users import Role
from lipat.schemas.base import ErrorResponse, Schema
from lipat.schemas.fields import Name, OptionalDescription, OptionalName
from lipat.schemas.pagination import PageRequest


class SendMessageRequest(Schema):
    """The payload of `message:send`. It needs `body`, `imageUrl` or both."""

    client_id: Name
    """Chosen by the sender. A repeated value is acknowledged with the stored message."""
    order_id: UUID
    recipient_id: UUID | None = None
    """Defaults to the partner for a customer, and to the customer for other senders."""
    body: OptionalDescription = None
    image_url: OptionalName = None


class ChatMessageResponse(Schema):
    id: UUID
    client_id: str
    order_id: UUID
    sender_id: UUID
    recipient_id: UUID
    body: str
    image_url: str | None
    sent_at: datetime
    read_at: datetime | None


class MessageAckEvent(Schema):
    """The answer to `message:send`, with either `message` or `error`."""

    client_id: str | None
    message: ChatMessageResponse | None
    error: ErrorResponse | None


class MessagesReadEvent(Schema):
    order_id: UUID
    sender_id: UUID
    recipient_id: UUID
    message_ids: list[UUID]
    read_at: datetime


class MessageListRequest(PageRequest):
    peer_id: UUID | None = None
    """The other user of the thread. Without it, the list merges the caller's threads."""


class ChatPeer(Schema):
    id: UUID
    role: Role
    name: str
    photo_url: str | None
    phone: str | None


class ChatThreadResponse(Schema):
    order_id: UUID
    order_code: str
    peer: ChatPeer
    state: ChatState
    closes_at: datetime | None
    unread_count: int
    last_message: ChatMessageResponse | None


class UnreadThread(Schema):
    order_id: UUID
    peer_id: UUID
    unread_count: int


class UnreadMessagesResponse(Schema):
    unread_count: int
    threads: list[UnreadThread]
    """The 200 threads with the most recent unread messages. `unreadCount` covers all threads."""
