"""Conversion of exceptions to `{code, message, fields}` responses."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from cubemark.errors import DomainError, InvalidInputError, PayloadTooLargeError, ServiceUnavailableError
from cubemark.media.service import report_storage_error
from cubemark.schemas import ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20


def build_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def get_field_name(validation_error: dict[str, Any]) -> str:
    """Return the dotted path of the invalid value, or its source ("body") when the whole input is invalid."""
    source, *path = validation_error["loc"]
    has_path = path and validation_error["type"] != "json_invalid"
    return ".".join(str(part) for part in path) if has_path else str(source)


def get_field_message(validation_error: dict[str, Any]) -> str:
    if validation_error["type"] == "json_invalid":
        return f"Invalid JSON at character {validation_error['loc'][1] + 1}: {validation_error['ctx']['error']}."
    # FastAPI leaves a body of any other content type undecoded.
    if isinstance(validation_error["input"], bytes):
        return "Send JSON with the header Content-Type: application/json."
    return str(validation_error["msg"]).removeprefix("Value error, ")


def convert_validation_error(error: RequestValidationError) -> DomainError:
    fields = {get_field_name(item): get_field_message(item) for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]}
    field_name, field_message = next(iter(fields.items()))
    domain_error = InvalidInputError("invalid_input", f"{field_name}: {field_message}")
    domain_error.fields = fields
    return domain_error


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps every exception that is raised while it reads the body.
        if isinstance(error.__cause__, PayloadTooLargeError):
            return build_error_response(error.__cause__)
        if isinstance(error.__cause__, OSError):  # From the temporary file that buffers a large upload.
            return build_error_response(report_storage_error(error.__cause__))
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    # Outages, deadlocks, lock timeouts and constraint violations from a lost race: a retry gets a definite answer.
    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.InterfaceError)
    @app.exception_handler(database_errors.IntegrityError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_error(request: Request, error: database_errors.SQLAlchemyError) -> JSONResponse:
        logger.warning("Database error: %r", error.__cause__ or error)
        return build_error_response(ServiceUnavailableError("The database is unavailable. Try again."))
