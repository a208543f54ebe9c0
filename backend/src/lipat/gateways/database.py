from typing import Any

from pydantic_core import from_json
from sqlalchemy import event
from sqlalchemy.engine import AdaptedConnection, Dialect, ExceptionContext
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from lipat.errors import UnavailableError
from lipat.gateways.connection_pool import FifoPool

CONNECT_TIMEOUT_SECONDS = 5
# Per connection. The frequent statements would evict each other from the default 100. Varied list filters can fill any
# size, with statements that take 50 kB each in the worker and 200 kB in PostgreSQL.
PREPARED_STATEMENT_CACHE_SIZE = 200
# Connection exception, insufficient resources (a full disk), operator intervention (a shutdown) and system error.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57", "58")


def create_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    """Create an engine that raises `UnavailableError` when PostgreSQL fails. `database_url` is a libpq URL."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
        },
        poolclass=FifoPool,
        pool_size=pool_size,
        max_overflow=0,
        json_deserializer=from_json,
        # Statement parameters hold personal data.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "do_connect", _open_connection, named=True)
    event.listen(engine.sync_engine.pool, "checkout", _reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", _convert_outage)
    return engine


def _open_connection(dialect: Dialect, cparams: dict[str, Any], **_: object) -> DBAPIConnection:
    try:
        return dialect.connect(**cparams)
    except (OSError, dialect.loaded_dbapi.Error) as error:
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
