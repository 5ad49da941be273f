import pytest

from app.models.artist import Currency


async def get_earnings(artist, **parameters):
    response = await artist.api.get("/earnings", params=parameters)
    assert response.status_code == 200
    return response.json()


async def get_month_totals(artist, **parameters):
    months = (await get_earnings(artist, **parameters))["months"]
    return {
        (month["firstDay"][:7], total["currency"]): total["totalCents"]
        for month in months
        for total in month["totals"]
    }


async def test_six_months_end_with_current_month_in_her_zone(factory, clock):
    artist = await factory.create_artist(time_zone="America/New_York")
    clock.set_time("2027-04-01T03:00Z")

    months = (await get_earnings(artist))["months"]

    assert (len(months), months[0]["firstDay"]) == (6, "2026-10-01")
    assert months[-1] == {
        "firstDay": "2027-03-01",
        "startAt": "2027-03-01T05:00:00Z",
        "endAt": "2027-04-01T04:00:00Z",
        "totals": [],
    }


async def test_only_completed_bookings_are_summed(factory, artist, client):
    statuses = ["completed", "completed", "no_show", "incomplete", "cancelled_client", "confirmed"]
    for day, status in enumerate(statuses, start=10):
        await factory.create_booking(artist, client, f"2027-01-{day}T10:00Z", status)

    january = (await get_earnings(artist))["months"][-2]

    assert january["totals"] == [{"currency": "USD", "totalCents": 13000, "bookingCount": 2}]


@pytest.mark.parametrize("time_zone", ["Asia/Kolkata", "Asia/Calcutta"])
async def test_month_boundary_is_midnight_in_her_zone(factory, client, time_zone):
    artist = await factory.create_artist(time_zone=time_zone)
    await factory.create_booking(artist, client, "2026-12-31T17:30Z", "completed", price_cents=1000)
    await factory.create_booking(artist, client, "2026-12-31T18:30Z", "completed", price_cents=2000)

    assert await get_month_totals(artist) == {("2026-12", "USD"): 1000, ("2027-01", "USD"): 2000}


async def test_currencies_are_summed_separately(factory, artist, client):
    await factory.create_booking(artist, client, "2027-01-10T10:00Z", "completed")
    await factory.create_booking(
        artist, client, "2027-01-11T10:00Z", "completed", currency=Currency.EUR, price_cents=4550
    )

    assert await get_month_totals(artist) == {("2027-01", "EUR"): 4550, ("2027-01", "USD"): 6500}


async def test_earlier_months_are_reached_through_last_month(factory, artist, client):
    await factory.create_booking(artist, client, "2026-08-31T23:00Z", "completed")

    assert (await get_earnings(artist))["hasEarlierMonths"]
    assert await get_month_totals(artist) == {}
    assert await get_month_totals(artist, lastMonth="2026-08-01") == {("2026-08", "USD"): 6500}
    assert not (await get_earnings(artist, lastMonth="2026-08-01"))["hasEarlierMonths"]


async def test_booked_ahead_sums_confirmed_bookings_that_have_not_ended(factory, artist, client):
    await factory.create_booking(artist, client, "2027-01-31T10:00Z")
    await factory.create_booking(artist, client, "2027-02-01T07:30Z", "in_progress")
    await factory.create_booking(artist, client, "2027-04-01T10:00Z")
    await factory.create_booking(artist, client, status="requested")
    await factory.create_booking(await factory.create_artist(), client)

    assert (await get_earnings(artist))["bookedAhead"] == [
        {"currency": "USD", "totalCents": 13000, "bookingCount": 2}
    ]


@pytest.mark.parametrize("last_month", ["0001-01-01", "9999-12-31", "2027-13-01", "soon"])
async def test_invalid_last_month_is_refused(artist, last_month):
    response = await artist.api.get("/earnings", params={"lastMonth": last_month})

    assert response.status_code == 422
