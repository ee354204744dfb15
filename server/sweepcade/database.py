"""The connection pool."""

from sqlalchemy import URL, Engine, create_engine

CONNECT_TIMEOUT_SECONDS = 3
REQUEST_QUERY_TIMEOUT_SECONDS = 5


def create_database_engine(
    database_url: URL, query_timeout_seconds: int | None = REQUEST_QUERY_TIMEOUT_SECONDS
) -> Engine:
    """Create a pool that connects on first use and replaces lost connections.

    Every write is one statement, so autocommit keeps it atomic and releases its row locks
    without another round trip.
    """
    return create_engine(
        database_url,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": query_timeout_seconds,
            "write_timeout": query_timeout_seconds,
        },
        hide_parameters=True,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        pool_pre_ping=True,
        pool_size=8,
        max_overflow=8,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
    )
