from uuid import UUID

from fastapi import APIRouter

from palier.auth import deletion, profile, sessions, sign_in
from palier.auth.dependencies import CurrentDevice
from palier.auth.rate_limits import LimitedClientId
from palier.auth.schemas import (
    AccountProfile,
    CodeRequest,
    CodeSignIn,
    DeletionRequest,
    DeviceSessionSummary,
    PasswordSignIn,
    PasswordUpdate,
    ProfileUpdate,
    SessionGrant,
    TokenRequest,
)
from palier.database import DatabaseSession

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
def request_code(body: CodeRequest, client_id: LimitedClientId, session: DatabaseSession) -> None:
    sign_in.send_code(session, body, client_id)


@router.post("/auth/code/verify")
def sign_in_with_code(
    body: CodeSignIn, client_id: LimitedClientId, session: DatabaseSession
) -> SessionGrant:
    """Sign in, creating the account and its team on first use."""
    return sign_in.sign_in_with_code(session, body, client_id)


@router.post("/auth/password")
def sign_in_with_password(
    body: PasswordSignIn, client_id: LimitedClientId, session: DatabaseSession
) -> SessionGrant:
    return sign_in.sign_in_with_password(session, body, client_id)


@router.post("/auth/token")
def renew_token(
    body: TokenRequest, device: CurrentDevice, session: DatabaseSession
) -> SessionGrant:
    """Renew the session for `teamId`. By default, keep the team if the user is still in it."""
    return sessions.renew_session(session, device, body.team_id)


@router.post("/auth/sign-out", status_code=204)
def sign_out(device: CurrentDevice, session: DatabaseSession) -> None:
    sessions.revoke_session(session, device.account.id, device.device_session.id)


@router.get("/account")
def get_account(device: CurrentDevice, session: DatabaseSession) -> AccountProfile:
    return profile.build_profile(session, device.account)


@router.patch("/account", status_code=204)
def update_account(body: ProfileUpdate, device: CurrentDevice, session: DatabaseSession) -> None:
    profile.update_profile(session, device.account, body)


@router.put("/account/password", status_code=204)
def change_password(body: PasswordUpdate, device: CurrentDevice, session: DatabaseSession) -> None:
    """Set or change the password, and sign out the other devices."""
    profile.change_password(session, device, body)


@router.get("/account/sessions")
def list_sessions(device: CurrentDevice, session: DatabaseSession) -> list[DeviceSessionSummary]:
    return sessions.list_sessions(session, device)


@router.delete("/account/sessions/{session_id}", status_code=204)
def revoke_session(session_id: UUID, device: CurrentDevice, session: DatabaseSession) -> None:
    sessions.revoke_session(session, device.account.id, session_id)


@router.post("/account/deletion", status_code=204)
def delete_account(body: DeletionRequest, device: CurrentDevice, session: DatabaseSession) -> None:
    deletion.delete_account(session, device.account, body.email)
