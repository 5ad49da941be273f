from app.models.director_action import DirectorAction
from tests.helpers.images import create_portfolio


async def get_review(director, artist):
    return await director.api.get(f"/director/artists/{artist.id}")


async def dismiss_flag(director, artist, flag):
    return await director.api.post(f"/director/artists/{artist.id}/flags/{flag.id}/dismiss")


async def test_review_lists_applications_newest_first(
    director, applicant, create_application, clock
):
    await create_application(applicant, "rejected")
    clock.advance_time(days=1)
    await create_application(applicant)

    applications = (await get_review(director, applicant)).json()["applications"]

    assert [(item["status"], item["rejectReason"]) for item in applications] == [
        ("submitted", None),
        ("rejected", "Photos too dark"),
    ]


async def test_applicants_images_load_from_review(api, director, applicant):
    await create_portfolio(applicant)

    portfolio = (await get_review(director, applicant)).json()["portfolio"]

    assert [(await api.get(item["url"])).status_code for item in portfolio] == [200] * 3


async def test_director_has_no_review(director):
    assert (await get_review(director, director)).status_code == 404


async def test_flag_describes_its_booking(director, artist, create_flag):
    await create_flag(artist)

    [flag] = (await get_review(director, artist)).json()["flags"]

    assert (flag["clientFirstName"], flag["cancelReason"]) == ("Priya", "On set")
    assert flag["bookingStartAt"] == "2027-02-03T08:00:00Z"


async def test_dismissal_removes_flag_and_is_recorded_once(factory, director, artist, create_flag):
    flag = await create_flag(artist)
    await dismiss_flag(director, artist, flag)

    response = await dismiss_flag(director, artist, flag)

    assert response.json()["flags"] == []
    assert len(await factory.list_rows(DirectorAction)) == 1


async def test_flag_of_another_artist_is_not_found(factory, director, artist, create_flag):
    flag = await create_flag(await factory.create_artist())

    assert (await dismiss_flag(director, artist, flag)).status_code == 404


async def test_actions_are_listed_newest_first_with_actor_and_time(
    factory, director, applicant, application, list_all_items, clock
):
    other_director = await factory.create_artist(role="director")
    for actor, path in [
        (director, f"applications/{application.id}/open"),
        (director, f"applications/{application.id}/approve"),
        (other_director, f"artists/{applicant.id}/suspend"),
    ]:
        clock.advance_time(hours=1)
        await actor.api.post(f"/director/{path}", json={"reason": "Rude"})

    items = await list_all_items(f"/director/artists/{applicant.id}/actions")

    keys = ("kind", "directorEmail", "createdAt", "reason")
    assert [tuple(item[key] for key in keys) for item in items] == [
        ("suspended", other_director.email, "2027-02-01T11:00:00Z", "Rude"),
        ("application_approved", director.email, "2027-02-01T10:00:00Z", None),
        ("application_opened", director.email, "2027-02-01T09:00:00Z", None),
    ]
