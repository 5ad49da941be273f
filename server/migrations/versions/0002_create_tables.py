"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("artist", "client", name="accountkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("email", name=op.f("uq_account_email")),
    )
    op.create_index(
        "ix_account_email_search",
        "account",
        [sa.literal_column("fold_text(email)").label("folded_text")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_text": "gin_trgm_ops"},
        postgresql_where=sa.text("kind = 'artist'"),
    )
    op.create_table(
        "device_registration",
        sa.Column("push_player_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.String(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("push_player_id", name=op.f("pk_device_registration")),
    )
    op.create_index(
        op.f("ix_device_registration_user_id"), "device_registration", ["user_id"], unique=False
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "application_approved",
                "application_rejected",
                "account_suspended",
                "account_reinstated",
                "booking_requested",
                "booking_confirmed",
                "booking_declined",
                "booking_expired",
                "booking_cancelled",
                "reminder_24_hours",
                "reminder_15_minutes",
                "call_started",
                "message_received",
                "ticket_answered",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(
        op.f("ix_notification_mail_due_at"),
        "notification",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notification_recipient_id_created_at_id"),
        "notification",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_subject_id"), "notification", ["subject_id"], unique=False
    )
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["recipient_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        "uq_notification_reminder",
        "notification",
        ["subject_id", "kind", "recipient_id"],
        unique=True,
        postgresql_where=sa.text("kind IN ('reminder_24_hours', 'reminder_15_minutes')"),
    )
    op.create_table(
        "artist",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("artist", "director", name="artistrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "applicant",
                "approved",
                "rejected",
                "suspended",
                name="artiststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("listed", sa.Boolean(), nullable=False),
        sa.Column("is_accepting_bookings", sa.Boolean(), nullable=False),
        sa.Column("suspension_reason", sa.String(), nullable=True),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("bio", sa.String(), nullable=False),
        sa.Column("specialties", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD", "EUR", "GBP", "CAD", "AUD", name="currency", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("session_minutes", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("avatar_path", sa.String(), nullable=True),
        sa.Column("buffer_minutes", sa.Integer(), nullable=False),
        sa.Column("min_notice_hours", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_subject"],
            ["account.id"],
            name=op.f("fk_artist_auth_subject"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_artist")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_artist_auth_subject")),
    )
    op.create_index(op.f("ix_artist_created_at_id"), "artist", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_artist_name_search",
        "artist",
        [sa.literal_column("fold_text(display_name)").label("folded_text")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_text": "gin_trgm_ops"},
        postgresql_where=None,
    )
    op.create_index(
        "ix_artist_pro_name",
        "artist",
        [sa.literal_column("lower(display_name)"), "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('approved', 'suspended')"),
    )
    op.create_index(
        "ix_artist_status_name",
        "artist",
        ["status", sa.literal_column("lower(display_name)"), "id"],
        unique=False,
    )
    op.create_table(
        "client",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Uuid(), nullable=True),
        sa.Column("first_name", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_subject"],
            ["account.id"],
            name=op.f("fk_client_auth_subject"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_client_auth_subject")),
    )
    op.create_table(
        "password_reset",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("code_hash", sa.String(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("failure_window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_password_reset_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_password_reset")),
    )
    op.create_index(
        op.f("ix_password_reset_mail_due_at"),
        "password_reset",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_table(
        "refresh_token",
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_refresh_token_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_token")),
    )
    op.create_index(
        op.f("ix_refresh_token_account_id"), "refresh_token", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_refresh_token_expires_at"), "refresh_token", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_refresh_token_family_id"), "refresh_token", ["family_id"], unique=False
    )
    op.create_table(
        "application",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "in_review",
                "approved",
                "rejected",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("social_handles", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reject_reason", sa.String(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artist.id"], name=op.f("fk_application_artist_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["artist.id"], name=op.f("fk_application_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_application")),
    )
    op.create_index(
        op.f("ix_application_artist_id_submitted_at"),
        "application",
        ["artist_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_application_status_submitted_at_id"),
        "application",
        ["status", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_application_open",
        "application",
        ["artist_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('submitted', 'in_review')"),
    )
    op.create_table(
        "availability",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_minute", sa.Integer(), nullable=False),
        sa.Column("end_minute", sa.Integer(), nullable=False),
        sa.Column("exception_date", sa.Date(), nullable=True),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artist.id"], name=op.f("fk_availability_artist_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability")),
    )
    op.create_index(op.f("ix_availability_artist_id"), "availability", ["artist_id"], unique=False)
    op.create_table(
        "booking",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "confirmed",
                "declined",
                "expired",
                "cancelled_artist",
                "cancelled_client",
                "in_progress",
                "completed",
                "incomplete",
                "no_show",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("goal_note", sa.String(), nullable=False),
        sa.Column("client_products", sa.String(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD", "EUR", "GBP", "CAD", "AUD", name="currency", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("room_name", sa.String(), nullable=True),
        sa.Column("room_closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancel_reason", sa.String(), nullable=True),
        sa.Column(
            "no_show_party",
            sa.Enum("artist", "client", "both", name="noshowparty", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("artist_unread_count", sa.Integer(), nullable=False),
        sa.Column("client_unread_count", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("artist_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("status IN ('confirmed', 'in_progress', 'completed')"),
            using="gist",
            name="ex_booking_overlap",
        ),
        sa.ForeignKeyConstraint(["artist_id"], ["artist.id"], name=op.f("fk_booking_artist_id")),
        sa.ForeignKeyConstraint(["client_id"], ["client.id"], name=op.f("fk_booking_client_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking")),
        sa.UniqueConstraint(
            "client_id", "idempotency_key", name=op.f("uq_booking_client_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_booking_artist_id_client_id_start_at"),
        "booking",
        ["artist_id", "client_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booking_artist_id_start_at_id"),
        "booking",
        ["artist_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booking_artist_id_status_start_at"),
        "booking",
        ["artist_id", "status", "start_at"],
        unique=False,
    )
    op.create_index(
        "ix_booking_artist_unread",
        "booking",
        ["artist_id", "start_at"],
        unique=False,
        postgresql_where=sa.text("artist_unread_count > 0"),
    )
    op.create_index(
        op.f("ix_booking_client_id_start_at_id"),
        "booking",
        ["client_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booking_status_start_at"), "booking", ["status", "start_at"], unique=False
    )
    op.create_table(
        "client_record",
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
        sa.Column("sort_name", sa.String(), server_default="", nullable=False),
        sa.Column("search_text", sa.String(), server_default="", nullable=False),
        sa.Column("first_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("session_count", sa.Integer(), nullable=False),
        sa.Column("last_session_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artist.id"], name=op.f("fk_client_record_artist_id")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client.id"], name=op.f("fk_client_record_client_id")
        ),
        sa.PrimaryKeyConstraint("artist_id", "client_id", name=op.f("pk_client_record")),
    )
    op.create_index(
        "ix_client_record_blocked",
        "client_record",
        ["artist_id", "sort_name", "client_id"],
        unique=False,
        postgresql_where=sa.text("is_blocked"),
    )
    op.create_index(
        op.f("ix_client_record_client_id"), "client_record", ["client_id"], unique=False
    )
    op.create_index(
        "ix_client_record_name",
        "client_record",
        ["artist_id", "sort_name", "client_id"],
        unique=False,
        postgresql_include=[
            "label",
            "is_blocked",
            "search_text",
            "first_accepted_at",
            "session_count",
            "last_session_at",
        ],
        postgresql_where=sa.text("first_accepted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_client_record_recent",
        "client_record",
        [
            "artist_id",
            sa.literal_column("coalesce(last_session_at, first_accepted_at)"),
            "client_id",
        ],
        unique=False,
        postgresql_include=[
            "label",
            "is_blocked",
            "sort_name",
            "search_text",
            "first_accepted_at",
            "session_count",
            "last_session_at",
        ],
        postgresql_where=sa.text("first_accepted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_client_record_session_count",
        "client_record",
        [
            "artist_id",
            "session_count",
            sa.literal_column("coalesce(last_session_at, first_accepted_at)"),
            "client_id",
        ],
        unique=False,
        postgresql_include=[
            "label",
            "is_blocked",
            "sort_name",
            "search_text",
            "first_accepted_at",
            "last_session_at",
        ],
        postgresql_where=sa.text("first_accepted_at IS NOT NULL"),
    )
    op.create_table(
        "director_action",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("director_id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "application_opened",
                "application_approved",
                "application_rejected",
                "suspended",
                "reinstated",
                "flag_dismissed",
                "ticket_answered",
                "ticket_closed",
                name="directoractionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artist.id"], name=op.f("fk_director_action_artist_id")
        ),
        sa.ForeignKeyConstraint(
            ["director_id"], ["artist.id"], name=op.f("fk_director_action_director_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_director_action")),
    )
    op.create_index(
        op.f("ix_director_action_artist_id_created_at_id"),
        "director_action",
        ["artist_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "portfolio_image",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("storage_path", sa.String(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artist.id"], name=op.f("fk_portfolio_image_artist_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portfolio_image")),
        sa.UniqueConstraint(
            "artist_id",
            "idempotency_key",
            name=op.f("uq_portfolio_image_artist_id_idempotency_key"),
        ),
    )
    op.create_table(
        "screenshot_upload",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("storage_path", sa.String(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artist.id"], name=op.f("fk_screenshot_upload_artist_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_screenshot_upload")),
        sa.UniqueConstraint(
            "artist_id",
            "idempotency_key",
            name=op.f("uq_screenshot_upload_artist_id_idempotency_key"),
        ),
    )
    op.create_table(
        "artist_flag",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("late_cancellation", "no_show", name="flagkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artist.id"], name=op.f("fk_artist_flag_artist_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["booking.id"], name=op.f("fk_artist_flag_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_artist_flag")),
        sa.UniqueConstraint("booking_id", "kind", name=op.f("uq_artist_flag_booking_id_kind")),
    )
    op.create_index(op.f("ix_artist_flag_artist_id"), "artist_flag", ["artist_id"], unique=False)
    op.create_index(
        "ix_artist_flag_open",
        "artist_flag",
        ["artist_id"],
        unique=False,
        postgresql_where=sa.text("dismissed_at IS NULL"),
    )
    op.create_table(
        "client_profile",
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "skin_tone",
            sa.Enum(
                "porcelain",
                "fair",
                "light",
                "medium",
                "tan",
                "dark",
                "deep",
                "rich",
                name="skintone",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "undertone",
            sa.Enum(
                "cool", "neutral", "warm", "olive", name="undertone", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "skin_type",
            sa.Enum(
                "dry",
                "normal",
                "combination",
                "oily",
                name="skintype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("sensitivities", sa.String(), nullable=False),
        sa.Column("shade_matches", sa.String(), nullable=False),
        sa.Column("general_notes", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id", "client_id"],
            ["client_record.artist_id", "client_record.client_id"],
            name=op.f("fk_client_profile_artist_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("artist_id", "client_id", name=op.f("pk_client_profile")),
    )
    op.create_index(
        op.f("ix_client_profile_client_id"), "client_profile", ["client_id"], unique=False
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("blocked", sa.Boolean(), nullable=False),
        sa.Column("blocked_spans", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["booking_id"], ["booking.id"], name=op.f("fk_message_booking_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint(
            "sender_id",
            "booking_id",
            "idempotency_key",
            name=op.f("uq_message_sender_id_booking_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_message_booking_id_sent_at_id"),
        "message",
        ["booking_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "room_connection",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "party",
            sa.Enum("artist", "client", name="party", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("instance_id", sa.String(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_camera_off", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("renewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_left", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_room_connection_booking_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_room_connection")),
    )
    op.create_index(
        op.f("ix_room_connection_booking_id"), "room_connection", ["booking_id"], unique=False
    )
    op.create_table(
        "session_note",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("private_notes", sa.String(), nullable=False),
        sa.Column("recommended_products", sa.String(), nullable=False),
        sa.Column("private_notes_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("recommended_products_version", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["booking.id"], name=op.f("fk_session_note_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_note")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_session_note_booking_id")),
    )
    op.create_table(
        "support_ticket",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "app_problem",
                "session_problem",
                "payment",
                "other",
                name="ticketcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("screenshot_path", sa.String(), nullable=True),
        sa.Column("screenshot_width", sa.Integer(), nullable=True),
        sa.Column("screenshot_height", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "closed", name="ticketstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artist.id"], name=op.f("fk_support_ticket_artist_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["booking.id"], name=op.f("fk_support_ticket_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_ticket")),
        sa.UniqueConstraint(
            "artist_id", "idempotency_key", name=op.f("uq_support_ticket_artist_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_support_ticket_artist_id_updated_at_id"),
        "support_ticket",
        ["artist_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_ticket_status_updated_at_id"),
        "support_ticket",
        ["status", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "media_interval",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["room_connection.id"],
            name=op.f("fk_media_interval_connection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_interval")),
    )
    op.create_index(
        op.f("ix_media_interval_connection_id"), "media_interval", ["connection_id"], unique=False
    )
    op.create_table(
        "support_reply",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_director", sa.Boolean(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["artist.id"], name=op.f("fk_support_reply_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_ticket.id"],
            name=op.f("fk_support_reply_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_reply")),
        sa.UniqueConstraint(
            "ticket_id",
            "author_id",
            "idempotency_key",
            name=op.f("uq_support_reply_ticket_id_author_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_support_reply_ticket_id_sent_at_id"),
        "support_reply",
        ["ticket_id", "sent_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_support_reply_ticket_id_sent_at_id"), table_name="support_reply")
    op.drop_table("support_reply")
    op.drop_index(op.f("ix_media_interval_connection_id"), table_name="media_interval")
    op.drop_table("media_interval")
    op.drop_index(op.f("ix_support_ticket_status_updated_at_id"), table_name="support_ticket")
    op.drop_index(op.f("ix_support_ticket_artist_id_updated_at_id"), table_name="support_ticket")
    op.drop_table("support_ticket")
    op.drop_table("session_note")
    op.drop_index(op.f("ix_room_connection_booking_id"), table_name="room_connection")
    op.drop_table("room_connection")
    op.drop_index(op.f("ix_message_booking_id_sent_at_id"), table_name="message")
    op.drop_table("message")
    op.drop_index(op.f("ix_client_profile_client_id"), table_name="client_profile")
    op.drop_table("client_profile")
    op.drop_index(
        "ix_artist_flag_open",
        table_name="artist_flag",
        postgresql_where=sa.text("dismissed_at IS NULL"),
    )
    op.drop_index(op.f("ix_artist_flag_artist_id"), table_name="artist_flag")
    op.drop_table("artist_flag")
    op.drop_table("screenshot_upload")
    op.drop_table("portfolio_image")
    op.drop_index(op.f("ix_director_action_artist_id_created_at_id"), table_name="director_action")
    op.drop_table("director_action")
    op.drop_index(
        "ix_client_record_session_count",
        table_name="client_record",
        postgresql_include=[
            "label",
            "is_blocked",
            "sort_name",
            "search_text",
            "first_accepted_at",
            "last_session_at",
        ],
        postgresql_where=sa.text("first_accepted_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_client_record_recent",
        table_name="client_record",
        postgresql_include=[
            "label",
            "is_blocked",
            "sort_name",
            "search_text",
            "first_accepted_at",
            "session_count",
            "last_session_at",
        ],
        postgresql_where=sa.text("first_accepted_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_client_record_name",
        table_name="client_record",
        postgresql_include=[
            "label",
            "is_blocked",
            "search_text",
            "first_accepted_at",
            "session_count",
            "last_session_at",
        ],
        postgresql_where=sa.text("first_accepted_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_client_record_client_id"), table_name="client_record")
    op.drop_index(
        "ix_client_record_blocked",
        table_name="client_record",
        postgresql_where=sa.text("is_blocked"),
    )
    op.drop_table("client_record")
    op.drop_index(op.f("ix_booking_status_start_at"), table_name="booking")
    op.drop_index(op.f("ix_booking_client_id_start_at_id"), table_name="booking")
    op.drop_index(
        "ix_booking_artist_unread",
        table_name="booking",
        postgresql_where=sa.text("artist_unread_count > 0"),
    )
    op.drop_index(op.f("ix_booking_artist_id_status_start_at"), table_name="booking")
    op.drop_index(op.f("ix_booking_artist_id_start_at_id"), table_name="booking")
    op.drop_index(op.f("ix_booking_artist_id_client_id_start_at"), table_name="booking")
    op.drop_table("booking")
    op.drop_index(op.f("ix_availability_artist_id"), table_name="availability")
    op.drop_table("availability")
    op.drop_index(
        "uq_application_open",
        table_name="application",
        postgresql_where=sa.text("status IN ('submitted', 'in_review')"),
    )
    op.drop_index(op.f("ix_application_status_submitted_at_id"), table_name="application")
    op.drop_index(op.f("ix_application_artist_id_submitted_at"), table_name="application")
    op.drop_table("application")
    op.drop_index(op.f("ix_refresh_token_family_id"), table_name="refresh_token")
    op.drop_index(op.f("ix_refresh_token_expires_at"), table_name="refresh_token")
    op.drop_index(op.f("ix_refresh_token_account_id"), table_name="refresh_token")
    op.drop_table("refresh_token")
    op.drop_index(
        op.f("ix_password_reset_mail_due_at"),
        table_name="password_reset",
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.drop_table("password_reset")
    op.drop_table("client")
    op.drop_index("ix_artist_status_name", table_name="artist")
    op.drop_index(
        "ix_artist_pro_name",
        table_name="artist",
        postgresql_where=sa.text("status IN ('approved', 'suspended')"),
    )
    op.drop_index(
        "ix_artist_name_search",
        table_name="artist",
        postgresql_using="gin",
        postgresql_ops={"folded_text": "gin_trgm_ops"},
        postgresql_where=None,
    )
    op.drop_index(op.f("ix_artist_created_at_id"), table_name="artist")
    op.drop_table("artist")
    op.drop_index(
        "uq_notification_reminder",
        table_name="notification",
        postgresql_where=sa.text("kind IN ('reminder_24_hours', 'reminder_15_minutes')"),
    )
    op.drop_index(
        "ix_notification_unread",
        table_name="notification",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notification_subject_id"), table_name="notification")
    op.drop_index(op.f("ix_notification_recipient_id_created_at_id"), table_name="notification")
    op.drop_index(
        op.f("ix_notification_mail_due_at"),
        table_name="notification",
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.drop_table("notification")
    op.drop_index(op.f("ix_device_registration_user_id"), table_name="device_registration")
    op.drop_table("device_registration")
    op.drop_index(
        "ix_account_email_search",
        table_name="account",
        postgresql_using="gin",
        postgresql_ops={"folded_text": "gin_trgm_ops"},
        postgresql_where=sa.text("kind = 'artist'"),
    )
    op.drop_table("account")
