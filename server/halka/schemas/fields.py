"""Field types and the base classes that the schemas share."""

import re
from collections.abc import Mapping
from enum import StrEnum
from functools import cached_property
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from halka.errors import InvalidFieldError
from halka.rooms import rules

MAX_SAFE_INTEGER = 2**53 - 1

# Control characters other than white space, and surrogates, which UTF-8 cannot encode.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\ud800-\udfff]")


class CamelCaseSchema(Schema):
    """Maps snake_case attributes to camelCase keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class RequestSchema(CamelCaseSchema):
    """Reports the first invalid field as an InvalidFieldError."""

    def handle_error(self, error: ValidationError, data: Any, **kwargs: Any) -> None:
        field, reasons = next(iter(error.messages_dict.items()))
        while isinstance(reasons, Mapping):
            reasons = next(iter(reasons.values()))
        raise InvalidFieldError("body" if field == "_schema" else field, reasons[0])


class RecordSchema(CamelCaseSchema):
    """Serializes a class of halka.records by renaming its attributes.

    halka.serialization encodes the ids and dates. marshmallow's own dump, at several calls a
    field, took a tenth of a write's CPU time and most of a snapshot's.
    """

    @cached_property
    def names_by_key(self) -> dict[str, str]:
        return {str(field.data_key): name for name, field in self.dump_fields.items()}

    @cached_property
    def nested_schemas_by_key(self) -> dict[str, Schema]:
        return {
            str(field.data_key): field.schema
            for field in self.dump_fields.values()
            if isinstance(field, fields.Nested)
        }

    def dump_record(self, record: object) -> dict[str, Any]:
        values = {key: getattr(record, name) for key, name in self.names_by_key.items()}
        for key, schema in self.nested_schemas_by_key.items():
            values[key] = schema.dump(values[key])
        return values

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        if many or self.many:
            return [self.dump_record(record) for record in obj]
        return self.dump_record(obj)


class Text(fields.String):
    """Text that a user typed. It is trimmed before its length is checked."""

    def __init__(self, length: tuple[int, int], **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(*length), **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs).strip()
        if FORBIDDEN_CHARACTERS.search(text):
            raise ValidationError("Must not contain control characters or unpaired surrogates.")
        return text


class Nickname(Text):
    def __init__(self) -> None:
        super().__init__(rules.NICKNAME_LENGTH, required=True)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        nickname = super()._deserialize(*args, **kwargs)
        if nickname and not rules.build_nickname_key(nickname):
            raise ValidationError("Must contain a visible character.")
        return nickname


class RoomCode(fields.String):
    def __init__(self) -> None:
        super().__init__(
            required=True,
            validate=validate.Regexp(rules.CODE_PATTERN, error="Must be a 6-character room code."),
            metadata={"description": "Lower case, spaces and hyphens are also accepted."},
        )

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return rules.normalize_code(super()._deserialize(*args, **kwargs))


class BoundedInteger(fields.Integer):
    def __init__(self, minimum: int, maximum: int, strict: bool = True, **kwargs: Any) -> None:
        super().__init__(strict=strict, validate=validate.Range(minimum, maximum), **kwargs)


class Choice(fields.String):
    def __init__(self, choices: type[StrEnum]) -> None:
        super().__init__(required=True, validate=validate.OneOf([item.value for item in choices]))
