from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Double, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid_utils.compat import uuid7

Rupiah = Annotated[int, mapped_column(BigInteger)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        # Stored as text, so that a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=lambda enum: [str(item) for item in enum]),
    }


def generate_id() -> UUID:
    """Return a time-ordered id, which keeps inserts at the end of each index."""
    return uuid7()


class Entity(Base):
    """A row with an id and a creation time, which together are its pagination key."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(sort_order=-1)
