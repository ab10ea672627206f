import hashlib
import json
import re
from base64 import b64encode

from tests.support.api import Participant, generate_id, get_refusal


def list_secret_forms(participant):
    digest = hashlib.sha256(participant.token.encode()).digest()
    token = participant.token
    return [token, token.replace("-", ""), digest.hex(), b64encode(digest).decode()]


def collect_shown_text(room, creator, member, open_socket):
    """Return everything that the API shows `member` during some activity."""
    socket = open_socket(member, room)
    creator.write(room, "tasks/claim")
    creator.add_member(room, "Babaanne")
    shown = [
        socket.receive_event(),
        socket.receive_event(),
        member.join(room, "Mehmet"),
        member.write(room, "tasks/claim"),
        member.send_request("GET", "/rooms").json(),
        member.send_write(room, "close").json(),
        dict(member.send_fetch(room).headers),
    ]
    return json.dumps(shown)


def test_no_response_event_or_log_holds_a_secret(server, hatim, creator, member, open_socket):
    text = collect_shown_text(hatim, creator, member, open_socket) + server.log_path.read_text()

    secrets = list_secret_forms(creator) + list_secret_forms(member)
    assert [secret for secret in secrets if secret in text] == []


def test_no_id_shown_to_a_member_acts_as_the_creator(server, hatim, creator, member, open_socket):
    shown_text = collect_shown_text(hatim, creator, member, open_socket)
    shown_ids = set(re.findall(r"[0-9a-f-]{36}", shown_text))

    assert hatim["creatorId"] in shown_ids
    for shown_id in shown_ids:
        impostor = Participant(server.url)
        impostor.token = shown_id
        assert get_refusal(impostor.send_write(hatim, "close")) == (403, "not_member")


def test_database_holds_only_the_hash(hatim, member, database):
    query = "SELECT member::text FROM member WHERE id = %s"

    row_text = database.exec_driver_sql(query, (member.member_id,)).scalar()

    assert [form in row_text for form in list_secret_forms(member)] == [False, False, True, False]


def test_log_of_a_database_error_omits_the_row(server, hatim, outsider, database):
    nickname = generate_id()[:20]
    database.exec_driver_sql(
        f"ALTER TABLE member ADD CONSTRAINT injected_fault CHECK (nickname <> '{nickname}')"
    )
    try:
        response = outsider.send_join(hatim["code"], nickname)
    finally:
        database.exec_driver_sql("ALTER TABLE member DROP CONSTRAINT injected_fault")

    log_text = server.log_path.read_text()
    assert get_refusal(response) == (500, "internal_error")
    assert "IntegrityError" in log_text
    assert nickname not in log_text
    assert list_secret_forms(outsider)[2][:16] not in log_text


def test_log_omits_a_malformed_authorization_header(server, outsider):
    header = f"Bearer {outsider.token}"

    response = outsider.send_request("GET", "/rooms", headers={f"Authorization {header}": "x"})

    assert response.status_code == 400
    assert outsider.token not in server.log_path.read_text()
