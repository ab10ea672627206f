"""Room events. They are published after commit, and may be lost or reordered."""

from enum import StrEnum
from uuid import UUID

import gevent

from halka.realtime.channels import get_room_channel, socketio, unsubscribe_member
from halka.realtime.message_queue import RedisMessageQueue
from halka.records import RoomChanges, RoomStatus
from halka.schemas.responses import RoomChangesSchema

ZIKIR_COALESCING_SECONDS = 0.25


class RoomEvent(StrEnum):
    ROOM_UPDATED = "room:updated"
    ROOM_DELETED = "room:deleted"
    MEMBER_JOINED = "member:joined"
    TASK_CHANGED = "task:changed"
    ZIKIR_CHANGED = "zikir:changed"


changes_schema = RoomChangesSchema()
pending_zikir_changes: dict[UUID, list[RoomChanges]] = {}


def emit_changes(event: RoomEvent, changes: RoomChanges) -> None:
    socketio.emit(event, changes_schema.dump(changes), to=get_room_channel(changes.room.id))


def flush_zikir_changes(room_id: UUID) -> None:
    batch = sorted(pending_zikir_changes.pop(room_id), key=lambda changes: changes.room.revision)
    latest_shares = {share.member_id: share for changes in batch for share in changes.shares}
    emit_changes(
        RoomEvent.ZIKIR_CHANGED, RoomChanges(batch[-1].room, shares=list(latest_shares.values()))
    )


def coalesce_zikir_changes(changes: RoomChanges) -> None:
    batch = pending_zikir_changes.setdefault(changes.room.id, [])
    if not batch:
        gevent.spawn_later(ZIKIR_COALESCING_SECONDS, flush_zikir_changes, changes.room.id)
    batch.append(changes)


def revoke_subscription(room_id: UUID, member_id: UUID) -> None:
    unsubscribe_member(room_id, member_id)
    if isinstance(socketio.server.manager, RedisMessageQueue):
        socketio.server.manager.publish_revocation(room_id, member_id)


def publish_changes(event: RoomEvent, changes: RoomChanges) -> None:
    if event == RoomEvent.ZIKIR_CHANGED:
        coalesce_zikir_changes(changes)
    else:
        emit_changes(event, changes)
    if event != RoomEvent.ROOM_UPDATED and changes.room.status == RoomStatus.COMPLETED:
        emit_changes(RoomEvent.ROOM_UPDATED, changes)
    for member in changes.members:
        if member.removed:
            revoke_subscription(member.room_id, member.id)


def publish_deletion(room_id: UUID) -> None:
    channel = get_room_channel(room_id)
    socketio.emit(RoomEvent.ROOM_DELETED, {"roomId": str(room_id)}, to=channel)
    socketio.close_room(channel)
