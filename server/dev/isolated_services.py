"""PostgreSQL, Redis and server processes that belong to one simulation or benchmark."""

import os
import pwd
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
from collections.abc import Callable, Iterator, Sequence
from contextlib import ExitStack, contextmanager, redirect_stdout, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Self

import httpx
import psutil
import psycopg
import redis

from dev.databases import connect_to_server, create_database
from dev.environment import StackAddresses, build_environment
from dev.mail_sink import MailSink
from dev.processes import SERVER_DIRECTORY, STOP_TIMEOUT_SECONDS
from dev.stand_ins import run_stand_ins
from dev.waiting import wait_until
from palier.migration import migrate_database

CONNECTION_ERRORS = (httpx.HTTPError, psycopg.OperationalError, redis.RedisError)


class Service:
    """A process tree that can be killed and started again. `probe` raises until it is ready."""

    def __init__(
        self,
        command: Sequence[str | Path],
        log_path: Path,
        probe: Callable[[], object] = lambda: None,
        **process_options: Any,
    ) -> None:
        self._command = command
        self._log_path = log_path
        self._probe = probe
        self._process_options = {"cwd": SERVER_DIRECTORY, **process_options}

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()

    def start(self) -> None:
        with self._log_path.open("ab") as log:
            self._process = subprocess.Popen(
                self._command, stdout=log, stderr=log, **self._process_options
            )
        try:
            wait_until(self._is_ready, f"{self._log_path.stem} is ready")
        except BaseException:
            self.stop()
            raise

    def stop(self) -> None:
        # Unlike SIGTERM, SIGINT does not make PostgreSQL wait for its clients.
        self._process.send_signal(signal.SIGINT)
        with suppress(subprocess.TimeoutExpired):
            self._process.wait(STOP_TIMEOUT_SECONDS)
        self.kill()

    def kill(self) -> None:
        for process in self.list_processes():
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()

    def list_processes(self) -> list[psutil.Process]:
        if self._process.poll() is not None:
            return []
        root = psutil.Process(self._process.pid)
        return [root, *root.children(recursive=True)]

    def _is_ready(self) -> bool:
        if self._process.poll() is not None:
            raise RuntimeError(f"{self._command} exited:\n{self._log_path.read_text()[-2000:]}")
        with suppress(*CONNECTION_ERRORS):
            self._probe()
            return True
        return False


@dataclass(frozen=True)
class ExternalServices:
    """Everything that the server needs and does not contain."""

    postgresql: Service
    redis: Service
    mail_sink: MailSink
    environment: dict[str, str]


@contextmanager
def run_postgresql(port: int, database_url: str, log_path: Path) -> Iterator[Service]:
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    with tempfile.TemporaryDirectory(prefix="palier-postgresql-") as data_directory:
        options: dict[str, Any] = {"cwd": data_directory}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            user = pwd.getpwnam("nobody")
            os.chown(data_directory, user.pw_uid, user.pw_gid)
            options |= {"user": user.pw_uid, "group": user.pw_gid, "extra_groups": []}
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.check_output(
            [binary_directory / "initdb", *initdb_options, data_directory], **options
        )
        command: list[str | Path] = [
            *(binary_directory / "postgres", "-D", data_directory, "-k", data_directory),
            *("-h", "127.0.0.1", "-p", str(port)),
        ]
        with Service(
            command, log_path, lambda: connect_to_server(database_url).close(), **options
        ) as service:
            yield service


def build_redis_service(port: int, directory: Path) -> Service:
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Service(
        command, directory / "redis.log", redis.Redis("127.0.0.1", port).ping, cwd=directory
    )


@contextmanager
def run_external_services(directory: Path, api_port: int) -> Iterator[ExternalServices]:
    """Use the four ports after `api_port`. Logs and received mail are written to `directory`."""
    stand_in_port, smtp_port, postgresql_port, redis_port = range(api_port + 1, api_port + 5)
    # Binding fails if a port is taken, so no probe can reach a server that others use.
    for port in range(api_port, redis_port + 1):
        socket.create_server(("127.0.0.1", port)).close()
    database_url = f"postgresql://postgres@127.0.0.1:{postgresql_port}/palier"
    addresses = StackAddresses(api_port, stand_in_port, smtp_port, "http://localhost:8081")
    environment = build_environment(database_url, directory, addresses)
    environment["REDIS_URL"] = f"redis://127.0.0.1:{redis_port}/0"
    with ExitStack() as stack:
        mail_log = stack.enter_context((directory / "mail.log").open("w"))
        stack.enter_context(redirect_stdout(mail_log))
        yield ExternalServices(
            stack.enter_context(
                run_postgresql(postgresql_port, database_url, directory / "postgresql.log")
            ),
            stack.enter_context(build_redis_service(redis_port, directory)),
            stack.enter_context(run_stand_ins(directory, addresses)),
            environment,
        )


def configure_server(environment: dict[str, str]) -> None:
    """Point this process and its children at the services, and create the schema."""
    os.environ.update(environment)
    create_database(environment["DATABASE_URL"])
    migrate_database(environment["DATABASE_URL"])


def build_api_service(directory: Path, port: int) -> Service:
    """The production application, without the development routes."""
    command = [
        *(sys.executable, "-m", "uvicorn", "--factory", "palier.main:create_app"),
        *("--port", str(port), "--timeout-keep-alive", "130"),
    ]
    ready_url = f"http://127.0.0.1:{port}/ready"
    log_path = directory / f"api-{port}.log"
    return Service(command, log_path, lambda: httpx.get(ready_url).raise_for_status())


@contextmanager
def create_run_directory() -> Iterator[Path]:
    """Yield a directory that is deleted on success, and kept for its logs after an exception."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    directory = Path(tempfile.mkdtemp(prefix="palier-run-"))
    try:
        yield directory
    except BaseException:
        print(f"The logs are in {directory}.", file=sys.stderr)
        raise
    shutil.rmtree(directory)
