from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5


def create_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    """Create an engine from a standard `postgresql://` URL, which asyncpg parses with its `sslmode` and `host`."""
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={"dsn": database_url, "timeout": CONNECT_TIMEOUT_SECONDS},
        pool_size=pool_size,
        max_overflow=0,
        # Statement parameters hold personal data, and exceptions end up in the log.
        hide_parameters=True,
    )
