"""An invitation is a membership with the status `invited`. `updated_at` is when it was sent."""

from uuid import UUID

from sqlmodel import Session

from palier.auth.dependencies import Member
from palier.auth.models import Account
from palier.auth.rate_limits import AddressAttempt, enforce_rate_limit
from palier.errors import ApiError
from palier.mail.outbox import queue_mail
from palier.settings import get_settings
from palier.sync.cursor import lock_team, save_synced_row
from palier.teams.mails import build_invitation_mail
from palier.teams.members import end_membership
from palier.teams.models import Membership
from palier.teams.queries import (
    find_account,
    get_membership,
    get_owner_name,
    lock_team_as_owner,
    select_memberships,
    select_received_invitations,
)


def send_invitation(session: Session, owner: Member, email: str) -> None:
    """Invite `email`, or send its invitation again and restart the validity period."""
    settings = get_settings()
    enforce_rate_limit(settings.invitation_rate_limit, "invitation", str(owner.user_id))
    AddressAttempt(email, str(owner.user_id)).enforce_limit(
        settings.mail_rate_limit, "invitation_mail"
    )
    team = lock_team_as_owner(session, owner)
    invitation = session.exec(
        select_memberships().where(Membership.team_id == team.id, Membership.email == email)
    ).first() or Membership(team_id=team.id, email=email, role="member", status="invited")
    if invitation.status == "active":
        raise ApiError(409, "already_member", "The address belongs to a member of the team.")
    save_synced_row(session, invitation)
    language = (find_account(session, email) or session.get_one(Account, owner.user_id)).language
    owner_name = get_owner_name(session, team.id)
    queue_mail(session, build_invitation_mail(email, language, team.name, owner_name))


def revoke_invitation(session: Session, owner: Member, invitation_id: UUID) -> None:
    lock_team_as_owner(session, owner)
    end_membership(session, get_membership(session, owner.team_id, invitation_id, "invited"))


def lock_received_invitation(session: Session, email: str, invitation_id: UUID) -> Membership:
    query = select_received_invitations(email).where(Membership.id == invitation_id)
    if invitation := session.exec(query).first():
        lock_team(session, invitation.team_id)
        invitation = session.exec(query).first()
    if invitation is None:
        raise ApiError(404, "invitation_unavailable", "The invitation is revoked or expired.")
    return invitation


def accept_invitation(session: Session, account: Account, invitation_id: UUID) -> UUID:
    """Make the account a member, and return the team's id."""
    invitation = lock_received_invitation(session, account.email, invitation_id)
    invitation.user_id = account.id
    invitation.full_name = account.full_name
    invitation.status = "active"
    save_synced_row(session, invitation)
    return invitation.team_id


def decline_invitation(session: Session, account: Account, invitation_id: UUID) -> None:
    end_membership(session, lock_received_invitation(session, account.email, invitation_id))
