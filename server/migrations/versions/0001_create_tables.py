"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auctions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("increment_eur", sa.Integer(), nullable=False),
        sa.Column("extension_sec", sa.Integer(), nullable=False),
        sa.Column(
            "vat_regime",
            sa.Enum("margin", "vat", name="vatregime", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lot_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "published_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_auctions_start_before_end")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auctions")),
    )
    op.create_index(op.f("ix_auctions_ends_at"), "auctions", ["ends_at"], unique=False)
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("vat_number", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "suspended", "pending", name="companystatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("reply_to", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=True),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(
        op.f("ix_outgoing_mails_next_attempt_at"), "outgoing_mails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "transport_tariffs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("from_country", sa.Text(), nullable=False),
        sa.Column("to_country", sa.Text(), nullable=False),
        sa.Column("base_eur", sa.Integer(), nullable=False),
        sa.Column("per_km_eur", sa.Numeric(), nullable=False),
        sa.Column("express_factor", sa.Numeric(), nullable=False),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.Column("valid_from", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transport_tariffs")),
    )
    op.create_index(
        "ix_transport_tariffs_by_route",
        "transport_tariffs",
        ["to_country", "from_country", "valid_from", "created_at"],
        unique=False,
    )
    op.create_table(
        "auction_announcements",
        sa.Column("auction_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auction_id"], ["auctions.id"], name=op.f("fk_auction_announcements_auction_id")
        ),
        sa.PrimaryKeyConstraint("auction_id", name=op.f("pk_auction_announcements")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_admin", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "de", "fr", "nl", "es", "it", "pl", name="locale", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("preferred_makes", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("preferred_countries", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("notify_new_auction", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_saved_search", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_outbid", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_closing", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("delivery_country", sa.Text(), nullable=True),
        sa.Column("delivery_postcode", sa.Text(), nullable=True),
        sa.Column("delivery_town", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_company_id"), "users", ["company_id"], unique=False)
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auction_id", sa.Uuid(), nullable=False),
        sa.Column("lot_number", sa.Integer(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("make_key", sa.Text(), nullable=False),
        sa.Column("model_key", sa.Text(), nullable=False),
        sa.Column("variant", sa.Text(), nullable=False),
        sa.Column("first_registration", sa.Date(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("mileage_guaranteed", sa.Boolean(), nullable=False),
        sa.Column(
            "fuel",
            sa.Enum(
                "petrol",
                "diesel",
                "hybrid",
                "plugin_hybrid",
                "electric",
                "lpg",
                "cng",
                name="fuel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "gearbox",
            sa.Enum("manual", "automatic", name="gearbox", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body_type", sa.Text(), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column("power_kw", sa.Integer(), nullable=False),
        sa.Column("location_country", sa.Text(), nullable=False),
        sa.Column("location_postcode", sa.Text(), nullable=False),
        sa.Column("start_price_eur", sa.Integer(), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("damage_report", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("maintenance_entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "published_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("scheduled_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lot_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "sold", "unsold", "withdrawn", name="lotstatus", native_enum=False, length=32),
            server_default="open",
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("current_bid_eur", sa.Integer(), nullable=True),
        sa.Column("bid_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("leading_company_id", sa.Uuid(), nullable=True),
        sa.Column(
            "highest_bids", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("proxy_bid", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("proxy_version", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "(current_bid_eur IS NULL) = (leading_company_id IS NULL)",
            name=op.f("ck_vehicles_bid_has_leader"),
        ),
        sa.ForeignKeyConstraint(["auction_id"], ["auctions.id"], name=op.f("fk_vehicles_auction_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
    )
    op.create_index(op.f("ix_vehicles_auction_id"), "vehicles", ["auction_id"], unique=False)
    op.create_index(
        "ix_vehicles_by_auction_and_lot_number", "vehicles", ["auction_id", "lot_number"], unique=False
    )
    op.create_index(
        "ix_vehicles_comparable_sales",
        "vehicles",
        ["make_key", "model_key", "fuel", "lot_ends_at", "first_registration", "mileage_km"],
        unique=False,
        postgresql_where=sa.text("status = 'sold'"),
    )
    op.create_index(
        "ix_vehicles_offered_by_auction_and_end",
        "vehicles",
        ["auction_id", "lot_ends_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'withdrawn'"),
    )
    op.create_index(
        "ix_vehicles_open_by_end",
        "vehicles",
        ["lot_ends_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "new_auction",
                "saved_search",
                "outbid",
                "closing_soon",
                "won",
                "lot_withdrawn",
                "purchase_updated",
                name="alerttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alerts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(
        "ix_alerts_inbox",
        "alerts",
        ["user_id", sa.literal_column("(NOT read)"), "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_alerts_not_pushed",
        "alerts",
        [sa.literal_column("(type = 'new_auction')"), "created_at"],
        unique=False,
        postgresql_where=sa.text("pushed_at IS NULL"),
    )
    op.create_index(
        "ix_alerts_one_closing_soon",
        "alerts",
        ["target_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("type = 'closing_soon'"),
    )
    op.create_table(
        "bids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("amount_eur", sa.Integer(), nullable=False),
        sa.Column("placed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "leading", "outbid", "won", "lost", "rejected", name="bidstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "invalid_credentials",
                "invalid_token",
                "company_suspended",
                "company_pending",
                "not_found",
                "method_not_allowed",
                "bid_id_conflict",
                "bid_expired",
                "auction_not_started",
                "lot_closed",
                "company_already_leading",
                "bid_limit_reached",
                "bid_below_minimum",
                "bid_above_limit",
                "transport_not_available",
                "quote_expired",
                "booking_not_allowed",
                "saved_search_limit_reached",
                "claim_not_allowed",
                "lot_not_editable",
                "invalid_transition",
                "email_already_used",
                "payload_too_large",
                "unsupported_media_type",
                "validation_failed",
                "invalid_postcode",
                "unknown_postcode",
                "rate_limited",
                "internal_error",
                "service_unavailable",
                name="errorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_automatic", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("lot_ended_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("vehicle_id"), "="),
            where=sa.text("state IN ('leading', 'won')"),
            deferrable="True",
            using="btree",
            name="ex_bids_one_leader_per_lot",
        ),
        sa.CheckConstraint(
            "(state = 'rejected') = (reject_reason IS NOT NULL)", name=op.f("ck_bids_rejection_has_reason")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_bids_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bids_user_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_bids_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bids")),
    )
    op.create_index(
        op.f("ix_bids_company_id_state"),
        "bids",
        ["company_id", "state"],
        unique=False,
        postgresql_include=["user_id", "vehicle_id"],
        postgresql_where=sa.text("state <> 'rejected'"),
    )
    op.create_index(
        "ix_bids_ended_by_company",
        "bids",
        ["company_id", sa.literal_column("COALESCE(lot_ended_at, placed_at)"), "vehicle_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('won', 'lost')"),
    )
    op.create_index(
        op.f("ix_bids_vehicle_id_amount_eur"),
        "bids",
        ["vehicle_id", "amount_eur"],
        unique=True,
        postgresql_where=sa.text("state <> 'rejected'"),
    )
    op.create_table(
        "closed_lots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auction_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lot_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_eur", sa.Integer(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("first_registration", sa.Date(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("option_key", sa.Text(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("fuel", sa.Text(), nullable=False),
        sa.Column("gearbox", sa.Text(), nullable=False),
        sa.Column("body_type", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("vat_regime", sa.Text(), nullable=False),
        sa.Column("make_key", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("model_key", sa.Text(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["vehicles.id"], name=op.f("fk_closed_lots_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closed_lots")),
    )
    op.create_index(op.f("ix_closed_lots_auction_id"), "closed_lots", ["auction_id"], unique=False)
    op.create_index(op.f("ix_closed_lots_lot_ends_at_id"), "closed_lots", ["lot_ends_at", "id"], unique=False)
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favourites_user_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_favourites_vehicle_id")),
        sa.PrimaryKeyConstraint("user_id", "vehicle_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_vehicle_id"), "favourites", ["vehicle_id"], unique=False)
    op.create_table(
        "open_lots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auction_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lot_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_eur", sa.Integer(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("first_registration", sa.Date(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("option_key", sa.Text(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("fuel", sa.Text(), nullable=False),
        sa.Column("gearbox", sa.Text(), nullable=False),
        sa.Column("body_type", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("vat_regime", sa.Text(), nullable=False),
        sa.Column("make_key", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("model_key", sa.Text(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["vehicles.id"], name=op.f("fk_open_lots_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_open_lots")),
    )
    op.create_index(op.f("ix_open_lots_auction_id"), "open_lots", ["auction_id"], unique=False)
    op.create_index(op.f("ix_open_lots_lot_ends_at_id"), "open_lots", ["lot_ends_at", "id"], unique=False)
    op.create_index(
        op.f("ix_open_lots_make_key_model_key"), "open_lots", ["make_key", "model_key"], unique=False
    )
    op.create_index(op.f("ix_open_lots_mileage_km_id"), "open_lots", ["mileage_km", "id"], unique=False)
    op.create_index(
        op.f("ix_open_lots_search_vector"),
        "open_lots",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "password_resets",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_resets")),
    )
    op.create_index(op.f("ix_password_resets_expires_at"), "password_resets", ["expires_at"], unique=False)
    op.create_index(op.f("ix_password_resets_user_id"), "password_resets", ["user_id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("price_eur", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_payment",
                "paid",
                "in_transport",
                "delivered",
                "claim_open",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            server_default="awaiting_payment",
            nullable=False,
        ),
        sa.Column("transport_order_id", sa.Uuid(), nullable=True),
        sa.Column("won_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("in_transport_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_purchases_company_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_purchases_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("vehicle_id", name=op.f("uq_purchases_vehicle_id")),
    )
    op.create_index(
        op.f("ix_purchases_company_id_won_at_id"), "purchases", ["company_id", "won_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_purchases_status_won_at_id"), "purchases", ["status", "won_at", "id"], unique=False
    )
    op.create_index(op.f("ix_purchases_won_at_id"), "purchases", ["won_at", "id"], unique=False)
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("criteria", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("alert_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "known_publication_ids", postgresql.ARRAY(sa.BigInteger()), server_default="{}", nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("last_run_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("last_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_searches")),
    )
    op.create_index(
        op.f("ix_saved_searches_user_id_created_at_id"),
        "saved_searches",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "transport_quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("dest_country", sa.Text(), nullable=False),
        sa.Column("dest_postcode", sa.Text(), nullable=False),
        sa.Column("dest_town", sa.Text(), nullable=True),
        sa.Column("distance_km", sa.Integer(), nullable=False),
        sa.Column("has_ferry", sa.Boolean(), nullable=False),
        sa.Column(
            "service",
            sa.Enum("standard", "express", name="transportservice", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price_eur", sa.Integer(), nullable=False),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.Column("tariff_version", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_transport_quotes_user_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_transport_quotes_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transport_quotes")),
    )
    op.create_index(op.f("ix_transport_quotes_vehicle_id"), "transport_quotes", ["vehicle_id"], unique=False)
    op.create_table(
        "unmatched_lots",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("publication_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_unmatched_lots_vehicle_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("vehicle_id", name=op.f("pk_unmatched_lots")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("renewed_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "damage",
                "mileage",
                "missing_item",
                "documents",
                "other",
                name="claimcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "in_review",
                "resolved",
                "rejected",
                name="claimstatus",
                native_enum=False,
                length=32,
            ),
            server_default="submitted",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["purchase_id"], ["purchases.id"], name=op.f("fk_claims_purchase_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_claims_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claims")),
    )
    op.create_index(op.f("ix_claims_created_at_id"), "claims", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_claims_purchase_id"), "claims", ["purchase_id"], unique=False)
    op.create_index(
        "uq_claims_open_by_purchase",
        "claims",
        ["purchase_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('submitted', 'in_review')"),
    )
    op.create_table(
        "device_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_device_tokens_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_device_tokens")),
    )
    op.create_index(op.f("ix_device_tokens_token"), "device_tokens", ["token"], unique=False)
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "pending_matches",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("saved_search_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["saved_search_id"],
            ["saved_searches.id"],
            name=op.f("fk_pending_matches_saved_search_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_matches")),
    )
    op.create_index(
        op.f("ix_pending_matches_saved_search_id"), "pending_matches", ["saved_search_id"], unique=False
    )
    op.create_table(
        "transport_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("booked_by_user_id", sa.Uuid(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("booked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booked_by_user_id"], ["users.id"], name=op.f("fk_transport_orders_booked_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_transport_orders_purchase_id")
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["transport_quotes.id"], name=op.f("fk_transport_orders_quote_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transport_orders")),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_transport_orders_purchase_id")),
    )
    op.create_index(
        op.f("ix_transport_orders_booked_at_id"), "transport_orders", ["booked_at", "id"], unique=False
    )
    op.create_index(op.f("ix_transport_orders_quote_id"), "transport_orders", ["quote_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_transport_orders_quote_id"), table_name="transport_orders")
    op.drop_index(op.f("ix_transport_orders_booked_at_id"), table_name="transport_orders")
    op.drop_table("transport_orders")
    op.drop_index(op.f("ix_pending_matches_saved_search_id"), table_name="pending_matches")
    op.drop_table("pending_matches")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_token"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(
        "uq_claims_open_by_purchase",
        table_name="claims",
        postgresql_where=sa.text("status IN ('submitted', 'in_review')"),
    )
    op.drop_index(op.f("ix_claims_purchase_id"), table_name="claims")
    op.drop_index(op.f("ix_claims_created_at_id"), table_name="claims")
    op.drop_table("claims")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("unmatched_lots")
    op.drop_index(op.f("ix_transport_quotes_vehicle_id"), table_name="transport_quotes")
    op.drop_table("transport_quotes")
    op.drop_index(op.f("ix_saved_searches_user_id_created_at_id"), table_name="saved_searches")
    op.drop_table("saved_searches")
    op.drop_index(op.f("ix_purchases_won_at_id"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_status_won_at_id"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_company_id_won_at_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_password_resets_user_id"), table_name="password_resets")
    op.drop_index(op.f("ix_password_resets_expires_at"), table_name="password_resets")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_open_lots_search_vector"), table_name="open_lots", postgresql_using="gin")
    op.drop_index(op.f("ix_open_lots_mileage_km_id"), table_name="open_lots")
    op.drop_index(op.f("ix_open_lots_make_key_model_key"), table_name="open_lots")
    op.drop_index(op.f("ix_open_lots_lot_ends_at_id"), table_name="open_lots")
    op.drop_index(op.f("ix_open_lots_auction_id"), table_name="open_lots")
    op.drop_table("open_lots")
    op.drop_index(op.f("ix_favourites_vehicle_id"), table_name="favourites")
    op.drop_table("favourites")
    op.drop_index(op.f("ix_closed_lots_lot_ends_at_id"), table_name="closed_lots")
    op.drop_index(op.f("ix_closed_lots_auction_id"), table_name="closed_lots")
    op.drop_table("closed_lots")
    op.drop_index(
        op.f("ix_bids_vehicle_id_amount_eur"),
        table_name="bids",
        postgresql_where=sa.text("state <> 'rejected'"),
    )
    op.drop_index(
        "ix_bids_ended_by_company", table_name="bids", postgresql_where=sa.text("state IN ('won', 'lost')")
    )
    op.drop_index(
        op.f("ix_bids_company_id_state"),
        table_name="bids",
        postgresql_include=["user_id", "vehicle_id"],
        postgresql_where=sa.text("state <> 'rejected'"),
    )
    op.drop_table("bids")
    op.drop_index(
        "ix_alerts_one_closing_soon", table_name="alerts", postgresql_where=sa.text("type = 'closing_soon'")
    )
    op.drop_index("ix_alerts_not_pushed", table_name="alerts", postgresql_where=sa.text("pushed_at IS NULL"))
    op.drop_index("ix_alerts_inbox", table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(
        "ix_vehicles_open_by_end", table_name="vehicles", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(
        "ix_vehicles_offered_by_auction_and_end",
        table_name="vehicles",
        postgresql_where=sa.text("status <> 'withdrawn'"),
    )
    op.drop_index(
        "ix_vehicles_comparable_sales", table_name="vehicles", postgresql_where=sa.text("status = 'sold'")
    )
    op.drop_index("ix_vehicles_by_auction_and_lot_number", table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_auction_id"), table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_index(op.f("ix_users_company_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("auction_announcements")
    op.drop_index("ix_transport_tariffs_by_route", table_name="transport_tariffs")
    op.drop_table("transport_tariffs")
    op.drop_index(op.f("ix_outgoing_mails_next_attempt_at"), table_name="outgoing_mails")
    op.drop_table("outgoing_mails")
    op.drop_table("companies")
    op.drop_index(op.f("ix_auctions_ends_at"), table_name="auctions")
    op.drop_table("auctions")
