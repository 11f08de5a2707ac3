"""Creates the accounts of dev/accounts.json that do not exist yet. The first has sample data."""

from pathlib import Path

from pydantic import TypeAdapter
from sqlmodel import select

from dev.seed_data import add_sample_data
from palier.auth.models import Account
from palier.auth.passwords import hash_password
from palier.billing.ledger import credit_team
from palier.database import open_transaction
from palier.schemas import ApiModel
from palier.teams.creation import add_member, create_team
from palier.teams.models import Team, TeamRole
from palier.teams.queries import find_account

ACCOUNTS_PATH = Path(__file__).parents[2] / "dev" / "accounts.json"
BALANCE_CENTS = 9900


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
                new_team = create_team(session, account, seed.team_name)
                credit_team(session, new_team.id, BALANCE_CENTS)
                if seed is seeds[0]:
                    add_sample_data(session, new_team, account)
            elif team := session.exec(select(Team).where(Team.name == seed.team_name)).first():
                add_member(session, team.id, account, "member")
