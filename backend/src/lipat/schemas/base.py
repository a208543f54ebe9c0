from collections.abc import Container
from typing import Any, Generic, Self, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """A request, response or socket payload: snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )

    @classmethod
    def from_attributes(cls, source: object) -> Self:
        """Like `model_validate`, without its failing lookup of each camelCase alias."""
        return cls.model_validate(source, by_alias=False, by_name=True)


class PatchRequest(Schema):
    """A request whose fields are all optional."""

    def get_changes(self, nullable: Container[str] = ()) -> dict[str, Any]:
        """Return the fields that were sent. A null clears a field in `nullable` and is ignored for any other."""
        return {
            name: value
            for name, value in self
            if name in self.model_fields_set and (value is not None or name in nullable)
        }


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str]
    """The message to show beside each refused request field."""
    current_total: int | None = None
    """Present when `code` is `price_changed`."""
