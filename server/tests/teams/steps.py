from sqlmodel import select

from palier.database import open_transaction
from palier.teams.models import Membership, Team


def get_team(user):
    with open_transaction() as session:
        return session.get_one(Team, user.team_id)


def get_membership(team_id, email):
    with open_transaction() as session:
        return session.exec(select(Membership).filter_by(team_id=team_id, email=email)).one()


def invite_member(client, owner, email):
    return client.post("/team/invitations", json={"email": email}, headers=owner.headers)


def remove_member(client, owner, member):
    membership_id = get_membership(member.team_id, member.email).id
    return client.delete(f"/team/members/{membership_id}", headers=owner.headers)


def transfer_team(client, owner, email):
    body = {"membershipId": str(get_membership(owner.team_id, email).id)}
    return client.put("/team/owner", json=body, headers=owner.headers)


def upload_logo(client, user, content):
    headers = {**user.headers, "Content-Type": "image/png"}
    return client.put("/team/logo", content=content, headers=headers)
