"""The account's own name, language and password."""

from uuid import UUID

from sqlmodel import Session

from palier.auth.dependencies import SignedInDevice
from palier.auth.mails import build_notice_mail
from palier.auth.models import Account
from palier.auth.passwords import hash_password, verify_password
from palier.auth.rate_limits import AddressAttempt
from palier.auth.schemas import AccountProfile, PasswordUpdate, ProfileUpdate
from palier.auth.sessions import revoke_other_sessions
from palier.errors import ApiError
from palier.mail.outbox import queue_mail
from palier.sync.cursor import save_synced_row
from palier.teams.queries import list_received_invitations, list_teams, lock_user_memberships


def build_profile(session: Session, account: Account) -> AccountProfile:
    return AccountProfile(
        email=account.email,
        full_name=account.full_name,
        language=account.language,
        has_password=account.password_hash is not None,
        teams=list_teams(session, account.id),
        invitations=list_received_invitations(session, account.email),
    )


def update_profile(session: Session, account: Account, update: ProfileUpdate) -> None:
    account.language = update.language or account.language
    if update.full_name is not None:
        account.full_name = update.full_name
        for membership in lock_user_memberships(session, account.id):
            membership.full_name = update.full_name
            save_synced_row(session, membership)


def replace_password(
    session: Session, account: Account, password: str, kept_session_id: UUID | None
) -> None:
    account.password_hash = hash_password(password)
    revoke_other_sessions(session, account.id, kept_session_id)
    queue_mail(session, build_notice_mail(account, "password"))


def change_password(session: Session, device: SignedInDevice, update: PasswordUpdate) -> None:
    account = device.account
    attempt = AddressAttempt(account.email, str(device.device_session.id))
    if account.password_hash and not verify_password(
        attempt, update.current_password, account.password_hash
    ):
        raise ApiError(400, "wrong_password", "currentPassword is wrong.")
    replace_password(session, account, update.new_password, device.device_session.id)
