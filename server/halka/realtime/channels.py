"""Which of this process's sockets receive which room's events.

A subscribed socket is in two Socket.IO rooms, called channels here: its room's, to which events are
sent, and its member's, by which the socket is found when the membership ends.
"""

from uuid import UUID

from flask_socketio import SocketIO

NAMESPACE = "/"
ROOM_CHANNEL_PREFIX = "room:"

socketio = SocketIO()


def get_room_channel(room_id: UUID) -> str:
    return f"{ROOM_CHANNEL_PREFIX}{room_id}"


def get_member_channel(room_id: UUID, member_id: UUID) -> str:
    return f"member:{room_id}:{member_id}"


def subscribe_socket(socket_id: str, room_id: UUID, member_id: UUID) -> None:
    socketio.server.enter_room(socket_id, get_room_channel(room_id))
    socketio.server.enter_room(socket_id, get_member_channel(room_id, member_id))


def unsubscribe_member(room_id: UUID, member_id: UUID) -> None:
    member_channel = get_member_channel(room_id, member_id)
    for socket_id, _ in socketio.server.manager.get_participants(NAMESPACE, member_channel):
        socketio.server.leave_room(socket_id, get_room_channel(room_id))
        socketio.server.leave_room(socket_id, member_channel)


def list_subscribed_room_ids() -> list[UUID]:
    return [
        UUID(channel.removeprefix(ROOM_CHANNEL_PREFIX))
        for channel in socketio.server.manager.rooms.get(NAMESPACE, {})
        if channel and channel.startswith(ROOM_CHANNEL_PREFIX)
    ]
