from hypothesis import given, settings
from hypothesis import strategies as st

from halka.rooms.rules import split_remaining
from tests.support.api import Participant, get_refusal, list_values, map_concurrently


def add_delta(participant, room, delta, **body):
    return participant.write(room, "zikir-deltas", delta=delta, **body)


def test_target_100_splits_into_34_33_33(zikir, outsider):
    assert list_values(outsider.join(zikir, "Elif")["shares"], "share") == [34, 33, 33]


def test_join_splits_only_the_remaining_count(zikir, member, outsider):
    add_delta(member, zikir, 20)

    assert list_values(outsider.join(zikir, "Elif")["shares"], "share") == [27, 47, 26]


def test_removed_member_keeps_their_count_as_their_share(zikir, creator, member):
    add_delta(member, zikir, 20)

    creator.remove_member(zikir, member)

    shares = creator.fetch(zikir)["shares"]
    assert [(share["share"], share["count"]) for share in shares] == [(80, 0), (20, 20)]


def test_new_share_of_zero_is_reported(creator):
    room = creator.create_zikir_room(1)

    state = creator.write(room, "members", id=room["id"], nickname="Babaanne")

    assert list_values(state["shares"], "share") == [0]


def test_delta_whose_response_was_lost_counts_once(zikir, member):
    add_delta(member, zikir, 10, sequence=1)

    retry = add_delta(member, zikir, 10, sequence=1)

    assert retry["appliedDelta"] == 10
    assert list_values(retry["shares"], "count") == [0, 10]


def test_retry_of_the_delta_that_completed_the_room_succeeds(zikir, member):
    add_delta(member, zikir, 100, sequence=1)

    assert add_delta(member, zikir, 100, sequence=1)["appliedDelta"] == 100


def test_simultaneous_deltas_all_count(creator, server):
    room = creator.create_zikir_room(1000)
    participants = [Participant(server.url) for _ in range(20)]
    for index, participant in enumerate(participants):
        participant.join(room, f"Üye {index}")

    results = map_concurrently(lambda item: add_delta(item, room, 50), participants)

    assert sum(list_values(creator.fetch(room)["shares"], "count")) == 1000
    assert [result["room"]["status"] for result in results].count("completed") == 1


def test_delta_is_applied_up_to_ten_times_the_share(creator):
    room = creator.create_zikir_room(24)
    for index in range(11):
        creator.add_member(room, f"Üye {index}")

    assert add_delta(creator, room, 23)["appliedDelta"] == 20
    assert add_delta(creator, room, 1)["appliedDelta"] == 0


def test_share_of_zero_has_a_limit_of_ten(creator, member):
    room = creator.create_zikir_room(1)
    member.join(room, "Mehmet")

    assert add_delta(member, room, 500)["appliedDelta"] == 10


def test_negative_delta_stops_at_zero(zikir, member):
    add_delta(member, zikir, 3)

    result = add_delta(member, zikir, -5)

    assert (result["appliedDelta"], result["shares"][0]["count"]) == (-3, 0)


def test_room_completes_when_the_total_reaches_the_target(zikir, creator, member):
    assert add_delta(member, zikir, 99)["room"]["status"] == "open"
    assert add_delta(creator, zikir, 1)["room"]["status"] == "completed"


def test_creator_counts_for_a_member_without_the_app(zikir, creator):
    relative_id = creator.add_member(zikir, "Babaanne")

    [share] = add_delta(creator, zikir, 7, memberId=relative_id, sequence=9)["shares"]

    assert (share["memberId"], share["count"], share["lastDeltaSequence"]) == (relative_id, 7, 9)


def test_creator_cannot_count_for_a_member_with_the_app(zikir, creator, member):
    response = creator.send_write(zikir, "zikir-deltas", delta=1, memberId=member.member_id)

    assert get_refusal(response) == (409, "not_assignee")


def test_hatim_room_has_no_shares(hatim, member):
    assert get_refusal(member.send_write(hatim, "zikir-deltas", delta=1)) == (
        409,
        "wrong_room_type",
    )


@given(st.integers(0, 1_000_000), st.lists(st.integers(0, 1_000_000), min_size=1, max_size=1000))
def test_split_is_exact_even_and_favours_the_earliest(remaining, counts):
    shares = split_remaining(remaining, counts)

    parts = [share - count for share, count in zip(shares, counts, strict=True)]
    assert sum(parts) == remaining
    assert parts == sorted(parts, reverse=True)
    assert 0 <= parts[-1] >= parts[0] - 1


@settings(max_examples=20)
@given(
    target=st.integers(1, 1_000_000),
    steps=st.lists(st.tuples(st.booleans(), st.integers(0, 9), st.floats(0, 0.5)), max_size=8),
)
def test_rebalance_covers_the_target_and_reduces_no_count(server, target, steps):
    creator = Participant(server.url)
    room = creator.create_zikir_room(target)
    active_ids, expected_counts = [], {}
    for step_index, (is_removal, choice, fraction) in enumerate(steps):
        member_id = active_ids[choice % len(active_ids)] if active_ids else creator.member_id
        if delta := int((target - sum(expected_counts.values())) * fraction):
            applied_delta = add_delta(creator, room, delta, memberId=member_id)["appliedDelta"]
            expected_counts[member_id] = expected_counts.get(member_id, 0) + applied_delta
        if is_removal and active_ids:
            creator.write(room, f"members/{member_id}/remove")
            active_ids.remove(member_id)
        else:
            active_ids.append(creator.add_member(room, f"Üye {step_index}"))

        shares = {share["memberId"]: share for share in creator.fetch(room)["shares"]}
        active_shares = [shares[key] for key in (creator.member_id, *active_ids)]
        removed_shares = [share for share in shares.values() if share not in active_shares]
        total = sum(list_values(active_shares, "share") + list_values(removed_shares, "count"))
        assert total == target
        assert {key: shares[key]["count"] for key in expected_counts} == expected_counts
