"""Response bodies and event payloads."""

from marshmallow import fields, validate

from halka.errors import ErrorCode
from halka.records import RoomStatus, RoomType, TaskState
from halka.schemas.fields import CamelCaseSchema, Choice, RecordSchema


class ErrorSchema(CamelCaseSchema):
    code = Choice(ErrorCode)
    message = fields.String(required=True)
    field = fields.String(metadata={"description": "The invalid field, for validation_failed."})


class RoomSchema(RecordSchema):
    id = fields.UUID(required=True)
    code = fields.String(required=True)
    title = fields.String(required=True)
    note = fields.String(required=True, allow_none=True)
    type = Choice(RoomType)
    zikir_text = fields.String(required=True, allow_none=True)
    target = fields.Integer(required=True)
    creator_id = fields.UUID(required=True)
    status = Choice(RoomStatus)
    dua_date = fields.Date(required=True, allow_none=True)
    next_room_id = fields.UUID(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    updated_at = fields.DateTime(required=True)
    revision = fields.Integer(required=True)


class MemberSchema(RecordSchema):
    id = fields.UUID(required=True)
    room_id = fields.UUID(required=True)
    nickname = fields.String(required=True)
    joined_at = fields.DateTime(required=True)
    removed = fields.Boolean(required=True, metadata={"description": "Was removed, or left."})
    has_app = fields.Boolean(required=True)
    revision = fields.Integer(required=True)


class TaskSchema(RecordSchema):
    room_id = fields.UUID(required=True)
    index = fields.Integer(required=True)
    assignee_id = fields.UUID(required=True, allow_none=True)
    state = Choice(TaskState)
    done_at = fields.DateTime(required=True, allow_none=True)
    revision = fields.Integer(required=True)


class ZikirShareSchema(RecordSchema):
    room_id = fields.UUID(required=True)
    member_id = fields.UUID(required=True)
    share = fields.Integer(required=True)
    count = fields.Integer(required=True)
    last_delta_sequence = fields.Integer(required=True)
    last_applied_delta = fields.Integer(required=True)
    updated_at = fields.DateTime(required=True)
    revision = fields.Integer(required=True)


class RoomChangesSchema(RecordSchema):
    room = fields.Nested(RoomSchema, required=True)
    members = fields.Nested(MemberSchema, many=True, required=True)
    tasks = fields.Nested(TaskSchema, many=True, required=True)
    shares = fields.Nested(ZikirShareSchema, many=True, required=True)


class RoomStateSchema(RoomChangesSchema):
    member_id = fields.UUID(required=True)
    last_sequence = fields.Integer(required=True)


class ZikirDeltaResultSchema(RoomStateSchema):
    applied_delta = fields.Integer(required=True)


class RoomListSchema(CamelCaseSchema):
    rooms = fields.Nested(RoomSchema, many=True, required=True)


class SubscriptionResultSchema(CamelCaseSchema):
    """The acknowledgement of room:subscribe."""

    error = fields.Nested(ErrorSchema)


class ManifestEntrySchema(CamelCaseSchema):
    name = fields.String(required=True, validate=validate.Regexp(r"^[\w-][\w.-]*$"))
    version = fields.Integer(required=True)
    sha256 = fields.String(required=True, metadata={"description": "Of the uncompressed file."})
    size_bytes = fields.Integer(required=True)


class ManifestSchema(CamelCaseSchema):
    packs = fields.Nested(ManifestEntrySchema, many=True, required=True)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))
