"""Editing, closing and deleting rooms."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Connection, delete, func, select

from halka.database import begin_transaction
from halka.realtime.events import RoomEvent, publish_changes, publish_deletion
from halka.records import Room, RoomChanges, RoomStatus
from halka.rooms.queries import get_room_and_active_caller
from halka.rooms.writes import (
    INCREMENT_REVISION,
    Write,
    lock_room,
    require_creator,
    sequenced_write,
)
from halka.tables import room

PURGE_BATCH_SIZE = 100


@sequenced_write(RoomEvent.ROOM_UPDATED)
def edit_room(write: Write, title: str, note: str | None, dua_date: date | None) -> RoomChanges:
    require_creator(write.room, write.caller_id)
    write.update_room(title=title, note=note or None, dua_date=dua_date)
    return RoomChanges(write.room)


@sequenced_write(RoomEvent.ROOM_UPDATED)
def close_room(write: Write) -> RoomChanges:
    require_creator(write.room, write.caller_id)
    write.update_room(status=RoomStatus.CLOSED.value)
    return RoomChanges(write.room)


def delete_rooms(connection: Connection, room_ids: Sequence[UUID]) -> list[Room]:
    """Delete the rooms. Return their predecessors, which can now be started again."""
    rows = connection.execute(
        INCREMENT_REVISION.where(room.c.next_room_id.in_(room_ids)).values(next_room_id=None)
    )
    predecessors = [Room(*row) for row in rows]
    connection.execute(delete(room).where(room.c.id.in_(room_ids)))
    return predecessors


def delete_room(room_id: UUID, participant_hash: bytes) -> None:
    with begin_transaction() as connection:
        locked_room = lock_room(connection, room_id)
        _, caller = get_room_and_active_caller(connection, room_id, participant_hash)
        require_creator(locked_room, caller.member_id)
        predecessors = delete_rooms(connection, [room_id])
    publish_deletion(room_id)
    for predecessor in predecessors:
        publish_changes(RoomEvent.ROOM_UPDATED, RoomChanges(predecessor))


def purge_finished_rooms(minimum_age: timedelta) -> int:
    """Delete the finished rooms that have not changed for `minimum_age`, and return the count."""
    select_batch = (
        select(room.c.id)
        .where(room.c.status != RoomStatus.OPEN.value, room.c.updated_at < func.now() - minimum_age)
        # Predecessors go first: deleting a successor counts as a change to its predecessor.
        .order_by(room.c.created_at)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    deleted_count = 0
    while True:
        with begin_transaction() as connection:
            room_ids = connection.scalars(select_batch).all()
            if not room_ids:
                return deleted_count
            delete_rooms(connection, room_ids)
        deleted_count += len(room_ids)
