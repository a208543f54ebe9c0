import structlog
from pydantic import ValidationError

from lipat.errors import LipatError
from lipat.locales import Language
from lipat.schemas.base import ErrorResponse
from lipat.schemas.errors import describe_error, describe_validation_errors

logger = structlog.get_logger(__name__)


def describe_exception(error: Exception, language: Language) -> ErrorResponse:
    """Convert any exception of a socket handler to the error format of the HTTP API."""
    if isinstance(error, LipatError):
        return describe_error(error, language)
    if isinstance(error, ValidationError):
        return describe_validation_errors(error.errors(), language)
    logger.error("socket_handler_failed", exc_info=error)
    return describe_error(LipatError("internal_error"), language)
