"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from fastapi import FastAPI

from palier.routes import router

app = FastAPI(title="Palier")
app.include_router(router)
output_path = Path(__file__).parent.parent / "openapi.json"
output_path.write_text(json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n", "utf-8")
