"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "role",
            sa.Enum("customer", "partner", "courier", "operator", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "active", "suspended", name="userstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("status_note", sa.Text(), nullable=True),
        sa.Column(
            "application_status",
            sa.Enum(
                "draft", "submitted", "rejected", "approved", name="applicationstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("language", sa.Enum("en", "id", name="language", native_enum=False, length=40), nullable=False),
        sa.Column(
            "notif_sound",
            sa.Enum("default", "chime", "bell", "silent", name="notificationsound", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("vehicle_plate", sa.Text(), nullable=True),
        sa.Column("is_online", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', regexp_replace(name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''), '\\W|_', ' ', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_users_role_created_at_id"), "users", ["role", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_users_search_vector"), "users", ["search_vector"], unique=False, postgresql_using="gin")
    op.create_index(op.f("ix_users_status_created_at_id"), "users", ["status", "created_at", "id"], unique=False)
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id")),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("complaint_id", sa.Uuid(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_sender_id_order_id"),
        "notifications",
        ["sender_id", "order_id"],
        unique=False,
        postgresql_where=sa.text("sender_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread", "notifications", ["user_id"], unique=False, postgresql_where=sa.text("NOT read")
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"), "notifications", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("replaceable_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_one_time_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
        sa.UniqueConstraint("identifier", name=op.f("uq_one_time_codes_identifier")),
    )
    op.create_index(op.f("ix_one_time_codes_expires_at"), "one_time_codes", ["expires_at"], unique=False)
    op.create_index(op.f("ix_one_time_codes_user_id"), "one_time_codes", ["user_id"], unique=False)
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("position_version", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["owner_user_id"], ["users.id"], name=op.f("fk_partners_owner_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
        sa.UniqueConstraint("owner_user_id", name=op.f("uq_partners_owner_user_id")),
    )
    op.create_index(op.f("ix_partners_position_version"), "partners", ["position_version"], unique=False)
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_uploads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"], unique=False)
    op.create_table(
        "wallets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("balance >= 0", name=op.f("ck_wallets_balance_not_negative")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "wash_fold",
                "wash_iron",
                "iron_only",
                "dry_clean",
                "bedding",
                "shoes",
                name="servicekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_express", sa.Boolean(), nullable=False),
        sa.Column("unit", sa.Enum("kg", "item", name="serviceunit", native_enum=False, length=40), nullable=False),
        sa.Column("unit_price", sa.BigInteger(), nullable=False),
        sa.Column("turnaround_hours", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["partner_id"], ["partners.id"], name=op.f("fk_services_partner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
        sa.UniqueConstraint("partner_id", "kind", "is_express", name=op.f("uq_services_partner_id_kind_is_express")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "courier_assigned",
                "picked_up",
                "at_partner",
                "washing",
                "ready",
                "out_for_delivery",
                "delivered",
                "completed",
                "cancelled",
                "declined",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("slot_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("partner_user_id", sa.Uuid(), nullable=False),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column("pickup_courier_id", sa.Uuid(), nullable=True),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column(
            "service_kind",
            sa.Enum(
                "wash_fold",
                "wash_iron",
                "iron_only",
                "dry_clean",
                "bedding",
                "shoes",
                name="servicekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_express", sa.Boolean(), nullable=False),
        sa.Column("unit", sa.Enum("kg", "item", name="serviceunit", native_enum=False, length=40), nullable=False),
        sa.Column("unit_price", sa.BigInteger(), nullable=False),
        sa.Column("turnaround_hours", sa.Integer(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("address_label", sa.Text(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("address_note", sa.Text(), nullable=True),
        sa.Column("address_lat", sa.Double(), nullable=False),
        sa.Column("address_lng", sa.Double(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("partner_address_text", sa.Text(), nullable=False),
        sa.Column("partner_lat", sa.Double(), nullable=False),
        sa.Column("partner_lng", sa.Double(), nullable=False),
        sa.Column("distance_tenths", sa.Integer(), nullable=False),
        sa.Column("insured", sa.Boolean(), nullable=False),
        sa.Column("estimated_quantity", sa.Integer(), nullable=False),
        sa.Column("estimated_total", sa.BigInteger(), nullable=False),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("delivery_fee", sa.BigInteger(), nullable=False),
        sa.Column("insurance_fee", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column(
            "price_approval",
            sa.Enum(
                "not_required",
                "pending",
                "reweigh_requested",
                "approved",
                name="priceapproval",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("weight_tenths", sa.Integer(), nullable=True),
        sa.Column("item_count", sa.Integer(), nullable=True),
        sa.Column("garment_count", sa.Integer(), nullable=True),
        sa.Column("partner_garment_count", sa.Integer(), nullable=True),
        sa.Column("scale_photo_url", sa.Text(), nullable=True),
        sa.Column("delivery_code", sa.Text(), nullable=False),
        sa.Column("delivery_code_attempt_count", sa.Integer(), nullable=False),
        sa.Column("review_stars", sa.Integer(), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("weighed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("picked_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ready_by", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "close_reason",
            sa.Enum(
                "partner_declined",
                "partner_timeout",
                "customer_cancelled",
                "partner_cancelled",
                "courier_cancelled",
                "operator_cancelled",
                "no_courier",
                "returned_unpaid",
                "returned_unwashed",
                "lost",
                name="closereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("close_note", sa.Text(), nullable=True),
        sa.Column(
            "deadline_kind",
            sa.Enum(
                "acceptance",
                "pickup_assignment",
                "courier_search",
                "pickup",
                "payment",
                "leg",
                "ready",
                "return_assignment",
                "completion",
                name="deadlinekind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "overdue_reason",
            sa.Enum(
                "pickup_unassigned",
                "pickup_late",
                "unpaid",
                "leg_late",
                "ready_late",
                "return_unassigned",
                "delivery_failed",
                "party_suspended",
                name="overduereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["address_id"], ["addresses.id"], name=op.f("fk_orders_address_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["courier_id"], ["users.id"], name=op.f("fk_orders_courier_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_orders_customer_id")),
        sa.ForeignKeyConstraint(["partner_id"], ["partners.id"], name=op.f("fk_orders_partner_id")),
        sa.ForeignKeyConstraint(["partner_user_id"], ["users.id"], name=op.f("fk_orders_partner_user_id")),
        sa.ForeignKeyConstraint(["pickup_courier_id"], ["users.id"], name=op.f("fk_orders_pickup_courier_id")),
        sa.ForeignKeyConstraint(["service_id"], ["services.id"], name=op.f("fk_orders_service_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("code", name=op.f("uq_orders_code")),
    )
    op.create_index(op.f("ix_orders_address_id"), "orders", ["address_id"], unique=False)
    op.create_index(
        op.f("ix_orders_courier_id_created_at_id"), "orders", ["courier_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_orders_courier_id_status"), "orders", ["courier_id", "status"], unique=False)
    op.create_index(op.f("ix_orders_created_at_id"), "orders", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_customer_id_created_at_id"), "orders", ["customer_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_orders_deadline_at"),
        "orders",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_not_completed",
        "orders",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status <> 'completed'"),
    )
    op.create_index(
        op.f("ix_orders_partner_user_id_created_at_id"), "orders", ["partner_user_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_orders_partner_user_id_status"), "orders", ["partner_user_id", "status"], unique=False)
    op.create_index(
        op.f("ix_orders_pickup_courier_id_created_at_id"),
        "orders",
        ["pickup_courier_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_status_created_at_id"), "orders", ["status", "created_at", "id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "topup_approved",
                "topup_rejected",
                "late_topup_credited",
                "withdrawal_approved",
                "withdrawal_rejected",
                "application_approved",
                "application_rejected",
                "case_opened",
                "case_approved",
                "case_rejected",
                "chat_read",
                "courier_assigned",
                "order_cancelled",
                "order_closed",
                "order_refunded",
                "review_hidden",
                "user_suspended",
                "user_reinstated",
                "reset_code_issued",
                "transactions_exported",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["operator_id"], ["users.id"], name=op.f("fk_audit_entries_operator_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_audit_entries_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_action_created_at_id"), "audit_entries", ["action", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_audit_entries_order_id"), "audit_entries", ["order_id"], unique=False)
    op.create_table(
        "charges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "abandoned",
                "credited",
                name="chargestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_charges_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_charges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_charges")),
        sa.UniqueConstraint("ref", name=op.f("uq_charges_ref")),
    )
    op.create_index(op.f("ix_charges_created_at"), "charges", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_charges_next_poll_at"),
        "charges",
        ["next_poll_at"],
        unique=False,
        postgresql_where=sa.text("next_poll_at IS NOT NULL"),
    )
    op.create_index(
        "uq_charges_pending_order", "charges", ["order_id"], unique=True, postgresql_where=sa.text("state = 'pending'")
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_chat_messages_order_id")),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_chat_messages_recipient_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "sender_id", "order_id", "client_id", name=op.f("uq_chat_messages_sender_id_order_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_order_id_created_at_id"), "chat_messages", ["order_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_chat_messages_unread",
        "chat_messages",
        ["recipient_id", "order_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "complaints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("complaint", "claim", "problem_report", name="complaintkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum("damage", "loss", "late", "price", "other", name="complaintcategory", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "in_review", "resolved", "rejected", name="complaintstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("review_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column("payout", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_complaints_author_id")),
        sa.ForeignKeyConstraint(["operator_id"], ["users.id"], name=op.f("fk_complaints_operator_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_complaints_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_complaints")),
    )
    op.create_index(
        op.f("ix_complaints_author_id_created_at_id"), "complaints", ["author_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_complaints_order_id"), "complaints", ["order_id"], unique=False)
    op.create_table(
        "courier_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("leg", sa.Enum("pickup", "return", name="leg", native_enum=False, length=40), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "assigned", "finished", "cancelled", name="jobstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("origin_lat", sa.Double(), nullable=False),
        sa.Column("origin_lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["courier_id"], ["users.id"], name=op.f("fk_courier_jobs_courier_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_courier_jobs_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courier_jobs")),
        sa.UniqueConstraint("order_id", "leg", name=op.f("uq_courier_jobs_order_id_leg")),
    )
    op.create_index(
        op.f("ix_courier_jobs_courier_id"),
        "courier_jobs",
        ["courier_id"],
        unique=False,
        postgresql_where=sa.text("state = 'assigned'"),
    )
    op.create_index(
        op.f("ix_courier_jobs_due_at_id"),
        "courier_jobs",
        ["due_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "open_chats",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_open_chats_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_open_chats")),
    )
    op.create_table(
        "order_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "requested",
                "accepted",
                "declined",
                "cancelled",
                "courier_assigned",
                "courier_released",
                "courier_arrived",
                "weighed",
                "reweigh_requested",
                "price_approved",
                "paid",
                "delivered_to_partner",
                "garments_counted",
                "washing_started",
                "ready",
                "collected",
                "delivery_failed",
                "delivered",
                "completed",
                "closed",
                name="ordereventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "courier_assigned",
                "picked_up",
                "at_partner",
                "washing",
                "ready",
                "out_for_delivery",
                "delivered",
                "completed",
                "cancelled",
                "declined",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "actor_role",
            sa.Enum("customer", "partner", "courier", "operator", name="role", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("weight_tenths", sa.Integer(), nullable=True),
        sa.Column("item_count", sa.Integer(), nullable=True),
        sa.Column("garment_count", sa.Integer(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_order_events_actor_id")),
        sa.ForeignKeyConstraint(["courier_id"], ["users.id"], name=op.f("fk_order_events_courier_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "unpaid", "pending", "paid", "failed", "refunded", name="paymentstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("wallet_amount", sa.BigInteger(), nullable=False),
        sa.Column("external_amount", sa.BigInteger(), nullable=False),
        sa.Column("external_ref", sa.Text(), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "cancelled",
                "expired",
                "operator_rejected",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_amount", sa.BigInteger(), nullable=False),
        sa.Column("claim_payout_amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payments_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("order_id", name=op.f("uq_payments_order_id")),
    )
    op.create_table(
        "queue_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "complaint",
                "claim",
                "topup",
                "withdrawal",
                "application",
                "problem_report",
                "overdue_order",
                name="queuekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum("approved", "rejected", "resolved", "expired", name="queueoutcome", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["operator_id"], ["users.id"], name=op.f("fk_queue_items_operator_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_queue_items_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_queue_items_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queue_items")),
    )
    op.create_index(op.f("ix_queue_items_closed_at_id"), "queue_items", ["closed_at", "id"], unique=False)
    op.create_index(
        op.f("ix_queue_items_due_at_id"),
        "queue_items",
        ["due_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(op.f("ix_queue_items_kind_closed_at_id"), "queue_items", ["kind", "closed_at", "id"], unique=False)
    op.create_index(op.f("ix_queue_items_order_id"), "queue_items", ["order_id"], unique=False)
    op.create_index(op.f("ix_queue_items_subject_id"), "queue_items", ["subject_id"], unique=False)
    op.create_index(
        "uq_queue_items_open_subject",
        "queue_items",
        ["subject_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_range")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_reviews_customer_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_reviews_order_id")),
        sa.ForeignKeyConstraint(["partner_id"], ["partners.id"], name=op.f("fk_reviews_partner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("order_id", name=op.f("uq_reviews_order_id")),
    )
    op.create_index(op.f("ix_reviews_customer_id"), "reviews", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_partner_id_created_at_id"), "reviews", ["partner_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "upload_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "shop",
                "profile",
                "scale",
                "delivery",
                "chat",
                "complaint",
                "transfer_receipt",
                name="photopurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_upload_attachments_order_id")),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_upload_attachments_recipient_id")),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_upload_attachments_upload_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_upload_attachments")),
    )
    op.create_index(op.f("ix_upload_attachments_order_id"), "upload_attachments", ["order_id"], unique=False)
    op.create_index(op.f("ix_upload_attachments_upload_id"), "upload_attachments", ["upload_id"], unique=False)
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "payment",
                "refund",
                "claim_payout",
                "earning",
                "withdrawal",
                name="transactiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("external", "bank_transfer", "internal", name="transactionmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("pending", "done", "rejected", name="transactionstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "cancelled",
                "expired",
                "operator_rejected",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("charge_id", sa.Uuid(), nullable=True),
        sa.Column("complaint_id", sa.Uuid(), nullable=True),
        sa.Column("original_transaction_id", sa.Uuid(), nullable=True),
        sa.Column("bank_code", sa.Text(), nullable=True),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column("account_holder", sa.Text(), nullable=True),
        sa.Column("receipt_photo_url", sa.Text(), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_wallet_transactions_amount_positive")),
        sa.ForeignKeyConstraint(["charge_id"], ["charges.id"], name=op.f("fk_wallet_transactions_charge_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_wallet_transactions_order_id")),
        sa.ForeignKeyConstraint(
            ["original_transaction_id"],
            ["wallet_transactions.id"],
            name=op.f("fk_wallet_transactions_original_transaction_id"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallet_transactions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_transactions")),
        sa.UniqueConstraint("original_transaction_id", name=op.f("uq_wallet_transactions_original_transaction_id")),
        sa.UniqueConstraint("reference", name=op.f("uq_wallet_transactions_reference")),
    )
    op.create_index(op.f("ix_wallet_transactions_charge_id"), "wallet_transactions", ["charge_id"], unique=False)
    op.create_index(
        op.f("ix_wallet_transactions_created_at_id"), "wallet_transactions", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_wallet_transactions_expires_at"),
        "wallet_transactions",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_wallet_transactions_order_id"), "wallet_transactions", ["order_id"], unique=False)
    op.create_index(
        "ix_wallet_transactions_pending",
        "wallet_transactions",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        op.f("ix_wallet_transactions_user_id_created_at_id"),
        "wallet_transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_wallet_transactions_user_id_type_created_at_id"),
        "wallet_transactions",
        ["user_id", "type", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_wallet_transactions_user_id_type_created_at_id"), table_name="wallet_transactions")
    op.drop_index(op.f("ix_wallet_transactions_user_id_created_at_id"), table_name="wallet_transactions")
    op.drop_index(
        "ix_wallet_transactions_pending",
        table_name="wallet_transactions",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_index(op.f("ix_wallet_transactions_order_id"), table_name="wallet_transactions")
    op.drop_index(
        op.f("ix_wallet_transactions_expires_at"),
        table_name="wallet_transactions",
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_wallet_transactions_created_at_id"), table_name="wallet_transactions")
    op.drop_index(op.f("ix_wallet_transactions_charge_id"), table_name="wallet_transactions")
    op.drop_table("wallet_transactions")
    op.drop_index(op.f("ix_upload_attachments_upload_id"), table_name="upload_attachments")
    op.drop_index(op.f("ix_upload_attachments_order_id"), table_name="upload_attachments")
    op.drop_table("upload_attachments")
    op.drop_index(op.f("ix_reviews_partner_id_created_at_id"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_customer_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(
        "uq_queue_items_open_subject", table_name="queue_items", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(op.f("ix_queue_items_subject_id"), table_name="queue_items")
    op.drop_index(op.f("ix_queue_items_order_id"), table_name="queue_items")
    op.drop_index(op.f("ix_queue_items_kind_closed_at_id"), table_name="queue_items")
    op.drop_index(
        op.f("ix_queue_items_due_at_id"), table_name="queue_items", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(op.f("ix_queue_items_closed_at_id"), table_name="queue_items")
    op.drop_table("queue_items")
    op.drop_table("payments")
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_table("order_events")
    op.drop_table("open_chats")
    op.drop_index(
        op.f("ix_courier_jobs_due_at_id"), table_name="courier_jobs", postgresql_where=sa.text("state = 'open'")
    )
    op.drop_index(
        op.f("ix_courier_jobs_courier_id"), table_name="courier_jobs", postgresql_where=sa.text("state = 'assigned'")
    )
    op.drop_table("courier_jobs")
    op.drop_index(op.f("ix_complaints_order_id"), table_name="complaints")
    op.drop_index(op.f("ix_complaints_author_id_created_at_id"), table_name="complaints")
    op.drop_table("complaints")
    op.drop_index("ix_chat_messages_unread", table_name="chat_messages", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(op.f("ix_chat_messages_order_id_created_at_id"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_index("uq_charges_pending_order", table_name="charges", postgresql_where=sa.text("state = 'pending'"))
    op.drop_index(
        op.f("ix_charges_next_poll_at"), table_name="charges", postgresql_where=sa.text("next_poll_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_charges_created_at"), table_name="charges")
    op.drop_table("charges")
    op.drop_index(op.f("ix_audit_entries_order_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_action_created_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_orders_status_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_pickup_courier_id_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_partner_user_id_status"), table_name="orders")
    op.drop_index(op.f("ix_orders_partner_user_id_created_at_id"), table_name="orders")
    op.drop_index("ix_orders_not_completed", table_name="orders", postgresql_where=sa.text("status <> 'completed'"))
    op.drop_index(
        op.f("ix_orders_deadline_at"), table_name="orders", postgresql_where=sa.text("deadline_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_orders_customer_id_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_courier_id_status"), table_name="orders")
    op.drop_index(op.f("ix_orders_courier_id_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_address_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_table("services")
    op.drop_table("wallets")
    op.drop_index(op.f("ix_uploads_owner_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_partners_position_version"), table_name="partners")
    op.drop_table("partners")
    op.drop_index(op.f("ix_one_time_codes_user_id"), table_name="one_time_codes")
    op.drop_index(op.f("ix_one_time_codes_expires_at"), table_name="one_time_codes")
    op.drop_table("one_time_codes")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT read"))
    op.drop_index(
        op.f("ix_notifications_sender_id_order_id"),
        table_name="notifications",
        postgresql_where=sa.text("sender_id IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_table("idempotency_keys")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_addresses_user_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_index(op.f("ix_users_status_created_at_id"), table_name="users")
    op.drop_index(op.f("ix_users_search_vector"), table_name="users", postgresql_using="gin")
    op.drop_index(op.f("ix_users_role_created_at_id"), table_name="users")
    op.drop_index(op.f("ix_users_created_at_id"), table_name="users")
    op.drop_table("users")
