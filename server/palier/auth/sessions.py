"""Starts, renews and revokes device sessions."""

from uuid import UUID

from sqlmodel import Session, col, delete, select

from palier.auth.dependencies import SignedInDevice
from palier.auth.models import Account, DeviceSession
from palier.auth.schemas import DeviceSessionSummary, SessionGrant
from palier.auth.tokens import create_token
from palier.columns import get_current_time
from palier.errors import ApiError
from palier.sync.hints import publish_access_change
from palier.teams.creation import create_team
from palier.teams.queries import list_user_memberships


def choose_team(session: Session, account: Account, preferred_team_id: UUID | None) -> UUID:
    """Return the preferred team if the user is in it, else another, else a new one."""
    team_ids = [membership.team_id for membership in list_user_memberships(session, account.id)]
    if preferred_team_id is not None and preferred_team_id in team_ids:
        return preferred_team_id
    return team_ids[0] if team_ids else create_team(session, account).id


def grant_token(account: Account, device_session: DeviceSession, team_id: UUID) -> SessionGrant:
    account.last_team_id = team_id
    device_session.renewed_at = get_current_time()
    token = create_token(device_session.id, team_id)
    return SessionGrant(token=token, user_id=account.id, team_id=team_id)


def start_session(session: Session, account: Account, device_name: str) -> SessionGrant:
    device_session = DeviceSession(user_id=account.id, device_name=device_name)
    session.add(device_session)
    return grant_token(account, device_session, choose_team(session, account, account.last_team_id))


def renew_session(session: Session, device: SignedInDevice, team_id: UUID | None) -> SessionGrant:
    chosen_team_id = choose_team(session, device.account, team_id or device.team_id)
    if team_id not in (None, chosen_team_id):
        raise ApiError(404, "not_found", "The user is not a member of the team teamId.")
    return grant_token(device.account, device.device_session, chosen_team_id)


def list_sessions(session: Session, device: SignedInDevice) -> list[DeviceSessionSummary]:
    rows = session.exec(
        select(DeviceSession)
        .where(DeviceSession.user_id == device.account.id)
        .order_by(col(DeviceSession.renewed_at).desc())
    )
    return [
        DeviceSessionSummary(**row.model_dump(), is_current=row.id == device.device_session.id)
        for row in rows
    ]


def revoke_session(session: Session, user_id: UUID, session_id: UUID) -> None:
    device_session = session.get(DeviceSession, session_id)
    if device_session is None or device_session.user_id != user_id:
        raise ApiError(404, "not_found", "The user has no session with this id.")
    session.delete(device_session)
    publish_access_change(session, user_id)


def revoke_other_sessions(session: Session, user_id: UUID, kept_session_id: UUID | None) -> None:
    session.exec(
        delete(DeviceSession).where(
            col(DeviceSession.user_id) == user_id, col(DeviceSession.id) != kept_session_id
        )
    )
    publish_access_change(session, user_id)
