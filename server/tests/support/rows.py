"""Direct access to the rows that the routes store."""

from datetime import timedelta

from sqlalchemy import select, update

from sweepcade.clock import get_utc_date


def execute_statement(engine, statement):
    with engine.connect() as connection:
        connection.execute(statement)


def read_rows(engine, table):
    with engine.connect() as connection:
        return connection.execute(select(table)).all()


def set_row_age(engine, date_column, age_days):
    past_date = get_utc_date() - timedelta(days=age_days)
    execute_statement(engine, update(date_column.class_).values({date_column: past_date}))
