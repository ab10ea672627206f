"""The values that services return and response schemas serialize. None holds a secret."""

from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID


class RoomType(StrEnum):
    HATIM = auto()
    CEVSEN = auto()
    ZIKIR = auto()


class RoomStatus(StrEnum):
    OPEN = auto()
    COMPLETED = auto()
    CLOSED = auto()


class MemberState(StrEnum):
    ACTIVE = auto()
    LEFT = auto()
    REMOVED = auto()


class TaskState(StrEnum):
    FREE = auto()
    ASSIGNED = auto()
    DONE = auto()


@dataclass(slots=True)
class Room:
    id: UUID
    code: str
    title: str
    note: str | None
    type: str
    zikir_text: str | None
    target: int
    creator_id: UUID
    status: str
    dua_date: date | None
    next_room_id: UUID | None
    created_at: datetime
    updated_at: datetime
    revision: int


@dataclass(slots=True)
class Member:
    id: UUID
    room_id: UUID
    nickname: str
    joined_at: datetime
    state: str
    has_app: bool
    revision: int

    @property
    def removed(self) -> bool:
        return self.state != MemberState.ACTIVE


@dataclass(slots=True)
class Task:
    room_id: UUID
    index: int
    assignee_id: UUID | None
    state: str
    done_at: datetime | None
    revision: int


@dataclass(slots=True)
class ZikirShare:
    room_id: UUID
    member_id: UUID
    share: int
    count: int
    last_delta_sequence: int
    last_applied_delta: int
    updated_at: datetime
    revision: int


@dataclass(slots=True)
class RoomChanges:
    room: Room
    members: list[Member] = field(default_factory=list)
    tasks: list[Task] = field(default_factory=list)
    shares: list[ZikirShare] = field(default_factory=list)


@dataclass(slots=True)
class RoomState:
    """Room records, with the caller's own position in the room."""

    room: Room
    members: list[Member]
    tasks: list[Task]
    shares: list[ZikirShare]
    member_id: UUID
    last_sequence: int


@dataclass(slots=True)
class ZikirDeltaResult(RoomState):
    applied_delta: int
