"""Room limits, and the rules that need no database."""

import secrets
import unicodedata
from collections.abc import Sequence

from halka.records import RoomType

CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6
CODE_PATTERN = f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$"

# Minimum and maximum, in code points after trimming.
NICKNAME_LENGTH = (2, 24)
TITLE_LENGTH = (1, 60)
NOTE_LENGTH = (0, 140)
ZIKIR_TEXT_LENGTH = (1, 1000)

TASK_COUNTS: dict[str, int] = {RoomType.HATIM: 30, RoomType.CEVSEN: 100}
MAX_TASK_INDEX = max(TASK_COUNTS.values())
MAX_ZIKIR_TARGET = 1_000_000
MAX_MEMBER_COUNT = 1000
COUNT_LIMIT_FACTOR = 10
MAX_DELTA = MAX_ZIKIR_TARGET * COUNT_LIMIT_FACTOR


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    return "".join(text.replace("-", " ").split()).upper()


def build_nickname_key(nickname: str) -> str:
    """Return the key by which nicknames are compared: İSMAİL equals ismail, Gül is not Gul."""
    folded = unicodedata.normalize("NFKD", nickname).casefold()
    visible = "".join(char for char in folded if unicodedata.category(char) != "Cf")
    undotted = visible.replace("ı", "i").replace("i\u0307", "i")
    return " ".join(unicodedata.normalize("NFC", undotted).split())


def split_remaining(remaining: int, counts: Sequence[int]) -> list[int]:
    """Return each member's share: their count plus an even part of `remaining`.

    `counts` holds the active members' counts in join order. The earliest take the remainder.
    """
    quotient, remainder = divmod(remaining, len(counts))
    return [
        count + quotient + (1 if index < remainder else 0) for index, count in enumerate(counts)
    ]
