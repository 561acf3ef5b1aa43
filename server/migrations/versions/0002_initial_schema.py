"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "courts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "surface",
            sa.Enum("sand", "indoor", "grass", name="surface", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("court_count", sa.Integer(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("hours", postgresql.JSONB(), nullable=True),
        sa.Column("hours_note", sa.Text(), nullable=True),
        sa.Column("amenities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_reservable", sa.Boolean(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=True),
        sa.Column("price_per_slot_cents", sa.Integer(), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courts")),
    )
    op.create_index(op.f("ix_courts_name_id"), "courts", ["name", "id"], unique=False)
    op.create_table(
        "daily_event_counts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("event_name", sa.Text(), nullable=False),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", "event_name", name=op.f("pk_daily_event_counts")),
    )
    op.create_table(
        "removed_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_method_id", sa.Text(), nullable=False),
        sa.Column("process_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_removed_cards")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("client_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("link_token_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_redeemed", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_challenges")),
        sa.UniqueConstraint("link_token_hash", name=op.f("uq_sign_in_challenges_link_token_hash")),
    )
    op.create_index(
        op.f("ix_sign_in_challenges_client_hash"), "sign_in_challenges", ["client_hash"], unique=False
    )
    op.create_index(op.f("ix_sign_in_challenges_email"), "sign_in_challenges", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=True),
        sa.Column("home_city_id", sa.Integer(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("username", name=op.f("uq_users_username")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_id", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["coach_id"], ["users.id"], name=op.f("fk_chat_threads_coach_id")),
        sa.ForeignKeyConstraint(["player_id"], ["users.id"], name=op.f("fk_chat_threads_player_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
    )
    op.create_index(
        op.f("ix_chat_threads_coach_id_player_id"), "chat_threads", ["coach_id", "player_id"], unique=True
    )
    op.create_index(op.f("ix_chat_threads_player_id"), "chat_threads", ["player_id"], unique=False)
    op.create_table(
        "coaches",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_certified", sa.Boolean(), nullable=False),
        sa.Column("certification", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("specialities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("surfaces", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("location_name", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("price_per_hour_cents", sa.Integer(), nullable=False),
        sa.Column(
            "payment_mode",
            sa.Enum("in_app", "in_person", name="paymentmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("offers_trial", sa.Boolean(), nullable=False),
        sa.Column("availability", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_coaches_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_coaches")),
    )
    op.create_table(
        "court_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("court_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["court_id"], ["courts.id"], name=op.f("fk_court_blocks_court_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_court_blocks")),
    )
    op.create_index(
        op.f("ix_court_blocks_court_id_end_at_id"), "court_blocks", ["court_id", "end_at", "id"], unique=False
    )
    op.create_table(
        "court_bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("court_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "confirmed",
                "cancelled",
                "refunded",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_cause",
            sa.Enum(
                "user", "admin", "payment_overdue", name="cancellationcause", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("court_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("status IN ('pending', 'confirmed')"),
            using="gist",
            name="ex_court_bookings_overlap",
        ),
        sa.ForeignKeyConstraint(["court_id"], ["courts.id"], name=op.f("fk_court_bookings_court_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_court_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_court_bookings")),
    )
    op.create_index(
        op.f("ix_court_bookings_court_id_end_at_id"),
        "court_bookings",
        ["court_id", "end_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_court_bookings_payment_due_at"),
        "court_bookings",
        ["payment_due_at"],
        unique=False,
        postgresql_where=sa.text("payment_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_court_bookings_user_id_start_at"), "court_bookings", ["user_id", "start_at"], unique=False
    )
    op.create_table(
        "court_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("court_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "applied", "dismissed", name="correctionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["court_id"], ["courts.id"], name=op.f("fk_court_corrections_court_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_court_corrections_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_court_corrections")),
    )
    op.create_index(
        op.f("ix_court_corrections_created_at_id"),
        "court_corrections",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_court_corrections_user_id"), "court_corrections", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("pickup", "tournament", "league", name="eventtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "open",
                "full",
                "in_progress",
                "completed",
                "cancelled",
                name="eventstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "division",
            sa.Enum(
                "Open", "AA", "A", "BB", "B", "C", "Novice", name="division", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "skill_level",
            sa.Enum("beginner", "intermediate", "advanced", name="skilllevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum("men", "women", "coed", "any", name="eventcategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "surface",
            sa.Enum("sand", "indoor", "grass", name="surface", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("court_id", sa.Uuid(), nullable=True),
        sa.Column("venue_text", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("court_count", sa.Integer(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recurrence", postgresql.JSONB(), nullable=True),
        sa.Column(
            "format",
            sa.Enum(
                "single_elimination",
                "double_elimination",
                "pool_play",
                "round_robin",
                name="eventformat",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("draw_options", postgresql.JSONB(), nullable=False),
        sa.Column("draw_published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("team_size", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("reserved_count", sa.Integer(), nullable=False),
        sa.Column("waitlist_count", sa.Integer(), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column(
            "payment_mode",
            sa.Enum("in_app", "in_person", name="paymentmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rescheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["court_id"], ["courts.id"], name=op.f("fk_events_court_id")),
        sa.ForeignKeyConstraint(["organizer_id"], ["users.id"], name=op.f("fk_events_organizer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_completes_at"), "events", ["completes_at"], unique=False)
    op.create_index(op.f("ix_events_court_id"), "events", ["court_id"], unique=False)
    op.create_index(
        "ix_events_location",
        "events",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status IN ('open', 'full', 'in_progress')"),
    )
    op.create_index(
        op.f("ix_events_organizer_id_start_at"), "events", ["organizer_id", "start_at"], unique=False
    )
    op.create_index(
        op.f("ix_events_start_at"),
        "events",
        ["start_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'full')"),
    )
    op.create_table(
        "muted_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "match_schedule",
                "booking_confirmation",
                "tournament_update",
                "court_availability",
                "message",
                "team",
                "account",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_categories_user_id")),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_muted_categories")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "match_schedule",
                "booking_confirmation",
                "tournament_update",
                "court_availability",
                "message",
                "team",
                "account",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_actor_id"),
        "notifications",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("event", "court", "coaching", name="paymentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("processor_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("payment_method_id", sa.Text(), nullable=False),
        sa.Column("is_off_session", sa.Boolean(), nullable=False),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "card_declined",
                "authentication_required",
                "invalid_payment_method",
                name="declinereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("card_last_digits", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("item_label", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("payee_id", sa.Uuid(), nullable=True),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("process_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["payee_id"], ["users.id"], name=op.f("fk_payments_payee_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        "ix_payments_awaiting_payout",
        "payments",
        ["payee_id"],
        unique=False,
        postgresql_where=sa.text("payee_id IS NOT NULL AND released_at IS NULL AND paid_out_at IS NULL"),
    )
    op.create_index(
        op.f("ix_payments_payee_id_source_id"), "payments", ["payee_id", "source_id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_process_at"),
        "payments",
        ["process_at"],
        unique=False,
        postgresql_where=sa.text("process_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payments_purchase_id"),
        "payments",
        ["purchase_id"],
        unique=True,
        postgresql_where=sa.text("released_at IS NULL"),
    )
    op.create_index(op.f("ix_payments_source_id"), "payments", ["source_id"], unique=False)
    op.create_index(
        op.f("ix_payments_user_id_paid_at_id"), "payments", ["user_id", "paid_at", "id"], unique=False
    )
    op.create_table(
        "payout_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("processor_ref", sa.Text(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payout_accounts_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_payout_accounts")),
    )
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payee_id", sa.Uuid(), nullable=False),
        sa.Column("payee_ref", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("deduction_cents", sa.BigInteger(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", name="payoutstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("processor_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("process_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["payee_id"], ["users.id"], name=op.f("fk_payouts_payee_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint("source_id", name=op.f("uq_payouts_source_id")),
    )
    op.create_index(op.f("ix_payouts_payee_id"), "payouts", ["payee_id"], unique=False)
    op.create_index(
        op.f("ix_payouts_process_at"),
        "payouts",
        ["process_at"],
        unique=False,
        postgresql_where=sa.text("process_at IS NOT NULL"),
    )
    op.create_table(
        "provider_identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="providername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_provider_identities_user_id")),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_provider_identities")),
    )
    op.create_index(op.f("ix_provider_identities_user_id"), "provider_identities", ["user_id"], unique=False)
    op.create_table(
        "rating_history",
        sa.Column(
            "division",
            sa.Enum(
                "Open", "AA", "A", "BB", "B", "C", "Novice", name="division", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("rating_before", sa.Integer(), nullable=False),
        sa.Column("rating_after", sa.Integer(), nullable=False),
        sa.Column("match_count_before", sa.Integer(), nullable=False),
        sa.Column("played_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_rating_history_user_id")),
        sa.PrimaryKeyConstraint("division", "sequence", "user_id", name=op.f("pk_rating_history")),
    )
    op.create_index(op.f("ix_rating_history_match_id"), "rating_history", ["match_id"], unique=False)
    op.create_index(
        op.f("ix_rating_history_user_id_division_sequence"),
        "rating_history",
        ["user_id", "division", "sequence"],
        unique=False,
    )
    op.create_table(
        "ratings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "division",
            sa.Enum(
                "Open", "AA", "A", "BB", "B", "C", "Novice", name="division", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ratings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "division", name=op.f("pk_ratings")),
    )
    op.create_index(
        "ix_ratings_leaderboard",
        "ratings",
        ["division", "value", "user_id"],
        unique=False,
        postgresql_where=sa.text("match_count >= 5"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("message_bodies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "dismissed", "suspended", name="reportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("decision_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["reported_id"], ["users.id"], name=op.f("fk_reports_reported_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_reporter_id_reported_id"),
        "reports",
        ["reporter_id", "reported_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "role_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("player", "organizer", "coach", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "approved", "rejected", name="rolerequeststatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("decision_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_role_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_role_requests")),
    )
    op.create_index(
        op.f("ix_role_requests_created_at_id"),
        "role_requests",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_role_requests_user_id_role"), "role_requests", ["user_id", "role"], unique=True)
    op.create_table(
        "saved_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("payment_method_id", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("last_digits", sa.Text(), nullable=False),
        sa.Column("expiry_month", sa.Integer(), nullable=False),
        sa.Column("expiry_year", sa.Integer(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_cards_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_cards")),
    )
    op.create_index(
        op.f("ix_saved_cards_user_id_fingerprint"), "saved_cards", ["user_id", "fingerprint"], unique=True
    )
    op.create_table(
        "slot_alerts",
        sa.Column("court_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["court_id"], ["courts.id"], name=op.f("fk_slot_alerts_court_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_slot_alerts_user_id")),
        sa.PrimaryKeyConstraint("court_id", "start_at", "user_id", name=op.f("pk_slot_alerts")),
    )
    op.create_index(op.f("ix_slot_alerts_start_at"), "slot_alerts", ["start_at"], unique=False)
    op.create_index(op.f("ix_slot_alerts_user_id"), "slot_alerts", ["user_id"], unique=False)
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("share_code", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("disbanded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_teams_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("share_code", name=op.f("uq_teams_share_code")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "announcements",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_announcements_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(op.f("ix_announcements_event_id"), "announcements", ["event_id"], unique=False)
    op.create_table(
        "coach_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "requested",
                "confirmed",
                "completed",
                "cancelled",
                name="coachsessionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("location_name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "payment_mode",
            sa.Enum("in_app", "in_person", name="paymentmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "payment_status",
            sa.Enum(
                "not_charged",
                "unpaid",
                "paid",
                "refunded",
                name="sessionpaymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("response_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_cause",
            sa.Enum(
                "player",
                "coach",
                "declined",
                "unanswered",
                "payment_overdue",
                name="sessioncancellationcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        postgresql.ExcludeConstraint(
            (sa.column("coach_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("status IN ('pending_payment', 'requested', 'confirmed')"),
            using="gist",
            name="ex_coach_sessions_overlap",
        ),
        sa.ForeignKeyConstraint(["coach_id"], ["coaches.user_id"], name=op.f("fk_coach_sessions_coach_id")),
        sa.ForeignKeyConstraint(["player_id"], ["users.id"], name=op.f("fk_coach_sessions_player_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coach_sessions")),
    )
    op.create_index(
        op.f("ix_coach_sessions_coach_id_start_at_id"),
        "coach_sessions",
        ["coach_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_coach_sessions_one_trial",
        "coach_sessions",
        ["coach_id", "player_id"],
        unique=True,
        postgresql_where=sa.text("is_trial AND status <> 'cancelled'"),
    )
    op.create_index(
        op.f("ix_coach_sessions_player_id_start_at_id"),
        "coach_sessions",
        ["player_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_coach_sessions_status_end_at"), "coach_sessions", ["status", "end_at"], unique=False
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_device_tokens_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"], unique=False)
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "draws",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("settings", postgresql.JSONB(), nullable=False),
        sa.Column("layout", postgresql.JSONB(), nullable=False),
        sa.Column("date_starts", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_draws_event_id")),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_draws")),
    )
    op.create_index(op.f("ix_draws_refresh_at"), "draws", ["refresh_at"], unique=False)
    op.create_table(
        "event_follows",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_follows_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_event_follows_user_id")),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_follows")),
    )
    op.create_index(op.f("ix_event_follows_user_id"), "event_follows", ["user_id"], unique=False)
    op.create_table(
        "free_agents",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_free_agents_event_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_free_agents_user_id")),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_free_agents")),
    )
    op.create_index(op.f("ix_free_agents_user_id"), "free_agents", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_sender_id_client_id"), "messages", ["sender_id", "client_id"], unique=True
    )
    op.create_index(op.f("ix_messages_thread_id_id"), "messages", ["thread_id", "id"], unique=False)
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["thread_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "recorded_results",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "division",
            sa.Enum(
                "Open", "AA", "A", "BB", "B", "C", "Novice", name="division", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("winner_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("loser_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("played_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_recorded_results_event_id")),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_recorded_results")),
    )
    op.create_index(
        op.f("ix_recorded_results_division_sequence"),
        "recorded_results",
        ["division", "sequence"],
        unique=False,
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "confirmed",
                "waitlisted",
                "refunded",
                "cancelled",
                name="registrationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column(
            "payment_mode",
            sa.Enum("in_app", "in_person", name="paymentmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payment_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_offer", sa.Boolean(), nullable=False),
        sa.Column("allows_auto_charge", sa.Boolean(), nullable=False),
        sa.Column("is_promotion_paused", sa.Boolean(), nullable=False),
        sa.Column("paid_in_person_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("seed", sa.Integer(), nullable=True),
        sa.Column("final_rank", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_registrations_event_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_registrations_team_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_registrations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
    )
    op.create_index(
        op.f("ix_registrations_event_id_status_sequence"),
        "registrations",
        ["event_id", "status", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_registrations_event_id_team_id"),
        "registrations",
        ["event_id", "team_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending_payment', 'confirmed', 'waitlisted')"),
    )
    op.create_index(
        op.f("ix_registrations_payment_due_at"), "registrations", ["payment_due_at"], unique=False
    )
    op.create_index(op.f("ix_registrations_team_id"), "registrations", ["team_id"], unique=False)
    op.create_index(op.f("ix_registrations_user_id"), "registrations", ["user_id"], unique=False)
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "team_members",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("invited", "confirmed", name="memberstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_captain", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_team_members_team_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_team_members_user_id")),
        sa.PrimaryKeyConstraint("team_id", "user_id", name=op.f("pk_team_members")),
    )
    op.create_index(op.f("ix_team_members_user_id"), "team_members", ["user_id"], unique=False)
    op.create_table(
        "lineup_members",
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_lineup_members_event_id")),
        sa.ForeignKeyConstraint(
            ["registration_id"], ["registrations.id"], name=op.f("fk_lineup_members_registration_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_lineup_members_user_id")),
        sa.PrimaryKeyConstraint("registration_id", "user_id", name=op.f("pk_lineup_members")),
    )
    op.create_index(
        op.f("ix_lineup_members_event_id_user_id"),
        "lineup_members",
        ["event_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )
    op.create_index(op.f("ix_lineup_members_user_id"), "lineup_members", ["user_id"], unique=False)
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("last_write_id", sa.Text(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum("pool", "gold", "silver", "pickup", name="stage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "section",
            sa.Enum(
                "winners", "losers", "finals", "third_place", name="section", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("pool_index", sa.Integer(), nullable=True),
        sa.Column("date_index", sa.Integer(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column("slot_index", sa.Integer(), nullable=False),
        sa.Column("round_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_bracket_reset", sa.Boolean(), nullable=False),
        sa.Column("registration_a_id", sa.Uuid(), nullable=True),
        sa.Column("seed_a", sa.Integer(), nullable=True),
        sa.Column("placeholder_a", sa.Text(), nullable=True),
        sa.Column("source_match_a_id", sa.Uuid(), nullable=True),
        sa.Column("player_ids_a", postgresql.ARRAY(sa.Uuid(), as_tuple=True), nullable=True),
        sa.Column("pickup_entry_ids_a", postgresql.ARRAY(sa.Uuid(), as_tuple=True), nullable=False),
        sa.Column("registration_b_id", sa.Uuid(), nullable=True),
        sa.Column("seed_b", sa.Integer(), nullable=True),
        sa.Column("placeholder_b", sa.Text(), nullable=True),
        sa.Column("source_match_b_id", sa.Uuid(), nullable=True),
        sa.Column("player_ids_b", postgresql.ARRAY(sa.Uuid(), as_tuple=True), nullable=True),
        sa.Column("pickup_entry_ids_b", postgresql.ARRAY(sa.Uuid(), as_tuple=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled", "live", "final", "bye", "void", name="matchstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("scoring", postgresql.JSONB(), nullable=False),
        sa.Column("set_points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("rallies", sa.Text(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "played", "retired", "forfeit", "double_forfeit", name="outcome", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("winner_side", sa.Enum("a", "b", name="side", native_enum=False, length=32), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finalized_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("court_number", sa.Integer(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("planned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("earliest_start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("referee_registration_id", sa.Uuid(), nullable=True),
        sa.Column("referee_placeholder", sa.Text(), nullable=True),
        sa.Column("notified_ids", postgresql.ARRAY(sa.Uuid(), as_tuple=True), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_matches_event_id")),
        sa.ForeignKeyConstraint(
            ["referee_registration_id"], ["registrations.id"], name=op.f("fk_matches_referee_registration_id")
        ),
        sa.ForeignKeyConstraint(
            ["registration_a_id"], ["registrations.id"], name=op.f("fk_matches_registration_a_id")
        ),
        sa.ForeignKeyConstraint(
            ["registration_b_id"], ["registrations.id"], name=op.f("fk_matches_registration_b_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
    )
    op.create_index(op.f("ix_matches_event_id"), "matches", ["event_id"], unique=False)
    op.create_index(
        "ix_matches_named_players",
        "matches",
        ["player_ids_a", "player_ids_b"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text(
            "finalized_at IS NULL AND (player_ids_a IS NOT NULL OR player_ids_b IS NOT NULL)"
        ),
    )
    op.create_table(
        "progress_notes",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("skills", postgresql.JSONB(), nullable=False),
        sa.Column("written_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["coach_sessions.id"], name=op.f("fk_progress_notes_session_id")
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_progress_notes")),
    )
    op.create_table(
        "match_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_match_changes_actor_id")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_changes_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["registration_id"], ["registrations.id"], name=op.f("fk_match_changes_registration_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match_changes")),
    )
    op.create_index(op.f("ix_match_changes_match_id"), "match_changes", ["match_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_match_changes_match_id"), table_name="match_changes")
    op.drop_table("match_changes")
    op.drop_table("progress_notes")
    op.drop_index(
        "ix_matches_named_players",
        table_name="matches",
        postgresql_using="gin",
        postgresql_where=sa.text(
            "finalized_at IS NULL AND (player_ids_a IS NOT NULL OR player_ids_b IS NOT NULL)"
        ),
    )
    op.drop_index(op.f("ix_matches_event_id"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_lineup_members_user_id"), table_name="lineup_members")
    op.drop_index(
        op.f("ix_lineup_members_event_id_user_id"),
        table_name="lineup_members",
        postgresql_where=sa.text("is_active"),
    )
    op.drop_table("lineup_members")
    op.drop_index(op.f("ix_team_members_user_id"), table_name="team_members")
    op.drop_table("team_members")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_registrations_user_id"), table_name="registrations")
    op.drop_index(op.f("ix_registrations_team_id"), table_name="registrations")
    op.drop_index(op.f("ix_registrations_payment_due_at"), table_name="registrations")
    op.drop_index(
        op.f("ix_registrations_event_id_team_id"),
        table_name="registrations",
        postgresql_where=sa.text("status IN ('pending_payment', 'confirmed', 'waitlisted')"),
    )
    op.drop_index(op.f("ix_registrations_event_id_status_sequence"), table_name="registrations")
    op.drop_table("registrations")
    op.drop_index(op.f("ix_recorded_results_division_sequence"), table_name="recorded_results")
    op.drop_table("recorded_results")
    op.drop_index("ix_messages_unread", table_name="messages", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(op.f("ix_messages_thread_id_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_sender_id_client_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_free_agents_user_id"), table_name="free_agents")
    op.drop_table("free_agents")
    op.drop_index(op.f("ix_event_follows_user_id"), table_name="event_follows")
    op.drop_table("event_follows")
    op.drop_index(op.f("ix_draws_refresh_at"), table_name="draws")
    op.drop_table("draws")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_coach_sessions_status_end_at"), table_name="coach_sessions")
    op.drop_index(op.f("ix_coach_sessions_player_id_start_at_id"), table_name="coach_sessions")
    op.drop_index(
        "ix_coach_sessions_one_trial",
        table_name="coach_sessions",
        postgresql_where=sa.text("is_trial AND status <> 'cancelled'"),
    )
    op.drop_index(op.f("ix_coach_sessions_coach_id_start_at_id"), table_name="coach_sessions")
    op.drop_table("coach_sessions")
    op.drop_index(op.f("ix_announcements_event_id"), table_name="announcements")
    op.drop_table("announcements")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("teams")
    op.drop_index(op.f("ix_slot_alerts_user_id"), table_name="slot_alerts")
    op.drop_index(op.f("ix_slot_alerts_start_at"), table_name="slot_alerts")
    op.drop_table("slot_alerts")
    op.drop_index(op.f("ix_saved_cards_user_id_fingerprint"), table_name="saved_cards")
    op.drop_table("saved_cards")
    op.drop_index(op.f("ix_role_requests_user_id_role"), table_name="role_requests")
    op.drop_index(
        op.f("ix_role_requests_created_at_id"),
        table_name="role_requests",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("role_requests")
    op.drop_index(
        op.f("ix_reports_reporter_id_reported_id"),
        table_name="reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_table("reports")
    op.drop_index(
        "ix_ratings_leaderboard", table_name="ratings", postgresql_where=sa.text("match_count >= 5")
    )
    op.drop_table("ratings")
    op.drop_index(op.f("ix_rating_history_user_id_division_sequence"), table_name="rating_history")
    op.drop_index(op.f("ix_rating_history_match_id"), table_name="rating_history")
    op.drop_table("rating_history")
    op.drop_index(op.f("ix_provider_identities_user_id"), table_name="provider_identities")
    op.drop_table("provider_identities")
    op.drop_index(
        op.f("ix_payouts_process_at"),
        table_name="payouts",
        postgresql_where=sa.text("process_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_payouts_payee_id"), table_name="payouts")
    op.drop_table("payouts")
    op.drop_table("payout_accounts")
    op.drop_index(op.f("ix_payments_user_id_paid_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_source_id"), table_name="payments")
    op.drop_index(
        op.f("ix_payments_purchase_id"),
        table_name="payments",
        postgresql_where=sa.text("released_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_payments_process_at"),
        table_name="payments",
        postgresql_where=sa.text("process_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_payments_payee_id_source_id"), table_name="payments")
    op.drop_index(
        "ix_payments_awaiting_payout",
        table_name="payments",
        postgresql_where=sa.text("payee_id IS NOT NULL AND released_at IS NULL AND paid_out_at IS NULL"),
    )
    op.drop_table("payments")
    op.drop_index(op.f("ix_notifications_user_id_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(
        op.f("ix_notifications_email_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_actor_id"),
        table_name="notifications",
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_table("muted_categories")
    op.drop_index(
        op.f("ix_events_start_at"),
        table_name="events",
        postgresql_where=sa.text("status IN ('open', 'full')"),
    )
    op.drop_index(op.f("ix_events_organizer_id_start_at"), table_name="events")
    op.drop_index(
        "ix_events_location",
        table_name="events",
        postgresql_using="gist",
        postgresql_where=sa.text("status IN ('open', 'full', 'in_progress')"),
    )
    op.drop_index(op.f("ix_events_court_id"), table_name="events")
    op.drop_index(op.f("ix_events_completes_at"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_court_corrections_user_id"), table_name="court_corrections")
    op.drop_index(
        op.f("ix_court_corrections_created_at_id"),
        table_name="court_corrections",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("court_corrections")
    op.drop_index(op.f("ix_court_bookings_user_id_start_at"), table_name="court_bookings")
    op.drop_index(
        op.f("ix_court_bookings_payment_due_at"),
        table_name="court_bookings",
        postgresql_where=sa.text("payment_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_court_bookings_court_id_end_at_id"), table_name="court_bookings")
    op.drop_table("court_bookings")
    op.drop_index(op.f("ix_court_blocks_court_id_end_at_id"), table_name="court_blocks")
    op.drop_table("court_blocks")
    op.drop_table("coaches")
    op.drop_index(op.f("ix_chat_threads_player_id"), table_name="chat_threads")
    op.drop_index(op.f("ix_chat_threads_coach_id_player_id"), table_name="chat_threads")
    op.drop_table("chat_threads")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_challenges_email"), table_name="sign_in_challenges")
    op.drop_index(op.f("ix_sign_in_challenges_client_hash"), table_name="sign_in_challenges")
    op.drop_table("sign_in_challenges")
    op.drop_table("removed_cards")
    op.drop_table("daily_event_counts")
    op.drop_index(op.f("ix_courts_name_id"), table_name="courts")
    op.drop_table("courts")
