from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIGURATION_PATH = Path(__file__).parent.parent / "alembic.ini"


def migrate_database(database_url: str) -> None:
    configuration = Config(ALEMBIC_CONFIGURATION_PATH, attributes={"database_url": database_url})
    command.upgrade(configuration, "head")
