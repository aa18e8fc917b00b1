"""The production entry: `uvicorn --factory cubemark.main:create_production_app`."""

import os
import sys
from pathlib import Path
from typing import NoReturn

from fastapi import FastAPI
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from cubemark.app import create_app
from cubemark.logs import configure_logging
from cubemark.mail.mailer import SmtpMailer
from cubemark.media.storage import DirectoryMediaStorage
from cubemark.settings import Settings


def abort_startup(messages_by_setting: dict[str, str]) -> NoReturn:
    for name, message in messages_by_setting.items():
        print(f"{name.upper()}: {message}", file=sys.stderr)
    # After any other exit code, uvicorn restarts the worker indefinitely.
    sys.exit(STARTUP_FAILURE)


def load_settings() -> Settings:
    """Return the settings, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        abort_startup({str(item["loc"][0]): item["msg"].removeprefix("Value error, ") for item in error.errors()})


def open_media_storage(directory: Path) -> DirectoryMediaStorage:
    try:
        storage = DirectoryMediaStorage(directory)
    except OSError as error:
        abort_startup({"media_directory": f"cannot create {directory}: {error.strerror}"})
    if not os.access(directory, os.W_OK):
        abort_startup({"media_directory": f"{directory} is not writable for the server's user"})
    return storage


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    return create_app(settings, SmtpMailer(settings), open_media_storage(settings.media_directory))
