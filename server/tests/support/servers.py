"""A PostgreSQL cluster and a Redis server that belong to one test run, so that it can stop them."""

import os
import shutil
import signal
import subprocess
import tempfile
from pathlib import Path

import psycopg

from dev.api_processes import HOST, find_free_port


def find_postgres_program(name):
    """Debian keeps the server programs off the PATH."""
    return shutil.which(name) or Path(
        subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name
    )


class PostgresServer:
    def __init__(self):
        self._port = find_free_port()
        # PostgreSQL refuses to run as root, and its user cannot enter pytest's temporary directory.
        self._user = "postgres" if os.geteuid() == 0 else None
        self._directory = Path(tempfile.mkdtemp(prefix="lotlane-postgres-"))
        self._data_directory = self._directory / "data"
        self._log_path = self._directory / "postgres.log"
        self.url = f"postgresql://lotlane@{HOST}:{self._port}/lotlane"

    def __enter__(self):
        if self._user:
            shutil.chown(self._directory, self._user)
        self._run_program("initdb", "--username=lotlane", "--auth=trust", "--no-sync", "-EUTF8", "--locale=C")
        self.start()
        return self

    def __exit__(self, *_):
        self.kill()
        shutil.rmtree(self._directory)

    def start(self):
        options = f"-h {HOST} -p {self._port} -k {self._directory} -c fsync=off"
        self._run_program("pg_ctl", "start", "--log", self._log_path, "--options", options)

    def kill(self):
        """Stop without a checkpoint, so that the next start goes through crash recovery."""
        self._run_program("pg_ctl", "stop", "--mode=immediate")

    def stop(self):
        self._run_program("pg_ctl", "stop", "--mode=fast")

    def suspend(self):
        """Keep the connections open and answer nothing. The postmaster stops first, since it forks."""
        postmaster_pid = int((self._data_directory / "postmaster.pid").read_text().split()[0])
        with psycopg.connect(self.url) as connection:
            os.kill(postmaster_pid, signal.SIGSTOP)
            rows = connection.execute("SELECT pid FROM pg_stat_activity").fetchall()
        self._suspended_pids = [*(pid for (pid,) in rows), postmaster_pid]
        for pid in self._suspended_pids:
            os.kill(pid, signal.SIGSTOP)

    def resume(self):
        for pid in self._suspended_pids:
            os.kill(pid, signal.SIGCONT)

    def read_log(self):
        return self._log_path.read_text()

    def _run_program(self, name, *arguments):
        command = [find_postgres_program(name), "--pgdata", self._data_directory, *arguments]
        subprocess.run(command, user=self._user, cwd=self._directory, stdout=subprocess.DEVNULL, check=True)


class RedisServer:
    """Persists nothing, so every start is empty."""

    def __init__(self, directory):
        self._port = find_free_port()
        self._directory = directory
        self.url = f"redis://{HOST}:{self._port}/0"

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.kill()

    def start(self):
        command = ["redis-server", "--bind", HOST, "--port", str(self._port), "--save", ""]
        self._process = subprocess.Popen(command, cwd=self._directory, stdout=subprocess.DEVNULL)

    def kill(self):
        self._process.kill()
        self._process.wait()

    def suspend(self):
        """Keep the connections open and answer nothing."""
        self._process.send_signal(signal.SIGSTOP)

    def resume(self):
        self._process.send_signal(signal.SIGCONT)
