from pathlib import Path

from fastapi import APIRouter


def build_environment(data_directory: Path, stand_in_url: str) -> dict[str, str]:
    return {}


def create_router(data_directory: Path) -> APIRouter:
    return APIRouter()
