"""The PostgreSQL engine and the transaction of a request or task."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated, TypeVar

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from psycopg import RawCursor
from psycopg.rows import DictRow, dict_row
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

from palier.settings import get_settings

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

MAX_TRANSACTION_COUNT = 20
"""Per API process. It must stay below the size of FastAPI's thread pool, which is 40."""
CONNECT_TIMEOUT_SECONDS = 5

_AFTER_COMMIT_KEY = "after_commit_callbacks"

# A request keeps its connection and locks while it waits for a thread. If other requests waited
# for those inside the threads, a burst would deadlock, so they wait here instead.
_transaction_semaphore = asyncio.Semaphore(MAX_TRANSACTION_COUNT)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(
        parse_database_url(get_settings().database_url),
        pool_size=MAX_TRANSACTION_COUNT,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def execute_sql(session: Session, statement: str, *parameters: object) -> RawCursor[DictRow]:
    """Run `statement`, whose placeholders are `$1`, `$2` and so on, in the session's transaction.

    For the statements of every push: SQLAlchemy's result handling would double their CPU time.
    """
    connection = session.connection().connection.driver_connection
    assert connection is not None
    return RawCursor(connection, row_factory=dict_row).execute(statement, parameters)


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defer a side effect, such as sending a job, until the transaction has committed.

    A failing callback is logged and does not fail the request: work that must happen is also
    recorded in PostgreSQL, where a periodic task finds it.
    """
    session.info.setdefault(_AFTER_COMMIT_KEY, []).append(callback)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit once on success and roll back on an exception. Services never commit."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()
    for callback in session.info.get(_AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed")


async def run_in_transaction(operation: Callable[[Session], ResultT]) -> ResultT:
    """Unlike `DatabaseSession`, this commits in the operation's thread, so locks end sooner."""

    def run_operation() -> ResultT:
        with open_transaction() as session:
            return operation(session)

    async with _transaction_semaphore:
        return await run_in_threadpool(run_operation)


async def get_request_session() -> AsyncIterator[Session]:
    async with _transaction_semaphore, contextmanager_in_threadpool(open_transaction()) as session:
        yield session


# The function scope commits before the response is sent, so a 200 means that the data is stored.
DatabaseSession = Annotated[Session, Depends(get_request_session, scope="function")]
