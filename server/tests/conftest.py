"""Each test process has its own database, Redis key prefix, files and stand-ins.

Tests isolate themselves by creating their own team.
"""

import os
import tempfile
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev.app import create_development_app
from dev.databases import create_temporary_database
from dev.environment import StackAddresses, build_environment
from dev.stand_ins import find_free_port, run_stand_ins
from palier.auth.passwords import password_context
from palier.database import get_engine
from palier.settings import get_settings
from palier.worker import celery_app
from tests.accounts import create_member

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")
# The production cost would dominate the time of every test that sets a password.
password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session", autouse=True)
def mail_sink():
    """Configure the server against the stand-ins, and run tasks in the calling thread."""
    addresses = StackAddresses(8000, find_free_port(), find_free_port(), "http://localhost:8081")
    with create_temporary_database() as database_url, tempfile.TemporaryDirectory() as directory:
        os.environ.update(build_environment(database_url, Path(directory), addresses))
        celery_app.conf.task_always_eager = True
        with run_stand_ins(Path(directory), addresses) as sink:
            yield sink
        get_engine().dispose()


@pytest.fixture(scope="session")
def client(mail_sink):
    with TestClient(create_development_app()) as test_client:
        yield test_client


@pytest.fixture
def override_settings(monkeypatch):
    def override(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return override


@pytest.fixture
def owner():
    return create_member()


@pytest.fixture
def member(owner):
    return create_member(team_id=owner.team_id)


@pytest.fixture
def other_team_owner():
    return create_member()
