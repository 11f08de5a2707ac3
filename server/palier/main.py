import gc
from collections.abc import Sequence

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import APIRouter, FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.cors import CORSMiddleware

from palier.errors import add_error_handlers
from palier.logs import configure_logging
from palier.middleware import ResponseMiddleware
from palier.read_pool import open_read_pool
from palier.request_body import BodyLimitMiddleware
from palier.routes import router
from palier.settings import get_settings
from palier.worker import celery_app


def create_app(extra_routers: Sequence[APIRouter] = ()) -> FastAPI:
    configure_logging()
    # Celery binds tasks and loads its configuration on first use, which is not thread-safe.
    celery_app.finalize()
    app = FastAPI(
        title="Palier",
        # The interactive documentation page loads its scripts from a third party.
        docs=None,
        # FastAPI would otherwise look for OpenTelemetry providers at each request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        lifespan=open_read_pool,
        middleware=[
            Middleware(CorrelationIdMiddleware),
            Middleware(
                CORSMiddleware,
                allow_origins=get_settings().cors_origins,
                allow_methods=["*"],
                allow_headers=["*"],
                expose_headers=["*"],
            ),
            Middleware(ResponseMiddleware),
            Middleware(BodyLimitMiddleware),
        ],
    )
    add_error_handlers(app)
    for included_router in (router, *extra_routers):
        app.include_router(included_router)
    # A full collection stalls every request. Most of its time would go to the imported modules.
    gc.freeze()
    return app
