"""JSON encoding for responses and events."""

import json
from datetime import UTC, date, datetime
from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider


def format_date(value: date) -> str:
    """A datetime is UTC with milliseconds, the format that every JavaScript engine must parse."""
    if isinstance(value, datetime):
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
    return value.isoformat()


def encode_json(value: object) -> bytes:
    return orjson.dumps(value, default=format_date, option=orjson.OPT_PASSTHROUGH_DATETIME)


class ResponseJsonProvider(DefaultJSONProvider):
    sort_keys = False

    def response(self, *args: Any, **kwargs: Any) -> Response:
        return Response(encode_json(args[0] if args else kwargs), mimetype=self.mimetype)


class SocketJson:
    """The interface of the json module, which python-socketio expects."""

    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(value: object, **options: object) -> str:
        return encode_json(value).decode()
