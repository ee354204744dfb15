import email.policy

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import column, table

from sweepcade.jobs import BEAT_SCHEDULE, create_celery_app
from sweepcade.models import CrashReport, Grant, UsageTotal
from sweepcade.settings import JobSettings, load_settings
from tests.support.processes import find_free_port, run_module, wait_until
from tests.support.rows import read_rows, set_row_age
from tests.support.samples import CRASH_BODY, USAGE_BODY

OPERATOR_EMAIL = "operations@sweepcade.example"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def received_mail(set_environment):
    handler = RecordingHandler()
    relay = Controller(handler, hostname="127.0.0.1", port=find_free_port())
    relay.start()
    set_environment(MAIL_SERVER="127.0.0.1", MAIL_PORT=relay.port, OPERATOR_EMAIL=OPERATOR_EMAIL)
    yield handler.messages
    relay.stop()


def create_jobs():
    return create_celery_app(load_settings(JobSettings))


def run_job(task_name):
    return create_jobs().tasks[task_name]()


@pytest.mark.usefixtures("grant_body")
@pytest.mark.parametrize(("age_days", "expected_row_count"), [(184, 1), (185, 0)])
def test_unused_grant_is_kept_for_six_months(engine, age_days, expected_row_count):
    set_row_age(engine, Grant.last_used_on, age_days)

    run_job("delete_unused_grants")

    assert len(read_rows(engine, Grant)) == expected_row_count


def test_refresh_postpones_the_deletion_of_a_grant(client, engine, grant_body):
    set_row_age(engine, Grant.last_used_on, age_days=185)
    client.post("/auth/google/refresh", json=grant_body)

    run_job("delete_unused_grants")

    assert len(read_rows(engine, Grant)) == 1


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(90, 1), (91, 0)])
def test_crash_report_is_kept_for_90_days(client, engine, age_days, expected_row_count):
    client.post("/crash", json=CRASH_BODY)
    set_row_age(engine, CrashReport.received_on, age_days)

    run_job("delete_expired_crash_reports")

    assert len(read_rows(engine, CrashReport)) == expected_row_count


def test_digest_lists_yesterdays_crashes_by_frequency(client, engine, received_mail):
    for error_class in ["RangeError", "TypeError", "TypeError"]:
        client.post("/crash", json=CRASH_BODY | {"errorClass": error_class})
    set_row_age(engine, CrashReport.received_on, age_days=1)
    client.post("/crash", json=CRASH_BODY)

    run_job("send_daily_digest")

    body = received_mail[0].get_content()
    assert body.index("2 x TypeError on android 1.0.0") < body.index("1 x RangeError")
    assert "Frames: 1:4821 1:977" in body


def test_digest_lists_yesterdays_usage(client, engine, received_mail):
    client.post("/usage", json={"counters": [{"name": "emails_cleaned", "value": 42}]})
    set_row_age(engine, UsageTotal.received_on, age_days=1)
    client.post("/usage", json=USAGE_BODY)

    run_job("send_daily_digest")

    assert received_mail[0].get_content().splitlines()[-2:] == ["Usage", "  emails_cleaned: 42"]


def test_digest_needs_an_operator_address(set_environment, received_mail):
    set_environment(OPERATOR_EMAIL="")

    run_job("send_daily_digest")

    assert received_mail == []


@pytest.mark.usefixtures("set_environment")
def test_broker_cleanup_keeps_only_undelivered_messages(engine):
    with create_jobs().connection() as connection, connection.SimpleQueue("sample") as queue:
        queue.put("delivered")
        queue.put("waiting")
        queue.get().ack()

    run_job("delete_consumed_broker_messages")

    assert read_rows(engine, table("kombu_message", column("visible"))) == [(1,)]


def test_real_worker_runs_every_scheduled_job(received_mail, tmp_path):
    log_path = tmp_path / "worker.log"
    for entry in BEAT_SCHEDULE.values():
        create_jobs().send_task(entry["task"])

    command = "celery --app sweepcade.worker worker --concurrency 1 --loglevel INFO"
    with run_module(command, log_path):
        wait_until(lambda: log_path.read_text().count("succeeded") == len(BEAT_SCHEDULE))

    assert [message["To"] for message in received_mail] == [OPERATOR_EMAIL]
