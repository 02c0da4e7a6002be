"""Starts the production API as real processes on the loopback interface."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

from httpx2 import AsyncClient, TransportError
from pydantic import SecretStr

from dev.settings import SERVER_DIRECTORY

HOST = "127.0.0.1"
START_TIMEOUT_SEC = 90
POLL_INTERVAL_SEC = 0.1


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
    command = [sys.executable, "-m", "uvicorn", "--factory", "lotlane.main:create_app"]
    options = ["--host", HOST, "--port", str(port), "--log-level", "warning"]
    environment = build_environment(settings) | {"LOG_LEVEL": "warning"}
    return ApiProcess(subprocess.Popen([*command, *options], cwd=SERVER_DIRECTORY, env=environment), port)


async def wait_until_healthy(api):
    async with AsyncClient(trust_env=False) as client, asyncio.timeout(START_TIMEOUT_SEC):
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
