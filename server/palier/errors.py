"""The `{code, message}` error body of every route."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from palier.schemas import ApiModel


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


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return JSONResponse({"code": error.code, "message": error.message}, error.status)

    @app.exception_handler(RequestValidationError)
    def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = "; ".join(f"{detail['loc']!a}: {detail['msg']}" for detail in error.errors())
        return JSONResponse({"code": "invalid_request", "message": message}, 422)
