"""Keyset pagination, whose last page costs as much as its first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from dataclasses import KW_ONLY, dataclass, field
from datetime import datetime
from functools import cache
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Integer, Select, bindparam, select, tuple_, union_all
from sqlalchemy.orm import InstrumentedAttribute

from lipat.errors import InvalidInputError
from lipat.schemas.fields import Timestamp
from lipat.schemas.pagination import PageRequest
from lipat.services.unit_of_work import EntityT, UnitOfWork

RowT = TypeVar("RowT")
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


async def fetch_page(
    uow: UnitOfWork, query: Select[EntityT], time_column: TimeColumn, page: PageRequest, *, ascending: bool = False
) -> tuple[list[EntityT], str | None]:
    """Return one page of `query`, ordered by `time_column` and id, and the cursor of the next page."""
    entities = list(await uow.session.scalars(limit_to_page(query, time_column, page, ascending=ascending)))
    if len(entities) <= page.limit:
        return entities, None
    last_entity = entities[page.limit - 1]
    return entities[: page.limit], encode_cursor(getattr(last_entity, time_column.key), last_entity.id)


def limit_to_page(query: Select[RowT], time_column: TimeColumn, page: PageRequest, *, ascending: bool) -> Select[RowT]:
    """Limit `query` to the rows of `page` and one more, which shows that a next page exists."""
    columns = (time_column, time_column.parent.entity.id)
    if page.cursor is not None:
        position = _decode_cursor(page.cursor)
        query = query.where(tuple_(*columns) > position if ascending else tuple_(*columns) < position)
    return query.order_by(*(column if ascending else column.desc() for column in columns)).limit(page.limit + 1)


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
    # PostgreSQL reuses a plan only when the limit is in the SQL text. Planning joins takes longer than running them.
    row_limit = bindparam("row_limit", type_=Integer, literal_execute=source.reuses_plan)
    if source.alternatives:
        candidates = select(id_column).where(*conditions).order_by(*ordering).limit(row_limit)
        conditions = [id_column.in_(union_all(*(candidates.where(condition) for condition in source.alternatives)))]
    return source.query.where(*conditions).order_by(*ordering).limit(row_limit)
