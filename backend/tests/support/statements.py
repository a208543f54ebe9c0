from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncEngine


@contextmanager
def record_statements(engine: AsyncEngine) -> Iterator[list[str]]:
    """Yield a list that receives the SQL of each statement that `engine` executes within the block."""
    statements: list[str] = []

    def append_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", append_statement)
