from dataclasses import replace
from unittest.mock import Mock
from uuid import UUID

from halka.identity import hash_participant_id
from halka.realtime import events
from halka.records import RoomChanges
from halka.rooms.snapshots import read_snapshot


def test_burst_becomes_one_event_with_each_latest_share(app, zikir, member, monkeypatch):
    with app.app_context():
        state = read_snapshot(UUID(zikir["id"]), hash_participant_id(member.token))
    spawn_later, emit = Mock(), Mock()
    monkeypatch.setattr(events.gevent, "spawn_later", spawn_later)
    monkeypatch.setattr(events.socketio, "emit", emit)
    # Writes can publish in another order than they committed.
    for revision, share_index, count in [(3, 0, 5), (5, 0, 9), (4, 1, 2)]:
        share = replace(state.shares[share_index], count=count)
        changes = RoomChanges(replace(state.room, revision=revision), shares=[share])
        events.publish_changes(events.RoomEvent.ZIKIR_CHANGED, changes)

    [((delay_seconds, flush, room_id), _)] = spawn_later.call_args_list
    flush(room_id)

    [((name, payload), _)] = emit.call_args_list
    assert (delay_seconds, name, payload["room"]["revision"]) == (0.25, "zikir:changed", 5)
    assert [share["count"] for share in payload["shares"]] == [9, 2]
