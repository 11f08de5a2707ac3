"""The company name, address and logo that reports print."""

from sqlmodel import Session

from palier.auth.dependencies import Member
from palier.sync.cursor import save_synced_row
from palier.teams.queries import lock_team_as_owner
from palier.teams.schemas import CompanyDetails


def update_details(session: Session, owner: Member, details: CompanyDetails) -> None:
    team = lock_team_as_owner(session, owner)
    team.name = details.name
    team.address = details.address.strip()
    save_synced_row(session, team)
