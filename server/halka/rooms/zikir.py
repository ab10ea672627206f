"""Writes to the shares of a zikir room."""

from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from halka.errors import ApiError, ErrorCode
from halka.realtime.events import RoomEvent
from halka.records import RoomChanges, RoomStatus, RoomType, ZikirDeltaResult, ZikirShare
from halka.rooms import rules
from halka.rooms.queries import (
    IS_ACTIVE,
    IS_MEMBER_SHARE,
    JOIN_ORDER,
    MEMBER_ID,
    NEW_REVISION,
    ROOM_ID,
    SEQUENCE,
    SHARE_COLUMNS,
    get_active_member,
)
from halka.rooms.writes import LockedRoom, Write, WriteRequest, require_creator, sequenced_write
from halka.tables import CURRENT_TIME, member, zikir_share

# A rebalance can shrink a share, so the limit is never below the current count.
COUNT_LIMIT = func.greatest(
    func.greatest(zikir_share.c.share, 1) * rules.COUNT_LIMIT_FACTOR, zikir_share.c.count
)
NEW_COUNT = func.greatest(func.least(zikir_share.c.count + bindparam("delta"), COUNT_LIMIT), 0)
OTHER_SHARE = zikir_share.alias("other_share")
OTHER_MEMBERS_TOTAL = (
    select(func.coalesce(func.sum(OTHER_SHARE.c.count), 0))
    .where(OTHER_SHARE.c.room_id == ROOM_ID, OTHER_SHARE.c.member_id != MEMBER_ID)
    .scalar_subquery()
)
APPLY_DELTA = (
    update(zikir_share)
    .where(zikir_share.c.room_id == ROOM_ID, zikir_share.c.member_id == MEMBER_ID)
    .values(
        count=NEW_COUNT,
        last_applied_delta=NEW_COUNT - zikir_share.c.count,
        last_delta_sequence=SEQUENCE,
        revision=NEW_REVISION,
        updated_at=CURRENT_TIME,
    )
    .returning(*SHARE_COLUMNS, OTHER_MEMBERS_TOTAL)
)

SHARE_COUNT = select(zikir_share.c.count).where(IS_MEMBER_SHARE).scalar_subquery()
SELECT_COUNTS = (
    select(member.c.id, func.coalesce(SHARE_COUNT, 0), IS_ACTIVE)
    .where(member.c.room_id == ROOM_ID)
    .order_by(*JOIN_ORDER)
)
NEW_SHARES = (
    func.unnest(bindparam("members", type_=ARRAY(Uuid)), bindparam("shares", type_=ARRAY(Integer)))
    .table_valued("member_id", "share")
    .render_derived()
)
INSERT_SHARES = insert(zikir_share).from_select(
    ["room_id", "revision", "member_id", "share"], select(ROOM_ID, NEW_REVISION, NEW_SHARES)
)
SAVE_CHANGED_SHARES = INSERT_SHARES.on_conflict_do_update(
    constraint=zikir_share.primary_key,
    set_={name: INSERT_SHARES.excluded[name] for name in ("share", "revision", "updated_at")},
    where=zikir_share.c.share != INSERT_SHARES.excluded.share,
).returning(*SHARE_COLUMNS)


def rebalance_shares(locked: LockedRoom) -> list[ZikirShare]:
    """Split the remaining count among the active members, and return new and changed shares."""
    rows = locked.execute(SELECT_COUNTS).all()
    # An inactive member's share is their count, so that all shares add up to the target.
    shares = {member_id: count for member_id, count, _ in rows}
    remaining = locked.room.target - sum(shares.values())
    active_counts = {member_id: count for member_id, count, is_active in rows if is_active}
    active_shares = rules.split_remaining(remaining, list(active_counts.values()))
    shares.update(zip(active_counts, active_shares, strict=True))
    saved = locked.execute(SAVE_CHANGED_SHARES, members=list(shares), shares=list(shares.values()))
    return [ZikirShare(*row) for row in saved]


def resolve_share_owner(write: Write, member_id: UUID | None) -> UUID:
    if member_id is None or member_id == write.caller_id:
        return write.caller_id
    require_creator(write.room, write.caller_id)
    if get_active_member(write.connection, write.room.id, member_id).has_app:
        raise ApiError(ErrorCode.NOT_ASSIGNEE)
    return member_id


@sequenced_write(RoomEvent.ZIKIR_CHANGED)
def apply_delta(write: Write, delta: int, member_id: UUID | None) -> RoomChanges:
    if write.room.type != RoomType.ZIKIR:
        raise ApiError(ErrorCode.WRONG_ROOM_TYPE)
    owner_id = resolve_share_owner(write, member_id)
    *share_values, other_members_total = write.execute(
        APPLY_DELTA, member=owner_id, delta=delta, sequence=write.sequence
    ).one()
    share = ZikirShare(*share_values)
    if share.count + other_members_total >= write.room.target:
        write.update_room(status=RoomStatus.COMPLETED.value)
    return RoomChanges(write.room, shares=[share])


def add_delta(request: WriteRequest, delta: int, member_id: UUID | None) -> ZikirDeltaResult:
    """Apply the delta. The applied amount is read from the share, so a retry reports it too."""
    state = apply_delta(request, delta, member_id)
    owner_id = member_id or state.member_id
    applied_delta = sum(
        share.last_applied_delta
        for share in state.shares
        if share.member_id == owner_id and share.last_delta_sequence == request.sequence
    )
    return ZikirDeltaResult(
        state.room,
        state.members,
        state.tasks,
        state.shares,
        state.member_id,
        state.last_sequence,
        applied_delta,
    )
