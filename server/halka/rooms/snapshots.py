"""Reads. Each uses a fixed number of statements, whatever the room's size."""

from uuid import UUID

from sqlalchemy import BigInteger, bindparam, select

from halka.database import begin_transaction
from halka.records import Member, Room, RoomState, RoomType, Task, ZikirShare
from halka.rooms.queries import (
    IS_ACTIVE,
    IS_MEMBER_SHARE,
    JOIN_ORDER,
    MEMBER_COLUMNS,
    PARTICIPANT_HASH,
    ROOM_COLUMNS,
    ROOM_ID,
    SHARE_COLUMNS,
    TASK_COLUMNS,
    get_room_and_active_caller,
)
from halka.tables import member, room, task, zikir_share

SINCE_REVISION = bindparam("since_revision", type_=BigInteger)

SELECT_MEMBERS = (
    select(*MEMBER_COLUMNS)
    .where(member.c.room_id == ROOM_ID, member.c.revision > SINCE_REVISION)
    .order_by(*JOIN_ORDER)
)
SELECT_TASKS = (
    select(*TASK_COLUMNS)
    .where(task.c.room_id == ROOM_ID, task.c.revision > SINCE_REVISION)
    .order_by(task.c.index)
)
SELECT_SHARES = (
    select(*SHARE_COLUMNS)
    .where(zikir_share.c.room_id == ROOM_ID, zikir_share.c.revision > SINCE_REVISION)
    .order_by(select(member.c.joined_at).where(IS_MEMBER_SHARE).scalar_subquery())
)
SELECT_CALLER_ROOMS = (
    select(*ROOM_COLUMNS)
    .join(member, member.c.room_id == room.c.id)
    .where(member.c.participant_hash == PARTICIPANT_HASH, IS_ACTIVE)
    .order_by(room.c.created_at.desc())
)


def read_snapshot(room_id: UUID, participant_hash: bytes, since_revision: int = 0) -> RoomState:
    """Return the room, and its records that changed after `since_revision`.

    A full snapshot replaces the client's state, so it is read at one instant. A refetch, the most
    frequent call, saves the transaction's two round trips: like an event, it is merged by record
    revision, so a record newer than the room is harmless.
    """
    with begin_transaction("AUTOCOMMIT" if since_revision else "REPEATABLE READ") as connection:
        current_room, caller = get_room_and_active_caller(connection, room_id, participant_hash)
        state = RoomState(current_room, [], [], [], caller.member_id, caller.last_sequence)
        if current_room.revision <= since_revision:
            return state
        parameters = {"room": room_id, "since_revision": since_revision}
        if current_room.type == RoomType.ZIKIR:
            rows = connection.execute(SELECT_SHARES, parameters)
            state.shares = [ZikirShare(*row) for row in rows]
        else:
            state.tasks = [Task(*row) for row in connection.execute(SELECT_TASKS, parameters)]
        # Read last, so that no task or share names a member who joined after this statement.
        state.members = [Member(*row) for row in connection.execute(SELECT_MEMBERS, parameters)]
        return state


def list_rooms(participant_hash: bytes) -> list[Room]:
    with begin_transaction("AUTOCOMMIT") as connection:
        rows = connection.execute(SELECT_CALLER_ROOMS, {"participant": participant_hash})
        return [Room(*row) for row in rows]
