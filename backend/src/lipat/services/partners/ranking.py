"""Keyset pagination of lists that are sorted in memory, because the database does not know road distances."""

from collections.abc import Iterable
from heapq import nsmallest
from typing import Protocol, TypeVar

from lipat.errors import InvalidInputError
from lipat.schemas.pagination import PageRequest

SortKey = tuple[int, ...]
"""Unique within a list. The empty key precedes every other."""


class Ranked(Protocol):
    @property
    def sort_key(self) -> SortKey: ...


RankedT = TypeVar("RankedT", bound=Ranked)


def select_page(items: Iterable[RankedT], request: PageRequest) -> tuple[list[RankedT], str | None]:
    """Return the page of `items` that follows the request's cursor, and the cursor of the next page."""
    previous_key = decode_cursor(request.cursor)
    remaining = [item for item in items if item.sort_key > previous_key]
    page = nsmallest(request.limit, remaining, key=lambda item: item.sort_key)
    return page, ".".join(map(str, page[-1].sort_key)) if len(remaining) > request.limit else None


def decode_cursor(cursor: str | None) -> SortKey:
    try:
        return () if cursor is None else tuple(map(int, cursor.split(".")))
    except ValueError as error:
        raise InvalidInputError("field_invalid", field="cursor") from error
