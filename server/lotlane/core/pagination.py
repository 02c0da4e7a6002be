"""Keyset pagination with an opaque cursor."""

import base64
import zlib
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.core.errors import InvalidFieldsError
from lotlane.core.schemas import Schema

ItemT = TypeVar("ItemT")
Rows = Sequence[Row[*tuple[Any, ...]]]
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 500
CHECKSUM_LENGTH = 4


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Paging = Annotated[PageRequest, Depends(get_page_request)]


@dataclass(frozen=True)
class SortOrder:
    """`keys` are not nullable and end with a unique column. A cursor is valid only for the same `name`."""

    name: str
    keys: Sequence[SQLColumnExpression[Any]]
    is_descending: bool = False


def calculate_checksum(order: SortOrder, payload: bytes) -> bytes:
    return zlib.crc32(order.name.encode() + payload).to_bytes(CHECKSUM_LENGTH)


def encode_cursor(order: SortOrder, values: Sequence[Any]) -> str:
    payload = to_json(values)
    return base64.urlsafe_b64encode(calculate_checksum(order, payload) + payload).decode()


def decode_cursor(order: SortOrder, cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        content = base64.urlsafe_b64decode(cursor)
        checksum, payload = content[:CHECKSUM_LENGTH], content[CHECKSUM_LENGTH:]
        if checksum != calculate_checksum(order, payload):
            raise ValueError("checksum mismatch")
        values = TypeAdapter(list[Any]).validate_json(payload)
        return [
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except ValueError:
        raise InvalidFieldsError({"cursor": f"not a cursor of the sort order {order.name}"}) from None


def build_page_statement(
    statement: Select[*tuple[Any, ...]], order: SortOrder, page: PageRequest
) -> Select[*tuple[Any, ...]]:
    """Limit `statement` to the page and one more row, and append the sort keys to its columns."""
    keys: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(order.keys)]
    if page.cursor:
        values = decode_cursor(order, page.cursor, [key.type.python_type for key in keys])
        position = tuple_(*(literal(value, key.type) for key, value in zip(keys, values, strict=True)))
        row_key = tuple_(*order.keys)
        statement = statement.where(row_key < position if order.is_descending else row_key > position)

    ordering = [key.desc() if order.is_descending else key.asc() for key in keys]
    return statement.add_columns(*keys).order_by(*ordering).limit(page.limit + 1)


def split_page(rows: Rows, order: SortOrder, page: PageRequest) -> tuple[Rows, str | None]:
    """Return the page and the next cursor from the rows of `build_page_statement`."""
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(order, rows[page.limit - 1][-len(order.keys) :])


async def fetch_page(
    connection: AsyncConnection, statement: Select[*tuple[Any, ...]], order: SortOrder, page: PageRequest
) -> tuple[Rows, str | None]:
    """Return one page of the rows of `statement`, and the cursor of the next page."""
    result = await connection.execute(build_page_statement(statement, order, page))
    return split_page(result.all(), order, page)
