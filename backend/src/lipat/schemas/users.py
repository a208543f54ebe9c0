from datetime import datetime
from uuid import UUID

from lipat.domain.users import NotificationSound, Role, UserStatus
from lipat.locales import Language
from lipat.schemas.base import Schema


class UserResponse(Schema):
    id: UUID
    role: Role
    status: UserStatus
    name: str
    phone: str | None
    email: str | None
    photo_url: str | None
    language: Language
    notif_sound: NotificationSound
    vehicle_plate: str | None
    is_online: bool
    created_at: datetime
