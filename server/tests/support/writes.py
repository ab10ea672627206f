"""One valid instance of every sequenced write, for tests that must hold for all of them."""

from tests.support.api import generate_id

CREATOR_WRITES = ["edit", "close", "add", "remove", "distribute", "reassign", "delta_for_other"]
MEMBER_WRITES = ["claim", "claim_index", "claim_batch", "release", "complete", "reopen", "delta"]


def prepare_write(name, creator, member):
    """Create a room where the write `name` is valid. Return the room, the path and the body."""
    is_zikir = name.startswith("delta")
    room = creator.create_zikir_room(100) if is_zikir else creator.create_room()
    member.join(room, "Mehmet")
    relative_id = creator.add_member(room, "Babaanne")
    if not is_zikir:
        member.write(room, "tasks/claim-batch", indexes=[1, 2])
        member.write(room, "tasks/2/complete")
    path, body = {
        "edit": ("edit", {"title": "Ramazan", "note": None, "duaDate": None}),
        "close": ("close", {}),
        "add": ("members", {"id": generate_id(), "nickname": "Dede"}),
        "remove": (f"members/{relative_id}/remove", {}),
        "distribute": (
            "tasks/distribute",
            {"assignments": [{"index": 9, "memberId": relative_id}]},
        ),
        "reassign": ("tasks/1/reassign", {"memberId": relative_id}),
        "delta_for_other": ("zikir-deltas", {"delta": 5, "memberId": relative_id}),
        "claim": ("tasks/claim", {}),
        "claim_index": ("tasks/claim", {"index": 7}),
        "claim_batch": ("tasks/claim-batch", {"indexes": [7, 8]}),
        "release": ("tasks/1/release", {}),
        "complete": ("tasks/1/complete", {}),
        "reopen": ("tasks/2/reopen", {}),
        "delta": ("zikir-deltas", {"delta": 5}),
        "leave": ("leave", {}),
    }[name]
    return room, path, body
