"""The transaction that every sequenced write runs in."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any, Concatenate, ParamSpec
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy import Connection, CursorResult, Executable, select, update

from halka.database import begin_transaction
from halka.errors import ApiError, ErrorCode
from halka.realtime.events import RoomEvent, publish_changes
from halka.records import Room, RoomChanges, RoomState, RoomStatus
from halka.rooms.queries import (
    IS_ACTIVE,
    PARTICIPANT_HASH,
    ROOM_COLUMNS,
    ROOM_ID,
    SEQUENCE,
    get_room_and_active_caller,
)
from halka.rooms.snapshots import read_snapshot
from halka.semaphore import FairSemaphore
from halka.tables import CURRENT_TIME, member, room

Arguments = ParamSpec("Arguments")

# One write holds a room's lock while the next waits for it. More would only occupy connections
# that other rooms need.
MAX_CONNECTIONS_PER_ROOM = 2
room_semaphores: WeakValueDictionary[UUID | str, FairSemaphore] = WeakValueDictionary()

INCREMENT_REVISION = (
    update(room)
    .values(revision=room.c.revision + 1, updated_at=CURRENT_TIME)
    .returning(*ROOM_COLUMNS)
)
LOCK_ROOM = INCREMENT_REVISION.where(room.c.id == ROOM_ID)

# A statement that waited for the lock does not see the previous writer's rows, so a write reads
# nothing until this one has returned. The sequence can be stored in it, because an UPDATE checks
# its conditions again on the row's latest version. That saves a round trip under the lock.
LOCKED_ROOM = LOCK_ROOM.cte("locked_room")
ADVANCED_CALLER = (
    update(member)
    .where(
        # Reading the id from the CTE locks the room before the member, as every other write does.
        member.c.room_id == select(LOCKED_ROOM.c.id).scalar_subquery(),
        member.c.participant_hash == PARTICIPANT_HASH,
        IS_ACTIVE,
        member.c.last_sequence < SEQUENCE,
    )
    .values(last_sequence=SEQUENCE)
    .returning(member.c.id)
    .cte("advanced_caller")
)
BEGIN_WRITE = select(LOCKED_ROOM, select(ADVANCED_CALLER.c.id).scalar_subquery())


@dataclass(slots=True)
class WriteRequest:
    room_id: UUID
    participant_hash: bytes
    sequence: int


@dataclass(slots=True)
class LockedRoom:
    """An open transaction that holds the room's row lock and has incremented its revision."""

    connection: Connection
    room: Room

    def execute(self, statement: Executable, **parameters: Any) -> CursorResult[*tuple[Any, ...]]:
        """Execute `statement` with ROOM_ID and NEW_REVISION bound."""
        return self.connection.execute(
            statement, {"room": self.room.id, "new_revision": self.room.revision, **parameters}
        )

    def update_room(self, **values: Any) -> None:
        statement = update(room).where(room.c.id == ROOM_ID).values(values).returning(*ROOM_COLUMNS)
        self.room = Room(*self.execute(statement).one())


@dataclass(slots=True)
class Write(LockedRoom):
    caller_id: UUID
    sequence: int


def get_room_semaphore(id_or_code: UUID | str) -> FairSemaphore:
    return room_semaphores.setdefault(id_or_code, FairSemaphore(MAX_CONNECTIONS_PER_ROOM))


def lock_room(connection: Connection, room_id: UUID) -> Room:
    """Lock the room's row and increment its revision."""
    row = connection.execute(LOCK_ROOM, {"room": room_id}).first()
    if row is None:
        raise ApiError(ErrorCode.ROOM_NOT_FOUND)
    return Room(*row)


def require_open(current_room: Room) -> None:
    if current_room.status == RoomStatus.CLOSED:
        raise ApiError(ErrorCode.ROOM_CLOSED)
    if current_room.status == RoomStatus.COMPLETED:
        raise ApiError(ErrorCode.ROOM_COMPLETED)


def require_creator(current_room: Room, member_id: UUID) -> None:
    if member_id != current_room.creator_id:
        raise ApiError(ErrorCode.CREATOR_ONLY)


def begin_write(connection: Connection, request: WriteRequest) -> Write | None:
    """Lock the room and store the sequence. Return None for a duplicate sequence."""
    parameters = {
        "room": request.room_id,
        "participant": request.participant_hash,
        "sequence": request.sequence,
    }
    row = connection.execute(BEGIN_WRITE, parameters).first()
    if row is None or row[-1] is None:
        # Raises if the cause is the room or the membership, and not the sequence.
        get_room_and_active_caller(connection, request.room_id, request.participant_hash)
        return None
    *room_values, caller_id = row
    locked_room = Room(*room_values)
    require_open(locked_room)
    return Write(connection, locked_room, caller_id, request.sequence)


def sequenced_write(
    event: RoomEvent,
) -> Callable[
    [Callable[Concatenate[Write, Arguments], RoomChanges]],
    Callable[Concatenate[WriteRequest, Arguments], RoomState],
]:
    """Turn a function of a Write into a service of a WriteRequest, applied at most once.

    The sequence is committed together with the changes, and `event` is published afterwards.
    A duplicate sequence changes nothing and returns the snapshot.
    """

    def decorate(
        apply_changes: Callable[Concatenate[Write, Arguments], RoomChanges],
    ) -> Callable[Concatenate[WriteRequest, Arguments], RoomState]:
        @wraps(apply_changes)
        def run_write(
            request: WriteRequest, /, *args: Arguments.args, **kwargs: Arguments.kwargs
        ) -> RoomState:
            with get_room_semaphore(request.room_id), begin_transaction() as connection:
                write = begin_write(connection, request)
                if write is None:
                    connection.rollback()
                else:
                    changes = apply_changes(write, *args, **kwargs)
            if write is None:
                return read_snapshot(request.room_id, request.participant_hash)
            publish_changes(event, changes)
            return RoomState(
                changes.room,
                changes.members,
                changes.tasks,
                changes.shares,
                write.caller_id,
                write.sequence,
            )

        return run_write

    return decorate
