from datetime import datetime
from uuid import UUID

from pydantic import StrictBool

from lipat.domain.accounts import ApplicationStatus, ApplicationStepKind, DeletionBlockerKind
from lipat.domain.users import NotificationSound, Role, UserStatus
from lipat.locales import Language
from lipat.schemas.account_fields import Code, Email, NewPassword, Password, Phone, VehiclePlate
from lipat.schemas.base import PatchRequest, Schema
from lipat.schemas.fields import Name, PhotoUrl


class UserResponse(Schema):
    id: UUID
    role: Role
    status: UserStatus
    status_note: str | None
    """The operator's reason for a rejection or a suspension."""
    name: str
    phone: str | None
    email: str | None
    has_password: bool
    photo_url: str | None
    language: Language
    notif_sound: NotificationSound
    vehicle_plate: str | None
    is_online: bool
    created_at: datetime


class UpdateMeRequest(PatchRequest):
    name: Name | None = None
    phone: Phone | None = None
    photo_url: PhotoUrl | None = None
    """Null removes the photo."""
    language: Language | None = None
    notif_sound: NotificationSound | None = None
    vehicle_plate: VehiclePlate | None = None
    is_online: StrictBool | None = None


class ChangePasswordRequest(Schema):
    current_password: Password | None = None
    """Required when the account has a password."""
    new_password: NewPassword


class ChangeEmailRequest(Schema):
    email: Email
    one_time_code: Code
    """The code that `POST /auth/code` sent to `email`."""
    current_password: Password | None = None
    """Required when the account has a password."""


class ApplicationStep(Schema):
    kind: ApplicationStepKind
    is_done: bool


class ApplicationResponse(Schema):
    status: ApplicationStatus
    steps: list[ApplicationStep]


class DeletionBlocker(Schema):
    kind: DeletionBlockerKind
    id: UUID
    """The id of the order, transaction or complaint. For the balance, the id of the user."""
    order_code: str | None = None
    amount: int | None = None
