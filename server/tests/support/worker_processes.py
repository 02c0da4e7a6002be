"""Runs the production worker as a real process."""

import os
import signal
import subprocess
import sys
from dataclasses import dataclass
from uuid import uuid4

from dev.api_processes import build_environment
from dev.settings import SERVER_DIRECTORY

WORKER_COMMAND = [sys.executable, "-m", "celery", "-A", "lotlane.worker", "worker"]


@dataclass(frozen=True)
class WorkerProcess:
    process: subprocess.Popen
    # Also the `application_name` of its database connections.
    name: str
    has_beat: bool

    def kill(self):
        """End the worker and its child processes with SIGKILL, as a failed host does."""
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


def start_worker_process(settings, has_beat):
    name = f"worker-{uuid4().hex}"
    command = [*WORKER_COMMAND, "--hostname", name, *(["--beat"] if has_beat else [])]
    environment = build_environment(settings) | {"LOG_LEVEL": "warning", "PGAPPNAME": name}
    process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, start_new_session=True)
    return WorkerProcess(process, name, has_beat)
