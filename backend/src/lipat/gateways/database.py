from functools import partial

import asyncpg
from sqlalchemy import event
from sqlalchemy.engine import AdaptedConnection, ExceptionContext
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from lipat.errors import UnavailableError
from lipat.gateways.connection_pool import FifoPool

CONNECT_TIMEOUT_SECONDS = 5
# Connection exception, insufficient resources (a full disk), operator intervention (a shutdown) and system error.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57", "58")


def create_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    """Create an engine that raises `UnavailableError` when PostgreSQL fails. `database_url` is a libpq URL."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(_open_connection, database_url),
        poolclass=FifoPool,
        pool_size=pool_size,
        max_overflow=0,
        # Statement parameters hold personal data.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine.pool, "checkout", _reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", _convert_outage)
    return engine


async def _open_connection(database_url: str) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise UnavailableError("service_unavailable") from error


def _reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that closed while idle. Unlike `pool_pre_ping`, this needs no round trip."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def _convert_outage(context: ExceptionContext) -> UnavailableError | None:
    error = context.original_exception
    # SQLAlchemy also sets `is_disconnect` for a cancellation, which must propagate.
    is_disconnected = isinstance(error, OSError) or (context.is_disconnect and isinstance(error, Exception))
    sqlstate = getattr(error, "sqlstate", None) or ""
    if is_disconnected or sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES):
        return UnavailableError("service_unavailable")
    return None
