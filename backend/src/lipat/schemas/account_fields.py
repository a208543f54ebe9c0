"""Field types that convert what a user typed to the stored form."""

import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from lipat.domain.accounts import CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from lipat.domain.identifiers import is_email, parse_email, parse_phone, parse_vehicle_plate
from lipat.schemas.fields import InvalidFieldError, Name


def validate_phone(text: str) -> str:
    return _require_parsed(parse_phone(text), "phone_invalid")


def validate_email(text: str) -> str:
    return _require_parsed(parse_email(text), "email_invalid")


def validate_identifier(text: str) -> str:
    return validate_email(text) if is_email(text) else _require_parsed(parse_phone(text), "identifier_invalid")


def validate_vehicle_plate(text: str) -> str:
    return _require_parsed(parse_vehicle_plate(text), "vehicle_plate_invalid")


def validate_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise InvalidFieldError("code_malformed", length=CODE_LENGTH)
    return code


def _require_parsed(value: str | None, error_code: str) -> str:
    if value is None:
        raise InvalidFieldError(error_code)
    return value


Phone = Annotated[Name, AfterValidator(validate_phone)]
Email = Annotated[Name, AfterValidator(validate_email)]
Identifier = Annotated[Name, AfterValidator(validate_identifier)]
VehiclePlate = Annotated[Name, AfterValidator(validate_vehicle_plate)]
Code = Annotated[Name, AfterValidator(validate_code)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
