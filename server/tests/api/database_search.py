from sqlalchemy import text

from palier.database import get_engine
from palier.tables import metadata


def find_tables_containing(value):
    """Return the names of the tables in which any column of any row contains `value`."""
    with get_engine().connect() as connection:
        return {
            name
            for name in metadata.tables
            if connection.scalar(
                text(f'SELECT count(*) FROM "{name}" AS t WHERE strpos(t::text, :value) > 0'),
                {"value": str(value)},
            )
        }
