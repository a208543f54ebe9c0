from collections.abc import Sequence
from typing import Any, NamedTuple

from lipat.gateways.events import EventPublisher, get_role_room, get_user_room
from lipat.models.user import User
from lipat.schemas.base import Schema


class PublishedEvent(NamedTuple):
    rooms: Sequence[str]
    name: str
    payload: dict[str, Any]


class RecordingEventPublisher(EventPublisher):
    def __init__(self) -> None:
        super().__init__()
        self.published_events: list[PublishedEvent] = []

    async def publish_event(self, rooms: Sequence[str], name: str, payload: Schema) -> None:
        self.published_events.append(PublishedEvent(rooms, name, payload.model_dump(mode="json")))
        await super().publish_event(rooms, name, payload)

    def list_payloads(self, user: User, name: str) -> list[dict[str, Any]]:
        """Return the payloads of the `name` events that were addressed to `user`."""
        rooms = {get_user_room(user.id), get_role_room(user.role)}
        return [event.payload for event in self.published_events if event.name == name and rooms & set(event.rooms)]
