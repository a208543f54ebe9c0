"""Keyset pagination, whose last page costs as much as its first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from dataclasses import KW_ONLY, dataclass, field
from datetime import datetime
from functools import cache
from typing import Generic
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Integer, Select, bindparam, select, tuple_, union_all
from sqlalchemy.orm import InstrumentedAttribute

from lipat.errors import InvalidInputError
from lipat.schemas.fields import Timestamp
from lipat.schemas.pagination import PageRequest
from lipat.services.conditions import match_any
from lipat.services.unit_of_work import EntityT, UnitOfWork

TimeColumn = InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]

CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


@dataclass(frozen=True, eq=False)
class ListQuery(Generic[EntityT]):
    """The rows of `query`, ordered by `time_column` and id. Create it once, because its statements are cached."""

    query: Select[EntityT]
    time_column: TimeColumn
    """Rows in which it is null are omitted."""
    _: KW_ONLY
    ascending: bool = False
    filters: Mapping[str, ColumnElement[bool]] = field(default_factory=dict)
    """Conditions by the name of their parameter. One is skipped when that parameter is None or an empty list."""
    alternatives: Sequence[ColumnElement[bool]] = ()
    """Conditions of which a row must meet one. No index serves their OR, so each supplies a page of candidates."""
    reuses_plan: bool = True
    """False when the best index depends on a parameter's value, as it does on the width of a range."""

    async def fetch_page(
        self, uow: UnitOfWork, page: PageRequest, **parameters: object
    ) -> tuple[list[EntityT], str | None]:
        """Return the rows of `page` and the cursor of the next page."""
        # A list is written into the SQL text, and each distinct text takes memory as a prepared statement.
        parameters |= {name: sorted(set(value)) for name, value in parameters.items() if isinstance(value, list)}
        filter_names = tuple(name for name in self.filters if parameters.get(name) not in (None, []))
        statement = _build_statement(self, filter_names, has_cursor=page.cursor is not None)
        if page.cursor is not None:
            parameters["cursor_time"], parameters["cursor_id"] = _decode_cursor(page.cursor)
        # The extra row shows that a next page exists.
        rows = list(await uow.session.scalars(statement, {**parameters, "row_limit": page.limit + 1}))
        if len(rows) <= page.limit:
            return rows, None
        last_row = rows[page.limit - 1]
        return rows[: page.limit], encode_cursor(getattr(last_row, self.time_column.key), last_row.id)


def encode_cursor(time: datetime, entity_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((time, entity_id))).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("field_invalid", field="cursor") from error


@cache
def _build_statement(source: ListQuery[EntityT], filter_names: tuple[str, ...], *, has_cursor: bool) -> Select[EntityT]:
    time_column, id_column = source.time_column, source.time_column.parent.entity.id
    conditions = [source.filters[name] for name in filter_names]
    if time_column.nullable:
        conditions.append(time_column.is_not(None))
    if has_cursor:
        key = tuple_(time_column, id_column)
        cursor = tuple_(bindparam("cursor_time", type_=time_column.type), bindparam("cursor_id", type_=id_column.type))
        conditions.append(key > cursor if source.ascending else key < cursor)
    ordering = [column.asc() if source.ascending else column.desc() for column in (time_column, id_column)]
    # With the limit as a parameter, PostgreSQL plans each request anew, which takes longer than running the joins.
    row_limit = bindparam("row_limit", type_=Integer, literal_execute=source.reuses_plan)
    if source.alternatives:
        if source.query.whereclause is not None:
            conditions.append(source.query.whereclause)
        page_ids = select(id_column).where(*conditions).order_by(*ordering).limit(row_limit)
        candidate_ids = union_all(*(page_ids.where(alternative) for alternative in source.alternatives))
        conditions = [match_any(id_column, candidate_ids)]
    return source.query.where(*conditions).order_by(*ordering).limit(row_limit)
