"""Creates the accounts of dev/accounts.json that do not exist yet."""

from pathlib import Path

from pydantic import TypeAdapter
from sqlmodel import select

from palier.auth.models import Account
from palier.auth.passwords import hash_password
from palier.database import open_transaction
from palier.schemas import ApiModel
from palier.teams.creation import add_member, create_team
from palier.teams.models import Team, TeamRole
from palier.teams.queries import find_account

ACCOUNTS_PATH = Path(__file__).parents[2] / "dev" / "accounts.json"


class SeedAccount(ApiModel):
    email: str
    password: str
    role: TeamRole
    team_name: str


def seed_database() -> None:
    seeds = TypeAdapter(list[SeedAccount]).validate_json(ACCOUNTS_PATH.read_bytes())
    with open_transaction() as session:
        for seed in seeds:
            if find_account(session, seed.email):
                continue
            account = Account(email=seed.email, password_hash=hash_password(seed.password))
            session.add(account)
            if seed.role == "owner":
                create_team(session, account, seed.team_name)
            elif team := session.exec(select(Team).where(Team.name == seed.team_name)).first():
                add_member(session, team.id, account, "member")
