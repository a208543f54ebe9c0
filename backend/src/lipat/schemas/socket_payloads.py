from lipat.schemas.base import Schema
from lipat.schemas.chat import ChatMessageResponse, MessageAckEvent, MessagesReadEvent, SendMessageRequest
from lipat.schemas.events import OrderStatusEvent, ResourceChangedEvent
from lipat.schemas.notifications import NotificationResponse

SOCKET_PAYLOADS: list[type[Schema]] = [
    ChatMessageResponse,
    MessageAckEvent,
    MessagesReadEvent,
    NotificationResponse,
    OrderStatusEvent,
    ResourceChangedEvent,
    SendMessageRequest,
]
"""Added to the OpenAPI document, so that the app's socket types are generated too."""
