"""Flask-SocketIO's message queue on Redis.

The stock RedisManager publishes inside the request, waits up to a minute between reconnections, and
cannot end a subscription that another process holds without knowing the socket's id.
"""

import json
from collections import deque
from collections.abc import Callable, Iterator
from typing import Any
from uuid import UUID

import gevent
from gevent.event import Event
from redis import Redis, RedisError
from socketio import PubSubManager

from halka.logs import logger
from halka.realtime.channels import unsubscribe_member
from halka.serialization import encode_json

RETRY_INTERVAL_SECONDS = 0.5
SOCKET_TIMEOUT_SECONDS = 5
MAX_UNSENT_MESSAGE_COUNT = 1000
REVOCATION_METHOD = "revoke_subscription"


class RedisMessageQueue(PubSubManager):
    name = "redis"

    def __init__(self, url: str, on_subscribed: Callable[[], None]) -> None:
        """`on_subscribed` runs after each (re)connection, before any message is delivered."""
        super().__init__(channel="halka")
        self.redis = Redis.from_url(
            url,
            socket_connect_timeout=SOCKET_TIMEOUT_SECONDS,
            socket_timeout=SOCKET_TIMEOUT_SECONDS,
        )
        self.on_subscribed = on_subscribed
        # A long outage drops the oldest events; clients recover them with their periodic fetch.
        self.unsent_messages: deque[bytes] = deque(maxlen=MAX_UNSENT_MESSAGE_COUNT)
        self.has_unsent_messages = Event()
        gevent.spawn(self.send_messages)

    def publish_revocation(self, room_id: UUID, member_id: UUID) -> None:
        self._publish(
            {
                "method": REVOCATION_METHOD,
                "host_id": self.host_id,
                "room_id": str(room_id),
                "member_id": str(member_id),
            }
        )

    def send_messages(self) -> None:
        while self.has_unsent_messages.wait():
            self.has_unsent_messages.clear()
            pipeline = self.redis.pipeline(transaction=False)
            while self.unsent_messages:
                pipeline.publish(self.channel, self.unsent_messages.popleft())
            try:
                pipeline.execute()
            except RedisError as error:
                logger.warning("Events not published to Redis: %s", type(error).__name__)

    def _publish(self, data: dict[str, Any]) -> None:
        self.unsent_messages.append(encode_json(data))
        self.has_unsent_messages.set()

    def _listen(self) -> Iterator[dict[str, Any]]:
        while True:
            try:
                for message in self.receive_messages():
                    if message["method"] != REVOCATION_METHOD:
                        yield message
                    elif message["host_id"] != self.host_id:
                        unsubscribe_member(UUID(message["room_id"]), UUID(message["member_id"]))
            except RedisError as error:
                logger.warning("Events not received from Redis: %s", type(error).__name__)
                gevent.sleep(RETRY_INTERVAL_SECONDS)

    def receive_messages(self) -> Iterator[dict[str, Any]]:
        with self.redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                message = subscription.get_message(timeout=SOCKET_TIMEOUT_SECONDS)
                if message is None:
                    # Only a write reveals a connection that the network dropped silently.
                    subscription.ping()
                elif message["type"] == "subscribe":
                    self.on_subscribed()
                elif message["type"] == "message":
                    yield json.loads(message["data"])
