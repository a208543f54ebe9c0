"""Read-only copies of entities, for responses.

A projection is a named tuple with the selected attributes of a model and the model's properties. It is typed as the
model, so one serializer accepts both. It loads and reads several times faster, because the session does not track it.
"""

from collections import namedtuple
from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import Row, Select, inspect, select
from sqlalchemy.orm import Bundle, InstrumentedAttribute, QueryableAttribute, aliased

from lipat.models.base import Entity
from lipat.services.unit_of_work import EntityT

RowProcessor = Callable[[Row[*tuple[Any, ...]]], Any]


class Join:
    """A relationship to one entity, and the attributes to select from that entity."""

    def __init__(self, relationship: InstrumentedAttribute[Any], *attributes: "Attribute") -> None:
        self.relationship = relationship
        self.attributes = attributes


Attribute = InstrumentedAttribute[Any] | Join


class ProjectionBundle(Bundle[Any]):
    """Creates a projection of `model` from its part of a row. The first of `members` is the id."""

    def __init__(self, model: type[Entity], members: dict[str, QueryableAttribute[Any] | Bundle[Any]]) -> None:
        super().__init__(model.__name__, *members.values())
        properties = {name: value for name, value in vars(model).items() if isinstance(value, property)}
        # Without slots, an assignment to a column that was not selected would succeed and never be stored.
        namespace = {**properties, "__slots__": ()}
        self._projection_class = type(model.__name__, (namedtuple(model.__name__, members),), namespace)

    def create_row_processor(self, query: object, procs: Sequence[RowProcessor], labels: object) -> RowProcessor:
        get_id, projection_class = procs[0], self._projection_class
        return lambda row: None if get_id(row) is None else projection_class(*[get_value(row) for get_value in procs])


def select_projection(model: type[EntityT], *attributes: Attribute) -> Select[EntityT]:
    """Select the id and `attributes` of `model`. Where `attributes` name no column, every column is selected."""
    bundle, relationships = _build_bundle(model, attributes)
    query = select(bundle).select_from(model)
    for relationship in relationships:
        query = query.outerjoin(relationship)
    return query


def _build_bundle(
    source: type[Entity], attributes: Sequence[Attribute]
) -> tuple[ProjectionBundle, list[QueryableAttribute[Any]]]:
    """Return the bundle of `source`, which is a model or its alias, and the relationships that it needs joined."""
    mapper = inspect(source).mapper
    column_names = [attribute.key for attribute in attributes if not isinstance(attribute, Join)]
    default_names = [column.key for column in mapper.column_attrs if not column.deferred]
    members = {name: getattr(source, name) for name in ("id", *(column_names or default_names))}
    relationships = []
    for join in (attribute for attribute in attributes if isinstance(attribute, Join)):
        name, target = join.relationship.key, aliased(join.relationship.mapper.class_)
        members[name], nested_relationships = _build_bundle(target, join.attributes)
        relationships += [getattr(source, name).of_type(target), *nested_relationships]
    return ProjectionBundle(mapper.class_, members), relationships
