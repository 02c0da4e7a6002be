"""The declaration of a periodic background job."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from typing import Any

from lotlane.core.context import AppContext

JOB_STATEMENT_TIMEOUT_SEC = 60


@dataclass(frozen=True)
class Job:
    """`run` finds its work in PostgreSQL, so a lost, repeated or concurrent run does no harm."""

    run: Callable[[AppContext], Coroutine[Any, Any, object]]
    interval_sec: float
