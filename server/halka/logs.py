"""Logging that keeps secrets, nicknames and room text out of the output."""

import logging
import traceback
from types import TracebackType

logger = logging.getLogger("halka")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Omits exception messages: PostgreSQL's, for one, quote the offending row."""

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        _, error, error_traceback = ei
        frames = "".join(traceback.format_tb(error_traceback))
        return f"Traceback (most recent call last):\n{frames}{type(error).__name__}"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("[%(asctime)s] [%(levelname)s] %(name)s: %(message)s"))
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
