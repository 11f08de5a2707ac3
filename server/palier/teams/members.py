"""Removal, departure and transfer of ownership. A team always has exactly one owner."""

from uuid import UUID

from sqlmodel import Session

from palier.auth.dependencies import Member
from palier.columns import get_current_time
from palier.errors import ApiError
from palier.sync.cursor import lock_team, save_synced_row
from palier.sync.hints import publish_access_change
from palier.teams.models import Membership
from palier.teams.queries import (
    get_membership,
    get_owner,
    list_active_members,
    lock_team_as_owner,
)


def end_membership(session: Session, membership: Membership) -> None:
    """Replace a membership or an invitation with a tombstone that identifies nobody."""
    if membership.role == "owner":
        raise ApiError(409, "ownership_transfer_required", "The owner must transfer the team.")
    if membership.user_id:
        publish_access_change(session, membership.user_id)
    membership.deleted_at = get_current_time()
    membership.user_id = None
    membership.email = membership.full_name = ""
    save_synced_row(session, membership)


def remove_member(session: Session, owner: Member, membership_id: UUID) -> None:
    lock_team_as_owner(session, owner)
    end_membership(session, get_membership(session, owner.team_id, membership_id, "active"))


def leave_team(session: Session, member: Member) -> None:
    lock_team(session, member.team_id)
    for membership in list_active_members(session, member.team_id):
        if membership.user_id == member.user_id:
            end_membership(session, membership)


def transfer_ownership(session: Session, owner: Member, membership_id: UUID) -> None:
    lock_team_as_owner(session, owner)
    previous_owner = get_owner(session, owner.team_id)
    new_owner = get_membership(session, owner.team_id, membership_id, "active")
    previous_owner.role = "member"
    new_owner.role = "owner"
    save_synced_row(session, previous_owner)
    save_synced_row(session, new_owner)
