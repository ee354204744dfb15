"""Logging for the application, gunicorn and the development server."""

import logging
import re

# Both servers quote the request line in some messages, and gunicorn adds the client address.
# A malformed query string can contain spaces, so the match runs to the protocol or line end.
SENSITIVE_TEXT_PATTERN = re.compile(r"(?<=\S\?)\S.*?(?= HTTP/|$)|(?<=\bip=)\S+", re.MULTILINE)


class RedactingFormatter(logging.Formatter):
    """Removes query strings, which carry authorization codes and login hints, and addresses."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_TEXT_PATTERN.sub("[redacted]", super().format(record))


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.access": {"handlers": [], "propagate": True},
        "gunicorn.error": {"handlers": [], "propagate": True},
    },
}
