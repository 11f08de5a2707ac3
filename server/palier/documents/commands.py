import typer

from palier.database import open_transaction
from palier.documents.archive import list_documents

commands = typer.Typer()


@commands.command("verify-archive")
def verify_archive() -> None:
    """Recheck every archived file and name each damaged one. Exit with status 1 if any is."""
    # The other commands do not need pyHanko, which is slow to import.
    from palier.documents import audit

    with open_transaction() as session:
        documents = list_documents(session)
    damaged_count = 0
    for document in documents:
        with open_transaction() as session:
            for line in audit.find_damage(session, document):
                typer.echo(f"DAMAGED {line}")
                damaged_count += 1
    typer.echo(f"Checked {len(documents)} documents: {damaged_count} damaged files.")
    raise typer.Exit(1 if damaged_count else 0)
