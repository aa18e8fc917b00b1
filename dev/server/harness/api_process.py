"""Runs the production entry in a process of its own, for the benchmarks and the fault checks."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from pathlib import Path
from typing import Self

import httpx2
from sqlalchemy import URL

from cubemark.settings import SERVER_DIRECTORY, Settings

LOOPBACK_ADDRESS = "127.0.0.1"
REQUEST_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], object], description: str, timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s for {description}.")
        time.sleep(0.05)


def create_settings(database_url: URL, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        secret_key=secrets.token_hex(32),
        panel_url=f"http://{LOOPBACK_ADDRESS}/admin",
        media_directory=media_directory,
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=find_free_port(),
        smtp_security="none",
        mail_from="cubemark@example.com",
    )


class ApiProcess:
    """One uvicorn process. It keeps its port across restarts, and appends its output to `log_path`."""

    def __init__(self, settings: Settings, log_path: Path) -> None:
        values = {**settings.model_dump(exclude_unset=True), "secret_key": settings.secret_key.get_secret_value()}
        self._environment = {**os.environ, **{name.upper(): str(value) for name, value in values.items()}}
        self.log_path = log_path
        self._port = find_free_port()
        self.url = f"http://{LOOPBACK_ADDRESS}:{self._port}"
        self.live_url = f"ws://{LOOPBACK_ADDRESS}:{self._port}/live"

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()

    def start(self) -> None:
        command = [sys.executable, "-m", "uvicorn", "--factory", "cubemark.main:create_production_app"]
        command += ["--host", LOOPBACK_ADDRESS, "--port", str(self._port), "--no-access-log"]
        with self.log_path.open("a") as log:
            self._process = subprocess.Popen(
                command, cwd=SERVER_DIRECTORY, env=self._environment, stdout=log, stderr=log
            )
        wait_until(self._is_listening, "the API to listen")

    def kill(self) -> None:
        """Send SIGKILL, so that the process cannot finish what it is doing."""
        self._process.kill()
        self._process.wait()

    def create_client(self, token: str | None = None) -> httpx2.Client:
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return httpx2.Client(base_url=self.url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)

    def read_resident_megabytes(self) -> float:
        return int(subprocess.check_output(["ps", "-o", "rss=", "-p", str(self._process.pid)])) / 1024

    def _is_listening(self) -> bool:
        if self._process.poll() is not None:
            raise RuntimeError(f"The API exited with code {self._process.returncode}:\n{self.log_path.read_text()}")
        with socket.socket() as probe:
            return probe.connect_ex((LOOPBACK_ADDRESS, self._port)) == 0
