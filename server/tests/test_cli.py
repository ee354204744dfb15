import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from click.testing import CliRunner

from sweepcade.cli import run_cli
from sweepcade.models import Base, Grant
from tests.support.database import drop_database
from tests.support.rows import read_rows


def run_command(*arguments):
    return CliRunner().invoke(run_cli, [str(argument) for argument in arguments])


@pytest.mark.usefixtures("set_environment")
def test_migrate_creates_a_database_that_matches_the_models(engine):
    engine.dispose()
    drop_database(engine.url)

    assert run_command("migrate").exit_code == 0

    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


@pytest.mark.usefixtures("grant_body")
def test_repeated_migrate_keeps_the_data(engine):
    assert run_command("migrate").exit_code == 0
    assert len(read_rows(engine, Grant)) == 1


def test_unreachable_database_gives_one_line_without_the_password(
    set_environment, unreachable_database_url
):
    set_environment(DATABASE_URL=unreachable_database_url)

    result = run_command("migrate")

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert "DATABASE_URL" in line
    assert "sample-password" not in line


def test_openapi_check_accepts_a_current_file(tmp_path):
    run_command("openapi", tmp_path / "openapi.json")

    assert run_command("openapi", "--check", tmp_path / "openapi.json").exit_code == 0


def test_openapi_check_rejects_a_stale_file(tmp_path):
    (tmp_path / "openapi.json").write_text("{}")

    result = run_command("openapi", "--check", tmp_path / "openapi.json")

    assert result.exit_code == 1
    assert "npm run generate:api" in result.output
