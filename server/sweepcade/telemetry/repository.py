"""Stored usage totals and crash reports."""

import hashlib
from collections import Counter
from dataclasses import dataclass
from datetime import date

from sqlalchemy import Engine, delete, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from sweepcade.clock import get_utc_date
from sweepcade.models import CrashReport, UsageTotal
from sweepcade.telemetry.schemas import CrashRequest, UsageCounter

SIGNATURE_FRAME_COUNT = 5
SIGNATURE_LENGTH = 16


@dataclass(frozen=True)
class CrashGroup:
    """One day's reports that share a signature."""

    latest_report: CrashReport
    report_count: int


class TelemetryRepository:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine

    def add_usage(self, counters: list[UsageCounter]) -> None:
        totals: Counter[str] = Counter()
        for counter in counters:
            totals[counter.name] += counter.value
        received_on = get_utc_date()
        # Concurrent upserts deadlock unless they lock their rows in the same order.
        rows = [
            {"received_on": received_on, "name": name, "total": total}
            for name, total in sorted(totals.items())
        ]
        statement = insert(UsageTotal).values(rows)
        upsert = statement.on_duplicate_key_update(
            total=UsageTotal.total + statement.inserted.total
        )
        with self._engine.connect() as connection:
            connection.execute(upsert)

    def get_usage_totals(self, received_on: date) -> dict[str, int]:
        statement = (
            select(UsageTotal.name, UsageTotal.total)
            .filter_by(received_on=received_on)
            .order_by(UsageTotal.name)
        )
        with self._engine.connect() as connection:
            return {row.name: row.total for row in connection.execute(statement)}

    def add_crash_report(self, report: CrashRequest) -> None:
        statement = insert(CrashReport).values(
            received_on=get_utc_date(), signature=compute_signature(report), **report.model_dump()
        )
        with self._engine.connect() as connection:
            connection.execute(statement)

    def get_crash_groups(self, received_on: date) -> list[CrashGroup]:
        """Return the groups of the day `received_on`, the most frequent first."""
        groups = (
            select(func.max(CrashReport.id).label("latest_id"), func.count().label("report_count"))
            .where(CrashReport.received_on == received_on)
            .group_by(CrashReport.signature)
            .subquery()
        )
        statement = (
            select(CrashReport, groups.c.report_count)
            .join(groups, CrashReport.id == groups.c.latest_id)
            .order_by(groups.c.report_count.desc(), CrashReport.signature)
        )
        with Session(self._engine) as session:
            return [CrashGroup(*row) for row in session.execute(statement)]

    def delete_crash_reports(self, cutoff_date: date) -> int:
        """Delete the reports received before `cutoff_date`, and return their count."""
        statement = delete(CrashReport).where(CrashReport.received_on < cutoff_date)
        with self._engine.connect() as connection:
            return connection.execute(statement).rowcount


def compute_signature(report: CrashRequest) -> str:
    """Identify a crash site. Frame positions are comparable only within one bundle."""
    positions = [f"{frame.line}:{frame.column}" for frame in report.frames[:SIGNATURE_FRAME_COUNT]]
    identity = " ".join([report.platform, report.app_version, report.error_class, *positions])
    return hashlib.sha256(identity.encode()).hexdigest()[:SIGNATURE_LENGTH]
