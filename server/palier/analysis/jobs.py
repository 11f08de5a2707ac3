"""The request side of an analysis job."""

from typing import Any, TypeVar
from uuid import uuid4

from fastapi.concurrency import run_in_threadpool
from kombu.exceptions import OperationalError
from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import Redis

from palier.analysis import job_store
from palier.analysis.job_store import JobHeader, JobOutcome
from palier.analysis.tasks import execute_analysis_job
from palier.errors import ApiError
from palier.redis_client import REDIS_TIMEOUT_SECONDS
from palier.settings import get_settings
from palier.worker import ANALYSIS_QUEUE

ResultT = TypeVar("ResultT", bound=BaseModel)

HARD_TIME_LIMIT_MARGIN_SECONDS = 5


async def wait_for_outcome(header: JobHeader, content: bytes, timeout_seconds: int) -> JobOutcome:
    job_id = uuid4().hex
    input_key = job_store.build_input_key(job_id)
    ciphertext = await run_in_threadpool(job_store.encrypt_input, job_id, header, content)
    async with Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=timeout_seconds + REDIS_TIMEOUT_SECONDS,
    ) as redis:
        await redis.set(input_key, ciphertext, ex=timeout_seconds)
        try:
            await run_in_threadpool(
                execute_analysis_job.apply_async,
                (job_id,),
                queue=ANALYSIS_QUEUE,
                soft_time_limit=timeout_seconds,
                time_limit=timeout_seconds + HARD_TIME_LIMIT_MARGIN_SECONDS,
            )
            entry = await redis.blpop([job_store.build_outcome_key(job_id)], timeout_seconds)
        finally:
            await redis.delete(input_key)
    if entry is None:
        return JobOutcome(error=job_store.TIMEOUT_ERROR)
    return job_store.decrypt_outcome(job_id, entry[1])


async def run_analysis_job(
    handler: str,
    content: bytes,
    arguments: dict[str, Any],
    result_model: type[ResultT],
    timeout_seconds: int,
) -> ResultT:
    """Call `handler(content, **arguments)` on the analysis queue and return its result.

    `handler` is an import path, `module:function`, so that only workers import its libraries.
    An `ApiError` that it raises is raised here. `timeout_seconds` includes the time in the queue.
    """
    header = JobHeader(handler=handler, arguments=arguments)
    try:
        outcome = await wait_for_outcome(header, content, timeout_seconds)
    except (RedisError, OperationalError) as error:
        raise ApiError(503, "analysis_unavailable", "Redis is unreachable.") from error
    if outcome.error:
        raise outcome.error.to_api_error()
    return result_model.model_validate_json(outcome.result_json)
