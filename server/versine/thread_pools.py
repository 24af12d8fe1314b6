"""Separate threads for blocking calls to other services, so that a hung one delays nothing else."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

THREAD_COUNT = 8
# Below the app's 15 s request timeout, so that the app receives the refusal.
CALL_TIMEOUT_SECONDS = 10

ResultT = TypeVar("ResultT")


class BoundedThreadPool:
    """One service's threads. FastAPI's 40 shared threads stay free for the other requests."""

    def __init__(self, service_name: str) -> None:
        self.timeout_seconds: float = CALL_TIMEOUT_SECONDS
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix=service_name)

    async def run_call(self, call: Callable[[], ResultT]) -> ResultT:
        """Raises TimeoutError after `timeout_seconds`, which include the wait for a thread.

        A call that has not started by then never runs. A running one keeps its thread.
        """
        async with asyncio.timeout(self.timeout_seconds):
            return await asyncio.wrap_future(self._executor.submit(call))
