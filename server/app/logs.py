"""JSON logs that hold no document content."""

import logging
import traceback

import structlog

logger: structlog.typing.FilteringBoundLogger = structlog.get_logger()


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
    )
    # At DEBUG, which OPENAI_LOG can select, the SDK logs request bodies.
    logging.getLogger("openai").setLevel(logging.WARNING)


def log_exception(event: str, error: BaseException) -> None:
    """Log the type and stack of `error`, but not its message, which may quote content."""
    frames = traceback.extract_tb(error.__traceback__)
    logger.error(
        event,
        error_type=type(error).__qualname__,
        stack=[f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
    )
