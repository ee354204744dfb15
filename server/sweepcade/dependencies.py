"""The objects that the views of one application share."""

from dataclasses import dataclass

from flask import Flask, current_app
from sqlalchemy import Engine

from sweepcade.auth.google import GoogleClient
from sweepcade.auth.repository import GrantRepository
from sweepcade.database import create_database_engine
from sweepcade.settings import WebSettings
from sweepcade.telemetry.repository import TelemetryRepository

EXTENSION_NAME = "sweepcade"


@dataclass(frozen=True)
class Dependencies:
    settings: WebSettings
    engine: Engine
    google: GoogleClient
    grants: GrantRepository
    telemetry: TelemetryRepository


def register_dependencies(app: Flask, settings: WebSettings) -> None:
    engine = create_database_engine(settings.database_url)
    app.extensions[EXTENSION_NAME] = Dependencies(
        settings=settings,
        engine=engine,
        google=GoogleClient(settings),
        grants=GrantRepository(engine),
        telemetry=TelemetryRepository(engine),
    )


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions[EXTENSION_NAME]
    return dependencies
