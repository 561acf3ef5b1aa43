"""Bulk writes in one statement, whatever the row count."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import bindparam, func, inspect, select
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from cutshot.core.database import Base


@cache
def build_upsert_statement(model: type[Base]) -> Insert:
    columns = inspect(model).columns
    arrays = [bindparam(f"{column.name}_values", type_=ARRAY(column.type)) for column in columns]
    source = func.unnest(*arrays).table_valued(*columns.keys()).render_derived()
    statement = insert(Base.metadata.tables[model.__tablename__]).from_select(columns.keys(), select(source))
    return statement.on_conflict_do_update(
        index_elements=[column for column in columns if column.primary_key],
        set_={column.name: statement.excluded[column.name] for column in columns if not column.primary_key},
    )


async def upsert_rows(session: AsyncSession, model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    """Insert or replace `rows` by primary key. Each row has a scalar value for every column of `model`."""
    if rows:
        parameters = {f"{name}_values": [row[name] for row in rows] for name in rows[0]}
        await session.execute(build_upsert_statement(model), parameters)
