"""Creation of the database and its schema."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from pymysql.constants import ER
from sqlalchemy import URL, text
from sqlalchemy.exc import OperationalError

from sweepcade.database import create_database_engine

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def migrate_database(database_url: URL) -> None:
    """Create the database of `database_url` if it is absent, and apply every migration."""
    if not has_database(database_url):
        create_database(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


def create_alembic_config(database_url: URL) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def has_database(database_url: URL) -> bool:
    engine = create_database_engine(database_url)
    try:
        engine.connect().close()
    except OperationalError as error:
        if error.orig is not None and error.orig.args[0] == ER.BAD_DB_ERROR:
            return False
        raise
    engine.dispose()
    return True


def create_database(database_url: URL) -> None:
    engine = create_database_engine(database_url.set(database=""))
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(str(database_url.database))
    with engine.connect() as connection:
        connection.execute(
            text(f"CREATE DATABASE IF NOT EXISTS {quoted_name} CHARACTER SET utf8mb4")
        )
    engine.dispose()
