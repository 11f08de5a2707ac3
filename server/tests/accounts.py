from dataclasses import dataclass
from uuid import UUID, uuid4

from palier.auth.models import Account
from palier.auth.tokens import create_token
from palier.database import open_transaction
from palier.sync.cursor import save_synced_row
from palier.teams.models import Membership, Team


@dataclass(frozen=True)
class SignedInUser:
    user_id: UUID
    team_id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def create_member(team_id=None):
    """Create a member of `team_id`, or the owner of a new team."""
    role = "member" if team_id else "owner"
    account = Account(email=f"{uuid4().hex}@example.com")
    with open_transaction() as session:
        session.add(account)
        if team_id is None:
            team_id = uuid4()
            team = Team(id=team_id, team_id=team_id, name="Agence Exemple")
            session.add(team)
            session.flush()
            save_synced_row(session, team)
        membership = Membership(
            team_id=team_id, user_id=account.id, email=account.email, role=role, status="active"
        )
        save_synced_row(session, membership)
    return SignedInUser(account.id, team_id, account.email, create_token(account.id, team_id))
