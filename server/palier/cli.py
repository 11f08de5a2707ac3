"""The `palier` command, for operators."""

import typer

from palier.billing.commands import commands as billing_commands
from palier.documents.commands import commands as document_commands
from palier.media.commands import commands as media_commands
from palier.migration import migrate_database
from palier.settings import get_settings
from palier.sync.commands import commands as sync_commands

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(billing_commands)
app.add_typer(document_commands)
app.add_typer(media_commands)
app.add_typer(sync_commands)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database to the current schema."""
    migrate_database(get_settings().database_url)
