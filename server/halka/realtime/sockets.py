"""The Socket.IO endpoint: connections and subscriptions."""

from functools import partial
from typing import Any
from uuid import UUID
from wsgiref.types import WSGIEnvironment

import gevent
from flask import Flask, request
from flask_socketio import ConnectionRefusedError
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.exc import OperationalError

from halka.config import Settings
from halka.database import begin_transaction
from halka.errors import ApiError, ErrorCode
from halka.identity import hash_participant_id
from halka.logs import logger
from halka.realtime import channels
from halka.realtime.channels import socketio
from halka.realtime.message_queue import RedisMessageQueue
from halka.rooms.queries import IS_ACTIVE, IS_CALLER, get_room_and_active_caller
from halka.schemas.requests import RoomReferenceSchema
from halka.serialization import SocketJson
from halka.tables import member

MAX_MESSAGE_BYTES = 4096
# Twice the default, which halves an idle socket's cost, and still under the usual 60 s idle timeout
# of proxies. The app's 30 s refetch covers a connection that died in between.
PING_INTERVAL_SECONDS = 50
REVALIDATION_INTERVAL_SECONDS = 30
PARTICIPANT_HASH_KEY = "halka.participant_hash"

LOCK_CALLER = select(member.c.id).where(IS_CALLER).with_for_update(read=True)
SELECT_INACTIVE_MEMBERS = select(member.c.room_id, member.c.id).where(
    member.c.room_id == any_(bindparam("rooms", type_=ARRAY(Uuid))), ~IS_ACTIVE
)

room_reference_schema = RoomReferenceSchema()


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    try:
        token = auth.get("token") if isinstance(auth, dict) else None
        # The environ lives as long as the connection.
        request.environ[PARTICIPANT_HASH_KEY] = hash_participant_id(token)
    except ApiError as error:
        raise ConnectionRefusedError(error.code, error.build_body()) from None


def subscribe_to_room(room_id: UUID) -> None:
    participant_hash = request.environ[PARTICIPANT_HASH_KEY]
    socket_id: str = request.sid  # type: ignore[attr-defined]
    with begin_transaction() as connection:
        # The lock delays a concurrent removal until the socket is subscribed and can be found.
        connection.execute(LOCK_CALLER, {"room": room_id, "participant": participant_hash})
        _, caller = get_room_and_active_caller(connection, room_id, participant_hash)
        channels.subscribe_socket(socket_id, room_id, caller.member_id)


@socketio.on("room:subscribe")
def handle_subscription(payload: Any = None, *extra_arguments: object) -> dict[str, object]:
    try:
        subscribe_to_room(room_reference_schema.load(payload)["room_id"])
    except ApiError as error:
        return {"error": error.build_body()}
    except OperationalError:
        return {"error": ApiError(ErrorCode.UNAVAILABLE).build_body()}
    return {}


def revalidate_subscriptions(app: Flask) -> None:
    """End inactive members' subscriptions, in case a revocation from another process was lost."""
    room_ids = channels.list_subscribed_room_ids()
    if not room_ids:
        return
    try:
        with app.app_context(), begin_transaction() as connection:
            rows = connection.execute(SELECT_INACTIVE_MEMBERS, {"rooms": room_ids}).all()
            for room_id, member_id in rows:
                channels.unsubscribe_member(room_id, member_id)
    except (ApiError, OperationalError) as error:
        logger.warning("Subscriptions not revalidated: %s", type(error).__name__)


def revalidate_periodically(app: Flask) -> None:
    while True:
        gevent.sleep(REVALIDATION_INTERVAL_SECONDS)
        revalidate_subscriptions(app)


def is_origin_allowed(settings: Settings, origin: str | None, environ: WSGIEnvironment) -> bool:
    """React Native sends the server's own address as the origin."""
    if origin is None or origin == settings.public_url or origin in settings.allowed_origins:
        return True
    return bool(origin.partition("://")[2] == environ.get("HTTP_HOST"))


def close_sockets() -> None:
    """Close the transports, so that clients reconnect. A Socket.IO disconnect would be final."""
    engine = socketio.server.eio
    for socket_id in list(engine.sockets):
        gevent.spawn(engine.disconnect, socket_id)


def init_sockets(app: Flask, settings: Settings) -> None:
    message_queue = None
    if settings.redis_url:
        message_queue = RedisMessageQueue(
            settings.redis_url, partial(revalidate_subscriptions, app)
        )
        gevent.spawn(revalidate_periodically, app)
    socketio.init_app(
        app,
        async_mode="gevent",
        client_manager=message_queue,
        # Without polling, a connection stays on one process and needs no sticky routing.
        transports=["websocket"],
        cors_allowed_origins=partial(is_origin_allowed, settings),
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        ping_interval=PING_INTERVAL_SECONDS,
        json=SocketJson,
        manage_session=False,
        logger=logger,
        engineio_logger=logger,
    )
