"""Creates teams whose members are already signed in."""

from uuid import UUID, uuid4

from palier.auth.models import Account
from palier.auth.sessions import start_session
from palier.database import open_transaction
from palier.teams.creation import add_member, create_team


def create_signed_in_team(member_count: int) -> tuple[UUID, list[str]]:
    """Return the team's id and a token for each member. The first member is the owner."""
    accounts = [Account(email=f"{uuid4().hex}@example.com") for _ in range(member_count)]
    with open_transaction() as session:
        session.add_all(accounts)
        team = create_team(session, accounts[0], "Agence Exemple")
        for account in accounts[1:]:
            add_member(session, team.id, account, "member")
        return team.id, [start_session(session, account, "Device").token for account in accounts]
