"""Record the leg of an earning"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    leg_type = sa.Enum("pickup", "return", name="leg", native_enum=False, length=40)
    op.add_column("wallet_transactions", sa.Column("leg", leg_type, nullable=True))


def downgrade() -> None:
    op.drop_column("wallet_transactions", "leg")
