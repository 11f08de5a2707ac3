"""JSON logs for the API and the workers, free of codes, tokens, links and report content."""

import logging
import traceback
from typing import Any

import structlog
from asgi_correlation_id import correlation_id
from celery import Task, current_task, signals
from structlog.typing import EventDict, WrappedLogger

from palier.errors import ApiError

REQUEST_ID_HEADER = "request_id"
# The text of other exceptions can quote their input, as Pydantic's and PostgreSQL's do.
EXCEPTIONS_WITH_SAFE_TEXT = (ApiError, OSError, ImportError, AttributeError, NameError, TypeError)


def describe_exception(error: BaseException) -> dict[str, Any]:
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "message": str(error) if isinstance(error, EXCEPTIONS_WITH_SAFE_TEXT) else None,
        "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        "cause": describe_exception(error.__cause__) if error.__cause__ else None,
    }


def redact_event(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Drop the arguments of libraries' messages and the text of exceptions."""
    record: logging.LogRecord = event["_record"]
    if not record.name.startswith("palier"):
        event["event"] = record.msg if isinstance(record.msg, str) else type(record.msg).__name__
    _, error, _ = event.pop("exc_info", None) or (None, None, None)
    if error is not None:
        event["exception"] = describe_exception(error)
    return event


def add_request_context(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    event["request_id"] = correlation_id.get()
    if current_task:
        event["task"] = current_task.name
    return event


def create_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(["method", "route", "status", "duration_ms"]),
            add_request_context,
            redact_event,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def configure_logging(**_: Any) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_formatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("palier").setLevel(logging.INFO)
    # Uvicorn's own lines print each URL, and a download link's path is a secret.
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.setLevel(logging.WARNING)
        logger.propagate = True
    # These parsers quote the content of an imported PDF in their messages.
    for name in ("pdfminer", "pypdf"):
        logging.getLogger(name).setLevel(logging.CRITICAL)


def attach_request_id(headers: dict[str, Any], **_: Any) -> None:
    headers[REQUEST_ID_HEADER] = correlation_id.get()


def restore_request_id(task: "Task[Any, Any]", task_id: str, **_: Any) -> None:
    correlation_id.set(task.request.get(REQUEST_ID_HEADER) or task_id)


def connect_celery_logging() -> None:
    """Use these logs in workers, where a task carries the id of the request that sent it."""
    signals.setup_logging.connect(configure_logging)
    signals.before_task_publish.connect(attach_request_id)
    signals.task_prerun.connect(restore_request_id)
