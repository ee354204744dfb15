from concurrent.futures import ThreadPoolExecutor
from random import Random
from typing import get_args

import pytest

from sweepcade.clock import get_utc_date
from sweepcade.models import CrashReport, UsageTotal
from sweepcade.telemetry.repository import TelemetryRepository
from sweepcade.telemetry.schemas import MAX_COUNTER_VALUE, MAX_FRAME_COUNT, CounterName
from tests.support.rows import read_rows, set_row_age
from tests.support.samples import CRASH_BODY


def post_counters(client, *counters):
    body = {"counters": [{"name": name, "value": value} for name, value in counters]}
    return client.post("/usage", json=body)


def get_totals(engine):
    return TelemetryRepository(engine).get_usage_totals(get_utc_date())


class TestUsage:
    def test_batches_are_summed_by_name(self, client, engine):
        post_counters(client, ("app_opened", 1), ("emails_cleaned", 12))
        post_counters(client, ("emails_cleaned", 30))

        assert get_totals(engine) == {"app_opened": 1, "emails_cleaned": 42}

    def test_name_repeated_in_a_batch_is_summed(self, client, engine):
        post_counters(client, ("app_opened", 1), ("app_opened", 2))

        assert get_totals(engine) == {"app_opened": 3}

    def test_each_day_has_its_own_total(self, client, engine):
        post_counters(client, ("app_opened", 5))
        set_row_age(engine, UsageTotal.received_on, age_days=1)

        post_counters(client, ("app_opened", 2))

        assert [row.total for row in read_rows(engine, UsageTotal)] == [5, 2]

    def test_totals_are_exact_under_concurrent_batches_in_any_order(self, create_client, engine):
        app = create_client(TELEMETRY_RATE_LIMIT="1000/minute").application
        counters = [(name, 3) for name in get_args(CounterName)]

        def post_shuffled_batch(seed):
            batch = Random(seed).sample(counters, len(counters))
            return post_counters(app.test_client(), *batch).status_code

        with ThreadPoolExecutor(12) as executor:
            statuses = set(executor.map(post_shuffled_batch, range(200)))

        assert statuses == {204}
        assert get_totals(engine) == dict.fromkeys(get_args(CounterName), 600)

    @pytest.mark.parametrize(
        "counter",
        [
            ("news@shop.example", 1),
            ("app_opened", 0),
            ("app_opened", MAX_COUNTER_VALUE + 1),
            ("app_opened", 1.5),
            ("app_opened", "1"),
            ("app_opened", True),
        ],
    )
    def test_batch_with_an_invalid_counter_is_rejected_whole(self, client, engine, counter):
        assert post_counters(client, ("emails_cleaned", 1), counter).status_code == 422
        assert get_totals(engine) == {}

    def test_identifier_is_rejected(self, client):
        body = {"counters": [{"name": "app_opened", "value": 1}], "deviceId": "1234"}

        assert client.post("/usage", json=body).status_code == 422


class TestCrash:
    def test_report_is_stored(self, client, engine):
        assert client.post("/crash", json=CRASH_BODY).status_code == 204

        [row] = read_rows(engine, CrashReport)
        assert (row.error_class, row.platform, row.app_version) == ("TypeError", "android", "1.0.0")
        assert (row.frames, row.breadcrumbs) == (CRASH_BODY["frames"], CRASH_BODY["breadcrumbs"])

    @pytest.mark.parametrize(
        "fields",
        [
            {"message": "Your invoice"},
            {"errorClass": "YourInvoice"},
            {"appVersion": "1.0.0-invoice"},
            {"platform": "invoice"},
            {"breadcrumbs": ["your_invoice"]},
            {"frames": [{"line": 1, "column": 2, "file": "invoice"}]},
        ],
    )
    def test_free_text_is_rejected(self, client, fields):
        assert client.post("/crash", json=CRASH_BODY | fields).status_code == 422

    def test_too_many_frames_are_rejected(self, client):
        frames = [{"line": 1, "column": 1}] * (MAX_FRAME_COUNT + 1)

        assert client.post("/crash", json=CRASH_BODY | {"frames": frames}).status_code == 422

    @pytest.mark.parametrize(
        ("fields", "expected_signature_count"),
        [
            ({"breadcrumbs": []}, 1),
            ({"frames": [{"line": 1, "column": 5}]}, 2),
            ({"errorClass": "RangeError"}, 2),
            ({"appVersion": "1.0.1"}, 2),
        ],
    )
    def test_signature_identifies_the_crash_site(
        self, client, engine, fields, expected_signature_count
    ):
        client.post("/crash", json=CRASH_BODY)
        client.post("/crash", json=CRASH_BODY | fields)

        signatures = {row.signature for row in read_rows(engine, CrashReport)}
        assert len(signatures) == expected_signature_count
