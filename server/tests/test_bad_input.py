import json

import pytest

from tests.support.api import build_room_body, generate_id, get_invalid_field, get_refusal


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"id": "not-a-uuid"}, "id"),
        ({"id": 7}, "id"),
        ({"title": "   "}, "title"),
        ({"title": "a" * 61}, "title"),
        ({"title": "a\x00b"}, "title"),
        ({"title": "\ud800"}, "title"),
        ({"title": ["Hatim"]}, "title"),
        ({"title": None}, "title"),
        ({"note": "a" * 141}, "note"),
        ({"nickname": " a "}, "nickname"),
        ({"nickname": "a" * 25}, "nickname"),
        ({"nickname": "\u200b\u200b"}, "nickname"),
        ({"type": "mevlid"}, "type"),
        ({"target": 31}, "target"),
        ({"zikirText": "Estağfirullah"}, "zikirText"),
        ({"type": "zikir", "target": 10}, "zikirText"),
        ({"type": "zikir", "zikirText": "a"}, "target"),
        ({"type": "zikir", "zikirText": "a", "target": 1_000_001}, "target"),
        ({"type": "zikir", "zikirText": "a" * 1001, "target": 1}, "zikirText"),
        ({"duaDate": "2027-02-30"}, "duaDate"),
        ({"duaDate": 5}, "duaDate"),
        ({"\ud800": 1}, "?"),
        ({"creatorId": generate_id()}, "creatorId"),
    ],
    ids=lambda value: ascii(value)[:30] if isinstance(value, str) else "",
)
def test_invalid_creation_names_the_field(creator, fields, expected_field):
    assert get_invalid_field(creator.send_create(**fields)) == expected_field
    assert creator.list_room_ids() == []


@pytest.mark.parametrize("title", ["🌙" * 60, "'); DROP TABLE room; --", "<b>%s {0} :room</b>"])
def test_text_is_stored_verbatim(creator, title):
    assert creator.create_room(title=title)["title"] == title


@pytest.mark.parametrize(
    ("path", "body", "expected_field"),
    [
        *[("close", {"sequence": value}, "sequence") for value in (0, "1", 1.5, True, None, 2**63)],
        *[("zikir-deltas", {"delta": value}, "delta") for value in (0, 10_000_001, -(10**30), [])],
        ("tasks/claim-batch", {"indexes": []}, "indexes"),
        ("tasks/claim-batch", {"indexes": [1, 1]}, "indexes"),
        ("tasks/claim-batch", {"indexes": [1, "2"]}, "indexes"),
        ("tasks/distribute", {"assignments": [{"index": 1}]}, "assignments"),
        ("tasks/distribute", {"assignments": [7]}, "assignments"),
        ("tasks/0/release", {}, "index"),
        (f"tasks/{10**30}/release", {}, "index"),
        ("tasks/%00/release", {}, "index"),
        ("members/7/remove", {}, "memberId"),
        ("edit", {"title": "Kandil", "note": None}, "duaDate"),
    ],
)
def test_invalid_write_names_the_field(hatim, creator, path, body, expected_field):
    expected = creator.fetch(hatim)

    assert get_invalid_field(creator.send_write(hatim, path, **body)) == expected_field
    assert creator.fetch(hatim) == expected


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\x00", b"[" * 8000, b'{"target":' + b"9" * 5000 + b"}"],
    ids=["empty", "truncated", "array", "null", "not UTF-8", "deeply nested", "5,000 digits"],
)
def test_malformed_json_names_the_body(creator, body):
    assert get_invalid_field(creator.send_request("POST", "/rooms", data=body)) == "body"


@pytest.mark.parametrize("code", ["ABC", "ABCDE0", "ABCDE\x00", 123456])
def test_malformed_code_names_the_field(member, code):
    assert get_invalid_field(member.send_join(code, "Elif")) == "code"


def test_malformed_room_id_names_the_parameter(member):
    assert get_invalid_field(member.send_fetch({"id": "nope"})) == "roomId"


@pytest.mark.parametrize("value", ["-1", "x", str(10**30)])
def test_malformed_since_revision_names_the_parameter(hatim, member, value):
    assert get_invalid_field(member.send_fetch(hatim, sinceRevision=value)) == "sinceRevision"


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("byte_count", "expected_status"), [(16_384, 200), (16_385, 413)])
def test_body_limit_is_16_kb(creator, byte_count, expected_status, is_chunked):
    body = json.dumps(build_room_body()).encode().ljust(byte_count)

    response = creator.send_request("POST", "/rooms", data=iter([body]) if is_chunked else body)

    assert response.status_code == expected_status


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer 1234", f"Basic {'0' * 32}", "Bearer ü"])
def test_call_without_a_participant_id_is_unauthorized(creator, header):
    response = creator.send_request("GET", "/rooms", headers={"Authorization": header})

    assert get_refusal(response) == (401, "unauthorized")


def test_unknown_route_and_method_have_the_error_body(creator):
    assert get_refusal(creator.send_request("GET", "/nope")) == (404, "not_found")
    assert get_refusal(creator.send_request("PUT", "/rooms")) == (405, "method_not_allowed")
