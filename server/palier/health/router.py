from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import text

from palier.database import get_engine
from palier.redis_client import get_redis
from palier.schemas import ApiModel

router = APIRouter(tags=["health"])


class Readiness(ApiModel):
    is_redis_available: bool


@router.get("/health", status_code=204)
async def get_health() -> None:
    """Succeeds while the process runs."""


@router.get("/ready")
def get_readiness() -> Readiness:
    """Fails without PostgreSQL. Sync works without Redis, so its state is only reported."""
    with get_engine().connect() as connection:
        connection.execute(text("SELECT 1"))
    try:
        get_redis().ping()
    except RedisError:
        return Readiness(is_redis_available=False)
    return Readiness(is_redis_available=True)
