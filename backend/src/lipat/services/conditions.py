"""Parts of conditions for statements that are built once."""

from enum import StrEnum
from typing import Any

from sqlalchemy import BindParameter, ColumnElement, SelectBase, SQLColumnExpression, any_, bindparam, func, literal


def bind_literal(name: str) -> BindParameter[Any]:
    """Return a parameter for enum values, which are written into the SQL text.

    Some members match nearly every row and others few, so PostgreSQL can reuse a plan only for the same members.
    """
    return bindparam(name, literal_execute=True)


def inline_value(member: StrEnum) -> BindParameter[str]:
    """Like `bind_literal`, for a constant."""
    return literal(member.value, literal_execute=True)


def match_substring(column: SQLColumnExpression[str | None], parameter_name: str) -> ColumnElement[bool]:
    """Match without regard to case. Unlike ILIKE, this gives `%` and `_` in the parameter no special meaning."""
    return func.strpos(func.lower(column), func.lower(bindparam(parameter_name))) > 0


def match_any(column: SQLColumnExpression[Any], query: SelectBase) -> ColumnElement[bool]:
    """Like `IN`, but `query` always runs first. PostgreSQL plans `IN` as a join, which may scan the outer table."""
    return column == any_(func.array(query.scalar_subquery()))
