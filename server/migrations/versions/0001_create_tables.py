"""Create the tables of grants, usage totals and crash reports."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "grants",
        sa.Column("handle_hash", sa.BINARY(32), primary_key=True),
        sa.Column("encrypted_refresh_token", sa.LargeBinary, nullable=False),
        sa.Column("last_used_on", sa.Date, nullable=False, index=True),
    )
    op.create_table(
        "usage_totals",
        sa.Column("received_on", sa.Date, primary_key=True),
        sa.Column("name", sa.String(64), primary_key=True),
        sa.Column("total", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "crash_reports",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("received_on", sa.Date, nullable=False, index=True),
        sa.Column("signature", sa.String(16), nullable=False),
        sa.Column("error_class", sa.String(32), nullable=False),
        sa.Column("app_version", sa.String(32), nullable=False),
        sa.Column("platform", sa.String(16), nullable=False),
        sa.Column("frames", sa.JSON, nullable=False),
        sa.Column("breadcrumbs", sa.JSON, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("crash_reports")
    op.drop_table("usage_totals")
    op.drop_table("grants")
