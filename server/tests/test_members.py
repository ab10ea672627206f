import pytest

from tests.support.api import (
    Participant,
    generate_id,
    get_body,
    get_refusal,
    list_values,
    map_concurrently,
)


def test_join_accepts_a_code_as_people_type_it(hatim, outsider):
    typed_code = f" {hatim['code'][:3]}-{hatim['code'][3:]} ".lower()

    assert get_body(outsider.send_join(typed_code, "Elif"))["room"]["id"] == hatim["id"]


def test_unknown_code_is_not_found(outsider):
    assert get_refusal(outsider.send_join("ZZZZZZ", "Elif")) == (404, "room_not_found")


def test_joining_twice_changes_nothing(hatim, member):
    expected = member.fetch(hatim)

    assert member.join(hatim, "Başka") == expected


@pytest.mark.parametrize(
    ("existing", "duplicate"),
    [
        ("İSMAİL", "ismail"),
        ("IŞIK", "ışık"),
        ("ALI", "ali"),
        ("Ali  Veli", " ali veli "),
        ("Ali", "A\u200bli"),
        ("Gül", "Gu\u0308l"),
    ],
)
def test_equal_nickname_is_taken(creator, member, existing, duplicate):
    room = creator.create_room(nickname=existing)

    assert get_refusal(member.send_join(room["code"], duplicate)) == (409, "nickname_taken")


def test_nicknames_that_differ_by_a_diacritic_are_distinct(creator, member):
    room = creator.create_room(nickname="Gül")

    assert list_values(member.join(room, "Gul")["members"], "nickname") == ["Gül", "Gul"]


def test_one_of_simultaneous_joins_gets_the_nickname(hatim, server):
    responses = map_concurrently(
        lambda _: Participant(server.url).send_join(hatim["code"], "Elif"), range(8)
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_only_an_active_member_can_join_a_closed_room(hatim, creator, member, outsider):
    creator.write(hatim, "close")

    assert member.join(hatim, "Mehmet")["room"]["status"] == "closed"
    assert get_refusal(outsider.send_join(hatim["code"], "Elif")) == (410, "room_closed")


def test_completed_room_cannot_be_joined(zikir, member, outsider):
    member.write(zikir, "zikir-deltas", delta=100)

    assert get_refusal(outsider.send_join(zikir["code"], "Elif")) == (410, "room_completed")


def test_removal_frees_assigned_tasks_and_keeps_done_ones(hatim, creator, member):
    member.write(hatim, "tasks/claim-batch", indexes=[1, 2])
    member.write(hatim, "tasks/1/complete")

    creator.remove_member(hatim, member)

    tasks = creator.fetch(hatim)["tasks"][:2]
    assert list_values(tasks, "state") == ["done", "free"]
    assert list_values(tasks, "assigneeId") == [member.member_id, None]


def test_removed_member_can_neither_read_nor_rejoin(hatim, creator, member):
    creator.remove_member(hatim, member)

    assert get_refusal(member.send_fetch(hatim)) == (403, "member_removed")
    assert get_refusal(member.send_join(hatim["code"], "Yeni")) == (403, "member_removed")


def test_removal_frees_the_nickname(hatim, creator, member, outsider):
    creator.remove_member(hatim, member)

    members = outsider.join(hatim, "Mehmet")["members"]

    assert list_values(members, "removed") == [False, True, False]


def test_member_of_another_room_cannot_be_removed(hatim, creator, outsider):
    outsider.create_room()

    response = creator.send_write(hatim, f"members/{outsider.member_id}/remove")

    assert get_refusal(response) == (404, "member_not_found")


def test_creator_can_neither_leave_nor_be_removed(hatim, creator):
    for path in ("leave", f"members/{creator.member_id}/remove"):
        assert get_refusal(creator.send_write(hatim, path)) == (409, "creator_cannot_leave")


def test_leaving_frees_tasks_and_ends_access(hatim, member):
    member.write(hatim, "tasks/claim")

    assert list_values(member.write(hatim, "leave")["tasks"], "state") == ["free"]
    assert get_refusal(member.send_fetch(hatim)) == (403, "not_member")
    assert get_refusal(member.send_write(hatim, "tasks/claim")) == (403, "not_member")


def test_rejoining_reactivates_the_member_with_count_and_sequence(zikir, member):
    member_id = member.write(zikir, "zikir-deltas", delta=10)["memberId"]
    member.write(zikir, "leave")

    state = member.join(zikir, "Mehmet Ali")

    assert (state["memberId"], state["lastSequence"]) == (member_id, 2)
    assert list_values(state["members"], "nickname") == ["Ayşe", "Mehmet Ali"]
    assert [(share["share"], share["count"]) for share in state["shares"]] == [(45, 0), (55, 10)]


def test_added_member_has_no_app(hatim, creator):
    creator.add_member(hatim, "Babaanne")

    assert list_values(creator.fetch(hatim)["members"], "hasApp") == [True, True, False]


def test_added_member_needs_a_free_nickname(hatim, creator):
    response = creator.send_write(hatim, "members", id=generate_id(), nickname="MEHMET")

    assert get_refusal(response) == (409, "nickname_taken")


def test_added_member_needs_an_unused_id(hatim, creator, member):
    response = creator.send_write(hatim, "members", id=member.member_id, nickname="Dede")

    assert get_refusal(response) == (409, "id_taken")
