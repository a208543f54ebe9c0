"""Expire temporary data"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("uploads", sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True))
    # The lifetime starts now and not at `created_at`, because a draft on a device may refer to an upload of any age.
    op.execute(
        "UPDATE uploads SET expires_at = now() + interval '30 days'"
        " WHERE NOT EXISTS (SELECT FROM upload_attachments WHERE upload_id = uploads.id)"
    )
    op.create_index(
        op.f("ix_uploads_expires_at"), "uploads", ["expires_at"], postgresql_where=sa.text("expires_at IS NOT NULL")
    )
    op.create_index(op.f("ix_uploads_owner_id_created_at"), "uploads", ["owner_id", "created_at"])
    op.drop_index(op.f("ix_uploads_owner_id"), table_name="uploads")
    op.create_index(op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"])


def downgrade() -> None:
    op.drop_index(op.f("ix_idempotency_keys_created_at"), table_name="idempotency_keys")
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"])
    op.drop_index(op.f("ix_uploads_owner_id_created_at"), table_name="uploads")
    op.drop_index(op.f("ix_uploads_expires_at"), table_name="uploads")
    op.drop_column("uploads", "expires_at")
