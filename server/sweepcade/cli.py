"""The `sweepcade` command."""

import json
from pathlib import Path

import click
from sqlalchemy.exc import OperationalError

from sweepcade.api import create_api
from sweepcade.migration import migrate_database
from sweepcade.settings import DatabaseSettings, load_settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


@click.group()
def run_cli() -> None:
    """Manage the Sweepcade server."""


@run_cli.command("migrate")
def run_migrations() -> None:
    """Create the database of DATABASE_URL if it is absent, and migrate it."""
    database_url = load_settings(DatabaseSettings).database_url
    try:
        migrate_database(database_url)
    except OperationalError as error:
        safe_url = database_url.set(query={}).render_as_string(hide_password=True)
        raise SystemExit(f"Cannot use DATABASE_URL={safe_url}: {error.orig}") from None
    click.echo(f"Database {database_url.database} is up to date.")


@run_cli.command("openapi")
@click.option("--check", "is_check", is_flag=True, help="Fail if the file is stale; write nothing.")
@click.argument("output_path", type=click.Path(path_type=Path), default=OPENAPI_PATH)
def write_openapi_file(is_check: bool, output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH (default: openapi.json)."""
    document = json.dumps(create_api().spec, indent=2, sort_keys=True) + "\n"
    if not is_check:
        output_path.write_text(document)
    elif output_path.read_text() != document:
        raise SystemExit(f"{output_path.name} is stale: run `npm run generate:api`")
