"""Content packs. Files are checked on every request, so an update needs no restart."""

import gzip
import hashlib
import json
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import gevent
from flask import Response, request
from marshmallow import ValidationError

from halka.api import Blueprint
from halka.config import get_settings
from halka.errors import ApiError, ErrorCode
from halka.logs import logger
from halka.schemas.responses import ManifestSchema

MANIFEST_FILE_NAME = "manifest.json"

blueprint = Blueprint("content", __name__, url_prefix="/content")
manifest_schema = ManifestSchema()


@dataclass(frozen=True)
class ContentFile:
    body: bytes
    gzip_body: bytes
    sha256: str


@lru_cache(maxsize=32)
def load_file_version(path: Path, version: tuple[int, ...]) -> ContentFile:
    """Read and compress `path`. `version` is only the cache key."""
    body = path.read_bytes()
    # Compressing megabytes on the event loop would stall every socket in the process.
    gzip_body = gevent.get_hub().threadpool.apply(gzip.compress, (body,))
    return ContentFile(body, gzip_body, hashlib.sha256(body).hexdigest())


def load_file(file_name: str) -> ContentFile:
    path = get_settings().content_directory / file_name
    try:
        status = path.stat()
        return load_file_version(path, (status.st_ino, status.st_ctime_ns, status.st_size))
    except OSError as error:
        logger.error("Cannot read content file %s: %s", path, error.strerror)
        raise ApiError(ErrorCode.UNAVAILABLE) from None


def parse_pack_names(manifest: ContentFile) -> list[str]:
    try:
        return [entry["name"] for entry in manifest_schema.load(json.loads(manifest.body))["packs"]]
    except (ValueError, ValidationError) as error:
        logger.error("Invalid %s: %s", MANIFEST_FILE_NAME, error)
        raise ApiError(ErrorCode.UNAVAILABLE) from None


def build_response(file: ContentFile) -> Response:
    response = Response(file.body, mimetype="application/json")
    if request.accept_encodings["gzip"]:
        response.data = file.gzip_body
        response.content_encoding = "gzip"
    response.vary.add("Accept-Encoding")
    response.cache_control.no_cache = True
    response.set_etag(file.sha256, weak=True)
    response.make_conditional(request)
    return response


@blueprint.route("/manifest")
@blueprint.doc(operationId="get_manifest")
@blueprint.response(200, ManifestSchema)
@blueprint.alt_response(304, description="If-None-Match holds the current ETag.")
def get_manifest() -> Response:
    """List the packs with their versions and checksums."""
    manifest = load_file(MANIFEST_FILE_NAME)
    parse_pack_names(manifest)
    return build_response(manifest)


@blueprint.route("/<pack>")
@blueprint.doc(operationId="get_pack", responses={404: "DEFAULT_ERROR"})
@blueprint.response(200, {"type": "object", "additionalProperties": True})
@blueprint.alt_response(304, description="If-None-Match holds the current ETag.")
def get_pack(pack: str) -> Response:
    """Download a pack that the manifest lists."""
    if pack not in parse_pack_names(load_file(MANIFEST_FILE_NAME)):
        raise ApiError(ErrorCode.NOT_FOUND)
    return build_response(load_file(f"{pack}.pack"))
