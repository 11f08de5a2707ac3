"""Sign-up and sign-in. Neither response depends on whether the account exists."""

from uuid import UUID

from sqlmodel import Session, select

from palier.auth.codes import CODE_LIFETIME, consume_code, create_code
from palier.auth.mails import build_code_mail
from palier.auth.models import Account
from palier.auth.passwords import hash_password, verify_password
from palier.auth.profile import replace_password
from palier.auth.rate_limits import AddressAttempt
from palier.auth.schemas import CodeRequest, CodeSignIn, PasswordSignIn, SessionGrant
from palier.auth.sessions import start_session
from palier.billing.ledger import grant_opening_balance
from palier.errors import ApiError
from palier.mail.outbox import queue_mail
from palier.teams.creation import create_team
from palier.teams.invitations import accept_invitation
from palier.teams.queries import find_account, list_received_invitations


def send_code(session: Session, request: CodeRequest, client_id: str) -> None:
    """A new user's mail announces their newest invitation, which the code then accepts."""
    invitations = list_received_invitations(session, request.email)
    is_new_user = find_account(session, request.email) is None
    invitation = invitations[0] if is_new_user and invitations else None
    attempt = AddressAttempt(request.email, client_id)
    code = create_code(session, attempt, invitation.id if invitation else None)
    mail = build_code_mail(request.email, request.language, code, invitation)
    queue_mail(session, mail, CODE_LIFETIME)


def lock_account(session: Session, email: str) -> Account | None:
    return session.exec(select(Account).where(Account.email == email).with_for_update()).first()


def create_account(session: Session, request: CodeSignIn, invitation_id: UUID | None) -> Account:
    """Join the team of `invitation_id` if that invitation is still open, else create a team."""
    account = Account(email=request.email, language=request.language)
    if request.password:
        account.password_hash = hash_password(request.password)
    session.add(account)
    session.flush()
    open_ids = [row.id for row in list_received_invitations(session, account.email)]
    if invitation_id and invitation_id in open_ids:
        accept_invitation(session, account, invitation_id)
    else:
        grant_opening_balance(session, create_team(session, account).id)
    return account


def sign_in_with_code(session: Session, request: CodeSignIn, client_id: str) -> SessionGrant:
    used_code = consume_code(AddressAttempt(request.email, client_id), request.code)
    account = lock_account(session, request.email)
    if account is None:
        account = create_account(session, request, used_code.invitation_id)
    elif request.password:
        replace_password(session, account, request.password, kept_session_id=None)
    return start_session(session, account, request.device_name)


def sign_in_with_password(
    session: Session, request: PasswordSignIn, client_id: str
) -> SessionGrant:
    account = find_account(session, request.email)
    password_hash = account.password_hash if account else None
    attempt = AddressAttempt(request.email, client_id)
    is_valid = verify_password(attempt, request.password, password_hash)
    # The slow check runs without the lock, so the password may have changed during it.
    session.expire_all()
    account = lock_account(session, request.email) if is_valid else None
    if account is None or account.password_hash != password_hash:
        raise ApiError(401, "invalid_credentials", "The e-mail address or password is wrong.")
    return start_session(session, account, request.device_name)
