import base64
import logging
import socket
from urllib.parse import quote

import pytest
import requests
from cryptography.exceptions import InvalidTag
from sqlalchemy import MetaData

from sweepcade.auth.encryption import decrypt_token, generate_handle
from sweepcade.models import Grant
from tests.support import samples
from tests.support.processes import find_free_port, is_listening, run_module, wait_until
from tests.support.rows import read_rows

CLIENT_ADDRESS = "192.0.2.77"
SECRETS = [
    samples.ACCESS_TOKEN,
    samples.CLIENT_SECRET,
    samples.CODE,
    samples.EMAIL_ADDRESS,
    samples.EXCHANGE_BODY["codeVerifier"],
    samples.ID_TOKEN,
    samples.REFRESH_TOKEN,
]
RECONNECT_QUERY = samples.START_QUERY | {"login_hint": samples.EMAIL_ADDRESS}
GUNICORN_COMMAND = "gunicorn --workers 1 --bind 127.0.0.1:{port}"
FLASK_COMMAND = "flask --app sweepcade.wsgi run --port {port}"


def find_secrets(content, secrets):
    return [secret for secret in secrets if secret in content or quote(secret, safe="") in content]


def dump_database(engine):
    metadata = MetaData()
    metadata.reflect(engine)
    return repr(
        [tuple(row) for table in metadata.sorted_tables for row in read_rows(engine, table)]
    )


def capture_log(command, log_path, send_requests):
    port = find_free_port()
    with run_module(command.format(port=port), log_path):
        wait_until(lambda: is_listening(port))
        send_requests(port)
    return log_path.read_text()


def send_malformed_request(port):
    with socket.create_connection(("127.0.0.1", port)) as connection:
        connection.sendall(f"GET /app/oauth?code={samples.CODE}\r\n\r\n".encode())
        connection.recv(1024)


def test_database_dump_holds_no_token_and_no_address(client, engine):
    client.environ_base["REMOTE_ADDR"] = CLIENT_ADDRESS
    client.get("/auth/google/start", query_string=RECONNECT_QUERY)
    handle = client.post("/auth/google/exchange", json=samples.EXCHANGE_BODY).json["refreshHandle"]
    client.post("/auth/google/refresh", json={"refreshHandle": handle})
    client.post("/usage", json=samples.USAGE_BODY)
    client.post("/crash", json=samples.CRASH_BODY)

    dump = dump_database(engine)

    assert "TypeError" in dump
    assert find_secrets(dump, [*SECRETS, handle, CLIENT_ADDRESS]) == []


@pytest.mark.usefixtures("grant_body")
def test_stored_hash_does_not_work_as_a_handle(client, engine):
    [grant] = read_rows(engine, Grant)
    encoded_hash = base64.urlsafe_b64encode(grant.handle_hash).decode().rstrip("=")

    response = client.post("/auth/google/refresh", json={"refreshHandle": encoded_hash})

    assert response.status_code == 401


@pytest.mark.usefixtures("grant_body")
def test_stored_token_cannot_be_decrypted_without_its_handle(engine):
    [grant] = read_rows(engine, Grant)

    with pytest.raises(InvalidTag):
        decrypt_token(grant.encrypted_refresh_token, generate_handle())


def test_token_response_is_not_cacheable(client):
    response = client.post("/auth/google/exchange", json=samples.EXCHANGE_BODY)

    assert response.headers["Cache-Control"] == "no-store"


def test_rate_limiter_identifies_a_client_without_its_address(create_client, caplog):
    caplog.set_level(logging.INFO)
    client = create_client(TELEMETRY_RATE_LIMIT="1/hour")
    client.environ_base["REMOTE_ADDR"] = CLIENT_ADDRESS

    for _ in range(2):
        client.post("/usage", json=samples.USAGE_BODY)

    assert "exceeded" in caplog.text
    assert CLIENT_ADDRESS not in caplog.text


@pytest.mark.parametrize("command", [GUNICORN_COMMAND, FLASK_COMMAND])
def test_log_holds_no_secret(command, google, grant_body, tmp_path):
    def send_requests(port):
        auth_url = f"http://127.0.0.1:{port}/auth/google"
        requests.get(f"{auth_url}/start", RECONNECT_QUERY, allow_redirects=False)
        requests.get(f"{auth_url}/callback?state=a&code={samples.CODE}", allow_redirects=False)
        send_malformed_request(port)
        requests.post(f"{auth_url}/exchange", json=samples.EXCHANGE_BODY)
        google.response = {"access_token": samples.ACCESS_TOKEN}
        requests.post(f"{auth_url}/refresh", json=grant_body)

    log = capture_log(command, tmp_path / "server.log", send_requests)

    assert "/auth/google/callback" in log
    assert find_secrets(log, [*SECRETS, grant_body["refreshHandle"]]) == []


@pytest.mark.usefixtures("set_environment")
def test_production_log_omits_the_address_of_a_malformed_request(tmp_path):
    log = capture_log(GUNICORN_COMMAND, tmp_path / "server.log", send_malformed_request)

    assert "Invalid request from ip=[redacted]" in log
