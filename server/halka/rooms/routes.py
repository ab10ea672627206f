"""The /rooms calls. Docstrings become the summaries in openapi.json."""

from datetime import date
from typing import Any
from uuid import UUID

from halka.rate_limits import count_failed_join, count_room_creation
from halka.records import Room, RoomState, ZikirDeltaResult
from halka.rooms import creation, lifecycle, members, snapshots, tasks, zikir
from halka.rooms.blueprint import blueprint, declare_route, declare_write, get_participant_hash
from halka.rooms.writes import WriteRequest
from halka.schemas import requests
from halka.schemas.responses import RoomListSchema, RoomStateSchema, ZikirDeltaResultSchema

__all__ = ["blueprint"]


@declare_route("GET", "")
@blueprint.response(200, RoomListSchema)
def list_rooms() -> dict[str, list[Room]]:
    """List the rooms in which the caller is an active member."""
    return {"rooms": snapshots.list_rooms(get_participant_hash())}


@declare_route("POST", "")
@blueprint.arguments(requests.CreateRoomSchema(), as_kwargs=True)
@blueprint.response(200, RoomStateSchema)
def create_room(nickname: str, **details: Any) -> RoomState:
    """Create a room whose first member is the caller."""
    count_room_creation()
    return creation.create_room(creation.RoomDetails(**details), get_participant_hash(), nickname)


@declare_route("POST", "/join")
@blueprint.arguments(requests.JoinRoomSchema(), as_kwargs=True)
@blueprint.response(200, RoomStateSchema)
def join_room(code: str, nickname: str) -> RoomState:
    """Join by code. Joining twice returns the same membership."""
    with count_failed_join():
        return members.join_room(code, get_participant_hash(), nickname)


@declare_route("GET", "/<roomId>")
@blueprint.arguments(requests.SnapshotQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, RoomStateSchema)
def get_room(room_id: UUID, since_revision: int = 0) -> RoomState:
    """Get a snapshot, or only the records changed after sinceRevision."""
    return snapshots.read_snapshot(room_id, get_participant_hash(), since_revision)


@declare_route("DELETE", "/<roomId>")
@blueprint.response(204)
def delete_room(room_id: UUID) -> None:
    """Delete a room with all its data (creator)."""
    lifecycle.delete_room(room_id, get_participant_hash())


@declare_route("POST", "/<roomId>/restart")
@blueprint.arguments(requests.RestartRoomSchema(), as_kwargs=True)
@blueprint.response(200, RoomStateSchema)
def restart_room(room_id: UUID, id: UUID, rotate_tasks: bool) -> RoomState:
    """Create a finished room's successor, and return its snapshot (creator)."""
    count_room_creation()
    return creation.restart_room(room_id, get_participant_hash(), id, rotate_tasks)


@declare_write("edit", requests.EditRoomSchema())
def edit_room(
    request: WriteRequest, title: str, note: str | None, dua_date: date | None
) -> RoomState:
    """Replace the title, note and dua date (creator)."""
    return lifecycle.edit_room(request, title, note, dua_date)


@declare_write("close", requests.WriteSchema())
def close_room(request: WriteRequest) -> RoomState:
    """Make the room read-only (creator)."""
    return lifecycle.close_room(request)


@declare_write("members", requests.AddMemberSchema())
def add_member(request: WriteRequest, id: UUID, nickname: str) -> RoomState:
    """Add a member without the app (creator)."""
    return members.add_member(request, id, nickname)


@declare_write("members/<memberId>/remove", requests.WriteSchema())
def remove_member(request: WriteRequest, member_id: UUID) -> RoomState:
    """Remove a member, who cannot rejoin (creator)."""
    return members.remove_member(request, member_id)


@declare_write("leave", requests.WriteSchema())
def leave_room(request: WriteRequest) -> RoomState:
    """Leave the room. The caller may rejoin."""
    return members.leave_room(request)


@declare_write("tasks/claim", requests.ClaimTaskSchema())
def claim_task(request: WriteRequest, index: int | None = None) -> RoomState:
    """Claim the task at index, or the lowest free task."""
    return tasks.claim_task(request, index)


@declare_write("tasks/claim-batch", requests.ClaimTasksSchema())
def claim_tasks(request: WriteRequest, indexes: list[int]) -> RoomState:
    """Claim several free tasks, all or none."""
    return tasks.claim_tasks(request, indexes)


@declare_write("tasks/distribute", requests.DistributeTasksSchema())
def distribute_tasks(request: WriteRequest, assignments: dict[int, UUID]) -> RoomState:
    """Assign free tasks to members, all or none (creator)."""
    return tasks.distribute_tasks(request, assignments)


@declare_write("tasks/<index>/release", requests.WriteSchema())
def release_task(request: WriteRequest, index: int) -> RoomState:
    """Free an assigned task (assignee or creator)."""
    return tasks.release_task(request, index)


@declare_write("tasks/<index>/complete", requests.WriteSchema())
def complete_task(request: WriteRequest, index: int) -> RoomState:
    """Mark a task done (assignee or creator)."""
    return tasks.complete_task(request, index)


@declare_write("tasks/<index>/reopen", requests.WriteSchema())
def reopen_task(request: WriteRequest, index: int) -> RoomState:
    """Undo the completion of a task (assignee or creator)."""
    return tasks.reopen_task(request, index)


@declare_write("tasks/<index>/reassign", requests.ReassignTaskSchema())
def reassign_task(request: WriteRequest, index: int, member_id: UUID) -> RoomState:
    """Assign a free or assigned task to a member (creator)."""
    return tasks.reassign_task(request, index, member_id)


@declare_write("zikir-deltas", requests.ZikirDeltaSchema(), ZikirDeltaResultSchema)
def add_zikir_delta(
    request: WriteRequest, delta: int, member_id: UUID | None = None
) -> ZikirDeltaResult:
    """Add to a share's count, between 0 and the count limit."""
    return zikir.add_delta(request, delta, member_id)
