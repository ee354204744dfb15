"""What the JSON bodies of all routes share."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

MAX_BODY_BYTES = 16 * 1024

ErrorCode = Literal[
    "invalid_request",
    "unauthorized",
    "scope_denied",
    "not_found",
    "method_not_allowed",
    "payload_too_large",
    "rate_limited",
    "internal_error",
    "google_unavailable",
    "database_unavailable",
    "google_timeout",
]


class RequestBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", strict=True)


class ResponseBody(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, hide_input_in_errors=True, validate_by_name=True
    )


class ErrorResponse(ResponseBody):
    code: ErrorCode
    message: str
