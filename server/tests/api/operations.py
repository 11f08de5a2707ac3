"""The operations of the committed OpenAPI file."""

import json
import re
from pathlib import Path

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
OPERATIONS = [
    (method.upper(), path) for path, methods in OPENAPI["paths"].items() for method in methods
]


def fill_path(path, value):
    return re.sub(r"\{\w+\}", str(value), path)
