"""flask-smorest, set up with this API's error body and JSON parsing."""

import json
from typing import Any

import flask_smorest
from flask import Flask, Request
from flask.typing import ResponseReturnValue
from marshmallow import Schema
from sqlalchemy.exc import OperationalError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import HTTPException

from halka.errors import ApiError, ErrorCode, InvalidFieldError
from halka.logs import logger
from halka.schemas.requests import RoomReferenceSchema
from halka.schemas.responses import ErrorSchema, RoomChangesSchema, SubscriptionResultSchema

MAX_BODY_BYTES = 16 * 1024

ERROR_CODES_BY_STATUS: dict[int | None, ErrorCode] = {
    400: ErrorCode.VALIDATION_FAILED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}


class StrictJsonParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        # Werkzeug truncates a chunked body at its limit; one more byte reveals the excess.
        req.max_content_length = MAX_BODY_BYTES + 1
        body = req.get_data()
        if len(body) > MAX_BODY_BYTES:
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
        # The stock parser lets the errors for a 5,000-digit number or deep nesting become a 500.
        try:
            return json.loads(body)
        except (ValueError, RecursionError):
            raise InvalidFieldError("body", "Must be a valid JSON object.") from None


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = StrictJsonParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema

    def handle_http_exception(self, error: HTTPException) -> ResponseReturnValue:
        api_error = ApiError(ERROR_CODES_BY_STATUS.get(error.code, ErrorCode.INTERNAL_ERROR))
        headers = [header for header in error.get_headers() if header[0] != "Content-Type"]
        return api_error.build_body(), api_error.status, headers


def handle_api_error(error: ApiError) -> ResponseReturnValue:
    return error.build_body(), error.status


def handle_database_outage(error: OperationalError) -> ResponseReturnValue:
    logger.warning("Database unavailable: %s", type(error.orig).__name__)
    return handle_api_error(ApiError(ErrorCode.UNAVAILABLE))


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Halka", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    api = Api(app)
    components = api.spec.components
    components.security_scheme("participantId", {"type": "http", "scheme": "bearer"})
    # Socket payloads appear on no route.
    components.schema("RoomChanges", schema=RoomChangesSchema)
    components.schema("RoomReference", schema=RoomReferenceSchema)
    components.schema("SubscriptionResult", schema=SubscriptionResultSchema)
    return api
