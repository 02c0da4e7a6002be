"""Runs the production API as real processes on the loopback interface, for tests and benchmarks."""

import asyncio
import os
import socket
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

from httpx2 import AsyncClient, TransportError
from pydantic import SecretStr

from dev.settings import SERVER_DIRECTORY
from lotlane.core.settings import Settings

HOST = "127.0.0.1"
START_TIMEOUT_SEC = 240
POLL_INTERVAL_SEC = 0.1
API_COMMAND = [
    *(sys.executable, "-m", "uvicorn", "--factory", "lotlane.main:create_app"),
    *("--ws-per-message-deflate", "false", "--ws-max-size", "65536"),
]


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"

    def kill(self) -> None:
        """End the process with SIGKILL, as a crash does."""
        self.process.kill()
        self.process.wait()


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment that gives a production process `settings`."""
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def start_api_process(settings: Settings, port: int | None = None) -> ApiProcess:
    port = port or find_free_port()
    options = ["--host", HOST, "--port", str(port), "--log-level", "warning"]
    environment = build_environment(settings) | {"LOG_LEVEL": "warning"}
    return ApiProcess(subprocess.Popen([*API_COMMAND, *options], cwd=SERVER_DIRECTORY, env=environment), port)


async def wait_until_healthy(api: ApiProcess) -> None:
    async with AsyncClient(trust_env=False) as client, asyncio.timeout(START_TIMEOUT_SEC):
        while api.process.poll() is None:
            with suppress(TransportError):
                if (await client.get(f"{api.url}/health")).is_success:
                    return
            await asyncio.sleep(POLL_INTERVAL_SEC)
    raise RuntimeError(f"The API process on port={api.port} exited with returncode={api.process.returncode}")


@asynccontextmanager
async def run_api_processes(settings: Settings, process_count: int) -> AsyncIterator[list[ApiProcess]]:
    """Yield `process_count` healthy API processes, and kill them afterwards."""
    apis = [start_api_process(settings) for _ in range(process_count)]
    try:
        for api in apis:
            await wait_until_healthy(api)
        yield apis
    finally:
        for api in apis:
            api.kill()
