"""Payloads of the socket events that keep the app's cache current."""

from enum import StrEnum
from uuid import UUID

from lipat.domain.orders.states import OrderStatus
from lipat.schemas.base import Schema


class Resource(StrEnum):
    """The OpenAPI tags. After `resource:changed`, the app refetches every query with that tag."""

    ACCOUNT = "account"
    ADDRESSES = "addresses"
    CHAT = "chat"
    COMPLAINTS = "complaints"
    JOBS = "jobs"
    NOTIFICATIONS = "notifications"
    ORDERS = "orders"
    PARTNERS = "partners"
    PEOPLE = "people"
    PLACES = "places"
    QUEUE = "queue"
    REPORTS = "reports"
    SYSTEM = "system"
    UPLOADS = "uploads"
    WALLET = "wallet"


class ResourceChangedEvent(Schema):
    resource: Resource


class OrderStatusEvent(Schema):
    """Sent after every change of an order, also when its status stays the same."""

    order_id: UUID
    status: OrderStatus
