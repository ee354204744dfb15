"""Entry point for gunicorn and `flask run`."""

from logging.config import dictConfig

from sweepcade.app import create_app
from sweepcade.logs import LOGGING_CONFIG
from sweepcade.settings import WebSettings, load_settings

dictConfig(LOGGING_CONFIG)
app = create_app(load_settings(WebSettings))
