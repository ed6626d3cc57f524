"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cached_searches",
        sa.Column("identity_key", sa.Uuid(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("listings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("identity_key", name=op.f("pk_cached_searches")),
    )
    op.create_index(
        op.f("ix_cached_searches_fetched_at"), "cached_searches", ["fetched_at"], unique=False
    )
    op.create_table(
        "catalog_checklists",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("set_name", sa.Text(), nullable=False),
        sa.Column(
            "sport",
            sa.Enum(
                "baseball",
                "basketball",
                "football",
                "hockey",
                "soccer",
                "racing",
                "wrestling",
                "mma",
                "boxing",
                "golf",
                "tennis",
                name="sport",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_base", sa.Boolean(), nullable=False),
        sa.Column("print_run_by_parallel", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_checklists")),
    )
    op.create_index(
        op.f("ix_catalog_checklists_year_set_name"),
        "catalog_checklists",
        ["year", "set_name"],
        unique=False,
    )
    op.create_table(
        "catalog_terms",
        sa.Column(
            "field",
            sa.Enum(
                "player",
                "set",
                "parallel",
                "team",
                name="suggestionfield",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("field", "text", name=op.f("pk_catalog_terms")),
    )
    op.create_index(
        "ix_catalog_terms_by_use",
        "catalog_terms",
        ["field", sa.literal_column("use_count DESC"), "text"],
        unique=False,
        postgresql_include=["search_text"],
    )
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("limit_name", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(
        op.f("ix_rate_limit_hits_subject_hash_limit_name_expires_at"),
        "rate_limit_hits",
        ["subject_hash", "limit_name", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("envelope_threshold_cents", sa.Integer(), nullable=False),
        sa.Column("envelope_charge_cents", sa.Integer(), nullable=False),
        sa.Column("ground_charge_cents", sa.Integer(), nullable=False),
        sa.Column("additional_card_charge_cents", sa.Integer(), nullable=False),
        sa.Column("handling_days", sa.Integer(), nullable=False),
        sa.Column(
            "default_format",
            sa.Enum("auction", "fixed", name="listingformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("default_promote_rate", sa.Double(), nullable=False),
        sa.Column("grading_fee_cents", sa.Integer(), nullable=False),
        sa.Column("grading_shipping_cents", sa.Integer(), nullable=False),
        sa.Column("marketplace_connected", sa.Boolean(), nullable=False),
        sa.Column("envelope_policy_id", sa.Text(), nullable=True),
        sa.Column("ground_policy_id", sa.Text(), nullable=True),
        sa.Column("payment_policy_id", sa.Text(), nullable=True),
        sa.Column("return_policy_id", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "authorization_requests",
        sa.Column("state_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_authorization_requests_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("state_hash", name=op.f("pk_authorization_requests")),
    )
    op.create_index(
        op.f("ix_authorization_requests_user_id"),
        "authorization_requests",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("storage_label", sa.Text(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_batches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batches")),
    )
    op.create_index(
        op.f("ix_batches_user_id_created_at_id"),
        "batches",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "catalog_cards",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("checklist_id", sa.Integer(), nullable=False),
        sa.Column("card_number", sa.Text(), nullable=False),
        sa.Column("number_key", sa.Text(), nullable=False),
        sa.Column("player", sa.Text(), nullable=False),
        sa.Column("player_key", sa.Text(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("is_rookie", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["checklist_id"],
            ["catalog_checklists.id"],
            name=op.f("fk_catalog_cards_checklist_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_cards")),
    )
    op.create_index(
        op.f("ix_catalog_cards_checklist_id_number_key"),
        "catalog_cards",
        ["checklist_id", "number_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_catalog_cards_player_key"), "catalog_cards", ["player_key"], unique=False
    )
    op.create_table(
        "comp_choices",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("identity_key", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column(
            "grade",
            sa.Enum("raw", "g9", "g10", name="compgrade", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_comp_choices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "identity_key", "sale_id", name=op.f("pk_comp_choices")),
    )
    op.create_table(
        "deleted_cards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_cards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "card_id", name=op.f("pk_deleted_cards")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "last_identification_claims",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_last_identification_claims_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_last_identification_claims")),
    )
    op.create_table(
        "marketplace_connections",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.Column("encrypted_access_token", sa.Text(), nullable=True),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("chosen_policy_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "setup_state",
            sa.Enum(
                "not_configured",
                "disconnected",
                "needs_reconnect",
                "registration_incomplete",
                "needs_postal_code",
                "opt_in_pending",
                "setting_up",
                "setup_failed",
                "envelope_refused",
                "ready",
                name="connectionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("setup_error", sa.Text(), nullable=True),
        sa.Column("setup_finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("applied_postal_code", sa.Text(), nullable=True),
        sa.Column("applied_handling_days", sa.Integer(), nullable=True),
        sa.Column("location_key", sa.Text(), nullable=True),
        sa.Column("policies_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("auction_payment_policy_id", sa.Text(), nullable=True),
        sa.Column("setup_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_marketplace_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_marketplace_connections")),
    )
    op.create_index(
        op.f("ix_marketplace_connections_account_id"),
        "marketplace_connections",
        ["account_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_marketplace_connections_setup_due_at"),
        "marketplace_connections",
        ["setup_due_at"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("marketplace_order_id", sa.Text(), nullable=False),
        sa.Column("snapshot_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("transactions_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("transactions_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("external_postage_cents", sa.Integer(), nullable=True),
        sa.Column("is_awaiting_shipment", sa.Boolean(), nullable=False),
        sa.Column("ship_by", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "user_id", "marketplace_order_id", name=op.f("uq_orders_user_id_marketplace_order_id")
        ),
    )
    op.create_index(
        op.f("ix_orders_user_id_ship_by"),
        "orders",
        ["user_id", "ship_by"],
        unique=False,
        postgresql_where=sa.text("is_awaiting_shipment"),
    )
    op.create_table(
        "sale_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "ebay_page",
                "130point_page",
                "ebay_orders_report",
                "table",
                "typed",
                "own_sale",
                "feed",
                name="storedsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("first_title", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sale_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sale_imports")),
    )
    op.create_index(
        op.f("ix_sale_imports_user_id_created_at_id"),
        "sale_imports",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "sales_sync_cursors",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("orders_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transactions_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reconciled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_sales_sync_cursors_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "account_id", name=op.f("pk_sales_sync_cursors")),
    )
    op.create_table(
        "selling_limit_readings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_selling_limit_readings_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_selling_limit_readings")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("scan_index", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scanning",
                "identified",
                "needs_review",
                "ready",
                "publishing",
                "listed",
                "failed",
                "sold",
                "ended",
                name="cardstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("front_image_key", sa.Text(), nullable=True),
        sa.Column("back_image_key", sa.Text(), nullable=True),
        sa.Column("player", sa.Text(), nullable=False),
        sa.Column("set_name", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("parallel", sa.Text(), nullable=False),
        sa.Column("card_number", sa.Text(), nullable=False),
        sa.Column(
            "sport",
            sa.Enum(
                "baseball",
                "basketball",
                "football",
                "hockey",
                "soccer",
                "racing",
                "wrestling",
                "mma",
                "boxing",
                "golf",
                "tennis",
                name="sport",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("is_rookie", sa.Boolean(), nullable=False),
        sa.Column("print_run", sa.Integer(), nullable=True),
        sa.Column(
            "grading_company",
            sa.Enum(
                "PSA", "BGS", "SGC", "CGC", name="gradingcompany", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("grade_value", sa.Double(), nullable=True),
        sa.Column("cert_number", sa.Text(), nullable=False),
        sa.Column(
            "condition",
            sa.Enum(
                "mint",
                "near_mint",
                "excellent",
                "very_good",
                "poor",
                name="condition",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("confidence", sa.Double(), nullable=True),
        sa.Column(
            "identification_details",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("identify_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("identify_attempt_count", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("auction", "fixed", name="listingformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=True),
        sa.Column("auction_days", sa.Integer(), nullable=False),
        sa.Column(
            "shipping_method",
            sa.Enum("envelope", "ground", name="shippingmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("promote", sa.Boolean(), nullable=False),
        sa.Column("promote_rate", sa.Double(), nullable=False),
        sa.Column("best_offer", sa.Boolean(), nullable=False),
        sa.Column("auto_decline_cents", sa.Integer(), nullable=True),
        sa.Column("is_identity_custom", sa.Boolean(), nullable=False),
        sa.Column("is_title_custom", sa.Boolean(), nullable=False),
        sa.Column("is_price_custom", sa.Boolean(), nullable=False),
        sa.Column("is_shipping_custom", sa.Boolean(), nullable=False),
        sa.Column(
            "comps_status",
            sa.Enum(
                "pending",
                "available",
                "unavailable",
                name="compsstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("median_cents", sa.Integer(), nullable=True),
        sa.Column("comp_count", sa.Integer(), nullable=False),
        sa.Column("pricing_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("listing_id", sa.Text(), nullable=True),
        sa.Column("offer_id", sa.Text(), nullable=True),
        sa.Column("listing_url", sa.Text(), nullable=True),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("listing_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("listing_notice", sa.Text(), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("sold_price_cents", sa.Integer(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "tab",
            sa.Enum(
                "draft",
                "ready",
                "listed",
                "sold",
                "ended",
                name="inventorytab",
                native_enum=False,
                length=32,
            ),
            sa.Computed(
                "CASE status WHEN 'scanning' THEN 'draft' WHEN 'identified' THEN 'draft' WHEN 'needs_review' THEN 'draft' WHEN 'ready' THEN 'ready' WHEN 'failed' THEN 'ready' WHEN 'publishing' THEN 'ready' WHEN 'listed' THEN 'listed' WHEN 'sold' THEN 'sold' WHEN 'ended' THEN 'ended' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "price_sort_key",
            sa.Integer(),
            sa.Computed("COALESCE(sold_price_cents, price_cents, 0)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "player_sort_key",
            sa.Text(),
            sa.Computed("lower(player)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["batches.id"], name=op.f("fk_cards_batch_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
    )
    op.create_index(
        op.f("ix_cards_batch_id_scan_index_id"),
        "cards",
        ["batch_id", "scan_index", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cards_identify_due_at"),
        "cards",
        ["identify_due_at"],
        unique=False,
        postgresql_where=sa.text("identify_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_cards_pricing_due_at"),
        "cards",
        ["pricing_due_at"],
        unique=False,
        postgresql_where=sa.text("pricing_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_cards_user_id_tab_player_sort_key_id"),
        "cards",
        ["user_id", "tab", "player_sort_key", "id"],
        unique=False,
        postgresql_include=["search_text"],
    )
    op.create_index(
        op.f("ix_cards_user_id_tab_price_sort_key_id"),
        "cards",
        ["user_id", "tab", "price_sort_key", "id"],
        unique=False,
        postgresql_include=["search_text"],
    )
    op.create_index(
        op.f("ix_cards_user_id_tab_status_changed_at_id"),
        "cards",
        ["user_id", "tab", "status_changed_at", "id"],
        unique=False,
        postgresql_include=["search_text"],
    )
    op.create_table(
        "stored_sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "ebay_page",
                "130point_page",
                "ebay_orders_report",
                "table",
                "typed",
                "own_sale",
                "feed",
                name="storedsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("fingerprint", sa.Uuid(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("sold_on", sa.Date(), nullable=False),
        sa.Column("item_id", sa.Text(), nullable=True),
        sa.Column(
            "sale_format",
            sa.Enum(
                "auction",
                "fixed_price",
                "best_offer",
                name="saleformat",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["sale_imports.id"],
            name=op.f("fk_stored_sales_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stored_sales_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_sales")),
    )
    op.create_index(
        op.f("ix_stored_sales_fingerprint"), "stored_sales", ["fingerprint"], unique=False
    )
    op.create_index(op.f("ix_stored_sales_import_id"), "stored_sales", ["import_id"], unique=False)
    op.create_index(
        op.f("ix_stored_sales_title_tokens"),
        "stored_sales",
        ["title_tokens"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_stored_sales_user_id"),
        "stored_sales",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("user_id IS NOT NULL"),
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "publishing",
                "unconfirmed",
                "failed",
                "active",
                "won",
                "sold",
                "ended",
                name="listingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("card_version", sa.Integer(), nullable=False),
        sa.Column("content_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("auction", "fixed", name="listingformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "shipping_method",
            sa.Enum("envelope", "ground", name="shippingmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("shipping_charge_cents", sa.Integer(), nullable=False),
        sa.Column("promote_rate", sa.Double(), nullable=True),
        sa.Column("is_promoted", sa.Boolean(), nullable=False),
        sa.Column("promotion_error", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offer_id", sa.Text(), nullable=True),
        sa.Column("marketplace_listing_id", sa.Text(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_order_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_listings_card_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_listings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
        sa.UniqueConstraint("sku", name=op.f("uq_listings_sku")),
    )
    op.create_index(op.f("ix_listings_account_id"), "listings", ["account_id"], unique=False)
    op.create_index(op.f("ix_listings_card_id"), "listings", ["card_id"], unique=False)
    op.create_index(
        op.f("ix_listings_check_due_at"),
        "listings",
        ["check_due_at"],
        unique=False,
        postgresql_where=sa.text("check_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_listings_unconfirmed",
        "listings",
        ["check_due_at"],
        unique=False,
        postgresql_where=sa.text("state = 'unconfirmed'"),
    )
    op.create_index(
        op.f("ix_listings_user_id_state"), "listings", ["user_id", "state"], unique=False
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("line_item_id", sa.Text(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("sold_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "paid",
                "partially_refunded",
                "refunded",
                "disputed",
                "cancelled",
                name="salestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pending_costs", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("item_cents", sa.Integer(), nullable=False),
        sa.Column("buyer_shipping_cents", sa.Integer(), nullable=False),
        sa.Column("refund_cents", sa.Integer(), nullable=False),
        sa.Column("dispute_cents", sa.Integer(), nullable=False),
        sa.Column("adjustment_cents", sa.Integer(), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("promo_fee_cents", sa.Integer(), nullable=False),
        sa.Column("label_cents", sa.Integer(), nullable=False),
        sa.Column("external_postage_cents", sa.Integer(), nullable=False),
        sa.Column(
            "sale_cents",
            sa.Integer(),
            sa.Computed(
                "item_cents + buyer_shipping_cents - refund_cents - dispute_cents + adjustment_cents",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "shipping_cost_cents",
            sa.Integer(),
            sa.Computed("label_cents + external_postage_cents", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "net_cents",
            sa.Integer(),
            sa.Computed(
                "(item_cents + buyer_shipping_cents - refund_cents - dispute_cents + adjustment_cents) - fee_cents - (label_cents + external_postage_cents) - promo_fee_cents",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_pending",
            sa.Boolean(),
            sa.Computed("cardinality(pending_costs) > 0", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_sales_card_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_sales_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sales_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
        sa.UniqueConstraint(
            "order_id", "line_item_id", name=op.f("uq_sales_order_id_line_item_id")
        ),
    )
    op.create_index(op.f("ix_sales_card_id"), "sales", ["card_id"], unique=False)
    op.create_index(
        "ix_sales_pending",
        "sales",
        ["user_id", "sold_at"],
        unique=False,
        postgresql_where=sa.text("is_pending"),
    )
    op.create_index(
        op.f("ix_sales_user_id_sold_at_id"),
        "sales",
        ["user_id", "sold_at", "id"],
        unique=False,
        postgresql_include=[
            "sale_cents",
            "fee_cents",
            "promo_fee_cents",
            "shipping_cost_cents",
            "is_pending",
        ],
    )
    op.create_table(
        "listing_tasks",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "publish",
                "revise",
                "end",
                "promote",
                name="taskaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="taskstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "revision_json",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("is_shown_in_progress", sa.Boolean(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_leased", sa.Boolean(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_code",
            sa.Enum(
                "reauth",
                "unavailable",
                "unconfirmed",
                "selling_limit",
                "account",
                "photo",
                "refused",
                "stopped",
                name="failurecode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("message", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_tasks_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_listing_tasks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listing_tasks")),
    )
    op.create_index(
        op.f("ix_listing_tasks_listing_id"), "listing_tasks", ["listing_id"], unique=False
    )
    op.create_index(
        op.f("ix_listing_tasks_user_id_claimed_at"),
        "listing_tasks",
        ["user_id", "claimed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listing_tasks_user_id_due_at_id"),
        "listing_tasks",
        ["user_id", "due_at", "id"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(
        "uq_listing_tasks_pending_write",
        "listing_tasks",
        ["listing_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending' AND action <> 'promote'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_listing_tasks_pending_write",
        table_name="listing_tasks",
        postgresql_where=sa.text("status = 'pending' AND action <> 'promote'"),
    )
    op.drop_index(
        op.f("ix_listing_tasks_user_id_due_at_id"),
        table_name="listing_tasks",
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_listing_tasks_user_id_claimed_at"), table_name="listing_tasks")
    op.drop_index(op.f("ix_listing_tasks_listing_id"), table_name="listing_tasks")
    op.drop_table("listing_tasks")
    op.drop_index(
        op.f("ix_sales_user_id_sold_at_id"),
        table_name="sales",
        postgresql_include=[
            "sale_cents",
            "fee_cents",
            "promo_fee_cents",
            "shipping_cost_cents",
            "is_pending",
        ],
    )
    op.drop_index("ix_sales_pending", table_name="sales", postgresql_where=sa.text("is_pending"))
    op.drop_index(op.f("ix_sales_card_id"), table_name="sales")
    op.drop_table("sales")
    op.drop_index(op.f("ix_listings_user_id_state"), table_name="listings")
    op.drop_index(
        "ix_listings_unconfirmed",
        table_name="listings",
        postgresql_where=sa.text("state = 'unconfirmed'"),
    )
    op.drop_index(
        op.f("ix_listings_check_due_at"),
        table_name="listings",
        postgresql_where=sa.text("check_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_listings_card_id"), table_name="listings")
    op.drop_index(op.f("ix_listings_account_id"), table_name="listings")
    op.drop_table("listings")
    op.drop_index(
        op.f("ix_stored_sales_user_id"),
        table_name="stored_sales",
        postgresql_where=sa.text("user_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_stored_sales_title_tokens"),
        table_name="stored_sales",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_stored_sales_import_id"), table_name="stored_sales")
    op.drop_index(op.f("ix_stored_sales_fingerprint"), table_name="stored_sales")
    op.drop_table("stored_sales")
    op.drop_index(
        op.f("ix_cards_user_id_tab_status_changed_at_id"),
        table_name="cards",
        postgresql_include=["search_text"],
    )
    op.drop_index(
        op.f("ix_cards_user_id_tab_price_sort_key_id"),
        table_name="cards",
        postgresql_include=["search_text"],
    )
    op.drop_index(
        op.f("ix_cards_user_id_tab_player_sort_key_id"),
        table_name="cards",
        postgresql_include=["search_text"],
    )
    op.drop_index(
        op.f("ix_cards_pricing_due_at"),
        table_name="cards",
        postgresql_where=sa.text("pricing_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_cards_identify_due_at"),
        table_name="cards",
        postgresql_where=sa.text("identify_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_cards_batch_id_scan_index_id"), table_name="cards")
    op.drop_table("cards")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("selling_limit_readings")
    op.drop_table("sales_sync_cursors")
    op.drop_index(op.f("ix_sale_imports_user_id_created_at_id"), table_name="sale_imports")
    op.drop_table("sale_imports")
    op.drop_index(
        op.f("ix_orders_user_id_ship_by"),
        table_name="orders",
        postgresql_where=sa.text("is_awaiting_shipment"),
    )
    op.drop_table("orders")
    op.drop_index(
        op.f("ix_marketplace_connections_setup_due_at"), table_name="marketplace_connections"
    )
    op.drop_index(
        op.f("ix_marketplace_connections_account_id"), table_name="marketplace_connections"
    )
    op.drop_table("marketplace_connections")
    op.drop_table("last_identification_claims")
    op.drop_table("idempotency_keys")
    op.drop_table("deleted_cards")
    op.drop_table("comp_choices")
    op.drop_index(op.f("ix_catalog_cards_player_key"), table_name="catalog_cards")
    op.drop_index(op.f("ix_catalog_cards_checklist_id_number_key"), table_name="catalog_cards")
    op.drop_table("catalog_cards")
    op.drop_index(op.f("ix_batches_user_id_created_at_id"), table_name="batches")
    op.drop_table("batches")
    op.drop_index(op.f("ix_authorization_requests_user_id"), table_name="authorization_requests")
    op.drop_table("authorization_requests")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_index(
        op.f("ix_rate_limit_hits_subject_hash_limit_name_expires_at"), table_name="rate_limit_hits"
    )
    op.drop_table("rate_limit_hits")
    op.drop_index(
        "ix_catalog_terms_by_use", table_name="catalog_terms", postgresql_include=["search_text"]
    )
    op.drop_table("catalog_terms")
    op.drop_index(op.f("ix_catalog_checklists_year_set_name"), table_name="catalog_checklists")
    op.drop_table("catalog_checklists")
    op.drop_index(op.f("ix_cached_searches_fetched_at"), table_name="cached_searches")
    op.drop_table("cached_searches")
