"""Starts the production API and worker as real processes on the loopback interface."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from uuid import uuid4

from httpx2 import AsyncClient, TransportError
from pydantic import SecretStr

from dev.settings import SERVER_DIRECTORY

HOST = "127.0.0.1"
WAIT_TIMEOUT_SEC = 240
POLL_INTERVAL_SEC = 0.1
API_COMMAND = [
    *(sys.executable, "-m", "uvicorn", "--factory", "lotlane.main:create_app"),
    *("--ws-per-message-deflate", "false", "--ws-max-size", "65536"),
]
WORKER_COMMAND = [sys.executable, "-m", "celery", "-A", "lotlane.worker", "worker"]


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen
    port: int

    @property
    def url(self):
        return f"http://{HOST}:{self.port}"

    def kill(self):
        """End the process with SIGKILL, as a crash does."""
        self.process.kill()
        self.process.wait()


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


async def wait_until(get_result, description):
    """Return the first truthy result of the coroutine function `get_result`."""
    with suppress(TimeoutError):
        async with asyncio.timeout(WAIT_TIMEOUT_SEC):
            while True:
                if result := await get_result():
                    return result
                await asyncio.sleep(POLL_INTERVAL_SEC)
    raise TimeoutError(f"Not true after {WAIT_TIMEOUT_SEC} s: {description}")


def build_environment(settings):
    """Return the environment that gives a production process `settings`."""
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def start_api_process(settings, port=None):
    port = port or find_free_port()
    options = ["--host", HOST, "--port", str(port), "--log-level", "warning"]
    environment = build_environment(settings) | {"LOG_LEVEL": "warning"}
    return ApiProcess(subprocess.Popen([*API_COMMAND, *options], cwd=SERVER_DIRECTORY, env=environment), port)


def start_worker_process(settings, has_beat):
    name = f"worker-{uuid4().hex}"
    command = [*WORKER_COMMAND, "--hostname", name, *(["--beat"] if has_beat else [])]
    environment = build_environment(settings) | {"LOG_LEVEL": "warning", "PGAPPNAME": name}
    process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, start_new_session=True)
    return WorkerProcess(process, name, has_beat)


async def wait_until_healthy(api):
    async with AsyncClient(trust_env=False) as client, asyncio.timeout(WAIT_TIMEOUT_SEC):
        while api.process.poll() is None:
            with suppress(TransportError):
                if (await client.get(f"{api.url}/health")).is_success:
                    return
            await asyncio.sleep(POLL_INTERVAL_SEC)
    raise RuntimeError(f"The API process on port={api.port} exited with returncode={api.process.returncode}")


@asynccontextmanager
async def run_api_processes(settings, process_count):
    """Yield `process_count` healthy API processes, and kill them afterwards."""
    apis = [start_api_process(settings) for _ in range(process_count)]
    try:
        for api in apis:
            await wait_until_healthy(api)
        yield apis
    finally:
        for api in apis:
            api.kill()
