"""Builds the one error format, for HTTP responses and socket acknowledgements."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from lipat.errors import LipatError, PriceChangedError
from lipat.locales import Language, format_message
from lipat.schemas.base import ErrorResponse
from lipat.schemas.fields import InvalidFieldError

ERROR_CODE_BY_VALIDATION_TYPE = {
    "missing": "field_required",
    "string_too_short": "field_too_short",
    "string_too_long": "field_too_long",
    "string_unicode": "field_unsupported_character",
    "too_long": "field_too_many",
    "greater_than_equal": "field_too_small",
    "less_than_equal": "field_too_large",
    "int_type": "field_not_integer",
    "int_parsing": "field_not_integer",
    "float_type": "field_not_number",
    "float_parsing": "field_not_number",
    "finite_number": "field_not_number",
}


def describe_error(error: LipatError, language: Language) -> ErrorResponse:
    message = format_message(language, f"errors.{error.code}", **error.parameters)
    return ErrorResponse(
        code=error.code,
        message=message,
        fields={error.field: message} if error.field else {},
        current_total=error.current_total if isinstance(error, PriceChangedError) else None,
    )


def describe_validation_errors(errors: Sequence[ErrorDetails], language: Language) -> ErrorResponse:
    """Describe Pydantic `errors` by top-level field, without echoing their input, which may be a password."""
    fields: dict[str, str] = {}
    for error in errors:
        if error["loc"] and isinstance(field := error["loc"][0], str):
            fields.setdefault(field, _format_validation_error(error, language))
    message = next(iter(fields.values()), format_message(language, "errors.invalid_request"))
    return ErrorResponse(code="invalid_request", message=message, fields=fields)


def _format_validation_error(error: ErrorDetails, language: Language) -> str:
    context = error.get("ctx", {})
    if isinstance(cause := context.get("error"), InvalidFieldError):
        return format_message(language, f"errors.{cause.code}", **cause.parameters)
    code = ERROR_CODE_BY_VALIDATION_TYPE.get(error["type"], "field_invalid")
    return format_message(language, f"errors.{code}", **context)
