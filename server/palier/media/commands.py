import typer

from palier.media.rotation import rewrap_file_keys
from palier.settings import get_settings

commands = typer.Typer()


@commands.command("rotate-master-key")
def rotate_master_key() -> None:
    """Wrap every file key under MASTER_KEY.

    First restart the API and the workers with the new key in MASTER_KEY and the old one in
    PREVIOUS_MASTER_KEY.
    """
    if get_settings().previous_master_key is None:
        typer.echo(
            "Set PREVIOUS_MASTER_KEY to the old key and MASTER_KEY to the new one.", err=True
        )
        raise typer.Exit(1)
    result = rewrap_file_keys()
    typer.echo(f"Rewrapped {result.rewrapped_count} file keys.")
    if result.unreadable_file_ids:
        typer.echo(
            f"Neither master key unwraps {len(result.unreadable_file_ids)} file keys, such as that"
            f" of file {result.unreadable_file_ids[0]}. They are unchanged. Keep every old key.",
            err=True,
        )
        raise typer.Exit(1)
    typer.echo("Remove PREVIOUS_MASTER_KEY, but keep its value for older database backups.")
