"""The routes and their OpenAPI document, which need no settings."""

from importlib.metadata import version
from typing import Any

from apiflask import APIFlask

from sweepcade import app_links, health
from sweepcade.auth import routes as auth_routes
from sweepcade.schemas import ErrorResponse
from sweepcade.telemetry import routes as telemetry_routes

ERROR_SCHEMA_REFERENCE = {"$ref": "#/components/schemas/ErrorResponse"}


def create_api() -> APIFlask:
    app = APIFlask(
        "sweepcade",
        title="Sweepcade API",
        version=version("sweepcade"),
        docs_path=None,
        spec_path=None,
    )
    app.config.update(
        AUTO_SERVERS=False,
        HTTP_ERROR_SCHEMA=ERROR_SCHEMA_REFERENCE,
        OPENAPI_VERSION="3.1.0",
        VALIDATION_ERROR_SCHEMA=ERROR_SCHEMA_REFERENCE,
    )
    app.spec_processor(complete_document)
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(telemetry_routes.blueprint)
    app.register_blueprint(health.blueprint)
    app.register_blueprint(app_links.blueprint)
    return app


def complete_document(document: Any) -> Any:
    """Add the error schema, and mark request bodies as required, which APIFlask does not."""
    document["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    for operations in document["paths"].values():
        if "post" in operations:
            operations["post"]["requestBody"]["required"] = True
    return document
