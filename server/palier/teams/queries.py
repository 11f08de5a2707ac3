from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from palier.auth.dependencies import Member, build_owner_required_error
from palier.auth.models import Account
from palier.auth.schemas import InvitationSummary, TeamSummary
from palier.columns import get_current_time
from palier.errors import ApiError
from palier.sync.cursor import lock_team
from palier.teams.models import Membership, MembershipStatus, Team

INVITATION_LIFETIME = timedelta(days=14)


def select_memberships() -> SelectOfScalar[Membership]:
    """Select live memberships and invitations, rereading rows loaded before the team's lock."""
    return (
        select(Membership)
        .where(col(Membership.deleted_at).is_(None))
        .execution_options(populate_existing=True)
    )


def select_received_invitations(email: str) -> SelectOfScalar[Membership]:
    return select_memberships().where(
        Membership.email == email,
        Membership.status == "invited",
        Membership.updated_at > get_current_time() - INVITATION_LIFETIME,
    )


def find_account(session: Session, email: str) -> Account | None:
    return session.exec(select(Account).where(Account.email == email)).first()


def list_user_memberships(session: Session, user_id: UUID) -> Sequence[Membership]:
    query = select_memberships().where(Membership.user_id == user_id)
    return session.exec(query.order_by(col(Membership.created_at))).all()


def lock_user_memberships(session: Session, user_id: UUID) -> Sequence[Membership]:
    """Lock the user's teams, in id order to prevent deadlocks, and return the memberships."""
    for team_id in sorted(row.team_id for row in list_user_memberships(session, user_id)):
        lock_team(session, team_id)
    return list_user_memberships(session, user_id)


def list_active_members(session: Session, team_id: UUID) -> Sequence[Membership]:
    query = select_memberships().where(Membership.team_id == team_id, Membership.status == "active")
    return session.exec(query).all()


def get_owner(session: Session, team_id: UUID) -> Membership:
    query = select_memberships().where(Membership.team_id == team_id, Membership.role == "owner")
    return session.exec(query).one()


def get_owner_name(session: Session, team_id: UUID) -> str:
    owner = get_owner(session, team_id)
    return f"{owner.full_name} ({owner.email})" if owner.full_name else owner.email


def lock_team_as_owner(session: Session, owner: Member) -> Team:
    """Lock the team and check the role again, since ownership may have been transferred."""
    lock_team(session, owner.team_id)
    if get_owner(session, owner.team_id).user_id != owner.user_id:
        raise build_owner_required_error()
    return session.get_one(Team, owner.team_id)


def get_membership(
    session: Session, team_id: UUID, membership_id: UUID, status: MembershipStatus
) -> Membership:
    membership = session.exec(
        select_memberships().where(
            Membership.id == membership_id,
            Membership.team_id == team_id,
            Membership.status == status,
        )
    ).first()
    if membership is None:
        raise ApiError(404, "not_found", f"The team has no {status} membership with this id.")
    return membership


def list_teams(session: Session, user_id: UUID) -> list[TeamSummary]:
    return [
        TeamSummary(
            id=membership.team_id,
            name=session.get_one(Team, membership.team_id).name,
            role=membership.role,
            owner_name=get_owner_name(session, membership.team_id),
            member_count=len(list_active_members(session, membership.team_id)),
        )
        for membership in list_user_memberships(session, user_id)
    ]


def list_received_invitations(session: Session, email: str) -> list[InvitationSummary]:
    """Return the open invitations to `email`, newest first."""
    query = select_received_invitations(email).order_by(col(Membership.updated_at).desc())
    return [
        InvitationSummary(
            id=invitation.id,
            team_name=session.get_one(Team, invitation.team_id).name,
            owner_name=get_owner_name(session, invitation.team_id),
        )
        for invitation in session.exec(query).all()
    ]
