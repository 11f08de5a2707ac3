from fastapi import FastAPI

from dev import payment_approval
from palier.main import create_app


def create_development_app() -> FastAPI:
    return create_app(extra_routers=[payment_approval.router])
