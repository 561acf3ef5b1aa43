"""Keyset pagination. A cursor encodes the sort key values of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from cutshot.core.errors import InvalidInputError
from cutshot.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
SortKey = ColumnElement[Any] | QueryableAttribute[Any]
# A page's rows and the next cursor.
PageRows = tuple[Sequence[Row[*tuple[Any, ...]]], str | None]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = 20


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageRequestDep = Annotated[PageRequest, Depends(parse_page_request)]


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    tuple_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(tuple_type)


def encode_cursor(values: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a next_cursor value of this list") from error


class PageQuery:
    """A paginated statement. As a module constant it is built once, not once per request.

    `sort_keys` must be non-null and unique together.
    """

    def __init__(
        self, statement: Select[*tuple[Any, ...]], sort_keys: Sequence[SortKey], *, descending: bool = False
    ) -> None:
        self.sort_keys = sort_keys
        self.is_descending = descending
        self.first_page_statement = (
            statement.add_columns(*(key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)))
            .order_by(*(key.desc() if descending else key.asc() for key in sort_keys))
            .limit(bindparam("row_limit", type_=Integer))
        )

    @cached_property
    def later_page_statement(self) -> Select[*tuple[Any, ...]]:
        keys = tuple_(*self.sort_keys)
        boundary = tuple_(
            *(bindparam(f"cursor_{index}", type_=key.type) for index, key in enumerate(self.sort_keys))
        )
        return self.first_page_statement.where(keys < boundary if self.is_descending else keys > boundary)

    async def fetch_page(
        self, session: AsyncSession, page: PageRequest, parameters: dict[str, Any]
    ) -> PageRows:
        statement, parameters = self.first_page_statement, parameters | {"row_limit": page.limit + 1}
        if page.cursor:
            statement = self.later_page_statement
            values = decode_cursor(page.cursor, tuple(key.type.python_type for key in self.sort_keys))
            parameters |= {f"cursor_{index}": value for index, value in enumerate(values)}
        rows = (await session.execute(statement, parameters)).all()
        if len(rows) <= page.limit:
            return rows, None
        return rows[: page.limit], encode_cursor(rows[page.limit - 1][-len(self.sort_keys) :])


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sort_keys: Sequence[SortKey],
    page: PageRequest,
    *,
    descending: bool = False,
) -> PageRows:
    return await PageQuery(statement, sort_keys, descending=descending).fetch_page(session, page, {})
