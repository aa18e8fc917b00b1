"""The development API server: `python -m dev.server [--host HOST] [--port PORT] [--seed]`."""

import argparse
import logging

import uvicorn

from cubemark.app import create_app
from cubemark.logs import configure_logging
from cubemark.mail.mailer import SmtpMailer
from dev.server.database import create_database, get_database_url
from dev.server.media_storage import FaultInjectingMediaStorage, create_fault_router
from dev.server.seed.database import seed_database
from dev.server.settings import create_development_settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--seed", action="store_true", help="add the sample company and its test logins")
    parser.add_argument("--verbose", action="store_true", help="log every request")
    return parser.parse_args()


def run_server(arguments: argparse.Namespace) -> None:
    log_level = logging.INFO if arguments.verbose else logging.WARNING
    configure_logging(log_level)
    database_url = get_database_url()
    create_database(database_url)
    settings = create_development_settings(database_url)
    media_storage = FaultInjectingMediaStorage(settings.media_directory)
    app = create_app(settings, SmtpMailer(settings), media_storage)
    app.include_router(create_fault_router(media_storage))
    if arguments.seed:
        seed_database(app.state.context)
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        log_level=log_level,
        access_log=False,
        timeout_graceful_shutdown=3,
    )


if __name__ == "__main__":
    run_server(parse_arguments())
