"""The `{code, message}` error body of every route."""

import logging
from collections.abc import Mapping

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from palier.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 10
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed"}


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """A refusal. The app translates `code`; `message` is for developers."""

    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message


class BodyTooLargeError(HTTPException):
    """FastAPI turns any other exception raised while it reads a JSON body into a 400."""

    def __init__(self, code: str, max_byte_count: int) -> None:
        super().__init__(413, f"The body exceeds the limit of {max_byte_count} bytes.")
        self.code = code


def build_error_response(
    status: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # A message can quote input, and UTF-8 cannot encode a lone surrogate.
    encodable_message = message.encode(errors="replace").decode()
    return JSONResponse({"code": code, "message": encodable_message}, status, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        if error.status >= 500:
            logger.error("Request failed with %s", error.code, exc_info=error)
        headers = {"WWW-Authenticate": "Bearer"} if error.status == 401 else None
        return build_error_response(error.status, error.code, error.message, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[:MAX_REPORTED_FIELD_COUNT]
        message = "; ".join(f"{detail['loc']!a}: {detail['msg']}" for detail in details)
        return build_error_response(422, "invalid_request", message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(BodyTooLargeError)
    async def handle_oversized_body(_: Request, error: BodyTooLargeError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_: Request, __: ClientDisconnect) -> JSONResponse:
        return build_error_response(400, "invalid_request", "The body ended early.")

    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL is unavailable", exc_info=error)
        return build_error_response(503, "database_unavailable", "PostgreSQL is unavailable.")
