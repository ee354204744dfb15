"""The tables. They hold no address, no account id, and dates without a time of day."""

from datetime import date

from sqlalchemy import BINARY, JSON, BigInteger, LargeBinary, String
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    pass


class Grant(Base):
    __tablename__ = "grants"

    handle_hash: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    encrypted_refresh_token: Mapped[bytes] = mapped_column(LargeBinary)
    last_used_on: Mapped[date] = mapped_column(index=True)


class UsageTotal(Base):
    __tablename__ = "usage_totals"

    received_on: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(64), primary_key=True)
    total: Mapped[int] = mapped_column(BigInteger)


class CrashReport(Base):
    __tablename__ = "crash_reports"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    received_on: Mapped[date] = mapped_column(index=True)
    signature: Mapped[str] = mapped_column(String(16))
    error_class: Mapped[str] = mapped_column(String(32))
    app_version: Mapped[str] = mapped_column(String(32))
    platform: Mapped[str] = mapped_column(String(16))
    frames: Mapped[list[dict[str, int]]] = mapped_column(JSON)
    breadcrumbs: Mapped[list[str]] = mapped_column(JSON)
