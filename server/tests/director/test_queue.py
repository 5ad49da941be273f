import pytest

from tests.helpers.images import create_portfolio

PATH = "/director/applications"


async def test_queue_lists_oldest_first_across_pages(
    factory, create_application, list_all_items, clock
):
    applications = []
    for status in ["in_review", "submitted"] * 3:
        applicant = await factory.create_artist(status="applicant")
        applications.insert(0, await create_application(applicant, status))
        clock.advance_time(hours=-1)

    items = await list_all_items(PATH)

    assert [item["id"] for item in items] == [str(row.id) for row in applications]


@pytest.mark.parametrize("status", ["approved", "rejected"])
async def test_decided_application_is_omitted(
    create_application, applicant, list_all_items, status
):
    await create_application(applicant, status)

    assert await list_all_items(PATH) == []


@pytest.mark.usefixtures("application")
async def test_deleted_account_is_omitted(factory, applicant, list_all_items):
    await factory.update_row(applicant.row, auth_subject=None)

    assert await list_all_items(PATH) == []


@pytest.mark.usefixtures("application")
async def test_entry_includes_artist_and_portfolio(applicant, list_all_items):
    portfolio = await create_portfolio(applicant)

    [item] = await list_all_items(PATH)

    assert item["artist"]["displayName"] == "Imani Cole"
    assert item["artist"]["portfolio"] == portfolio
    assert item["isResubmission"] is False


async def test_resubmission_is_marked(create_application, applicant, list_all_items):
    await create_application(applicant, "rejected")
    await create_application(applicant)

    [item] = await list_all_items(PATH)

    assert item["isResubmission"] is True
