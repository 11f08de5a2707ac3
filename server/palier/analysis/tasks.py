"""The worker side of an analysis job."""

import logging
import resource
import traceback
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from pkgutil import resolve_name
from typing import Any

from celery.exceptions import SoftTimeLimitExceeded
from celery.worker.request import Request

from palier.analysis import job_store
from palier.analysis.job_store import JobError, JobHeader, JobOutcome
from palier.errors import ApiError
from palier.redis_client import get_redis
from palier.settings import get_settings
from palier.worker import celery_app

logger = logging.getLogger(__name__)

OUTCOME_TTL_SECONDS = 10


def publish_outcome(job_id: str, outcome: JobOutcome) -> None:
    key = job_store.build_outcome_key(job_id)
    with get_redis().pipeline() as pipeline:
        pipeline.rpush(key, job_store.encrypt_outcome(job_id, outcome))
        pipeline.expire(key, OUTCOME_TTL_SECONDS)
        pipeline.execute()


class AnalysisRequest(Request):
    """Runs in the worker's parent process, and answers for a child that crashed."""

    def on_failure(self, *args: Any, **kwargs: Any) -> None:
        publish_outcome(self.args[0], JobOutcome(error=job_store.FAILURE_ERROR))
        super().on_failure(*args, **kwargs)


@contextmanager
def limit_memory(max_byte_count: int) -> Iterator[None]:
    previous_limits = resource.getrlimit(resource.RLIMIT_DATA)
    resource.setrlimit(resource.RLIMIT_DATA, (max_byte_count, previous_limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_DATA, previous_limits)


def call_handler(header: JobHeader, content: bytes) -> JobOutcome:
    try:
        result = resolve_name(header.handler)(content, **header.arguments)
        return JobOutcome(result_json=result.model_dump_json())
    except ApiError as error:
        return JobOutcome(
            error=JobError(status=error.status, code=error.code, message=error.message)
        )
    except SoftTimeLimitExceeded:
        return JobOutcome(error=job_store.TIMEOUT_ERROR)
    except MemoryError:
        return JobOutcome(error=job_store.MEMORY_ERROR)
    except Exception as error:
        # The exception's message may quote the content, so only its type and stack are logged.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("%s raised %s\n%s", header.handler, type(error).__name__, stack)
        return JobOutcome(error=job_store.FAILURE_ERROR)


@celery_app.task(bind=True, Request=AnalysisRequest)
def execute_analysis_job(task: Any, job_id: str) -> None:
    ciphertext = get_redis().getdel(job_store.build_input_key(job_id))
    if not isinstance(ciphertext, bytes):
        return  # The request timed out while the job was queued.
    max_byte_count = get_settings().analysis_memory_limit_mib * 1024 * 1024
    # An eager task shares its process with the caller, which the limit must not affect.
    with nullcontext() if task.request.is_eager else limit_memory(max_byte_count):
        outcome = call_handler(*job_store.decrypt_input(job_id, ciphertext))
    publish_outcome(job_id, outcome)
