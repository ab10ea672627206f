"""Request bodies and parameters."""

from typing import Any

from marshmallow import EXCLUDE, ValidationError, fields, post_load, validate, validates_schema

from halka.records import RoomType
from halka.rooms import rules
from halka.schemas.fields import (
    MAX_SAFE_INTEGER,
    BoundedInteger,
    CamelCaseSchema,
    Choice,
    Nickname,
    RequestSchema,
    RoomCode,
    Text,
)


def require_distinct(indexes: list[int], field_name: str) -> None:
    if len(set(indexes)) != len(indexes):
        raise ValidationError("Task indexes must be distinct.", field_name)


class CreateRoomSchema(RequestSchema):
    id = fields.UUID(required=True, metadata={"description": "Makes a retry idempotent."})
    title = Text(rules.TITLE_LENGTH, required=True)
    note = Text(rules.NOTE_LENGTH, load_default=None)
    type = Choice(RoomType)
    zikir_text = Text(rules.ZIKIR_TEXT_LENGTH, load_default=None)
    target = BoundedInteger(1, rules.MAX_ZIKIR_TARGET, load_default=None)
    dua_date = fields.Date(load_default=None)
    nickname = Nickname()

    @post_load
    def resolve_target(self, body: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        if body["type"] == RoomType.ZIKIR:
            if body["zikir_text"] is None:
                raise ValidationError("Required when type is zikir.", "zikirText")
            if body["target"] is None:
                raise ValidationError("Required when type is zikir.", "target")
            return body
        task_count = rules.TASK_COUNTS[body["type"]]
        if body["zikir_text"] is not None:
            raise ValidationError("Allowed only when type is zikir.", "zikirText")
        if body["target"] not in (None, task_count):
            raise ValidationError(f"Must be {task_count} when type is {body['type']}.", "target")
        return {**body, "target": task_count}


class JoinRoomSchema(RequestSchema):
    code = RoomCode()
    nickname = Nickname()


class RestartRoomSchema(RequestSchema):
    id = fields.UUID(required=True, metadata={"description": "The id of the next room."})
    rotate_tasks = fields.Boolean(required=True, truthy={True}, falsy={False})


class SnapshotQuerySchema(RequestSchema):
    class Meta:
        unknown = EXCLUDE

    since_revision = BoundedInteger(0, MAX_SAFE_INTEGER, strict=False)


class RoomReferenceSchema(RequestSchema):
    """The payload of room:subscribe and of room:deleted."""

    room_id = fields.UUID(required=True)


class WriteSchema(RequestSchema):
    sequence = BoundedInteger(1, MAX_SAFE_INTEGER, required=True)


class ClaimTaskSchema(WriteSchema):
    index = BoundedInteger(1, rules.MAX_TASK_INDEX)


class ClaimTasksSchema(WriteSchema):
    indexes = fields.List(
        BoundedInteger(1, rules.MAX_TASK_INDEX),
        required=True,
        validate=validate.Length(1, rules.MAX_TASK_INDEX),
    )

    @validates_schema
    def validate_indexes(self, body: dict[str, Any], **kwargs: Any) -> None:
        require_distinct(body["indexes"], "indexes")


class AssignmentSchema(CamelCaseSchema):
    index = BoundedInteger(1, rules.MAX_TASK_INDEX, required=True)
    member_id = fields.UUID(required=True)


class DistributeTasksSchema(WriteSchema):
    assignments = fields.List(
        fields.Nested(AssignmentSchema),
        required=True,
        validate=validate.Length(1, rules.MAX_TASK_INDEX),
    )

    @post_load
    def map_indexes_to_members(self, body: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        assignments = body["assignments"]
        require_distinct([item["index"] for item in assignments], "assignments")
        return {**body, "assignments": {item["index"]: item["member_id"] for item in assignments}}


class ReassignTaskSchema(WriteSchema):
    member_id = fields.UUID(required=True)


class AddMemberSchema(WriteSchema):
    id = fields.UUID(required=True, metadata={"description": "The new member's id."})
    nickname = Nickname()


class EditRoomSchema(WriteSchema):
    title = Text(rules.TITLE_LENGTH, required=True)
    note = Text(rules.NOTE_LENGTH, required=True, allow_none=True)
    dua_date = fields.Date(required=True, allow_none=True)


class ZikirDeltaSchema(WriteSchema):
    delta = fields.Integer(
        required=True,
        strict=True,
        validate=[
            validate.Range(-rules.MAX_DELTA, rules.MAX_DELTA),
            validate.NoneOf([0], error="Must not be 0."),
        ],
    )
    member_id = fields.UUID(
        metadata={"description": "A member without the app, for whom the creator counts."}
    )
