import pytest

from dev.stand_ins import find_free_port
from palier.settings import get_settings
from tests.accounts import create_member
from tests.documents.factories import SyncedReport, build_example


@pytest.fixture(scope="session")
def issued_report(client):
    """A complete move-in that tests only read."""
    example = build_example(room_count=2)
    return SyncedReport(client, create_member(), example, "La sonnette grésille.").pay()


@pytest.fixture
def authority_directory():
    return get_settings().timestamp_trust_roots_file.parent


@pytest.fixture
def unreachable_url():
    return f"http://127.0.0.1:{find_free_port()}/timestamp"
