from sqlalchemy import true

from app.bookings.due_bookings import process_due_bookings


async def test_failure_does_not_stop_other_bookings(factory, resources, artist, client):
    bookings = [await factory.create_booking(artist, client, status="requested") for _ in range(3)]
    processed_ids = set()

    async def record_and_fail(session, booking, now):
        processed_ids.add(booking.id)
        raise ValueError("simulated failure")

    await process_due_bookings(resources, true(), record_and_fail)

    assert processed_ids == {booking.id for booking in bookings}
