"""Keyset pagination, whose last page costs as much as its first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from lipat.errors import InvalidInputError
from lipat.schemas.fields import Timestamp
from lipat.schemas.pagination import PageRequest
from lipat.services.unit_of_work import EntityT, UnitOfWork

RowT = TypeVar("RowT")
TimeColumn = InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]

CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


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
