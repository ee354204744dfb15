"""Maps every failure to an ErrorResponse."""

import logging

from apiflask import APIFlask, HTTPError
from flask import Response, make_response
from sqlalchemy import exc

from sweepcade.schemas import MAX_BODY_BYTES, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    401: "unauthorized",
    403: "scope_denied",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    429: "rate_limited",
    500: "internal_error",
    502: "google_unavailable",
    503: "database_unavailable",
    504: "google_timeout",
}

MAX_REPORTED_FIELD_COUNT = 5

# Messages by status, for both the response and its OpenAPI description.
RATE_LIMIT_ERRORS = {429: "The client exceeded its rate limit"}
DATABASE_ERRORS = {503: "The database is unavailable"}
BODY_ERRORS = {400: "The body is not valid JSON", 413: f"The body exceeds {MAX_BODY_BYTES} bytes"}
POST_ERRORS = BODY_ERRORS | RATE_LIMIT_ERRORS | DATABASE_ERRORS


def describe_errors(*error_classes: type[HTTPError]) -> dict[int, str]:
    """Return the OpenAPI responses of a route that raises `error_classes`."""
    return {error_class.status_code: str(error_class.message) for error_class in error_classes}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_error)
    for error_class in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(error_class, render_database_error)


def render_error(error: HTTPError) -> Response:
    message = POST_ERRORS.get(error.status_code, str(error.message))
    body = ErrorResponse(
        code=ERROR_CODES_BY_STATUS.get(error.status_code, "invalid_request"),
        message=describe_invalid_fields(error.detail) or message,
    )
    return make_response(body.model_dump(), error.status_code, error.headers)


def render_database_error(error: Exception) -> Response:
    logger.error("The database is unavailable: %s", error)
    return render_error(HTTPError(503))


def describe_invalid_fields(messages_by_location: dict[str, dict[str, list[str]]]) -> str:
    problems = [
        f"{field_path}: {messages[0]}"
        for messages_by_field in messages_by_location.values()
        for field_path, messages in messages_by_field.items()
    ]
    return "; ".join(problems[:MAX_REPORTED_FIELD_COUNT])
