from typing import Any

from sqlalchemy import Executable

from lipat.services.unit_of_work import UnitOfWork

Columns = dict[str, Any]


async def fetch_rows(uow: UnitOfWork, query: Executable, **parameters: object) -> list[Columns]:
    """Run a column query on the session's connection, which skips the ORM's flush and result processing."""
    connection = await uow.session.connection()
    result = await connection.execute(query, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
