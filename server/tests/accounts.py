from dataclasses import dataclass
from uuid import UUID, uuid4

from palier.auth.models import Account
from palier.auth.sessions import start_session
from palier.database import open_transaction
from palier.teams.creation import add_member, create_empty_team


@dataclass(frozen=True)
class SignedInUser:
    user_id: UUID
    team_id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def create_address():
    return f"{uuid4().hex}@example.com"


def create_member(team_id=None):
    """Create a member of `team_id`, or the owner of a new team that has no templates."""
    account = Account(email=create_address())
    with open_transaction() as session:
        session.add(account)
        if team_id is None:
            create_empty_team(session, account, "Agence Exemple")
        else:
            add_member(session, team_id, account, "member")
        grant = start_session(session, account, "Test device")
    return SignedInUser(account.id, grant.team_id, account.email, grant.token)
