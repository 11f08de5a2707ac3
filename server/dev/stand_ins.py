"""Serves the SMTP sink and the timestamp authority on loopback."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import Thread

import uvicorn
from aiosmtpd.controller import Controller
from fastapi import FastAPI

from dev import timestamp_authority
from dev.environment import StackAddresses
from dev.mail_sink import MailSink


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def serve_in_thread(app: FastAPI, port: int) -> Iterator[None]:
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, access_log=False))
    with socket.create_server(("127.0.0.1", port)) as listener:
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            yield
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def run_stand_ins(data_directory: Path, addresses: StackAddresses) -> Iterator[MailSink]:
    mail_sink = MailSink()
    app = FastAPI()
    app.include_router(mail_sink.create_router())
    app.include_router(timestamp_authority.create_router(data_directory))
    smtp_server = Controller(mail_sink, hostname="127.0.0.1", port=addresses.smtp_port)
    smtp_server.start()
    try:
        with serve_in_thread(app, addresses.stand_in_port):
            yield mail_sink
    finally:
        smtp_server.stop()
