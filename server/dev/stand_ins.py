"""Serves the SMTP sink and the timestamp authority on loopback."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import Thread
from typing import Any

import uvicorn
from aiosmtpd.controller import Controller
from fastapi import FastAPI

from dev import timestamp_authority
from dev.environment import StackAddresses
from dev.mail_sink import MailSink
from dev.processes import STOP_TIMEOUT_SECONDS
from dev.waiting import WAIT_TIMEOUT_SECONDS


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def serve_in_thread(app: FastAPI, port: int) -> Iterator[None]:
    configuration = uvicorn.Config(
        app, log_config=None, access_log=False, timeout_graceful_shutdown=STOP_TIMEOUT_SECONDS
    )
    server = uvicorn.Server(configuration)
    with socket.create_server(("127.0.0.1", port)) as listener:
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            yield
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def run_mail_sink(port: int, **smtp_options: Any) -> Iterator[MailSink]:
    mail_sink = MailSink()
    controller = Controller(
        mail_sink,
        hostname="127.0.0.1",
        port=port,
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        # Without a name, each connection waits for a DNS lookup of this machine.
        server_hostname="localhost",
        **smtp_options,
    )
    controller.start()
    try:
        yield mail_sink
    finally:
        controller.stop()


@contextmanager
def run_stand_ins(data_directory: Path, addresses: StackAddresses) -> Iterator[MailSink]:
    with run_mail_sink(addresses.smtp_port) as mail_sink:
        app = FastAPI()
        app.include_router(mail_sink.create_router())
        app.include_router(timestamp_authority.create_router(data_directory))
        with serve_in_thread(app, addresses.stand_in_port):
            yield mail_sink
