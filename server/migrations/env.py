"""Alembic's entry point. The `alembic` command takes the database from DATABASE_URL."""

from alembic import context

from sweepcade.database import create_database_engine
from sweepcade.models import Base
from sweepcade.settings import DatabaseSettings, load_settings


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's database broker creates for itself."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_database_engine(database_url, query_timeout_seconds=None)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
