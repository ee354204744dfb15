import pytest

from sweepcade.models import Grant
from tests.support.rows import read_rows
from tests.support.samples import (
    ACCESS_TOKEN,
    CLIENT_SECRET,
    CODE,
    EXCHANGE_BODY,
    GOOGLE_EXCHANGE_RESPONSE,
    GOOGLE_REFRESH_RESPONSE,
    MODIFY_SCOPE,
    REFRESH_TOKEN,
    SETTINGS_SCOPE,
)


def exchange_code(client):
    return client.post("/auth/google/exchange", json=EXCHANGE_BODY)


class TestExchange:
    def test_returns_an_access_token_and_a_handle_but_no_refresh_token(self, client):
        body = exchange_code(client).json

        assert len(body.pop("refreshHandle")) == 43
        assert body == {"accessToken": ACCESS_TOKEN, "expiresInSeconds": 3599}

    def test_sends_google_the_verifier_and_the_client_secret(self, client, google):
        exchange_code(client)

        assert google.forms_by_endpoint["token"] == [
            {
                "grant_type": "authorization_code",
                "code": CODE,
                "code_verifier": EXCHANGE_BODY["codeVerifier"],
                "redirect_uri": "https://sweepcade.example/auth/google/callback",
                "client_id": "sample-client-id",
                "client_secret": CLIENT_SECRET,
            }
        ]

    def test_refused_code_is_unauthorized(self, client, google):
        google.response = {"error": "invalid_grant"}, 400

        response = exchange_code(client)

        assert (response.status_code, response.json["code"]) == (401, "unauthorized")

    @pytest.mark.parametrize("scope", ["openid email", MODIFY_SCOPE, SETTINGS_SCOPE])
    def test_grant_with_an_unticked_gmail_scope_is_refused(self, client, google, engine, scope):
        google.response = GOOGLE_EXCHANGE_RESPONSE | {"scope": scope}

        response = exchange_code(client)

        assert (response.status_code, response.json["code"]) == (403, "scope_denied")
        assert read_rows(engine, Grant) == []

    def test_partial_grant_does_not_disconnect_other_devices(self, client, google):
        google.response = GOOGLE_EXCHANGE_RESPONSE | {"scope": "openid"}

        exchange_code(client)

        assert google.forms_by_endpoint["revoke"] == []

    def test_response_without_a_refresh_token_is_an_outage(self, client, google):
        google.response = GOOGLE_REFRESH_RESPONSE

        assert exchange_code(client).status_code == 502


class TestRefresh:
    def test_returns_a_new_access_token(self, client, google, grant_body):
        google.response = GOOGLE_REFRESH_RESPONSE | {"access_token": "renewed"}

        response = client.post("/auth/google/refresh", json=grant_body)

        assert response.json == {"accessToken": "renewed", "expiresInSeconds": 3599}

    def test_uses_the_refresh_token_of_its_own_handle(self, client, google, grant_body):
        google.response = GOOGLE_EXCHANGE_RESPONSE | {"refresh_token": "another-account"}
        exchange_code(client)

        client.post("/auth/google/refresh", json=grant_body)

        assert google.forms_by_endpoint["token"][-1]["refresh_token"] == REFRESH_TOKEN

    def test_keeps_a_rotated_refresh_token(self, client, google, grant_body):
        google.response = GOOGLE_REFRESH_RESPONSE | {"refresh_token": "rotated"}
        client.post("/auth/google/refresh", json=grant_body)

        client.post("/auth/google/refresh", json=grant_body)

        assert google.forms_by_endpoint["token"][-1]["refresh_token"] == "rotated"

    def test_works_on_an_instance_with_another_secret_key(self, create_client, grant_body):
        client = create_client(SECRET_KEY="k" * 32)

        assert client.post("/auth/google/refresh", json=grant_body).status_code == 200

    def test_unknown_handle_is_unauthorized(self, client):
        response = client.post("/auth/google/refresh", json={"refreshHandle": "unknown"})

        assert (response.status_code, response.json["code"]) == (401, "unauthorized")

    def test_grant_revoked_at_google_is_unauthorized(self, client, google, grant_body):
        google.response = {"error": "invalid_grant"}, 400

        assert client.post("/auth/google/refresh", json=grant_body).status_code == 401


class TestRevoke:
    def test_revokes_the_refresh_token_at_google(self, client, google, grant_body):
        client.post("/auth/revoke", json=grant_body)

        assert [form["token"] for form in google.forms_by_endpoint["revoke"]] == [REFRESH_TOKEN]

    def test_invalidates_the_handle(self, client, grant_body):
        client.post("/auth/revoke", json=grant_body)

        assert client.post("/auth/google/refresh", json=grant_body).status_code == 401

    def test_can_be_repeated(self, client, grant_body):
        statuses = [client.post("/auth/revoke", json=grant_body).status_code for _ in range(2)]

        assert statuses == [204, 204]

    def test_deletes_a_grant_that_google_already_ended(self, client, google, grant_body, engine):
        google.response = {"error": "invalid_token"}, 400

        assert client.post("/auth/revoke", json=grant_body).status_code == 204
        assert read_rows(engine, Grant) == []

    def test_keeps_the_grant_for_a_retry_during_an_outage(self, client, google, grant_body, engine):
        google.response = "", 503

        client.post("/auth/revoke", json=grant_body)

        assert len(read_rows(engine, Grant)) == 1
