"""The production entry: `uvicorn --factory cubemark.main:create_production_app`."""

import sys

from fastapi import FastAPI
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from cubemark.app import create_app
from cubemark.logs import configure_logging
from cubemark.mail.mailer import SmtpMailer
from cubemark.media.storage import DirectoryMediaStorage
from cubemark.settings import Settings


def load_settings() -> Settings:
    """Return the settings, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        for item in error.errors():
            print(f"{str(item['loc'][0]).upper()}: {item['msg'].removeprefix('Value error, ')}", file=sys.stderr)
        # After any other exit code, uvicorn restarts the worker indefinitely.
        sys.exit(STARTUP_FAILURE)


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    return create_app(settings, SmtpMailer(settings), DirectoryMediaStorage(settings.media_directory))
