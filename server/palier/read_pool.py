"""Runs the reads that most requests make on the event loop, without SQLAlchemy or a thread.

That takes a third of the CPU time. Any other query uses a transaction of `palier.database`.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fastapi import FastAPI
from fastapi.requests import HTTPConnection
from psycopg import AsyncConnection, AsyncRawCursor, OperationalError
from psycopg.rows import DictRow, dict_row
from psycopg_pool import AsyncConnectionPool

from palier.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from palier.settings import get_settings

MAX_CONNECTION_COUNT = 10
CHECKOUT_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class ReadPool:
    connections: AsyncConnectionPool[AsyncConnection[DictRow]]

    async def fetch_row(self, statement: str, *parameters: object) -> DictRow | None:
        """Return the first row of `statement`, whose placeholders are `$1`, `$2` and so on."""
        async with self.connections.connection() as connection:
            try:
                cursor = await connection.execute(statement, parameters, prepare=True)
            except OperationalError:
                # Connections are not pinged. If PostgreSQL restarted, the others are broken too.
                await self.connections.drain()
                raise
            return await cursor.fetchone()


@asynccontextmanager
async def open_read_pool(_: FastAPI) -> AsyncIterator[dict[str, ReadPool]]:
    url = parse_database_url(get_settings().database_url)
    async with AsyncConnectionPool(
        connection_class=AsyncConnection[DictRow],
        kwargs={
            **url.translate_connect_args(username="user", database="dbname"),
            **url.query,
            "autocommit": True,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # With its default placeholders, psycopg parses a long statement at every execution.
            "cursor_factory": AsyncRawCursor,
            "row_factory": dict_row,
        },
        min_size=1,
        max_size=MAX_CONNECTION_COUNT,
        timeout=CHECKOUT_TIMEOUT_SECONDS,
        # The next request starts a new attempt, so no long backoff outlasts an outage.
        reconnect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connections:
        yield {"read_pool": ReadPool(connections)}


def get_read_pool(connection: HTTPConnection) -> ReadPool:
    read_pool: ReadPool = connection.state.read_pool
    return read_pool
