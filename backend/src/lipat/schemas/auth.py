from typing import Literal

from lipat.domain.users import Role
from lipat.schemas.account_fields import Code, Identifier, NewPassword, Password
from lipat.schemas.base import Schema
from lipat.schemas.fields import Name
from lipat.schemas.users import UserResponse


class SignUpRequest(Schema):
    role: Literal[Role.CUSTOMER, Role.PARTNER, Role.COURIER]
    name: Name
    identifier: Identifier
    password: NewPassword | None = None
    """Required when `identifier` is a phone number."""
    one_time_code: Code | None = None
    """Required when `identifier` is an e-mail address."""


class SignInRequest(Schema):
    identifier: Identifier
    password: Password | None = None
    one_time_code: Code | None = None


class SendCodeRequest(Schema):
    identifier: Identifier


class SentCodeResponse(Schema):
    resend_after_seconds: int


class ResetPasswordRequest(Schema):
    identifier: Identifier
    one_time_code: Code
    new_password: NewPassword


class CreateOperatorRequest(Schema):
    name: Name
    identifier: Identifier
    password: NewPassword


class SessionResponse(Schema):
    access_token: str
    user: UserResponse
