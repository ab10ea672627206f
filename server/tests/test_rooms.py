import re

import pytest

from halka.rooms import rules
from tests.support.api import build_room_body, generate_id, get_body, get_refusal, list_values


@pytest.mark.parametrize(("room_type", "task_count"), [("hatim", 30), ("cevsen", 100)])
def test_new_room_has_only_free_tasks(creator, room_type, task_count):
    state = get_body(creator.send_create(type=room_type))

    assert state["room"]["target"] == task_count
    assert list_values(state["tasks"], "index") == list(range(1, task_count + 1))
    assert set(list_values(state["tasks"], "state")) == {"free"}


def test_creator_is_the_first_member(creator):
    state = get_body(creator.send_create())

    assert list_values(state["members"], "id") == [state["room"]["creatorId"]]
    assert state["memberId"] == state["room"]["creatorId"]


def test_code_has_six_unambiguous_characters(creator):
    assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", creator.create_room()["code"])


def test_timestamps_are_utc_with_milliseconds(creator):
    assert re.fullmatch(r"[\d-]{10}T[\d:]{8}\.\d{3}Z", creator.create_room()["createdAt"])


def test_code_is_regenerated_on_collision(app, hatim, outsider, monkeypatch):
    monkeypatch.setattr(rules, "generate_code", iter([hatim["code"], "AAAAA2"]).__next__)

    response = app.test_client().post(
        "/rooms", json=build_room_body(), headers={"Authorization": f"Bearer {outsider.token}"}
    )

    assert response.json["room"]["code"] == "AAAAA2"


def test_text_is_trimmed_and_a_blank_note_is_null(creator):
    room = creator.create_room(title="  Ramazan  ", note="  ", duaDate="2027-03-05")

    assert (room["title"], room["note"], room["duaDate"]) == ("Ramazan", None, "2027-03-05")


def test_retried_creation_returns_the_same_room(creator):
    room = creator.create_room()

    assert creator.create_room(id=room["id"]) == room


def test_only_the_creator_can_reuse_a_room_id(hatim, member, outsider):
    assert get_refusal(member.send_create(id=hatim["id"])) == (409, "id_taken")
    assert get_refusal(outsider.send_create(id=hatim["id"])) == (409, "id_taken")


def test_outsider_cannot_read(hatim, outsider):
    assert get_refusal(outsider.send_fetch(hatim)) == (403, "not_member")


def test_list_holds_the_rooms_with_an_active_membership(hatim, zikir, creator, member):
    member.write(zikir, "leave")

    assert member.list_room_ids() == [hatim["id"]]
    assert creator.list_room_ids() == [zikir["id"], hatim["id"]]


def test_fetch_since_the_current_revision_has_no_records(hatim, member):
    state = member.fetch(hatim, sinceRevision=2)

    assert state["room"]["revision"] == 2
    assert (state["members"], state["tasks"], state["shares"]) == ([], [], [])


def test_edit_replaces_title_note_and_dua_date(creator):
    room = creator.create_room(note="Dedem için")

    edited = creator.write(room, "edit", title="Kandil", note=None, duaDate="2027-02-01")["room"]

    assert (edited["title"], edited["note"], edited["duaDate"]) == ("Kandil", None, "2027-02-01")


def test_delete_removes_every_row(hatim, zikir, creator, member, database):
    member.write(hatim, "tasks/claim")

    assert [creator.send_delete(room).status_code for room in (hatim, zikir)] == [204, 204]
    assert get_refusal(member.send_fetch(hatim)) == (404, "room_not_found")
    for table in ("member", "task", "zikir_share"):
        query = f"SELECT count(*) FROM {table} WHERE room_id IN (%s, %s)"
        assert database.exec_driver_sql(query, (hatim["id"], zikir["id"])).scalar() == 0


def test_only_the_creator_deletes(hatim, member, outsider):
    assert get_refusal(member.send_delete(hatim)) == (403, "creator_only")
    assert get_refusal(outsider.send_delete(hatim)) == (403, "not_member")


def test_only_the_creator_restarts(hatim, creator, member, outsider):
    creator.write(hatim, "close")

    assert get_refusal(member.send_restart(hatim)) == (403, "creator_only")
    assert get_refusal(outsider.send_restart(hatim)) == (403, "not_member")


def test_open_room_cannot_be_restarted(hatim, creator):
    assert get_refusal(creator.send_restart(hatim)) == (409, "room_open")


def test_restart_copies_the_details_and_active_members(creator, member, outsider):
    room = creator.create_room(note="Dedem için", duaDate="2027-02-01")
    member.join(room, "Mehmet")
    outsider.join(room, "Misafir")
    outsider.write(room, "leave")
    creator.add_member(room, "Babaanne")
    creator.write(room, "tasks/claim")
    creator.write(room, "close")

    state = get_body(creator.send_restart(room))

    assert (state["room"]["note"], state["room"]["duaDate"]) == ("Dedem için", None)
    assert list_values(state["members"], "nickname") == ["Ayşe", "Mehmet", "Babaanne"]
    assert set(list_values(state["tasks"], "state")) == {"free"}
    assert member.fetch(room)["room"]["nextRoomId"] == state["room"]["id"]
    assert member.list_room_ids() == [state["room"]["id"], room["id"]]


def test_restart_rotates_each_task_by_one(hatim, creator, member):
    member.write(hatim, "tasks/claim-batch", indexes=[7, 30])
    member.write(hatim, "tasks/7/complete")
    creator.write(hatim, "close")

    state = member.fetch(get_body(creator.send_restart(hatim, rotateTasks=True))["room"])

    held = [task for task in state["tasks"] if task["assigneeId"] == state["memberId"]]
    assert [(task["index"], task["state"]) for task in held] == [(1, "assigned"), (8, "assigned")]


def test_restart_splits_a_zikir_target_afresh(zikir, creator, member):
    member.write(zikir, "zikir-deltas", delta=100)

    shares = get_body(creator.send_restart(zikir, rotateTasks=True))["shares"]

    assert [(share["share"], share["count"]) for share in shares] == [(50, 0), (50, 0)]


def test_retried_restart_returns_the_recorded_room(hatim, creator):
    creator.write(hatim, "close")
    expected = get_body(creator.send_restart(hatim))

    assert get_body(creator.send_restart(hatim, id=generate_id())) == expected


def test_restart_with_a_used_id_is_refused(hatim, creator):
    creator.write(hatim, "close")

    assert get_refusal(creator.send_restart(hatim, id=hatim["id"])) == (409, "id_taken")


def test_deleting_the_next_room_clears_the_link_to_it(hatim, creator):
    creator.write(hatim, "close")
    creator.send_delete(get_body(creator.send_restart(hatim))["room"])

    room = creator.fetch(hatim)["room"]

    assert (room["nextRoomId"], room["revision"]) == (None, 5)
