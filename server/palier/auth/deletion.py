"""Account deletion.

A team whose only member is the user is erased, except its issued documents and their files.
A shared team keeps its records, which lose their link to the user.
"""

from uuid import UUID

from sqlalchemy import Table, delete, select, update
from sqlmodel import Session, col

from palier.auth.mails import build_notice_mail
from palier.auth.models import Account, SignInCode
from palier.documents.models import IssuedDocument
from palier.errors import ApiError
from palier.mail.outbox import queue_mail
from palier.media.models import StoredFile
from palier.media.retention import delete_team_files
from palier.reports.models import Report
from palier.sync.cursor import lock_team
from palier.sync.hints import publish_access_change
from palier.tables import metadata
from palier.teams.members import end_membership
from palier.teams.models import Membership
from palier.teams.queries import list_active_members, lock_user_memberships, select_memberships

RETAINED_TABLE_NAMES = {IssuedDocument.__tablename__, StoredFile.__tablename__}


def list_tables_with_column(column_name: str) -> list[Table]:
    """Derive the list from the schema, so that a new table is covered by default."""
    return [table for table in reversed(metadata.sorted_tables) if column_name in table.c]


def erase_team(session: Session, team_id: UUID) -> None:
    paid_reports = select(Report).filter_by(team_id=team_id, status="paid")
    if session.scalar(select(paid_reports.exists())):
        raise ApiError(409, "issuing_in_progress", "A paid report is still being issued.")
    delete_team_files(session, team_id)
    for table in list_tables_with_column("team_id"):
        if table.name not in RETAINED_TABLE_NAMES:
            session.exec(delete(table).where(table.c.team_id == team_id))


def clear_authorship(session: Session, user_id: UUID) -> None:
    """Clear `created_by` in every team, including those that the user has left."""
    for table in list_tables_with_column("created_by"):
        is_authored = table.c.created_by == user_id
        for team_id in session.scalars(select(table.c.team_id).where(is_authored).distinct()).all():
            session.exec(
                update(table)
                .where(is_authored, table.c.team_id == team_id)
                .values(
                    created_by=None,
                    version=table.c.version + 1,
                    cursor=lock_team(session, team_id),
                )
            )


def delete_account(session: Session, account: Account, confirmed_email: str) -> None:
    if confirmed_email != account.email:
        raise ApiError(400, "email_mismatch", "email is not the account's address.")
    for membership in lock_user_memberships(session, account.id):
        if len(list_active_members(session, membership.team_id)) == 1:
            erase_team(session, membership.team_id)
        else:
            end_membership(session, membership)
    for invitation in session.exec(select_memberships().where(Membership.email == account.email)):
        end_membership(session, invitation)
    clear_authorship(session, account.id)
    session.exec(delete(SignInCode).where(col(SignInCode.email) == account.email))
    queue_mail(session, build_notice_mail(account, "deletion"))
    session.delete(account)
    publish_access_change(session, account.id)
