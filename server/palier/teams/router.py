from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from palier.auth.dependencies import CurrentDevice, CurrentMember, CurrentOwner
from palier.auth.schemas import SessionGrant
from palier.auth.sessions import renew_session
from palier.database import DatabaseSession
from palier.request_body import (
    FORM_MIME_TYPE,
    describe_raw_body,
    read_limited_body,
    read_limited_form_file,
)
from palier.teams import company, invitations, members
from palier.teams.schemas import CompanyDetails, InvitationRequest, OwnershipTransfer

router = APIRouter(tags=["teams"])
LOGO_BODY = describe_raw_body("image/png", "image/jpeg", accepts_form=True)


@router.put("/team", status_code=204)
def update_company(body: CompanyDetails, owner: CurrentOwner, session: DatabaseSession) -> None:
    company.update_details(session, owner, body)


async def read_logo(request: Request, _: CurrentOwner) -> bytes:
    is_form = request.headers.get("content-type", "").lower().startswith(FORM_MIME_TYPE)
    read_content = read_limited_form_file if is_form else read_limited_body
    return await read_content(request, company.MAX_LOGO_BYTE_COUNT, "logo_too_large")


@router.put("/team/logo", status_code=204, openapi_extra=LOGO_BODY)
def replace_logo(
    content: Annotated[bytes, Depends(read_logo)], owner: CurrentOwner, session: DatabaseSession
) -> None:
    company.replace_logo(session, owner, content)


@router.delete("/team/logo", status_code=204)
def remove_logo(owner: CurrentOwner, session: DatabaseSession) -> None:
    company.remove_logo(session, owner)


@router.post("/team/invitations", status_code=204)
def invite_member(body: InvitationRequest, owner: CurrentOwner, session: DatabaseSession) -> None:
    """Invite an address. Inviting it again resends the mail."""
    invitations.send_invitation(session, owner, body.email)


@router.delete("/team/invitations/{invitation_id}", status_code=204)
def revoke_invitation(invitation_id: UUID, owner: CurrentOwner, session: DatabaseSession) -> None:
    invitations.revoke_invitation(session, owner, invitation_id)


@router.delete("/team/members/{membership_id}", status_code=204)
def remove_member(membership_id: UUID, owner: CurrentOwner, session: DatabaseSession) -> None:
    members.remove_member(session, owner, membership_id)


@router.put("/team/owner", status_code=204)
def transfer_team(body: OwnershipTransfer, owner: CurrentOwner, session: DatabaseSession) -> None:
    members.transfer_ownership(session, owner, body.membership_id)


@router.post("/team/leave", status_code=204)
def leave_team(member: CurrentMember, session: DatabaseSession) -> None:
    members.leave_team(session, member)


@router.post("/account/invitations/{invitation_id}/accept")
def accept_invitation(
    invitation_id: UUID, device: CurrentDevice, session: DatabaseSession
) -> SessionGrant:
    """Join the inviting team, and return a token for it."""
    team_id = invitations.accept_invitation(session, device.account, invitation_id)
    return renew_session(session, device, team_id)


@router.delete("/account/invitations/{invitation_id}", status_code=204)
def decline_invitation(
    invitation_id: UUID, device: CurrentDevice, session: DatabaseSession
) -> None:
    invitations.decline_invitation(session, device.account, invitation_id)
