import asyncio
from contextlib import suppress

WAIT_TIMEOUT_SEC = 240
POLL_INTERVAL_SEC = 0.1


async def wait_until(get_result, description):
    """Return the first truthy result of the coroutine function `get_result`."""
    with suppress(TimeoutError):
        async with asyncio.timeout(WAIT_TIMEOUT_SEC):
            while True:
                if result := await get_result():
                    return result
                await asyncio.sleep(POLL_INTERVAL_SEC)
    raise TimeoutError(f"Not true after {WAIT_TIMEOUT_SEC} s: {description}")
