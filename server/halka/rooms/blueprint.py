"""What every /rooms route shares: authentication, path parameters and OpenAPI declarations."""

from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from flask import g, request
from marshmallow import Schema, ValidationError, fields

from halka.api import Blueprint
from halka.errors import InvalidFieldError
from halka.identity import hash_participant_id
from halka.records import RoomState
from halka.rooms.rules import MAX_TASK_INDEX
from halka.rooms.writes import WriteRequest
from halka.schemas.fields import BoundedInteger
from halka.schemas.responses import RoomStateSchema

View = Callable[..., Any]

# By name in the URL: the view's argument name, the parser, and the OpenAPI schema.
PATH_PARAMETERS: dict[str, tuple[str, fields.Field[Any], dict[str, Any]]] = {
    "roomId": ("room_id", fields.UUID(), {"type": "string", "format": "uuid"}),
    "memberId": ("member_id", fields.UUID(), {"type": "string", "format": "uuid"}),
    "index": (
        "index",
        BoundedInteger(1, MAX_TASK_INDEX, strict=False),
        {"type": "integer", "minimum": 1, "maximum": MAX_TASK_INDEX},
    ),
}
ERROR_STATUSES = (401, 403, 404, 409, 410, 413, 422, 429, 503)

blueprint = Blueprint("rooms", __name__, url_prefix="/rooms")


@blueprint.before_request
def authenticate_and_parse_path() -> None:
    """Parse here, not in URL converters: theirs is a 404 that does not name the parameter."""
    if request.method == "OPTIONS":
        return
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    g.participant_hash = hash_participant_id(token if scheme.lower() == "bearer" else None)
    arguments = {}
    for name, text in (request.view_args or {}).items():
        argument_name, field, _ = PATH_PARAMETERS[name]
        try:
            arguments[argument_name] = field.deserialize(text)
        except ValidationError as error:
            raise InvalidFieldError(name, " ".join(error.messages)) from None
    request.view_args = arguments


def get_participant_hash() -> bytes:
    participant_hash: bytes = g.participant_hash
    return participant_hash


def declare_route(method: str, path: str) -> Callable[[View], View]:
    """Register an authenticated route, with its path parameters and error responses."""
    parameters = [
        {"in": "path", "name": name, "schema": schema}
        for name, (_, _, schema) in PATH_PARAMETERS.items()
        if f"<{name}>" in path
    ]

    def register_view(view: View) -> View:
        documented_view: View = blueprint.doc(
            operationId=view.__name__,
            security=[{"participantId": []}],
            responses=dict.fromkeys(ERROR_STATUSES, "DEFAULT_ERROR"),
        )(view)
        blueprint.route(path, methods=[method], parameters=parameters)(documented_view)
        return documented_view

    return register_view


def declare_write(
    path: str, body_schema: Schema, response_schema: type[Schema] = RoomStateSchema
) -> Callable[[Callable[..., RoomState]], View]:
    """Register a sequenced write at POST /rooms/{roomId}/`path`.

    The view receives a WriteRequest, then the other path parameters and body fields by name.
    """

    def register_view(view: Callable[..., RoomState]) -> View:
        @declare_route("POST", f"/<roomId>/{path}")
        @blueprint.arguments(body_schema, as_kwargs=True)
        @blueprint.response(200, response_schema)
        @wraps(view)
        def handle_write(room_id: UUID, sequence: int, **arguments: Any) -> RoomState:
            return view(WriteRequest(room_id, get_participant_hash(), sequence), **arguments)

        return handle_write

    return register_view
