from dataclasses import dataclass, field
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.artist import Artist
from app.models.booking import Booking
from app.models.client import Client
from app.resources import Resources


@dataclass
class SeedContext:
    """Passed to each seed step. Users are keyed by the local part of their e-mail address."""

    resources: Resources
    session: AsyncSession
    now: datetime
    artists: dict[str, Artist] = field(default_factory=dict)
    clients: dict[str, Client] = field(default_factory=dict)
    # The bookings of the busy artist, "amara", in ascending start time.
    bookings: list[Booking] = field(default_factory=list)
