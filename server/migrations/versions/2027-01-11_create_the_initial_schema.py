"""Create the initial schema"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None

TABLE_OPTIONS: dict[str, Any] = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


def upgrade() -> None:
    op.create_table(
        "export_downloads",
        sa.Column("token_digest", sa.BINARY(length=32), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("request", sa.JSON(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("pk_export_downloads")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_export_downloads_expires_at"), "export_downloads", ["expires_at"], unique=False)
    op.create_table(
        "magic_links",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("client", sa.Enum("app", "panel", name="clienttype"), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("token_digest", sa.BINARY(length=32), nullable=True),
        sa.Column("code_digest", sa.BINARY(length=32), nullable=True),
        sa.Column("code_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_magic_links")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_magic_links_token_digest")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_magic_links_email"), "magic_links", ["email"], unique=False)
    op.create_table(
        "media_files",
        sa.Column("file_key", sa.BINARY(length=16), nullable=False),
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "content_type", sa.Enum("image/jpeg", "image/png", "application/x-ply", name="contenttype"), nullable=False
        ),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("file_key", name=op.f("pk_media_files")),
        sa.UniqueConstraint("workspace_id", "sha256", name=op.f("uq_media_files_workspace_id_sha256")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_media_files_expires_at"), "media_files", ["expires_at"], unique=False)
    op.create_table(
        "outbox_entries",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("kind", sa.Enum("magicLink", "invite", name="mailkind"), nullable=False),
        sa.Column("target_id", sa.BINARY(length=16), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_entries")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_outbox_entries_next_attempt_at"), "outbox_entries", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_outbox_entries_target_id"), "outbox_entries", ["target_id"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_digest", sa.BINARY(length=32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_rate_limit_counters")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.String(length=60), nullable=True),
        sa.Column("length_unit", sa.Enum("cm", "in", name="lengthunit"), nullable=True),
        sa.Column("weight_unit", sa.Enum("kg", "lb", name="weightunit"), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("password_reset_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "workspaces",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("type", sa.Enum("personal", "company", name="workspacetype"), nullable=False),
        sa.Column("owner_id", sa.BINARY(length=16), nullable=False),
        sa.Column("unit_system", sa.Enum("metric", "imperial", name="unitsystem"), nullable=False),
        sa.Column("dim_divisor", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_workspaces_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_workspaces_owner_id"), "workspaces", ["owner_id"], unique=False)
    op.create_table(
        "branches",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_branches_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branches")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_branches_workspace_id"), "branches", ["workspace_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("role", sa.Enum("owner", "admin", "member", "viewer", name="role"), nullable=False),
        sa.Column("status", sa.Enum("pending", "accepted", "revoked", "expired", name="invitestatus"), nullable=False),
        sa.Column("invited_by", sa.BINARY(length=16), nullable=True),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("token_digest", sa.BINARY(length=32), nullable=True),
        sa.Column("code_digest", sa.BINARY(length=32), nullable=True),
        sa.Column("code_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["invited_by"], ["users.id"], name=op.f("fk_invites_invited_by"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_invites_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_invites_token_digest")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_invites_email"), "invites", ["email"], unique=False)
    op.create_index(op.f("ix_invites_invited_by"), "invites", ["invited_by"], unique=False)
    op.create_index(op.f("ix_invites_workspace_id"), "invites", ["workspace_id"], unique=False)
    op.create_table(
        "measurement_search_texts",
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("captured_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("search_text", sa.VARBINARY(length=32000), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_measurement_search_texts_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "captured_at", "id", name=op.f("pk_measurement_search_texts")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "measurement_tombstones",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_measurement_tombstones_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_measurement_tombstones")),
        **TABLE_OPTIONS,
    )
    op.create_index(
        op.f("ix_measurement_tombstones_workspace_id_sequence"),
        "measurement_tombstones",
        ["workspace_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "measurement_totals",
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("period_start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("branch_key", sa.BINARY(length=16), nullable=False),
        sa.Column("measurement_count", sa.Integer(), nullable=False),
        sa.Column("chargeable_weight_kg", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("dim_above_actual_kg", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_measurement_totals_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", "period_start", "branch_key", name=op.f("pk_measurement_totals")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "measurement_versions",
        sa.Column("measurement_id", sa.BINARY(length=16), nullable=False),
        sa.Column("sequence", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("change_id", sa.BINARY(length=16), nullable=True),
        sa.Column("user_id", sa.BINARY(length=16), nullable=True),
        sa.Column("kind", sa.Enum("created", "edited", "deleted", name="versionkind"), nullable=False),
        sa.Column("outcome", sa.Enum("applied", "lost", "overwritten", name="versionoutcome"), nullable=True),
        sa.Column("overwritten_sequence", sa.BigInteger(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("before", sa.JSON(), nullable=False),
        sa.Column("after", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_measurement_versions_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_measurement_versions_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("measurement_id", "sequence", name=op.f("pk_measurement_versions")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_measurement_versions_user_id"), "measurement_versions", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_measurement_versions_workspace_id_overwritten_sequence"),
        "measurement_versions",
        ["workspace_id", "overwritten_sequence"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("parent_type", sa.Enum("measurement", "damageItem", name="photoparenttype"), nullable=False),
        sa.Column("parent_id", sa.BINARY(length=16), nullable=False),
        sa.Column("position", sa.SmallInteger(), autoincrement=False, nullable=False),
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("file_key", sa.BINARY(length=16), nullable=False),
        sa.Column("taken_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("imported", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["file_key"], ["media_files.file_key"], name=op.f("fk_photos_file_key")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_photos_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("parent_type", "parent_id", "position", name=op.f("pk_photos")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_photos_file_key"), "photos", ["file_key"], unique=False)
    op.create_index(op.f("ix_photos_workspace_id"), "photos", ["workspace_id"], unique=False)
    op.create_table(
        "workspace_divisors",
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("dim_divisor", sa.Integer(), autoincrement=False, nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_workspace_divisors_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", "dim_divisor", name=op.f("pk_workspace_divisors")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "workspace_sequences",
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_workspace_sequences_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", name=op.f("pk_workspace_sequences")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "activity_events",
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("sequence", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=True),
        sa.Column("branch_id", sa.BINARY(length=16), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "measurement_created",
                "measurement_edited",
                "measurement_deleted",
                "inspection_submitted",
                "member_invited",
                "role_changed",
                name="activityaction",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.BINARY(length=16), nullable=False),
        sa.Column("target_label", sa.String(length=254), nullable=True),
        sa.Column("before", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("after", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_activity_events_branch_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activity_events_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_activity_events_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", "sequence", name=op.f("pk_activity_events")),
        **TABLE_OPTIONS,
    )
    op.create_index(
        "ix_activity_events_action",
        "activity_events",
        ["workspace_id", "action", "sequence", "branch_id", "user_id"],
        unique=False,
    )
    op.create_index(
        "ix_activity_events_branch",
        "activity_events",
        ["branch_id", "workspace_id", "sequence", "user_id", "action"],
        unique=False,
    )
    op.create_index(op.f("ix_activity_events_target_id"), "activity_events", ["target_id"], unique=False)
    op.create_index(
        "ix_activity_events_user",
        "activity_events",
        ["user_id", "workspace_id", "sequence", "branch_id", "action"],
        unique=False,
    )
    op.create_table(
        "inspections",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("measurement_id", sa.BINARY(length=16), nullable=True),
        sa.Column("measurement_summary", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("branch_id", sa.BINARY(length=16), nullable=True),
        sa.Column("corrects_inspection_id", sa.BINARY(length=16), nullable=True),
        sa.Column("shipment_ref", sa.String(length=120), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("search_text", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("content_sha256", sa.String(length=64), nullable=False),
        sa.Column("created_by", sa.BINARY(length=16), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_inspections_branch_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_inspections_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_inspections_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_inspections_branch_id"), "inspections", ["branch_id"], unique=False)
    op.create_index(
        op.f("ix_inspections_corrects_inspection_id"), "inspections", ["corrects_inspection_id"], unique=False
    )
    op.create_index(op.f("ix_inspections_created_by"), "inspections", ["created_by"], unique=False)
    op.create_index(op.f("ix_inspections_measurement_id"), "inspections", ["measurement_id"], unique=False)
    op.create_index(
        op.f("ix_inspections_workspace_id_sequence"), "inspections", ["workspace_id", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_inspections_workspace_id_submitted_at_id"),
        "inspections",
        ["workspace_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "measurements",
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("captured_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("branch_id", sa.BINARY(length=16), nullable=True),
        sa.Column("created_by", sa.BINARY(length=16), nullable=True),
        sa.Column("mode", sa.Enum("box", "irregular", "pallet", name="measurementmode"), nullable=False),
        sa.Column("source", sa.Enum("lidar", "manual", name="measurementsource"), nullable=False),
        sa.Column("length_cm", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("width_cm", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("height_cm", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("sensor_length_cm", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("sensor_width_cm", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("sensor_height_cm", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("uncertainty_cm", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("tracking_quality", sa.Enum("poor", "fair", "good", name="trackingquality"), nullable=True),
        sa.Column("edited_after_capture", sa.Boolean(), nullable=False),
        sa.Column("needs_verification", sa.Boolean(), nullable=False),
        sa.Column("has_damage", sa.Boolean(), nullable=False),
        sa.Column("dim_divisor", sa.Integer(), nullable=False),
        sa.Column("volume_cm3", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("actual_weight_kg", sa.Numeric(precision=8, scale=3), nullable=True),
        sa.Column("dim_weight_kg", sa.Numeric(precision=8, scale=3), nullable=False),
        sa.Column("chargeable_weight_kg", sa.Numeric(precision=8, scale=3), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("barcode_type", sa.String(length=32), nullable=True),
        sa.Column("barcode_digest", sa.BINARY(length=16), nullable=True),
        sa.Column("reference", sa.String(length=120), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("model_file_key", sa.BINARY(length=16), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_measurements_branch_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_measurements_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["model_file_key"], ["media_files.file_key"], name=op.f("fk_measurements_model_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_measurements_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", "captured_at", "id", name=op.f("pk_measurements")),
        sa.UniqueConstraint("id", name=op.f("uq_measurements_id")),
        **TABLE_OPTIONS,
    )
    op.create_index(
        "ix_measurements_barcode", "measurements", ["workspace_id", "barcode_digest", "captured_at", "id"], unique=False
    )
    op.create_index(
        "ix_measurements_branch",
        "measurements",
        ["branch_id", "workspace_id", "captured_at", "id", "deleted_at", "created_by", "chargeable_weight_kg"],
        unique=False,
    )
    op.create_index(
        "ix_measurements_creator",
        "measurements",
        ["created_by", "workspace_id", "captured_at", "id", "deleted_at", "branch_id", "chargeable_weight_kg"],
        unique=False,
    )
    op.create_index(
        "ix_measurements_damage", "measurements", ["workspace_id", "has_damage", "captured_at", "id"], unique=False
    )
    op.create_index(op.f("ix_measurements_deleted_at"), "measurements", ["deleted_at"], unique=False)
    op.create_index(op.f("ix_measurements_model_file_key"), "measurements", ["model_file_key"], unique=False)
    op.create_index(
        "ix_measurements_weight",
        "measurements",
        ["workspace_id", "chargeable_weight_kg", "id", "captured_at", "deleted_at", "branch_id", "created_by"],
        unique=False,
    )
    op.create_index(
        op.f("ix_measurements_workspace_id_sequence"), "measurements", ["workspace_id", "sequence"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("workspace_id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("role", sa.Enum("owner", "admin", "member", "viewer", name="role"), nullable=False),
        sa.Column("branch_id", sa.BINARY(length=16), nullable=True),
        sa.Column("joined_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_memberships_branch_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_memberships_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", "user_id", name=op.f("pk_memberships")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_memberships_branch_id"), "memberships", ["branch_id"], unique=False)
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "damage_items",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("client_id", sa.BINARY(length=16), nullable=False),
        sa.Column("inspection_id", sa.BINARY(length=16), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("crushed", "torn", "wet", "punctured", "missing", "other", name="damagetype"),
            nullable=False,
        ),
        sa.Column("severity", sa.Enum("minor", "moderate", "severe", name="severity"), nullable=False),
        sa.Column(
            "responsible_party",
            sa.Enum("carrier", "shipper", "warehouse", "consignee", "unknown", name="responsibleparty"),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["inspection_id"], ["inspections.id"], name=op.f("fk_damage_items_inspection_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_damage_items")),
        **TABLE_OPTIONS,
    )
    op.create_index(op.f("ix_damage_items_inspection_id"), "damage_items", ["inspection_id"], unique=False)


def downgrade() -> None:
    op.drop_table("damage_items")
    op.drop_table("memberships")
    op.drop_table("measurements")
    op.drop_table("inspections")
    op.drop_table("activity_events")
    op.drop_table("workspace_sequences")
    op.drop_table("workspace_divisors")
    op.drop_table("photos")
    op.drop_table("measurement_versions")
    op.drop_table("measurement_totals")
    op.drop_table("measurement_tombstones")
    op.drop_table("measurement_search_texts")
    op.drop_table("invites")
    op.drop_table("branches")
    op.drop_table("workspaces")
    op.drop_table("user_sessions")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
    op.drop_table("outbox_entries")
    op.drop_table("media_files")
    op.drop_table("magic_links")
    op.drop_table("export_downloads")
