"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, TypeVar

import limits
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    NonNegativeInt,
    PlainValidator,
    PositiveFloat,
    SecretStr,
    ValidationError,
)
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

DATABASE_URL_HINT = "expected mysql+pymysql://user:password@host:port/database"


def parse_database_url(value: str | URL) -> URL:
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        # The parser's own message can quote the password.
        raise ValueError(DATABASE_URL_HINT) from None
    has_unescaped_password = "@" in (url.host or "")
    if has_unescaped_password:
        raise ValueError("write @ in the password as %40")
    if url.get_backend_name() not in {"mysql", "mariadb"} or not url.database:
        raise ValueError(DATABASE_URL_HINT)
    return url.set(drivername="mysql+pymysql")


def split_list(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip()]


def validate_rate_limit(value: str) -> str:
    # Flask-Limiter would ignore a limit that it cannot parse.
    try:
        limits.parse_many(value)
    except ValueError:
        raise ValueError("expected a limit such as 60/minute") from None
    return value


AppUrl = Annotated[str, Field(pattern=r"^[a-z][a-z0-9+.-]*:/[^\s#]*$")]
HttpUrl = Annotated[str, Field(pattern=r"^https?://[^\s?#]+$")]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
MailAddress = Annotated[str, Field(pattern=r"^[^\s@]+@[^\s@]+$")]
CertificateFingerprint = Annotated[
    str, Field(pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$"), AfterValidator(str.upper)
]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        enable_decoding=False, env_ignore_empty=True, frozen=True, hide_input_in_errors=True
    )

    database_url: Annotated[URL, PlainValidator(parse_database_url)]


class JobSettings(DatabaseSettings):
    celery_broker_url: SecretStr | None = None
    operator_email: MailAddress | None = None
    mail_sender: MailAddress | None = None
    mail_server: str = "localhost"
    mail_port: int = 25


class WebSettings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    app_redirect_url: AppUrl
    additional_app_redirect_urls: Annotated[list[AppUrl], BeforeValidator(split_list)] = []

    google_client_id: str
    google_client_secret: SecretStr
    google_authorization_url: HttpUrl = "https://accounts.google.com/o/oauth2/v2/auth"
    google_token_url: HttpUrl = "https://oauth2.googleapis.com/token"
    google_revocation_url: HttpUrl = "https://oauth2.googleapis.com/revoke"
    # Applies to connecting and to reading; both together stay below the app's 15 s timeout.
    google_timeout_seconds: PositiveFloat = 7

    trusted_proxy_count: NonNegativeInt = 0
    auth_rate_limit: RateLimit = "120/minute"
    telemetry_rate_limit: RateLimit = "60/minute"
    rate_limit_storage_url: str = Field("memory://", pattern=r"^(memory|rediss?)://", repr=False)

    android_cert_fingerprints: Annotated[
        list[CertificateFingerprint], BeforeValidator(split_list)
    ] = []
    apple_team_id: Annotated[str, Field(pattern=r"^[A-Z0-9]{10}$")] | None = None

    @property
    def app_redirect_urls(self) -> list[str]:
        return [self.app_redirect_url, *self.additional_app_redirect_urls]


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = "; ".join(describe_problem(details) for details in error.errors())
        raise SystemExit(f"Cannot start: {problems}") from None


def describe_problem(details: ErrorDetails) -> str:
    variable_name = str(details["loc"][0]).upper()
    if details["type"] == "missing":
        return f"{variable_name} is not set"
    return f"{variable_name} is invalid ({details['msg'].removeprefix('Value error, ')})"
