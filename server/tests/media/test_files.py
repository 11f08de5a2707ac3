from datetime import date, timedelta

import psycopg
import pytest
from sqlalchemy.exc import OperationalError

from palier.columns import get_current_time
from palier.database import get_engine, open_transaction
from palier.media import files, retention, tasks
from palier.media.models import StoredFile
from palier.media.volume import get_file_directory, get_segment_path, get_team_directory
from tests.media.factories import DeviceFile, build_video, download_file, store_file

FUTURE_DATE = date(2099, 1, 1)


def is_stored(file):
    with open_transaction() as session:
        has_row = session.get(StoredFile, file.id) is not None
    assert has_row == get_file_directory(file).exists()
    return has_row


def retain_file(file, retain_until):
    with open_transaction() as session:
        retention.retain_files(session, file.team_id, [file.id], retain_until)


def delete_file(file):
    with open_transaction() as session:
        retention.delete_file(session, file.team_id, file.id)


def test_a_device_downloads_a_file_that_the_server_wrote(client, owner):
    content = build_video(segment_count=2)

    file = store_file(owner, content)

    assert download_file(client, owner, file.id) == content


def test_an_altered_segment_is_detected(owner):
    file = store_file(owner)
    path = get_segment_path(file, 0)
    path.write_bytes(path.read_bytes()[::-1])

    with pytest.raises(files.DamagedFileError):
        files.read_file(file)


def test_a_failed_transaction_leaves_no_segment(owner):
    with pytest.raises(ValueError, match="byte_count"), open_transaction() as session:
        files.write_file(session, owner.team_id, "application/pdf", [b"abc"], 4)

    assert list(get_team_directory(owner.team_id).iterdir()) == []


def test_a_file_survives_a_commit_whose_acknowledgement_is_lost(owner, monkeypatch):
    def commit_and_disconnect(connection):
        connection.commit()
        raise psycopg.OperationalError("The server closed the connection.")

    with monkeypatch.context() as patch:
        patch.setattr(get_engine().dialect, "do_commit", commit_and_disconnect)
        with pytest.raises(OperationalError), open_transaction() as session:
            file_id = files.write_bytes(session, owner.team_id, "application/pdf", b"%PDF").id

    with open_transaction() as session:
        assert files.read_file(files.get_file(session, owner.team_id, file_id)) == b"%PDF"


def test_deleting_a_team_keeps_retained_files_and_other_teams(owner, other_team_owner):
    unretained, retained, other = store_file(owner), store_file(owner), store_file(other_team_owner)
    retain_file(retained, FUTURE_DATE)

    with open_transaction() as session:
        retention.delete_team_files(session, owner.team_id)

    assert [is_stored(file) for file in (unretained, retained, other)] == [False, True, True]


def test_a_retention_cannot_be_shortened(owner):
    file = store_file(owner)
    retain_file(file, FUTURE_DATE)

    retain_file(file, date(2000, 1, 1))
    delete_file(file)

    assert is_stored(file)


def test_a_file_can_be_deleted_after_its_retention(owner):
    file = store_file(owner)
    retain_file(file, date(2000, 1, 1))

    delete_file(file)

    assert not is_stored(file)


def test_only_old_incomplete_uploads_are_deleted(client, owner):
    abandoned, recent = (DeviceFile(build_video(2), "video/mp4") for _ in range(2))
    abandoned.put_segment(client, owner)
    recent.put_segment(client, owner)
    complete = DeviceFile().upload(client, owner)
    with open_transaction() as session:
        rows = [session.get_one(StoredFile, file.id) for file in (abandoned, complete, recent)]
        for row in rows[:2]:
            row.created_at = get_current_time() - timedelta(days=31)

    tasks.delete_abandoned_uploads()

    assert [is_stored(row) for row in rows] == [False, True, True]
