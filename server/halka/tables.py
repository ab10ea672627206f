"""The four tables. Every invariant that one row or key can express is a constraint."""

from enum import StrEnum

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Column,
    Date,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Integer,
    LargeBinary,
    MetaData,
    Table,
    Text,
    UniqueConstraint,
    Uuid,
    func,
    text,
)

from halka.records import MemberState, RoomStatus, RoomType, TaskState
from halka.rooms import rules

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ck": "ck_%(table_name)s_%(constraint_name)s",
    }
)

# Unlike now(), which is the transaction's start, this advances while a write waits for its lock.
CURRENT_TIME = func.clock_timestamp()


def check_choice(column_name: str, choices: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{choice}'" for choice in choices)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def check_length(column_name: str, length: tuple[int, int]) -> CheckConstraint:
    return CheckConstraint(
        f"char_length({column_name}) BETWEEN {length[0]} AND {length[1]}",
        name=f"{column_name}_length",
    )


room = Table(
    "room",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("code", Text, nullable=False, unique=True),
    Column("title", Text, nullable=False),
    Column("note", Text),
    Column("type", Text, nullable=False),
    Column("zikir_text", Text),
    Column("target", Integer, nullable=False),
    Column("creator_id", Uuid, nullable=False),
    Column("status", Text, nullable=False, server_default=RoomStatus.OPEN.value),
    Column("dua_date", Date),
    Column("next_room_id", Uuid, ForeignKey("room.id", ondelete="SET NULL"), unique=True),
    Column("created_at", DateTime(timezone=True), nullable=False, server_default=CURRENT_TIME),
    Column("updated_at", DateTime(timezone=True), nullable=False, server_default=CURRENT_TIME),
    Column("revision", BigInteger, nullable=False, server_default="1"),
    # Deferred, since a room and its creator refer to each other.
    ForeignKeyConstraint(
        ["id", "creator_id"],
        ["member.room_id", "member.id"],
        deferrable=True,
        initially="DEFERRED",
        use_alter=True,
    ),
    CheckConstraint(f"code ~ '{rules.CODE_PATTERN}'", name="code"),
    check_length("title", rules.TITLE_LENGTH),
    check_length("note", rules.NOTE_LENGTH),
    check_length("zikir_text", rules.ZIKIR_TEXT_LENGTH),
    check_choice("status", RoomStatus),
    CheckConstraint(
        f"(type, target) IN (('hatim', {rules.TASK_COUNTS[RoomType.HATIM]}), "
        f"('cevsen', {rules.TASK_COUNTS[RoomType.CEVSEN]})) "
        f"OR (type = 'zikir' AND target BETWEEN 1 AND {rules.MAX_ZIKIR_TARGET})",
        name="type_and_target",
    ),
    CheckConstraint("(type = 'zikir') = (zikir_text IS NOT NULL)", name="zikir_text"),
    CheckConstraint("next_room_id IS NULL OR status <> 'open'", name="next_room"),
)

member = Table(
    "member",
    metadata,
    Column("room_id", Uuid, ForeignKey("room.id", ondelete="CASCADE"), primary_key=True),
    Column("id", Uuid, primary_key=True),
    # The SHA-256 of the participantId; null for a member without the app.
    Column("participant_hash", LargeBinary),
    Column("nickname", Text, nullable=False),
    Column("nickname_key", Text, nullable=False),
    Column("state", Text, nullable=False, server_default=MemberState.ACTIVE.value),
    Column("last_sequence", BigInteger, nullable=False, server_default="0"),
    Column("joined_at", DateTime(timezone=True), nullable=False, server_default=CURRENT_TIME),
    Column("revision", BigInteger, nullable=False),
    UniqueConstraint("participant_hash", "room_id"),
    Index(
        "uq_member_active_nickname",
        "nickname_key",
        "room_id",
        unique=True,
        postgresql_where=text("state = 'active'"),
    ),
    CheckConstraint("octet_length(participant_hash) = 32", name="participant_hash"),
    check_length("nickname", rules.NICKNAME_LENGTH),
    check_choice("state", MemberState),
    CheckConstraint("last_sequence >= 0", name="last_sequence"),
)

task = Table(
    "task",
    metadata,
    Column("room_id", Uuid, ForeignKey("room.id", ondelete="CASCADE"), primary_key=True),
    Column("index", Integer, primary_key=True),
    Column("assignee_id", Uuid),
    Column("state", Text, nullable=False),
    Column("done_at", DateTime(timezone=True)),
    Column("revision", BigInteger, nullable=False),
    ForeignKeyConstraint(
        ["room_id", "assignee_id"], ["member.room_id", "member.id"], ondelete="CASCADE"
    ),
    CheckConstraint(f"index BETWEEN 1 AND {rules.MAX_TASK_INDEX}", name="index"),
    check_choice("state", TaskState),
    CheckConstraint("(state = 'free') = (assignee_id IS NULL)", name="assignee"),
    CheckConstraint("(state = 'done') = (done_at IS NOT NULL)", name="done_at"),
)

zikir_share = Table(
    "zikir_share",
    metadata,
    Column("room_id", Uuid, primary_key=True),
    Column("member_id", Uuid, primary_key=True),
    Column("share", Integer, nullable=False),
    Column("count", Integer, nullable=False, server_default="0"),
    Column("last_delta_sequence", BigInteger, nullable=False, server_default="0"),
    Column("last_applied_delta", Integer, nullable=False, server_default="0"),
    Column("updated_at", DateTime(timezone=True), nullable=False, server_default=CURRENT_TIME),
    Column("revision", BigInteger, nullable=False),
    ForeignKeyConstraint(
        ["room_id", "member_id"], ["member.room_id", "member.id"], ondelete="CASCADE"
    ),
    CheckConstraint("share >= 0", name="share"),
    CheckConstraint("count >= 0", name="count"),
)
