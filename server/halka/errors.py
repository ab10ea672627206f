"""The API's error codes, and the exception that carries one."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    NOT_MEMBER = auto()
    MEMBER_REMOVED = auto()
    CREATOR_ONLY = auto()
    ROOM_NOT_FOUND = auto()
    MEMBER_NOT_FOUND = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    NICKNAME_TAKEN = auto()
    TASK_TAKEN = auto()
    NO_FREE_TASK = auto()
    NOT_ASSIGNEE = auto()
    ROOM_FULL = auto()
    CREATOR_CANNOT_LEAVE = auto()
    ROOM_OPEN = auto()
    WRONG_ROOM_TYPE = auto()
    ID_TAKEN = auto()
    ROOM_CLOSED = auto()
    ROOM_COMPLETED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    UNAVAILABLE = auto()


STATUSES_AND_MESSAGES = {
    ErrorCode.UNAUTHORIZED: (401, "The bearer token must be a participantId (a UUID)."),
    ErrorCode.NOT_MEMBER: (403, "The caller is not a member of the room."),
    ErrorCode.MEMBER_REMOVED: (403, "The caller was removed from the room."),
    ErrorCode.CREATOR_ONLY: (403, "Only the room's creator may make this call."),
    ErrorCode.ROOM_NOT_FOUND: (404, "No room has this id or code."),
    ErrorCode.MEMBER_NOT_FOUND: (404, "memberId is not an active member of the room."),
    ErrorCode.NOT_FOUND: (404, "No resource has this path."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The resource does not support this method."),
    ErrorCode.NICKNAME_TAKEN: (409, "An active member of the room has this nickname."),
    ErrorCode.TASK_TAKEN: (409, "The task is not available."),
    ErrorCode.NO_FREE_TASK: (409, "The room has no free task."),
    ErrorCode.NOT_ASSIGNEE: (409, "The task or share is not assigned to the caller."),
    ErrorCode.ROOM_FULL: (409, "The room has reached its member limit."),
    ErrorCode.CREATOR_CANNOT_LEAVE: (409, "The creator cannot leave the room or be removed."),
    ErrorCode.ROOM_OPEN: (409, "The room must be completed or closed."),
    ErrorCode.WRONG_ROOM_TYPE: (409, "The call does not apply to this room type."),
    ErrorCode.ID_TAKEN: (409, "Another record has this id."),
    ErrorCode.ROOM_CLOSED: (410, "The room is closed."),
    ErrorCode.ROOM_COMPLETED: (410, "The room is completed."),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "The request body exceeds 16 KB."),
    ErrorCode.VALIDATION_FAILED: (422, "The request is invalid."),
    ErrorCode.RATE_LIMITED: (429, "This address exceeded a rate limit; see Retry-After."),
    ErrorCode.INTERNAL_ERROR: (500, "The server failed to handle the request."),
    ErrorCode.UNAVAILABLE: (503, "The service is temporarily unavailable."),
}


class ApiError(Exception):
    """A refusal. Raised inside a transaction, it rolls the transaction back."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code)
        self.code = code
        self.status, self.message = STATUSES_AND_MESSAGES[code]

    def build_body(self) -> dict[str, str]:
        return {"code": self.code, "message": self.message}


class InvalidFieldError(ApiError):
    def __init__(self, field: str, reason: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED)
        # An unknown field's name comes from the request, and may not be encodable.
        self.field = field.encode(errors="replace").decode()
        self.message = f"{self.field}: {reason}"

    def build_body(self) -> dict[str, str]:
        return {**super().build_body(), "field": self.field}
