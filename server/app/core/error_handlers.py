"""Converts every exception to the `{code, message, fields?}` response."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from app.core.errors import DomainError, UnavailableError
from app.core.schemas import ErrorResponse

logger = structlog.get_logger()

REQUIRED_MESSAGE = "This field is required."
UNSUPPORTED_CHARACTER_MESSAGE = "This text contains a character we can't save."
VALIDATION_MESSAGES = {
    "user_message": "{message}",
    "missing": REQUIRED_MESSAGE,
    "string_too_short": "Use at least {min_length:,} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_pattern_mismatch": UNSUPPORTED_CHARACTER_MESSAGE,
    "string_unicode": UNSUPPORTED_CHARACTER_MESSAGE,
    "too_short": "Add at least {min_length}.",
    "too_long": "Add at most {max_length}.",
    "greater_than_equal": "Use {ge} or more.",
    "less_than_equal": "Use {le} or less.",
    "enum": "Choose one of the options.",
    "literal_error": "Choose one of the options.",
    "json_invalid": "We couldn't read that request.",
}
HTTP_ERRORS = {
    404: ("not_found", "We couldn't find that."),
    405: ("method_not_allowed", "That action isn't supported."),
}


def build_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def build_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return build_response(error.status_code, body, error.headers)


def format_validation_message(detail: Mapping[str, Any]) -> str:
    context = detail.get("ctx", {})
    if detail["type"] == "string_too_short" and context["min_length"] == 1:
        return REQUIRED_MESSAGE
    return VALIDATION_MESSAGES.get(detail["type"], "This value isn't valid.").format(**context)


async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
    return build_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # loc starts with the source ("body", "query"); the rest is the path of the field.
    fields = {
        ".".join(map(str, detail["loc"][1:])) or "body": format_validation_message(detail)
        for detail in error.errors()
    }
    first_message = next(iter(fields.values()))
    return build_response(
        422, ErrorResponse(code="invalid_input", message=first_message, fields=fields)
    )


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI wraps an exception raised while it reads the body in an HTTPException.
    if isinstance(error.__cause__, DomainError):
        return build_error_response(error.__cause__)
    code, message = HTTP_ERRORS.get(
        error.status_code, ("bad_request", "We couldn't read that request.")
    )
    return build_response(
        error.status_code, ErrorResponse(code=code, message=message), error.headers
    )


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", error_type=type(error).__name__)
    return build_error_response(
        UnavailableError("unavailable", "Blush Hour is having trouble. Try again in a moment.")
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    message = "Something went wrong on our side. Try again."
    return build_response(500, ErrorResponse(code="internal_error", message=message))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(sqlalchemy_errors.OperationalError)(handle_database_outage)
    app.exception_handler(sqlalchemy_errors.TimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
