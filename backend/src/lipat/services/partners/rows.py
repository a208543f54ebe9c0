from typing import Any

from sqlalchemy import Executable

from lipat.services.unit_of_work import UnitOfWork

Columns = dict[str, Any]


async def fetch_rows(uow: UnitOfWork, query: Executable, **parameters: object) -> list[Columns]:
    result = await uow.execute_statement(query, **parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
