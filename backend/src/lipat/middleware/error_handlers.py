"""Converts every exception to the one error format."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from lipat import errors
from lipat.locales import Language, parse_accept_language
from lipat.schemas.errors import describe_error, describe_validation_errors

STATUS_BY_ERROR_TYPE: dict[type[errors.LipatError], HTTPStatus] = {
    errors.UnauthenticatedError: HTTPStatus.UNAUTHORIZED,
    errors.ForbiddenError: HTTPStatus.FORBIDDEN,
    errors.NotFoundError: HTTPStatus.NOT_FOUND,
    errors.ConflictError: HTTPStatus.CONFLICT,
    errors.ContentTooLargeError: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    errors.InvalidInputError: HTTPStatus.UNPROCESSABLE_ENTITY,
    errors.RateLimitedError: HTTPStatus.TOO_MANY_REQUESTS,
    errors.UnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
    errors.LipatError: HTTPStatus.INTERNAL_SERVER_ERROR,
}

logger = structlog.get_logger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(errors.LipatError)(handle_lipat_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(RedisError)(_handle_outage)
    app.exception_handler(PoolTimeoutError)(_handle_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def handle_lipat_error(request: Request, error: errors.LipatError) -> JSONResponse:
    status = next(status for error_type, status in STATUS_BY_ERROR_TYPE.items() if isinstance(error, error_type))
    if isinstance(error, errors.UnavailableError):
        logger.error(error.code, exc_info=error)
    body = describe_error(error, _get_language(request))
    headers = {"WWW-Authenticate": "Bearer"} if status is HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(body.model_dump(exclude_none=True), status, headers)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    details = error.errors()
    for detail in details:
        # FastAPI starts each location with its source, such as "body" or "query".
        detail["loc"] = detail["loc"][1:]
    body = describe_validation_errors(details, _get_language(request))
    return JSONResponse(body.model_dump(exclude_none=True), HTTPStatus.UNPROCESSABLE_ENTITY)


async def _handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI answers 400 to any failure to read a body, including a full disk under an upload's temporary file.
    if isinstance(error.__cause__, OSError):
        return await _handle_outage(request, error.__cause__)
    code = "not_found" if error.status_code == HTTPStatus.NOT_FOUND else "invalid_request"
    body = describe_error(errors.LipatError(code), _get_language(request))
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


async def _handle_outage(request: Request, cause: Exception) -> JSONResponse:
    error = errors.UnavailableError("service_unavailable")
    error.__cause__ = cause
    return await handle_lipat_error(request, error)


async def _handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return await handle_lipat_error(request, errors.LipatError("internal_error"))


def _get_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language"))
