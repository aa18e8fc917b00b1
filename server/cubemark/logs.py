"""Log configuration. Every line carries the id of the request that caused it."""

import logging
from contextvars import ContextVar

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"

current_request_id: ContextVar[str] = ContextVar("request_id", default="-")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(level=level, format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("apscheduler").setLevel(logging.WARNING)
    # uvicorn's access log prints whole URLs, including download tokens. cubemark.access replaces it.
    logging.getLogger("uvicorn.access").disabled = True
