import base64

import pytest
from pydantic import SecretStr, ValidationError
from typer.testing import CliRunner

from palier.cli import app
from palier.media import rotation
from palier.media.segments import generate_key
from palier.media.settings import MediaSettings
from palier.settings import get_settings
from tests.media.factories import download_file, store_file


def generate_master_key():
    return SecretStr(base64.b64encode(generate_key()).decode())


def run_rotation():
    return CliRunner().invoke(app, ["rotate-master-key"])


@pytest.fixture
def start_rotation(override_settings):
    """Configure a new master key, and rotate back afterwards for the other tests' files."""
    old_key, new_key = get_settings().master_key, generate_master_key()
    yield lambda: override_settings(master_key=new_key, previous_master_key=old_key)
    override_settings(master_key=old_key, previous_master_key=new_key)
    rotation.rewrap_file_keys()


def test_files_stay_readable_during_a_rotation(client, owner, start_rotation):
    file = store_file(owner, b"content")

    start_rotation()

    assert download_file(client, owner, file.id) == b"content"


def test_the_old_key_is_not_needed_after_a_rotation(
    client, owner, start_rotation, override_settings, monkeypatch
):
    monkeypatch.setattr(rotation, "BATCH_SIZE", 2)
    stored_files = [store_file(owner, b"content") for _ in range(5)]
    start_rotation()

    result = run_rotation()
    override_settings(previous_master_key=None)

    assert result.exit_code == 0
    assert {download_file(client, owner, file.id) for file in stored_files} == {b"content"}


def test_a_wrong_previous_key_fails_and_changes_nothing(client, owner, monkeypatch):
    file = store_file(owner, b"content")

    with monkeypatch.context() as patch:
        patch.setattr(get_settings(), "master_key", generate_master_key())
        patch.setattr(get_settings(), "previous_master_key", generate_master_key())
        result = run_rotation()

    assert result.exit_code == 1
    assert download_file(client, owner, file.id) == b"content"


def test_a_rotation_requires_the_previous_key():
    result = run_rotation()

    assert result.exit_code == 1
    assert "PREVIOUS_MASTER_KEY" in result.output


@pytest.mark.parametrize("master_key", ["change-me", "c2hvcnQ="])
def test_a_master_key_that_is_not_32_bytes_is_refused(master_key):
    with pytest.raises(ValidationError):
        MediaSettings(master_key=master_key)
