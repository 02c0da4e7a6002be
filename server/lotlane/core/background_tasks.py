"""Work that may outlive the request or job that starts it."""

import asyncio
from collections.abc import Coroutine
from typing import Any

MAX_FOREGROUND_SEC = 0.05


class BackgroundTasks:
    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    async def run_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        """Wait at most `MAX_FOREGROUND_SEC` for `coroutine`, which handles its own errors and timeout."""
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        await asyncio.wait([task], timeout=MAX_FOREGROUND_SEC)

    async def wait_for_tasks(self) -> None:
        await asyncio.gather(*self._tasks)
