import typer

from palier.database import open_transaction
from palier.sync.epoch import start_sync_epoch

commands = typer.Typer()


@commands.command("rotate-sync-epoch")
def rotate_sync_epoch() -> None:
    """Make devices send again what a backup lacks. Run it after a restore, before the API."""
    with open_transaction() as session:
        sync_epoch = start_sync_epoch(session)
    typer.echo(f"The sync epoch is now {sync_epoch}.")
