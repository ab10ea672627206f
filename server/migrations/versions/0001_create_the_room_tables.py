"""Create the room tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "room",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("zikir_text", sa.Text(), nullable=True),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), server_default="open", nullable=False),
        sa.Column("dua_date", sa.Date(), nullable=True),
        sa.Column("next_room_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), server_default="1", nullable=False),
        sa.CheckConstraint(
            "(type = 'zikir') = (zikir_text IS NOT NULL)", name=op.f("ck_room_zikir_text")
        ),
        sa.CheckConstraint(
            "(type, target) IN (('hatim', 30), ('cevsen', 100)) "
            "OR (type = 'zikir' AND target BETWEEN 1 AND 1000000)",
            name=op.f("ck_room_type_and_target"),
        ),
        sa.CheckConstraint(
            "code ~ '^[ABCDEFGHJKLMNPQRSTUVWXYZ23456789]{6}$'", name=op.f("ck_room_code")
        ),
        sa.CheckConstraint(
            "next_room_id IS NULL OR status <> 'open'", name=op.f("ck_room_next_room")
        ),
        sa.CheckConstraint(
            "status IN ('open', 'completed', 'closed')", name=op.f("ck_room_status")
        ),
        sa.CheckConstraint("char_length(note) BETWEEN 0 AND 140", name=op.f("ck_room_note_length")),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 60", name=op.f("ck_room_title_length")
        ),
        sa.CheckConstraint(
            "char_length(zikir_text) BETWEEN 1 AND 1000", name=op.f("ck_room_zikir_text_length")
        ),
        sa.ForeignKeyConstraint(
            ["next_room_id"], ["room.id"], name=op.f("fk_room_next_room_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_room")),
        sa.UniqueConstraint("code", name=op.f("uq_room_code")),
        sa.UniqueConstraint("next_room_id", name=op.f("uq_room_next_room_id")),
    )
    op.create_table(
        "member",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("participant_hash", sa.LargeBinary(), nullable=True),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("nickname_key", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), server_default="active", nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "joined_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("state IN ('active', 'left', 'removed')", name=op.f("ck_member_state")),
        sa.CheckConstraint(
            "char_length(nickname) BETWEEN 2 AND 24", name=op.f("ck_member_nickname_length")
        ),
        sa.CheckConstraint("last_sequence >= 0", name=op.f("ck_member_last_sequence")),
        sa.CheckConstraint(
            "octet_length(participant_hash) = 32", name=op.f("ck_member_participant_hash")
        ),
        sa.ForeignKeyConstraint(
            ["room_id"], ["room.id"], name=op.f("fk_member_room_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("room_id", "id", name=op.f("pk_member")),
        sa.UniqueConstraint(
            "participant_hash", "room_id", name=op.f("uq_member_participant_hash_room_id")
        ),
    )
    op.create_foreign_key(
        "fk_room_id_creator_id",
        "room",
        "member",
        ["id", "creator_id"],
        ["room_id", "id"],
        deferrable=True,
        initially="DEFERRED",
    )
    op.create_index(
        "uq_member_active_nickname",
        "member",
        ["nickname_key", "room_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_table(
        "task",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(state = 'done') = (done_at IS NOT NULL)", name=op.f("ck_task_done_at")
        ),
        sa.CheckConstraint(
            "(state = 'free') = (assignee_id IS NULL)", name=op.f("ck_task_assignee")
        ),
        sa.CheckConstraint("state IN ('free', 'assigned', 'done')", name=op.f("ck_task_state")),
        sa.CheckConstraint("index BETWEEN 1 AND 100", name=op.f("ck_task_index")),
        sa.ForeignKeyConstraint(
            ["room_id", "assignee_id"],
            ["member.room_id", "member.id"],
            name=op.f("fk_task_room_id_assignee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["room_id"], ["room.id"], name=op.f("fk_task_room_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("room_id", "index", name=op.f("pk_task")),
    )
    op.create_table(
        "zikir_share",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("share", sa.Integer(), nullable=False),
        sa.Column("count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_delta_sequence", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("last_applied_delta", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("count >= 0", name=op.f("ck_zikir_share_count")),
        sa.CheckConstraint("share >= 0", name=op.f("ck_zikir_share_share")),
        sa.ForeignKeyConstraint(
            ["room_id", "member_id"],
            ["member.room_id", "member.id"],
            name=op.f("fk_zikir_share_room_id_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("room_id", "member_id", name=op.f("pk_zikir_share")),
    )


def downgrade() -> None:
    op.drop_table("zikir_share")
    op.drop_table("task")
    op.drop_constraint("fk_room_id_creator_id", "room")
    op.drop_table("member")
    op.drop_table("room")
