"""Messages between API processes, through Redis. They are hints: losing one only delays a sync."""

import json
from uuid import UUID

from sqlmodel import Session

from palier.database import run_after_commit
from palier.redis_client import build_redis_key, get_redis


def get_hint_channel() -> str:
    return build_redis_key("hints")


def publish_cursor(session: Session, team_id: UUID, cursor: int) -> None:
    _publish_after_commit(session, {"subjectId": str(team_id), "cursor": cursor})


def publish_access_change(session: Session, subject_id: UUID) -> None:
    """Make the WebSockets of a user or team check their token again, and close if it is refused."""
    _publish_after_commit(session, {"subjectId": str(subject_id), "cursor": None})


def _publish_after_commit(session: Session, message: dict[str, str | int | None]) -> None:
    run_after_commit(session, lambda: get_redis().publish(get_hint_channel(), json.dumps(message)))
