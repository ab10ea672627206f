"""The participantId is a secret: only its SHA-256 leaves this module."""

import hashlib
import re

from halka.errors import ApiError, ErrorCode

UUID_PATTERN = re.compile(r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}")


def hash_participant_id(token: object) -> bytes:
    if not isinstance(token, str) or not UUID_PATTERN.fullmatch(token):
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return hashlib.sha256(token.lower().encode()).digest()
