"""The client of Google's OAuth endpoints."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

import requests
from apiflask import HTTPError
from authlib.common.urls import add_params_to_uri
from authlib.integrations.base_client import OAuthError
from authlib.integrations.requests_client import OAuth2Session
from pydantic import BaseModel, ConfigDict, PositiveInt

from sweepcade.settings import WebSettings

logger = logging.getLogger(__name__)

IDENTITY_SCOPES = ("openid", "email", "profile")
GMAIL_SCOPES = (
    "https://www.googleapis.com/auth/gmail.modify",
    "https://www.googleapis.com/auth/gmail.settings.basic",
)


class GrantRefusedError(HTTPError):
    status_code = 401
    message = "The code or grant is invalid, expired or revoked"


class ScopeDeniedError(HTTPError):
    status_code = 403
    message = "The grant lacks a Gmail scope"


class GoogleUnavailableError(HTTPError):
    status_code = 502
    message = "Google gave no usable response"


class GoogleTimeoutError(HTTPError):
    status_code = 504
    message = "Google did not respond in time"


class Tokens(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    access_token: str
    expires_in: PositiveInt
    # When a refresh response omits it, Authlib fills in the one that it sent.
    refresh_token: str
    scope: str = ""


class GoogleClient:
    def __init__(self, settings: WebSettings) -> None:
        self._settings = settings
        self._callback_url = f"{settings.public_url.rstrip('/')}/auth/google/callback"

    def build_authorization_url(self, state: str, code_challenge: str, login_hint: str) -> str:
        parameters = {
            "response_type": "code",
            "client_id": self._settings.google_client_id,
            "redirect_uri": self._callback_url,
            "scope": " ".join(IDENTITY_SCOPES + GMAIL_SCOPES),
            "state": state,
            "code_challenge": code_challenge,
            "code_challenge_method": "S256",
            "access_type": "offline",
            # Without `consent`, a repeated sign-in returns no refresh token.
            "prompt": "consent select_account",
        }
        if login_hint:
            parameters |= {"prompt": "consent", "login_hint": login_hint}
        return add_params_to_uri(self._settings.google_authorization_url, parameters)

    def exchange_code(self, code: str, code_verifier: str) -> Tokens:
        with self._open_session() as session:
            response_body = session.fetch_token(
                self._settings.google_token_url,
                grant_type="authorization_code",
                code=code,
                code_verifier=code_verifier,
                redirect_uri=self._callback_url,
            )
            tokens = Tokens.model_validate(response_body)
        # A partial grant is not revoked: that would disconnect the user's other devices.
        if not set(GMAIL_SCOPES).issubset(tokens.scope.split()):
            raise ScopeDeniedError
        return tokens

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        with self._open_session() as session:
            response_body = session.refresh_token(
                self._settings.google_token_url, refresh_token=refresh_token
            )
            return Tokens.model_validate(response_body)

    def revoke_token(self, refresh_token: str) -> None:
        with self._open_session() as session:
            response = session.revoke_token(
                self._settings.google_revocation_url, token=refresh_token
            )
            # Google answers 400 for a token that has already expired or been revoked.
            if response.status_code != HTTPStatus.BAD_REQUEST:
                response.raise_for_status()

    @contextmanager
    def _open_session(self) -> Iterator[OAuth2Session]:
        """Yield a session for one call, and translate its failures.

        A session remembers the last token that it fetched, so users must not share one.
        """
        try:
            with OAuth2Session(
                self._settings.google_client_id,
                self._settings.google_client_secret.get_secret_value(),
                token_endpoint_auth_method="client_secret_post",
                revocation_endpoint_auth_method="client_secret_post",
                default_timeout=self._settings.google_timeout_seconds,
            ) as session:
                yield session
        except OAuthError as error:
            if error.error == "invalid_grant":
                raise GrantRefusedError from None
            logger.error("Google refused the server's request: %.64r", error.error)
            raise GoogleUnavailableError from None
        except requests.Timeout:
            logger.error("The request to Google timed out")
            raise GoogleTimeoutError from None
        # Authlib and Pydantic raise the last two for a body that is not a token response.
        except (requests.RequestException, TypeError, ValueError) as error:
            logger.error("The request to Google failed: %s", type(error).__name__)
            raise GoogleUnavailableError from None
