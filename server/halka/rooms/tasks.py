"""Writes to the tasks of a hatim or Cevşen room."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, bindparam, exists, func, select, update

from halka.errors import ApiError, ErrorCode, InvalidFieldError
from halka.realtime.events import RoomEvent
from halka.records import RoomChanges, RoomStatus, RoomType, Task, TaskState
from halka.rooms.queries import (
    IS_ACTIVE,
    MEMBER_ID,
    NEW_REVISION,
    ROOM_ID,
    TASK_COLUMNS,
    find_member,
    get_active_member,
)
from halka.rooms.writes import LockedRoom, Write, require_creator, sequenced_write
from halka.tables import CURRENT_TIME, member, task

IS_IN_ROOM = task.c.room_id == ROOM_ID
IS_FREE = task.c.state == TaskState.FREE.value
HAS_INDEX = task.c.index == bindparam("task_index")

UPDATE_TASKS = update(task).where(IS_IN_ROOM).values(revision=NEW_REVISION).returning(*TASK_COLUMNS)
ASSIGN_TASKS = UPDATE_TASKS.values(
    state=TaskState.ASSIGNED.value, assignee_id=MEMBER_ID, done_at=None
)
FREE_TASKS = UPDATE_TASKS.values(state=TaskState.FREE.value, assignee_id=None, done_at=None)

SELECT_TASK = select(*TASK_COLUMNS).where(IS_IN_ROOM, HAS_INDEX)
ASSIGN_TASK = ASSIGN_TASKS.where(HAS_INDEX)
FREE_TASK = FREE_TASKS.where(HAS_INDEX)
COMPLETE_TASK = UPDATE_TASKS.where(HAS_INDEX).values(
    state=TaskState.DONE.value, assignee_id=MEMBER_ID, done_at=CURRENT_TIME
)
FREE_MEMBER_TASKS = FREE_TASKS.where(
    task.c.assignee_id == MEMBER_ID, task.c.state == TaskState.ASSIGNED.value
)
HAS_UNFINISHED_TASK = select(exists().where(IS_IN_ROOM, task.c.state != TaskState.DONE.value))

LOWEST_FREE_INDEX = (
    select(func.min(task.c.index)).where(IS_IN_ROOM, IS_FREE).correlate(None).scalar_subquery()
)
ASSIGN_LOWEST_FREE_TASK = ASSIGN_TASKS.where(task.c.index == LOWEST_FREE_INDEX)

ASSIGNMENTS = (
    func.unnest(bindparam("indexes", type_=ARRAY(Integer)), bindparam("members", type_=ARRAY(Uuid)))
    .table_valued("task_index", "member_id")
    .render_derived()
)
ASSIGN_FREE_TASKS = UPDATE_TASKS.where(IS_FREE, task.c.index == ASSIGNMENTS.c.task_index).values(
    state=TaskState.ASSIGNED.value, assignee_id=ASSIGNMENTS.c.member_id
)
SELECT_ACTIVE_MEMBER_IDS = select(member.c.id).where(member.c.room_id == ROOM_ID, IS_ACTIVE)


def require_tasks(write: Write, indexes: Iterable[int] = (), field: str = "index") -> None:
    """Refuse a zikir room, or an index past the room's last task."""
    if write.room.type == RoomType.ZIKIR:
        raise ApiError(ErrorCode.WRONG_ROOM_TYPE)
    if any(index > write.room.target for index in indexes):
        raise InvalidFieldError(field, f"Must be at most {write.room.target} in this room.")


def get_task(write: Write, index: int) -> Task:
    require_tasks(write, [index])
    return Task(*write.execute(SELECT_TASK, task_index=index).one())


def get_own_task(write: Write, index: int) -> Task:
    """Return a task that the caller may change: their own, or any for the creator."""
    current_task = get_task(write, index)
    if write.caller_id not in (current_task.assignee_id, write.room.creator_id):
        raise ApiError(ErrorCode.NOT_ASSIGNEE)
    return current_task


def assign_free_tasks(write: Write, assignments: dict[int, UUID], field: str) -> RoomChanges:
    require_tasks(write, assignments, field)
    rows = write.execute(
        ASSIGN_FREE_TASKS, indexes=list(assignments), members=list(assignments.values())
    )
    assigned_tasks = sorted((Task(*row) for row in rows), key=lambda item: item.index)
    if len(assigned_tasks) < len(assignments):
        raise ApiError(ErrorCode.TASK_TAKEN)
    return RoomChanges(write.room, tasks=assigned_tasks)


def free_member_tasks(locked: LockedRoom, member_id: UUID) -> list[Task]:
    """Free the member's assigned tasks. Done tasks keep their assignee."""
    rows = locked.execute(FREE_MEMBER_TASKS, member=member_id)
    return sorted((Task(*row) for row in rows), key=lambda item: item.index)


@sequenced_write(RoomEvent.TASK_CHANGED)
def claim_task(write: Write, index: int | None) -> RoomChanges:
    if index is not None:
        return assign_free_tasks(write, {index: write.caller_id}, "index")
    require_tasks(write)
    row = write.execute(ASSIGN_LOWEST_FREE_TASK, member=write.caller_id).first()
    if row is None:
        raise ApiError(ErrorCode.NO_FREE_TASK)
    return RoomChanges(write.room, tasks=[Task(*row)])


@sequenced_write(RoomEvent.TASK_CHANGED)
def claim_tasks(write: Write, indexes: list[int]) -> RoomChanges:
    return assign_free_tasks(write, dict.fromkeys(indexes, write.caller_id), "indexes")


@sequenced_write(RoomEvent.TASK_CHANGED)
def distribute_tasks(write: Write, assignments: dict[int, UUID]) -> RoomChanges:
    require_creator(write.room, write.caller_id)
    active_member_ids = set(write.execute(SELECT_ACTIVE_MEMBER_IDS).scalars())
    if not active_member_ids.issuperset(assignments.values()):
        raise ApiError(ErrorCode.MEMBER_NOT_FOUND)
    return assign_free_tasks(write, assignments, "assignments")


@sequenced_write(RoomEvent.TASK_CHANGED)
def release_task(write: Write, index: int) -> RoomChanges:
    if get_own_task(write, index).state != TaskState.ASSIGNED:
        raise ApiError(ErrorCode.NOT_ASSIGNEE)
    return RoomChanges(write.room, tasks=[Task(*write.execute(FREE_TASK, task_index=index).one())])


@sequenced_write(RoomEvent.TASK_CHANGED)
def complete_task(write: Write, index: int) -> RoomChanges:
    current_task = get_own_task(write, index)
    if current_task.state == TaskState.DONE:
        return RoomChanges(write.room)
    assignee_id = current_task.assignee_id or write.caller_id
    row = write.execute(COMPLETE_TASK, task_index=index, member=assignee_id).one()
    if not write.execute(HAS_UNFINISHED_TASK).scalar():
        write.update_room(status=RoomStatus.COMPLETED.value)
    return RoomChanges(write.room, tasks=[Task(*row)])


@sequenced_write(RoomEvent.TASK_CHANGED)
def reopen_task(write: Write, index: int) -> RoomChanges:
    current_task = get_own_task(write, index)
    if current_task.state != TaskState.DONE or current_task.assignee_id is None:
        return RoomChanges(write.room)
    assignee = find_member(write.connection, write.room.id, current_task.assignee_id)
    if assignee is None or assignee.removed:
        row = write.execute(FREE_TASK, task_index=index).one()
    else:
        row = write.execute(ASSIGN_TASK, task_index=index, member=assignee.id).one()
    return RoomChanges(write.room, tasks=[Task(*row)])


@sequenced_write(RoomEvent.TASK_CHANGED)
def reassign_task(write: Write, index: int, member_id: UUID) -> RoomChanges:
    require_creator(write.room, write.caller_id)
    current_task = get_task(write, index)
    get_active_member(write.connection, write.room.id, member_id)
    if current_task.state == TaskState.DONE:
        raise ApiError(ErrorCode.TASK_TAKEN)
    row = write.execute(ASSIGN_TASK, task_index=index, member=member_id).one()
    return RoomChanges(write.room, tasks=[Task(*row)])
