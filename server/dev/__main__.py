"""Runs the API, the workers, the scheduler and the stand-ins until interrupted."""

import os
import signal
import sys
import tempfile
from contextlib import ExitStack
from pathlib import Path
from threading import Event
from typing import Annotated

import psycopg
import redis
import typer

from dev import processes
from dev.databases import connect_to_server, create_database, create_temporary_database
from dev.environment import StackAddresses, build_environment, get_database_url, get_redis_url
from dev.seed import seed_database
from dev.stand_ins import run_stand_ins
from palier.migration import migrate_database
from palier.worker import ANALYSIS_QUEUE, DEFAULT_QUEUE, DOCUMENT_QUEUE

DATA_DIRECTORY = processes.SERVER_DIRECTORY / ".dev-data"


def check_services() -> None:
    try:
        connect_to_server(get_database_url()).close()
    except psycopg.Error as error:
        sys.exit(f"Cannot use PostgreSQL; start it or set DATABASE_URL. {error}".splitlines()[0])
    try:
        redis.Redis.from_url(get_redis_url(), socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot use Redis; start it or set REDIS_URL. {error}")


def run_stack(
    port: Annotated[int, typer.Option(help="API port; the stand-ins use the next two.")] = 8000,
    app_url: Annotated[str, typer.Option(help="Address of the web app.")] = "http://localhost:8081",
    temporary: Annotated[
        bool, typer.Option(help="Listen on loopback only, and discard all data on exit.")
    ] = False,
) -> None:
    check_services()
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    with ExitStack() as stack:
        if temporary:
            host = "127.0.0.1"
            database_url = stack.enter_context(create_temporary_database())
            data_directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
        else:
            # Phones on the local network connect to this host.
            host = "0.0.0.0"
            database_url, data_directory = get_database_url(), DATA_DIRECTORY
            create_database(database_url)
            migrate_database(database_url)

        addresses = StackAddresses(port, port + 1, port + 2, app_url)
        os.environ.update(build_environment(database_url, data_directory, addresses))
        stack.enter_context(run_stand_ins(data_directory, addresses))
        seed_database()

        commands = [
            processes.build_api_command(host, port),
            processes.build_worker_command(DEFAULT_QUEUE),
            processes.build_worker_command(DOCUMENT_QUEUE),
            processes.build_worker_command(ANALYSIS_QUEUE),
            processes.build_scheduler_command(data_directory),
        ]
        children = [stack.enter_context(processes.run_module(command)) for command in commands]
        print(f"API on http://localhost:{port}", flush=True)
        while not stop_requested.wait(0.5):
            for child in children:
                if child.poll() is not None:
                    sys.exit(f"{child.args!r} exited with status {child.returncode}.")


typer.run(run_stack)
