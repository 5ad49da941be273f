"""One resource of every kind, owned by `artist` and `client`, and users who own none of them."""

from datetime import timedelta
from types import SimpleNamespace

from app.models.application import ApplicationStatus
from app.models.artist_flag import ArtistFlag, FlagKind
from app.models.notification import Notification
from app.models.password_reset import PasswordReset
from app.password_reset.service import issue_code
from dev.application_factories import insert_application
from tests.helpers.images import create_portfolio, upload_image

# Stored in the fields that only `artist` may ever receive.
PRIVATE_TEXT = "for my eyes only"


async def send_json(user, method, path, **body):
    response = (await user.api.request(method, path, json=body)).raise_for_status()
    return response.json() if response.content else None


async def add_users(scenario, factory):
    scenario.artist = await factory.create_artist()
    scenario.client = await factory.create_client()
    scenario.other_artist = await factory.create_artist()
    scenario.other_client = await factory.create_client()
    scenario.applicant = await factory.create_artist(status="applicant")
    scenario.rejected_artist = await factory.create_artist(status="rejected")
    scenario.suspended_artist = await factory.create_artist(status="suspended")
    scenario.director = await factory.create_artist(role="director")
    await factory.create_full_availability(scenario.artist)
    scenario.images = await create_portfolio(scenario.artist, image_count=4)
    # Restoring a snapshot restores no files, so downloads use images that no request deletes.
    scenario.permanent_images = await create_portfolio(scenario.rejected_artist)


async def add_bookings(scenario, factory, now):
    artist, client = scenario.artist, scenario.client
    scenario.booking = await factory.create_booking(artist, client)
    scenario.request = await factory.create_booking(
        artist, client, now + timedelta(days=3), "requested"
    )
    scenario.live_booking = await factory.create_booking(artist, client, now, "in_progress")
    path = f"/bookings/{scenario.booking.id}"
    scenario.message = await send_json(client, "POST", f"/client{path}/messages", body="Hello")
    [scenario.notification] = await factory.list_rows(Notification, recipient_id=artist.id)
    await send_json(artist, "PUT", f"{path}/note", privateNotes=PRIVATE_TEXT)
    await send_json(artist, "PATCH", f"/clients/{client.id}/profile", generalNotes=PRIVATE_TEXT)


async def add_director_work(scenario, factory, now):
    artist = scenario.artist
    scenario.screenshot = (await upload_image(artist, path="/tickets/screenshots")).json()
    scenario.ticket = await send_json(
        artist,
        "POST",
        "/tickets",
        category="session_problem",
        description="The video froze twice.",
        bookingId=str(scenario.booking.id),
    )
    scenario.flag = ArtistFlag(
        artist_id=artist.id, booking_id=scenario.booking.id, kind=FlagKind.NO_SHOW, created_at=now
    )
    async with factory.resources.open_transaction() as session:
        session.add(scenario.flag)
        scenario.application = await insert_application(
            session, scenario.applicant.row, ApplicationStatus.SUBMITTED, now
        )


async def add_credentials(scenario, factory, now):
    artist = scenario.artist
    scenario.login = {"email": artist.email, "password": artist.password}
    tokens = await send_json(artist, "POST", "/auth/login", **scenario.login)
    scenario.refresh_token = tokens["refreshToken"]
    reset = PasswordReset(
        account_id=artist.row.auth_subject, requested_at=now, failure_window_ends_at=now
    )
    scenario.reset_code = await issue_code(reset, now)
    await factory.insert_rows(reset)


async def build_scenario(factory):
    scenario = SimpleNamespace(anonymous=None)
    now = factory.resources.clock()
    await add_users(scenario, factory)
    await add_bookings(scenario, factory, now)
    await add_director_work(scenario, factory, now)
    await add_credentials(scenario, factory, now)
    return scenario
