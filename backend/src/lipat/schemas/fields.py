"""Validated field types for requests. A validator refuses a value by raising `InvalidFieldError`."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

MAX_AMOUNT = 1_000_000_000
MAX_SHORT_TEXT_LENGTH = 100
MAX_MEDIUM_TEXT_LENGTH = 500
MAX_LONG_TEXT_LENGTH = 2000

# PostgreSQL cannot store NUL, and no other control character except tab and line breaks is text.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class InvalidFieldError(ValueError):
    """`code` is the key under `[errors]` in the locale catalogs, and `parameters` fill its placeholders."""

    def __init__(self, code: str, /, **parameters: object) -> None:
        super().__init__(code)
        self.code = code
        self.parameters = parameters


def reject_control_characters(text: str) -> str:
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise InvalidFieldError("field_unsupported_character")
    return text


def reject_blank(text: str) -> str:
    if not text:
        raise InvalidFieldError("field_required")
    return text


def convert_blank_to_none(text: str | None) -> str | None:
    return text or None


Printable = AfterValidator(reject_control_characters)
NotBlank = AfterValidator(reject_blank)
BlankAsNone = AfterValidator(convert_blank_to_none)

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_SHORT_TEXT_LENGTH), Printable]
MediumText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_MEDIUM_TEXT_LENGTH), Printable]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_LONG_TEXT_LENGTH), Printable]

Name = Annotated[ShortText, NotBlank]
Note = Annotated[MediumText, NotBlank]
Description = Annotated[LongText, NotBlank]
PhotoUrl = Annotated[ShortText, NotBlank]
OptionalName = Annotated[ShortText | None, BlankAsNone]
OptionalNote = Annotated[MediumText | None, BlankAsNone]
OptionalDescription = Annotated[LongText | None, BlankAsNone]

Amount = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)]
PositiveAmount = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT)]
Timestamp = Annotated[AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))]

# Query parameters arrive as text; JSON bodies take the strict types, which refuse `true` and `"1"`.
LatitudeParameter = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
LongitudeParameter = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Latitude = Annotated[LatitudeParameter, Field(strict=True)]
Longitude = Annotated[LongitudeParameter, Field(strict=True)]
