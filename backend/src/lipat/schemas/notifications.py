from datetime import datetime
from uuid import UUID

from lipat.schemas.base import Schema


class NotificationResponse(Schema):
    id: UUID
    user_id: UUID
    kind: str
    title: str
    body: str
    order_id: UUID | None
    transaction_id: UUID | None
    complaint_id: UUID | None
    sender_id: UUID | None
    """Set for a chat message: the other user of the thread."""
    read: bool
    created_at: datetime


class UnreadNotificationsResponse(Schema):
    unread_count: int
