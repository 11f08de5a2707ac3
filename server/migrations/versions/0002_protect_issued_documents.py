"""Refuse changes to an issued document's records before their retention date."""

from alembic import op

revision = "0002"
down_revision = "0001"

PROTECTED_TABLES = ("issued_document", "document_version", "archived_video")


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION refuse_archive_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'TRUNCATE' OR OLD.retain_until > (now() AT TIME ZONE 'UTC')::date THEN
                RAISE EXCEPTION USING
                    ERRCODE = 'restrict_violation',
                    MESSAGE = TG_OP || ' on ' || TG_TABLE_NAME || ' is refused during retention';
            END IF;
            IF TG_OP = 'DELETE' THEN
                RETURN OLD;
            END IF;
            RETURN NEW;
        END
        $$
        """
    )
    for table in PROTECTED_TABLES:
        op.execute(
            f"CREATE TRIGGER protect_rows BEFORE UPDATE OR DELETE ON {table} "
            "FOR EACH ROW EXECUTE FUNCTION refuse_archive_change()"
        )
        op.execute(
            f"CREATE TRIGGER protect_table BEFORE TRUNCATE ON {table} "
            "FOR EACH STATEMENT EXECUTE FUNCTION refuse_archive_change()"
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION refuse_archive_change() CASCADE")
