"""Requests that Schemathesis generates from openapi.json, sent by the creator of a real room."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from halka.config import SERVER_DIRECTORY
from tests.support.api import Participant

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]
ROOM_OPERATIONS = [item for item in OPERATIONS if item.path.startswith("/rooms")]
CASES = [
    *[(item, GenerationMode.POSITIVE) for item in OPERATIONS],
    *[(item, GenerationMode.NEGATIVE) for item in ROOM_OPERATIONS if item.label != "GET /rooms"],
]


def prepare_room(server, path):
    """Return a new room in which the call at `path` can succeed, its caller, and another member."""
    creator, member = Participant(server.url), Participant(server.url)
    is_zikir = path.endswith("zikir-deltas")
    room = creator.create_zikir_room(1000) if is_zikir else creator.create_room(type="cevsen")
    member.join(room, "Mehmet")
    if path.endswith(("release", "reopen")):
        member.write(room, "tasks/claim-batch", indexes=list(range(1, 101)))
    if path.endswith("restart"):
        creator.write(room, "close")
    return room, member if path.endswith("leave") else creator, member


def replace_references(value, references):
    """Replace generated ids with real ones. A malformed id keeps its value."""
    if isinstance(value, list):
        return [replace_references(item, references) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        key: references[key]
        if key in references and isinstance(item, str) and len(item) == len(references[key])
        else replace_references(item, references)
        for key, item in value.items()
    }


@pytest.mark.parametrize(
    ("operation", "mode"), CASES, ids=[f"{item.label} {mode.value}" for item, mode in CASES]
)
def test_response_is_documented(server, operation, mode):
    documented = schema.raw_schema["paths"][operation.path][operation.method]["responses"]
    statuses = set()

    @seed(2027)
    @settings(max_examples=20, suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy(generation_mode=mode))
    def send_generated_request(case):
        room, caller, member = prepare_room(server, operation.path)
        references = {"roomId": room["id"], "memberId": member.member_id, "code": room["code"]}
        case.path_parameters = replace_references(case.path_parameters, references)
        case.body = replace_references(case.body, references)

        response = case.call(server.url, headers={"Authorization": f"Bearer {caller.token}"})

        statuses.add(response.status_code)
        assert response.status_code < 500
        assert str(response.status_code) in documented
        case.validate_response(
            response, checks=[content_type_conformance, response_schema_conformance]
        )

    send_generated_request()

    # The requests reached the rules, and were not all refused on the way.
    if mode == GenerationMode.NEGATIVE:
        assert 422 in statuses
    elif operation in ROOM_OPERATIONS:
        assert statuses & {200, 204}
