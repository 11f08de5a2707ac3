"""Starts and stops the API, the workers and the scheduler."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
STOP_TIMEOUT_SECONDS = 5


def build_api_command(host: str, port: int) -> list[str]:
    return [
        *("uvicorn", "--factory", "dev.app:create_development_app"),
        *("--host", host, "--port", str(port), "--no-access-log"),
    ]


def build_worker_command(queue: str) -> list[str]:
    return [
        *("celery", "--quiet", "--app", "palier.worker", "worker", "--queues", queue),
        *("--hostname", f"{queue}@%h", "--concurrency", "1"),
        *("--without-gossip", "--without-mingle", "--without-heartbeat"),
    ]


def build_scheduler_command(data_directory: Path) -> list[str]:
    schedule_path = str(data_directory / "schedule")
    return ["celery", "--quiet", "--app", "palier.worker", "beat", "--schedule", schedule_path]


@contextmanager
def run_module(
    arguments: Sequence[str], environment: Mapping[str, str] = os.environ
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m arguments` in its own process group, and stop that group afterwards."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        process.terminate()
        with suppress(subprocess.TimeoutExpired):
            process.wait(STOP_TIMEOUT_SECONDS)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
