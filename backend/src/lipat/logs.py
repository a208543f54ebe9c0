"""Writes the records of the server and of its libraries to standard output, one JSON object per line."""

import logging
import sys
from collections.abc import Iterator
from traceback import walk_tb

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

# These identify the cause of an operating system or PostgreSQL error and never hold a user's data.
DIAGNOSTIC_ATTRIBUTES = ("errno", "sqlstate", "constraint_name")


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
        structlog.processors.JSONRenderer(default=str),
    ]
    structlog.configure(
        processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[structlog.stdlib.add_logger_name, _keep_first_line],
        processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
    )
    # Below WARNING, libraries log client addresses, query strings and socket payloads.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    # Each of these adds a plain-text handler unless its logger has a level.
    for name in ("socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)


def _keep_first_line(logger: WrappedLogger, method_name: str, event_dict: EventDict) -> EventDict:
    """asyncio appends the `repr` of a failed task's exception to its message."""
    event_dict["event"] = event_dict["event"].partition("\n")[0]
    return event_dict


def _format_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Describe an exception and its causes without their messages, which can quote rows, addresses and input."""
    return [
        {
            "type": type(error).__name__,
            **{name: value for name in DIAGNOSTIC_ATTRIBUTES if (value := getattr(error, name, None))},
            "frames": [
                f"{frame.f_globals.get('__name__')}.{frame.f_code.co_qualname}:{line_number}"
                for frame, line_number in walk_tb(error.__traceback__)
            ],
        }
        for error in _walk_causes(exc_info[1])
    ]


def _walk_causes(error: BaseException | None) -> Iterator[BaseException]:
    visited_errors: list[BaseException] = []
    while error is not None and error not in visited_errors:
        visited_errors.append(error)
        yield error
        error = error.__cause__ or error.__context__
