import pytest

from sweepcade.settings import DatabaseSettings, WebSettings, load_settings
from tests.support.samples import ENVIRONMENT


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        load_settings(WebSettings)
    return exit_info.value.code


@pytest.mark.usefixtures("set_environment")
@pytest.mark.parametrize("name", ["DATABASE_URL", *ENVIRONMENT])
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    assert get_exit_message() == f"Cannot start: {name} is not set"


def test_empty_variable_counts_as_missing(set_environment):
    set_environment(GOOGLE_CLIENT_ID="")

    assert get_exit_message() == "Cannot start: GOOGLE_CLIENT_ID is not set"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "hidden"),
        ("DATABASE_URL", "postgresql://app:hidden@127.0.0.1/sweepcade"),
        ("DATABASE_URL", "mysql://app:hidden@127.0.0.1"),
        ("DATABASE_URL", "mysql://app:p@hidden@127.0.0.1/sweepcade"),
        ("DATABASE_URL", "mysql://app:hidden/sweepcade"),
        ("SECRET_KEY", "hidden"),
        ("PUBLIC_URL", "hidden.example"),
        ("APP_REDIRECT_URL", "hidden"),
        ("AUTH_RATE_LIMIT", "hidden"),
        ("RATE_LIMIT_STORAGE_URL", "mysql://app:hidden@127.0.0.1/sweepcade"),
        ("TRUSTED_PROXY_COUNT", "hidden"),
        ("ANDROID_CERT_FINGERPRINTS", "hidden"),
    ],
)
def test_invalid_variable_is_named_without_its_value(set_environment, name, value):
    set_environment(**{name: value})

    [line] = get_exit_message().splitlines()

    assert line.startswith(f"Cannot start: {name} is invalid")
    assert "hidden" not in line


@pytest.mark.parametrize("scheme", ["mysql", "mariadb", "mysql+pymysql"])
def test_database_url_needs_no_driver_name(set_environment, scheme):
    set_environment(DATABASE_URL=f"{scheme}://root@127.0.0.1/sweepcade")

    assert load_settings(DatabaseSettings).database_url.drivername == "mysql+pymysql"
