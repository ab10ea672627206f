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


def redact_invalid_request(record: logging.LogRecord) -> bool:
    """gunicorn quotes a malformed header, which can hold the participantId."""
    if record.getMessage().startswith("Invalid request"):
        record.msg, record.args = "Refused a malformed HTTP request", ()
    return True


def configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING)
    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.addFilter(redact_invalid_request)
    formatter = RedactingFormatter(
        "[%(asctime)s] [%(process)d] [%(levelname)s] %(message)s", "%Y-%m-%d %H:%M:%S %z"
    )
    for handler in (*logging.root.handlers, *gunicorn_logger.handlers):
        handler.setFormatter(formatter)
