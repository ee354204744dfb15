from urllib.parse import parse_qsl, urlsplit

import pytest

from tests.support.samples import APP_URL, EMAIL_ADDRESS, MODIFY_SCOPE, SETTINGS_SCOPE, START_QUERY

DEBUG_APP_URL = "com.sweepcade.app:/oauth"


def start_sign_in(client, **parameters):
    return client.get("/auth/google/start", query_string=START_QUERY | parameters)


def send_callback(client, **parameters):
    return client.get("/auth/google/callback", query_string={"state": "app-state"} | parameters)


def get_location_query(response):
    return dict(parse_qsl(urlsplit(response.location).query))


def test_start_redirects_to_google(client):
    response = start_sign_in(client)

    assert response.status_code == 302
    assert response.location.startswith("https://accounts.google.com/o/oauth2/v2/auth?")


def test_start_requests_offline_gmail_access_for_the_servers_client(client):
    response = start_sign_in(client, client_id="another-client", scope="", redirect_uri=APP_URL)

    assert get_location_query(response) == START_QUERY | {
        "response_type": "code",
        "client_id": "sample-client-id",
        "redirect_uri": "https://sweepcade.example/auth/google/callback",
        "scope": f"openid email profile {MODIFY_SCOPE} {SETTINGS_SCOPE}",
        "access_type": "offline",
        "prompt": "consent select_account",
    }


def test_reconnect_preselects_the_account(client):
    query = get_location_query(start_sign_in(client, login_hint=EMAIL_ADDRESS))

    assert (query["login_hint"], query["prompt"]) == (EMAIL_ADDRESS, "consent")


def test_public_url_may_end_with_a_slash(create_client):
    response = start_sign_in(create_client(PUBLIC_URL="https://api.example/"))

    assert (
        get_location_query(response)["redirect_uri"] == "https://api.example/auth/google/callback"
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("code_challenge", None),
        ("code_challenge", "too-short"),
        ("code_challenge_method", "plain"),
        ("state", None),
        ("redirect_uri", "https://elsewhere.example/app/oauth"),
        ("redirect_uri", f"{APP_URL}/suffix"),
    ],
)
def test_start_names_an_invalid_parameter(client, name, value):
    response = start_sign_in(client, **{name: value})

    assert response.status_code == 422
    assert response.json["message"].startswith(f"{name}:")


def test_callback_forwards_the_code_to_the_configured_url_only(client):
    response = send_callback(client, code="abc", redirect_uri="https://elsewhere.example")

    assert response.location == f"{APP_URL}?state=app-state&code=abc"


def test_callback_forwards_a_denial(client):
    response = send_callback(client, error="access_denied")

    assert response.location == f"{APP_URL}?state=app-state&error=access_denied"


def test_callback_keeps_the_code_in_one_parameter(client):
    code = "4/a&state=other#\r\nSet-Cookie: a=b"

    response = send_callback(client, code=code)

    assert get_location_query(response) == {"state": "app-state", "code": code}


def test_sign_in_returns_to_the_additional_url_that_started_it(create_client):
    client = create_client(ADDITIONAL_APP_REDIRECT_URLS=f"https://a.example/, {DEBUG_APP_URL}")
    state = get_location_query(start_sign_in(client, redirect_uri=DEBUG_APP_URL))["state"]

    response = send_callback(client, state=state, code="abc")

    assert response.location == f"{DEBUG_APP_URL}?state=app-state&code=abc"


def test_callback_rejects_a_state_that_selects_no_url(client):
    assert send_callback(client, state="app-state~1", code="abc").status_code == 422
