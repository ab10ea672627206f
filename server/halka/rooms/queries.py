"""Column lists, bind parameters and look-ups that the room services share.

Statements on frequent paths are module constants, because building one costs more than running it.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BigInteger, Connection, LargeBinary, Uuid, bindparam, select

from halka.errors import ApiError, ErrorCode
from halka.records import Member, MemberState, Room
from halka.tables import member, room, task, zikir_share

# Each list is in the field order of its class in halka.records.
ROOM_COLUMNS = tuple(room.c)
TASK_COLUMNS = tuple(task.c)
SHARE_COLUMNS = tuple(zikir_share.c)
MEMBER_COLUMNS = (
    member.c.id,
    member.c.room_id,
    member.c.nickname,
    member.c.joined_at,
    member.c.state,
    member.c.participant_hash.is_not(None).label("has_app"),
    member.c.revision,
)

# An UPDATE reserves its table's column names, so the parameters have other names.
ROOM_ID = bindparam("room", type_=Uuid)
MEMBER_ID = bindparam("member", type_=Uuid)
PARTICIPANT_HASH = bindparam("participant", type_=LargeBinary)
SEQUENCE = bindparam("sequence", type_=BigInteger)
NEW_REVISION = bindparam("new_revision", type_=BigInteger)

IS_ACTIVE = member.c.state == MemberState.ACTIVE.value
IS_CALLER = (member.c.room_id == ROOM_ID) & (member.c.participant_hash == PARTICIPANT_HASH)
# Use this in a subquery, not a join. Where most rooms are small, the planner joins the two tables
# with a nested loop that is quadratic in a large room.
IS_MEMBER_SHARE = (zikir_share.c.room_id == member.c.room_id) & (
    zikir_share.c.member_id == member.c.id
)
JOIN_ORDER = (member.c.joined_at, member.c.id)

SELECT_ROOM_AND_CALLER = (
    select(*ROOM_COLUMNS, member.c.id, member.c.state, member.c.last_sequence)
    .outerjoin(member, IS_CALLER)
    .where(room.c.id == ROOM_ID)
)
SELECT_MEMBER = select(*MEMBER_COLUMNS).where(member.c.room_id == ROOM_ID, member.c.id == MEMBER_ID)


@dataclass(slots=True)
class Caller:
    member_id: UUID
    state: str
    last_sequence: int


def find_room_and_caller(
    connection: Connection, room_id: UUID, participant_hash: bytes
) -> tuple[Room, Caller | None]:
    """Return the room and the participant's membership, if any. A removed member is refused."""
    parameters = {"room": room_id, "participant": participant_hash}
    row = connection.execute(SELECT_ROOM_AND_CALLER, parameters).first()
    if row is None:
        raise ApiError(ErrorCode.ROOM_NOT_FOUND)
    *room_values, member_id, state, last_sequence = row
    if state == MemberState.REMOVED:
        raise ApiError(ErrorCode.MEMBER_REMOVED)
    return Room(*room_values), Caller(member_id, state, last_sequence) if member_id else None


def get_room_and_active_caller(
    connection: Connection, room_id: UUID, participant_hash: bytes
) -> tuple[Room, Caller]:
    current_room, caller = find_room_and_caller(connection, room_id, participant_hash)
    if caller is None or caller.state != MemberState.ACTIVE:
        raise ApiError(ErrorCode.NOT_MEMBER)
    return current_room, caller


def find_member(connection: Connection, room_id: UUID, member_id: UUID) -> Member | None:
    row = connection.execute(SELECT_MEMBER, {"room": room_id, "member": member_id}).first()
    return None if row is None else Member(*row)


def get_active_member(connection: Connection, room_id: UUID, member_id: UUID) -> Member:
    found_member = find_member(connection, room_id, member_id)
    if found_member is None or found_member.removed:
        raise ApiError(ErrorCode.MEMBER_NOT_FOUND)
    return found_member
