"""Runs PostgreSQL, Redis, the SMTP sink and the timestamp authority until standard input closes.

Prints the settings that point at them as one line of JSON.
"""

import json
import os
import sys
from pathlib import Path

import typer

from dev.isolated_services import run_external_services


def serve_until_input_closes(directory: Path, api_port: int) -> None:
    output = sys.stdout
    search_path = os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]])
    with run_external_services(directory, api_port) as services:
        print(json.dumps(services.environment | {"PATH": search_path}), file=output, flush=True)
        sys.stdin.read()


typer.run(serve_until_input_closes)
