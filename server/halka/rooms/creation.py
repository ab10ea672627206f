"""Creating a room, from a form or as the successor of a finished room."""

from dataclasses import asdict, dataclass, field
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Connection, Table, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from halka.database import begin_transaction
from halka.errors import ApiError, ErrorCode
from halka.realtime.events import RoomEvent, publish_changes
from halka.records import Room, RoomChanges, RoomState, RoomStatus, RoomType, TaskState
from halka.rooms import rules
from halka.rooms.members import activate_member
from halka.rooms.queries import IS_ACTIVE, ROOM_COLUMNS, ROOM_ID, get_room_and_active_caller
from halka.rooms.snapshots import read_snapshot
from halka.rooms.writes import LockedRoom, lock_room, require_creator
from halka.rooms.zikir import rebalance_shares
from halka.tables import member, room, task

SELECT_MEMBERS_TO_COPY = select(
    member.c.id,
    member.c.participant_hash,
    member.c.nickname,
    member.c.nickname_key,
    member.c.joined_at,
).where(member.c.room_id == ROOM_ID, IS_ACTIVE)
SELECT_ASSIGNEES = select(task.c.index, task.c.assignee_id).where(task.c.room_id == ROOM_ID)


@dataclass(frozen=True)
class RoomDetails:
    id: UUID
    title: str
    note: str | None
    type: str
    zikir_text: str | None
    target: int
    dua_date: date | None
    creator_id: UUID = field(default_factory=uuid4)


def insert_rows(connection: Connection, table: Table, rows: list[dict[str, Any]]) -> None:
    """Insert with one array a column. The driver's executemany sends a statement for each row."""
    names = list(rows[0])
    arrays = [literal([row[name] for row in rows], ARRAY(table.c[name].type)) for name in names]
    source = func.unnest(*arrays).table_valued(*names).render_derived()
    connection.execute(insert(table).from_select(names, select(source)))


def insert_room(connection: Connection, details: RoomDetails) -> LockedRoom | None:
    """Insert the room with an unused code. Return None if a room has `details.id`."""
    statement = insert(room).on_conflict_do_nothing().returning(*ROOM_COLUMNS)
    while True:
        values = {**asdict(details), "note": details.note or None, "code": rules.generate_code()}
        row = connection.execute(statement, values).first()
        if row is not None:
            return LockedRoom(connection, Room(*row))
        if connection.scalar(select(exists().where(room.c.id == details.id))):
            return None


def insert_tasks(locked: LockedRoom, assignee_ids: dict[int, UUID]) -> None:
    rows = [
        {
            "room_id": locked.room.id,
            "index": index,
            "assignee_id": assignee_ids.get(index),
            "state": (TaskState.ASSIGNED if index in assignee_ids else TaskState.FREE).value,
            "revision": locked.room.revision,
        }
        for index in range(1, locked.room.target + 1)
    ]
    insert_rows(locked.connection, task, rows)


def create_room(details: RoomDetails, participant_hash: bytes, nickname: str) -> RoomState:
    """Create the room. A retry by its creator returns the existing room."""
    is_creator = exists().where(
        room.c.id == details.id,
        member.c.room_id == room.c.id,
        member.c.id == room.c.creator_id,
        member.c.participant_hash == participant_hash,
    )
    with begin_transaction() as connection:
        locked = insert_room(connection, details)
        if locked is not None:
            activate_member(locked, details.creator_id, participant_hash, nickname)
            if details.type != RoomType.ZIKIR:
                insert_tasks(locked, {})
        elif not connection.scalar(select(is_creator)):
            raise ApiError(ErrorCode.ID_TAKEN)
    return read_snapshot(details.id, participant_hash)


def insert_next_room(previous: LockedRoom, next_room_id: UUID, rotate_tasks: bool) -> None:
    """Copy the room and its active members. Copying joined_at preserves the join order."""
    connection, source = previous.connection, previous.room
    members = previous.execute(SELECT_MEMBERS_TO_COPY).mappings().all()
    new_member_ids = {row["id"]: uuid4() for row in members}
    details = RoomDetails(
        id=next_room_id,
        title=source.title,
        note=source.note,
        type=source.type,
        zikir_text=source.zikir_text,
        target=source.target,
        dua_date=None,
        creator_id=new_member_ids[source.creator_id],
    )
    locked = insert_room(connection, details)
    if locked is None:
        raise ApiError(ErrorCode.ID_TAKEN)
    common_values = {"room_id": next_room_id, "revision": locked.room.revision}
    insert_rows(
        connection,
        member,
        [{**row, **common_values, "id": new_member_ids[row["id"]]} for row in members],
    )
    if source.type == RoomType.ZIKIR:
        rebalance_shares(locked)
        return
    rotated_assignee_ids = {
        index % source.target + 1: new_member_ids[assignee_id]
        for index, assignee_id in previous.execute(SELECT_ASSIGNEES)
        if assignee_id in new_member_ids
    }
    insert_tasks(locked, rotated_assignee_ids if rotate_tasks else {})


def restart_room(
    room_id: UUID, participant_hash: bytes, next_room_id: UUID, rotate_tasks: bool
) -> RoomState:
    """Create the next room and return its snapshot. A retry returns the recorded next room."""
    with begin_transaction() as connection:
        locked = LockedRoom(connection, lock_room(connection, room_id))
        _, caller = get_room_and_active_caller(connection, room_id, participant_hash)
        require_creator(locked.room, caller.member_id)
        if locked.room.status == RoomStatus.OPEN:
            raise ApiError(ErrorCode.ROOM_OPEN)
        recorded_room_id = locked.room.next_room_id
        if recorded_room_id is None:
            insert_next_room(locked, next_room_id, rotate_tasks)
            locked.update_room(next_room_id=next_room_id)
        else:
            connection.rollback()
    if recorded_room_id is None:
        publish_changes(RoomEvent.ROOM_UPDATED, RoomChanges(locked.room))
    return read_snapshot(recorded_room_id or next_room_id, participant_hash)
