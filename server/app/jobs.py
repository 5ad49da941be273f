"""The definition of a periodic job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from app.resources import Resources


@dataclass(frozen=True)
class Job:
    """`run` is idempotent and processes the rows that are due, so workers may run it at once."""

    run: Callable[[Resources], Awaitable[None]]
    interval: timedelta
