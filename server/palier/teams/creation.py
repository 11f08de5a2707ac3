"""A new team has its owner, the default room templates and nothing else."""

from uuid import UUID, uuid4

from sqlmodel import Session

from palier.auth.models import Account
from palier.catalog.models import get_catalog
from palier.directory.models import RoomTemplate
from palier.schemas import Language
from palier.sync.cursor import save_synced_row
from palier.teams.models import Membership, Team, TeamRole


def build_default_templates(team_id: UUID, language: Language) -> list[RoomTemplate]:
    catalog = get_catalog()
    item_names = {item.key: item.name.get_text(language) for item in catalog.items}
    return [
        RoomTemplate(
            team_id=team_id,
            name=room.name.get_text(language),
            room_type=room.key,
            default_items=[item_names[key] for key in room.default_items],
        )
        for room in catalog.room_types
    ]


def add_member(session: Session, team_id: UUID, account: Account, role: TeamRole) -> None:
    membership = Membership(
        team_id=team_id,
        user_id=account.id,
        email=account.email,
        full_name=account.full_name,
        role=role,
        status="active",
    )
    save_synced_row(session, membership)


def create_empty_team(session: Session, owner: Account, name: str) -> Team:
    team_id = uuid4()
    team = Team(id=team_id, team_id=team_id, name=name)
    session.add(team)
    session.flush()
    save_synced_row(session, team)
    add_member(session, team_id, owner, "owner")
    return team


def create_team(session: Session, owner: Account, name: str = "") -> Team:
    """The name is the company's, printed on reports, so it is empty until the owner sets it."""
    team = create_empty_team(session, owner, name)
    for template in build_default_templates(team.id, owner.language):
        save_synced_row(session, template)
    return team
