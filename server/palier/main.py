from collections.abc import Sequence

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from palier.errors import add_error_handlers
from palier.routes import router
from palier.settings import get_settings


def create_app(extra_routers: Sequence[APIRouter] = ()) -> FastAPI:
    app = FastAPI(title="Palier")
    add_error_handlers(app)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=get_settings().cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    for included_router in (router, *extra_routers):
        app.include_router(included_router)
    return app
