import os
from datetime import timedelta
from uuid import uuid4

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.media import retention, tasks
from palier.media.volume import get_file_directory, get_team_directory, write_atomically
from tests.media.factories import store_file


def set_age(path, day_count):
    timestamp = (get_current_time() - timedelta(days=day_count)).timestamp()
    os.utime(path, (timestamp, timestamp))


def create_orphan(team_id, day_count):
    directory = get_team_directory(team_id) / str(uuid4())
    write_atomically(directory / "0", b"ciphertext")
    set_age(directory, day_count)
    return directory


def test_only_an_old_directory_without_a_row_is_removed(owner):
    stored_directory = get_file_directory(store_file(owner))
    set_age(stored_directory, 31)
    old_orphan, recent_orphan = create_orphan(owner.team_id, 31), create_orphan(owner.team_id, 29)

    tasks.remove_orphaned_files()

    assert not old_orphan.exists()
    assert recent_orphan.exists()
    assert stored_directory.exists()


def test_the_files_of_a_team_that_the_database_lacks_are_kept():
    directory = create_orphan(uuid4(), 31)

    tasks.remove_orphaned_files()

    assert directory.exists()


def test_an_old_temporary_file_is_removed(owner):
    directory = get_file_directory(store_file(owner))
    (directory / "interrupted.tmp").touch()
    for path in directory.iterdir():
        set_age(path, 31)

    tasks.remove_orphaned_files()

    assert [path.name for path in directory.iterdir()] == ["0"]


def test_erasing_a_team_removes_its_recent_orphans(owner):
    directory = create_orphan(owner.team_id, 0)

    with open_transaction() as session:
        retention.delete_team_files(session, owner.team_id)

    assert not directory.exists()
