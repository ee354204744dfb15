import pytest

from sweepcade.schemas import MAX_BODY_BYTES

POST_PATHS = ["/auth/google/exchange", "/auth/google/refresh", "/auth/revoke", "/usage", "/crash"]


def assert_error(response, expected_status, expected_code):
    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert response.json.keys() == {"code", "message"}


def test_unknown_path_is_not_found(client):
    assert_error(client.get("/unknown"), 404, "not_found")


def test_wrong_method_is_not_allowed(client):
    assert_error(client.get("/usage"), 405, "method_not_allowed")


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"refreshHandle": ', id="truncated"),
        pytest.param(b"\xff\xfe\x00", id="not UTF-8"),
        pytest.param(b'{"refreshHandle": "\\ud800"}', id="lone surrogate"),
        pytest.param(b"[" * 8000 + b"]" * 8000, id="deeply nested"),
    ],
)
def test_malformed_body_is_rejected(client, data):
    assert_error(client.post("/auth/google/refresh", data=data), 400, "invalid_request")


@pytest.mark.parametrize("path", POST_PATHS)
def test_oversized_body_is_rejected(client, path):
    assert_error(client.post(path, data=b" " * (MAX_BODY_BYTES + 1)), 413, "payload_too_large")


def test_oversized_chunked_body_is_rejected(client):
    response = client.post(
        "/auth/revoke",
        data=b'{"refreshHandle": "unknown"}'.ljust(2 * MAX_BODY_BYTES),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert_error(response, 413, "payload_too_large")


def test_body_at_the_limit_is_accepted(client):
    data = b'{"refreshHandle": "unknown"}'.ljust(MAX_BODY_BYTES)

    assert client.post("/auth/revoke", data=data).status_code == 204


@pytest.mark.parametrize("path", POST_PATHS)
def test_body_that_is_not_an_object_is_rejected(client, path):
    assert_error(client.post(path, json=[1]), 422, "invalid_request")


def test_validation_message_names_the_field(client):
    response = client.post("/auth/google/exchange", json={"code": "abc"})

    assert response.json["message"] == "codeVerifier: Field required"


def test_unexpected_exception_reveals_no_detail(client):
    @client.application.get("/failing")
    def raise_error():
        raise RuntimeError("internal detail")

    response = client.get("/failing")

    assert response.status_code == 500
    assert response.json == {"code": "internal_error", "message": "Internal Server Error"}
