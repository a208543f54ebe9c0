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
    read: bool
    created_at: datetime
