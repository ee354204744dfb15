import pytest
from sqlalchemy import delete

from sweepcade.app import create_app
from sweepcade.database import create_database_engine
from sweepcade.dependencies import EXTENSION_NAME
from sweepcade.models import Base
from sweepcade.settings import JobSettings, WebSettings, load_settings
from tests.support.database import open_scratch_database
from tests.support.fake_google import FakeGoogle
from tests.support.processes import find_free_port
from tests.support.rows import execute_statement
from tests.support.samples import ENVIRONMENT, EXCHANGE_BODY


@pytest.fixture(scope="session")
def database_url():
    with open_scratch_database("test") as url:
        yield url


@pytest.fixture
def unreachable_database_url():
    return f"mysql+pymysql://app:sample-password@127.0.0.1:{find_free_port()}/sweepcade"


@pytest.fixture
def engine(database_url):
    """A pool of the test's own, on empty tables."""
    engine = create_database_engine(database_url)
    for table in Base.metadata.sorted_tables:
        execute_statement(engine, delete(table))
    yield engine
    engine.dispose()


@pytest.fixture
def google():
    fake_google = FakeGoogle()
    yield fake_google
    fake_google.stop_server()


@pytest.fixture
def set_environment(monkeypatch, engine, google):
    """Replace the developer's settings with valid ones, and return a function that adds more."""

    def set_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))

    for field_name in WebSettings.model_fields | JobSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    database_url = engine.url.render_as_string(hide_password=False)
    set_variables(DATABASE_URL=database_url, **ENVIRONMENT, **google.environment)
    return set_variables


@pytest.fixture
def create_client(set_environment, request):
    def create_configured_client(**variables):
        set_environment(**variables)
        app = create_app(load_settings(WebSettings))
        request.addfinalizer(app.extensions[EXTENSION_NAME].engine.dispose)
        return app.test_client()

    return create_configured_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def grant_body(client):
    """The body of a refresh or revoke request for a stored grant."""
    response = client.post("/auth/google/exchange", json=EXCHANGE_BODY)
    return {"refreshHandle": response.json["refreshHandle"]}


@pytest.fixture(params=["/auth/google/exchange", "/auth/google/refresh", "/auth/revoke"])
def google_request(request, grant_body):
    """Arguments of `client.post` for each route that calls Google."""
    body = EXCHANGE_BODY if request.param == "/auth/google/exchange" else grant_body
    return {"path": request.param, "json": body}
