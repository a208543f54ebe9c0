from datetime import datetime
from uuid import UUID

from lipat.domain.accounts import PersonAction
from lipat.domain.users import Role, UserStatus
from lipat.schemas.base import Schema
from lipat.schemas.fields import Note, OptionalName, OptionalNote
from lipat.schemas.pagination import PageRequest
from lipat.schemas.users import ApplicationResponse, UserResponse


class PeopleRequest(PageRequest):
    query: OptionalName = None
    """The beginnings of words of a name or an e-mail address, the beginning of a phone number, or a shop's name."""
    role: Role | None = None
    status: UserStatus | None = None


class PersonSummary(UserResponse):
    shop_name: str | None


class PersonShop(Schema):
    id: UUID
    name: str
    photo_url: str | None
    address_text: str
    rating_avg: float
    rating_count: int


class PersonResponse(Schema):
    user: UserResponse
    application: ApplicationResponse | None
    """Present while the account is pending."""
    shop: PersonShop | None
    balance: int
    order_count: int
    active_order_count: int
    allowed_actions: list[PersonAction]


class ApproveApplicationRequest(Schema):
    note: OptionalNote = None


class StatusNoteRequest(Schema):
    note: Note
    """The reason, which the user reads."""


class ResetCodeResponse(Schema):
    code: str
    expires_at: datetime
