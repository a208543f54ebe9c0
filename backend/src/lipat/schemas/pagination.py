from typing import Annotated

from pydantic import Field

from lipat.schemas.base import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50


class PageRequest(Schema):
    """The query parameters of a list. Subclass it to add filters."""

    cursor: Annotated[str, Field(max_length=200)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
