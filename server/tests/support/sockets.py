import json

from websocket import create_connection

from tests.support.processes import TIMEOUT_SECONDS

# Engine.IO's "message" type followed by the Socket.IO packet type; the 1 is an acknowledgement id.
CONNECT = "40"
EVENT = "42"
EVENT_WITH_ID = "421"
ACKNOWLEDGEMENT = "431"
PING, PONG = "2", "3"


class RoomSocket:
    """A synchronous Socket.IO client, so that tests read packets in order and never sleep."""

    def __init__(self, server_url, **options):
        url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
        self.connection = create_connection(url, timeout=TIMEOUT_SECONDS, **options)
        self.connection.recv()
        self.events = []

    def close(self):
        self.connection.shutdown()

    def receive_packet(self):
        while (packet := self.connection.recv()) == PING:
            self.connection.send(PONG)
        return packet

    def authenticate(self, auth):
        self.connection.send(CONNECT + json.dumps(auth))
        return json.loads(self.receive_packet()[len(CONNECT) :])

    def subscribe(self, *arguments):
        self.connection.send(EVENT_WITH_ID + json.dumps(["room:subscribe", *arguments]))
        while (packet := self.receive_packet()).startswith(EVENT):
            self.events.append(json.loads(packet.removeprefix(EVENT)))
        return json.loads(packet.removeprefix(ACKNOWLEDGEMENT))[0]

    def receive_event(self):
        """Return the next event as [name, payload]."""
        if self.events:
            return self.events.pop(0)
        return json.loads(self.receive_packet().removeprefix(EVENT))

    def drain_event_names(self):
        """Return the names of the events sent so far. An acknowledgement is queued behind them."""
        self.subscribe({})
        events, self.events = self.events, []
        return [name for name, _ in events]
