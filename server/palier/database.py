"""The PostgreSQL engine and the transaction of a request or task."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated

from fastapi import Depends
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

from palier.settings import get_settings

logger = logging.getLogger(__name__)

_AFTER_COMMIT_KEY = "after_commit_callbacks"


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(
        parse_database_url(get_settings().database_url),
        pool_size=10,
        max_overflow=30,
        pool_pre_ping=True,
        hide_parameters=True,
    )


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


def get_request_session() -> Iterator[Session]:
    with open_transaction() as session:
        yield session


# The function scope commits before the response is sent, so a 200 means that the data is stored.
DatabaseSession = Annotated[Session, Depends(get_request_session, scope="function")]
