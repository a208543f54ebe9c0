from lipat.schemas.base import Schema
from lipat.schemas.events import OrderStatusEvent, ResourceChangedEvent
from lipat.schemas.notifications import NotificationResponse

SOCKET_PAYLOADS: list[type[Schema]] = [NotificationResponse, OrderStatusEvent, ResourceChangedEvent]
"""Added to the OpenAPI document, so that the app's socket types are generated too."""
