import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import create_engine

from tests.support.api import get_refusal, list_values, map_concurrently
from tests.support.writes import CREATOR_WRITES, MEMBER_WRITES, prepare_write

ALL_WRITES = [*CREATOR_WRITES, *MEMBER_WRITES, "leave"]


@pytest.mark.parametrize("name", CREATOR_WRITES + MEMBER_WRITES)
def test_replay_changes_nothing_and_returns_the_snapshot(name, creator, member):
    room, path, body = prepare_write(name, creator, member)
    author = creator if name in CREATOR_WRITES else member
    author.write(room, path, sequence=50, **body)
    expected = author.fetch(room)

    replayed = author.write(room, path, sequence=50, **body)

    replayed.pop("appliedDelta", None)
    assert replayed == expected == author.fetch(room)


def test_replayed_leave_does_not_undo_a_rejoin(hatim, member):
    member.write(hatim, "leave", sequence=5)
    member.join(hatim, "Mehmet")

    state = member.write(hatim, "leave", sequence=5)

    assert list_values(state["members"], "removed") == [False, False]


@pytest.mark.parametrize("name", ALL_WRITES)
def test_write_increments_the_revision_and_returns_the_changed_records(name, creator, member):
    room, path, body = prepare_write(name, creator, member)
    author = creator if name in CREATOR_WRITES else member
    revision = creator.fetch(room)["room"]["revision"]

    result = author.write(room, path, **body)

    expected = creator.fetch(room, sinceRevision=revision)
    assert result["room"]["revision"] == revision + 1
    for key in ("room", "members", "tasks", "shares"):
        assert result[key] == expected[key]


@pytest.mark.parametrize("name", CREATOR_WRITES)
def test_member_cannot_make_a_creator_write(name, creator, member):
    room, path, body = prepare_write(name, creator, member)
    expected = member.fetch(room)

    assert get_refusal(member.send_write(room, path, **body)) == (403, "creator_only")
    assert member.fetch(room) == expected


@pytest.mark.parametrize("name", ALL_WRITES)
def test_outsider_cannot_write(name, creator, member, outsider):
    room, path, body = prepare_write(name, creator, member)
    expected = creator.fetch(room)

    assert get_refusal(outsider.send_write(room, path, **body)) == (403, "not_member")
    assert creator.fetch(room) == expected


@pytest.mark.parametrize("name", [*MEMBER_WRITES, "leave"])
def test_removed_member_cannot_write(name, creator, member):
    room, path, body = prepare_write(name, creator, member)
    creator.remove_member(room, member)

    assert get_refusal(member.send_write(room, path, **body)) == (403, "member_removed")


@pytest.mark.parametrize("name", ALL_WRITES)
def test_closed_room_is_read_only(name, creator, member):
    room, path, body = prepare_write(name, creator, member)
    creator.write(room, "close")
    author = creator if name in CREATOR_WRITES else member

    assert get_refusal(author.send_write(room, path, **body)) == (410, "room_closed")


def test_sequence_below_the_last_changes_nothing(hatim, member):
    member.write(hatim, "tasks/claim", sequence=10)

    state = member.write(hatim, "tasks/claim", sequence=9)

    assert state["lastSequence"] == 10
    assert list_values(state["tasks"], "state").count("assigned") == 1


def test_simultaneous_copies_of_a_write_apply_once(zikir, member):
    results = map_concurrently(
        lambda _: member.write(zikir, "zikir-deltas", sequence=1, delta=10), range(10)
    )

    assert list_values(results, "appliedDelta") == [10] * 10
    assert list_values(member.fetch(zikir)["shares"], "count") == [0, 10]


def wait_until_blocked(database):
    query = (
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    deadline = time.monotonic() + 10
    while database.exec_driver_sql(query).scalar() == 0:
        assert time.monotonic() < deadline
        time.sleep(0.01)


def test_write_that_waited_behind_its_removal_is_refused(database, database_url, hatim, member):
    parameters = {"room": hatim["id"]}
    engine = create_engine(database_url)
    with ThreadPoolExecutor() as executor, engine.begin() as removal:
        removal.exec_driver_sql("SELECT FROM room WHERE id = %(room)s FOR UPDATE", parameters)
        claim = executor.submit(member.send_write, hatim, "tasks/claim")
        wait_until_blocked(database)
        # This would deadlock if the claim had locked its member before the room.
        removal.exec_driver_sql(
            "UPDATE member SET state = 'removed' WHERE room_id = %(room)s AND nickname = 'Mehmet'",
            parameters,
        )
    engine.dispose()

    assert get_refusal(claim.result()) == (403, "member_removed")


def test_write_to_an_unknown_room_is_not_found(member):
    room = {"id": "00000000-0000-4000-8000-000000000000"}

    assert get_refusal(member.send_write(room, "tasks/claim")) == (404, "room_not_found")
