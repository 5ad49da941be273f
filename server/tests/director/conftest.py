import pytest

from app.models.application import ApplicationStatus
from app.models.artist_flag import ArtistFlag, FlagKind
from dev.application_factories import insert_application
from tests.helpers.pages import list_pages


@pytest.fixture
def create_application(resources, clock):
    async def create_application(applicant, status="submitted"):
        async with resources.open_transaction() as session:
            return await insert_application(
                session, applicant.row, ApplicationStatus(status), clock.now
            )

    return create_application


@pytest.fixture
def create_flag(factory, client, clock):
    async def create_flag(artist, kind="late_cancellation", **fields):
        booking = await factory.create_booking(
            artist, client, status="cancelled_artist", cancel_reason="On set"
        )
        flag = ArtistFlag(
            artist_id=artist.id,
            booking_id=booking.id,
            kind=FlagKind(kind),
            created_at=clock.now,
            **fields,
        )
        await factory.insert_rows(flag)
        return flag

    return create_flag


@pytest.fixture
async def applicant(factory):
    return await factory.create_artist(status="applicant", display_name="Imani Cole")


@pytest.fixture
async def application(create_application, applicant):
    return await create_application(applicant)


@pytest.fixture
def list_all_items(director):
    async def list_all_items(path, **parameters):
        """Read every page, two items at a time."""
        pages = await list_pages(director, path, **{"limit": 2, **parameters})
        return [item for page in pages for item in page]

    return list_all_items
