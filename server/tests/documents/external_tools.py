"""Checks made by programs that share no code with the server."""

import os
import shutil
import subprocess

import pytest

from palier.settings import get_settings


def require_program(name):
    return pytest.mark.skipif(shutil.which(name) is None, reason=f"{name} is not on PATH")


def run_verapdf(*paths):
    command = ["verapdf", "--flavour", "3b", "--format", "text", "--verbose", *paths]
    # The optimising compiler and the parallel collector cost more than they save in a short run.
    environment = os.environ | {"JAVA_OPTS": "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC"}
    return subprocess.run(
        command, env=environment, capture_output=True, text=True, check=False
    ).stdout


def run_openssl_verification(directory, content, token):
    (directory / "document.pdf").write_bytes(content)
    (directory / "document.tst").write_bytes(token)
    command = ["openssl", "ts", "-verify", "-data", "document.pdf", "-token_in"]
    command += ["-in", "document.tst", "-CAfile", get_settings().timestamp_trust_roots_file]
    return subprocess.run(
        command, cwd=directory, capture_output=True, text=True, check=False
    ).stdout
