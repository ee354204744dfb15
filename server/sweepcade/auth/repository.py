"""Stored grants."""

from datetime import date

from sqlalchemy import Engine, delete, insert, select, update

from sweepcade.auth.encryption import decrypt_token, encrypt_token, generate_handle, hash_handle
from sweepcade.clock import get_utc_date
from sweepcade.models import Grant


class GrantRepository:
    """Each method returns its connection to the pool, so none is held during a call to Google."""

    def __init__(self, engine: Engine) -> None:
        self._engine = engine

    def create_grant(self, refresh_token: str) -> str:
        """Store `refresh_token` and return the handle that decrypts it."""
        handle = generate_handle()
        statement = insert(Grant).values(
            handle_hash=hash_handle(handle),
            encrypted_refresh_token=encrypt_token(refresh_token, handle),
            last_used_on=get_utc_date(),
        )
        with self._engine.connect() as connection:
            connection.execute(statement)
        return handle

    def find_refresh_token(self, handle: str) -> str | None:
        statement = select(Grant.encrypted_refresh_token).filter_by(handle_hash=hash_handle(handle))
        with self._engine.connect() as connection:
            encrypted_token = connection.scalar(statement)
        return None if encrypted_token is None else decrypt_token(encrypted_token, handle)

    def renew_grant(self, handle: str, rotated_refresh_token: str | None) -> None:
        """Postpone the grant's deletion, and store `rotated_refresh_token` if there is one."""
        statement = (
            update(Grant)
            .filter_by(handle_hash=hash_handle(handle))
            .values(last_used_on=get_utc_date())
        )
        if rotated_refresh_token is not None:
            encrypted_token = encrypt_token(rotated_refresh_token, handle)
            statement = statement.values(encrypted_refresh_token=encrypted_token)
        with self._engine.connect() as connection:
            connection.execute(statement)

    def delete_grant(self, handle: str) -> None:
        with self._engine.connect() as connection:
            connection.execute(delete(Grant).filter_by(handle_hash=hash_handle(handle)))

    def delete_unused_grants(self, cutoff_date: date) -> int:
        """Delete the grants last used before `cutoff_date`, and return their count."""
        statement = delete(Grant).where(Grant.last_used_on < cutoff_date)
        with self._engine.connect() as connection:
            return connection.execute(statement).rowcount
