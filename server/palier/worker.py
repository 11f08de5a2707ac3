"""The Celery application. Each domain declares its tasks and schedule in its `tasks` module."""

from typing import Any

from celery import Celery

from palier.logs import connect_celery_logging
from palier.settings import get_settings

DEFAULT_QUEUE = "default"
DOCUMENT_QUEUE = "documents"
ANALYSIS_QUEUE = "analysis"
BROKER_TIMEOUT_SECONDS = 3
"""Must exceed the one second for which a worker's BRPOP blocks."""


def build_celery_configuration() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        # Without Redis, publishing fails without a retry, while workers keep trying to reconnect.
        "broker_transport_options": {
            "global_keyprefix": settings.redis_key_prefix,
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        "broker_connection_max_retries": None,
        "task_default_queue": DEFAULT_QUEUE,
        "task_ignore_result": True,
        "task_publish_retry": False,
        "worker_prefetch_multiplier": 1,
    }


connect_celery_logging()

celery_app = Celery("palier")
celery_app.add_defaults(build_celery_configuration)
celery_app.autodiscover_tasks(
    ["palier.analysis", "palier.auth", "palier.documents", "palier.mail", "palier.media"]
)
