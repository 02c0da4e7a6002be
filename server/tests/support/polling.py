import asyncio
from contextlib import suppress
from inspect import isawaitable

WAIT_TIMEOUT_SEC = 240
POLL_INTERVAL_SEC = 0.05


async def wait_until(get_result, description):
    """Return the first truthy result of `get_result`, which may be a coroutine function."""
    with suppress(TimeoutError):
        async with asyncio.timeout(WAIT_TIMEOUT_SEC):
            while True:
                result = get_result()
                if isawaitable(result):
                    result = await result
                if result:
                    return result
                await asyncio.sleep(POLL_INTERVAL_SEC)
    raise TimeoutError(f"Not true after {WAIT_TIMEOUT_SEC} s: {description}")
