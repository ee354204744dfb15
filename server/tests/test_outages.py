from threading import Event

import pytest
from sqlalchemy import text

from sweepcade.dependencies import EXTENSION_NAME
from tests.support.rows import execute_statement
from tests.support.samples import CRASH_BODY, USAGE_BODY


def get_app_engine(client):
    return client.application.extensions[EXTENSION_NAME].engine


@pytest.mark.parametrize(
    "google_response",
    [
        pytest.param(("<html>Unavailable</html>", 503), id="server error"),
        pytest.param(({"error": "rate_limit_exceeded"}, 429), id="rate limit"),
        pytest.param(({"error": "invalid_client"}, 401), id="wrong client secret"),
    ],
)
def test_google_failure_does_not_ask_for_a_sign_in(client, google, google_request, google_response):
    google.response = google_response

    response = client.post(**google_request)

    assert (response.status_code, response.json["code"]) == (502, "google_unavailable")


@pytest.mark.parametrize("body", ["<html>", "null", "[]", '"error"', "{}", '{"expires_in": "x"}'])
def test_malformed_token_response_is_an_outage(client, google, grant_body, body):
    google.response = body, 200

    assert client.post("/auth/google/refresh", json=grant_body).status_code == 502


def test_unreachable_google_is_an_outage(client, google, google_request):
    google.stop_server()

    assert client.post(**google_request).status_code == 502


def test_silent_google_times_out(create_client, google, google_request):
    release_event = Event()
    google.on_request = release_event.wait

    response = create_client(GOOGLE_TIMEOUT_SECONDS=0.05).post(**google_request)
    release_event.set()

    assert (response.status_code, response.json["code"]) == (504, "google_timeout")


def test_no_database_connection_is_held_while_google_responds(client, google, google_request):
    connection_counts = []
    google.on_request = lambda: connection_counts.append(get_app_engine(client).pool.checkedout())

    client.post(**google_request)

    assert connection_counts == [0]


def test_request_succeeds_after_the_database_closed_its_connection(client, engine, grant_body):
    with get_app_engine(client).connect() as connection:
        connection_id = connection.scalar(text("SELECT CONNECTION_ID()"))
    execute_statement(engine, text(f"KILL {connection_id}"))

    assert client.post("/auth/google/refresh", json=grant_body).status_code == 200


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/health", None),
        ("POST", "/auth/google/refresh", {"refreshHandle": "handle"}),
        ("POST", "/auth/revoke", {"refreshHandle": "handle"}),
        ("POST", "/usage", USAGE_BODY),
        ("POST", "/crash", CRASH_BODY),
    ],
)
def test_unreachable_database_is_an_outage(
    create_client, unreachable_database_url, method, path, body
):
    client = create_client(DATABASE_URL=unreachable_database_url)

    response = client.open(path, method=method, json=body)

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")
