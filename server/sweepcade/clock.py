"""The calendar of all stored dates."""

from datetime import UTC, date, datetime


def get_utc_date() -> date:
    return datetime.now(UTC).date()
