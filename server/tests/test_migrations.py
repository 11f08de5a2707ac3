from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from palier.database import get_engine
from palier.tables import metadata


def test_migrations_produce_the_declared_schema():
    with get_engine().connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []
