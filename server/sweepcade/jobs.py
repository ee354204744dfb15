"""Periodic jobs. Each finds its work in the tables, as the broker does not redeliver a task."""

from datetime import timedelta

from celery import Celery
from celery.exceptions import SoftTimeLimitExceeded
from celery.schedules import crontab
from flask import Flask
from flask_mail import Mail
from sqlalchemy import inspect, text

from sweepcade.auth.repository import GrantRepository
from sweepcade.clock import get_utc_date
from sweepcade.database import create_database_engine
from sweepcade.settings import JobSettings
from sweepcade.telemetry.digest import build_digest
from sweepcade.telemetry.repository import TelemetryRepository

# Google ends a grant after six months without use; the longest six months have 184 days.
GRANT_RETENTION_DAYS = 184
CRASH_RETENTION_DAYS = 90
JOB_TIMEOUT_SECONDS = 300

BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": crontab(hour=0, minute=15)}
    for task_name in (
        "send_daily_digest",
        "delete_unused_grants",
        "delete_expired_crash_reports",
        "delete_consumed_broker_messages",
    )
}


def create_celery_app(settings: JobSettings) -> Celery:
    celery_app = Celery("sweepcade")
    celery_app.conf.update(
        beat_schedule=BEAT_SCHEDULE,
        task_ignore_result=True,
        # This is also the SMTP timeout: Flask-Mail sets none.
        task_soft_time_limit=JOB_TIMEOUT_SECONDS,
        timezone="UTC",
        **get_broker_config(settings),
    )
    register_jobs(celery_app, settings)
    return celery_app


def get_broker_config(settings: JobSettings) -> dict[str, object]:
    if settings.celery_broker_url is not None:
        return {"broker_url": settings.celery_broker_url.get_secret_value()}
    return {
        "broker_url": f"sqla+{settings.database_url.render_as_string(hide_password=False)}",
        "broker_transport_options": {"pool_pre_ping": True},
    }


def create_mail_app(settings: JobSettings) -> Flask:
    """Create the context of Flask-Mail and the templates, without the web server's secrets."""
    mail_app = Flask("sweepcade")
    mail_app.config.update(
        MAIL_DEFAULT_SENDER=settings.mail_sender or settings.operator_email,
        MAIL_PORT=settings.mail_port,
        MAIL_SERVER=settings.mail_server,
    )
    return mail_app


def register_jobs(celery_app: Celery, settings: JobSettings) -> None:
    engine = create_database_engine(settings.database_url, JOB_TIMEOUT_SECONDS)
    grants = GrantRepository(engine)
    telemetry = TelemetryRepository(engine)
    mail_app = create_mail_app(settings)
    mail = Mail(mail_app)

    @celery_app.task(
        name="send_daily_digest", shared=False, autoretry_for=(OSError, SoftTimeLimitExceeded)
    )
    def send_daily_digest() -> None:
        if settings.operator_email is None:
            return
        digest_date = get_utc_date() - timedelta(days=1)
        with mail_app.app_context():
            mail.send(build_digest(telemetry, digest_date, settings.operator_email))

    @celery_app.task(name="delete_unused_grants", shared=False)
    def delete_unused_grants() -> int:
        return grants.delete_unused_grants(get_utc_date() - timedelta(days=GRANT_RETENTION_DAYS))

    @celery_app.task(name="delete_expired_crash_reports", shared=False)
    def delete_expired_crash_reports() -> int:
        return telemetry.delete_crash_reports(get_utc_date() - timedelta(days=CRASH_RETENTION_DAYS))

    @celery_app.task(name="delete_consumed_broker_messages", shared=False)
    def delete_consumed_broker_messages() -> int:
        """Celery's database broker hides a delivered message but never deletes it."""
        with engine.connect() as connection:
            if not inspect(connection).has_table("kombu_message"):
                return 0
            return connection.execute(text("DELETE FROM kombu_message WHERE visible = 0")).rowcount
