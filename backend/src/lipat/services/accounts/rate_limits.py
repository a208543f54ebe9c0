from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from limits import RateLimitItem, RateLimitItemPerMinute

from lipat.errors import LipatError, RateLimitedError
from lipat.services.unit_of_work import UnitOfWork

FAILED_SIGN_IN_LIMIT = RateLimitItemPerMinute(10, 15, namespace="sign_in")
CODE_LIMIT = RateLimitItemPerMinute(10, 60, namespace="code")
# High, because a mobile carrier puts thousands of phones behind one address.
CLIENT_ADDRESS_LIMIT = RateLimitItemPerMinute(1000, 15, namespace="client_address")


async def limit_client_address(uow: UnitOfWork, client_address: str) -> None:
    if not await uow.gateways.rate_limiter.hit(CLIENT_ADDRESS_LIMIT, client_address):
        raise _create_error("client_rate_limited", CLIENT_ADDRESS_LIMIT)


@asynccontextmanager
async def limit_failed_sign_ins(uow: UnitOfWork, identifier: str, client_address: str) -> AsyncIterator[None]:
    """Guard a block that checks a credential and raises when it is wrong."""
    limiter = uow.gateways.rate_limiter
    if not await limiter.test(CLIENT_ADDRESS_LIMIT, client_address):
        raise _create_error("client_rate_limited", CLIENT_ADDRESS_LIMIT)
    # Counted before the check and cleared after a success, so that concurrent attempts cannot exceed the limit.
    if not await limiter.hit(FAILED_SIGN_IN_LIMIT, identifier, client_address):
        raise _create_error("sign_in_rate_limited", FAILED_SIGN_IN_LIMIT)
    try:
        yield
    except LipatError:
        await limiter.hit(CLIENT_ADDRESS_LIMIT, client_address)
        raise
    await limiter.clear(FAILED_SIGN_IN_LIMIT, identifier, client_address)


@asynccontextmanager
async def limit_sent_codes(uow: UnitOfWork, identifier: str) -> AsyncIterator[None]:
    """Guard a block that sends a code. A block that raises is not counted."""
    limiter = uow.gateways.rate_limiter
    if not await limiter.test(CODE_LIMIT, identifier):
        raise _create_error("code_rate_limited", CODE_LIMIT)
    yield
    await limiter.hit(CODE_LIMIT, identifier)


def _create_error(code: str, limit: RateLimitItem) -> RateLimitedError:
    return RateLimitedError(code, count=limit.amount, minutes=limit.multiples)
