"""Socket events, sent once the transaction has committed."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from lipat.domain.users import Role
from lipat.gateways.events import get_role_room, get_session_room, get_user_room
from lipat.models.user import User
from lipat.schemas.base import Schema
from lipat.schemas.events import Resource, ResourceChangedEvent
from lipat.services.unit_of_work import UnitOfWork

Recipient = UUID | Role
"""One user, or every active user of a role."""


def publish_event(uow: UnitOfWork, recipients: Iterable[Recipient], name: str, payload: Schema) -> None:
    rooms = [get_role_room(item) if isinstance(item, Role) else get_user_room(item) for item in recipients]
    uow.defer_effect(partial(uow.gateways.events.publish_event, rooms, name, payload))


def publish_change(uow: UnitOfWork, recipient: Recipient, resource: Resource) -> None:
    """Make the apps of `recipient` refetch `resource`."""
    publish_event(uow, [recipient], "resource:changed", ResourceChangedEvent(resource=resource))


def disconnect_sessions(uow: UnitOfWork, session_ids: Iterable[UUID]) -> None:
    for session_id in session_ids:
        uow.defer_effect(partial(uow.gateways.events.disconnect_room, get_session_room(session_id)))


def disconnect_user(uow: UnitOfWork, user_id: UUID) -> None:
    uow.defer_effect(partial(uow.gateways.events.disconnect_room, get_user_room(user_id)))


def refresh_user_sockets(uow: UnitOfWork, user: User) -> None:
    """Apply a change of `user.status`: rooms are assigned on connection, so the user's apps must connect again."""
    publish_change(uow, user.id, Resource.ACCOUNT)
    disconnect_user(uow, user.id)
