import errno
import os
import shutil
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.isolated_services import Service

VOLUME_BYTE_COUNT = 256 * 2**20
MAX_VOLUME_BYTE_COUNT = 2**30
REMAINING_BYTE_COUNT = 16 * 2**10
"""Left free on a full volume, so that writes fail halfway."""


@contextmanager
def provide_small_volume(volume: Path | None, mount_point: Path) -> Iterator[Path]:
    """Yield a directory on `volume`, or else on a new tmpfs at `mount_point`."""
    if volume is not None:
        if shutil.disk_usage(volume).total > MAX_VOLUME_BYTE_COUNT:
            sys.exit("--media-volume will be filled, so its file system must be at most 1 GiB.")
        with tempfile.TemporaryDirectory(dir=volume) as directory:
            yield Path(directory)
        return
    if sys.platform != "linux" or os.geteuid() != 0:
        sys.exit("Run as root on Linux, or pass --media-volume with a volume of 256 MiB to 1 GiB.")
    mount_point.mkdir()
    size_option = f"size={VOLUME_BYTE_COUNT}"
    subprocess.run(["mount", "-t", "tmpfs", "-o", size_option, "tmpfs", mount_point], check=True)
    try:
        yield mount_point
    finally:
        subprocess.run(["umount", "--lazy", mount_point], check=True)


@contextmanager
def fill_volume(directory: Path) -> Iterator[None]:
    filler_path = directory / "filler"
    with filler_path.open("wb", buffering=0) as filler_file:
        try:
            while True:
                filler_file.write(bytes(2**20))
        except OSError as error:
            if error.errno != errno.ENOSPC:
                raise
        filler_file.truncate(filler_file.tell() - REMAINING_BYTE_COUNT)
    try:
        yield
    finally:
        filler_path.unlink()


@contextmanager
def kill_services(*services: Service) -> Iterator[None]:
    """Send SIGKILL to every process of `services`, and start them again afterwards."""
    for service in services:
        service.kill()
    yield
    for service in services:
        service.start()
