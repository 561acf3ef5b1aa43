"""Declarative base, column types and engine construction."""

import enum
from datetime import datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import URL, DateTime, Dialect, Enum, MetaData, Text, TypeDecorator, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from cutshot.core.settings import DatabaseSettings

CONNECTION_TIMEOUT_SECONDS = 10

ModelT = TypeVar("ModelT", bound=BaseModel)
UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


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
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )


class PydanticJson(TypeDecorator[ModelT]):
    """A JSONB column that holds one Pydantic model. Assign a new instance to change it."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, model_class: type[ModelT]) -> None:
        super().__init__()
        self.model_class = model_class

    def process_bind_param(self, value: ModelT | None, dialect: Dialect) -> Any:
        return None if value is None else value.model_dump(mode="json", by_alias=False)

    def process_result_value(self, value: Any, dialect: Dialect) -> ModelT | None:
        return None if value is None else self.model_class.model_validate(value)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        # Bound parameters hold email addresses and coordinates, which must not reach a logged exception.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS, "options": "-c timezone=UTC -c jit=off"},
    )
