"""The application factory."""

from typing import Any

from apiflask import APIFlask
from flask import Response, abort, request
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json
from werkzeug.middleware.proxy_fix import ProxyFix

from sweepcade.api import create_api
from sweepcade.dependencies import register_dependencies
from sweepcade.errors import register_error_handlers
from sweepcade.rate_limits import register_rate_limits
from sweepcade.schemas import MAX_BODY_BYTES
from sweepcade.settings import WebSettings


class StrictJSONProvider(DefaultJSONProvider):
    """Reports deep nesting as malformed JSON, where the `json` module raises RecursionError."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False, cache_strings="keys")


def create_app(settings: WebSettings) -> APIFlask:
    app = create_api()
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1
    app.json = StrictJSONProvider(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    app.after_request(add_security_headers)
    register_dependencies(app, settings)
    register_error_handlers(app)
    register_rate_limits(app, settings)
    app.before_request(reject_oversized_body)
    return app


def reject_oversized_body() -> None:
    """Flask silently truncates a chunked body at MAX_CONTENT_LENGTH; the extra byte reveals it."""
    if len(request.get_data()) > MAX_BODY_BYTES:
        abort(413)


def add_security_headers(response: Response) -> Response:
    response.headers.update(
        {
            "Cache-Control": "no-store",
            "Content-Security-Policy": (
                "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
            ),
            "Referrer-Policy": "no-referrer",
            "X-Content-Type-Options": "nosniff",
        }
    )
    return response
