"""A MySQL server of the checks' own, with its data in a temporary directory."""

import os
import shutil
import subprocess

import pymysql
from sqlalchemy import URL

from dev.server.harness.api_process import LOOPBACK_ADDRESS, find_free_port, wait_until


def find_mysqld():
    path = shutil.which(os.environ.get("MYSQLD", "mysqld"))
    if path is None:
        raise FileNotFoundError("mysqld is not on PATH. Set MYSQLD to the path of MySQL 8.4's mysqld.")
    return path


class MysqlProcess:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self._command = [find_mysqld(), "--no-defaults", "--user=root", f"--datadir={directory / 'data'}"]
        self._command.append(f"--log-error={directory / 'error.log'}")
        self.url = URL.create("mysql+pymysql", "root", host=LOOPBACK_ADDRESS, port=self._port, database="cubemark")

    def __enter__(self):
        subprocess.run([*self._command, "--initialize-insecure"], check=True)
        self.start()
        return self

    def __exit__(self, *_):
        self.kill()

    def start(self):
        options = [f"--bind-address={LOOPBACK_ADDRESS}", f"--port={self._port}", "--mysqlx=OFF"]
        self._process = subprocess.Popen([*self._command, *options, f"--socket={self._directory / 'socket'}"])
        wait_until(self._accepts_connections, "MySQL to accept connections")

    def kill(self):
        """Send SIGKILL, so that the next start has to run crash recovery."""
        self._process.kill()
        self._process.wait()

    def _accepts_connections(self):
        if self._process.poll() is not None:
            raise RuntimeError(f"mysqld exited:\n{(self._directory / 'error.log').read_text()}")
        try:
            pymysql.connect(host=LOOPBACK_ADDRESS, port=self._port, user="root").close()
        except pymysql.OperationalError:
            return False
        return True
