"""A scratch database beside the one of DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, text

from sweepcade.database import create_database_engine
from sweepcade.migration import migrate_database
from sweepcade.settings import parse_database_url

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/sweepcade"


@contextmanager
def open_scratch_database(suffix: str) -> Iterator[URL]:
    """Yield the URL of a newly migrated database named `<name>_<suffix>`."""
    base_url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    database_url = base_url.set(database=f"{base_url.database}_{suffix}")
    drop_database(database_url)
    migrate_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def drop_database(database_url: URL) -> None:
    engine = create_database_engine(database_url.set(database=""), query_timeout_seconds=None)
    with engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS `{database_url.database}`"))
    engine.dispose()
