"""Bulk writes in one statement, whatever the row count. Each column is bound as one array."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import Table, TableValuedAlias, Update, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from cutshot.core.database import Base

Rows = Sequence[dict[str, Any]]


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def build_row_source(table: Table, column_names: Sequence[str]) -> TableValuedAlias:
    arrays = [bindparam(f"{name}_values", type_=ARRAY(table.c[name].type)) for name in column_names]
    return func.unnest(*arrays).table_valued(*column_names).render_derived()


def build_array_parameters(rows: Rows) -> dict[str, list[Any]]:
    """Return the parameters of a statement of this module. Every row has the same keys, and scalar values."""
    return {f"{name}_values": [row[name] for row in rows] for name in rows[0]}


def build_insert_statement(model: type[Base], column_names: Sequence[str]) -> Insert:
    table = get_table(model)
    return insert(table).from_select(column_names, select(build_row_source(table, column_names)))


@cache
def build_upsert_statement(model: type[Base]) -> Insert:
    columns = get_table(model).columns
    statement = build_insert_statement(model, columns.keys())
    return statement.on_conflict_do_update(
        index_elements=[column for column in columns if column.primary_key],
        set_={column.name: statement.excluded[column.name] for column in columns if not column.primary_key},
    )


@cache
def build_update_statement(model: type[Base], column_names: tuple[str, ...]) -> Update:
    table = get_table(model)
    source = build_row_source(table, column_names)
    values = {name: source.c[name] for name in column_names if name != "id"}
    return update(table).where(table.c.id == source.c.id).values(values)


async def upsert_rows(session: AsyncSession, model: type[Base], rows: Rows) -> None:
    """Insert or replace `rows` by primary key. Each row has a value for every column of `model`."""
    if rows:
        await session.execute(build_upsert_statement(model), build_array_parameters(rows))


async def update_rows(session: AsyncSession, model: type[Base], rows: Rows) -> None:
    """Update `rows` by their `id`. Instances that are already in `session` keep their old values."""
    if rows:
        await session.execute(build_update_statement(model, tuple(rows[0])), build_array_parameters(rows))
