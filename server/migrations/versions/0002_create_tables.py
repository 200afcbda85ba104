"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "deals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identity_key", sa.Text(), nullable=False),
        sa.Column("provider_name", sa.Text(), nullable=False),
        sa.Column("plan_name", sa.Text(), nullable=False),
        sa.Column(
            "sector",
            sa.Enum(
                "broadband",
                "mobile",
                "tv",
                "energy",
                "water",
                "insurance",
                "banking",
                "streaming",
                "gym",
                "subscription",
                "retail",
                name="sector",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("monthly_pence", sa.Integer(), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=False),
        sa.Column("setup_pence", sa.Integer(), nullable=False),
        sa.Column("annual_rise_pence", sa.Integer(), nullable=False),
        sa.Column("speed_mbps", sa.Integer(), nullable=True),
        sa.Column("data_gb", sa.Integer(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deals")),
        sa.UniqueConstraint("identity_key", name=op.f("uq_deals_identity_key")),
    )
    op.create_index(op.f("ix_deals_created_at_id"), "deals", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_deals_sector_monthly_pence"), "deals", ["sector", "monthly_pence"], unique=False
    )
    op.create_table(
        "lexeme_frequencies",
        sa.Column("lexeme", sa.Text(), nullable=False),
        sa.Column("frequency", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("lexeme", name=op.f("pk_lexeme_frequencies")),
    )
    op.create_table(
        "outbox_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_jobs")),
    )
    op.create_index(op.f("ix_outbox_jobs_due_at"), "outbox_jobs", ["due_at"], unique=False)
    op.create_table(
        "phone_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_phone_codes")),
        sa.UniqueConstraint("phone", name=op.f("uq_phone_codes_phone")),
    )
    op.create_index(op.f("ix_phone_codes_expires_at"), "phone_codes", ["expires_at"], unique=False)
    op.create_table(
        "product_type_summaries",
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("product_type", sa.Text(), nullable=False),
        sa.Column("product_count", sa.Integer(), nullable=False),
        sa.Column("min_total_pence", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("category", "product_type", name=op.f("pk_product_type_summaries")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_rate_limit_windows")),
    )
    op.create_index(
        op.f("ix_rate_limit_windows_expires_at"), "rate_limit_windows", ["expires_at"], unique=False
    )
    op.create_table(
        "retailers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("website_url", sa.Text(), nullable=False),
        sa.Column("delivery_pence", sa.Integer(), nullable=False),
        sa.Column("free_delivery_threshold_pence", sa.Integer(), nullable=True),
        sa.Column("delivery_working_days", sa.Integer(), nullable=False),
        sa.Column(
            "checkout_route",
            sa.Enum(
                "product_page",
                "shopify",
                "woocommerce",
                "ucp",
                name="checkoutroute",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("feed_url", sa.Text(), nullable=True),
        sa.Column("feed_refresh_enqueued_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_retailers")),
        sa.UniqueConstraint("slug", name=op.f("uq_retailers_slug")),
    )
    op.create_table(
        "spelling_words",
        sa.Column("initial", sa.Text(), nullable=False),
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("product_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("initial", "word", name=op.f("pk_spelling_words")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("pending_email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("user", "operator", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_users_auth_uid")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "account_deletions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_deletions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_account_deletions")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column("line1", sa.Text(), nullable=False),
        sa.Column("line2", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_addresses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_index(
        "uq_addresses_default",
        "addresses",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "bank_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("external_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bank_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_accounts")),
        sa.UniqueConstraint(
            "user_id", "external_key", name=op.f("uq_bank_accounts_user_id_external_key")
        ),
    )
    op.create_table(
        "bank_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Text(), nullable=False),
        sa.Column("institution", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "expired",
                "revoked",
                name="connectionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("account_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("consent_id", sa.Text(), nullable=False),
        sa.Column("consent_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_reminder_sent", sa.Boolean(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("state_digest", sa.Text(), nullable=True),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("encrypted_tokens", sa.LargeBinary(), nullable=True),
        sa.Column(
            "sync_status",
            sa.Enum("idle", "syncing", "failed", name="syncstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("customer_address", sa.Text(), nullable=True),
        sa.Column(
            "unattended_read_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bank_connections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_connections")),
    )
    op.create_index(
        op.f("ix_bank_connections_consent_expires_at"),
        "bank_connections",
        ["consent_expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bank_connections_next_sync_at"), "bank_connections", ["next_sync_at"], unique=False
    )
    op.create_index(
        op.f("ix_bank_connections_user_id"), "bank_connections", ["user_id"], unique=False
    )
    op.create_table(
        "card_setups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_completed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_card_setups_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_setups")),
    )
    op.create_index(op.f("ix_card_setups_user_id"), "card_setups", ["user_id"], unique=False)
    op.create_table(
        "checkout_approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("total_pence", sa.Integer(), nullable=False),
        sa.Column("fee_percent", sa.Integer(), nullable=False),
        sa.Column("fee_pence", sa.Integer(), nullable=False),
        sa.Column("terms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_checkout_approvals_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkout_approvals")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_checkout_approvals_user_id_idempotency_key")
        ),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
    )
    op.create_index(
        op.f("ix_conversations_user_id_updated_at_id"),
        "conversations",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "fee_charges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source_type",
            sa.Enum("basket", "task", name="feesourcetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("original_charge_id", sa.Uuid(), nullable=True),
        sa.Column("amount_pence", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "paid", "failed", name="feestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("decline_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount_pence <> 0 AND (amount_pence > 0) = (original_charge_id IS NULL)",
            name=op.f("ck_fee_charges_amount_sign"),
        ),
        sa.ForeignKeyConstraint(
            ["original_charge_id"],
            ["fee_charges.id"],
            name=op.f("fk_fee_charges_original_charge_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_fee_charges_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fee_charges")),
    )
    op.create_index(
        op.f("ix_fee_charges_original_charge_id"),
        "fee_charges",
        ["original_charge_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_fee_charges_user_id_created_at_id"),
        "fee_charges",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_fee_charges_source",
        "fee_charges",
        ["source_type", "source_id"],
        unique=True,
        postgresql_where=sa.text("original_charge_id IS NULL"),
    )
    op.create_table(
        "feed_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("imported_count", sa.Integer(), nullable=False),
        sa.Column("new_product_count", sa.Integer(), nullable=False),
        sa.Column("delisted_count", sa.Integer(), nullable=False),
        sa.Column("rejected_count", sa.Integer(), nullable=False),
        sa.Column("first_rejections", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["retailer_id"], ["retailers.id"], name=op.f("fk_feed_imports_retailer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_imports")),
    )
    op.create_index(
        op.f("ix_feed_imports_retailer_id_created_at"),
        "feed_imports",
        ["retailer_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "ignored_merchants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("merchant_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ignored_merchants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "merchant_key", name=op.f("pk_ignored_merchants")),
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "store_picks",
                "task_update",
                "task_decision",
                "task_outcome",
                "price_drop",
                "reminder",
                "bank_alert",
                "account_action",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("phone", "email", name="notificationchannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "kind", "channel", name=op.f("pk_notification_preferences")
        ),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "store_picks",
                "task_update",
                "task_decision",
                "task_outcome",
                "price_drop",
                "reminder",
                "bank_alert",
                "account_action",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("is_claimable", sa.Boolean(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("checkout_id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.Column("order_number", sa.Text(), nullable=True),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("delivery_pence", sa.Integer(), nullable=False),
        sa.Column("total_pence", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "placed",
                "delivered",
                "problem",
                "closed",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("placed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expected_date", sa.Date(), nullable=False),
        sa.Column("arrival_check_date", sa.Date(), nullable=False),
        sa.Column("delivered_date", sa.Date(), nullable=True),
        sa.Column("problem_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("problem_resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "close_reason",
            sa.Enum(
                "kept",
                "returned",
                "cancelled",
                "refunded",
                name="closereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["retailer_id"], ["retailers.id"], name=op.f("fk_orders_retailer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("checkout_id", name=op.f("uq_orders_checkout_id")),
    )
    op.create_index(
        op.f("ix_orders_user_id_placed_at_id"),
        "orders",
        ["user_id", "placed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_user_id_status_placed_at_id"),
        "orders",
        ["user_id", "status", "placed_at", "id"],
        unique=False,
    )
    op.create_table(
        "payment_methods",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("last_four", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_payment_methods_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_payment_methods")),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("variant_group_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("product_type", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("image_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("attributes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("variant_label", sa.Text(), nullable=False),
        sa.Column("gtin", sa.Text(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum("new", "refurbished", "used", name="condition", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("mpn_key", sa.Text(), nullable=True),
        sa.Column("pack_count", sa.Integer(), server_default="1", nullable=False),
        sa.Column("size_terms", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("color_key", sa.Text(), server_default="", nullable=False),
        sa.Column("source_retailer_id", sa.Uuid(), nullable=True),
        sa.Column("styles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("colors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("materials", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("review_score", sa.Numeric(precision=3, scale=2), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("praised_aspect", sa.Text(), server_default="", nullable=False),
        sa.Column("praise_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("best_total_pence", sa.Integer(), nullable=True),
        sa.Column("offer_count", sa.Integer(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "strip(to_tsvector('english', replace(replace(replace(replace(replace(replace(left(product_type || ' ' || category || ' ' || brand || ' ' || title, 500) || ' ' || array_to_tsvector(styles || colors || materials)::text || ' ' || description || ' ' || attributes::text, 'é', 'e'), 'è', 'e'), 'É', 'e'), 'È', 'e'), '/', ' '), '-', ' ')))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "name_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "strip(to_tsvector('english', replace(replace(replace(replace(replace(replace(left(product_type || ' ' || category || ' ' || brand || ' ' || title, 500), 'é', 'e'), 'è', 'e'), 'É', 'e'), 'È', 'e'), '/', ' '), '-', ' ')))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_retailer_id"], ["retailers.id"], name=op.f("fk_products_source_retailer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        "ix_products_category_price",
        "products",
        ["category", "best_total_pence", "id"],
        unique=False,
        postgresql_where=sa.text("best_total_pence IS NOT NULL"),
    )
    op.create_index(
        "ix_products_category_rating",
        "products",
        [
            "category",
            sa.literal_column("((review_score * review_count + 80.0) / (review_count + 20))"),
            "id",
        ],
        unique=False,
        postgresql_where=sa.text("best_total_pence IS NOT NULL"),
    )
    op.create_index(op.f("ix_products_gtin"), "products", ["gtin"], unique=False)
    op.create_index(op.f("ix_products_mpn_key"), "products", ["mpn_key"], unique=False)
    op.create_index(
        "ix_products_name_vector", "products", ["name_vector"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        "ix_products_primary_style",
        "products",
        [sa.literal_column("coalesce(styles[1], '')"), "variant_group_id", "best_total_pence"],
        unique=False,
        postgresql_where=sa.text("best_total_pence IS NOT NULL"),
    )
    op.create_index(
        "ix_products_search_order",
        "products",
        ["review_count", "id"],
        unique=False,
        postgresql_include=["name_vector", "best_total_pence", "variant_group_id"],
    )
    op.create_index(
        "ix_products_search_vector",
        "products",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_products_type_price",
        "products",
        ["product_type", "best_total_pence"],
        unique=False,
        postgresql_where=sa.text("best_total_pence IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_products_variant_group_id_best_total_pence"),
        "products",
        ["variant_group_id", "best_total_pence"],
        unique=False,
    )
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "sector",
            sa.Enum(
                "broadband",
                "mobile",
                "tv",
                "energy",
                "water",
                "insurance",
                "banking",
                "streaming",
                "gym",
                "subscription",
                "retail",
                name="sector",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_uk", sa.Boolean(), nullable=False),
        sa.Column(
            "dispute_scheme",
            sa.Enum(
                "communications_ombudsman",
                "cisas",
                "energy_ombudsman",
                "financial_ombudsman",
                "ccw",
                name="disputescheme",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("retailer_id", sa.Uuid(), nullable=True),
        sa.Column("suggested_by_id", sa.Uuid(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("reply_domains", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["retailer_id"], ["retailers.id"], name=op.f("fk_providers_retailer_id")
        ),
        sa.ForeignKeyConstraint(
            ["suggested_by_id"],
            ["users.id"],
            name=op.f("fk_providers_suggested_by_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
        sa.UniqueConstraint("retailer_id", name=op.f("uq_providers_retailer_id")),
        sa.UniqueConstraint("slug", name=op.f("uq_providers_slug")),
    )
    op.create_index(
        op.f("ix_providers_suggested_by_id"), "providers", ["suggested_by_id"], unique=False
    )
    op.create_table(
        "taste_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("styles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("likes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("dislikes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("budget_min_pence", sa.Integer(), nullable=False),
        sa.Column("budget_max_pence", sa.Integer(), nullable=True),
        sa.Column("test_completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_taste_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_taste_profiles")),
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_uploads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(
        op.f("ix_uploads_created_at"),
        "uploads",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.create_index(op.f("ix_uploads_user_id"), "uploads", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_user_sessions_token_digest")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "charged_after_cancellation",
                "duplicate",
                "rising",
                "recurring",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("merchant_key", sa.Text(), nullable=False),
        sa.Column("merchant", sa.Text(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("amount_pence", sa.BigInteger(), nullable=False),
        sa.Column("previous_amount_pence", sa.BigInteger(), nullable=True),
        sa.Column("cancellation_date", sa.Date(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dismissed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["bank_accounts.id"],
            name=op.f("fk_alerts_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["providers.id"],
            name=op.f("fk_alerts_provider_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_account_id"), "alerts", ["account_id"], unique=False)
    op.create_index(op.f("ix_alerts_provider_id"), "alerts", ["provider_id"], unique=False)
    op.create_index(
        op.f("ix_alerts_user_id_occurred_at_id"),
        "alerts",
        ["user_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_table(
        "bills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("upload_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("pasted_text", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "parsed", "failed", name="billstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("provider_name", sa.Text(), nullable=True),
        sa.Column("monthly_cost_pence", sa.Integer(), nullable=True),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column("contract_end_date", sa.Date(), nullable=True),
        sa.Column("plan_name", sa.Text(), nullable=True),
        sa.Column("doubtful_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["providers.id"],
            name=op.f("fk_bills_provider_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bills_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bills")),
    )
    op.create_index(op.f("ix_bills_created_at"), "bills", ["created_at"], unique=False)
    op.create_index(op.f("ix_bills_provider_id"), "bills", ["provider_id"], unique=False)
    op.create_index(op.f("ix_bills_user_id"), "bills", ["user_id"], unique=False)
    op.create_table(
        "checkouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("approval_id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "route",
            sa.Enum(
                "product_page",
                "shopify",
                "woocommerce",
                "ucp",
                name="checkoutroute",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("delivery_pence", sa.Integer(), nullable=False),
        sa.Column("subtotal_pence", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "preparing",
                "ready",
                "failed",
                "paid",
                name="checkoutstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("retailer_link", sa.Text(), nullable=True),
        sa.Column("policy_links", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "sold_out",
                "price_increased",
                "broken_link",
                "address_undeliverable",
                "retailer_error",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("refund_pence", sa.Integer(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["approval_id"],
            ["checkout_approvals.id"],
            name=op.f("fk_checkouts_approval_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_checkouts_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["retailer_id"], ["retailers.id"], name=op.f("fk_checkouts_retailer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_checkouts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkouts")),
    )
    op.create_index(op.f("ix_checkouts_approval_id"), "checkouts", ["approval_id"], unique=False)
    op.create_index(op.f("ix_checkouts_order_id"), "checkouts", ["order_id"], unique=False)
    op.create_index(
        "ix_checkouts_preparing",
        "checkouts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'preparing'"),
    )
    op.create_index(
        op.f("ix_checkouts_user_id_finished_at"),
        "checkouts",
        ["user_id", "finished_at"],
        unique=False,
    )
    op.create_table(
        "contract_reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("contract_end_date", sa.Date(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["providers.id"],
            name=op.f("fk_contract_reminders_provider_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_contract_reminders_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_reminders")),
        sa.UniqueConstraint(
            "user_id",
            "provider_id",
            "contract_end_date",
            name=op.f("uq_contract_reminders_user_id_provider_id_contract_end_date"),
        ),
    )
    op.create_index(
        op.f("ix_contract_reminders_contract_end_date"),
        "contract_reminders",
        ["contract_end_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contract_reminders_user_id"), "contract_reminders", ["user_id"], unique=False
    )
    op.create_table(
        "email_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in",
                "console_sign_in",
                "verify_email",
                name="linkpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=True),
        sa.Column("user_session_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_session_id"],
            ["user_sessions.id"],
            name=op.f("fk_email_links_user_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_links")),
    )
    op.create_index(op.f("ix_email_links_expires_at"), "email_links", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_email_links_user_session_id"), "email_links", ["user_session_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("product_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum("queued", "sent", "failed", name="messagestate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_sent_at_id"),
        "messages",
        ["conversation_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("price_pence", sa.Integer(), nullable=False),
        sa.Column("delivery_pence", sa.Integer(), nullable=False),
        sa.Column("uses_standard_delivery", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("in_stock", sa.Boolean(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_offers_product_id")),
        sa.ForeignKeyConstraint(
            ["retailer_id"], ["retailers.id"], name=op.f("fk_offers_retailer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint("retailer_id", "sku", name=op.f("uq_offers_retailer_id_sku")),
    )
    op.create_index(op.f("ix_offers_product_id"), "offers", ["product_id"], unique=False)
    op.create_table(
        "price_changes",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("total_pence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_price_changes_product_id")
        ),
        sa.PrimaryKeyConstraint("product_id", "changed_at", name=op.f("pk_price_changes")),
    )
    op.create_table(
        "price_watches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("start_total_pence", sa.Integer(), nullable=True),
        sa.Column("lowest_total_pence", sa.Integer(), nullable=True),
        sa.Column("notified_total_pence", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_price_watches_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_price_watches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_watches")),
        sa.UniqueConstraint(
            "user_id", "product_id", name=op.f("uq_price_watches_user_id_product_id")
        ),
    )
    op.create_index(
        op.f("ix_price_watches_product_id"), "price_watches", ["product_id"], unique=False
    )
    op.create_table(
        "product_feedback",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "feedback",
            sa.Enum("none", "like", "dislike", name="feedback", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "style",
                "color",
                "material",
                "brand",
                "product_type",
                "price",
                name="dislikereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_product_feedback_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_product_feedback_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "product_id", name=op.f("pk_product_feedback")),
    )
    op.create_index(
        op.f("ix_product_feedback_product_id"), "product_feedback", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_product_feedback_user_id_created_at_product_id"),
        "product_feedback",
        ["user_id", "created_at", "product_id"],
        unique=False,
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("publisher", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("written_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rating", sa.Numeric(precision=3, scale=2), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("pros", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cons", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_reviews_product_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "publisher",
            "external_id",
            "product_id",
            name=op.f("uq_reviews_publisher_external_id_product_id"),
        ),
    )
    op.create_index(
        op.f("ix_reviews_product_id_written_at"),
        "reviews",
        ["product_id", "written_at"],
        unique=False,
    )
    op.create_table(
        "statement_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("transaction_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["bank_accounts.id"],
            name=op.f("fk_statement_imports_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_statement_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statement_imports")),
    )
    op.create_index(
        op.f("ix_statement_imports_account_id"), "statement_imports", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_statement_imports_user_id_created_at_id"),
        "statement_imports",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "store_picks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("is_top_match", sa.Boolean(), nullable=False),
        sa.Column("total_pence", sa.Integer(), nullable=False),
        sa.Column("taste_revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_store_picks_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_store_picks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_picks")),
        sa.UniqueConstraint(
            "user_id",
            "week_start",
            "position",
            name=op.f("uq_store_picks_user_id_week_start_position"),
        ),
    )
    op.create_index(op.f("ix_store_picks_product_id"), "store_picks", ["product_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("reply_token", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "bill", "cancellation", "dispute", name="tasktype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "awaiting_approval",
                "in_progress",
                "needs_decision",
                "succeeded",
                "failed",
                "cancelled",
                name="taskstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column("plan_name", sa.Text(), nullable=True),
        sa.Column("speed_mbps", sa.Integer(), nullable=True),
        sa.Column("data_gb", sa.Integer(), nullable=True),
        sa.Column("cost_pence", sa.Integer(), nullable=True),
        sa.Column(
            "cost_period",
            sa.Enum("monthly", "yearly", name="costperiod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("monthly_cost_pence", sa.Integer(), nullable=True),
        sa.Column("contract_end_date", sa.Date(), nullable=True),
        sa.Column(
            "dispute_reason",
            sa.Enum(
                "missing_delivery",
                "damaged_item",
                "faulty_item",
                "not_as_described",
                "wrong_charge",
                "duplicate_charge",
                "charged_after_cancellation",
                "energy_back_billing",
                "mid_contract_rise",
                name="disputereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "remedy",
            sa.Enum("refund", "replacement", name="remedy", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("claimed_pence", sa.Integer(), nullable=True),
        sa.Column("incident_date", sa.Date(), nullable=True),
        sa.Column("cancellation_date", sa.Date(), nullable=True),
        sa.Column("merchant_key", sa.Text(), nullable=True),
        sa.Column("alert_id", sa.Uuid(), nullable=True),
        sa.Column("terms", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("terms_version", sa.Integer(), nullable=False),
        sa.Column("authorised_scope", sa.Text(), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("follow_up_count", sa.Integer(), nullable=False),
        sa.Column("follow_up_date", sa.Date(), nullable=True),
        sa.Column("escalation_date", sa.Date(), nullable=True),
        sa.Column("decision_reminder_date", sa.Date(), nullable=True),
        sa.Column(
            "queue_reason",
            sa.Enum(
                "no_contact_address",
                "unchecked_provider",
                "send_failed",
                "bounced",
                "unverified_sender",
                "unclear_reply",
                "outcome_mismatch",
                "refused",
                "phone_call_needed",
                "no_reply",
                "offer_rejected",
                "offer_expired",
                "customer_responded",
                "request_withdrawn",
                "escalation_approved",
                "outcome_contested",
                name="queuereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("snooze_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("outcome_pence", sa.Integer(), nullable=True),
        sa.Column("fee_pence", sa.Integer(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_tasks_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_tasks_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tasks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint("reference", name=op.f("uq_tasks_reference")),
        sa.UniqueConstraint("reply_token", name=op.f("uq_tasks_reply_token")),
    )
    op.create_index(op.f("ix_tasks_assignee_id"), "tasks", ["assignee_id"], unique=False)
    op.create_index(
        op.f("ix_tasks_closed_at_id"),
        "tasks",
        ["closed_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_tasks_order_id"), "tasks", ["order_id"], unique=False)
    op.create_index(op.f("ix_tasks_provider_id"), "tasks", ["provider_id"], unique=False)
    op.create_index(
        op.f("ix_tasks_queued_at_id"),
        "tasks",
        ["queued_at", "id"],
        unique=False,
        postgresql_where=sa.text("queued_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tasks_status_updated_at_id"), "tasks", ["status", "updated_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_user_id_type_updated_at_id"),
        "tasks",
        ["user_id", "type", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_user_id_updated_at_id"),
        "tasks",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount_pence", sa.BigInteger(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "flag",
            sa.Enum(
                "none",
                "duplicate",
                "rising",
                "recurring",
                name="flag",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("is_synced", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["bank_accounts.id"],
            name=op.f("fk_transactions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    op.create_index(
        op.f("ix_transactions_account_id_date"),
        "transactions",
        ["account_id", "date"],
        unique=False,
    )
    op.create_table(
        "alert_charges",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_charges_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_alert_charges_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("alert_id", "transaction_id", name=op.f("pk_alert_charges")),
    )
    op.create_index(
        op.f("ix_alert_charges_transaction_id"), "alert_charges", ["transaction_id"], unique=False
    )
    op.create_table(
        "basket_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("refetch_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "quantity BETWEEN 1 AND 10", name=op.f("ck_basket_items_quantity_range")
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_basket_items_offer_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_basket_items_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_basket_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_basket_items")),
        sa.UniqueConstraint("user_id", "offer_id", name=op.f("uq_basket_items_user_id_offer_id")),
    )
    op.create_table(
        "offer_failures",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("fk_offer_failures_offer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_offer_failures_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "offer_id", name=op.f("pk_offer_failures")),
    )
    op.create_table(
        "statement_transactions",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["statement_imports.id"],
            name=op.f("fk_statement_transactions_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_statement_transactions_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "import_id", "transaction_id", name=op.f("pk_statement_transactions")
        ),
    )
    op.create_index(
        op.f("ix_statement_transactions_transaction_id"),
        "statement_transactions",
        ["transaction_id"],
        unique=False,
    )
    op.create_table(
        "task_attachments",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_attachments_task_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["uploads.id"],
            name=op.f("fk_task_attachments_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("task_id", "upload_id", name=op.f("pk_task_attachments")),
    )
    op.create_index(
        op.f("ix_task_attachments_upload_id"), "task_attachments", ["upload_id"], unique=False
    )
    op.create_table(
        "task_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "message_sent",
                "reply",
                "offer",
                "decision_request",
                "note",
                "outcome",
                "call",
                "user_action",
                name="eventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "decision",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                "superseded",
                "expired",
                name="decision",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "decision_kind",
            sa.Enum(
                "offer",
                "escalation",
                "operator_request",
                "operator_question",
                "provider_question",
                "account_holder",
                name="decisionkind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("own_letter", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("is_internal", sa.Boolean(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["users.id"],
            name=op.f("fk_task_events_operator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_events_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_events")),
    )
    op.create_index(
        op.f("ix_task_events_operator_id"), "task_events", ["operator_id"], unique=False
    )
    op.create_index(op.f("ix_task_events_task_id"), "task_events", ["task_id"], unique=False)
    op.create_table(
        "task_outcomes",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "lower_price",
                "refund",
                "voucher",
                "replacement",
                "cancellation",
                name="outcomekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_pence", sa.Integer(), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=True),
        sa.Column("setup_pence", sa.Integer(), nullable=False),
        sa.Column("annual_rise_pence", sa.Integer(), nullable=False),
        sa.Column("exit_fee_pence", sa.Integer(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("final_payment_pence", sa.Integer(), nullable=True),
        sa.Column("confirmed_date", sa.Date(), nullable=False),
        sa.Column("is_contested", sa.Boolean(), nullable=False),
        sa.Column("is_fee_refunded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_outcomes_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("task_id", name=op.f("pk_task_outcomes")),
    )
    op.create_table(
        "task_emails",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "queued",
                "sending",
                "sent",
                "discarded",
                "received",
                name="emailstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "letter_kind",
            sa.Enum(
                "claim",
                "cancellation",
                "negotiation",
                "follow_up",
                "acceptance",
                "counter_request",
                "answer",
                "escalation",
                "withdrawal",
                "operator",
                name="letterkind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("message_id", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("upload_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=True),
        sa.Column("amount_pence", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["task_events.id"],
            name=op.f("fk_task_emails_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_task_emails")),
    )
    op.create_index(op.f("ix_task_emails_message_id"), "task_emails", ["message_id"], unique=False)
    op.create_table(
        "task_offers",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "lower_price",
                "refund",
                "voucher",
                "replacement",
                "exit_fee",
                name="offerkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_pence", sa.Integer(), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=True),
        sa.Column("setup_pence", sa.Integer(), nullable=False),
        sa.Column("annual_rise_pence", sa.Integer(), nullable=False),
        sa.Column("expires_date", sa.Date(), nullable=True),
        sa.Column("switching_saving_pence", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["task_events.id"],
            name=op.f("fk_task_offers_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_task_offers")),
    )


def downgrade() -> None:
    op.drop_table("task_offers")
    op.drop_index(op.f("ix_task_emails_message_id"), table_name="task_emails")
    op.drop_table("task_emails")
    op.drop_table("task_outcomes")
    op.drop_index(op.f("ix_task_events_task_id"), table_name="task_events")
    op.drop_index(op.f("ix_task_events_operator_id"), table_name="task_events")
    op.drop_table("task_events")
    op.drop_index(op.f("ix_task_attachments_upload_id"), table_name="task_attachments")
    op.drop_table("task_attachments")
    op.drop_index(
        op.f("ix_statement_transactions_transaction_id"), table_name="statement_transactions"
    )
    op.drop_table("statement_transactions")
    op.drop_table("offer_failures")
    op.drop_table("basket_items")
    op.drop_index(op.f("ix_alert_charges_transaction_id"), table_name="alert_charges")
    op.drop_table("alert_charges")
    op.drop_index(op.f("ix_transactions_account_id_date"), table_name="transactions")
    op.drop_table("transactions")
    op.drop_index(op.f("ix_tasks_user_id_updated_at_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_user_id_type_updated_at_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_status_updated_at_id"), table_name="tasks")
    op.drop_index(
        op.f("ix_tasks_queued_at_id"),
        table_name="tasks",
        postgresql_where=sa.text("queued_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_tasks_provider_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_order_id"), table_name="tasks")
    op.drop_index(
        op.f("ix_tasks_closed_at_id"),
        table_name="tasks",
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_tasks_assignee_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_store_picks_product_id"), table_name="store_picks")
    op.drop_table("store_picks")
    op.drop_index(
        op.f("ix_statement_imports_user_id_created_at_id"), table_name="statement_imports"
    )
    op.drop_index(op.f("ix_statement_imports_account_id"), table_name="statement_imports")
    op.drop_table("statement_imports")
    op.drop_index(op.f("ix_reviews_product_id_written_at"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(
        op.f("ix_product_feedback_user_id_created_at_product_id"), table_name="product_feedback"
    )
    op.drop_index(op.f("ix_product_feedback_product_id"), table_name="product_feedback")
    op.drop_table("product_feedback")
    op.drop_index(op.f("ix_price_watches_product_id"), table_name="price_watches")
    op.drop_table("price_watches")
    op.drop_table("price_changes")
    op.drop_index(op.f("ix_offers_product_id"), table_name="offers")
    op.drop_table("offers")
    op.drop_index(op.f("ix_messages_conversation_id_sent_at_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_email_links_user_session_id"), table_name="email_links")
    op.drop_index(op.f("ix_email_links_expires_at"), table_name="email_links")
    op.drop_table("email_links")
    op.drop_index(op.f("ix_contract_reminders_user_id"), table_name="contract_reminders")
    op.drop_index(op.f("ix_contract_reminders_contract_end_date"), table_name="contract_reminders")
    op.drop_table("contract_reminders")
    op.drop_index(op.f("ix_checkouts_user_id_finished_at"), table_name="checkouts")
    op.drop_index(
        "ix_checkouts_preparing",
        table_name="checkouts",
        postgresql_where=sa.text("status = 'preparing'"),
    )
    op.drop_index(op.f("ix_checkouts_order_id"), table_name="checkouts")
    op.drop_index(op.f("ix_checkouts_approval_id"), table_name="checkouts")
    op.drop_table("checkouts")
    op.drop_index(op.f("ix_bills_user_id"), table_name="bills")
    op.drop_index(op.f("ix_bills_provider_id"), table_name="bills")
    op.drop_index(op.f("ix_bills_created_at"), table_name="bills")
    op.drop_table("bills")
    op.drop_index(op.f("ix_alerts_user_id_occurred_at_id"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_provider_id"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_account_id"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_uploads_user_id"), table_name="uploads")
    op.drop_index(
        op.f("ix_uploads_created_at"),
        table_name="uploads",
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.drop_table("uploads")
    op.drop_table("taste_profiles")
    op.drop_index(op.f("ix_providers_suggested_by_id"), table_name="providers")
    op.drop_table("providers")
    op.drop_index(op.f("ix_products_variant_group_id_best_total_pence"), table_name="products")
    op.drop_index(
        "ix_products_type_price",
        table_name="products",
        postgresql_where=sa.text("best_total_pence IS NOT NULL"),
    )
    op.drop_index("ix_products_search_vector", table_name="products", postgresql_using="gin")
    op.drop_index(
        "ix_products_search_order",
        table_name="products",
        postgresql_include=["name_vector", "best_total_pence", "variant_group_id"],
    )
    op.drop_index(
        "ix_products_primary_style",
        table_name="products",
        postgresql_where=sa.text("best_total_pence IS NOT NULL"),
    )
    op.drop_index("ix_products_name_vector", table_name="products", postgresql_using="gin")
    op.drop_index(op.f("ix_products_mpn_key"), table_name="products")
    op.drop_index(op.f("ix_products_gtin"), table_name="products")
    op.drop_index(
        "ix_products_category_rating",
        table_name="products",
        postgresql_where=sa.text("best_total_pence IS NOT NULL"),
    )
    op.drop_index(
        "ix_products_category_price",
        table_name="products",
        postgresql_where=sa.text("best_total_pence IS NOT NULL"),
    )
    op.drop_table("products")
    op.drop_table("payment_methods")
    op.drop_index(op.f("ix_orders_user_id_status_placed_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_user_id_placed_at_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("notification_preferences")
    op.drop_table("ignored_merchants")
    op.drop_index(op.f("ix_feed_imports_retailer_id_created_at"), table_name="feed_imports")
    op.drop_table("feed_imports")
    op.drop_index(
        "uq_fee_charges_source",
        table_name="fee_charges",
        postgresql_where=sa.text("original_charge_id IS NULL"),
    )
    op.drop_index(op.f("ix_fee_charges_user_id_created_at_id"), table_name="fee_charges")
    op.drop_index(op.f("ix_fee_charges_original_charge_id"), table_name="fee_charges")
    op.drop_table("fee_charges")
    op.drop_index(op.f("ix_conversations_user_id_updated_at_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_table("checkout_approvals")
    op.drop_index(op.f("ix_card_setups_user_id"), table_name="card_setups")
    op.drop_table("card_setups")
    op.drop_index(op.f("ix_bank_connections_user_id"), table_name="bank_connections")
    op.drop_index(op.f("ix_bank_connections_next_sync_at"), table_name="bank_connections")
    op.drop_index(op.f("ix_bank_connections_consent_expires_at"), table_name="bank_connections")
    op.drop_table("bank_connections")
    op.drop_table("bank_accounts")
    op.drop_index(
        "uq_addresses_default", table_name="addresses", postgresql_where=sa.text("is_default")
    )
    op.drop_index(op.f("ix_addresses_user_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_table("account_deletions")
    op.drop_table("users")
    op.drop_table("spelling_words")
    op.drop_table("retailers")
    op.drop_index(op.f("ix_rate_limit_windows_expires_at"), table_name="rate_limit_windows")
    op.drop_table("rate_limit_windows")
    op.drop_table("product_type_summaries")
    op.drop_index(op.f("ix_phone_codes_expires_at"), table_name="phone_codes")
    op.drop_table("phone_codes")
    op.drop_index(op.f("ix_outbox_jobs_due_at"), table_name="outbox_jobs")
    op.drop_table("outbox_jobs")
    op.drop_table("lexeme_frequencies")
    op.drop_index(op.f("ix_deals_sector_monthly_pence"), table_name="deals")
    op.drop_index(op.f("ix_deals_created_at_id"), table_name="deals")
    op.drop_table("deals")
