"""The operator's daily digest."""

from datetime import date

from flask import render_template
from flask_mail import Message

from sweepcade.telemetry.repository import TelemetryRepository

MAX_LISTED_GROUP_COUNT = 50


def build_digest(telemetry: TelemetryRepository, digest_date: date, recipient: str) -> Message:
    crash_groups = telemetry.get_crash_groups(digest_date)
    report_count = sum(group.report_count for group in crash_groups)
    return Message(
        subject=f"Sweepcade digest for {digest_date} (crashes: {report_count})",
        recipients=[recipient],
        body=render_template(
            "digest.txt",
            digest_date=digest_date,
            crash_groups=crash_groups[:MAX_LISTED_GROUP_COUNT],
            omitted_group_count=len(crash_groups[MAX_LISTED_GROUP_COUNT:]),
            usage_totals=telemetry.get_usage_totals(digest_date),
        ),
    )
