"""Column types that SQLModel does not derive from annotations."""

from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, Column, DateTime, Enum, Integer
from sqlmodel import Field


def define_timestamp(*, nullable: bool = False) -> Any:
    column = Column(DateTime(timezone=True), nullable=nullable)
    return Field(default=None, sa_column=column) if nullable else Field(sa_column=column)


def define_enum(enum_type: type[StrEnum], *, nullable: bool = False) -> Any:
    """Store the enum's values as text, so that a new member needs no migration."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    column: Column[StrEnum] = Column(column_type, nullable=nullable)
    return Field(default=None, sa_column=column) if nullable else Field(sa_column=column)


def define_integer_array() -> Any:
    """SQLAlchemy does not track changes inside an array: assign a new list to change it."""
    return Field(default_factory=list, sa_column=Column(ARRAY(Integer), nullable=False))
