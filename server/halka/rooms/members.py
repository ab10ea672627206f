"""Joining, adding, removing and leaving."""

from uuid import UUID, uuid4

from sqlalchemy import Text, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from halka.database import begin_transaction
from halka.errors import ApiError, ErrorCode
from halka.realtime.events import RoomEvent, publish_changes
from halka.records import Member, MemberState, Room, RoomChanges, RoomState, RoomType
from halka.rooms import rules
from halka.rooms.queries import (
    IS_ACTIVE,
    MEMBER_COLUMNS,
    MEMBER_ID,
    NEW_REVISION,
    ROOM_ID,
    find_member,
    find_room_and_caller,
)
from halka.rooms.snapshots import read_snapshot
from halka.rooms.tasks import free_member_tasks
from halka.rooms.writes import (
    INCREMENT_REVISION,
    LockedRoom,
    Write,
    get_room_semaphore,
    require_creator,
    require_open,
    sequenced_write,
)
from halka.rooms.zikir import rebalance_shares
from halka.tables import member, room

LOCK_ROOM_BY_CODE = INCREMENT_REVISION.where(room.c.code == bindparam("room_code"))

NICKNAME_KEY = bindparam("new_nickname_key", type_=Text)
COUNT_ACTIVE_MEMBERS = select(
    func.count(), func.count().filter(member.c.nickname_key == NICKNAME_KEY)
).where(member.c.room_id == ROOM_ID, IS_ACTIVE)

ACTIVE_MEMBER_VALUES = {
    "nickname": bindparam("new_nickname"),
    "nickname_key": NICKNAME_KEY,
    "state": MemberState.ACTIVE.value,
    "revision": NEW_REVISION,
}
# On a rejoin the member exists, and keeps its sequence and its position in the join order.
UPSERT_MEMBER = (
    insert(member)
    .values(
        room_id=ROOM_ID,
        id=MEMBER_ID,
        participant_hash=bindparam("participant"),
        **ACTIVE_MEMBER_VALUES,
    )
    .on_conflict_do_update(constraint=member.primary_key, set_=ACTIVE_MEMBER_VALUES)
    .returning(*MEMBER_COLUMNS)
)
DEACTIVATE_MEMBER = (
    update(member)
    .where(member.c.room_id == ROOM_ID, member.c.id == MEMBER_ID, IS_ACTIVE)
    .values(state=bindparam("new_state"), revision=NEW_REVISION)
    .returning(*MEMBER_COLUMNS)
)


def activate_member(
    locked: LockedRoom, member_id: UUID, participant_hash: bytes | None, nickname: str
) -> RoomChanges:
    nickname_key = rules.build_nickname_key(nickname)
    member_count, duplicate_count = locked.execute(
        COUNT_ACTIVE_MEMBERS, new_nickname_key=nickname_key
    ).one()
    if member_count >= rules.MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.ROOM_FULL)
    if duplicate_count > 0:
        raise ApiError(ErrorCode.NICKNAME_TAKEN)
    row = locked.execute(
        UPSERT_MEMBER,
        member=member_id,
        participant=participant_hash,
        new_nickname=nickname,
        new_nickname_key=nickname_key,
    ).one()
    changes = RoomChanges(locked.room, members=[Member(*row)])
    if locked.room.type == RoomType.ZIKIR:
        changes.shares = rebalance_shares(locked)
    return changes


def deactivate_member(write: Write, member_id: UUID, state: MemberState) -> RoomChanges:
    if member_id == write.room.creator_id:
        raise ApiError(ErrorCode.CREATOR_CANNOT_LEAVE)
    row = write.execute(DEACTIVATE_MEMBER, member=member_id, new_state=state.value).first()
    if row is None:
        raise ApiError(ErrorCode.MEMBER_NOT_FOUND)
    changes = RoomChanges(write.room, members=[Member(*row)])
    if write.room.type == RoomType.ZIKIR:
        changes.shares = rebalance_shares(write)
    else:
        changes.tasks = free_member_tasks(write, member_id)
    return changes


def join_room(code: str, participant_hash: bytes, nickname: str) -> RoomState:
    changes = None
    with get_room_semaphore(code), begin_transaction() as connection:
        row = connection.execute(LOCK_ROOM_BY_CODE, {"room_code": code}).first()
        if row is None:
            raise ApiError(ErrorCode.ROOM_NOT_FOUND)
        locked = LockedRoom(connection, Room(*row))
        _, caller = find_room_and_caller(connection, locked.room.id, participant_hash)
        if caller is not None and caller.state == MemberState.ACTIVE:
            connection.rollback()
        else:
            require_open(locked.room)
            member_id = uuid4() if caller is None else caller.member_id
            changes = activate_member(locked, member_id, participant_hash, nickname)
    if changes is not None:
        publish_changes(RoomEvent.MEMBER_JOINED, changes)
    return read_snapshot(locked.room.id, participant_hash)


@sequenced_write(RoomEvent.MEMBER_JOINED)
def add_member(write: Write, member_id: UUID, nickname: str) -> RoomChanges:
    require_creator(write.room, write.caller_id)
    if find_member(write.connection, write.room.id, member_id) is not None:
        raise ApiError(ErrorCode.ID_TAKEN)
    return activate_member(write, member_id, None, nickname)


@sequenced_write(RoomEvent.ROOM_UPDATED)
def remove_member(write: Write, member_id: UUID) -> RoomChanges:
    require_creator(write.room, write.caller_id)
    return deactivate_member(write, member_id, MemberState.REMOVED)


@sequenced_write(RoomEvent.ROOM_UPDATED)
def leave_room(write: Write) -> RoomChanges:
    return deactivate_member(write, write.caller_id, MemberState.LEFT)
