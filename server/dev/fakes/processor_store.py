"""The fake processor's state, in its own schema and on its own connections, so that it survives a restart."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy import Column, MetaData, Table, Text, func, select
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlalchemy.schema import CreateSchema, CreateTable

from cutshot.core.database import parse_database_url

SCHEMA_NAME = "fake_processor"
ADVISORY_LOCK_KEY = 2_002_002

RECORDS = Table(
    "records",
    MetaData(schema=SCHEMA_NAME),
    Column("key", Text, primary_key=True),
    Column("value", JSONB, nullable=False),
)


class Records:
    """JSON values by key, within one transaction. A key's prefix names the kind of its value."""

    def __init__(self, connection: AsyncConnection) -> None:
        self.connection = connection

    async def get_value(self, key: str) -> Any:
        return await self.connection.scalar(select(RECORDS.c.value).where(RECORDS.c.key == key))

    async def list_values(self, prefix: str) -> list[Any]:
        statement = select(RECORDS.c.value).where(RECORDS.c.key.startswith(prefix, autoescape=True))
        return list(await self.connection.scalars(statement))

    async def set_value(self, key: str, value: object) -> None:
        statement = insert(RECORDS).values(key=key, value=to_jsonable_python(value))
        await self.connection.execute(
            statement.on_conflict_do_update(index_elements=["key"], set_={"value": statement.excluded.value})
        )

    async def delete_values(self) -> None:
        await self.connection.execute(RECORDS.delete())


class ProcessorStore:
    def __init__(self, database_url: str) -> None:
        self.engine = create_async_engine(
            parse_database_url(database_url), pool_size=1, max_overflow=0, pool_pre_ping=True
        )
        self.has_schema = False

    @asynccontextmanager
    async def open_records(self) -> AsyncIterator[Records]:
        """Run one transaction, serialized with those of every other process."""
        async with self.engine.begin() as connection:
            await connection.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
            if not self.has_schema:
                await connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
                await connection.execute(CreateTable(RECORDS, if_not_exists=True))
            yield Records(connection)
        self.has_schema = True
