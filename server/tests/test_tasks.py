import pytest

from tests.support.api import (
    Participant,
    generate_id,
    get_invalid_field,
    get_refusal,
    list_values,
    map_concurrently,
)


def summarize_tasks(state):
    return [(task["index"], task["state"], task["assigneeId"]) for task in state["tasks"]]


def test_claim_takes_the_lowest_free_task(hatim, creator, member):
    creator.write(hatim, "tasks/claim-batch", indexes=[1, 3])

    assert summarize_tasks(member.write(hatim, "tasks/claim")) == [
        (2, "assigned", member.member_id)
    ]


def test_30_simultaneous_claims_give_30_distinct_tasks(hatim, server):
    participants = [Participant(server.url) for _ in range(30)]
    for index, participant in enumerate(participants):
        participant.join(hatim, f"Üye {index}")

    results = map_concurrently(lambda item: item.write(hatim, "tasks/claim"), participants)

    assert sorted(result["tasks"][0]["index"] for result in results) == list(range(1, 31))


def test_claim_without_a_free_task_is_refused(hatim, creator, member):
    creator.write(hatim, "tasks/claim-batch", indexes=list(range(1, 31)))

    assert get_refusal(member.send_write(hatim, "tasks/claim")) == (409, "no_free_task")


def test_claim_of_a_taken_index_is_refused(hatim, creator, member):
    creator.write(hatim, "tasks/claim", index=5)

    assert get_refusal(member.send_write(hatim, "tasks/claim", index=5)) == (409, "task_taken")


def test_batch_with_a_taken_index_changes_nothing(hatim, creator, member):
    creator.write(hatim, "tasks/claim", index=5)
    expected = member.fetch(hatim)

    response = member.send_write(hatim, "tasks/claim-batch", indexes=[4, 5, 6])

    assert get_refusal(response) == (409, "task_taken")
    assert member.fetch(hatim) == expected


@pytest.mark.parametrize(
    ("path", "body", "field"),
    [
        ("tasks/claim", {"index": 31}, "index"),
        ("tasks/claim-batch", {"indexes": [30, 31]}, "indexes"),
        ("tasks/31/complete", {}, "index"),
    ],
)
def test_index_past_the_last_task_is_invalid(hatim, creator, path, body, field):
    assert get_invalid_field(creator.send_write(hatim, path, **body)) == field


@pytest.mark.parametrize("path", ["tasks/claim", "tasks/1/complete"])
def test_zikir_room_has_no_tasks(zikir, creator, path):
    assert get_refusal(creator.send_write(zikir, path)) == (409, "wrong_room_type")


def test_distribute_assigns_each_task_to_its_member(hatim, creator, member):
    assignments = [
        {"index": 2, "memberId": member.member_id},
        {"index": 1, "memberId": creator.member_id},
    ]

    assert summarize_tasks(creator.write(hatim, "tasks/distribute", assignments=assignments)) == [
        (1, "assigned", creator.member_id),
        (2, "assigned", member.member_id),
    ]


def test_distribute_over_a_taken_task_is_refused(hatim, creator, member):
    member.write(hatim, "tasks/claim")
    assignments = [{"index": index, "memberId": creator.member_id} for index in (1, 2)]

    response = creator.send_write(hatim, "tasks/distribute", assignments=assignments)

    assert get_refusal(response) == (409, "task_taken")


def test_distribute_to_a_member_who_left_is_refused(hatim, creator, member):
    member.write(hatim, "leave")
    assignments = [{"index": 1, "memberId": member.member_id}]

    response = creator.send_write(hatim, "tasks/distribute", assignments=assignments)

    assert get_refusal(response) == (404, "member_not_found")


@pytest.mark.parametrize("action", ["release", "complete", "reopen"])
def test_member_cannot_change_a_task_of_another(hatim, creator, member, action):
    creator.write(hatim, "tasks/claim")

    assert get_refusal(member.send_write(hatim, f"tasks/1/{action}")) == (409, "not_assignee")


def test_creator_releases_a_task_of_another(hatim, creator, member):
    member.write(hatim, "tasks/claim")

    assert summarize_tasks(creator.write(hatim, "tasks/1/release")) == [(1, "free", None)]


def test_done_task_can_be_neither_released_nor_reassigned(hatim, creator, member):
    creator.write(hatim, "tasks/1/complete")

    release = creator.send_write(hatim, "tasks/1/release")
    reassignment = creator.send_write(hatim, "tasks/1/reassign", memberId=member.member_id)

    assert get_refusal(release) == (409, "not_assignee")
    assert get_refusal(reassignment) == (409, "task_taken")


def test_task_that_the_creator_completes_keeps_its_assignee(hatim, creator, member):
    member.write(hatim, "tasks/claim")

    state = creator.write(hatim, "tasks/1/complete")

    assert summarize_tasks(state) == [(1, "done", member.member_id)]


def test_free_task_that_the_creator_completes_becomes_theirs(hatim, creator):
    state = creator.write(hatim, "tasks/4/complete")

    assert summarize_tasks(state) == [(4, "done", creator.member_id)]


def test_completing_a_done_task_leaves_it_unchanged(hatim, creator, member):
    member.write(hatim, "tasks/claim")
    expected = creator.write(hatim, "tasks/1/complete")["tasks"][0]

    member.write(hatim, "tasks/1/complete")

    assert member.fetch(hatim)["tasks"][0] == expected


def test_last_done_task_completes_the_room(hatim, creator):
    rooms = [creator.write(hatim, f"tasks/{index}/complete")["room"] for index in range(1, 31)]

    assert list_values(rooms, "status") == ["open"] * 29 + ["completed"]
    assert get_refusal(creator.send_write(hatim, "tasks/1/reopen")) == (410, "room_completed")


def test_reopened_task_returns_to_its_assignee(hatim, member):
    member.write(hatim, "tasks/claim")
    member.write(hatim, "tasks/1/complete")

    state = member.write(hatim, "tasks/1/reopen")

    assert summarize_tasks(state) == [(1, "assigned", member.member_id)]


def test_reopened_task_is_free_if_its_assignee_left(hatim, creator, member):
    member.write(hatim, "tasks/claim")
    member.write(hatim, "tasks/1/complete")
    member.write(hatim, "leave")

    assert summarize_tasks(creator.write(hatim, "tasks/1/reopen")) == [(1, "free", None)]


def test_reopening_a_task_that_is_not_done_changes_no_task(hatim, member):
    member.write(hatim, "tasks/claim")

    assert member.write(hatim, "tasks/1/reopen")["tasks"] == []


def test_reassign_moves_a_task_to_a_member_without_the_app(hatim, creator, member):
    member.write(hatim, "tasks/claim")
    relative_id = creator.add_member(hatim, "Babaanne")

    state = creator.write(hatim, "tasks/1/reassign", memberId=relative_id)

    assert summarize_tasks(state) == [(1, "assigned", relative_id)]


def test_reassign_to_an_unknown_member_is_refused(hatim, creator):
    response = creator.send_write(hatim, "tasks/1/reassign", memberId=generate_id())

    assert get_refusal(response) == (404, "member_not_found")
