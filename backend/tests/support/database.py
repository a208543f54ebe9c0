"""Creates and drops the databases of tests and development."""

import os
from urllib.parse import urlsplit

import asyncpg
from sqlalchemy import make_url


def get_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the server that `DATABASE_URL` names."""
    return _replace_database_name(os.environ.get("DATABASE_URL", "postgresql:///postgres"), database_name)


async def create_database(database_url: str) -> None:
    name = _quote_database_name(database_url)
    # Losing the last commits in a crash is harmless here, and commits no longer wait for the disk.
    await _execute_statements(
        database_url, f"CREATE DATABASE {name}", f"ALTER DATABASE {name} SET synchronous_commit = off"
    )


async def drop_database(database_url: str) -> None:
    await _execute_statements(
        database_url, f"DROP DATABASE IF EXISTS {_quote_database_name(database_url)} WITH (FORCE)"
    )


async def _execute_statements(database_url: str, *statements: str) -> None:
    connection = await asyncpg.connect(_replace_database_name(database_url, "postgres"))
    try:
        for statement in statements:
            await connection.execute(statement)
    finally:
        await connection.close()


def _replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def _quote_database_name(database_url: str) -> str:
    name = urlsplit(database_url).path.removeprefix("/")
    return '"' + name.replace('"', '""') + '"'
