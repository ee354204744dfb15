import pytest

from tests.support.processes import find_free_port
from tests.support.samples import USAGE_BODY


def post_usage(client, address="192.0.2.1", forwarded_for=""):
    return client.post(
        "/usage",
        json=USAGE_BODY,
        environ_base={"REMOTE_ADDR": address},
        headers={"X-Forwarded-For": forwarded_for},
    )


def post_revoke(client):
    return client.post("/auth/revoke", json={"refreshHandle": "unknown"})


@pytest.fixture(autouse=True)
def set_low_limits(set_environment):
    set_environment(AUTH_RATE_LIMIT="1/hour", TELEMETRY_RATE_LIMIT="1/hour")


@pytest.mark.parametrize("send_request", [post_usage, post_revoke])
def test_request_past_the_limit_is_told_when_to_retry(client, send_request):
    send_request(client)

    response = send_request(client)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_health_is_not_limited(client):
    assert [client.get("/health").status_code for _ in range(2)] == [200, 200]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_limit_is_per_subscriber(client, first_address, second_address, expected_status):
    post_usage(client, first_address)

    assert post_usage(client, second_address).status_code == expected_status


def test_forwarded_address_is_ignored_without_a_trusted_proxy(client):
    post_usage(client, forwarded_for="198.51.100.1")

    assert post_usage(client, forwarded_for="198.51.100.2").status_code == 429


def test_clients_behind_a_trusted_proxy_have_separate_limits(create_client):
    client = create_client(TRUSTED_PROXY_COUNT=1)
    post_usage(client, forwarded_for="198.51.100.1")

    assert post_usage(client, forwarded_for="198.51.100.2").status_code == 204


def test_address_that_the_client_prepends_is_ignored(create_client):
    client = create_client(TRUSTED_PROXY_COUNT=1)
    post_usage(client, forwarded_for="198.51.100.1")

    assert post_usage(client, forwarded_for="203.0.113.9, 198.51.100.1").status_code == 429


def test_limits_fall_back_to_memory_when_redis_is_unreachable(create_client):
    client = create_client(RATE_LIMIT_STORAGE_URL=f"redis://127.0.0.1:{find_free_port()}")

    assert [post_revoke(client).status_code for _ in range(2)] == [204, 429]
